import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, readStoredPackets, settleApp } from './support/app';
import { fillFields, longPressButton, pressButtons, pressCheckbox, pressTab } from './support/user';
import { buildPacket, buildPet } from '../support/builders';

const ARCHIVED_PACKET = buildPacket({ title: 'Old trip', status: 'archived' });

test('a card counts the days until the trip', async () => {
  await launchApp({ samples: ['two-pets'] });

  expect(screen.getByText('In 5 days')).toBeOnTheScreen();
});

test('a draft card says what it lacks', async () => {
  await launchApp({ packets: [buildPacket({ pets: [buildPet()] })] });

  expect(screen.getByText('Needs a contact')).toBeOnTheScreen();
});

test('search applies 200 ms after the last keystroke', async () => {
  await launchApp({ samples: ['weekend', 'berlin'] });

  fireEvent.changeText(screen.getByLabelText('Search packets'), 'muller');

  await advanceTime(199);
  expect(screen.getByText('2 packets')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('1 packet')).toBeOnTheScreen();
});

test('search leads to matches on the other tab', async () => {
  await launchApp({ samples: ['berlin'], packets: [ARCHIVED_PACKET] });

  await fillFields({ 'Search packets': 'old trip' });
  await pressButtons('1 match in Archived');

  expect(screen.getByText('Old trip')).toBeOnTheScreen();
});

test('the status filter hides other packets', async () => {
  await launchApp({ samples: ['berlin'], packets: [buildPacket()] });

  await pressButtons('Filters');
  await pressCheckbox('Ready');
  await pressButtons('Done');

  expect(screen.getByText('1 packet')).toBeOnTheScreen();
});

test('Reset clears the filters', async () => {
  await launchApp({ samples: ['berlin'], packets: [buildPacket()] });

  await pressButtons('Filters');
  await pressCheckbox('Ready');
  await pressButtons('Reset', 'Done');

  expect(screen.getByText('2 packets')).toBeOnTheScreen();
});

test('archiving a selection frees its active slots', async () => {
  await launchApp({ samples: ['weekend', 'berlin'] });

  await longPressButton(/^Weekend trip,/);
  await pressButtons('Archive');

  expect(screen.getByText('1 / 3 active')).toBeOnTheScreen();
});

test('unarchiving makes a packet active again', async () => {
  await launchApp({ packets: [ARCHIVED_PACKET] });
  await pressTab('Archived');

  await pressButtons('Select', 'Select all', 'Unarchive');

  expect(screen.getByText('1 / 3 active')).toBeOnTheScreen();
});

test('unarchiving at the limit opens the Upgrade sheet', async () => {
  await launchApp({ samples: ['weekend', 'berlin', 'reptiles'], packets: [ARCHIVED_PACKET] });
  await pressTab('Archived');

  await pressButtons('Select', 'Select all', 'Unarchive');

  expect(screen.getByText(/You have 3 active packets/)).toBeOnTheScreen();
});

test('a cancelled deletion keeps the packet', async () => {
  const services = await launchApp({ samples: ['weekend'] });

  await pressButtons('Select', 'Select all', 'Delete', 'Cancel');

  expect(await readStoredPackets(services)).toHaveLength(1);
});

test('deleting spares a selected packet that the search hides', async () => {
  const services = await launchApp({ samples: ['weekend', 'reptiles'] });
  await pressButtons('Select', 'Select all');

  await fillFields({ 'Search packets': 'noodle' });
  await pressButtons('Delete', 'Delete');

  expect(await readStoredPackets(services)).toMatchObject([{ title: 'Weekend trip' }]);
});

test('a double tap on Delete does not confirm the deletion', async () => {
  const services = await launchApp({ samples: ['weekend'] });
  await pressButtons('Select', 'Select all');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await settleApp();

  expect(await readStoredPackets(services)).toHaveLength(1);
});
