import { useCallback } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { useStores } from '../context/StoresContext';

export const usePhotoUri = (photoPath) => {
  const { store } = useStores();
  return useAsyncValue(useCallback(() => store.getPhotoUri(photoPath), [store, photoPath])).value;
};
