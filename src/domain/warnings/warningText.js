import { describeDateRuns, groupConsecutiveDates } from '../dateText';
import { getPetName } from '../items';

const MAX_LISTED_DATE_RUNS = 4;

export const getPetPossessive = (packet, { petId }) => `${getPetName(packet, petId)}’s`;

/** Completes a sentence with a short list of dates. */
export const appendDates = (clause, packet, dates, formatter) => {
  const datesText = describeDateRuns(packet, groupConsecutiveDates(dates), formatter, {
    maxRunCount: MAX_LISTED_DATE_RUNS,
  });
  // Some locales end an abbreviated month with a full stop of their own.
  return `${clause} on ${datesText.replace(/\.$/, '')}.`;
};
