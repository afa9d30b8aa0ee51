import { useMemo } from 'react';

import { useLocale } from '../context/LocaleContext';
import { usePacketQuery } from '../context/PacketQueryContext';
import { usePacketRows } from '../context/StoresContext';
import { filterRows } from '../domain/filters';
import { sortPacketRows } from '../domain/packetOrder';
import { searchRows } from '../domain/search';
import { isActive } from '../domain/status';

/** Returns one tab's rows that match the search and filters, and the other tab's match count. */
export const usePacketList = (isArchivedTab) => {
  const allRows = usePacketRows();
  const { query, filters } = usePacketQuery();
  const { today } = useLocale();

  return useMemo(() => {
    const isOnTab = (row) => isActive(row) !== isArchivedTab;
    const matches = filterRows(searchRows(allRows, query), filters);
    const rows = sortPacketRows(matches.filter(isOnTab), today);
    return {
      rows,
      otherTabMatchCount: matches.length - rows.length,
      hasPackets: allRows.length > 0,
    };
  }, [allRows, isArchivedTab, query, filters, today]);
};
