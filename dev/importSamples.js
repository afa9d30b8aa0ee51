import { createBackupService } from '../src/backup/backupService';
import { createSettingsStore } from '../src/storage/settingsStore';
import { createStore } from '../src/storage/store';

/**
 * Imports backup archives with the paid tier's limits, unless the store already holds a packet.
 * It opens a store of its own, so it must finish before App mounts.
 */
export const importSamples = async ({ fileSystem, keyValueStore, crypto, clock }, archives) => {
  const store = createStore({ fileSystem, crypto });
  await store.loadState();
  const { status, packetRows } = store.getState();
  if (status !== 'ready' || packetRows.length > 0) {
    return;
  }

  const settingsStore = createSettingsStore({ keyValueStore });
  const backups = createBackupService({ store, settingsStore, crypto, clock });
  const options = { tier: 'pro', onProgress: () => {} };
  for (const bytes of archives) {
    const file = { size: bytes.length, readBytes: async () => bytes };
    await backups.importBackup(await backups.readBackup(file, options), options);
  }
};
