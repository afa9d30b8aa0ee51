import { duplicatePacket } from '../domain/duplication';
import { upsertItems } from '../domain/items';
import { activatePacket, applyDerivedStatus, countActivePackets, isActive } from '../domain/status';
import { createPacketFromSnapshot, EMPTY_SNAPSHOT } from '../domain/templates';
import { assertCanActivatePackets, assertCanUseFeature } from '../domain/tier';
import { removeDuplicates } from '../utils/collections';
import { packetSchema } from '../validation/packet';

const assertWithinActiveLimit = (transaction, tier, addedCount) =>
  assertCanActivatePackets({
    tier,
    activeCount: countActivePackets(transaction.listRows('packets')),
    addedCount,
  });

const readPackets = (transaction, ids) =>
  Promise.all(removeDuplicates(ids).map((id) => transaction.readRecord('packets', id)));

const savePacket = async (transaction, packet) => {
  const validPacket = applyDerivedStatus(packetSchema.parse(packet));
  await transaction.putRecord('packets', validPacket);
  return validPacket;
};

const savePackets = async (transaction, packets) => {
  const savedPackets = [];
  for (const packet of packets) {
    savedPackets.push(await savePacket(transaction, packet));
  }
  return savedPackets;
};

/** Each call is one transaction, so concurrent calls cannot lose an edit or exceed the limit. */
export const createPacketRepository = ({ store, crypto, clock }) => {
  const { createUuid } = crypto;
  const getTimestamp = () => clock.getNow().toISOString();

  const createPacket = ({ title, startDate, endDate, templateId }, { tier }) =>
    store.runTransaction(async (transaction) => {
      assertWithinActiveLimit(transaction, tier, 1);
      let snapshot = EMPTY_SNAPSHOT;
      if (templateId) {
        assertCanUseFeature(tier, 'templates');
        snapshot = (await transaction.readRecord('templates', templateId)).snapshot;
      }
      const packet = createPacketFromSnapshot(
        snapshot,
        { title, startDate, endDate, templateSourceId: templateId },
        { createUuid, timestamp: getTimestamp() },
      );
      return savePacket(transaction, packet);
    });

  const updatePacket = (id, applyUpdate, { tier = 'free' } = {}) =>
    store.runTransaction(async (transaction) => {
      const packet = await transaction.readRecord('packets', id);
      const nextPacket = applyUpdate(packet);
      if (!isActive(packet) && isActive(nextPacket)) {
        assertWithinActiveLimit(transaction, tier, 1);
      }
      return savePacket(transaction, { ...nextPacket, id, updatedAt: getTimestamp() });
    });

  const savePet = (id, pet, photoBytes) =>
    store.runTransaction(async (transaction) => {
      const packet = await transaction.readRecord('packets', id);
      const photoPath = photoBytes ? await transaction.putPhoto(photoBytes) : pet.photoPath;
      const nextPacket = upsertItems(packet, 'pets', [{ ...pet, photoPath }]);
      return savePacket(transaction, { ...nextPacket, updatedAt: getTimestamp() });
    });

  // Exporting and archiving leave updatedAt, which tells whether the sitter's copy is outdated.
  const markExported = (id) =>
    store.runTransaction(async (transaction) => {
      const packet = await transaction.readRecord('packets', id);
      return savePacket(transaction, { ...packet, lastExportedAt: getTimestamp() });
    });

  const archivePackets = (ids) =>
    store.runTransaction(async (transaction) => {
      const packets = await readPackets(transaction, ids);
      const archivedPackets = packets.map((packet) => ({ ...packet, status: 'archived' }));
      return savePackets(transaction, archivedPackets);
    });

  const unarchivePackets = (ids, { tier }) =>
    store.runTransaction(async (transaction) => {
      const packets = (await readPackets(transaction, ids)).filter((packet) => !isActive(packet));
      assertWithinActiveLimit(transaction, tier, packets.length);
      return savePackets(transaction, packets.map(activatePacket));
    });

  const deletePackets = (ids) =>
    store.runTransaction((transaction) => {
      ids.forEach((id) => transaction.deleteRecord('packets', id));
    });

  const duplicatePackets = (ids, { tier }) =>
    store.runTransaction(async (transaction) => {
      assertCanUseFeature(tier, 'duplication');
      const packets = await readPackets(transaction, ids);
      assertWithinActiveLimit(transaction, tier, packets.length);
      const timestamp = getTimestamp();
      const copies = packets.map((packet) => duplicatePacket(packet, { createUuid, timestamp }));
      return savePackets(transaction, copies);
    });

  return {
    createPacket,
    updatePacket,
    savePet,
    markExported,
    archivePackets,
    unarchivePackets,
    deletePackets,
    duplicatePackets,
  };
};
