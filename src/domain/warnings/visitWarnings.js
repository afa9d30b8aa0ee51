import { appendDates } from './warningText';
import { groupByKey } from '../../utils/collections';
import {
  describeVisitTimes,
  doVisitsOverlap,
  getVisitEnd,
  isVisitOutsideTrip,
  sortVisits,
} from '../visits';

/** Pairs each visit with the earlier visit that ends last, if the two overlap. */
const listOverlaps = (sortedVisits) => {
  const overlaps = [];
  let [earlierVisit] = sortedVisits;
  for (const visit of sortedVisits.slice(1)) {
    if (doVisitsOverlap(earlierVisit, visit)) {
      overlaps.push({ visit, earlierVisit });
    }
    if (getVisitEnd(visit) > getVisitEnd(earlierVisit)) {
      earlierVisit = visit;
    }
  }
  return overlaps;
};

/** Merges findings with an equal clause, so that a repeating visit gets one warning. */
const mergeFindings = (packet, findings, formatter) =>
  [...groupByKey(findings, ({ clause }) => clause).values()].map((group) => {
    const [{ type, clause, visit: firstVisit }] = group;
    const dates = group.map(({ visit }) => visit.date);
    return {
      key: `${type}:${firstVisit.id}`,
      type,
      message: appendDates(clause, packet, dates, formatter),
      target: { form: 'visitWindows', itemId: firstVisit.id },
    };
  });

export const listVisitWarnings = (packet, formatter) => {
  const visits = sortVisits(packet.visitWindows);
  const describeVisit = (visit) => `${describeVisitTimes(visit, formatter)} visit`;

  const outsideFindings = visits
    .filter((visit) => isVisitOutsideTrip(packet, visit))
    .map((visit) => ({
      type: 'visitOutsideTrip',
      clause: `The ${describeVisit(visit)} falls outside your trip`,
      visit,
    }));
  const overlapFindings = listOverlaps(visits).map(({ visit, earlierVisit }) => ({
    type: 'overlappingVisits',
    clause: `The ${describeVisit(visit)} overlaps the ${describeVisit(earlierVisit)}`,
    visit,
  }));
  return mergeFindings(packet, [...outsideFindings, ...overlapFindings], formatter);
};
