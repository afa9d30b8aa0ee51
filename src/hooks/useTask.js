import { useRef, useState } from 'react';

import { useShowSnackbar } from '../context/SnackbarContext';
import { ActiveLimitError } from '../domain/tier';
import { StorageFullError } from '../storage/errors';

const getSaveErrorMessage = (error) => {
  if (error instanceof StorageFullError) {
    return 'Couldn’t save: your storage is full. Free up some space and try again.';
  }
  if (error instanceof ActiveLimitError) {
    return 'Couldn’t save: you have too many active packets. Archive one first.';
  }
  return 'Couldn’t save. Nothing was changed, so please try again.';
};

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
