// Uses unzipSync only: fflate's streaming reader is misled by signatures inside JPEG data, and its
// async reader needs a Worker.
import { unzipSync } from 'fflate';

import { assertByteCount, assertEntryCount } from './archiveLimits';
import { BackupError } from './backupError';
import { listDeclaredCrcs } from './zipCrc';

const BATCH_BYTES = 1_000_000;

const hasZipSignature = (bytes) => String.fromCharCode(bytes[0], bytes[1]) === 'PK';

const unzipEntries = (zipBytes, filter) => {
  try {
    return unzipSync(zipBytes, { filter });
  } catch (error) {
    if (error instanceof BackupError) {
      throw error;
    }
    const code = hasZipSignature(zipBytes) ? 'corrupt' : 'notZip';
    throw new BackupError(code, `Cannot unzip the file: ${error.message}`, { cause: error });
  }
};

/** Returns [{ name, byteCount, crc }]. Inflates nothing, and refuses an archive past a limit. */
export const listZipEntries = (zipBytes) => {
  assertByteCount(zipBytes.length);
  const entries = [];
  let totalBytes = 0;
  unzipEntries(zipBytes, ({ name, size, originalSize }) => {
    const byteCount = Math.max(size, originalSize);
    entries.push({ name, byteCount });
    totalBytes += byteCount;
    assertEntryCount(entries.length);
    assertByteCount(totalBytes);
    return false;
  });
  const crcs = listDeclaredCrcs(zipBytes, entries.length);
  return entries.map((entry, index) => ({ ...entry, crc: crcs[index] }));
};

/** Returns an object from each entry's name to its bytes. */
export const extractZipEntries = (zipBytes, entries) => {
  const names = new Set(entries.map(({ name }) => name));
  return unzipEntries(zipBytes, ({ name }) => names.has(name));
};

/** Groups entries for extractZipEntries, each call of which blocks and scans all entry headers. */
export const splitIntoBatches = (entries) => {
  const batches = [];
  let batchBytes = Infinity;
  for (const entry of entries) {
    if (batchBytes >= BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1).push(entry);
    batchBytes += entry.byteCount;
  }
  return batches;
};
