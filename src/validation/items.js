// One schema per record serves the form, the store and the import. A record is nested in its
// packet or template, so packetId exists only in a backup's flat arrays.
import { z } from 'zod';

import {
  booleanSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  isDateRangeOrdered,
  makeOptional,
  optionalLineSchema,
  optionalParagraphSchema,
  timeSchema,
  timesSchema,
} from './fields';
import { recurrenceSchema } from './recurrence';
import { MAX_NAME_LENGTH, MAX_SINGLE_LINE_LENGTH } from '../config/limits';

export const SPECIES = ['dog', 'cat', 'bird', 'fish', 'reptile', 'small_mammal', 'other'];
export const CONTACT_ROLES = ['owner', 'vet', 'neighbour', 'other'];

const petIdSchema = z.string('Choose a pet.').min(1, 'Choose a pet.');

const hasValidTimeCount = ({ recurrence, times }) =>
  recurrence?.type !== 'once' || times.length <= 1;
const TIME_COUNT_ISSUE = { path: ['times'], error: 'Keep one time, since this happens only once.' };

export const petSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(40, 'Enter your pet’s name.'),
  species: z.enum(SPECIES, 'Choose a species.'),
  breed: optionalLineSchema,
  ageText: optionalLineSchema,
  weightText: optionalLineSchema,
  temperament: optionalParagraphSchema,
  healthNotes: optionalParagraphSchema,
  microchipId: optionalLineSchema,
  photoPath: optionalLineSchema,
});

export const routineSchema = z.object({
  id: idSchema,
  petId: makeOptional(petIdSchema),
  label: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for this routine.'),
  time: makeOptional(timeSchema),
  instructions: createTextSchema(1000),
  sortOrder: z.int('Enter a whole number.'),
  recurrence: makeOptional(recurrenceSchema),
});

export const feedingSchema = z
  .object({
    id: idSchema,
    petId: petIdSchema,
    foodName: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the food’s name.'),
    amount: createTextSchema(MAX_SINGLE_LINE_LENGTH),
    times: timesSchema,
    notes: optionalParagraphSchema,
    recurrence: makeOptional(recurrenceSchema),
  })
  .refine(hasValidTimeCount, TIME_COUNT_ISSUE);

export const medicationSchema = z
  .object({
    id: idSchema,
    petId: petIdSchema,
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the medication’s name.'),
    dose: createRequiredTextSchema(40, 'Enter the dose.'),
    times: timesSchema,
    withFood: booleanSchema,
    storage: optionalLineSchema,
    prescriberRef: optionalLineSchema,
    instructions: optionalParagraphSchema,
    recurrence: makeOptional(recurrenceSchema),
    startDate: makeOptional(dateSchema),
    endDate: makeOptional(dateSchema),
  })
  .refine(hasValidTimeCount, TIME_COUNT_ISSUE)
  .refine(isDateRangeOrdered, {
    path: ['endDate'],
    error: 'Choose a last day on or after the first day.',
  });

export const accessNoteSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(2000, 'Enter how your sitter gets in.'),
  sensitive: booleanSchema,
});

export const visitWindowSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    endsNextDay: makeOptional(booleanSchema),
    tasks: optionalParagraphSchema,
  })
  .refine(({ start, end, endsNextDay }) => endsNextDay || start < end, {
    path: ['end'],
    error: 'Choose an end time after the start time.',
  });

export const contactSchema = z
  .object({
    id: idSchema,
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
    role: z.enum(CONTACT_ROLES, 'Choose who this is.'),
    phone: optionalLineSchema,
    altPhone: optionalLineSchema,
    address: optionalLineSchema,
    notes: optionalParagraphSchema,
  })
  .refine(({ phone, altPhone }) => phone || altPhone, {
    path: ['phone'],
    error: 'Enter at least one phone number.',
  });

/** The record schema of each packet section, in display order. */
export const SECTION_SCHEMAS = {
  pets: petSchema,
  routines: routineSchema,
  feedings: feedingSchema,
  medications: medicationSchema,
  accessNotes: accessNoteSchema,
  visitWindows: visitWindowSchema,
  contacts: contactSchema,
};

export const SECTION_KEYS = Object.keys(SECTION_SCHEMAS);

/** The sections whose records have a petId and a recurrence. */
export const CARE_SECTION_KEYS = ['routines', 'feedings', 'medications'];
