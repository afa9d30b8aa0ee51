import { describeDateRuns, groupConsecutiveDates } from '../dateText';

const MAX_LISTED_DATE_RUNS = 4;

export const getPetPossessive = (packet, { petId }) =>
  `${packet.pets.find(({ id }) => id === petId).name}’s`;

/** Completes a sentence with a short list of dates. */
export const appendDates = (clause, packet, dates, formatter) => {
  const datesText = describeDateRuns(packet, groupConsecutiveDates(dates), formatter, {
    maxRunCount: MAX_LISTED_DATE_RUNS,
  });
  // Some locales end an abbreviated month with a full stop of their own.
  return `${clause} on ${datesText.replace(/\.$/, '')}.`;
};
