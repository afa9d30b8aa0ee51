import { isVisitOutsideTrip, sortVisits } from './visits';
import { addCalendarDays, countDaysBetween } from '../utils/calendar';
import { CARE_SECTION_KEYS } from '../validation/items';

const hasDatedSchedule = ({ startDate, endDate, recurrence }) =>
  Boolean(startDate || endDate || recurrence?.firstDueDate || recurrence?.dueDate);

export const listDatedItems = (packet) =>
  CARE_SECTION_KEYS.flatMap((sectionKey) =>
    packet[sectionKey].filter(hasDatedSchedule).map((item) => ({ sectionKey, item })),
  );

/** Tells whether a packet that just got its dates has schedules for the owner to confirm. */
export const needsScheduleReview = (packet) =>
  Boolean(packet.startDate) && listDatedItems(packet).length > 0;

/** Returns the days by which the packet's visits would move to the new trip dates. */
export const getVisitShift = ({ startDate, visitWindows }, newTrip) => {
  // An undated packet's visits are kept, unless all of them belong to another trip.
  const areVisitsElsewhere = visitWindows.every((visit) => isVisitOutsideTrip(newTrip, visit));
  const previousStartDate = startDate ?? (areVisitsElsewhere && sortVisits(visitWindows)[0]?.date);
  return previousStartDate && newTrip.startDate
    ? countDaysBetween(previousStartDate, newTrip.startDate)
    : 0;
};

const moveVisits = (visits, dayCount) =>
  dayCount === 0
    ? visits
    : visits.map((visit) => ({ ...visit, date: addCalendarDays(visit.date, dayCount) }));

/** Gives packet new trip dates. Dates in a schedule never move: that would restart a finished course. */
export const redatePacket = (
  packet,
  { startDate, endDate, shouldMoveVisits, shouldDeleteOutsideVisits },
) => {
  const dayCount = shouldMoveVisits ? getVisitShift(packet, { startDate, endDate }) : 0;
  const visitWindows = moveVisits(packet.visitWindows, dayCount).filter(
    (visit) => !(shouldDeleteOutsideVisits && isVisitOutsideTrip({ startDate, endDate }, visit)),
  );
  return { ...packet, startDate, endDate, visitWindows };
};
