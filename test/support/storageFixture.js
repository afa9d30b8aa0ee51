import { buildContact, buildMedication, buildPet } from './builders';
import { openStorage } from '../../dev/fakes/openStorage';
import { listPets } from '../../src/backup/photoReferences';
import { listPhotoPaths } from '../../src/domain/photoPaths';

export const FREE = { tier: 'free' };
export const PRO = { tier: 'pro' };

export const buildPhoto = (seed = 1) => new Uint8Array([0xff, 0xd8, seed, seed, 0xff, 0xd9]);

export const setDose = ({ packets }, packetId, dose) =>
  packets.updatePacket(
    packetId,
    (packet) => ({ ...packet, medications: [buildMedication({ dose })] }),
    PRO,
  );

/** Saves a ready packet with a pet, a contact and a medication, and returns it. */
export const addPacket = async (
  { packets },
  { title = 'Weekend', dose = '2 units', photo } = {},
) => {
  const { id } = await packets.createPacket({ title }, PRO);
  await packets.savePet(id, buildPet(), photo);
  const sections = { contacts: [buildContact()], medications: [buildMedication({ dose })] };
  return packets.updatePacket(id, (packet) => ({ ...packet, ...sections }), PRO);
};

/** Returns an open storage and, as `packet`, the one packet in it. */
export const openStorageWithPacket = async (options) => {
  const storage = await openStorage();
  return { ...storage, packet: await addPacket(storage, options) };
};

/** Reads every packet, template and photo of a store. */
export const readContents = ({ store }) =>
  store.runRead(async (reader) => {
    const readAll = (collection) =>
      Promise.all(reader.listRows(collection).map(({ id }) => reader.readRecord(collection, id)));
    const records = { packets: await readAll('packets'), templates: await readAll('templates') };
    const photoPaths = listPhotoPaths(listPets(records));
    return { ...records, photos: await Promise.all(photoPaths.map(reader.readPhoto)) };
  });

export const readFirstPacket = async (storage) => (await readContents(storage)).packets[0];

export const listTitles = ({ store }) => store.getState().packetRows.map(({ title }) => title);
export const listStatuses = ({ store }) => store.getState().packetRows.map(({ status }) => status);

export const findFiles = (fileSystem, pattern) =>
  fileSystem.listFilePaths().filter((path) => pattern.test(path));

/** Replaces the text of each file whose path matches pattern with editText(text). */
export const editFiles = async (fileSystem, pattern, editText) => {
  const paths = findFiles(fileSystem, pattern);
  if (paths.length === 0) {
    throw new Error(`No file matches pattern ${pattern}`);
  }
  for (const path of paths) {
    await fileSystem.writeBytes(path, Buffer.from(editText(await fileSystem.readText(path))));
  }
};

export const truncateFiles = (fileSystem, pattern) => editFiles(fileSystem, pattern, () => '');

/** Makes the store unreadable at its next launch. */
export const corruptIndex = (fileSystem) => truncateFiles(fileSystem, /\/index\./);

/** Makes one packet unreadable. */
export const corruptPacket = ({ store, fileSystem }, packetId) => {
  const { filePath } = store.getState().packetRows.find(({ id }) => id === packetId);
  return truncateFiles(fileSystem, new RegExp(filePath.replace(/json$/, '')));
};

/** Runs task while no file can be deleted, so that superseded files stay behind. */
export const runWithoutCleanup = async (fileSystem, task) => {
  const removeSpy = jest.spyOn(fileSystem, 'removePath').mockRejectedValue(new Error('I/O error'));
  const result = await task();
  removeSpy.mockRestore();
  return result;
};
