import { createContext, useEffect, useId, useMemo, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';

const SheetStackContext = createContext();

/** Tracks the open sheets, so that screen readers reach only the topmost layer. */
export const SheetStackProvider = ({ children }) => {
  const [sheetIds, setSheetIds] = useState([]);
  const value = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return <SheetStackContext value={value}>{children}</SheetStackContext>;
};

const useSheetStack = () => useRequiredContext(SheetStackContext, 'SheetStackProvider');

export const useHasOpenSheet = () => useSheetStack().sheetIds.length > 0;

/** Keeps the calling sheet on the stack while it is mounted, and returns whether it is on top. */
export const useSheetStackEntry = () => {
  const { sheetIds, setSheetIds } = useSheetStack();
  const sheetId = useId();

  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return { isTopmost: sheetIds.at(-1) === sheetId };
};
