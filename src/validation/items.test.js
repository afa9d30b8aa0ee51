import {
  contactSchema,
  feedingSchema,
  medicationSchema,
  petSchema,
  visitWindowSchema,
} from './items';
import {
  buildContact,
  buildFeeding,
  buildMedication,
  buildPet,
  buildVisitWindow,
} from '../../test/support/builders';
import { listErrorPaths } from '../../test/support/validation';

test.each([
  ['precedes', '13:00'],
  ['equals', '14:00'],
])('rejects a visit window whose end %s its start', (relation, end) => {
  expect(listErrorPaths(visitWindowSchema, buildVisitWindow({ start: '14:00', end }))).toEqual([
    'end',
  ]);
});

test('accepts an earlier end on the next day', () => {
  const visit = buildVisitWindow({ start: '14:00', end: '13:00', endsNextDay: true });

  expect(listErrorPaths(visitWindowSchema, visit)).toEqual([]);
});

test('rejects a contact whose only phone is blank', () => {
  expect(listErrorPaths(contactSchema, buildContact({ phone: '  ' }))).toEqual(['phone']);
});

test('accepts a contact with only an alternate phone', () => {
  expect(
    listErrorPaths(contactSchema, buildContact({ phone: null, altPhone: '555 0100' })),
  ).toEqual([]);
});

test('names the limit of a pet name that is too long', () => {
  const result = petSchema.safeParse(buildPet({ name: 'a'.repeat(41) }));

  expect(result.error.issues[0].message).toBe('Use 40 characters or fewer.');
});

test('keeps a dose exactly as typed', () => {
  expect(medicationSchema.parse(buildMedication({ dose: ' 07,50 mg' })).dose).toBe(' 07,50 mg');
});

test('rejects a medication that ends before it starts', () => {
  const medication = buildMedication({ startDate: '2027-02-06', endDate: '2027-02-05' });

  expect(listErrorPaths(medicationSchema, medication)).toEqual(['endDate']);
});

test.each([
  ['a repeated time', { times: ['08:00', '08:00'] }, 'times'],
  ['the time 24:00', { times: ['24:00'] }, 'times.0'],
  ['no weekdays', { recurrence: { type: 'weekly', weekdays: [] } }, 'recurrence.weekdays'],
  [
    'an interval of one day',
    { recurrence: { type: 'interval', intervalDays: 1, firstDueDate: '2027-02-05' } },
    'recurrence.intervalDays',
  ],
  [
    'a date that does not exist',
    { recurrence: { type: 'once', dueDate: '2027-02-29' } },
    'recurrence.dueDate',
  ],
  [
    'two times for a single occurrence',
    { times: ['08:00', '18:00'], recurrence: { type: 'once', dueDate: '2027-02-05' } },
    'times',
  ],
])('rejects a schedule with %s', (description, schedule, expectedPath) => {
  expect(listErrorPaths(feedingSchema, buildFeeding(schedule))).toEqual([expectedPath]);
});
