import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { entitlementSchema } from '../../validation/entitlement';

export const ENTITLEMENT_KEY = 'entitlement';

/** A missing or unreadable cache gives the free tier until the store is asked again. */
export const readCachedEntitlement = async (keyValueStore) => {
  try {
    return entitlementSchema.parse(JSON.parse(await keyValueStore.getItem(ENTITLEMENT_KEY)));
  } catch {
    return FREE_ENTITLEMENT;
  }
};

/** Resolves to whether the write succeeded: a full disk must not fail a paid purchase. */
export const writeCachedEntitlement = async (keyValueStore, entitlement) => {
  try {
    await keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    return true;
  } catch {
    return false;
  }
};
