import { addVisits, listNewVisits, listOverlappingVisits } from './visitEdits';
import { buildPacket, buildVisitWindow } from '../../test/support/builders';

const listNewDates = (values) => listNewVisits(buildPacket(), values).map(({ date }) => date);

test('repeats a visit on the chosen weekdays of the trip', () => {
  expect(listNewDates({ scope: 'weekdays', weekdays: [1, 5, 7] })).toEqual([
    '2027-02-05',
    '2027-02-07',
  ]);
});

test('does not repeat an overnight visit on the last day', () => {
  expect(listNewDates({ scope: 'tripDates', endsNextDay: true })).toEqual([
    '2027-02-05',
    '2027-02-06',
  ]);
});

test('does not add a visit where an identical one exists', () => {
  const packet = buildPacket({ visitWindows: [buildVisitWindow()] });
  const visits = listNewVisits(packet, { scope: 'tripDates', start: '08:00', end: '08:45' });

  expect(addVisits(packet, visits, () => crypto.randomUUID()).visitWindows).toHaveLength(3);
});

test('finds an overlap with the previous night’s visit', () => {
  const overnightVisit = buildVisitWindow({ start: '20:00', end: '08:30', endsNextDay: true });
  const morningVisit = buildVisitWindow({ id: 'morning', date: '2027-02-06' });

  expect(
    listOverlappingVisits(buildPacket({ visitWindows: [overnightVisit] }), [morningVisit]),
  ).toEqual([morningVisit]);
});

test('does not compare an edited visit with its saved version', () => {
  const packet = buildPacket({ visitWindows: [buildVisitWindow()] });

  expect(listOverlappingVisits(packet, [buildVisitWindow({ end: '09:00' })])).toEqual([]);
});
