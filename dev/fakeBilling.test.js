import { createFakeBilling } from './fakeBilling';
import { createFakeClock } from './fakes/fakeClock';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { PRODUCT_IDS } from '../src/config/products';
import { BILLING_REQUEST_METHODS } from '../test/support/entitlementFixture';

jest.useFakeTimers();

const setUpBilling = (mode) => {
  const keyValueStore = createFakeKeyValueStore();
  const clock = createFakeClock('2027-01-10T12:00:00Z');
  return { keyValueStore, clock, billing: createFakeBilling({ keyValueStore, clock, mode }) };
};

const setUpPendingPurchase = async () => {
  const { billing } = setUpBilling('pending');
  await expect(billing.purchase(PRODUCT_IDS.lifetime)).rejects.toMatchObject({ code: 'pending' });
  return billing;
};

test('rejects an unknown mode', () => {
  expect(() => setUpBilling('ofline')).toThrow('Unknown billing mode ofline');
});

describe('succeed', () => {
  test('lists three products at fixed prices', async () => {
    expect(await setUpBilling().billing.getProducts()).toEqual([
      { id: 'petbrief.pro.monthly', title: 'Monthly', priceString: '$1.99', period: 'month' },
      { id: 'petbrief.pro.yearly', title: 'Yearly', priceString: '$9.99', period: 'year' },
      { id: 'petbrief.pro.lifetime', title: 'Lifetime', priceString: '$24.99', period: 'lifetime' },
    ]);
  });

  test('rejects an unknown productId', async () => {
    await expect(setUpBilling().billing.purchase('x')).rejects.toThrow('Unknown productId x');
  });

  test('keeps a purchase across a restart', async () => {
    const { billing, keyValueStore, clock } = setUpBilling();
    await billing.purchase(PRODUCT_IDS.lifetime);

    const restartedBilling = createFakeBilling({ keyValueStore, clock });

    expect(await restartedBilling.restorePurchases()).toEqual([{ source: 'lifetime' }]);
  });

  test('renews a subscription', async () => {
    const { billing, clock } = setUpBilling();
    await billing.purchase(PRODUCT_IDS.monthly);

    clock.setNow('2027-06-10T12:00:00Z');

    expect(await billing.getEntitlements()).toEqual([
      { source: 'monthly', expiresAt: '2027-07-10T12:00:00.000Z' },
    ]);
  });
});

describe('cancel', () => {
  test.each(['purchase', 'restorePurchases'])('rejects %s as cancelled', async (methodName) => {
    const request = setUpBilling('cancel').billing[methodName](PRODUCT_IDS.lifetime);

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('offline', () => {
  test.each(BILLING_REQUEST_METHODS)('rejects %s as unavailable', async (methodName) => {
    const request = setUpBilling('offline').billing[methodName](PRODUCT_IDS.lifetime);

    await expect(request).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('delay', () => {
  test.each([
    [14_999, 0],
    [15_000, 1],
  ])('after %i ms has responded %i times', async (elapsedMs, responseCount) => {
    const onResponse = jest.fn();
    setUpBilling('delay').billing.getProducts().then(onResponse);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onResponse).toHaveBeenCalledTimes(responseCount);
  });
});

describe('expired', () => {
  test('ends subscriptions but not lifetime', async () => {
    const { billing } = setUpBilling();
    await billing.purchase(PRODUCT_IDS.yearly);
    await billing.purchase(PRODUCT_IDS.lifetime);

    billing.setMode('expired');

    expect(await billing.getEntitlements()).toEqual([{ source: 'lifetime' }]);
  });

  test('does not resume an ended subscription in mode succeed', async () => {
    const { billing } = setUpBilling('expired');
    await billing.purchase(PRODUCT_IDS.yearly);
    await billing.getEntitlements();

    billing.setMode('succeed');

    expect(await billing.getEntitlements()).toEqual([]);
  });
});

describe('pending', () => {
  test('does not list an unconfirmed purchase', async () => {
    const billing = await setUpPendingPurchase();

    expect(await billing.getEntitlements()).toEqual([]);
  });

  test('confirms the purchase when the mode becomes succeed', async () => {
    const billing = await setUpPendingPurchase();

    billing.setMode('succeed');

    expect(await billing.getEntitlements()).toEqual([{ source: 'lifetime' }]);
  });
});
