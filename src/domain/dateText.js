// Dates in words, relative to a packet's trip. A date outside the trip carries its year, so that
// last year's course is not read as this year's.
import { hasTripDates, isDateInRange } from './trip';
import { addCalendarDays } from '../utils/calendar';
import { removeDuplicates } from '../utils/collections';
import { formatCount, formatList } from '../utils/text';

const MAX_BRIEF_RUN_COUNT = 4;

const needsYear = (packet, date) => !hasTripDates(packet) || !isDateInRange(date, packet);

export const describeDate = (packet, date, formatter, { withWeekday } = {}) =>
  formatter.formatDate(date, { withWeekday, withYear: needsYear(packet, date) });

/** Sorts the distinct dates and splits them into runs of consecutive days. */
export const groupConsecutiveDates = (dates) => {
  const runs = [];
  for (const date of removeDuplicates(dates).sort()) {
    const lastRun = runs.at(-1);
    if (lastRun && addCalendarDays(lastRun.at(-1), 1) === date) {
      lastRun.push(date);
    } else {
      runs.push([date]);
    }
  }
  return runs;
};

/** 'Sun, Mar 14' or 'Mar 12 – 13 and Mar 15 – 21'. Runs beyond maxRunCount are only counted. */
export const describeDateRuns = (packet, runs, formatter, { maxRunCount = Infinity } = {}) => {
  if (runs.length === 1 && runs[0].length === 1) {
    return describeDate(packet, runs[0][0], formatter, { withWeekday: true });
  }

  const runTexts = runs.slice(0, maxRunCount).map((run) => {
    const bounds = [run[0], run.at(-1)];
    const withYear = bounds.some((date) => needsYear(packet, date));
    return formatter.formatDateRange(...bounds, { withYear });
  });
  const remainingCount = runs.slice(maxRunCount).flat().length;
  return formatList(
    remainingCount > 0 ? [...runTexts, formatCount(remainingCount, 'more day')] : runTexts,
  );
};

/** Names the first few runs of dates and counts the remaining days. */
export const describeDatesBriefly = (packet, dates, formatter) =>
  describeDateRuns(packet, groupConsecutiveDates(dates), formatter, {
    maxRunCount: MAX_BRIEF_RUN_COUNT,
  });
