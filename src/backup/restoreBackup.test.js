import { openStorage } from '../../dev/fakes/openStorage';
import { buildArchive, buildData, restoreArchive } from '../../test/support/backupFixture';
import { buildPacket, buildPet } from '../../test/support/builders';
import {
  buildPhoto,
  corruptIndex,
  findFiles,
  listStatuses,
  listTitles,
  openStorageWithPacket,
  PRO,
  readContents,
} from '../../test/support/storageFixture';

let storage;

const restoreData = (data) => restoreArchive(storage, buildArchive({ data }));
const restoreSettings = (overrides) =>
  restoreData({
    ...buildData(),
    settings: { defaultLayout: 'compact', includeSensitiveDefault: false, ...overrides },
  });

beforeEach(async () => {
  storage = await openStorageWithPacket({ title: 'Existing', photo: buildPhoto() });
});

test('replaces all packets, templates and photos', async () => {
  await storage.templates.saveTemplate(storage.packet.id, 'Usual', PRO);

  await restoreData(buildData());

  expect(await readContents(storage)).toEqual({
    packets: [buildPacket()],
    templates: [],
    photos: [],
  });
});

test('deletes the directory that it replaced', async () => {
  await restoreData(buildData());

  expect(await storage.fileSystem.listNames('data')).toEqual(['store.2']);
});

test('publishes the new directory, so that photo URIs can be resolved again', async () => {
  await restoreData(buildData());

  expect(storage.store.getState().directoryPath).toBe('data/store.2');
});

test('keeps more active packets than the free limit', async () => {
  await restoreData({ packets: ['a', 'b', 'c', 'd'].map((id) => buildPacket({ id })) });

  expect(listStatuses(storage)).toEqual(['draft', 'draft', 'draft', 'draft']);
});

test('refuses a backup with an invalid record and changes nothing', async () => {
  const restore = restoreData(buildData({ pets: [buildPet({ name: '' })] }));

  await expect(restore).rejects.toMatchObject({ code: 'invalidRecords' });
  expect(listTitles(storage)).toEqual(['Existing']);
});

test('names a pet whose photo is missing from a backup without checksums', async () => {
  const result = await restoreData(buildData({ pets: [buildPet({ photoPath: 'photos/a.jpg' })] }));

  expect(result).toEqual({ packetCount: 1, templateCount: 0, missingPhotoPetNames: ['Juniper'] });
});

describe('settings', () => {
  test('restores the default layout', async () => {
    await restoreSettings({ defaultLayout: 'dayByDay' });

    expect(storage.settingsStore.getState().defaultLayout).toBe('dayByDay');
  });

  test.each([
    { current: false, restored: true, expected: false },
    { current: true, restored: false, expected: false },
    { current: true, restored: true, expected: true },
  ])(
    'includeSensitiveDefault $current with $restored in the backup becomes $expected',
    async ({ current, restored, expected }) => {
      await storage.settingsStore.updateSettings({ includeSensitiveDefault: current });

      await restoreSettings({ includeSensitiveDefault: restored });

      expect(storage.settingsStore.getState().includeSensitiveDefault).toBe(expected);
    },
  );

  test('stay as they are if those of the backup are invalid', async () => {
    await restoreSettings({ defaultLayout: 'poster' });

    expect(storage.settingsStore.getState().defaultLayout).toBe('basic');
  });

  test('stay as they are if the restore fails', async () => {
    storage.fileSystem.setDiskFull(true);

    await expect(restoreSettings()).rejects.toMatchObject({ name: 'StorageFullError' });
    expect(storage.settingsStore.getState().defaultLayout).toBe('basic');
  });

  test('do not fail a committed restore if they cannot be written', async () => {
    jest.spyOn(storage.keyValueStore, 'setItem').mockRejectedValue(new Error('I/O error'));

    await expect(restoreSettings()).resolves.toMatchObject({ packetCount: 1 });
  });
});

describe('over an unreadable store', () => {
  beforeEach(async () => {
    await corruptIndex(storage.fileSystem);
    storage = await openStorage(storage.fileSystem);
    await restoreData(buildData({}, { title: 'Restored' }));
  });

  test('makes the store usable', () => {
    expect(storage.store.getState()).toMatchObject({
      status: 'ready',
      packetRows: [{ title: 'Restored' }],
    });
  });

  test('keeps the old directory through later restores and launches', async () => {
    await restoreData(buildData());
    await (await openStorage(storage.fileSystem)).store.deleteOrphans();

    expect(findFiles(storage.fileSystem, /^data\/store\.1\//)).toHaveLength(5);
  });
});
