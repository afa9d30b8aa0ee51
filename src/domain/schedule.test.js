import {
  expandTasks,
  listAmbiguousDoseDates,
  listItemTasks,
  listMissingHandoffTimes,
  sortRoutines,
} from './schedule';
import {
  buildFeeding,
  buildMedication,
  buildPacket,
  buildRoutine,
} from '../../test/support/builders';

// The builders' trip runs from Friday 5 to Sunday 7 February 2027.
const listDoses = (medicationFields, packetFields) =>
  listItemTasks(buildPacket(packetFields), 'medications', buildMedication(medicationFields)).map(
    ({ date, time }) => `${date.slice('yyyy-'.length)} ${time ?? 'any time'}`,
  );

describe('recurrence', () => {
  test.each([
    [{ type: 'daily' }, ['02-05 08:00', '02-06 08:00', '02-07 08:00']],
    [{ type: 'weekly', weekdays: [7, 5] }, ['02-05 08:00', '02-07 08:00']],
    [{ type: 'weekly', weekdays: [1] }, []],
    [{ type: 'interval', intervalDays: 10, firstDueDate: '2027-01-17' }, ['02-06 08:00']],
    [{ type: 'interval', intervalDays: 2, firstDueDate: '2027-02-07' }, ['02-07 08:00']],
    [{ type: 'once', dueDate: '2027-02-06' }, ['02-06 08:00']],
    [{ type: 'once', dueDate: '2026-02-06' }, []],
    [{ type: 'asNeeded' }, []],
  ])('%j is due on %j', (recurrence, expected) => {
    expect(listDoses({ recurrence })).toEqual(expected);
  });

  test('a medication with neither times nor recurrence is not scheduled', () => {
    expect(listDoses({ times: [], recurrence: undefined })).toEqual([]);
  });

  test('a feeding with neither times nor recurrence is due once a day', () => {
    expect(listItemTasks(buildPacket(), 'feedings', buildFeeding({ times: [] }))).toHaveLength(3);
  });

  test('a date range includes both of its bounds', () => {
    expect(listDoses({ startDate: '2027-02-06', endDate: '2027-02-06' })).toEqual(['02-06 08:00']);
  });

  test('nothing is due without both trip dates', () => {
    expect(listDoses({}, { endDate: undefined })).toEqual([]);
  });
});

describe('departure and return', () => {
  const DAY_TRIP = { endDate: '2027-02-05', departureTime: '08:00', returnTime: '18:00' };

  test('only the times from departure through return are due', () => {
    expect(listDoses({ times: ['07:59', '08:00', '18:00', '18:01'] }, DAY_TRIP)).toEqual([
      '02-05 08:00',
      '02-05 18:00',
    ]);
  });

  test('an untimed dose stays due', () => {
    expect(listDoses({ times: [] }, DAY_TRIP)).toEqual(['02-05 any time']);
  });

  test.each([
    ['both times are unset', {}, {}, ['departureTime', 'returnTime']],
    ['departureTime is set', { departureTime: '07:00' }, {}, ['returnTime']],
    ['no dose is due on the last day', {}, { endDate: '2027-02-06' }, ['departureTime']],
  ])('lists the missing times when %s', (condition, packetFields, medicationFields, expected) => {
    const medications = [buildMedication(medicationFields)];

    expect(listMissingHandoffTimes(buildPacket({ ...packetFields, medications }))).toEqual(
      expected,
    );
  });

  test('meals alone need no handoff times', () => {
    expect(listMissingHandoffTimes(buildPacket({ feedings: [buildFeeding()] }))).toEqual([]);
  });

  test.each([
    ['returnTime is unset', { departureTime: '07:00' }, ['08:00'], ['2027-02-07']],
    ['both times are set', DAY_TRIP, ['08:00'], []],
    ['the dose is untimed', DAY_TRIP, [], ['2027-02-05']],
  ])('lists the ambiguous dose dates when %s', (condition, packetFields, times, expected) => {
    const packet = buildPacket({ ...packetFields, medications: [buildMedication({ times })] });

    expect(listAmbiguousDoseDates(packet, expandTasks(packet))).toEqual(expected);
  });
});

describe('order', () => {
  test('tasks run by time, with a meal before its dose and untimed tasks last', () => {
    const packet = buildPacket({
      endDate: '2027-02-05',
      routines: [
        buildRoutine({ id: 'mail', time: undefined }),
        buildRoutine({ id: 'walk', time: '07:00' }),
      ],
      medications: [buildMedication({ id: 'dose' })],
      feedings: [buildFeeding({ id: 'meal' })],
    });

    expect(expandTasks(packet).map(({ item }) => item.id)).toEqual([
      'walk',
      'meal',
      'dose',
      'mail',
    ]);
  });

  test('routines at the same time run by sortOrder', () => {
    const routines = [buildRoutine({ sortOrder: 10 }), buildRoutine({ sortOrder: 2 })];

    expect(sortRoutines(routines).map(({ sortOrder }) => sortOrder)).toEqual([2, 10]);
  });
});
