import { buildFeeding, buildMedication, buildRoutine } from '../../../test/support/builders';
import {
  buildDailyVisits,
  listWarningMessages,
  listWarnings,
} from '../../../test/support/summaryFixtures';

// From 8:00 to 8:45 on each day of the trip.
const MORNING_VISITS = buildDailyVisits('2027-02-05', '2027-02-07');

const buildDosesAt = (times, visitWindows = MORNING_VISITS) => ({
  medications: [buildMedication({ times })],
  visitWindows,
});

test('a visit covers both of its bounds', () => {
  expect(listWarnings(buildDosesAt(['08:00', '08:45']))).toEqual([]);
});

test('a packet without visits gets no warning', () => {
  expect(listWarnings(buildDosesAt(['19:00'], []))).toEqual([]);
});

test('an overnight visit covers the next morning, but not its own', () => {
  const overnightVisits = buildDailyVisits('2027-02-05', '2027-02-06', {
    start: '19:30',
    end: '07:30',
    endsNextDay: true,
  });

  expect(listWarningMessages(buildDosesAt(['07:00'], overnightVisits))).toEqual([
    'No visit covers Juniper’s 7:00 AM Carprofen on Fri, Feb 5.',
  ]);
});

test('a dose before departure needs no visit', () => {
  expect(listWarningMessages({ ...buildDosesAt(['06:00']), departureTime: '07:00' })).toEqual([
    'No visit covers Juniper’s 6:00 AM Carprofen on Feb 6 – 7.',
  ]);
});

test('gives one warning per time of day, medications first', () => {
  const feedings = [buildFeeding({ times: ['12:00', '19:00'] })];

  expect(listWarningMessages({ ...buildDosesAt(['19:00']), feedings })).toEqual([
    'No visit covers Juniper’s 7:00 PM Carprofen and 1 meal on Feb 5 – 7.',
    'No visit covers Juniper’s 12:00 PM Kibble on Feb 5 – 7.',
  ]);
});

test('stays short with many medications and dates', () => {
  const recurrence = { type: 'weekly', weekdays: [5] };
  const messages = listWarningMessages({
    endDate: '2028-02-05',
    medications: [...'ABCDE'].map((name) =>
      buildMedication({ id: name, name, times: ['19:00'], recurrence }),
    ),
    visitWindows: buildDailyVisits('2027-02-05', '2028-02-05'),
  });

  expect(messages).toEqual([
    'No visit covers Juniper’s 7:00 PM A, Juniper’s B and 3 more medications on Feb 5, Feb 12, Feb 19, Feb 26 and 49 more days.',
  ]);
});

test.each([
  ['19:45', '19:45', '20:15'],
  ['23:59', '23:29', '23:59'],
])('offers to cover %s with a visit from %s to %s', (time, start, end) => {
  expect(listWarnings(buildDosesAt([time]))[0].target).toEqual({
    form: 'visitWindows',
    initialValues: { dates: ['2027-02-05', '2027-02-06', '2027-02-07'], start, end },
  });
});

test('a routine needs a visit on its day, but not at its time', () => {
  const routines = [buildRoutine({ time: '15:00' })];

  expect(listWarningMessages({ routines, visitWindows: MORNING_VISITS.slice(0, 2) })).toEqual([
    'Care is due but no visit is planned on Sun, Feb 7.',
  ]);
});

test('a day with nothing due needs no visit', () => {
  expect(listWarnings({ visitWindows: MORNING_VISITS.slice(0, 1) })).toEqual([]);
});
