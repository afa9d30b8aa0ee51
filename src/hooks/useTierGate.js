import { usePrompts } from '../context/PromptContext';
import { useStores } from '../context/StoresContext';
import { countActivePackets } from '../domain/status';
import { canActivatePackets, canUseFeature } from '../domain/tier';

/**
 * Guards actions that depend on the tier. Each request opens the Upgrade sheet if it must, and
 * resolves to whether the action may go ahead, so the action continues after a purchase.
 */
export const useTierGate = () => {
  const { store, entitlementStore } = useStores();
  const { offerUpgrade } = usePrompts();

  // Read at call time: a purchase changes the tier in the middle of an action.
  const getTier = () => entitlementStore.getState().tier;

  const requestAccess = async (isAllowed, reason) => {
    if (!isAllowed()) {
      await offerUpgrade({ reason });
    }
    return isAllowed();
  };

  const requestFeature = (feature) =>
    requestAccess(() => canUseFeature(getTier(), feature), { feature });

  const requestActiveSlots = (addedCount) => {
    const activeCount = countActivePackets(store.getState().packetRows);
    return requestAccess(() => canActivatePackets({ tier: getTier(), activeCount, addedCount }), {
      activeCount,
      addedCount,
    });
  };

  return { getTier, requestFeature, requestActiveSlots };
};
