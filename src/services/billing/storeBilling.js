import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { createAppStoreBilling } from './appStoreBilling';
import { BillingError } from './billingError';
import { createPlayBilling } from './playBilling';

const NATIVE_MODULE_NAME = 'StoreBilling';

const STORES = {
  ios: {
    createAdapter: createAppStoreBilling,
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    createAdapter: createPlayBilling,
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

const rejectRequest = async () => {
  throw new BillingError('unavailable', `Native module ${NATIVE_MODULE_NAME} is not in this build`);
};

const unavailableBilling = {
  getProducts: rejectRequest,
  purchase: rejectRequest,
  getEntitlements: rejectRequest,
  restorePurchases: rejectRequest,
  openManageSubscription: rejectRequest,
  addPurchaseListener: () => () => {},
};

/** Returns the BillingService for this platform's store. docs/billing.md gives the interface. */
export const createStoreBilling = () => {
  const nativeModule = requireOptionalNativeModule(NATIVE_MODULE_NAME);
  if (!nativeModule) {
    return unavailableBilling;
  }
  const { createAdapter, subscriptionsUrl } = STORES[Platform.OS];
  return {
    ...createAdapter(nativeModule),
    openManageSubscription: () => Linking.openURL(subscriptionsUrl),
  };
};
