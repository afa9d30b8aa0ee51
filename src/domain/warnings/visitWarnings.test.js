import { buildVisitWindow } from '../../../test/support/builders';
import {
  buildDailyVisits,
  listWarningMessages,
  listWarnings,
} from '../../../test/support/summaryFixtures';

test('gives one warning for a repeating visit outside the trip', () => {
  expect(
    listWarningMessages({ visitWindows: buildDailyVisits('2027-02-05', '2027-02-10') }),
  ).toEqual(['The 8:00 – 8:45 AM visit falls outside your trip on Feb 8 – 10, 2027.']);
});

test('gives one warning for two repeating visits that overlap', () => {
  const visitWindows = [
    ...buildDailyVisits('2027-02-05', '2027-02-07', { start: '08:30', end: '09:00' }),
    ...buildDailyVisits('2027-02-05', '2027-02-07'),
  ];

  expect(listWarningMessages({ visitWindows })).toEqual([
    'The 8:30 – 9:00 AM visit overlaps the 8:00 – 8:45 AM visit on Feb 5 – 7.',
  ]);
});

test('finds every short visit inside a long one', () => {
  const visitWindows = [
    buildVisitWindow({ id: 'all-day', start: '07:00', end: '20:00' }),
    buildVisitWindow({ id: 'morning' }),
    buildVisitWindow({ id: 'noon', start: '12:00', end: '12:30' }),
  ];

  expect(listWarnings({ visitWindows }).map(({ target }) => target.itemId)).toEqual([
    'morning',
    'noon',
  ]);
});
