import { screen } from '@testing-library/react-native';

import { readStoredPacket } from './support/app';
import {
  countTaps,
  fillFields,
  openBuiltPacket,
  openSample,
  pickTime,
  pressButtons,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  pressTab,
} from './support/user';
import { buildPacket } from '../support/builders';

const readVisits = async (services) => (await readStoredPacket(services)).visitWindows;

const pickVisitTimes = async (start, end) => {
  await pickTime(/^Start time: /, start);
  await pickTime(/^End time: /, end);
};

const addDailyVisit = async (start, end) => {
  await pressButtons('Add visit');
  await pressRadio('Repeat every day of the trip');
  await pickVisitTimes(start, end);
  await pressButtons('Save');
};

test('two visits a day for ten days take 23 taps', async () => {
  const services = await openBuiltPacket(buildPacket({ endDate: '2027-02-14' }));

  const tapCount = await countTaps(async () => {
    await pressTab('Visit Windows');
    await addDailyVisit('06:45', '07:45');
    await addDailyVisit('18:45', '19:30');
  });

  expect(await readVisits(services)).toHaveLength(20);
  expect(tapCount).toBe(23);
});

test('an overnight visit may end before its start time', async () => {
  const services = await openBuiltPacket(buildPacket());
  await pressButtons('Add visit');
  await pickVisitTimes('19:30', '07:30');

  await pressSwitch('Overnight');
  await pressButtons('Save');

  expect(await readVisits(services)).toMatchObject([
    { start: '19:30', end: '07:30', endsNextDay: true },
  ]);
});

test('a visit outside the trip gets a warning and still saves', async () => {
  const services = await openBuiltPacket(buildPacket());
  await pressButtons('Add visit', /^Date: /);
  await pressCheckbox('Wed, Feb 10, 2027');
  await pickVisitTimes('08:00', '09:00');
  expect(screen.getByText('Outside your trip dates')).toBeOnTheScreen();

  await pressButtons('Save');

  expect(await readVisits(services)).toMatchObject([{ date: '2027-02-10' }]);
});

test('an overlapping visit gets a warning', async () => {
  await openSample('weekend');
  await pressButtons('Add visit');

  await pickVisitTimes('08:30', '09:00');

  expect(screen.getByText('Overlaps another visit')).toBeOnTheScreen();
});

describe('identical visits', () => {
  const listDatesWithTasks = async (services) =>
    (await readVisits(services)).filter(({ tasks }) => tasks === 'Bins').map(({ date }) => date);

  test('are edited together', async () => {
    const services = await openSample('weekend');

    await pressButtons(/^8:00 – 8:45 AM/);
    await fillFields({ Tasks: 'Bins' });
    await pressButtons('Save');

    expect(await listDatesWithTasks(services)).toEqual(['2027-02-05', '2027-02-06', '2027-02-07']);
  });

  test('can be edited one day at a time', async () => {
    const services = await openSample('weekend');

    await pressButtons(
      'Options for 8:00 – 8:45 AM',
      'Edit or delete one day',
      'Edit Sat, Feb 6, 2027',
    );
    await fillFields({ Tasks: 'Bins' });
    await pressButtons('Save');

    expect(await listDatesWithTasks(services)).toEqual(['2027-02-06']);
  });

  test('are deleted together', async () => {
    const services = await openSample('weekend');

    await pressButtons('Options for 8:00 – 8:45 AM', 'Delete all 3');

    expect((await readVisits(services)).map(({ start }) => start)).toEqual([
      '18:00',
      '18:00',
      '18:00',
    ]);
  });

  test('can be deleted one day at a time', async () => {
    const services = await openSample('weekend');

    await pressButtons(
      'Options for 8:00 – 8:45 AM',
      'Edit or delete one day',
      'Delete Sat, Feb 6, 2027',
    );

    expect(await readVisits(services)).toHaveLength(5);
  });
});
