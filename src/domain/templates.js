import { regenerateItemIds } from './recordIds';
import { activatePacket } from './status';

export const EMPTY_SNAPSHOT = {
  tags: [],
  pets: [],
  routines: [],
  feedings: [],
  medications: [],
  accessNotes: [],
  contacts: [],
};

/**
 * Returns the part of a packet that does not depend on its trip. Dates inside a schedule stay:
 * clearing them would restart a finished course of medication.
 */
export const createSnapshot = (packet) => ({
  tags: packet.tags,
  notes: packet.notes,
  homeAddress: packet.homeAddress,
  pets: packet.pets,
  routines: packet.routines,
  feedings: packet.feedings,
  medications: packet.medications,
  accessNotes: packet.accessNotes,
  contacts: packet.contacts,
});

export const createTemplate = (packet, name, { createUuid, timestamp }) => ({
  id: createUuid(),
  name,
  snapshot: regenerateItemIds(createSnapshot(packet), createUuid),
  createdAt: timestamp,
});

/** Returns a new active packet with the snapshot's content and the given fields, such as title. */
export const createPacketFromSnapshot = (snapshot, fields, { createUuid, timestamp }) =>
  activatePacket({
    ...regenerateItemIds(snapshot, createUuid),
    ...fields,
    id: createUuid(),
    visitWindows: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  });
