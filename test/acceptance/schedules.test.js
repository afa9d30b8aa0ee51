import { screen } from '@testing-library/react-native';

import { readStoredPacket } from './support/app';
import {
  fillFields,
  openBuiltPacket,
  openSample,
  pickTime,
  pressButtons,
  pressCheckbox,
  pressRadio,
} from './support/user';
import { buildPacket, buildPet } from '../support/builders';

const TEN_DAY_PACKET = buildPacket({
  startDate: '2027-03-12',
  endDate: '2027-03-21',
  pets: [buildPet()],
});

describe('a new medication', () => {
  let services;

  const saveMedication = async () => {
    await pressButtons('Save');
    return (await readStoredPacket(services)).medications[0];
  };

  beforeEach(async () => {
    services = await openBuiltPacket(TEN_DAY_PACKET);
    await pressButtons('Add medication');
    await fillFields({ Medication: 'Insulin', Dose: '2 units' });
  });

  test('counts its doses while it is entered', async () => {
    await pickTime('Add time', '07:00');
    await pickTime('Add time', '19:00');

    expect(screen.getByText('20 doses on this trip')).toBeOnTheScreen();
  });

  test('is not daily by omission', async () => {
    expect(await saveMedication()).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(/Add a time/);
  });

  test('can be due at any time', async () => {
    await pressCheckbox('Any time');

    expect(await saveMedication()).toMatchObject({ times: [], recurrence: { type: 'daily' } });
  });

  test('can be as needed', async () => {
    await pressRadio('As needed');

    expect((await saveMedication()).recurrence).toEqual({ type: 'asNeeded' });
  });

  test('can be due on chosen weekdays', async () => {
    await pressCheckbox('Any time');
    await pressRadio('Certain days');
    await pressCheckbox('Sunday');
    await pressCheckbox('Thursday');

    expect((await saveMedication()).recurrence).toEqual({ type: 'weekly', weekdays: [4, 7] });
  });

  test('can be due every few days', async () => {
    await pressCheckbox('Any time');
    await pressRadio('Every few days');
    await fillFields({ 'Every how many days': '3' });
    await pressButtons(/^Counting from: /);
    await pressCheckbox('Wed, Mar 10, 2027');

    expect((await saveMedication()).recurrence).toEqual({
      type: 'interval',
      intervalDays: 3,
      firstDueDate: '2027-03-10',
    });
  });

  test('gets a hint for a dose that is easy to misread', async () => {
    await fillFields({ Dose: '.5 ml' });

    expect(screen.getByText(/Put a zero before the decimal point/)).toBeOnTheScreen();
  });

  test('keeps its dose as typed', async () => {
    await pressCheckbox('Any time');
    await fillFields({ Dose: '.5 ml' });

    expect((await saveMedication()).dose).toBe('.5 ml');
  });
});

test('a time used elsewhere in the packet is added with one tap', async () => {
  await openSample('two-pets');

  await pressButtons('Add feeding', 'Use 7:00 PM for Times');

  expect(screen.getByRole('button', { name: 'Remove 7:00 PM' })).toBeOnTheScreen();
});
