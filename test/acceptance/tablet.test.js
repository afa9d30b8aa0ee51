import { screen } from '@testing-library/react-native';

import { NARROW_TABLET, resizeWindow, TABLET } from './support/app';
import { fillFields, openSample, pressButtons } from './support/user';

const editInsulinDose = async (windowSize) => {
  await openSample('two-pets', { windowSize });
  await pressButtons(/^Insulin/);
  await fillFields({ Dose: '3 units' });
};

test('a form opens beside the section list', async () => {
  await editInsulinDose(TABLET);

  expect(screen.getByText('Edit medication')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Emergency Contacts/ })).toBeOnTheScreen();
});

test('a save returns the pane to the updated packet', async () => {
  await editInsulinDose(TABLET);

  await pressButtons('Save');

  expect(screen.getByText(/Miso · 3 units/)).toBeOnTheScreen();
});

test.each([/^Carprofen/, /^Pets/, 'Preview', 'Export', 'Packet options', 'Back', 'Cancel'])(
  'pressing %s asks about the unsaved form',
  async (buttonName) => {
    await editInsulinDose(TABLET);

    await pressButtons(buttonName);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  },
);

test('another item’s form shows its own values', async () => {
  await editInsulinDose(TABLET);

  await pressButtons(/^Carprofen/, 'Discard');

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('25 mg');
});

test.each([
  ['wide to narrow', TABLET, NARROW_TABLET],
  ['narrow to wide', NARROW_TABLET, TABLET],
])('rotating from %s keeps a half-filled form', async (description, initialSize, rotatedSize) => {
  await editInsulinDose(initialSize);

  await resizeWindow(rotatedSize);

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('3 units');
});
