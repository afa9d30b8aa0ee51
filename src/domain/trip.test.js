import { countTripDays, describeTripDates, describeTripProgress, listTripDates } from './trip';
import { usFormatter } from '../../test/support/summaryFixtures';

const TRIP = { startDate: '2027-03-12', endDate: '2027-03-21' };

test('counts both the first and the last day', () => {
  expect(countTripDays(TRIP)).toBe(10);
});

test('lists no dates without an end date', () => {
  expect(listTripDates({ startDate: '2027-03-12' })).toEqual([]);
});

test.each([
  [TRIP, '2027-03-07', 'Mar 12 – 21 · 10 days'],
  [TRIP, '2026-12-07', 'Mar 12 – 21, 2027 · 10 days'],
  [{ startDate: '2027-03-12' }, '2027-03-07', 'From Mar 12'],
  [{ endDate: '2027-03-21' }, '2027-03-07', 'Until Mar 21'],
  [{}, '2027-03-07', 'No dates yet'],
])('describes the dates of %j on %s as %s', (trip, today, expected) => {
  expect(describeTripDates(trip, usFormatter, today)).toBe(expected);
});

test.each([
  ['2027-03-07', 'In 5 days'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-12', 'Day 1 of 10'],
  ['2027-03-21', 'Day 10 of 10'],
  ['2027-03-22', 'Trip ended'],
])('describes the progress on %s as %s', (today, expected) => {
  expect(describeTripProgress(TRIP, today)).toBe(expected);
});

test('describes no progress without dates', () => {
  expect(describeTripProgress({}, '2027-03-07')).toBeUndefined();
});
