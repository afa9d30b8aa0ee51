// Resolves a packet into finished wording, so that the renderers only lay it out.
//
// A section is { key, title, hint, notice, entries }. An entry is one record, with any of:
//   label                 whose or what it is: a pet's name, a role, '10 visits'
//   title, amount, badge  'Insulin', '2 units', 'With food'
//   details, avatar       a pet's breed and age; its { species, photo }
//   headline, subheadline when, in phrases: ['7:00 AM', '7:00 PM'], ['Every day', 'until Mar 13']
//   lines                 further lines on when: ['First dose Mar 12, 7:00 AM']
//   phones                [{ text, url }]
//   paragraphs            [{ label, text, isSecondary, basicOnlyName }]
import { buildAsNeededLogs, buildCareEntries } from './content/careEntries';
import { buildChecklistDays } from './content/checklistDays';
import { describeDoseCheck, describeHandoffTimes, describeTrip } from './content/handoffText';
import {
  buildAccessEntry,
  buildContactEntry,
  buildVisitEntries,
  describeOmittedNotes,
  listEmergencyContacts,
  sortContacts,
} from './content/householdEntries';
import { buildPermission } from './content/permission';
import { buildPetEntry, indexPetNames } from './content/petEntries';
import { normalizeRecordText } from './content/userText';
import { MEDICATION_CAUTION, SECTION_LABELS } from '../domain/labels';
import { expandTasks } from '../domain/schedule';

const buildSections = (context, { omittedNoteCount, photos }) => {
  const { packet, petNames } = context;
  const careEntries = buildCareEntries(context);
  return [
    { key: 'pets', entries: packet.pets.map((pet) => buildPetEntry(pet, petNames, photos)) },
    { key: 'routines', entries: careEntries.routines },
    { key: 'feedings', entries: careEntries.feedings },
    {
      key: 'medications',
      hint: MEDICATION_CAUTION,
      notice: describeDoseCheck(context),
      entries: careEntries.medications,
    },
    {
      key: 'accessNotes',
      notice: describeOmittedNotes(omittedNoteCount),
      entries: packet.accessNotes.map(buildAccessEntry),
    },
    { key: 'visitWindows', entries: buildVisitEntries(context) },
    { key: 'contacts', entries: sortContacts(packet.contacts).map(buildContactEntry) },
    { key: 'notes', entries: packet.notes ? [{ paragraphs: [{ text: packet.notes }] }] : [] },
  ]
    .filter(({ entries, notice }) => entries.length > 0 || notice)
    .map((section) => ({ ...section, title: SECTION_LABELS[section.key] }));
};

export const buildSummary = (
  sourcePacket,
  { includeSensitive = false, formatter, preparedAt, photos = {} },
) => {
  // Sensitive notes are dropped first, so that no later step can print one.
  const accessNotes = sourcePacket.accessNotes.filter(
    (note) => includeSensitive || !note.sensitive,
  );
  const omittedNoteCount = sourcePacket.accessNotes.length - accessNotes.length;
  const packet = normalizeRecordText({ ...sourcePacket, accessNotes });
  const context = {
    packet,
    formatter,
    tasks: expandTasks(packet),
    petNames: indexPetNames(packet.pets),
  };

  return {
    title: packet.title,
    tripText: describeTrip(context),
    homeAddress: packet.homeAddress,
    handoffLines: describeHandoffTimes(context),
    preparedText: `Prepared ${formatter.formatTimestamp(preparedAt)}`,
    emergencyContacts: listEmergencyContacts(packet.contacts),
    sections: buildSections(context, { omittedNoteCount, photos }),
    days: buildChecklistDays(context),
    asNeededLogs: buildAsNeededLogs(context),
    permission: buildPermission(context),
  };
};
