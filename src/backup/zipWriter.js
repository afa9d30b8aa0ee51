import { Zip } from 'fflate';

import { assertByteCount, assertEntryCount } from './archiveLimits';
import { computeCrc } from './zipCrc';
import { concatenateBytes, countBytes } from '../storage/bytes';

const CHUNK_BYTES = 128 * 1024;
const NO_COMPRESSION = 0;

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
    // Not a ZipPassThrough, whose own CRC takes nearly twice as long without a JIT.
    const entry = { filename: name, compression: NO_COMPRESSION, size: bytes.length, crc: 0 };
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      entry.crc = computeCrc(chunk, entry.crc);
      writtenBytes += chunk.length;
      await reportProgress(writtenBytes / totalBytes);
    }
    zip.add(entry);
    entry.ondata(null, bytes, true);
  }
  zip.end();

  assertByteCount(countBytes(outputChunks));
  return concatenateBytes(outputChunks);
};
