import { describeSchedule } from './scheduleText';
import { buildMedication, buildPacket } from '../../test/support/builders';
import { usFormatter } from '../../test/support/summaryFixtures';

const describeMedication = (medicationFields, packetFields) =>
  describeSchedule(
    buildPacket(packetFields),
    'medications',
    buildMedication(medicationFields),
    usFormatter,
  );

test.each([
  [{ times: ['19:00', '07:00'] }, '7:00 AM, 7:00 PM'],
  [{ times: [] }, 'Any time'],
  [{ times: ['08:00'], recurrence: { type: 'asNeeded' } }, undefined],
])('gives the times of %j as %s', (fields, expected) => {
  expect(describeMedication(fields).timesText).toBe(expected);
});

test.each([
  ['Every day, until Feb 6', { endDate: '2027-02-06' }],
  ['Every day, from Feb 6, until Feb 20, 2027', { startDate: '2027-02-06', endDate: '2027-02-20' }],
  ['Every Mon, Wed and Fri', { recurrence: { type: 'weekly', weekdays: [5, 1, 3] } }],
  ['Every Sunday', { recurrence: { type: 'weekly', weekdays: [7] } }],
  [
    'Every 10 days, starting Jan 17, 2027',
    { recurrence: { type: 'interval', intervalDays: 10, firstDueDate: '2027-01-17' } },
  ],
  ['Once, on Sat, Feb 6', { recurrence: { type: 'once', dueDate: '2027-02-06' } }],
  ['As needed', { recurrence: { type: 'asNeeded' } }],
  ['No schedule given. Ask the owner.', { times: [], recurrence: undefined }],
])('states the recurrence "%s"', (expected, fields) => {
  expect(describeMedication(fields).recurrenceText).toBe(expected);
});

test('gives every date its year while the trip lacks a date', () => {
  const { recurrenceText } = describeMedication({ endDate: '2027-02-06' }, { endDate: undefined });

  expect(recurrenceText).toBe('Every day, until Feb 6, 2027');
});
