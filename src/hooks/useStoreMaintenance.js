import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';

/** Runs the work that can wait until the first screen has drawn. */
export const useStoreMaintenance = ({ cache }, { store, entitlementStore }) => {
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) {
      entitlementStore.refreshState();
    }
  }, [isAppActive, entitlementStore]);

  // A clean-up that fails runs again at the next launch.
  useEffect(() => {
    Promise.allSettled([store.deleteOrphans(), cache.clearTemporaryFiles()]);
  }, [cache, store]);
};
