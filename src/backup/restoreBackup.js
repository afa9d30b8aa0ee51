import { BackupError } from './backupError';
import { writeContents } from './writeContents';

export const assertRestorable = ({ skippedRecords }) => {
  if (skippedRecords.length > 0) {
    throw new BackupError('invalidRecords', `Backup has ${skippedRecords.length} invalid records`);
  }
};

const restoreSettings = async (settingsStore, { defaultLayout, includeSensitiveDefault }) => {
  try {
    await settingsStore.updateSettings({
      defaultLayout,
      // A file may turn this setting off, but never on.
      includeSensitiveDefault:
        includeSensitiveDefault && settingsStore.getState().includeSensitiveDefault,
    });
  } catch {
    // The packets are already replaced. An error would tell the user that nothing had changed.
  }
};

export const restoreBackup = async (backup, { store, settingsStore, reportProgress }) => {
  assertRestorable(backup);
  const result = await store.replaceContents((transaction) =>
    writeContents(transaction, backup, reportProgress),
  );
  if (backup.settings) {
    await restoreSettings(settingsStore, backup.settings);
  }
  return { ...result, packetCount: backup.packets.length };
};
