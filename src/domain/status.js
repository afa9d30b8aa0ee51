export const isActive = ({ status }) => status !== 'archived';

export const countActivePackets = (packets) => packets.filter(isActive).length;

/** Lists what a packet lacks to be ready. A packet's row has hasContact instead of contacts. */
export const getMissingRequirements = ({ pets, contacts, hasContact = contacts.length > 0 }) => [
  ...(pets.length === 0 ? ['pet'] : []),
  ...(hasContact ? [] : ['contact']),
];

export const deriveStatus = (packet) => {
  if (!isActive(packet)) {
    return 'archived';
  }
  return packet.isManualDraft || getMissingRequirements(packet).length > 0 ? 'draft' : 'ready';
};

export const applyDerivedStatus = (packet) => ({ ...packet, status: deriveStatus(packet) });

/** Returns the packet as a draft or as ready, also if it was archived. */
export const activatePacket = (packet) => applyDerivedStatus({ ...packet, status: 'draft' });
