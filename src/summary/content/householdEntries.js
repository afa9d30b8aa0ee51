// The entries of access notes, visits and contacts.
import { removeEmptyParagraphs } from './paragraphs';
import { ROLE_LABELS } from '../../domain/labels';
import { describeVisitDates, describeVisitTimes, groupIdenticalVisits } from '../../domain/visits';
import { sortByKey } from '../../utils/collections';
import { buildTelUrl } from '../../utils/phone';
import { formatCount } from '../../utils/text';
import { CONTACT_ROLES } from '../../validation/items';

const EMERGENCY_ROLES = ['owner', 'vet'];

export const buildAccessEntry = ({ text, sensitive }) => ({
  paragraphs: [{ label: sensitive ? 'Keep private' : undefined, text }],
});

export const describeOmittedNotes = (count) => {
  if (count === 0) {
    return undefined;
  }
  return count === 1
    ? '1 private note was left out. Ask the owner for it.'
    : `${count} private notes were left out. Ask the owner for them.`;
};

export const buildVisitEntries = ({ packet, formatter }) =>
  groupIdenticalVisits(packet.visitWindows).map(({ visits }) => ({
    label: formatCount(visits.length, 'visit'),
    headline: [describeVisitTimes(visits[0], formatter)],
    paragraphs: removeEmptyParagraphs([
      { text: describeVisitDates(packet, visits, formatter) },
      { label: 'To do', text: visits[0].tasks },
    ]),
  }));

export const sortContacts = (contacts) =>
  sortByKey(contacts, ({ role }) => CONTACT_ROLES.indexOf(role));

const listPhones = ({ phone, altPhone }) =>
  [phone, altPhone].filter(Boolean).map((text) => ({ text, url: buildTelUrl(text) }));

export const buildContactEntry = (contact) => ({
  label: ROLE_LABELS[contact.role],
  title: contact.name,
  phones: listPhones(contact),
  paragraphs: removeEmptyParagraphs([{ text: contact.address }, { text: contact.notes }]),
});

/** Lists the owners and vets, or every contact if the packet has neither. */
export const listEmergencyContacts = (contacts) => {
  const ownersAndVets = contacts.filter(({ role }) => EMERGENCY_ROLES.includes(role));
  return sortContacts(ownersAndVets.length > 0 ? ownersAndVets : contacts).map((contact) => ({
    name:
      contact.role === 'other'
        ? contact.name
        : `${contact.name} (${ROLE_LABELS[contact.role].toLowerCase()})`,
    phones: listPhones(contact),
  }));
};
