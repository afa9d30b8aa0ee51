import JSZip from 'jszip';

import { openStorage } from '../../dev/fakes/openStorage';
import { openRestoredStorage, readArchive, readJsonEntry } from '../../test/support/backupFixture';
import {
  addPacket,
  buildPhoto,
  corruptPacket,
  listTitles,
  openStorageWithPacket,
  readFirstPacket,
  setDose,
  truncateFiles,
} from '../../test/support/storageFixture';

let storage;

const createBytes = async () => (await storage.backups.createBackup()).bytes;

beforeEach(async () => {
  storage = await openStorageWithPacket({ title: 'Weekend', dose: '2 units', photo: buildPhoto() });
});

test('names the file after the local date', async () => {
  storage.clock.setNow('2027-03-07T23:30:00');

  expect((await storage.backups.createBackup()).fileName).toBe('Petbrief-backup-2027-03-07.zip');
});

test('the manifest identifies the backup and has a checksum for each other entry', async () => {
  const anyChecksum = expect.stringMatching(/^[0-9a-f]{64}$/);

  expect(readJsonEntry(await createBytes(), 'manifest.json')).toEqual({
    format: 'handoff-backup',
    version: 1,
    createdAt: '2027-03-07T12:00:00.000Z',
    packetCount: 1,
    omittedNames: [],
    checksums: { 'data.json': anyChecksum, [storage.packet.pets[0].photoPath]: anyChecksum },
  });
});

test('items are in flat arrays, joined by packetId', async () => {
  const data = readJsonEntry(await createBytes(), 'data.json');

  expect(data.packets[0]).not.toHaveProperty('medications');
  expect(data.medications).toMatchObject([{ packetId: storage.packet.id, dose: '2 units' }]);
});

test('the settings leave out the time of the last backup', async () => {
  await storage.settingsStore.updateSettings({ lastBackupAt: '2027-01-01T00:00:00.000Z' });

  const { settings } = readJsonEntry(await createBytes(), 'data.json');

  expect(settings).toEqual({ defaultLayout: 'basic', includeSensitiveDefault: false });
});

test('another zip reader opens the backup and accepts its CRCs', async () => {
  const zip = await JSZip.loadAsync(await createBytes(), { checkCRC32: true });

  expect(JSON.parse(await zip.file('data.json').async('string')).packets[0].title).toBe('Weekend');
});

test('the backup of an empty store can be restored', async () => {
  const { bytes } = await (await openStorage()).backups.createBackup();

  expect((await openRestoredStorage(bytes)).result.packetCount).toBe(0);
});

test('a save during a backup does not make the packet unreadable to it', async () => {
  const [bytes] = await Promise.all([createBytes(), setDose(storage, storage.packet.id, '1 unit')]);

  expect(readJsonEntry(bytes, 'data.json').medications[0].dose).toBe('2 units');
});

describe('with an unreadable packet', () => {
  beforeEach(async () => {
    await addPacket(storage, { title: 'Other' });
    await corruptPacket(storage, storage.packet.id);
  });

  test('the result names it', async () => {
    expect(await storage.backups.createBackup()).toMatchObject({
      packetCount: 1,
      omittedNames: ['Weekend'],
    });
  });

  test('the backup names it when it is read', async () => {
    expect((await readArchive(storage, await createBytes())).omittedNames).toEqual(['Weekend']);
  });

  test('the other packets can be restored', async () => {
    expect(listTitles(await openRestoredStorage(await createBytes()))).toEqual(['Other']);
  });
});

describe('with a corrupt photo', () => {
  beforeEach(() => truncateFiles(storage.fileSystem, /photos\//));

  test('the result names it', async () => {
    expect((await storage.backups.createBackup()).omittedNames).toEqual(['Photo of Juniper']);
  });

  test('the pet is restored without it', async () => {
    const { pets } = await readFirstPacket(await openRestoredStorage(await createBytes()));

    expect(pets).toEqual([{ id: 'pet-1', name: 'Juniper', species: 'dog' }]);
  });
});
