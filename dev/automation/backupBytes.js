import { openStorage } from '../fakes/openStorage';

/** Returns the backup file that the app would create from these packets, templates and photos. */
export const createBackupBytes = async (contents) => {
  const { backups } = await openStorage();
  await backups.restoreBackup({
    templates: [],
    photos: new Map(),
    skippedRecords: [],
    ...contents,
  });
  return (await backups.createBackup()).bytes;
};
