/** Writes bytes to an expo-file-system File. On failure it leaves no truncated file behind. */
export const writeVerifiedFile = (file, bytes) => {
  try {
    file.write(bytes);
    // Android does not report a short write.
    if (file.size !== bytes.length) {
      throw new Error(`Short write: file.size is ${file.size}, expected ${bytes.length}`);
    }
  } catch (error) {
    if (file.exists) {
      file.delete();
    }
    throw error;
  }
};
