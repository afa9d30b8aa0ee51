import { describeDate } from './dateText';
import { getItemTimes, getRecurrence, isAsNeeded } from './schedule';
import { removeDuplicates } from '../utils/collections';
import { formatList } from '../utils/text';

export const ANY_TIME_TEXT = 'Any time';
export const NOT_DUE_TEXT = 'Not due during this trip';
const NO_SCHEDULE_TEXT = 'No schedule given. Ask the owner.';

const describeWeekdays = (weekdays, formatter) => {
  const sortedWeekdays = removeDuplicates(weekdays).sort();
  const width = sortedWeekdays.length === 1 ? 'long' : 'short';
  return formatList(sortedWeekdays.map((weekday) => formatter.formatWeekday(weekday, width)));
};

const describeRecurrence = (packet, recurrence, formatter) => {
  switch (recurrence.type) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return `Every ${describeWeekdays(recurrence.weekdays, formatter)}`;
    case 'interval': {
      const firstDateText = describeDate(packet, recurrence.firstDueDate, formatter);
      return `Every ${recurrence.intervalDays} days, starting ${firstDateText}`;
    }
    case 'once':
      return `Once, on ${describeDate(packet, recurrence.dueDate, formatter, { withWeekday: true })}`;
    case 'asNeeded':
      return 'As needed';
    default:
      throw new Error(`Unsupported recurrence.type ${recurrence.type}`);
  }
};

const describeDateBounds = (packet, { startDate, endDate }, formatter) =>
  [
    startDate && `from ${describeDate(packet, startDate, formatter)}`,
    endDate && `until ${describeDate(packet, endDate, formatter)}`,
  ]
    .filter(Boolean)
    .join(' ');

const describeTimes = (item, formatter) =>
  getItemTimes(item).map(formatter.formatTime).join(', ') || ANY_TIME_TEXT;

/** States an item's schedule in words. timesText is undefined if the item is never scheduled. */
export const describeSchedule = (packet, sectionKey, item, formatter) => {
  const recurrence = getRecurrence(sectionKey, item);
  if (!recurrence) {
    return { timesText: undefined, recurrenceText: NO_SCHEDULE_TEXT };
  }
  const frequencyText = describeRecurrence(packet, recurrence, formatter);
  const boundsText = describeDateBounds(packet, item, formatter);
  return {
    timesText: isAsNeeded(item) ? undefined : describeTimes(item, formatter),
    recurrenceText: boundsText ? `${frequencyText}, ${boundsText}` : frequencyText,
  };
};
