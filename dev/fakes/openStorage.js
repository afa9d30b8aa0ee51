import { createFakeClock } from './fakeClock';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { nodeCrypto } from './nodeCrypto';
import { createBackupService } from '../../src/backup/backupService';
import { createPacketRepository } from '../../src/storage/packetRepository';
import { createSettingsStore } from '../../src/storage/settingsStore';
import { createStore } from '../../src/storage/store';
import { createTemplateRepository } from '../../src/storage/templateRepository';

/** Opens the storage and backup layers in Node. A second call on one fileSystem is a restart. */
export const openStorage = async (fileSystem = createFakeFileSystem()) => {
  const keyValueStore = createFakeKeyValueStore();
  const dependencies = {
    store: createStore({ fileSystem, crypto: nodeCrypto }),
    settingsStore: createSettingsStore({ keyValueStore }),
    crypto: nodeCrypto,
    clock: createFakeClock('2027-03-07T12:00:00.000Z'),
  };
  await dependencies.store.loadState();

  return {
    ...dependencies,
    fileSystem,
    keyValueStore,
    packets: createPacketRepository(dependencies),
    templates: createTemplateRepository(dependencies),
    backups: createBackupService(dependencies),
  };
};
