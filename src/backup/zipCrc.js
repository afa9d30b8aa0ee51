// fflate neither checks nor exposes the CRC-32 of an entry that it reads. The CRC is the only
// protection of the manifest, and of every entry in a backup without checksums.
import { ZipPassThrough } from 'fflate';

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

/** Returns the unsigned CRC-32 that fflate's writer computes for bytes. */
export const computeCrc = (bytes) => {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
};
