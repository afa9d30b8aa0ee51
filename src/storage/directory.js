import { StorageFullError } from './errors';
import { getPrimaryPath } from './paths';
import { removeDuplicates } from '../utils/collections';

// The system refuses writes before the reported free space reaches zero.
const RESERVED_BYTES = 20_000_000;

/** Returns the file operations of one directory, with relative paths and verified writes. */
export const openDirectory = (fileSystem, directoryPath) => {
  const resolvePath = (path) => (path ? `${directoryPath}/${path}` : directoryPath);

  // A full disk has no error code of its own, so the free space identifies it.
  const runWrite = async (write, byteCount = 0) => {
    try {
      await write();
    } catch (error) {
      const freeBytes = await fileSystem.getFreeBytes();
      if (freeBytes < byteCount + RESERVED_BYTES) {
        throw new StorageFullError(`Write failed with freeBytes ${freeBytes}`, { cause: error });
      }
      throw error;
    }
  };

  const writeBytes = (path, bytes) =>
    runWrite(async () => {
      await fileSystem.writeBytes(resolvePath(path), bytes);
      // Android reports no error for a short write.
      const size = await fileSystem.getSize(resolvePath(path));
      if (size !== bytes.length) {
        throw new Error(`File ${path} has size ${size}, expected ${bytes.length}`);
      }
    }, bytes.length);

  const listNames = (path) => fileSystem.listNames(resolvePath(path));

  /** Lists the files of a subdirectory, with a file and its replica as one path. */
  const listPrimaryPaths = async (subdirectoryName) => {
    const names = await listNames(subdirectoryName);
    return removeDuplicates(names.map((name) => getPrimaryPath(`${subdirectoryName}/${name}`)));
  };

  return {
    path: directoryPath,
    writeBytes,
    listNames,
    listPrimaryPaths,
    exists: (path) => fileSystem.exists(resolvePath(path)),
    readText: (path) => fileSystem.readText(resolvePath(path)),
    readBytes: (path) => fileSystem.readBytes(resolvePath(path)),
    readBase64: (path) => fileSystem.readBase64(resolvePath(path)),
    getUri: (path) => fileSystem.getUri(resolvePath(path)),
    remove: (path) => fileSystem.remove(resolvePath(path)),
    createSubdirectory: (name) => runWrite(() => fileSystem.createDirectory(resolvePath(name))),
    renameFile: (sourcePath, targetPath) =>
      runWrite(() => fileSystem.move(resolvePath(sourcePath), resolvePath(targetPath))),
    moveTo: (targetPath) => runWrite(() => fileSystem.move(directoryPath, targetPath)),
  };
};
