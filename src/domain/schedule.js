// Expands routines, feedings and medications into tasks: { date, time, sectionKey, item }.
// A task without a time is due once that day, at any time.
import { hasTripDates, isDateInRange, listTripDates } from './trip';
import { countDaysBetween, getIsoWeekday } from '../utils/calendar';
import { groupByKey, removeDuplicates, sortByKey } from '../utils/collections';

const DAILY = { type: 'daily' };
const DAYS_PER_WEEK = 7;
const UNTIMED_SORT_KEY = '24:00';

const getTimeSortKey = ({ time }) => time || UNTIMED_SORT_KEY;

export const getItemTimes = ({ time, times = [] }) => (time ? [time] : [...times].sort());

export const sortRoutines = (routines) =>
  sortByKey(
    sortByKey(routines, ({ sortOrder }) => sortOrder),
    getTimeSortKey,
  );

/** A medication is never daily by omission: with neither times nor recurrence it has none. */
export const getRecurrence = (sectionKey, item) => {
  if (item.recurrence) {
    return item.recurrence;
  }
  return sectionKey === 'medications' && getItemTimes(item).length === 0 ? undefined : DAILY;
};

export const isAsNeeded = (item) => item.recurrence?.type === 'asNeeded';

export const isDose = (task) => task.sectionKey === 'medications';

const selectRecurringDates = (recurrence, tripDates) => {
  switch (recurrence?.type) {
    case 'daily':
      return tripDates;
    case 'weekly': {
      const firstWeekday = getIsoWeekday(tripDates[0]);
      return tripDates.filter((date, dayIndex) =>
        recurrence.weekdays.includes(((firstWeekday - 1 + dayIndex) % DAYS_PER_WEEK) + 1),
      );
    }
    case 'interval': {
      const firstDueIndex = countDaysBetween(tripDates[0], recurrence.firstDueDate);
      return tripDates.filter(
        (date, dayIndex) =>
          dayIndex >= firstDueIndex && (dayIndex - firstDueIndex) % recurrence.intervalDays === 0,
      );
    }
    case 'once':
      return tripDates.filter((date) => date === recurrence.dueDate);
    default:
      return [];
  }
};

const isOwnerHome = ({ startDate, endDate, departureTime, returnTime }, { date, time }) =>
  Boolean(
    (departureTime && date === startDate && time < departureTime) ||
    (returnTime && date === endDate && time > returnTime),
  );

const expandItem = (packet, tripDates, sectionKey, item) => {
  if (tripDates.length === 0) {
    return [];
  }
  const dates = selectRecurringDates(getRecurrence(sectionKey, item), tripDates).filter((date) =>
    isDateInRange(date, item),
  );
  const times = getItemTimes(item);
  if (times.length === 0) {
    return dates.map((date) => ({ date, time: undefined, sectionKey, item }));
  }
  return dates
    .flatMap((date) => times.map((time) => ({ date, time, sectionKey, item })))
    .filter((task) => !isOwnerHome(packet, task));
};

/** Lists the tasks of one item, which need not be saved in packet. */
export const listItemTasks = (packet, sectionKey, item) =>
  expandItem(packet, listTripDates(packet), sectionKey, item);

/** Lists every task by date and time. At equal times meals come first, as a dose may need food. */
export const expandTasks = (packet) => {
  const tripDates = listTripDates(packet);
  const expandSection = (sectionKey, items) =>
    items.flatMap((item) => expandItem(packet, tripDates, sectionKey, item));

  const tasksByDate = groupByKey(
    [
      ...expandSection('feedings', packet.feedings),
      ...expandSection('medications', packet.medications),
      ...expandSection('routines', sortRoutines(packet.routines)),
    ],
    ({ date }) => date,
  );
  return tripDates.flatMap((date) => sortByKey(tasksByDate.get(date) ?? [], getTimeSortKey));
};

/** Tells whether an item with a schedule falls wholly outside a dated trip, given its taskCount. */
export const isNotDue = (packet, sectionKey, item, taskCount) => {
  if (!hasTripDates(packet) || !getRecurrence(sectionKey, item)) {
    return false;
  }
  if (isAsNeeded(item)) {
    const { startDate = packet.startDate, endDate = packet.endDate } = item;
    return endDate < packet.startDate || startDate > packet.endDate;
  }
  return taskCount === 0;
};

/** Lists the first and the last day of the trip, each with its time field and its doses. */
const listHandoffDays = (packet, tasks) =>
  [
    { timeField: 'departureTime', date: packet.startDate },
    { timeField: 'returnTime', date: packet.endDate },
  ].map((day) => ({
    ...day,
    doses: tasks.filter((task) => isDose(task) && task.date === day.date),
  }));

export const listMissingHandoffTimes = (packet) =>
  listHandoffDays(packet, expandTasks(packet))
    .filter(({ timeField, doses }) => !packet[timeField] && doses.length > 0)
    .map(({ timeField }) => timeField);

/** Lists the dates with a dose that either the owner or the sitter might give. */
export const listAmbiguousDoseDates = (packet, tasks) =>
  removeDuplicates(
    listHandoffDays(packet, tasks)
      .filter(({ timeField, doses }) => doses.some((dose) => !packet[timeField] || !dose.time))
      .map(({ date }) => date),
  );
