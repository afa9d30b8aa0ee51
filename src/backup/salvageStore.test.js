import { openStorage } from '../../dev/fakes/openStorage';
import {
  addPacket,
  buildPhoto,
  corruptIndex,
  corruptPacket,
  findFiles,
  FREE,
  listTitles,
  openStorageWithPacket,
  PRO,
  readContents,
  readFirstPacket,
  runWithoutCleanup,
  setDose,
  truncateFiles,
} from '../../test/support/storageFixture';

let original;

const corruptAndSalvage = async () => {
  await corruptIndex(original.fileSystem);
  const storage = await openStorage(original.fileSystem);
  return { ...storage, result: await storage.backups.salvageStore(FREE) };
};

beforeEach(async () => {
  original = await openStorageWithPacket({ title: 'Lisbon', dose: '2 units', photo: buildPhoto() });
});

test('recovers packets, templates and photos', async () => {
  await original.templates.saveTemplate(original.packet.id, 'Usual', PRO);

  expect(await readContents(await corruptAndSalvage())).toMatchObject({
    packets: [{ title: 'Lisbon', medications: [{ dose: '2 units' }] }],
    templates: [{ name: 'Usual' }],
    photos: [buildPhoto()],
  });
});

test('a recovered packet is a draft until the owner confirms it', async () => {
  const packet = await readFirstPacket(await corruptAndSalvage());

  expect(packet).toMatchObject({ status: 'draft', isManualDraft: true });
});

test('keeps the old directory', async () => {
  const { store, fileSystem } = await corruptAndSalvage();

  await store.deleteOrphans();

  expect(findFiles(fileSystem, /^data\/store\.1\//)).toHaveLength(5);
});

test('past the active limit, archives the packet that was saved longest ago', async () => {
  for (const title of ['Second', 'Third', 'Fourth']) {
    await addPacket(original, { title });
  }

  expect((await corruptAndSalvage()).result.archivedTitles).toEqual(['Lisbon']);
});

test('reports an unreadable packet and recovers the others', async () => {
  await addPacket(original, { title: 'Other' });
  await corruptPacket(original, original.packet.id);

  expect((await corruptAndSalvage()).result).toMatchObject({
    importedCount: 1,
    skippedRecords: [{ name: 'Packet', reason: 'Its file is damaged.' }],
  });
});

test('names a pet whose photo is corrupt', async () => {
  await truncateFiles(original.fileSystem, /photos\//);

  expect((await corruptAndSalvage()).result.missingPhotoPetNames).toEqual(['Juniper']);
});

test('refuses to replace a readable store', async () => {
  await expect(original.backups.salvageStore(FREE)).rejects.toThrow('expected unreadable');
});

describe('when a superseded revision was left behind', () => {
  beforeEach(() =>
    runWithoutCleanup(original.fileSystem, () => setDose(original, original.packet.id, '1 unit')),
  );

  test('recovers only the latest dose', async () => {
    const { packets } = await readContents(await corruptAndSalvage());

    expect(packets).toMatchObject([{ medications: [{ dose: '1 unit' }] }]);
  });

  test('says that it found two versions', async () => {
    expect((await corruptAndSalvage()).result.skippedRecords).toEqual([
      {
        name: 'Packet “Lisbon”, earlier version',
        reason: 'A later version was recovered instead. It may hold an unsaved edit, so check it.',
      },
    ]);
  });

  test('names the packet instead of recovering the old dose if the latest is corrupt', async () => {
    await corruptPacket(original, original.packet.id);

    const storage = await corruptAndSalvage();

    expect(listTitles(storage)).toEqual([]);
    expect(storage.result.skippedRecords).toEqual([
      {
        name: 'Packet “Lisbon”',
        reason: 'Its latest version is damaged, and an older one could hold an old dose.',
      },
    ]);
  });
});
