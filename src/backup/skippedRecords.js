// The user's words for a record that was left out: { name, reason }.
import { MAX_TITLE_LENGTH } from '../config/limits';
import { ITEM_LABELS } from '../domain/labels';
import { isBlank } from '../utils/text';

const RECORD_LABELS = { ...ITEM_LABELS, packets: 'packet', templates: 'template' };

// An access note has no entry: its text may hold a door code.
const NAME_FIELDS = {
  packets: 'title',
  templates: 'name',
  pets: 'name',
  routines: 'label',
  feedings: 'foodName',
  medications: 'name',
  visitWindows: 'date',
  contacts: 'name',
};

// Any other field reads well as its own words: startDate is "start date".
const FIELD_LABELS = {
  petId: 'pet',
  photoPath: 'photo',
  ageText: 'age',
  weightText: 'weight',
  times: 'list of times',
  tags: 'list of tags',
  weekdays: 'list of weekdays',
  type: 'schedule',
  recurrence: 'schedule',
  withFood: '“with food” setting',
  sensitive: '“sensitive” setting',
  prescriberRef: 'prescriber',
  start: 'start time',
  end: 'end time',
  altPhone: 'alternate phone',
  createdAt: 'creation date',
  updatedAt: 'date of the last edit',
  snapshot: 'content',
};

export const REASONS = {
  malformed: 'It isn’t in a form that Petbrief can read.',
  duplicateId: 'Two records have the same id, so they can’t be told apart.',
  packetMissing: 'Its packet isn’t in the backup.',
  packetSkipped: 'Its packet was skipped.',
  petMissing: 'Its pet isn’t in this packet.',
  petSkipped: 'Its pet was skipped.',
  unreadable: 'Its file is damaged.',
  latestUnreadable: 'Its latest version is damaged, and an older one could hold an old dose.',
  superseded: 'A later version was recovered instead. It may hold an unsaved edit, so check it.',
};

/** Returns a name such as 'Medication “Insulin”'. record may be any JSON value. */
export const describeRecord = (collection, record) => {
  const label = RECORD_LABELS[collection].replace(/^./, (letter) => letter.toUpperCase());
  const name = record?.[NAME_FIELDS[collection]];
  return typeof name === 'string' && !isBlank(name)
    ? `${label} “${name.slice(0, MAX_TITLE_LENGTH)}”`
    : label;
};

/** Returns the reason for a zod issue. */
export const describeIssue = ({ code, path, message }) => {
  const field = path.findLast((key) => typeof key === 'string');
  if (!field) {
    return REASONS.malformed;
  }
  const label = FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, ' $&').toLowerCase();
  // The messages of these codes name the limit or the rule that was broken.
  return ['too_big', 'custom'].includes(code)
    ? `There’s a problem with its ${label}. ${message}`
    : `It has no valid ${label}.`;
};
