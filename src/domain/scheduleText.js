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

const describeFrequency = (packet, recurrence, formatter) => {
  switch (recurrence.type) {
    case 'daily':
      return 'Every day';
    case 'weekly':
      return `Every ${describeWeekdays(recurrence.weekdays, formatter)}`;
    case 'interval':
      return `Every ${recurrence.intervalDays} days`;
    case 'once':
      return `Once, on ${describeDate(packet, recurrence.dueDate, formatter, { withWeekday: true })}`;
    case 'asNeeded':
      return 'As needed';
    default:
      throw new Error(`Unsupported recurrence.type ${recurrence.type}`);
  }
};

/**
 * States an item's schedule as lists of short phrases, between which a line may break:
 * { timePhrases: ['7:00 AM', '7:00 PM'], recurrencePhrases: ['Every day', 'until Mar 13'] }.
 */
export const listSchedulePhrases = (packet, sectionKey, item, formatter) => {
  const recurrence = getRecurrence(sectionKey, item);
  if (!recurrence) {
    return { timePhrases: [], recurrencePhrases: [NO_SCHEDULE_TEXT] };
  }

  const describeBound = (word, date) => date && `${word} ${describeDate(packet, date, formatter)}`;
  const recurrencePhrases = [
    describeFrequency(packet, recurrence, formatter),
    describeBound('starting', recurrence.firstDueDate),
    describeBound('from', item.startDate),
    describeBound('until', item.endDate),
  ].filter(Boolean);

  if (isAsNeeded(item)) {
    return { timePhrases: [], recurrencePhrases };
  }
  const times = getItemTimes(item);
  return {
    timePhrases: times.length > 0 ? times.map(formatter.formatTime) : [ANY_TIME_TEXT],
    recurrencePhrases,
  };
};

/** States an item's schedule in words. timesText is undefined if the item is never scheduled. */
export const describeSchedule = (packet, sectionKey, item, formatter) => {
  const phrases = listSchedulePhrases(packet, sectionKey, item, formatter);
  return {
    timesText: phrases.timePhrases.join(', ') || undefined,
    recurrenceText: phrases.recurrencePhrases.join(', '),
  };
};
