import { appendDates, getPetPossessive } from './warningText';
import { groupByKey } from '../../utils/collections';
import { groupDoseSteps } from '../doseSteps';
import { getRecurrence, isNotDue } from '../schedule';
import { isDateInRange, listTripDates } from '../trip';

const describeMedication = (packet, medication) =>
  `${getPetPossessive(packet, medication)} ${medication.name}`;

const createWarning = (type, medication, message) => ({
  key: `${type}:${medication.id}`,
  type,
  message,
  target: { form: 'medications', itemId: medication.id },
});

const hasDateRange = ({ startDate, endDate }) => Boolean(startDate || endDate);

/**
 * Compares two doses of one date. Undated records at different times are a split dose, such as 2
 * units in the morning and 3 at night, whereas the steps of a taper never share a day.
 */
const doDosesConflict = (first, second) =>
  first.item !== second.item &&
  (first.time === second.time || hasDateRange(first.item) || hasDateRange(second.item));

const listConflictingDoses = (doses) =>
  [...groupByKey(doses, ({ date }) => date).values()].flatMap((dayDoses) =>
    dayDoses.filter((dose) => dayDoses.some((other) => doDosesConflict(dose, other))),
  );

export const listDoubleDoseWarnings = (packet, tasksByItem, formatter) =>
  groupDoseSteps(packet.medications)
    .filter((steps) => steps.length > 1)
    .map((steps) => listConflictingDoses(steps.flatMap((step) => tasksByItem.get(step) ?? [])))
    .filter((doses) => doses.length > 0)
    .map((doses) => {
      const medication = doses[0].item;
      const clause = `${describeMedication(packet, medication)} is listed more than once`;
      const dates = doses.map(({ date }) => date);
      return createWarning('doubleDose', medication, appendDates(clause, packet, dates, formatter));
    });

const isBetweenSteps = (date, steps) =>
  steps.some(({ endDate }) => endDate < date) &&
  steps.some(({ startDate }) => startDate > date) &&
  !steps.some((step) => isDateInRange(date, step));

export const listStepGapWarnings = (packet, formatter) =>
  groupDoseSteps(packet.medications)
    .filter((steps) => steps.length > 1)
    .flatMap((steps) => {
      const dates = listTripDates(packet).filter((date) => isBetweenSteps(date, steps));
      if (dates.length === 0) {
        return [];
      }
      const nextStep = steps.find(({ startDate }) => startDate > dates[0]);
      const clause = `${describeMedication(packet, nextStep)} has a gap between its dose steps`;
      return [createWarning('stepGap', nextStep, appendDates(clause, packet, dates, formatter))];
    });

/** Warns of each medication that the sitter would never be asked to give. */
export const listInactiveMedicationWarnings = (packet, tasksByItem) =>
  packet.medications.flatMap((medication) => {
    const subject = describeMedication(packet, medication);
    if (!getRecurrence('medications', medication)) {
      return [createWarning('unscheduledMedication', medication, `${subject} has no schedule.`)];
    }
    if (isNotDue(packet, 'medications', medication, tasksByItem.get(medication)?.length ?? 0)) {
      return [
        createWarning('medicationNotDue', medication, `${subject} is not due during this trip.`),
      ];
    }
    return [];
  });
