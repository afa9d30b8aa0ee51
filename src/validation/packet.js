import { z } from 'zod';

import {
  booleanSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  isDateRangeOrdered,
  makeOptional,
  optionalLineSchema,
  optionalParagraphSchema,
  timeSchema,
  timestampSchema,
} from './fields';
import {
  accessNoteSchema,
  CARE_SECTION_KEYS,
  contactSchema,
  feedingSchema,
  medicationSchema,
  petSchema,
  routineSchema,
  visitWindowSchema,
} from './items';
import {
  MAX_NAME_LENGTH,
  MAX_SINGLE_LINE_LENGTH,
  MAX_TAGS_PER_PACKET,
  MAX_TITLE_LENGTH,
  MAX_TRIP_DAYS,
} from '../config/limits';
import { countDaysBetween } from '../utils/calendar';

const tagsSchema = z
  .array(createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Enter a tag.'), 'Enter a list of tags.')
  .max(MAX_TAGS_PER_PACKET, `Use ${MAX_TAGS_PER_PACKET} tags or fewer.`);

const vetAuthorizationSchema = z.object({
  ownerName: optionalLineSchema,
  sitterName: optionalLineSchema,
  spendingLimit: optionalLineSchema,
});

const isWithinTripLimit = ({ startDate, endDate }) =>
  !startDate || !endDate || countDaysBetween(startDate, endDate) < MAX_TRIP_DAYS;

const hasValidPetReferences = (sections) =>
  CARE_SECTION_KEYS.every((sectionKey) =>
    sections[sectionKey].every(
      ({ petId }) => !petId || sections.pets.some((pet) => pet.id === petId),
    ),
  );
const PET_REFERENCE_MESSAGE = 'An item belongs to a pet that is missing.';

/** Creates an object schema whose startDate and endDate must form a valid trip. */
export const createTripSchema = (shape) =>
  z
    .object(shape)
    .refine(isDateRangeOrdered, {
      path: ['endDate'],
      error: 'Choose an end date on or after the start date.',
    })
    .refine(isWithinTripLimit, {
      path: ['endDate'],
      error: `Choose a trip of ${MAX_TRIP_DAYS} days or fewer.`,
    });

/** A packet's own fields, without its sections: the form of a packet in a backup. */
export const packetFieldsSchema = createTripSchema({
  id: idSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title for this packet.'),
  startDate: makeOptional(dateSchema),
  endDate: makeOptional(dateSchema),
  departureTime: makeOptional(timeSchema),
  returnTime: makeOptional(timeSchema),
  status: z.enum(['draft', 'ready', 'archived'], 'Choose draft, ready or archived.'),
  isManualDraft: makeOptional(booleanSchema),
  tags: tagsSchema,
  homeAddress: optionalLineSchema,
  notes: optionalParagraphSchema,
  vetAuthorization: makeOptional(vetAuthorizationSchema),
  templateSourceId: makeOptional(idSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastExportedAt: makeOptional(timestampSchema),
});

const reusableSectionsShape = {
  pets: z.array(petSchema),
  routines: z.array(routineSchema),
  feedings: z.array(feedingSchema),
  medications: z.array(medicationSchema),
  accessNotes: z.array(accessNoteSchema),
  contacts: z.array(contactSchema),
};

/** A packet with all its sections: the form of a packet in memory and in the store. */
export const packetSchema = packetFieldsSchema
  .safeExtend({ ...reusableSectionsShape, visitWindows: z.array(visitWindowSchema) })
  .refine(hasValidPetReferences, PET_REFERENCE_MESSAGE);

export const templateSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name for this template.'),
  snapshot: z
    .object({
      tags: tagsSchema,
      notes: optionalParagraphSchema,
      homeAddress: optionalLineSchema,
      ...reusableSectionsShape,
    })
    .refine(hasValidPetReferences, PET_REFERENCE_MESSAGE),
  createdAt: timestampSchema,
});
