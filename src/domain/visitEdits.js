// Turns the visit form's values into ordinary visit windows.
import { upsertItems } from './items';
import { listTripDates } from './trip';
import { doVisitsOverlap, getVisitKey, indexVisitSpans } from './visits';
import { getIsoWeekday } from '../utils/calendar';
import { removeDuplicates } from '../utils/collections';

const pickVisitDetails = ({ start, end, endsNextDay, tasks }) => ({
  start,
  end,
  endsNextDay,
  tasks,
});

const listNewVisitDates = (packet, { scope, date, weekdays, endsNextDay }, suggestedDates) => {
  if (scope === 'oneDate') {
    return date ? [date] : [];
  }
  if (scope === 'suggestedDates') {
    return suggestedDates;
  }
  // The owner is home again on the night of the last day.
  const tripDates = listTripDates(packet).slice(0, endsNextDay ? -1 : undefined);
  return scope === 'weekdays'
    ? tripDates.filter((tripDate) => weekdays.includes(getIsoWeekday(tripDate)))
    : tripDates;
};

/** Lists the visits, still without ids, that the values of an add form describe. */
export const listNewVisits = (packet, values, suggestedDates) =>
  listNewVisitDates(packet, values, suggestedDates).map((date) => ({
    date,
    ...pickVisitDetails(values),
  }));

/** Adds each of visits, except on a date that already has an identical one. */
export const addVisits = (packet, visits, createId) => {
  const getDatedKey = (visit) => `${visit.date}|${getVisitKey(visit)}`;
  const existingKeys = new Set(packet.visitWindows.map(getDatedKey));
  const addedVisits = visits
    .filter((visit) => !existingKeys.has(getDatedKey(visit)))
    .map((visit) => ({ id: createId(), ...visit }));
  return upsertItems(packet, 'visitWindows', addedVisits);
};

/** Lists the packet's visits that differ from visit at most in their id and date. */
export const listIdenticalVisits = (packet, visit) => {
  const visitKey = getVisitKey(visit);
  return packet.visitWindows.filter((other) => getVisitKey(other) === visitKey);
};

/** Lists visit, or all its identical visits, as the values of an edit form would leave them. */
export const listEditedVisits = (packet, visit, values) => {
  const details = pickVisitDetails(values);
  if (values.scope === 'identicalVisits') {
    return listIdenticalVisits(packet, visit).map((other) => ({ ...other, ...details }));
  }
  return values.date ? [{ id: visit.id, date: values.date, ...details }] : [];
};

/** Lists those of visits that overlap one of the packet's other visits. */
export const listOverlappingVisits = (packet, visits) => {
  const visitIds = new Set(visits.map(({ id }) => id));
  const otherSpansByDate = indexVisitSpans(
    packet.visitWindows.filter(({ id }) => !visitIds.has(id)),
  );
  const overlappingSpans = [...indexVisitSpans(visits).values()]
    .flat()
    .filter(({ date, visit }) =>
      otherSpansByDate.get(date)?.some((other) => doVisitsOverlap(visit, other.visit)),
    );
  return removeDuplicates(overlappingSpans.map(({ visit }) => visit));
};
