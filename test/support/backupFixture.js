import { strFromU8, unzipSync, zipSync } from 'fflate';

import { buildPacket } from './builders';
import { PRO } from './storageFixture';
import { openStorage } from '../../dev/fakes/openStorage';
import { encodeJson } from '../../src/storage/bytes';

export const readJsonEntry = (zipBytes, name) => JSON.parse(strFromU8(unzipSync(zipBytes)[name]));

/** Returns a data.json with one default packet, which owns every item in sections. */
export const buildData = (sections = {}, packetOverrides = {}) => ({
  packets: [buildPacket(packetOverrides)],
  ...Object.fromEntries(
    Object.entries(sections).map(([sectionKey, items]) => [
      sectionKey,
      items.map((item) => ({ packetId: 'packet-1', ...item })),
    ]),
  ),
});

/** Returns a backup without checksums, as another program would write it. */
export const buildArchive = ({ data = buildData(), manifest, entries } = {}) =>
  zipSync(
    {
      'manifest.json': encodeJson({
        format: 'handoff-backup',
        version: 1,
        createdAt: '2027-01-05T10:00:00.000Z',
        packetCount: 1,
        ...manifest,
      }),
      'data.json': encodeJson(data),
      ...entries,
    },
    { level: 0 },
  );

/** Unzips, applies editEntries to the [name, bytes] pairs, and zips again with deflate. */
export const rezipArchive = (zipBytes, editEntries) =>
  zipSync(Object.fromEntries(editEntries(Object.entries(unzipSync(zipBytes)))));

export const readArchive = ({ backups }, bytes) =>
  backups.readBackup({ size: bytes.length, readBytes: async () => bytes });

export const restoreArchive = async (storage, bytes) =>
  storage.backups.restoreBackup(await readArchive(storage, bytes));

export const importArchive = async (storage, bytes, options = PRO) =>
  storage.backups.importBackup(await readArchive(storage, bytes), options);

/** Returns a new storage with the archive restored, and the restore's `result`. */
export const openRestoredStorage = async (bytes) => {
  const storage = await openStorage();
  return { ...storage, result: await restoreArchive(storage, bytes) };
};

/** Returns a new storage with the archive imported, and the import's `result`. */
export const openImportedStorage = async (bytes, options) => {
  const storage = await openStorage();
  return { ...storage, result: await importArchive(storage, bytes, options) };
};

/** Returns the code of the BackupError that refuses bytes, or undefined if they are accepted. */
export const getRefusalCode = async (bytes) => {
  try {
    await readArchive(await openStorage(), bytes);
    return undefined;
  } catch (error) {
    if (error.name !== 'BackupError') {
      throw error;
    }
    return error.code;
  }
};
