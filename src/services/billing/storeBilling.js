import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling } from './appStoreBilling';
import { BillingError } from './billingError';
import { createPlayBilling } from './playBilling';

const NATIVE_MODULE_NAME = 'StoreBilling';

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
  return Platform.OS === 'ios'
    ? createAppStoreBilling(nativeModule)
    : createPlayBilling(nativeModule);
};
