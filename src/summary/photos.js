import { listPhotoPaths } from '../domain/photoPaths';

/** Returns base64 by photoPath. An unreadable photo is left out, and its pet gets an avatar. */
export const loadPhotos = async (packet, readPhotoBase64) => {
  const photoPaths = listPhotoPaths(packet.pets);
  const results = await Promise.allSettled(
    photoPaths.map(async (photoPath) => [photoPath, await readPhotoBase64(photoPath)]),
  );
  return Object.fromEntries(
    results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
  );
};
