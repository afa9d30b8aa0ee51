import {
  describeVisitDates,
  describeVisitTimes,
  doVisitsOverlap,
  groupIdenticalVisits,
  isVisitOutsideTrip,
} from './visits';
import { buildPacket, buildVisitWindow } from '../../test/support/builders';
import { usFormatter } from '../../test/support/summaryFixtures';

const OVERNIGHT_VISIT = buildVisitWindow({ start: '19:30', end: '07:30', endsNextDay: true });

test('groups visits that differ only in their date', () => {
  const groups = groupIdenticalVisits([
    buildVisitWindow({ id: 'saturday', date: '2027-02-06', endsNextDay: false }),
    buildVisitWindow({ id: 'bins', date: '2027-02-07', tasks: 'Put the bins out' }),
    buildVisitWindow({ id: 'friday' }),
  ]);

  expect(groups.map(({ visits }) => visits.map(({ id }) => id))).toEqual([
    ['friday', 'saturday'],
    ['bins'],
  ]);
});

test('says that an overnight visit ends the next day', () => {
  expect(describeVisitTimes(OVERNIGHT_VISIT, usFormatter)).toBe('7:30 PM – 7:30 AM next day');
});

test.each([
  [['2027-02-06'], 'Sat, Feb 6'],
  [['2027-02-05', '2027-02-06', '2027-02-07'], 'Every day, Feb 5 – 7'],
  [['2027-02-05', '2027-02-07'], 'Feb 5 and Feb 7'],
  [['2027-02-05', '2027-02-06', '2027-02-09'], 'Feb 5 – 6 and Feb 9, 2027'],
])('describes the dates %j as %s', (dates, expected) => {
  const visits = dates.map((date) => buildVisitWindow({ date }));

  expect(describeVisitDates(buildPacket(), visits, usFormatter)).toBe(expected);
});

test('no visit is outside a trip without dates', () => {
  expect(isVisitOutsideTrip({}, buildVisitWindow())).toBe(false);
});

test.each([
  ['2027-02-06', '07:29', true],
  ['2027-02-06', '07:30', false],
  ['2027-02-05', '07:00', false],
])('an overnight visit overlaps one on %s from %s: %s', (date, start, expected) => {
  expect(doVisitsOverlap(OVERNIGHT_VISIT, buildVisitWindow({ date, start }))).toBe(expected);
});
