import { useCallback } from 'react';

import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import { buildSummary, loadPhotos } from '../summary';

/** Returns a memoised loadSummary(), the one source of what Preview shows and Export shares. */
export const useLoadSummary = (packet, includeSensitive) => {
  const { clock } = useServices();
  const { store } = useStores();
  const { formatter } = useLocale();

  return useCallback(async () => {
    const photos = await loadPhotos(packet, store.readPhotoBase64);
    const preparedAt = clock.getNow().toISOString();
    return buildSummary(packet, { includeSensitive, formatter, preparedAt, photos });
  }, [packet, includeSensitive, formatter, clock, store]);
};
