import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { launchApp, readStoredPackets } from './support/app';
import { openBackupScreen, pickFile, pressButtons } from './support/user';
import { editSample, readSampleBytes } from '../support/samples';

let services;

beforeEach(async () => {
  services = await launchApp({ samples: ['two-pets', 'reptiles', 'berlin'] });
  await openBackupScreen();
});

test('creating a backup records its time', async () => {
  await pressButtons('Create backup', 'Done');

  expect(screen.getByText('Last created Mar 7, 2027, 6:40 PM')).toBeOnTheScreen();
});

test('a cancelled directory picker records no backup', async () => {
  services.sharing.saveToDirectory.mockResolvedValueOnce(false);

  await pressButtons('Save to a folder');

  expect(screen.getByText('No backup created yet')).toBeOnTheScreen();
});

test('the restore confirmation names the backup’s date and packet count', async () => {
  await pickFile(services, 'Restore', readSampleBytes('weekend'));

  expect(screen.getByText(/replaces all data .* Jan 5, 2027.* 1 packet\./)).toBeOnTheScreen();
});

test('a cancelled restore changes nothing', async () => {
  await pickFile(services, 'Restore', readSampleBytes('weekend'));

  await pressButtons('Cancel');

  expect(await readStoredPackets(services)).toHaveLength(3);
});

test.each([
  [/isn’t a zip file/, strToU8('Dear sitter')],
  [
    /Made by a newer app version/,
    editSample('weekend', 'manifest.json', '"version": 1', '"version": 2'),
  ],
  [/Use Import/, editSample('weekend', 'data.json', '25 mg', '')],
])('a refused restore says %s', async (expectedMessage, bytes) => {
  await pickFile(services, 'Restore', bytes);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an import onto a full disk says so', async () => {
  services.fileSystem.setDiskFull(true);

  await pickFile(services, 'Import', readSampleBytes('weekend'));

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
});

test('an import beyond the limit reports the archived packet', async () => {
  await pickFile(services, 'Import', readSampleBytes('weekend'));

  expect(screen.getByText('1 imported as archived because of the active limit')).toBeOnTheScreen();
});

test('an import names a skipped record and the reason', async () => {
  await pickFile(services, 'Import', editSample('weekend', 'data.json', '25 mg', ''));

  expect(screen.getByText('Skipped: Medication “Carprofen” in “Weekend trip”')).toBeOnTheScreen();
  expect(screen.getByText('It has no valid dose.')).toBeOnTheScreen();
});
