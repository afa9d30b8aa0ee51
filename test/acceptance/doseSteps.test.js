import { screen } from '@testing-library/react-native';

import { readStoredPacket } from './support/app';
import { fillFields, openSample, pressButtons, pressCheckbox } from './support/user';

const readSteps = async (services, medicationName) =>
  (await readStoredPacket(services)).medications
    .filter(({ name }) => name === medicationName)
    .map(({ dose, startDate, endDate }) => ({ dose, startDate, endDate }));

const pickFirstDay = async (day) => {
  await pressButtons(/^First day: /);
  await pressCheckbox(day);
};

describe('the next dose step', () => {
  let services;

  const startNextStep = async (medicationButtonName, firstDay) => {
    services = await openSample('two-pets');
    await pressButtons(medicationButtonName, 'Add next dose step');
    await pickFirstDay(firstDay);
    await fillFields({ Dose: 'half' });
  };

  test('ends the previous step on the day before', async () => {
    await startNextStep(/^Insulin/, 'Tue, Mar 16, 2027');

    await pressButtons('Save');

    expect(await readSteps(services, 'Insulin')).toEqual([
      { dose: '2 units', endDate: '2027-03-15' },
      { dose: 'half', startDate: '2027-03-16' },
    ]);
  });

  test('leaves the previous step open when it is discarded', async () => {
    await startNextStep(/^Insulin/, 'Tue, Mar 16, 2027');

    await pressButtons('Close', 'Discard');

    expect(await readSteps(services, 'Insulin')).toEqual([{ dose: '2 units' }]);
  });

  test('needs a last day when it splits a finite course', async () => {
    await startNextStep(/^Carprofen/, 'Sat, Mar 13, 2027');

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a last day/);
  });
});

describe('a taper', () => {
  let services;

  beforeEach(async () => {
    services = await openSample('berlin');
  });

  test('offers a next step only on its last step', async () => {
    await pressButtons(/10 mg/);

    expect(screen.queryByText('Add next dose step')).toBeNull();
  });

  test('gets a warning for a gap between its steps', async () => {
    await pressButtons(/7,5 mg/);
    await pickFirstDay('Wed, Nov 3, 2027');

    await pressButtons('Save');

    expect(
      screen.getByText('Bärli’s Prednisolon has a gap between its dose steps on Nov 1 – 2.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [['Keep giving it'], ['2027-11-05']],
    [['Let it stop'], ['2027-10-31']],
    [['Close'], ['2027-10-31', '2027-11-05']],
    [
      ['Keep giving it', 'Undo'],
      ['2027-10-31', '2027-11-05'],
    ],
  ])('whose last step is deleted with %j has the end dates %j', async (answers, expectedDates) => {
    await pressButtons(/7,5 mg/, 'Delete', ...answers);

    expect((await readSteps(services, 'Prednisolon')).map(({ endDate }) => endDate)).toEqual(
      expectedDates,
    );
  });
});
