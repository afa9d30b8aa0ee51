import {
  buildArchive,
  buildData,
  importArchive,
  openImportedStorage,
} from '../../test/support/backupFixture';
import { buildPacket, buildPet, buildTemplate } from '../../test/support/builders';
import {
  FREE,
  listStatuses,
  openStorageWithPacket,
  PRO,
  readContents,
  readFirstPacket,
} from '../../test/support/storageFixture';

describe('a backup imported twice into the store that it came from', () => {
  let packets;
  let templates;

  beforeAll(async () => {
    const storage = await openStorageWithPacket();
    const template = await storage.templates.saveTemplate(storage.packet.id, 'Usual', PRO);
    await storage.packets.createPacket({ title: 'Next', templateId: template.id }, PRO);
    await storage.packets.deletePackets([storage.packet.id]);
    const { bytes } = await storage.backups.createBackup();

    await importArchive(storage, bytes);
    await importArchive(storage, bytes);
    ({ packets, templates } = await readContents(storage));
  });

  test('gives every record its own id', () => {
    const ids = JSON.stringify([packets, templates]).match(/"id":"[^"]+"/g);

    // Three packets and three templates, each with a pet, a medication and a contact.
    expect(new Set(ids).size).toBe(24);
  });

  test('keeps each medication with its own pet, inside templates too', () => {
    const sources = [...packets, ...templates.map(({ snapshot }) => snapshot)];

    expect(sources.map(({ medications }) => medications[0].petId)).toEqual(
      sources.map(({ pets }) => pets[0].id),
    );
  });

  test('links each packet to the template that arrived with it', () => {
    expect(packets.map(({ templateSourceId }) => templateSourceId)).toEqual(
      templates.map(({ id }) => id),
    );
  });
});

describe('past the active limit', () => {
  let storage;
  let result;

  beforeAll(async () => {
    const packets = [
      buildPacket({ id: 'old', title: 'Old', status: 'archived' }),
      ...['A', 'B', 'C', 'D'].map((title) => buildPacket({ id: title, title })),
    ];
    storage = await openStorageWithPacket();
    result = await importArchive(storage, buildArchive({ data: { packets } }), FREE);
  });

  test('the extra packets arrive archived', () => {
    expect(listStatuses(storage).slice(1)).toEqual([
      'archived',
      'draft',
      'draft',
      'archived',
      'archived',
    ]);
  });

  test('the result names only the packets that the limit archived', () => {
    expect(result).toMatchObject({ importedCount: 5, archivedTitles: ['C', 'D'] });
  });
});

test('imports the valid records and reports the others', async () => {
  const data = buildData({ pets: [buildPet(), buildPet({ id: 'pet-2', name: '' })] });

  const storage = await openImportedStorage(buildArchive({ data }));

  expect((await readFirstPacket(storage)).pets).toMatchObject([{ name: 'Juniper' }]);
  expect(storage.result.skippedRecords).toEqual([
    { name: 'Pet in “Weekend trip”', reason: 'It has no valid name.' },
  ]);
});

test('imports templates on the free tier', async () => {
  const data = { packets: [], templates: [buildTemplate({ name: 'Usual' })] };

  const { store } = await openImportedStorage(buildArchive({ data }), FREE);

  expect(store.getState().templateRows).toMatchObject([{ name: 'Usual' }]);
});

test('ignores the settings of the backup', async () => {
  const settings = { defaultLayout: 'compact', includeSensitiveDefault: true };

  const storage = await openImportedStorage(buildArchive({ data: { packets: [], settings } }));

  expect(storage.settingsStore.getState().defaultLayout).toBe('basic');
});
