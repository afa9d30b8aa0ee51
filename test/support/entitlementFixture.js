import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeKeyValueStore } from '../../dev/fakes/fakeKeyValueStore';
import { createEntitlementStore } from '../../src/services/billing/entitlementStore';

export const BILLING_REQUEST_METHODS = [
  'getProducts',
  'purchase',
  'getEntitlements',
  'restorePurchases',
  'openManageSubscription',
];

/** Opens another store over the same services, as a restart does. It has not refreshed yet. */
export const openEntitlementStore = async (services) => {
  const entitlements = createEntitlementStore(services);
  await entitlements.loadState();
  return entitlements;
};

/** Returns an open store and its fake services at 2027-03-01T12:00Z, after buying productIds. */
export const setUpEntitlements = async (...productIds) => {
  const clock = createFakeClock('2027-03-01T12:00:00Z');
  const services = {
    clock,
    keyValueStore: createFakeKeyValueStore(),
    network: { isConnected: jest.fn().mockResolvedValue(true) },
    // Separate storage, so that a fault injected into the cache leaves the fake store working.
    billing: createFakeBilling({ keyValueStore: createFakeKeyValueStore(), clock }),
  };
  const entitlements = await openEntitlementStore(services);
  for (const productId of productIds) {
    await entitlements.purchaseProduct(productId);
  }
  return { ...services, services, entitlements };
};

/** Makes the next call of a billing method resolve to result after delayMs. */
export const delayNextResult = (billing, methodName, { result, delayMs }) =>
  jest
    .spyOn(billing, methodName)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, delayMs, result)));
