// Wording about when the sitter's responsibility starts and ends.
import { isAsNeeded, listAmbiguousDoseDates } from '../../domain/schedule';
import { describeTripRange, hasTripDates } from '../../domain/trip';
import { formatList } from '../../utils/text';

export const describeTrip = ({ packet, formatter }) =>
  describeTripRange(packet, formatter, { withWeekday: true, withYear: true });

const listHandoffs = ({ startDate, endDate, departureTime, returnTime }) =>
  [
    { action: 'Owner leaves', date: startDate, time: departureTime },
    { action: 'Owner is back', date: endDate, time: returnTime },
  ].filter(({ time }) => time);

export const describeHandoffTimes = ({ packet, formatter }) =>
  listHandoffs(packet).map(({ action, date, time }) => {
    const dateText = date ? ` ${formatter.formatDate(date)}` : '';
    return `${action}${dateText} at ${formatter.formatTime(time)}`;
  });

const askToCheck = (dosesText) =>
  `Check ${dosesText} with the owner, so that none is missed or given twice.`;

export const describeDoseCheck = ({ packet, tasks, formatter }) => {
  if (!hasTripDates(packet)) {
    return packet.medications.every(isAsNeeded)
      ? undefined
      : askToCheck('the first and last day’s doses');
  }
  const dateTexts = listAmbiguousDoseDates(packet, tasks).map((date) => formatter.formatDate(date));
  return dateTexts.length > 0 ? askToCheck(`the doses on ${formatList(dateTexts)}`) : undefined;
};

/** Lists { date, text } for the checklists of the first and the last day. */
export const listDayNotices = ({ packet, tasks, formatter }) => [
  ...listHandoffs(packet).map(({ action, date, time }) => ({
    date,
    text: `${action} at ${formatter.formatTime(time)}`,
  })),
  ...listAmbiguousDoseDates(packet, tasks).map((date) => ({
    date,
    text: askToCheck('today’s doses'),
  })),
];
