import { BackupError, getBackupErrorMessage } from './backupError';
import { StorageFullError } from '../storage/errors';

test.each([
  ['notZip', 'isn’t a zip file'],
  ['notBackup', 'isn’t a Petbrief backup'],
  ['corrupt', 'is corrupt'],
  ['newerVersion', 'Made by a newer app version'],
  ['tooLarge', 'The limit is 100 MB'],
  ['tooManyEntries', 'The limit is 10,000 files'],
  ['invalidRecords', 'Use Import'],
])('the message for %s says "%s"', (code, expectedText) => {
  expect(getBackupErrorMessage(new BackupError(code, 'detail'))).toContain(expectedText);
});

test('a full disk has its own message', () => {
  expect(getBackupErrorMessage(new StorageFullError('detail'))).toContain('storage is full');
});

test('any other error gets a message without technical detail', () => {
  expect(getBackupErrorMessage(new Error('EIO'))).toBe(
    'Something went wrong. Your packets weren’t changed. Please try again.',
  );
});
