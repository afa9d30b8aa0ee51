import { isPastPacket } from './packetState';
import { sortByKey } from '../utils/collections';

/** Orders rows for a list: current and coming trips by date, undated packets, then latest first. */
export const sortPacketRows = (rows, today) => {
  const isPast = (row) => isPastPacket(row, today);
  const sortLatestFirst = (someRows) =>
    sortByKey(someRows, (row) => row.startDate ?? row.updatedAt).reverse();

  const openRows = rows.filter((row) => !isPast(row));
  return [
    ...sortByKey(
      openRows.filter((row) => row.startDate),
      (row) => row.startDate,
    ),
    ...sortLatestFirst(openRows.filter((row) => !row.startDate)),
    ...sortLatestFirst(rows.filter(isPast)),
  ];
};
