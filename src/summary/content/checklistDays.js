// A day is { title, progressText, notices, groups }, and a group is { heading, note, rows }.
import { describeCareItem, describeReminder } from './careEntries';
import { listDayNotices } from './handoffText';
import { ANY_TIME_TEXT } from '../../domain/scheduleText';
import { listTripDates } from '../../domain/trip';
import { describeVisitTimes, findCoveringSpan, indexVisitSpans } from '../../domain/visits';
import { groupByKey } from '../../utils/collections';

const UNCOVERED_HEADING = 'No visit planned at this time';

const buildRow = (task, { formatter, petNames }) => ({
  ...describeCareItem(task.sectionKey, task.item, petNames),
  timeText: task.time && formatter.formatTime(task.time),
  reminder: describeReminder(task.item),
});

/** An overnight visit's own tasks are listed once, on the evening when it starts. */
const describeSpan = ({ visit, date, end }, formatter) =>
  date === visit.date
    ? { heading: `Visit ${describeVisitTimes(visit, formatter)}`, note: visit.tasks }
    : { heading: `Overnight visit, until ${formatter.formatTime(end)}` };

/** Returns each span as a group, with the tasks that fall in the gaps as groups between them. */
const groupTasksByVisit = (timedTasks, spans, formatter) => {
  const tasksBySpan = groupByKey(timedTasks, ({ time }) => findCoveringSpan(spans, time));
  const tasksByGapIndex = groupByKey(
    tasksBySpan.get(undefined) ?? [],
    ({ time }) => spans.filter(({ start }) => start < time).length,
  );
  const listGapGroups = (gapIndex) =>
    tasksByGapIndex.has(gapIndex)
      ? [{ heading: UNCOVERED_HEADING, isUncovered: true, tasks: tasksByGapIndex.get(gapIndex) }]
      : [];

  return [
    ...listGapGroups(0),
    ...spans.flatMap((span, spanIndex) => [
      { ...describeSpan(span, formatter), tasks: tasksBySpan.get(span) ?? [] },
      ...listGapGroups(spanIndex + 1),
    ]),
  ];
};

const buildGroups = (dayTasks, spans, context) => {
  const timedTasks = dayTasks.filter(({ time }) => time);
  const untimedTasks = dayTasks.filter(({ time }) => !time);
  const hasLiveInSitter = context.packet.visitWindows.length === 0;

  const groups = hasLiveInSitter ? [] : groupTasksByVisit(timedTasks, spans, context.formatter);
  if (hasLiveInSitter && timedTasks.length > 0) {
    groups.push({ tasks: timedTasks });
  }
  if (untimedTasks.length > 0) {
    groups.push({ heading: ANY_TIME_TEXT, tasks: untimedTasks });
  }
  if (groups.length === 0) {
    groups.push({ heading: 'Nothing is due today', tasks: [] });
  }
  return groups.map(({ tasks, ...group }) => ({
    ...group,
    rows: tasks.map((task) => buildRow(task, context)),
  }));
};

export const buildChecklistDays = (context) => {
  const { packet, tasks, formatter } = context;
  const tripDates = listTripDates(packet);
  const tasksByDate = groupByKey(tasks, ({ date }) => date);
  const spansByDate = indexVisitSpans(packet.visitWindows);
  const notices = listDayNotices(context);

  return tripDates.map((date, dayIndex) => ({
    title: formatter.formatLongDate(date),
    progressText: `Day ${dayIndex + 1} of ${tripDates.length}`,
    notices: notices.filter((notice) => notice.date === date).map(({ text }) => text),
    groups: buildGroups(tasksByDate.get(date) ?? [], spansByDate.get(date) ?? [], context),
  }));
};
