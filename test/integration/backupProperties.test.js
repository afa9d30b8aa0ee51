import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { openStorage } from '../../dev/fakes/openStorage';
import { packetContentArbitrary } from '../support/arbitraries';
import {
  getRefusalCode,
  openImportedStorage,
  openRestoredStorage,
  rezipArchive,
} from '../support/backupFixture';
import { readSampleBytes } from '../support/samples';
import { buildPhoto, openStorageWithPacket, PRO, readContents } from '../support/storageFixture';

const SEED = 20270307;

describe('any valid set of packets and templates', () => {
  const householdsArbitrary = fc.array(
    fc.record({
      content: packetContentArbitrary,
      photo: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined }),
      hasTemplate: fc.boolean(),
    }),
    { maxLength: 4 },
  );

  const saveHouseholds = async (households) => {
    const storage = await openStorage();
    for (const { content, photo, hasTemplate } of households) {
      const { id } = await storage.packets.createPacket({ title: 'New' }, PRO);
      await storage.packets.updatePacket(id, (packet) => ({ ...packet, ...content }), PRO);
      await storage.packets.savePet(id, content.pets[0], photo);
      if (hasTemplate) {
        await storage.templates.saveTemplate(id, content.title, PRO);
      }
    }
    return storage;
  };

  const checkRoundTrips = (openWithArchive, assertContents) =>
    fc.assert(
      fc.asyncProperty(householdsArbitrary, async (households) => {
        const source = await saveHouseholds(households);
        const target = await openWithArchive((await source.backups.createBackup()).bytes);
        assertContents(await readContents(target), await readContents(source));
      }),
      { seed: SEED, numRuns: 60 },
    );

  const omitIds = (contents) =>
    JSON.parse(JSON.stringify(contents), (key, value) =>
      ['id', 'petId', 'templateSourceId'].includes(key) ? undefined : value,
    );

  test('survives a backup and a restore unchanged', () =>
    checkRoundTrips(openRestoredStorage, (actual, expected) => expect(actual).toEqual(expected)));

  test('survives a backup and an import unchanged but for its ids', () =>
    checkRoundTrips(openImportedStorage, (actual, expected) =>
      expect(omitIds(actual)).toEqual(omitIds(expected)),
    ));
});

const createOwnBackup = async () => {
  const { backups } = await openStorageWithPacket({ photo: buildPhoto() });
  return (await backups.createBackup()).bytes;
};

// Without the photo, most bit flips hit the records and the zip headers.
const createPlainBackup = () =>
  rezipArchive(readSampleBytes('weekend'), (entries) =>
    entries.filter(([name]) => name.endsWith('.json')),
  );

describe.each([
  ['a backup from the app', createOwnBackup],
  ['a deflated backup without checksums', createPlainBackup],
])('%s', (_, createBytes) => {
  let bytes;
  let expectedContents;

  beforeAll(async () => {
    bytes = await createBytes();
    expectedContents = await readContents(await openRestoredStorage(bytes));
  });

  const isRefusedOrIdentical = async (damagedBytes) => {
    if (await getRefusalCode(damagedBytes)) {
      return true;
    }
    const contents = await readContents(await openRestoredStorage(damagedBytes));
    return isDeepStrictEqual(contents, expectedContents);
  };

  /** Lists each offset at which damageBytes(offset) is accepted and restores other contents. */
  const listMisreadOffsets = async (damageBytes) => {
    const misreadOffsets = [];
    for (const offset of bytes.keys()) {
      if (!(await isRefusedOrIdentical(damageBytes(offset)))) {
        misreadOffsets.push(offset);
      }
    }
    return misreadOffsets;
  };

  test('is refused or restores identically with a bit flipped in any byte', async () => {
    const bitIndexes = fc.sample(fc.noBias(fc.nat(7)), { seed: SEED, numRuns: bytes.length });
    const flipBit = (offset) => bytes.with(offset, bytes[offset] ^ (1 << bitIndexes[offset]));

    expect(await listMisreadOffsets(flipBit)).toEqual([]);
  });

  test('is refused or restores identically with any tail cut', async () => {
    expect(await listMisreadOffsets((offset) => bytes.slice(0, offset))).toEqual([]);
  });
});
