import { listDatedItems, redatePacket } from './redating';
import {
  buildFeeding,
  buildMedication,
  buildPacket,
  buildRoutine,
  buildVisitWindow,
} from '../../test/support/builders';

const NEW_DATES = { startDate: '2027-03-13', endDate: '2027-03-15', shouldMoveVisits: true };

const packet = buildPacket({
  routines: [buildRoutine({ recurrence: { type: 'weekly', weekdays: [1] } })],
  feedings: [buildFeeding({ recurrence: { type: 'once', dueDate: '2027-02-06' } })],
  medications: [buildMedication({ endDate: '2027-02-06' })],
  visitWindows: [buildVisitWindow({ date: '2027-02-07' })],
});

test('lists only the items whose schedule holds a date', () => {
  expect(listDatedItems(packet).map(({ item }) => item.id)).toEqual(['feeding-1', 'medication-1']);
});

test('moves each visit by the change of the start date', () => {
  expect(redatePacket(packet, NEW_DATES).visitWindows).toEqual([
    buildVisitWindow({ date: '2027-03-15' }),
  ]);
});

test('leaves the visits when shouldMoveVisits is false', () => {
  const { visitWindows } = redatePacket(packet, { ...NEW_DATES, shouldMoveVisits: false });

  expect(visitWindows[0].date).toBe('2027-02-07');
});

test('moves the first visit of an undated packet to the new start date', () => {
  const { visitWindows } = redatePacket({ ...packet, startDate: undefined }, NEW_DATES);

  expect(visitWindows[0].date).toBe('2027-03-13');
});

test('leaves the visits of an undated packet that fall within the new dates', () => {
  const newDates = { ...NEW_DATES, startDate: '2027-02-05' };

  const { visitWindows } = redatePacket({ ...packet, startDate: undefined }, newDates);

  expect(visitWindows[0].date).toBe('2027-02-07');
});

test('never moves the dates of a medication', () => {
  expect(redatePacket(packet, NEW_DATES).medications[0].endDate).toBe('2027-02-06');
});
