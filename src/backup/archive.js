// An archive is a zip file whose manifest identifies it and verifies its other entries.
import { BackupError } from './backupError';
import { BACKUP_FORMAT, BACKUP_VERSION, MANIFEST_NAME, parseManifest } from './format';
import { mapWithProgress, scaleProgress } from './progress';
import { computeCrc } from './zipCrc';
import { extractZipEntries, listZipEntries, splitIntoBatches } from './zipReader';
import { writeZip } from './zipWriter';
import { encodeText } from '../storage/bytes';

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

/** Returns a Map from each path, relative to the manifest, to its zip entry. */
const mapEntriesByPath = (zipEntries) => {
  const entries = zipEntries
    .map((entry) => ({ ...entry, path: entry.name.replaceAll('\\', '/') }))
    .filter(({ path }) => !path.split('/').includes('__MACOSX'));
  const rootPrefix = findRootPrefix(entries.map(({ path }) => path));
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(rootPrefix))
      .map((entry) => ({ ...entry, path: entry.path.slice(rootPrefix.length) }))
      .map((entry) => [entry.path, entry]),
  );
};

const assertChecksum = (path, actual, expected) => {
  if (actual !== expected) {
    throw new BackupError('corrupt', `Entry ${path} has checksum ${actual}, expected ${expected}`);
  }
};

const verifyCrc = ({ path, crc }, bytes) => assertChecksum(path, computeCrc(bytes), crc);

/** Reads the manifest. Paths serve only as keys: none ever reaches the file system. */
export const openArchive = (zipBytes, crypto) => {
  const entries = mapEntriesByPath(listZipEntries(zipBytes));
  const extractEntry = (entry) => extractZipEntries(zipBytes, [entry])[entry.name];

  const manifestEntry = entries.get(MANIFEST_NAME);
  const manifestBytes = extractEntry(manifestEntry);
  verifyCrc(manifestEntry, manifestBytes);
  const manifest = parseManifest(manifestBytes);

  const getEntry = (path) => {
    if (!entries.has(path)) {
      throw new BackupError('corrupt', `Entry ${path} is missing`);
    }
    return entries.get(path);
  };

  const verifySha256 = async ({ path }, bytes) =>
    assertChecksum(path, await crypto.computeSha256(bytes), manifest.checksums[path]);
  const verifyEntry = manifest.checksums ? verifySha256 : verifyCrc;

  /** Awaits handleEntry(path, bytes) for each verified entry, holding one batch in memory. */
  const forEachEntry = (paths, reportProgress, handleEntry) =>
    mapWithProgress(splitIntoBatches(paths.map(getEntry)), reportProgress, async (batch) => {
      const bytesByName = extractZipEntries(zipBytes, batch);
      for (const entry of batch) {
        await verifyEntry(entry, bytesByName[entry.name]);
        await handleEntry(entry.path, bytesByName[entry.name]);
      }
    });

  const readEntry = async (path) => {
    const entry = getEntry(path);
    const bytes = extractEntry(entry);
    await verifyEntry(entry, bytes);
    return bytes;
  };

  return {
    manifest,
    readEntry,
    forEachEntry,
    verifyEntries: (paths, reportProgress) => forEachEntry(paths, reportProgress, () => {}),
    hasEntry: (path) => entries.has(path),
  };
};
