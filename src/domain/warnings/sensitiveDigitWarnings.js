import { formatList } from '../../utils/text';
import { groupIdenticalVisits } from '../visits';

const DIGIT_RUN = /\p{Nd}{4,}/gu;

// Every text field that a summary prints, by the form that edits it, except phone numbers.
// A message names the field and never the record, whose own name may hold the code.
const EXPORTED_TEXTS = [
  {
    form: 'trip',
    subject: 'this packet’s',
    fields: { title: 'title', homeAddress: 'home address' },
  },
  { form: 'notes', subject: 'this packet’s', fields: { notes: 'notes' } },
  {
    form: 'vetAuthorization',
    subject: 'the vet permission’s',
    fields: { ownerName: 'owner name', sitterName: 'sitter name', spendingLimit: 'spending limit' },
  },
  {
    form: 'pets',
    subject: 'a pet’s',
    fields: {
      name: 'name',
      breed: 'breed',
      ageText: 'age',
      weightText: 'weight',
      temperament: 'temperament',
      healthNotes: 'health notes',
      microchipId: 'microchip number',
    },
  },
  {
    form: 'routines',
    subject: 'a routine’s',
    fields: { label: 'name', instructions: 'instructions' },
  },
  {
    form: 'feedings',
    subject: 'a feeding’s',
    fields: { foodName: 'food', amount: 'amount', notes: 'notes' },
  },
  {
    form: 'medications',
    subject: 'a medication’s',
    fields: {
      name: 'name',
      dose: 'dose',
      instructions: 'instructions',
      storage: 'storage note',
      prescriberRef: 'prescriber',
    },
  },
  { form: 'accessNotes', subject: 'another access note’s', fields: { text: 'text' } },
  { form: 'visitWindows', subject: 'a visit’s', fields: { tasks: 'tasks' } },
  {
    form: 'contacts',
    subject: 'a contact’s',
    fields: { name: 'name', address: 'address', notes: 'notes' },
  },
];

const listDigitRuns = (text = '') => text.normalize('NFKC').match(DIGIT_RUN) ?? [];

/** Lists the exported records that a form edits, each with the itemId that opens it. */
const listFormRecords = (packet, form) => {
  const addItemId = (record) => ({ record, itemId: record.id });
  switch (form) {
    case 'trip':
    case 'notes':
      return [{ record: packet }];
    case 'vetAuthorization':
      return packet.vetAuthorization ? [{ record: packet.vetAuthorization }] : [];
    case 'accessNotes':
      return packet.accessNotes.filter(({ sensitive }) => !sensitive).map(addItemId);
    case 'visitWindows':
      return groupIdenticalVisits(packet.visitWindows).map(({ visits }) => addItemId(visits[0]));
    default:
      return packet[form].map(addItemId);
  }
};

/** Warns of each record that repeats a number of four or more digits from a sensitive note. */
export const listSensitiveDigitWarnings = (packet) => {
  const codes = new Set(
    packet.accessNotes
      .filter(({ sensitive }) => sensitive)
      .flatMap(({ text }) => listDigitRuns(text)),
  );
  if (codes.size === 0) {
    return [];
  }
  const containsCode = (text) => listDigitRuns(text).some((digits) => codes.has(digits));

  return EXPORTED_TEXTS.flatMap(({ form, subject, fields }) =>
    listFormRecords(packet, form)
      .map(({ record, itemId }) => ({
        itemId,
        fieldLabels: Object.keys(fields)
          .filter((field) => containsCode(record[field]))
          .map((field) => fields[field]),
      }))
      .filter(({ fieldLabels }) => fieldLabels.length > 0)
      .map(({ itemId, fieldLabels }) => ({
        key: `sensitiveDigits:${form}:${itemId ?? packet.id}`,
        type: 'sensitiveDigits',
        message: `A code from a sensitive note also appears in ${subject} ${formatList(fieldLabels)}.`,
        target: { form, itemId },
      })),
  );
};
