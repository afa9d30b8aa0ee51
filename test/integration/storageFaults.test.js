// Injects a fault at every file operation of each kind of transaction.
import { isDeepStrictEqual } from 'node:util';

import { nodeCrypto } from '../../dev/fakes/nodeCrypto';
import { openStorage } from '../../dev/fakes/openStorage';
import { importArchive, restoreArchive } from '../support/backupFixture';
import { buildPet } from '../support/builders';
import {
  addPacket,
  buildPhoto,
  corruptIndex,
  openStorageWithPacket,
  PRO,
  readContents,
} from '../support/storageFixture';

let backupBytes;

const listPacketIds = ({ store }) => store.getState().packetRows.map(({ id }) => id);

const openFilledStorage = async (photoSeeds = [1, 2]) => {
  const storage = await openStorageWithPacket({ photo: buildPhoto(photoSeeds[0]) });
  await addPacket(storage, { title: 'Other', photo: buildPhoto(photoSeeds[1]) });
  await storage.templates.saveTemplate(storage.packet.id, 'Usual', PRO);
  return storage;
};

const openCorruptStorage = async () => {
  const storage = await openFilledStorage();
  await corruptIndex(storage.fileSystem);
  return storage;
};

const createFirstPacket = ({ packets }) => packets.createPacket({ title: 'First' }, PRO);
const replacePhoto = (storage) =>
  storage.packets.savePet(listPacketIds(storage)[1], buildPet({ name: 'Juno' }), buildPhoto(9));
const deleteAll = (storage) => storage.packets.deletePackets(listPacketIds(storage));
const duplicateAll = (storage) => storage.packets.duplicatePackets(listPacketIds(storage), PRO);
const importBackup = (storage) => importArchive(storage, backupBytes);
const restoreBackup = (storage) => restoreArchive(storage, backupBytes);

/** Returns what the app holds after a launch: its rows, records and photos, and its files. */
const readAfterRestart = async (fileSystem) => {
  const storage = await openStorage(fileSystem.clone());
  await storage.store.deleteOrphans();
  const state = storage.store.getState();
  const filePaths = storage.fileSystem.listFilePaths().sort();
  return state.status === 'ready'
    ? { state, filePaths, contents: await readContents(storage) }
    : { state, filePaths: filePaths.filter((path) => !path.startsWith('data/staging/')) };
};

/** Runs the action on a copy of initialFileSystem. Every run generates the same ids. */
const runAction = async (initialFileSystem, action, fault) => {
  let uuidCount = 0;
  jest.spyOn(nodeCrypto, 'createUuid').mockImplementation(() => `uuid-${(uuidCount += 1)}`);
  const storage = await openStorage(initialFileSystem.clone());
  const { fileSystem } = storage;
  const launchOperationCount = fileSystem.listOperations().length;

  if (fault) {
    fileSystem.injectFault(fault);
  }
  const [{ status }] = await Promise.allSettled([action(storage)]);
  fileSystem.clearFaults();

  const operationCount = fileSystem.listOperations().length - launchOperationCount;
  return { storage, fileSystem, operationCount, hasSucceeded: status === 'fulfilled' };
};

/** Returns one run per file operation of the action, with a fault of this type at that operation. */
const runWithEachFault = async (fileSystem, action, type) => {
  const { operationCount } = await runAction(fileSystem, action);
  const runs = [];
  for (let operationIndex = 0; operationIndex < operationCount; operationIndex += 1) {
    runs.push(await runAction(fileSystem, action, { type, operationIndex }));
  }
  return runs;
};

beforeAll(async () => {
  // One photo of the backup is already in the store, and one is new.
  const { backups } = await openFilledStorage([2, 3]);
  backupBytes = (await backups.createBackup()).bytes;
});

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['the first save', openStorage, createFirstPacket],
  ['a save', openFilledStorage, replacePhoto],
  ['a batch delete', openFilledStorage, deleteAll],
  ['a batch duplication', openFilledStorage, duplicateAll],
  ['an import', openFilledStorage, importBackup],
  ['a restore', openFilledStorage, restoreBackup],
  ['a restore over an unreadable store', openCorruptStorage, restoreBackup],
])('%s', (_, openInitialStorage, action) => {
  test.each(['kill', 'diskFull', 'shortWrite', 'ioError'])(
    'with the fault %s leaves the new state if it reports success, else the old state',
    async (type) => {
      const { fileSystem } = await openInitialStorage();
      const states = {
        old: await readAfterRestart(fileSystem),
        new: await readAfterRestart((await runAction(fileSystem, action)).fileSystem),
      };
      const identifyState = async (run) => {
        const state = await readAfterRestart(run.fileSystem);
        return Object.keys(states).find((name) => isDeepStrictEqual(states[name], state));
      };

      const runs = await runWithEachFault(fileSystem, action, type);

      const stateNames = await Promise.all(runs.map(identifyState));
      expect(stateNames).toEqual(runs.map(({ hasSucceeded }) => (hasSucceeded ? 'new' : 'old')));
      expect(stateNames).toContain('old');
    },
  );

  test.each(['diskFull', 'ioError'])('succeeds on a retry after the fault %s', async (type) => {
    const { fileSystem } = await openInitialStorage();
    const runs = await runWithEachFault(fileSystem, action, type);
    const failedRuns = runs.filter(({ hasSucceeded }) => !hasSucceeded);

    const retries = await Promise.allSettled(failedRuns.map(({ storage }) => action(storage)));

    expect(new Set(retries.map(({ status }) => status))).toEqual(new Set(['fulfilled']));
  });
});
