import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAndroidBack } from './useAndroidBack';
import { toggleValue } from '../utils/collections';

/** Multi-select over rows. Only rows that are listed count, so a search hides none from an action. */
export const useSelection = (rows) => {
  // null outside multi-select.
  const [ids, setIds] = useState(null);
  const isSelecting = ids !== null;
  const selectedIds = new Set(ids);

  const endSelection = useCallback(() => setIds(null), []);
  const toggleRow = useCallback((id) => setIds((current) => toggleValue(current ?? [], id)), []);

  useAndroidBack(endSelection, isSelecting);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return {
    isSelecting,
    selectedIds,
    selectedRows: rows.filter(({ id }) => selectedIds.has(id)),
    startSelection: () => setIds([]),
    selectAll: () => setIds(rows.map(({ id }) => id)),
    endSelection,
    toggleRow,
  };
};
