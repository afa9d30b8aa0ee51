import { buildFeeding, buildMedication, buildVisitWindow } from '../../../test/support/builders';
import {
  buildDailyVisits,
  buildPetPacket,
  renderPacketText,
} from '../../../test/support/summaryFixtures';

const renderDayByDay = (fields) => renderPacketText(buildPetPacket(fields), 'dayByDay');

/** Returns the lines under each day's title. */
const listDays = (fields) =>
  renderDayByDay(fields)
    .split(/^— .* —$/m)
    .slice(1)
    .map((dayText) => dayText.split('\n').filter(Boolean));

test('lists tasks that no visit covers in time order, around the visit', () => {
  const [friday] = listDays({
    feedings: [buildFeeding({ times: ['06:00', '08:00', '19:00'] })],
    visitWindows: [buildVisitWindow({ tasks: 'Put the bins out' })],
  });

  expect(friday).toEqual([
    'No visit planned at this time',
    '☐ 6:00 AM · Juniper: Kibble, 1 cup',
    'Visit 8:00 – 8:45 AM · Put the bins out',
    '☐ 8:00 AM · Juniper: Kibble, 1 cup',
    'No visit planned at this time',
    '☐ 7:00 PM · Juniper: Kibble, 1 cup',
  ]);
});

test('prints a task once, in the earliest visit that covers it', () => {
  const [friday] = listDays({
    feedings: [buildFeeding()],
    visitWindows: [buildVisitWindow(), buildVisitWindow({ start: '07:00', end: '08:00' })],
  });

  expect(friday).toEqual([
    'Visit 7:00 – 8:00 AM',
    '☐ 8:00 AM · Juniper: Kibble, 1 cup',
    'Visit 8:00 – 8:45 AM',
  ]);
});

test('prints the morning task of an overnight visit under its own date', () => {
  const [, saturday] = listDays({
    feedings: [buildFeeding()],
    visitWindows: [buildVisitWindow({ start: '20:00', end: '08:30', endsNextDay: true })],
  });

  expect(saturday).toEqual([
    'Overnight visit, until 8:30 AM',
    '☐ 8:00 AM · Juniper: Kibble, 1 cup',
  ]);
});

test('gives a live-in sitter the timed tasks, then one group of untimed tasks', () => {
  const [friday] = listDays({
    feedings: [buildFeeding({ foodName: 'Hay', times: [] }), buildFeeding()],
  });

  expect(friday).toEqual([
    '☐ 8:00 AM · Juniper: Kibble, 1 cup',
    'Any time',
    '☐ Juniper: Hay, 1 cup',
  ]);
});

test('gives a dose its reminders and blanks', () => {
  const [, saturday] = listDays({
    medications: [buildMedication({ withFood: true, instructions: 'In cheese.' })],
  });

  expect(saturday).toEqual([
    '☐ 8:00 AM · Juniper: Carprofen, 25 mg · with food · see instructions',
    '  Given at ____ by ____',
  ]);
});

test('asks to check an untimed dose on the first day, even with a departure time', () => {
  const [friday] = listDays({
    departureTime: '12:00',
    medications: [buildMedication({ times: [] })],
  });

  expect(friday.slice(0, 2)).toEqual([
    'Owner leaves at 12:00 PM',
    'Check today’s doses with the owner, so that none is missed or given twice.',
  ]);
});

test('says when nothing is due', () => {
  expect(listDays({})[0]).toEqual(['Nothing is due today']);
});

test('gives an as-needed medication a blank log', () => {
  const medications = [buildMedication({ recurrence: { type: 'asNeeded' } })];

  expect(renderDayByDay({ medications })).toContain(
    'AS-NEEDED LOG\n\n• Juniper: Carprofen, 25 mg\n  As needed\n  Date ____',
  );
});

test('gives no log to an as-needed medication that ended before the trip', () => {
  const medications = [
    buildMedication({ recurrence: { type: 'asNeeded' }, endDate: '2027-01-31' }),
  ];

  expect(renderDayByDay({ medications })).not.toContain('AS-NEEDED LOG');
});

test('prints each dose of a 366-day trip with 732 visits once', () => {
  const text = renderDayByDay({
    endDate: '2028-02-05',
    medications: [buildMedication({ times: ['08:00', '19:00'] })],
    visitWindows: [
      ...buildDailyVisits('2027-02-05', '2028-02-05'),
      ...buildDailyVisits('2027-02-05', '2028-02-05', { start: '18:45', end: '19:30' }),
    ],
  });

  expect(text.match(/☐/g)).toHaveLength(732);
});
