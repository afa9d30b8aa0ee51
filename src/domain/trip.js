import { countDaysBetween, listDates } from '../utils/calendar';
import { formatCount, joinDetails } from '../utils/text';

export const hasTripDates = ({ startDate, endDate }) => Boolean(startDate && endDate);

/** Both bounds are inclusive, and an absent bound is open. */
export const isDateInRange = (date, { startDate, endDate }) =>
  (!startDate || date >= startDate) && (!endDate || date <= endDate);

export const countTripDays = (packet) =>
  hasTripDates(packet) ? countDaysBetween(packet.startDate, packet.endDate) + 1 : 0;

export const listTripDates = (packet) =>
  hasTripDates(packet) ? listDates(packet.startDate, packet.endDate) : [];

export const hasTripEnded = ({ endDate }, today) => Boolean(endDate) && endDate < today;

export const describeTripDates = (packet, formatter, today) => {
  const { startDate, endDate } = packet;
  const currentYear = today.slice(0, 'yyyy'.length);
  const withYear = [startDate, endDate].some((date) => date && !date.startsWith(currentYear));

  if (hasTripDates(packet)) {
    return joinDetails([
      formatter.formatDateRange(startDate, endDate, { withYear }),
      formatCount(countTripDays(packet), 'day'),
    ]);
  }
  if (startDate) {
    return `From ${formatter.formatDate(startDate, { withYear })}`;
  }
  return endDate ? `Until ${formatter.formatDate(endDate, { withYear })}` : 'No dates yet';
};

export const describeTripProgress = (packet, today) => {
  if (hasTripEnded(packet, today)) {
    return 'Trip ended';
  }
  if (!packet.startDate) {
    return undefined;
  }
  const daysUntilStart = countDaysBetween(today, packet.startDate);
  if (daysUntilStart > 0) {
    return daysUntilStart === 1 ? 'Tomorrow' : `In ${daysUntilStart} days`;
  }
  return packet.endDate ? `Day ${1 - daysUntilStart} of ${countTripDays(packet)}` : undefined;
};
