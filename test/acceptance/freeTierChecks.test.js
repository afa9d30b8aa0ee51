import { screen } from '@testing-library/react-native';

import { launchApp, readStoredPacket, readStoredPackets } from './support/app';
import {
  fillFields,
  getSharedPdf,
  openBackupScreen,
  openBuiltPacket,
  openSample,
  pickFile,
  pickTime,
  pressButtons,
  pressRadio,
  pressTab,
} from './support/user';
import { openStorage } from '../../dev/fakes/openStorage';
import { buildPacket } from '../support/builders';
import { readSampleBytes, readSamplePhotos } from '../support/samples';

test('check 1: a fresh install shows the empty prompt and a meter of 0 / 3', async () => {
  await launchApp();

  expect(screen.getByText('Create your first handoff packet')).toBeOnTheScreen();
  expect(screen.getByText('0 / 3 active')).toBeOnTheScreen();
});

test('check 2: a packet with a pet and a contact is ready', async () => {
  await launchApp();

  await pressButtons('New packet');
  await fillFields({ Title: 'Weekend trip' });
  await pressButtons('Create packet', 'Add pet');
  await fillFields({ Name: 'Juniper' });
  await pressRadio('Dog');
  await pressButtons('Save', 'Add contact');
  await pressRadio('Owner');
  await fillFields({ Name: 'Dana', Phone: '+1 202 555 0143' });
  await pressButtons('Save', 'Back');

  expect(screen.getByRole('button', { name: /^Weekend trip, Juniper, Ready/ })).toBeOnTheScreen();
  expect(screen.getByText('1 / 3 active')).toBeOnTheScreen();
});

test('check 3: a fourth active packet opens the Upgrade sheet', async () => {
  const services = await launchApp({ samples: ['weekend', 'two-pets', 'berlin'] });

  await pressButtons('New packet');

  expect(screen.getByText('Petbrief Pro')).toBeOnTheScreen();
  expect(await readStoredPackets(services)).toHaveLength(3);
});

test('check 4: a visit from 14:00 to 13:00 is refused', async () => {
  const services = await openBuiltPacket(buildPacket());

  await pressButtons('Add visit');
  await pickTime(/^Start time: /, '14:00');
  await pickTime(/^End time: /, '13:00');
  await pressButtons('Save');

  expect(screen.getByText('Choose an end time after the start time.')).toBeOnTheScreen();
  expect((await readStoredPacket(services)).visitWindows).toEqual([]);
});

test('check 5: searching "carpro" lists the packet with Carprofen', async () => {
  await launchApp({ samples: ['weekend', 'reptiles'] });

  await fillFields({ 'Search packets': 'carpro' });

  expect(screen.getByText('Weekend trip')).toBeOnTheScreen();
  expect(screen.queryByText('Summer road trip')).toBeNull();
});

test('check 6: the shared Basic PDF lacks the sensitive note', async () => {
  const services = await openSample('weekend');

  await pressButtons('Export', 'PDF');

  expect(getSharedPdf(services).html).toContain('Use the side door.');
  expect(getSharedPdf(services).html).not.toContain('Lockbox');
});

test('check 7: a backup brings back two deleted packets and their photo', async () => {
  const services = await launchApp({ samples: ['weekend', 'berlin'] });
  const expectedPackets = await readStoredPackets(services);
  await openBackupScreen();
  await pressButtons('Create backup', 'Done', 'Back');
  await pressTab('Active');
  await pressButtons('Select', 'Select all', 'Delete', 'Delete', 'Restore from a backup');

  await pickFile(services, 'Restore', services.sharing.shareFile.mock.lastCall[0].bytes);
  await pressButtons('Replace all');

  const { store } = await openStorage(services.fileSystem);
  expect(await readStoredPackets(services)).toEqual(expectedPackets);
  expect(await store.readPhotoBase64(expectedPackets[0].pets[0].photoPath)).toBe(
    readSamplePhotos('weekend')['photos/juniper.jpg'],
  );
});

test('check 8: restoring a corrupt zip shows an error and changes nothing', async () => {
  const services = await launchApp({ samples: ['weekend'] });
  const expectedPackets = await readStoredPackets(services);
  await openBackupScreen();

  await pickFile(services, 'Restore', readSampleBytes('checksum-mismatch'));

  expect(screen.getByText(/This backup is corrupt/)).toBeOnTheScreen();
  expect(await readStoredPackets(services)).toEqual(expectedPackets);
});

test('check 9: importing a backup of the same packet adds a copy with its own id', async () => {
  const services = await launchApp({ samples: ['weekend'] });
  await openBackupScreen();
  await pressButtons('Create backup', 'Done');

  await pickFile(services, 'Import', services.sharing.shareFile.mock.lastCall[0].bytes);

  const packets = await readStoredPackets(services);
  expect(packets.map(({ title }) => title)).toEqual(['Weekend trip', 'Weekend trip']);
  expect(packets[0].id).not.toBe(packets[1].id);
});
