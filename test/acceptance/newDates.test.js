import { screen } from '@testing-library/react-native';

import { launchApp, readStoredPacket } from './support/app';
import {
  countTaps,
  fillFields,
  getSharedPdf,
  openPacket,
  openSample,
  pickTripDates,
  pressButtons,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  pressTab,
} from './support/user';
import { buildPacket } from '../support/builders';

test('last month’s archived packet reaches the share sheet with new dates in 10 taps', async () => {
  const services = await openSample('weekend');
  await pressButtons('Packet options', 'Archive');

  const tapCount = await countTaps(async () => {
    await pressTab('Archived');
    await openPacket('Weekend trip');
    await pressButtons(/^Use again with new dates/);
    await pickTripDates('Fri, Mar 12, 2027', 'Sun, Mar 14, 2027');
    await pressButtons('Save', 'Export', 'PDF');
  });

  expect(getSharedPdf(services).html).toContain('Every day, Mar 12 – 14');
  expect(tapCount).toBe(10);
});

test('using an archived packet again respects the active limit', async () => {
  await launchApp({
    samples: ['berlin', 'two-pets', 'reptiles'],
    packets: [buildPacket({ status: 'archived' })],
  });
  await pressTab('Archived');
  await openPacket('Weekend trip');

  await pressButtons(/^Use again with new dates/);

  expect(screen.getByText('Petbrief Pro')).toBeOnTheScreen();
});

test('an edit that keeps the dates keeps the times and the permission to treat', async () => {
  const services = await openSample('berlin');

  await pressButtons('Edit trip details');
  await fillFields({ Title: 'Köln' });
  await pressButtons('Save');

  expect(await readStoredPacket(services)).toMatchObject({
    title: 'Köln',
    departureTime: '12:00',
    vetAuthorization: { spendingLimit: '800 €' },
  });
});

test('half a date range cannot be confirmed', async () => {
  await openSample('two-pets');
  await pressButtons('Edit trip details', /^Trip dates: /);

  await pressCheckbox('Tue, Mar 23, 2027');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

describe('shortening a trip', () => {
  let services;

  beforeEach(async () => {
    services = await openSample('two-pets');
    await pressButtons('Edit trip details');
    await pickTripDates('Fri, Mar 12, 2027', 'Mon, Mar 15, 2027');
  });

  test('offers to delete the visits after its end', async () => {
    await pressSwitch('Delete 12 visits outside these dates');
    await pressButtons('Save');

    expect((await readStoredPacket(services)).visitWindows).toHaveLength(7);
  });

  test('shows the doses that a dated schedule still has', async () => {
    await pressButtons('Save');

    expect(screen.getByText('2 doses on this trip')).toBeOnTheScreen();
  });
});

describe('re-dating a packet', () => {
  let services;

  const saveTrip = async (renewalLabel = 'Leave it out') => {
    await pressRadio(renewalLabel);
    await pressButtons('Save');
    return readStoredPacket(services);
  };

  beforeEach(async () => {
    services = await openSample('berlin');
    await pressButtons('Edit trip details');
    await pickTripDates('Fri, Oct 8, 2027', 'Wed, Oct 13, 2027');
  });

  test('asks about the permission to treat', async () => {
    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/covers the new dates/);
  });

  test('drops the permission when it is left out', async () => {
    expect((await saveTrip('Leave it out')).vetAuthorization).toBeUndefined();
  });

  test('keeps the permission when it is given again', async () => {
    expect((await saveTrip('Give it again')).vetAuthorization.sitterName).toBe('A. Öztürk');
  });

  test('does not carry over the departure and return times', async () => {
    const { departureTime, returnTime } = await saveTrip();

    expect([departureTime, returnTime]).toEqual([undefined, undefined]);
  });

  test('moves the visits', async () => {
    expect((await saveTrip()).visitWindows[0].date).toBe('2027-10-08');
  });

  test('leaves the visits when the owner says so', async () => {
    await pressSwitch('Move 5 visits to the new dates');

    expect((await saveTrip()).visitWindows[0].date).toBe('2027-10-29');
  });

  test('never moves medication dates', async () => {
    expect((await saveTrip()).medications[0]).toMatchObject({
      startDate: '2027-10-29',
      endDate: '2027-10-31',
    });
  });

  test('shows each dated schedule for review', async () => {
    await saveTrip();

    expect(screen.getAllByText('Not due during this trip')).toHaveLength(2);
  });
});
