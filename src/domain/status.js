export const isActive = ({ status }) => status !== 'archived';

/** Lists what a packet lacks to be ready. */
export const getMissingRequirements = ({ pets, contacts }) => [
  ...(pets.length === 0 ? ['pet'] : []),
  ...(contacts.length === 0 ? ['contact'] : []),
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
