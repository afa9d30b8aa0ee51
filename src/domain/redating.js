import { addCalendarDays, countDaysBetween } from '../utils/calendar';
import { CARE_SECTION_KEYS } from '../validation/items';

const hasDatedSchedule = ({ startDate, endDate, recurrence }) =>
  Boolean(startDate || endDate || recurrence?.firstDueDate || recurrence?.dueDate);

export const listDatedItems = (packet) =>
  CARE_SECTION_KEYS.flatMap((sectionKey) =>
    packet[sectionKey].filter(hasDatedSchedule).map((item) => ({ sectionKey, item })),
  );

const moveVisits = (visitWindows, dayCount) =>
  visitWindows.map((visit) => ({ ...visit, date: addCalendarDays(visit.date, dayCount) }));

/** Gives packet new trip dates. Dates in a schedule never move: that would restart a finished course. */
export const redatePacket = (packet, { startDate, endDate, shouldMoveVisits }) => ({
  ...packet,
  startDate,
  endDate,
  visitWindows:
    shouldMoveVisits && packet.startDate && startDate
      ? moveVisits(packet.visitWindows, countDaysBetween(packet.startDate, startDate))
      : packet.visitWindows,
});
