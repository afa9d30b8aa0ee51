// A photo is named by its checksum, so copies and templates share one file.
import { assertPhotoPath, getPhotoPath } from './paths';

export const computePhotoPath = async (crypto, bytes) =>
  getPhotoPath(await crypto.computeSha256(bytes));

/** Returns the photo's bytes, or undefined if the file is missing or corrupt. */
export const readPhotoFile = async ({ directory, crypto }, photoPath) => {
  assertPhotoPath(photoPath);
  const bytes = await directory.readBytes(photoPath).catch(() => undefined);
  return bytes && (await computePhotoPath(crypto, bytes)) === photoPath ? bytes : undefined;
};
