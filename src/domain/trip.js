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

/** 'Mar 12 – 21', 'From Mar 12' or 'Until Mar 21'; undefined without dates. */
export const describeTripRange = ({ startDate, endDate }, formatter, dateOptions) => {
  if (startDate && endDate) {
    return formatter.formatDateRange(startDate, endDate, dateOptions);
  }
  if (startDate) {
    return `From ${formatter.formatDate(startDate, dateOptions)}`;
  }
  return endDate && `Until ${formatter.formatDate(endDate, dateOptions)}`;
};

export const describeTripDates = (packet, formatter, today) => {
  const currentYear = today.slice(0, 'yyyy'.length);
  const withYear = [packet.startDate, packet.endDate].some(
    (date) => date && !date.startsWith(currentYear),
  );
  return joinDetails([
    describeTripRange(packet, formatter, { withYear }) ?? 'No dates yet',
    hasTripDates(packet) && formatCount(countTripDays(packet), 'day'),
  ]);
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
