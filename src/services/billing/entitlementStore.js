import { BillingError, getBillingErrorCode } from './billingError';
import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache';
import { applyStoreTimeout } from './storeTimeout';
import { findProduct } from '../../config/products';
import {
  FREE_ENTITLEMENT,
  addGrants,
  canBuyProduct,
  evaluateEntitlement,
  replaceGrants,
} from '../../domain/entitlement';
import { createObservable } from '../../storage/observable';

/** Holds the user's tier and runs every billing flow. docs/billing.md lists the rules. */
export const createEntitlementStore = ({ billing, keyValueStore, network, clock }) => {
  let entitlement = FREE_ENTITLEMENT;
  let isCacheCurrent = true;
  let purchaseInProgress;
  let unsubscribeFromBilling;

  const evaluateAccess = () => evaluateEntitlement(entitlement, clock.getNow());
  const { getState, setState, subscribe } = createObservable(evaluateAccess());

  const updateState = () => {
    const nextState = evaluateAccess();
    if (Object.keys(nextState).some((key) => nextState[key] !== getState()[key])) {
      setState(nextState);
    }
  };

  const writeCache = async () => {
    isCacheCurrent = await writeCachedEntitlement(keyValueStore, entitlement);
  };

  const saveEntitlement = async (nextEntitlement) => {
    entitlement = nextEntitlement;
    updateState();
    await writeCache();
  };

  const queryStore = async (sendRequest) => {
    if (!(await network.isConnected())) {
      throw new BillingError('unavailable', 'network.isConnected() is false');
    }
    return applyStoreTimeout(sendRequest());
  };

  const synchronizeGrants = async (fetchGrants) => {
    const entitlementAtRequest = entitlement;
    const grants = await fetchGrants();
    // A response may predate a purchase that finished meanwhile, so it must not revoke that.
    const isResponseStale = entitlement !== entitlementAtRequest;
    const applyGrants = isResponseStale ? addGrants : replaceGrants;
    await saveEntitlement(applyGrants(entitlement, grants, clock.getNow()));
    return grants;
  };

  const verifyEntitlement = () =>
    synchronizeGrants(() => queryStore(() => billing.getEntitlements()));

  const refreshState = async () => {
    updateState();
    if (!isCacheCurrent) {
      await writeCache();
    }
    try {
      await verifyEntitlement();
    } catch {
      // The cached entitlement and its grace period apply while the store cannot be asked.
    }
  };

  const loadState = async () => {
    entitlement = await readCachedEntitlement(keyValueStore);
    updateState();
    unsubscribeFromBilling?.();
    unsubscribeFromBilling = billing.addPurchaseListener(refreshState);
  };

  const loadProducts = async () => {
    const products = await queryStore(() => billing.getProducts());
    if (products.length === 0) {
      throw new BillingError('unavailable', 'The store lists none of PRODUCT_IDS');
    }
    return products;
  };

  const runPurchase = async (productId) => {
    try {
      // The cache may lack a purchase from another device, which must not be paid for again.
      await verifyEntitlement();
      if (canBuyProduct(getState(), findProduct(productId))) {
        const grant = await billing.purchase(productId);
        await saveEntitlement(addGrants(entitlement, [grant], clock.getNow()));
      }
      return 'purchased';
    } catch (error) {
      return getBillingErrorCode(error);
    }
  };

  /** Resolves to 'purchased' or a BillingError code. Concurrent calls share one payment sheet. */
  const purchaseProduct = (productId) => {
    purchaseInProgress ??= runPurchase(productId).finally(() => {
      purchaseInProgress = undefined;
    });
    return purchaseInProgress;
  };

  /** Resolves to 'restored', 'nothingToRestore' or a BillingError code. */
  const restorePurchases = async () => {
    try {
      // Restoring may prompt for sign-in and so has no timeout. This request detects a slow store.
      await queryStore(() => billing.getProducts());
      const grants = await synchronizeGrants(() => billing.restorePurchases());
      return grants.length > 0 ? 'restored' : 'nothingToRestore';
    } catch (error) {
      return getBillingErrorCode(error);
    }
  };

  const openManageSubscription = () => billing.openManageSubscription();

  return {
    loadState,
    getState,
    subscribe,
    refreshState,
    loadProducts,
    purchaseProduct,
    restorePurchases,
    openManageSubscription,
  };
};
