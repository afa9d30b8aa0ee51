// A taper is several records of one pet's medication with adjoining date ranges: its dose steps.
import { addCalendarDays } from '../utils/calendar';
import { groupByKey, sortByKey } from '../utils/collections';

const getMedicationKey = ({ petId, name }) =>
  `${petId}|${name.normalize('NFKC').toLowerCase().replace(/\s/g, '')}`;

/** Groups the records of each pet's medication, earliest step first. */
export const groupDoseSteps = (medications) =>
  [...groupByKey(medications, getMedicationKey).values()].map((steps) =>
    sortByKey(steps, ({ startDate }) => startDate ?? ''),
  );

/** Orders medications for display, with the steps of each taper together. */
export const sortMedications = (medications) => groupDoseSteps(medications).flat();

/** Suggests the day after medication ends or, if it has no end, after its first day on the trip. */
export const suggestNextStepDate = (packet, medication) => {
  const firstDate = [packet.startDate, medication.startDate].filter(Boolean).sort().at(-1);
  const precedingDate = medication.endDate ?? firstDate;
  return precedingDate && addCalendarDays(precedingDate, 1);
};

/** Ends previousMedication on the day before nextStartDate, unless it already ends earlier. */
export const closeDoseStep = (previousMedication, nextStartDate) => {
  const { endDate } = previousMedication;
  return endDate && endDate < nextStartDate
    ? previousMedication
    : { ...previousMedication, endDate: addCalendarDays(nextStartDate, -1) };
};

const listSameMedicationSteps = ({ medications }, step) =>
  medications.filter((other) => getMedicationKey(other) === getMedicationKey(step));

export const hasLaterStep = (packet, step) =>
  Boolean(step.endDate) &&
  listSameMedicationSteps(packet, step).some(({ startDate }) => startDate > step.endDate);

/** Returns the step that ends on the day before step starts. Of a split dose, its times must match. */
export const findPreviousStep = (packet, step) => {
  if (!step.startDate) {
    return undefined;
  }
  const previousDate = addCalendarDays(step.startDate, -1);
  const candidates = listSameMedicationSteps(packet, step).filter(
    ({ endDate }) => endDate === previousDate,
  );
  return candidates.length > 1
    ? candidates.find(({ times }) => times.join() === step.times.join())
    : candidates[0];
};
