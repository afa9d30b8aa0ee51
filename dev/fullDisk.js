/** Wraps a fileSystem service so that it has no free space while isDiskFull() returns true. */
export const simulateFullDisk = (fileSystem, isDiskFull) => ({
  ...fileSystem,

  writeBytes: async (path, bytes) => {
    if (isDiskFull()) {
      throw new Error(`Cannot write "${path}": no space left on device`);
    }
    await fileSystem.writeBytes(path, bytes);
  },

  getFreeBytes: async () => (isDiskFull() ? 0 : fileSystem.getFreeBytes()),
});
