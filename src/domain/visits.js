import { describeDateRuns, groupConsecutiveDates } from './dateText';
import { isDateInRange } from './trip';
import { addCalendarDays } from '../utils/calendar';
import { groupByKey, sortByKey } from '../utils/collections';

const getEndDate = ({ date, endsNextDay }) => (endsNextDay ? addCalendarDays(date, 1) : date);

// A visit's bounds are 'yyyy-MM-ddTHH:mm' strings, which compare as text.
const getVisitStart = (visit) => `${visit.date}T${visit.start}`;
export const getVisitEnd = (visit) => `${getEndDate(visit)}T${visit.end}`;

export const sortVisits = (visits) => sortByKey(visits, getVisitStart);

/** Equal for identical visits: those that differ only in their id and date. */
export const getVisitKey = ({ start, end, endsNextDay, tasks }) =>
  [start, end, Boolean(endsNextDay), tasks].join('|');

/** Groups identical visits. Groups are ordered by their first visit. */
export const groupIdenticalVisits = (visitWindows) => {
  const visitsByKey = groupByKey(sortVisits(visitWindows), getVisitKey);
  return [...visitsByKey].map(([key, visits]) => ({ key, visits }));
};

export const describeVisitTimes = ({ start, end, endsNextDay }, formatter) =>
  endsNextDay
    ? `${formatter.formatTime(start)} – ${formatter.formatTime(end)} next day`
    : formatter.formatTimeRange(start, end);

export const describeVisitDates = (packet, visits, formatter) => {
  const runs = groupConsecutiveDates(visits.map(({ date }) => date));
  const datesText = describeDateRuns(packet, runs, formatter);
  return runs.length === 1 && runs[0].length > 1 ? `Every day, ${datesText}` : datesText;
};

export const isVisitOutsideTrip = (packet, visit) => !isDateInRange(visit.date, packet);

/** A visit that starts exactly when another ends does not overlap it. */
export const doVisitsOverlap = (first, second) =>
  getVisitStart(first) < getVisitEnd(second) && getVisitStart(second) < getVisitEnd(first);

const splitAtMidnight = (visit) => {
  const { date, start, end } = visit;
  if (!visit.endsNextDay) {
    return [{ visit, date, start, end }];
  }
  return [
    { visit, date, start, end: '23:59' },
    { visit, date: getEndDate(visit), start: '00:00', end },
  ];
};

/**
 * Returns a Map from each date to its spans, earliest visit first. A span, { visit, date, start,
 * end }, is the part of a visit that falls on one date; an overnight visit has two.
 */
export const indexVisitSpans = (visitWindows) =>
  groupByKey(sortVisits(visitWindows).flatMap(splitAtMidnight), ({ date }) => date);

/** Returns the earliest of one date's spans that contains time, bounds included. */
export const findCoveringSpan = (spans, time) =>
  spans.find(({ start, end }) => start <= time && time <= end);
