import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRIES } from '../config/limits';
import { StorageFullError } from '../storage/errors';

const SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;
const ENTRY_LIMIT_TEXT = `${MAX_BACKUP_ENTRIES.toLocaleString('en-US')} files`;

const MESSAGES = {
  notZip: 'This isn’t a zip file. Choose the .zip file that Petbrief created.',
  notBackup: 'This zip file isn’t a Petbrief backup. Choose a file made with Create backup.',
  corrupt: 'This backup is corrupt and can’t be read safely. Try another copy of it.',
  newerVersion: 'Made by a newer app version. Update Petbrief, then try again.',
  tooLarge: `This backup is too large. The limit is ${SIZE_LIMIT_TEXT}.`,
  tooManyEntries: `This backup is too large. The limit is ${ENTRY_LIMIT_TEXT}.`,
  invalidRecords:
    'Some records in this backup aren’t valid, so it can’t be restored. Use Import to bring in the rest.',
};
const STORAGE_FULL_MESSAGE = 'Your device’s storage is full. Free up some space, then try again.';
const FALLBACK_MESSAGE = 'Something went wrong. Your packets weren’t changed. Please try again.';

/** A refusal of a backup. code is a key of MESSAGES. */
export class BackupError extends Error {
  name = 'BackupError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

export const getBackupErrorMessage = (error) => {
  if (error instanceof BackupError) {
    return MESSAGES[error.code];
  }
  return error instanceof StorageFullError ? STORAGE_FULL_MESSAGE : FALLBACK_MESSAGE;
};
