import { StorageFullError } from './errors';
import { openStorage } from '../../dev/fakes/openStorage';
import {
  addPacket,
  buildPhoto,
  findFiles,
  listTitles,
  openStorageWithPacket,
  PRO,
  readFirstPacket,
  runWithoutCleanup,
  setDose,
} from '../../test/support/storageFixture';

describe('launch', () => {
  test('a fresh install is ready and empty', async () => {
    const { store } = await openStorage();

    expect(store.getState()).toEqual({ status: 'ready', packetRows: [], templateRows: [] });
  });

  test('a saved packet survives a restart', async () => {
    const { fileSystem, packet } = await openStorageWithPacket();

    expect(await readFirstPacket(await openStorage(fileSystem))).toEqual(packet);
  });

  test('accesses no file but the index', async () => {
    const fileSystem = (await openStorageWithPacket()).fileSystem.clone();

    await openStorage(fileSystem);

    expect(fileSystem.listOperations().filter(({ name }) => /^(read|write)/.test(name))).toEqual([
      { name: 'readText', path: 'data/store.1/index.3.json' },
    ]);
  });
});

describe('state', () => {
  test('a commit notifies a subscriber once', async () => {
    const storage = await openStorageWithPacket();
    const listener = jest.fn();
    storage.store.subscribe(listener);

    await setDose(storage, storage.packet.id, '3 units');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a commit does not notify a listener that has unsubscribed', async () => {
    const storage = await openStorage();
    const listener = jest.fn();
    const unsubscribe = storage.store.subscribe(listener);

    unsubscribe();
    await addPacket(storage);

    expect(listener).not.toHaveBeenCalled();
  });

  test('an untouched row keeps its identity', async () => {
    const storage = await openStorageWithPacket();
    const [row] = storage.store.getState().packetRows;

    await addPacket(storage, { title: 'Other' });

    expect(storage.store.getState().packetRows[0]).toBe(row);
  });
});

describe('transactions', () => {
  test('concurrent edits of one packet are all kept', async () => {
    const { packets, store, packet } = await openStorageWithPacket();
    const addTag = (tag) =>
      packets.updatePacket(
        packet.id,
        (latest) => ({ ...latest, tags: [...latest.tags, tag] }),
        PRO,
      );

    await Promise.all(['a', 'b', 'c'].map(addTag));

    expect((await store.readPacket(packet.id)).tags).toEqual(['a', 'b', 'c']);
  });

  test('a read during a save returns the new revision', async () => {
    const storage = await openStorageWithPacket();
    const { id } = storage.packet;

    const [, packet] = await Promise.all([
      setDose(storage, id, '3 units'),
      storage.store.readPacket(id),
    ]);

    expect(packet.medications[0].dose).toBe('3 units');
  });

  test('a save leaves only the latest index and revision, each with its replica', async () => {
    const { fileSystem } = await openStorageWithPacket();

    const paths = fileSystem.listFilePaths().map((path) => path.replace(/[\w-]{36}/, 'ID'));

    expect(paths.sort()).toEqual([
      'data/store.1/index.3.json',
      'data/store.1/index.3.replica.json',
      'data/store.1/packets/ID.3.json',
      'data/store.1/packets/ID.3.replica.json',
    ]);
  });

  test('a full disk rejects with StorageFullError', async () => {
    const storage = await openStorageWithPacket();
    storage.fileSystem.setDiskFull(true);

    await expect(setDose(storage, storage.packet.id, '3 units')).rejects.toThrow(StorageFullError);
  });

  test('a write error with free space left is not reported as a full disk', async () => {
    const storage = await openStorage();
    jest.spyOn(storage.fileSystem, 'writeBytes').mockRejectedValue(new Error('I/O error'));

    await expect(addPacket(storage)).rejects.toThrow('I/O error');
  });

  test('a commit succeeds although its clean-up fails', async () => {
    const storage = await openStorageWithPacket();

    await runWithoutCleanup(storage.fileSystem, () => addPacket(storage, { title: 'Other' }));

    expect(listTitles(storage)).toEqual(['Weekend', 'Other']);
  });
});

describe('deleteOrphans', () => {
  test('deletes the files that a failed clean-up left', async () => {
    const { fileSystem, store, packets, packet } = await openStorageWithPacket({
      photo: buildPhoto(),
    });
    await runWithoutCleanup(fileSystem, () => packets.deletePackets([packet.id]));

    await store.deleteOrphans();

    expect(fileSystem.listFilePaths()).toEqual([
      'data/store.1/index.4.json',
      'data/store.1/index.4.replica.json',
    ]);
  });

  test('adds the replica of an index whose commit was interrupted', async () => {
    const { fileSystem, store } = await openStorageWithPacket();
    await fileSystem.removePath('data/store.1/index.3.replica.json');

    await store.deleteOrphans();

    expect(findFiles(fileSystem, /index.*replica/)).toEqual(['data/store.1/index.3.replica.json']);
  });
});
