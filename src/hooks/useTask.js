import { useRef, useState } from 'react';

import { useShowSnackbar } from '../context/SnackbarContext';
import { StorageFullError } from '../storage/errors';

const getSaveErrorMessage = (error) =>
  error instanceof StorageFullError
    ? 'Couldn’t save: your storage is full. Free up some space and try again.'
    : 'Couldn’t save. Nothing was changed, so please try again.';

/** Runs one asynchronous task at a time, so a double tap acts once, and shows any failure. */
export const useTask = (getErrorMessage = getSaveErrorMessage) => {
  const showSnackbar = useShowSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before isRunning has rendered.
  const isLockedRef = useRef(false);

  const runTask = async (task) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error), isError: true });
    } finally {
      isLockedRef.current = false;
      setIsRunning(false);
    }
  };

  return { runTask, isRunning };
};
