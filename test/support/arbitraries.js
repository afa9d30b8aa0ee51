// fast-check generators of valid packet contents, with every field of the schemas.
import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/utils/calendar';
import { CONTACT_ROLES, SPECIES } from '../../src/validation/items';

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((dayCount) => addCalendarDays('2027-01-01', dayCount));
const createListArbitrary = (fields, minLength = 0) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), {
    selector: ({ id }) => id,
    minLength,
    maxLength: 3,
  });

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('a', '½', '"', '\\', '<', ' ', '\n', '\0', '\ufeff', '\ud83d'),
);
const text = fc.string({ unit: character, maxLength: 15 }).filter((value) => value.trim() !== '');
const optionalText = makeOptional(text);
const time = fc.nat(1439).map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
const earlyDate = createDateArbitrary(0, 180);
const lateDate = createDateArbitrary(180, 365);
const times = fc.uniqueArray(time, { maxLength: 3 });

const recurrence = makeOptional(
  fc.oneof(
    fc.constantFrom({ type: 'daily' }, { type: 'asNeeded' }),
    fc.record({ type: fc.constant('once'), dueDate: earlyDate }),
    fc.record({
      type: fc.constant('weekly'),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
    fc.record({
      type: fc.constant('interval'),
      intervalDays: fc.integer({ min: 2, max: 90 }),
      firstDueDate: earlyDate,
    }),
  ),
);

const createScheduledListArbitrary = (fields) =>
  createListArbitrary({ ...fields, times, recurrence }).map((items) =>
    items.map((item) =>
      item.recurrence?.type === 'once' ? { ...item, times: item.times.slice(0, 1) } : item,
    ),
  );

const petFields = {
  name: text,
  species: fc.constantFrom(...SPECIES),
  breed: optionalText,
  ageText: optionalText,
  weightText: optionalText,
  temperament: optionalText,
  healthNotes: optionalText,
  microchipId: optionalText,
};

const createSectionArbitraries = (petId) => ({
  routines: createListArbitrary({
    petId: makeOptional(petId),
    label: text,
    time: makeOptional(time),
    instructions: fc.string(),
    sortOrder: fc.integer(),
    recurrence,
  }),
  feedings: createScheduledListArbitrary({
    petId,
    foodName: text,
    amount: fc.string(),
    notes: optionalText,
  }),
  medications: createScheduledListArbitrary({
    petId,
    name: text,
    dose: text,
    withFood: fc.boolean(),
    storage: optionalText,
    prescriberRef: optionalText,
    instructions: optionalText,
    startDate: makeOptional(earlyDate),
    endDate: makeOptional(lateDate),
  }),
  accessNotes: createListArbitrary({ text, sensitive: fc.boolean() }),
  visitWindows: createListArbitrary({
    date: lateDate,
    start: time,
    end: time,
    tasks: optionalText,
  }).map((visits) => visits.map((visit) => ({ ...visit, endsNextDay: visit.end <= visit.start }))),
  contacts: createListArbitrary({
    name: text,
    role: fc.constantFrom(...CONTACT_ROLES),
    phone: text,
    altPhone: optionalText,
    address: optionalText,
    notes: optionalText,
  }),
});

/** Everything in a packet but its id, createdAt and updatedAt, which the repository assigns. */
export const packetContentArbitrary = createListArbitrary(petFields, 1).chain((pets) =>
  fc.record({
    title: text,
    startDate: makeOptional(earlyDate),
    endDate: makeOptional(lateDate),
    departureTime: makeOptional(time),
    returnTime: makeOptional(time),
    status: fc.constantFrom('draft', 'archived'),
    isManualDraft: makeOptional(fc.boolean()),
    tags: fc.array(text, { maxLength: 3 }),
    homeAddress: optionalText,
    notes: optionalText,
    vetAuthorization: makeOptional(
      fc.record({ ownerName: optionalText, sitterName: optionalText, spendingLimit: optionalText }),
    ),
    templateSourceId: makeOptional(fc.uuid()),
    lastExportedAt: makeOptional(earlyDate.map((date) => `${date}T10:00:00.000Z`)),
    pets: fc.constant(pets),
    ...createSectionArbitraries(fc.constantFrom(...pets.map(({ id }) => id))),
  }),
);
