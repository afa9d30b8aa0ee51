import { encodeJson } from './bytes';
import { openDirectory } from './directory';
import { UnreadableRecordError } from './errors';
import { writeJsonFile } from './jsonFile';
import { openStorage } from '../../dev/fakes/openStorage';
import {
  addPacket,
  corruptIndex,
  corruptPacket,
  editFiles,
  findFiles,
  listTitles,
  openStorageWithPacket,
  runWithoutCleanup,
  setDose,
} from '../../test/support/storageFixture';

const alterDose = (text) => text.replace('2 units', '9 units');

const getStatusAfterRestart = async (fileSystem) =>
  (await openStorage(fileSystem)).store.getState().status;

describe('a corrupt packet file', () => {
  test('is read from its replica, also if it still parses', async () => {
    const { fileSystem, store, packet } = await openStorageWithPacket({ dose: '2 units' });

    await editFiles(fileSystem, /packets\/.*\d\.json/, alterDose);

    expect((await store.readPacket(packet.id)).medications[0].dose).toBe('2 units');
  });

  test('is unreadable if its replica is altered too', async () => {
    const { fileSystem, store, packet } = await openStorageWithPacket({ dose: '2 units' });

    await editFiles(fileSystem, /packets\//, alterDose);

    await expect(store.readPacket(packet.id)).rejects.toThrow(UnreadableRecordError);
  });

  test('is not replaced by an older revision', async () => {
    const storage = await openStorageWithPacket();
    const { id } = storage.packet;
    await runWithoutCleanup(storage.fileSystem, () => setDose(storage, id, '1 unit'));

    await corruptPacket(storage, id);

    await expect(storage.store.readPacket(id)).rejects.toThrow(UnreadableRecordError);
  });
});

describe('an unreadable packet', () => {
  let storage;

  beforeEach(async () => {
    storage = await openStorageWithPacket();
    await corruptPacket(storage, storage.packet.id);
  });

  test('does not affect the other packets', async () => {
    const { id } = await addPacket(storage, { title: 'Other' });

    expect((await storage.store.readPacket(id)).title).toBe('Other');
  });

  test('is not deleted as an orphan', async () => {
    await storage.store.deleteOrphans();

    expect(findFiles(storage.fileSystem, /packets\//)).toHaveLength(2);
  });

  test('can be deleted by the user', async () => {
    await storage.packets.deletePackets([storage.packet.id]);

    expect(findFiles(storage.fileSystem, /packets\//)).toEqual([]);
  });
});

describe('the index', () => {
  let storage;
  let fileSystem;

  beforeEach(async () => {
    storage = await openStorageWithPacket({ title: 'Weekend' });
    ({ fileSystem } = storage);
  });

  test('is read from its replica if it is altered', async () => {
    await editFiles(fileSystem, /index\.\d+\.json/, (text) => text.replace('Weekend', 'Weakend'));

    expect(listTitles(await openStorage(fileSystem))).toEqual(['Weekend']);
  });

  test('is read from its replica if it is missing', async () => {
    await fileSystem.removePath('data/store.1/index.3.json');

    expect(listTitles(await openStorage(fileSystem))).toEqual(['Weekend']);
  });

  test('is not replaced by an older generation', async () => {
    await runWithoutCleanup(fileSystem, () => setDose(storage, storage.packet.id, '1 unit'));

    await editFiles(fileSystem, /index\.4\./, () => '{}');

    expect(await getStatusAfterRestart(fileSystem)).toBe('unreadable');
  });

  test('is not mistaken for a fresh install if both copies are missing', async () => {
    await Promise.all(findFiles(fileSystem, /index/).map((path) => fileSystem.removePath(path)));

    expect(await getStatusAfterRestart(fileSystem)).toBe('unreadable');
  });

  test('is not mistaken for a fresh install if its directory cannot be listed', async () => {
    jest.spyOn(fileSystem, 'listNames').mockRejectedValue(new Error('I/O error'));

    expect(await getStatusAfterRestart(fileSystem)).toBe('unreadable');
  });

  test('is unreadable if a newer app version wrote it', async () => {
    const context = {
      directory: openDirectory(fileSystem, 'data/store.1'),
      crypto: storage.crypto,
    };

    await writeJsonFile(
      context,
      'index.4.json',
      encodeJson({ version: 2, packets: [], templates: [] }),
    );

    expect(await getStatusAfterRestart(fileSystem)).toBe('unreadable');
  });
});

describe('an unreadable store', () => {
  let storage;

  beforeEach(async () => {
    const { fileSystem } = await openStorageWithPacket();
    await corruptIndex(fileSystem);
    storage = await openStorage(fileSystem);
  });

  test('refuses a transaction', async () => {
    await expect(addPacket(storage)).rejects.toThrow('Store has status unreadable, expected ready');
  });

  test('loses no file to deleteOrphans', async () => {
    await storage.store.deleteOrphans();

    expect(storage.fileSystem.listFilePaths()).toHaveLength(4);
  });
});
