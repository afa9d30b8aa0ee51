import { describeDatesBriefly } from '../dateText';
import { getPetName } from '../items';

export const getPetPossessive = (packet, { petId }) => `${getPetName(packet, petId)}’s`;

/** Completes a sentence with a short list of dates. */
export const appendDates = (clause, packet, dates, formatter) => {
  const datesText = describeDatesBriefly(packet, dates, formatter);
  // Some locales end an abbreviated month with a full stop of their own.
  return `${clause} on ${datesText.replace(/\.$/, '')}.`;
};
