// The entries of routines, feedings and medications.
import { removeEmptyParagraphs } from './paragraphs';
import { sortMedications } from '../../domain/doseSteps';
import { isAsNeeded, isNotDue, sortRoutines } from '../../domain/schedule';
import { describeSchedule, listSchedulePhrases, NOT_DUE_TEXT } from '../../domain/scheduleText';
import { groupByKey, removeDuplicates } from '../../utils/collections';
import { formatList, joinDetails } from '../../utils/text';
import { CARE_SECTION_KEYS } from '../../validation/items';

/** Returns the fields that identify an item, in its entry and on each of its checklist rows. */
export const describeCareItem = (sectionKey, item, petNames) => {
  const label = item.petId ? petNames.get(item.petId) : 'Household';
  switch (sectionKey) {
    case 'medications':
      return {
        label,
        title: item.name,
        amount: item.dose,
        badge: item.withFood && 'With food',
        isMedication: true,
      };
    case 'feedings':
      return { label, title: item.foodName, amount: item.amount };
    default:
      return { label, title: item.label };
  }
};

const getInstructions = ({ instructions, notes }) => instructions ?? notes;

/** The reminder on a checklist row or a log, which has no room for the instructions themselves. */
export const describeReminder = (item) =>
  joinDetails([item.withFood && 'with food', getInstructions(item) && 'see instructions']);

const describeFirstAndLastDose = (doses, formatter) => {
  const describeDose = ({ date, time }) =>
    time
      ? `${formatter.formatDate(date)}, ${formatter.formatTime(time)}`
      : formatter.formatDate(date);

  if (doses.length < 2) {
    return doses.map((dose) => `Only dose ${describeDose(dose)}`);
  }
  return [`First dose ${describeDose(doses[0])}`, `Last dose ${describeDose(doses.at(-1))}`];
};

const describeDueDates = (tasks, formatter) =>
  formatList(
    removeDuplicates(tasks.map(({ date }) => date)).map((date) => formatter.formatDate(date)),
  );

const buildScheduleFields = ({ packet, formatter }, sectionKey, item, itemTasks) => {
  const { timePhrases, recurrencePhrases } = listSchedulePhrases(
    packet,
    sectionKey,
    item,
    formatter,
  );
  if (isNotDue(packet, sectionKey, item, itemTasks.length)) {
    return {
      headline: [NOT_DUE_TEXT],
      lines: [timePhrases.join(', '), recurrencePhrases.join(', ')].filter(Boolean),
    };
  }
  if (timePhrases.length === 0) {
    return { headline: recurrencePhrases };
  }
  // The recurrence of a 'once' item already gives its only date.
  const showsDoseDates = sectionKey === 'medications' && item.recurrence?.type !== 'once';
  return {
    headline: timePhrases,
    subheadline: recurrencePhrases,
    lines: showsDoseDates ? describeFirstAndLastDose(itemTasks, formatter) : [],
  };
};

const buildCareEntry = (context, sectionKey, item, itemTasks) => {
  const isInterval = item.recurrence?.type === 'interval';
  return {
    ...describeCareItem(sectionKey, item, context.petNames),
    ...buildScheduleFields(context, sectionKey, item, itemTasks),
    paragraphs: removeEmptyParagraphs([
      {
        label: 'Due on',
        text: isInterval && describeDueDates(itemTasks, context.formatter),
      },
      { text: getInstructions(item) },
      { label: 'Storage', text: item.storage, isSecondary: true },
      {
        label: 'Prescriber',
        text: item.prescriberRef,
        isSecondary: true,
        basicOnlyName: 'prescribers',
      },
    ]),
  };
};

export const buildCareEntries = (context) => {
  const { packet, tasks } = context;
  const tasksByItem = groupByKey(tasks, ({ item }) => item);
  const buildEntries = (sectionKey, items) =>
    items.map((item) => buildCareEntry(context, sectionKey, item, tasksByItem.get(item) ?? []));

  return {
    routines: buildEntries('routines', sortRoutines(packet.routines)),
    feedings: buildEntries('feedings', packet.feedings),
    medications: buildEntries('medications', sortMedications(packet.medications)),
  };
};

/** Lists the as-needed items that the sitter may use during the trip. */
export const buildAsNeededLogs = ({ packet, formatter, petNames }) =>
  CARE_SECTION_KEYS.flatMap((sectionKey) =>
    packet[sectionKey]
      .filter((item) => isAsNeeded(item) && !isNotDue(packet, sectionKey, item, 0))
      .map((item) => ({
        ...describeCareItem(sectionKey, item, petNames),
        reminder: joinDetails([
          describeSchedule(packet, sectionKey, item, formatter).recurrenceText,
          describeReminder(item),
        ]),
      })),
  );
