import { useCallback, useSyncExternalStore } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { useStores } from '../context/StoresContext';

export const usePhotoUri = (photoPath) => {
  const { store } = useStores();
  // A restore moves every photo to a new directory.
  const directoryPath = useSyncExternalStore(store.subscribe, () => store.getState().directoryPath);
  const loadUri = useCallback(
    () => store.getPhotoUri(photoPath, directoryPath),
    [store, photoPath, directoryPath],
  );
  return useAsyncValue(loadUri).value;
};
