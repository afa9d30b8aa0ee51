import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { createStoreBilling } from './storeBilling';
import {
  BILLING_REQUEST_METHODS,
  openEntitlementStore,
  setUpEntitlements,
} from '../../../test/support/entitlementFixture';
import { PRODUCT_IDS } from '../../config/products';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

test('opens the subscription page of the platform’s store', async () => {
  const expectedUrls = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  };
  const nativeModules = { StoreBilling: {} };
  requireOptionalNativeModule.mockImplementation((name) => nativeModules[name]);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createStoreBilling().openManageSubscription();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});

describe('without the native module', () => {
  beforeEach(() => {
    requireOptionalNativeModule.mockReturnValue(null);
  });

  test.each(BILLING_REQUEST_METHODS)(
    '%s reports that the module is missing',
    async (methodName) => {
      await expect(createStoreBilling()[methodName]()).rejects.toMatchObject({
        code: 'unavailable',
        message: 'Native module StoreBilling is not in this build',
      });
    },
  );

  test('a launch keeps the cached tier', async () => {
    const { services } = await setUpEntitlements(PRODUCT_IDS.monthly);
    const entitlements = await openEntitlementStore({ ...services, billing: createStoreBilling() });

    await entitlements.refreshState();

    expect(entitlements.getState().tier).toBe('pro');
  });
});
