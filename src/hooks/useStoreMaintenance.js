import { useEffect } from 'react';

import { useIsAppActive } from './useIsAppActive';

/** Runs the work that can wait until the first screen has drawn. */
export const useStoreMaintenance = ({ cache }, { store, entitlementStore, recoveredPetDraft }) => {
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) {
      entitlementStore.refresh();
    }
  }, [isAppActive, entitlementStore]);

  // A clean-up that fails runs again at the next launch. A recovered photo is still in the cache.
  useEffect(() => {
    Promise.allSettled([
      store.deleteOrphans(),
      !recoveredPetDraft?.photo && cache.clearTemporaryFiles(),
    ]);
  }, [cache, store, recoveredPetDraft]);
};
