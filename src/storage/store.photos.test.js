import { buildPet } from '../../test/support/builders';
import {
  addPacket,
  buildPhoto,
  findFiles,
  openStorageWithPacket,
  PRO,
  readContents,
  truncateFiles,
} from '../../test/support/storageFixture';

let storage;
let packetId;

const countPhotoFiles = () => findFiles(storage.fileSystem, /photos\//).length;
const readPhotos = async () => (await readContents(storage)).photos;

beforeEach(async () => {
  storage = await openStorageWithPacket({ photo: buildPhoto(1) });
  packetId = storage.packet.id;
});

test('reads a photo as base64', async () => {
  expect(await storage.store.readPhotoBase64(storage.packet.pets[0].photoPath)).toBe('/9gBAf/Z');
});

test('refuses to read a truncated photo', async () => {
  await truncateFiles(storage.fileSystem, /photos\//);

  const read = storage.store.readPhotoBase64(storage.packet.pets[0].photoPath);

  await expect(read).rejects.toThrow('is missing or corrupt');
});

test('resolves a photoPath inside the current store directory', async () => {
  const uri = await storage.store.getPhotoUri('photos/abc.jpg');

  expect(uri).toBe('file:///documents/data/store.1/photos/abc.jpg');
});

test('stores identical photos once', async () => {
  await addPacket(storage, { photo: buildPhoto(1) });

  expect(countPhotoFiles()).toBe(1);
});

test('deleting a packet deletes its photo', async () => {
  await storage.packets.deletePackets([packetId]);

  expect(countPhotoFiles()).toBe(0);
});

test('deleting a packet leaves the photo of its copy', async () => {
  await storage.packets.duplicatePackets([packetId], PRO);

  await storage.packets.deletePackets([packetId]);
  await storage.store.deleteOrphans();

  expect(await readPhotos()).toEqual([buildPhoto(1)]);
});

test('deleting a packet leaves the photo of its template', async () => {
  await storage.templates.saveTemplate(packetId, 'Usual', PRO);

  await storage.packets.deletePackets([packetId]);
  await storage.store.deleteOrphans();

  expect(await readPhotos()).toEqual([buildPhoto(1)]);
});

test('deleting the last template that uses a photo deletes the photo', async () => {
  const template = await storage.templates.saveTemplate(packetId, 'Usual', PRO);
  await storage.packets.deletePackets([packetId]);

  await storage.templates.deleteTemplate(template.id);

  expect(countPhotoFiles()).toBe(0);
});

test('replacing a photo deletes the previous file', async () => {
  await storage.packets.savePet(packetId, storage.packet.pets[0], buildPhoto(2));

  expect(await readPhotos()).toEqual([buildPhoto(2)]);
  expect(countPhotoFiles()).toBe(1);
});

test('editing a pet keeps its photo', async () => {
  await storage.packets.savePet(packetId, { ...storage.packet.pets[0], name: 'Juno' });

  expect(await readPhotos()).toEqual([buildPhoto(1)]);
});

test('a rejected save leaves no new photo behind', async () => {
  const save = storage.packets.savePet(packetId, buildPet({ name: '' }), buildPhoto(2));

  await expect(save).rejects.toThrow('Enter your pet’s name.');
  expect(countPhotoFiles()).toBe(1);
});

test('a rejected save keeps a photo that is already in use', async () => {
  const save = storage.packets.savePet(packetId, buildPet({ species: 'dragon' }), buildPhoto(1));

  await expect(save).rejects.toThrow('Choose a species.');
  expect(await readPhotos()).toEqual([buildPhoto(1)]);
});

test('saving a photo again repairs its truncated file', async () => {
  await truncateFiles(storage.fileSystem, /photos\//);

  await storage.packets.savePet(packetId, buildPet(), buildPhoto(1));

  expect(await readPhotos()).toEqual([buildPhoto(1)]);
});

describe.each(['../../other.jpg', 'photos/../index.3.json', '/photos/a.jpg'])(
  'photoPath %s',
  (photoPath) => {
    const EXPECTED_MESSAGE = 'is not a JPEG file in the photos directory';

    test('cannot be saved', async () => {
      await expect(storage.packets.savePet(packetId, buildPet({ photoPath }))).rejects.toThrow(
        EXPECTED_MESSAGE,
      );
    });

    test.each(['readPhotoBase64', 'getPhotoUri'])('is refused by %s', async (methodName) => {
      await expect(storage.store[methodName](photoPath)).rejects.toThrow(EXPECTED_MESSAGE);
    });
  },
);
