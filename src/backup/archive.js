// An archive is a zip file whose manifest identifies it and verifies its other entries.
import { BackupError } from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  DATA_NAME,
  MANIFEST_NAME,
  parseManifest,
  PHOTOS_PREFIX,
} from './format';
import { mapWithProgress, scaleProgress } from './progress';
import { computeCrc } from './zipCrc';
import { extractZipEntries, listZipEntries, splitIntoBatches } from './zipReader';
import { writeZip } from './zipWriter';
import { encodeText } from '../storage/bytes';

const BYTE_ORDER_MARK = encodeText('\ufeff');

/** Returns the archive's bytes. entries is a Map from path to bytes. */
export const writeArchive = async (entries, manifestFields, { crypto, reportProgress }) => {
  const checksums = await mapWithProgress(
    [...entries],
    scaleProgress(reportProgress, 0, 0.1),
    async ([path, bytes]) => [path, await crypto.computeSha256(bytes)],
  );
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...manifestFields,
    checksums: Object.fromEntries(checksums),
  };
  return writeZip(
    new Map([[MANIFEST_NAME, encodeText(JSON.stringify(manifest, null, 2))], ...entries]),
    scaleProgress(reportProgress, 0.1, 1),
  );
};

/** Returns the directory prefix that zipping an unzipped backup again has added, or ''. */
const findRootPrefix = (paths) => {
  if (paths.includes(MANIFEST_NAME)) {
    return '';
  }
  const manifestPaths = paths.filter((path) => path.endsWith(`/${MANIFEST_NAME}`));
  if (manifestPaths.length !== 1) {
    throw new BackupError('notBackup', `Found ${manifestPaths.length} manifests, expected 1`);
  }
  return manifestPaths[0].slice(0, -MANIFEST_NAME.length);
};

/** Lists the entries in the manifest's directory, each with its path relative to that directory. */
const listRootEntries = (zipEntries) => {
  const entries = zipEntries
    .map((entry) => ({ ...entry, path: entry.name.replaceAll('\\', '/') }))
    .filter(({ path }) => !path.split('/').includes('__MACOSX'));
  const rootPrefix = findRootPrefix(entries.map(({ path }) => path));
  return entries
    .filter(({ path }) => path.startsWith(rootPrefix))
    .map((entry) => ({ ...entry, path: entry.path.slice(rootPrefix.length) }));
};

const assertChecksum = (path, actual, expected) => {
  if (actual !== expected) {
    throw new BackupError('corrupt', `Entry ${path} has checksum ${actual}, expected ${expected}`);
  }
};

const verifySha256 = async ({ path, bytes }, expected, crypto) => {
  let actual = await crypto.computeSha256(bytes);
  // An editor may have added a byte order mark after the checksum was computed.
  if (actual !== expected && BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte)) {
    actual = await crypto.computeSha256(bytes.slice(BYTE_ORDER_MARK.length));
  }
  assertChecksum(path, actual, expected);
};

const readManifest = (zipBytes, entry) => {
  const bytes = extractZipEntries(zipBytes, [entry])[entry.name];
  assertChecksum(entry.path, computeCrc(bytes), entry.crc);
  return parseManifest(bytes);
};

const isContentEntry = ({ path }) => path === DATA_NAME || path.startsWith(PHOTOS_PREFIX);

/** Returns a Map from each entry's path to { bytes, crc }. */
const extractContents = async (zipBytes, entries, reportProgress) => {
  const batches = await mapWithProgress(splitIntoBatches(entries), reportProgress, (batch) => {
    const bytesByName = extractZipEntries(zipBytes, batch);
    return batch.map(({ path, name, crc }) => [path, { bytes: bytesByName[name], crc }]);
  });
  return new Map(batches.flat());
};

const createArchiveReader = (manifest, contents, crypto) => ({
  manifest,
  hasEntry: (path) => contents.has(path),
  /** Returns the entry's verified bytes. path is only a key: it never reaches the file system. */
  readEntry: async (path) => {
    if (!contents.has(path)) {
      throw new BackupError('corrupt', `Entry ${path} is missing`);
    }
    const { bytes, crc } = contents.get(path);
    if (manifest.checksums) {
      await verifySha256({ path, bytes }, manifest.checksums[path], crypto);
    } else {
      assertChecksum(path, computeCrc(bytes), crc);
    }
    return bytes;
  },
});

/** The result does not refer to zipBytes, so their memory is free before the data is parsed. */
export const openArchive = async (zipBytes, { crypto, reportProgress }) => {
  const entries = listRootEntries(listZipEntries(zipBytes));
  const manifestEntry = entries.find(({ path }) => path === MANIFEST_NAME);
  const manifest = readManifest(zipBytes, manifestEntry);
  const contents = await extractContents(zipBytes, entries.filter(isContentEntry), reportProgress);
  return createArchiveReader(manifest, contents, crypto);
};
