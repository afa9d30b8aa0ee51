import { describeDatesBriefly } from './dateText';
import { isAsNeeded, isNotDue, listItemTasks } from './schedule';
import { NOT_DUE_TEXT } from './scheduleText';
import { hasTripDates } from './trip';
import { formatCount } from '../utils/text';

const TASK_NOUNS = { routines: 'time', feedings: 'meal', medications: 'dose' };

/** Says how often item falls due, such as '20 doses on this trip'. */
export const describeTaskCount = (packet, sectionKey, item, formatter) => {
  const tasks = listItemTasks(packet, sectionKey, item);
  if (isNotDue(packet, sectionKey, item, tasks.length)) {
    return NOT_DUE_TEXT;
  }
  if (isAsNeeded(item)) {
    return 'Never scheduled. Your instructions say when it’s needed.';
  }
  if (!hasTripDates(packet)) {
    return 'Add trip dates to see when this is due.';
  }

  const countText = `${formatCount(tasks.length, TASK_NOUNS[sectionKey])} on this trip`;
  if (item.recurrence?.type !== 'interval') {
    return countText;
  }
  const dates = tasks.map(({ date }) => date);
  return `${countText}: ${describeDatesBriefly(packet, dates, formatter)}`;
};
