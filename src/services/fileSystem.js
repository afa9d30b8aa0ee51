// Paths are relative to the document directory, because its URI changes with each iOS update.
import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

const getDirectory = (path) => new Directory(Paths.document, path);

/** File.exists is false for a directory, and Directory.exists is false for a file. */
const findEntry = (path) => [getFile(path), getDirectory(path)].find((entry) => entry.exists);

export const fileSystem = {
  hasPath: async (path) => findEntry(path) !== undefined,
  readText: async (path) => getFile(path).text(),
  readBytes: async (path) => getFile(path).bytes(),
  readBase64: async (path) => getFile(path).base64(),
  getUri: async (path) => getFile(path).uri,
  getFreeBytes: async () => Paths.availableDiskSpace,

  /** Android does not report a short write, so the caller compares getSize(path) afterwards. */
  writeBytes: async (path, bytes) => getFile(path).write(bytes),

  getSize: async (path) => {
    const file = getFile(path);
    if (!file.exists) {
      throw new Error(`No file at path "${path}"`);
    }
    return file.size;
  },

  listNames: async (directoryPath) =>
    getDirectory(directoryPath)
      .list()
      .map((entry) => entry.name),

  createDirectory: async (path) =>
    getDirectory(path).create({ intermediates: true, idempotent: true }),

  movePath: async (sourcePath, targetPath) => {
    const source = findEntry(sourcePath);
    if (!source) {
      throw new Error(`sourcePath "${sourcePath}" does not exist`);
    }
    // Without this check a directory would be nested inside an existing target directory.
    if (findEntry(targetPath)) {
      throw new Error(`targetPath "${targetPath}" already exists`);
    }
    await source.move(source instanceof File ? getFile(targetPath) : getDirectory(targetPath));
  },

  removePath: async (path) => findEntry(path)?.delete(),
};
