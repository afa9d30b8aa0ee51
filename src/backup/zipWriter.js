import { Zip, ZipPassThrough } from 'fflate';

import { assertByteCount, assertEntryCount } from './archiveLimits';
import { concatenateBytes, countBytes } from '../storage/bytes';

const CHUNK_BYTES = 128 * 1024;

/** Zips a Map from entry name to bytes. Entries are stored: deflate is too slow without a JIT. */
export const writeZip = async (entries, reportProgress) => {
  const totalBytes = countBytes([...entries.values()]);
  assertEntryCount(entries.size);
  assertByteCount(totalBytes);

  const outputChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  let writtenBytes = 0;
  for (const [name, bytes] of entries) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      entry.push(chunk);
      writtenBytes += chunk.length;
      await reportProgress(writtenBytes / totalBytes);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();

  assertByteCount(countBytes(outputChunks));
  return concatenateBytes(outputChunks);
};
