import { listPhotoPaths } from '../domain/photoPaths';
import { removeDuplicates } from '../utils/collections';

export const listPets = ({ packets, templates }) => [
  ...packets.flatMap(({ pets }) => pets),
  ...templates.flatMap(({ snapshot }) => snapshot.pets),
];

/** Names the pets whose photoPath is not a key of the Map photos. */
export const listMissingPhotoPetNames = (pets, photos) =>
  removeDuplicates(
    pets.filter(({ photoPath }) => photoPath && !photos.has(photoPath)).map(({ name }) => name),
  );

/** Returns a packet or a snapshot with each pet's photoPath replaced by getPhotoPath(photoPath). */
export const mapPhotoPaths = (source, getPhotoPath) => ({
  ...source,
  pets: source.pets.map((pet) => ({ ...pet, photoPath: getPhotoPath(pet.photoPath) })),
});

/** Adds the readable photos of pets to the Map photos. */
export const collectPhotos = async (photos, pets, reader) => {
  for (const photoPath of listPhotoPaths(pets)) {
    const bytes = photos.get(photoPath) ?? (await reader.readPhoto(photoPath));
    if (bytes) {
      photos.set(photoPath, bytes);
    }
  }
};
