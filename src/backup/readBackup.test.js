import { strToU8, zipSync } from 'fflate';

import { openStorage } from '../../dev/fakes/openStorage';
import {
  buildArchive,
  buildData,
  getRefusalCode,
  readArchive,
  readJsonEntry,
  rezipArchive,
} from '../../test/support/backupFixture';
import { readSampleBytes } from '../../test/support/samples';
import { encodeJson } from '../storage/bytes';

const twoPets = readSampleBytes('two-pets');
const twoPetsManifest = readJsonEntry(twoPets, 'manifest.json');

const replaceEntry = (name, bytes) =>
  rezipArchive(twoPets, (entries) => [...entries, [name, bytes]]);
const removeEntry = (removedName) =>
  rezipArchive(twoPets, (entries) => entries.filter(([name]) => name !== removedName));
const changeChecksums = (changes) => {
  const checksums = { ...twoPetsManifest.checksums, ...changes };
  return replaceEntry('manifest.json', encodeJson({ ...twoPetsManifest, checksums }));
};

/** Changes stored text in place, which leaves the entry's CRC outdated. */
const overwriteText = (bytes, text, replacement) => {
  const buffer = Buffer.from(bytes);
  buffer.write(replacement, buffer.indexOf(text));
  return buffer;
};

test('gives the date and packet count for the confirmation', async () => {
  expect(await readArchive(await openStorage(), twoPets)).toMatchObject({
    createdAt: '2027-01-05T10:00:00.000Z',
    packetCount: 1,
    omittedNames: [],
  });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a PDF', strToU8('%PDF-1.7 and a summary for the sitter')],
  ['data.json on its own', encodeJson(buildData())],
])('%s is not a zip', async (_, bytes) => {
  expect(await getRefusalCode(bytes)).toBe('notZip');
});

test.each([
  ['an empty zip', zipSync({})],
  ['a zip without a manifest', removeEntry('manifest.json')],
  ['a manifest of another format', buildArchive({ manifest: { format: 'other', version: 7 } })],
  ['a manifest that is null', replaceEntry('manifest.json', encodeJson(null))],
  [
    'a zip of two backups',
    rezipArchive(twoPets, (entries) =>
      ['a', 'b'].flatMap((prefix) => entries.map(([name, bytes]) => [`${prefix}/${name}`, bytes])),
    ),
  ],
])('%s is not a backup', async (_, bytes) => {
  expect(await getRefusalCode(bytes)).toBe('notBackup');
});

test('a newer version is recognised although its other fields differ', async () => {
  const bytes = buildArchive({ manifest: { version: 2, createdAt: 0, checksums: [] }, data: [] });

  expect(await getRefusalCode(bytes)).toBe('newerVersion');
});

test.each([
  ['is truncated', twoPets.slice(0, -30)],
  ['lacks data.json', removeEntry('data.json')],
  ['lacks a photo that its checksums list', removeEntry('photos/biscuit.jpg')],
  ['has an altered photo', replaceEntry('photos/biscuit.jpg', strToU8('other'))],
  ['has no checksum for data.json', changeChecksums({ 'data.json': undefined })],
  ['has version 0', buildArchive({ manifest: { version: 0 } })],
  ['has no creation date', buildArchive({ manifest: { createdAt: undefined } })],
  ['has no packets array', buildArchive({ data: { pets: [] } })],
  ['has a section that is not an array', buildArchive({ data: { packets: [], pets: {} } })],
  ['has malformed JSON', buildArchive({ entries: { 'data.json': strToU8('{"packets":[') } })],
  ['has no checksums and a changed letter', overwriteText(buildArchive(), 'Weekend', 'Weakend')],
  ['has a changed version digit', overwriteText(buildArchive(), '"version":1', '"version":3')],
])('a backup that %s is corrupt', async (_, bytes) => {
  expect(await getRefusalCode(bytes)).toBe('corrupt');
});

test('text in another encoding is refused instead of altered', async () => {
  const latin1Bytes = Buffer.from(JSON.stringify(buildData({}, { notes: '½ tablet' })), 'latin1');

  expect(await getRefusalCode(buildArchive({ entries: { 'data.json': latin1Bytes } }))).toBe(
    'corrupt',
  );
});

test('a leftover checksum of an entry that no pet uses is ignored', async () => {
  const bytes = changeChecksums({ 'photos/removed.jpg': '0'.repeat(64) });

  expect(await getRefusalCode(bytes)).toBeUndefined();
});

test('checksums in upper case are accepted', async () => {
  const checksum = twoPetsManifest.checksums['data.json'].toUpperCase();

  expect(await getRefusalCode(changeChecksums({ 'data.json': checksum }))).toBeUndefined();
});
