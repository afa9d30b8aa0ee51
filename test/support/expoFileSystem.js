// Helpers for the in-memory file system that jest-expo puts behind expo-file-system.
import { File, Paths } from 'expo-file-system';

export const clearMockFileSystem = () =>
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());

export const createMockFile = (directory, path, content) => {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
};

export const listEntryNames = (directory) => directory.list().map((entry) => entry.name);

/** Makes the next write store only its first byte and report nothing, as Android may. */
export const simulateShortWrite = () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writeFirstByte(bytes) {
    write.call(this, bytes.slice(0, 1));
  });
};
