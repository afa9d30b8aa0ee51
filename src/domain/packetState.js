import { getMissingRequirements, isActive } from './status';
import { hasTripEnded } from './trip';
import { formatList } from '../utils/text';
import { SECTION_KEYS } from '../validation/items';

/** Returns what a draft lacks, such as 'a pet and a contact', or '' if it lacks nothing. */
export const describeMissingRequirements = (packet) =>
  formatList(getMissingRequirements(packet).map((noun) => `a ${noun}`));

export const isEditedSinceExport = ({ updatedAt, lastExportedAt }) =>
  Boolean(lastExportedAt) && Date.parse(updatedAt) > Date.parse(lastExportedAt);

/** A past packet is archived or its trip has ended. It can be used again with new dates. */
export const isPastPacket = (packet, today) => !isActive(packet) || hasTripEnded(packet, today);

export const isPacketEmpty = (packet) =>
  !packet.notes && SECTION_KEYS.every((sectionKey) => packet[sectionKey].length === 0);
