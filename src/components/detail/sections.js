import { SECTION_LABELS } from '../../domain/labels';

/** The cards of Packet Detail, in order. Each key is also the name of the form that edits it. */
export const DETAIL_SECTION_LABELS = { ...SECTION_LABELS, trip: 'Trip Details' };

export const DETAIL_SECTION_KEYS = Object.keys(DETAIL_SECTION_LABELS);

/** Returns undefined for the sections that are not lists. */
export const countSectionItems = (packet, sectionKey) =>
  Array.isArray(packet[sectionKey]) ? packet[sectionKey].length : undefined;

export const getTargetSectionKey = ({ form }) => (form === 'vetAuthorization' ? 'trip' : form);
