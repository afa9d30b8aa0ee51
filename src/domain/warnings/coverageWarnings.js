import { appendDates, getPetPossessive } from './warningText';
import { groupByKey, removeDuplicates, sortByKey } from '../../utils/collections';
import { formatCount, formatList } from '../../utils/text';
import { isDose } from '../schedule';
import { findCoveringSpan, indexVisitSpans } from '../visits';

const MAX_NAMED_ITEMS = 2;
const SUGGESTED_VISIT_MINUTES = 30;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const toTime = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** Suggests a visit that contains time and ends on the same day. */
const suggestVisitTimes = (time) => {
  const endMinutes = Math.min(toMinutes(time) + SUGGESTED_VISIT_MINUTES, LAST_MINUTE_OF_DAY);
  return { start: toTime(endMinutes - SUGGESTED_VISIT_MINUTES), end: toTime(endMinutes) };
};

const listTaskDates = (tasks) => removeDuplicates(tasks.map(({ date }) => date));

const listTaskItems = (tasks, sectionKey) =>
  removeDuplicates(tasks.filter((task) => task.sectionKey === sectionKey).map(({ item }) => item));

/** Names the first medications or, without any, the first meals, and counts the rest. */
const describeItems = (packet, tasks, timeText) => {
  const medications = listTaskItems(tasks, 'medications');
  const feedings = listTaskItems(tasks, 'feedings');
  const hasMedications = medications.length > 0;
  const mainItems = hasMedications ? medications : feedings;

  const parts = mainItems.slice(0, MAX_NAMED_ITEMS).map((item, index) => {
    const itemName = hasMedications ? item.name : item.foodName;
    return `${getPetPossessive(packet, item)} ${index === 0 ? `${timeText} ${itemName}` : itemName}`;
  });
  if (mainItems.length > MAX_NAMED_ITEMS) {
    const noun = hasMedications ? 'more medication' : 'more meal';
    parts.push(formatCount(mainItems.length - MAX_NAMED_ITEMS, noun));
  }
  if (hasMedications && feedings.length > 0) {
    parts.push(formatCount(feedings.length, 'meal'));
  }
  return formatList(parts);
};

const listUncoveredTimeWarnings = (packet, tasks, spansByDate, formatter) => {
  const uncoveredTasks = tasks.filter(
    ({ date, time, sectionKey }) =>
      time && sectionKey !== 'routines' && !findCoveringSpan(spansByDate.get(date) ?? [], time),
  );
  const groupsWithDosesFirst = sortByKey(
    [...groupByKey(uncoveredTasks, ({ time }) => time)],
    ([time, timeTasks]) => `${timeTasks.some(isDose) ? 0 : 1} ${time}`,
  );

  return groupsWithDosesFirst.map(([time, timeTasks]) => {
    const dates = listTaskDates(timeTasks);
    const itemsText = describeItems(packet, timeTasks, formatter.formatTime(time));
    return {
      key: `uncoveredTime:${time}`,
      type: 'uncoveredTime',
      message: appendDates(`No visit covers ${itemsText}`, packet, dates, formatter),
      target: { form: 'visitWindows', initialValues: { dates, ...suggestVisitTimes(time) } },
    };
  });
};

const listUnvisitedDayWarnings = (packet, tasks, spansByDate, formatter) => {
  const dates = listTaskDates(tasks).filter((date) => !spansByDate.has(date));
  if (dates.length === 0) {
    return [];
  }
  return [
    {
      key: 'unvisitedDay',
      type: 'unvisitedDay',
      message: appendDates('Care is due but no visit is planned', packet, dates, formatter),
      target: { form: 'visitWindows', initialValues: { dates } },
    },
  ];
};

export const listCoverageWarnings = (packet, tasks, formatter) => {
  // A packet without visits is for a live-in sitter.
  if (packet.visitWindows.length === 0) {
    return [];
  }
  const spansByDate = indexVisitSpans(packet.visitWindows);
  return [
    ...listUncoveredTimeWarnings(packet, tasks, spansByDate, formatter),
    ...listUnvisitedDayWarnings(packet, tasks, spansByDate, formatter),
  ];
};
