import JSZip from 'jszip';

import {
  getRefusalCode,
  openImportedStorage,
  openRestoredStorage,
  rezipArchive,
} from '../support/backupFixture';
import { readSampleBytes, readSamplePacket, SAMPLE_NAMES } from '../support/samples';
import { readContents, readFirstPacket } from '../support/storageFixture';

const METADATA_BYTES = new Uint8Array([0, 5, 22, 7]);

const renameEntries = (getName) => (entries) =>
  entries.map(([name, bytes]) => [getName(name), bytes]);

const REZIPPED_FORMS = {
  'deflated entries in another order': (entries) => entries.reverse(),
  'a wrapping directory': renameEntries((name) => `Sicherung März/${name}`),
  'a leading ./': renameEntries((name) => `./${name}`),
  backslashes: renameEntries((name) => `backup/${name}`.replaceAll('/', '\\')),
  'macOS metadata': (entries) => [
    ['backup/', new Uint8Array()],
    ['backup/photos/.DS_Store', METADATA_BYTES],
    ['__MACOSX/backup/._manifest.json', METADATA_BYTES],
    ...renameEntries((name) => `backup/${name}`)(entries),
  ],
  'a byte order mark in each JSON entry': (entries) =>
    entries.map(([name, bytes]) => [
      name,
      name.endsWith('.json') ? new Uint8Array([0xef, 0xbb, 0xbf, ...bytes]) : bytes,
    ]),
};

const readRestoredContents = async (bytes) => readContents(await openRestoredStorage(bytes));

describe.each(SAMPLE_NAMES)('the sample %s', (name) => {
  test('imports with nothing skipped', async () => {
    expect((await openImportedStorage(readSampleBytes(name))).result).toEqual({
      importedCount: 1,
      templateCount: 0,
      archivedTitles: [],
      skippedRecords: [],
      missingPhotoPetNames: [],
    });
  });

  test('restores with every field unchanged but photoPath', async () => {
    const sample = readSamplePacket(name);
    const pets = sample.pets.map((pet) => ({
      ...pet,
      photoPath: pet.photoPath && expect.any(String),
    }));

    const storage = await openRestoredStorage(readSampleBytes(name));

    expect(await readFirstPacket(storage)).toEqual({ ...sample, pets });
  });
});

test('the sample with a changed dose is refused as corrupt', async () => {
  expect(await getRefusalCode(readSampleBytes('checksum-mismatch'))).toBe('corrupt');
});

describe.each([
  ['with checksums', 'two-pets'],
  ['without checksums', 'weekend'],
])('a backup %s', (_, name) => {
  const bytes = readSampleBytes(name);

  test.each(Object.keys(REZIPPED_FORMS))('reads the same with %s', async (form) => {
    const contents = await readRestoredContents(rezipArchive(bytes, REZIPPED_FORMS[form]));

    expect(contents).toEqual(await readRestoredContents(bytes));
  });

  test('reads the same from a zip writer that adds data descriptors and a comment', async () => {
    const options = { type: 'nodebuffer', streamFiles: true, comment: 'Sent from my phone' };
    const rezippedBytes = await (await JSZip.loadAsync(bytes)).generateAsync(options);

    expect(await readRestoredContents(rezippedBytes)).toEqual(await readRestoredContents(bytes));
  });
});
