// fflate neither checks nor exposes the CRC-32 of an entry that it reads. The CRC is the only
// protection of the manifest, and of every entry in a backup without checksums.
import CRC32 from 'crc-32';

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const CRC_FIELD_OFFSET = 16;

/** Returns each entry's CRC-32, in the order of the central directory at the archive's end. */
export const listDeclaredCrcs = (zipBytes, entryCount) => {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  const crcs = [];
  let offset = zipBytes.length - CENTRAL_HEADER_BYTES;
  while (offset >= 0 && crcs.length < entryCount) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
      crcs.push(view.getUint32(offset + CRC_FIELD_OFFSET, true));
    }
    offset -= 1;
  }
  return crcs.reverse();
};

/** Returns the unsigned CRC-32 of bytes, continuing from that of the preceding chunks. */
export const computeCrc = (bytes, previousCrc = 0) => CRC32.buf(bytes, previousCrc) >>> 0;
