import { getItemTimes } from './schedule';
import { groupByKey, sortByKey } from '../utils/collections';
import { CARE_SECTION_KEYS } from '../validation/items';

const MAX_SUGGESTIONS = 6;

/** Lists the times that the packet uses most, in clock order. */
export const listSuggestedTimes = (packet) => {
  const careTimes = CARE_SECTION_KEYS.flatMap((sectionKey) => packet[sectionKey]).flatMap(
    getItemTimes,
  );
  // A repeating visit counts once, or its times would crowd out those of meals and doses.
  const visitTimes = new Set(packet.visitWindows.flatMap(({ start, end }) => [start, end]));
  const groups = [...groupByKey([...careTimes, ...visitTimes], (time) => time).values()];

  return sortByKey(groups, (group) => -group.length)
    .slice(0, MAX_SUGGESTIONS)
    .map(([time]) => time)
    .sort();
};
