import { delayNextResult, setUpEntitlements } from '../../../test/support/entitlementFixture';
import { PRODUCT_IDS } from '../../config/products';

jest.useFakeTimers();

describe('loadProducts', () => {
  test('accepts a response just under the 10 s timeout', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    delayNextResult(billing, 'getProducts', {
      result: await billing.getProducts(),
      delayMs: 9_999,
    });

    const request = entitlements.loadProducts();
    await jest.advanceTimersByTimeAsync(9_999);

    expect(await request).toHaveLength(3);
  });

  test('rejects when the store is slower than 10 s', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    billing.setMode('delay');

    const request = entitlements.loadProducts();
    jest.advanceTimersByTimeAsync(10_000);

    await expect(request).rejects.toThrow('Store request exceeded 10000 ms');
  });

  test('rejects without a connection', async () => {
    const { entitlements, network } = await setUpEntitlements();
    network.isConnected.mockResolvedValue(false);

    await expect(entitlements.loadProducts()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('rejects when the store lists no product', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

    await expect(entitlements.loadProducts()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('purchase', () => {
  test.each(['monthly', 'yearly', 'lifetime'])('unlocks the paid tier with %s', async (source) => {
    const { entitlements } = await setUpEntitlements();

    expect(await entitlements.purchaseProduct(PRODUCT_IDS[source])).toBe('purchased');
    expect(entitlements.getState()).toMatchObject({ tier: 'pro', source });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
    ['offline', 'unavailable'],
  ])('grants nothing in mode %s and reports %s', async (mode, expectedOutcome) => {
    const { entitlements, billing } = await setUpEntitlements();
    billing.setMode(mode);

    expect(await entitlements.purchaseProduct(PRODUCT_IDS.yearly)).toBe(expectedOutcome);
    expect(entitlements.getState().tier).toBe('free');
  });

  test('never opens the payment sheet when the store is slower than 10 s', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    jest.spyOn(billing, 'purchase');
    billing.setMode('delay');

    const outcome = entitlements.purchaseProduct(PRODUCT_IDS.yearly);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('unavailable');
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('unlocks after a payment that takes a minute', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    delayNextResult(billing, 'purchase', { result: { source: 'lifetime' }, delayMs: 60_000 });

    const outcome = entitlements.purchaseProduct(PRODUCT_IDS.lifetime);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('purchased');
    expect(entitlements.getState().tier).toBe('pro');
  });

  test('reports a native error as unavailable', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    const nativeError = Object.assign(new Error('Rejected'), { code: 'ERR_UNEXPECTED' });
    jest.spyOn(billing, 'purchase').mockRejectedValue(nativeError);

    expect(await entitlements.purchaseProduct(PRODUCT_IDS.yearly)).toBe('unavailable');
  });

  test('unlocks when a pending purchase is confirmed while the app is open', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    billing.setMode('pending');
    await entitlements.purchaseProduct(PRODUCT_IDS.yearly);

    billing.setMode('succeed');
    await jest.runAllTimersAsync();

    expect(entitlements.getState()).toMatchObject({ tier: 'pro', source: 'yearly' });
  });

  test('opens one payment sheet for concurrent calls', async () => {
    const { entitlements, billing } = await setUpEntitlements();
    jest.spyOn(billing, 'purchase');

    await Promise.all([
      entitlements.purchaseProduct(PRODUCT_IDS.yearly),
      entitlements.purchaseProduct(PRODUCT_IDS.yearly),
    ]);

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['yearly', 'monthly'],
    ['monthly', 'lifetime'],
    ['lifetime', 'lifetime'],
  ])('does not sell %s to a user who bought %s on another device', async (source, ownedSource) => {
    const { entitlements, billing } = await setUpEntitlements();
    await billing.purchase(PRODUCT_IDS[ownedSource]);
    jest.spyOn(billing, 'purchase');

    await entitlements.purchaseProduct(PRODUCT_IDS[source]);

    expect(billing.purchase).not.toHaveBeenCalled();
    expect(entitlements.getState().source).toBe(ownedSource);
  });

  test('sells lifetime to a subscriber, whose subscription continues', async () => {
    const { entitlements } = await setUpEntitlements(PRODUCT_IDS.monthly);

    await entitlements.purchaseProduct(PRODUCT_IDS.lifetime);

    expect(entitlements.getState()).toMatchObject({ source: 'lifetime', hasSubscription: true });
  });

  test('sells a subscription when the cached one has ended in the store', async () => {
    const { entitlements, billing } = await setUpEntitlements(PRODUCT_IDS.yearly);
    billing.setMode('expired');

    await entitlements.purchaseProduct(PRODUCT_IDS.monthly);

    expect(entitlements.getState().source).toBe('monthly');
  });
});
