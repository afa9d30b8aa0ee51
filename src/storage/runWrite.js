import { StorageFullError } from './errors';

// The system refuses writes before the reported free space reaches zero.
const RESERVED_BYTES = 20_000_000;

/**
 * Runs write(), which needs byteCount bytes of space. A full disk has no error code of its own, so
 * after a failure the free space decides whether to throw StorageFullError.
 */
export const runWrite = async (fileSystem, write, byteCount = 0) => {
  try {
    return await write();
  } catch (error) {
    const freeBytes = await fileSystem.getFreeBytes();
    if (freeBytes < byteCount + RESERVED_BYTES) {
      throw new StorageFullError(`Write failed with freeBytes ${freeBytes}`, { cause: error });
    }
    throw error;
  }
};
