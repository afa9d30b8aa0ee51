import { getPrimaryPath } from './paths';
import { runWrite } from './runWrite';
import { removeDuplicates } from '../utils/collections';

/** Returns the file operations of one directory, with relative paths and verified writes. */
export const openDirectory = (fileSystem, directoryPath) => {
  const resolvePath = (path) => (path ? `${directoryPath}/${path}` : directoryPath);

  const writeVerifiedBytes = async (path, bytes) => {
    await fileSystem.writeBytes(resolvePath(path), bytes);
    // Android reports no error for a short write.
    const size = await fileSystem.getSize(resolvePath(path));
    if (size !== bytes.length) {
      throw new Error(`File ${path} has size ${size}, expected ${bytes.length}`);
    }
  };

  const listNames = (path) => fileSystem.listNames(resolvePath(path));

  /** Lists the files of a subdirectory, with a file and its replica as one path. */
  const listPrimaryPaths = async (subdirectoryName) => {
    const names = await listNames(subdirectoryName);
    return removeDuplicates(names.map((name) => getPrimaryPath(`${subdirectoryName}/${name}`)));
  };

  return {
    path: directoryPath,
    listNames,
    listPrimaryPaths,
    hasPath: (path) => fileSystem.hasPath(resolvePath(path)),
    readText: (path) => fileSystem.readText(resolvePath(path)),
    readBytes: (path) => fileSystem.readBytes(resolvePath(path)),
    readBase64: (path) => fileSystem.readBase64(resolvePath(path)),
    getUri: (path) => fileSystem.getUri(resolvePath(path)),
    removePath: (path) => fileSystem.removePath(resolvePath(path)),
    writeBytes: (path, bytes) =>
      runWrite(fileSystem, () => writeVerifiedBytes(path, bytes), bytes.length),
    createSubdirectory: (name) =>
      runWrite(fileSystem, () => fileSystem.createDirectory(resolvePath(name))),
    renameFile: (sourcePath, targetPath) =>
      runWrite(fileSystem, () =>
        fileSystem.movePath(resolvePath(sourcePath), resolvePath(targetPath)),
      ),
    moveTo: (targetPath) =>
      runWrite(fileSystem, () => fileSystem.movePath(directoryPath, targetPath)),
  };
};
