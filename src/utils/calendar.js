// Dates are 'yyyy-MM-dd' strings, which sort and compare as text. All arithmetic is in calendar
// days, so neither the time zone nor a daylight saving change shifts a result.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of a Date object. */
export const toCalendarDate = (instant) => formatISO(instant, { representation: 'date' });

export const addCalendarDays = (date, dayCount) =>
  toCalendarDate(addDays(parseISO(date), dayCount));

/** Returns endDate minus startDate in days: 0 for equal dates, negative if endDate is earlier. */
export const countDaysBetween = (startDate, endDate) =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate));

/** Returns 1 for Monday through 7 for Sunday. */
export const getIsoWeekday = (date) => getISODay(parseISO(date));

/** Lists every date from startDate through endDate, both inclusive. */
export const listDates = (startDate, endDate) =>
  eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(toCalendarDate);

/** Lists the seven ISO weekdays, beginning with firstWeekday. */
export const listWeekdays = (firstWeekday) =>
  Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
