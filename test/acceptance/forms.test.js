import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, readStoredPacket, readStoredPackets } from './support/app';
import {
  doublePressButton,
  fillFields,
  openBuiltPacket,
  openSample,
  pressButtons,
  pressRadio,
} from './support/user';
import { buildPacket } from '../support/builders';

test('a double tap creates one packet', async () => {
  const services = await launchApp();
  await pressButtons('New packet');
  await fillFields({ Title: 'Oslo' });

  await doublePressButton('Create packet');

  expect(await readStoredPackets(services)).toHaveLength(1);
});

test('a field error is announced', async () => {
  await launchApp();

  await pressButtons('New packet', 'Create packet');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Title: Enter a title for this packet.',
  );
});

describe('with an edited dose', () => {
  let services;

  beforeEach(async () => {
    services = await openSample('weekend');
    await pressButtons(/^Carprofen/);
    await fillFields({ Dose: '50 mg' });
  });

  test('a full disk shows an error and keeps the form', async () => {
    services.fileSystem.setDiskFull(true);

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/your storage is full/);
    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('50 mg');
  });

  test('a failed save can be repeated', async () => {
    services.fileSystem.setDiskFull(true);
    await pressButtons('Save');
    services.fileSystem.setDiskFull(false);

    await pressButtons('Save');

    expect((await readStoredPacket(services)).medications[0].dose).toBe('50 mg');
  });

  test('Keep editing keeps the typed text', async () => {
    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('50 mg');
  });

  test('Discard leaves the stored dose', async () => {
    await pressButtons('Close', 'Discard');

    expect(screen.getByText(/Juniper · 25 mg/)).toBeOnTheScreen();
  });
});

test.each([
  /^Juniper$/,
  /^Morning walk/,
  /^Senior kibble/,
  /^Carprofen/,
  /^8:00 – 8:45/,
  /^Dana/,
  'Edit trip details',
])('the unchanged form behind %s closes without a question', async (buttonName) => {
  await openSample('weekend');

  await pressButtons(buttonName, 'Close');

  expect(screen.getByRole('button', { name: 'Packet options' })).toBeOnTheScreen();
});

test('a contact without a phone is refused', async () => {
  await openSample('weekend');
  await pressButtons(/^Dana/);

  await fillFields({ Phone: '' });
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter at least one phone number.');
});

test('typing the other phone clears the phone error', async () => {
  await openSample('weekend');
  await pressButtons(/^Dana/);
  await fillFields({ Phone: '' });
  await pressButtons('Save');

  await fillFields({ 'Other phone': '555 0100' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a new access note is sensitive', async () => {
  const services = await openBuiltPacket(buildPacket());

  await pressButtons('Add access note');
  await fillFields({ 'How to get in': 'Keypad 5528' });
  await pressButtons('Save');

  expect((await readStoredPacket(services)).accessNotes).toMatchObject([{ sensitive: true }]);
});

test('with two pets neither is preselected', async () => {
  await openSample('two-pets');

  await pressButtons('Add medication', 'Save');

  expect(screen.getByText('Choose a pet.')).toBeOnTheScreen();
});

test('a pet added from a half-filled form is selected there', async () => {
  await openBuiltPacket(buildPacket());
  await pressButtons('Add feeding');
  await fillFields({ Food: 'Kibble' });

  await pressButtons('Add a pet');
  await fillFields({ Name: 'Miso' });
  await pressRadio('Cat');
  await pressButtons('Save');

  expect(screen.getByRole('radio', { name: 'Miso' })).toBeChecked();
  expect(screen.getByLabelText('Food')).toHaveDisplayValue('Kibble');
});

test('a tag that was typed but not added is saved', async () => {
  const services = await openSample('weekend');

  await pressButtons('Edit trip details');
  await fillFields({ Tags: 'winter' });
  await pressButtons('Save');

  expect((await readStoredPacket(services)).tags).toEqual(['weekend', 'winter']);
});
