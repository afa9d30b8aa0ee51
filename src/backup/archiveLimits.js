// Writing and reading share these checks, so the app creates no backup that it would refuse.
import { BackupError } from './backupError';
import { MAX_BACKUP_BYTES, MAX_BACKUP_ENTRIES } from '../config/limits';

export const assertByteCount = (byteCount) => {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTES}`);
  }
};

export const assertEntryCount = (entryCount) => {
  if (entryCount > MAX_BACKUP_ENTRIES) {
    throw new BackupError(
      'tooManyEntries',
      `entryCount ${entryCount} exceeds ${MAX_BACKUP_ENTRIES}`,
    );
  }
};
