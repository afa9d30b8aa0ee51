import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

// Two contexts, so that a component that only shows messages does not render again for each one.
const SnackbarContext = createContext();
const ShowSnackbarContext = createContext();

export const SnackbarProvider = ({ children }) => {
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const duration = snackbar.isError || snackbar.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setSnackbar(null), duration);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </ShowSnackbarContext>
  );
};

export const useCurrentSnackbar = () => useRequiredContext(SnackbarContext, 'SnackbarProvider');

/** Returns showSnackbar({ message, isError, onUndo }). Passing null hides the current message. */
export const useShowSnackbar = () => useRequiredContext(ShowSnackbarContext, 'SnackbarProvider');
