import { createPlayBilling } from './playBilling';
import {
  BILLING_UNAVAILABLE,
  OK,
  PENDING_STATE,
  USER_CANCELED,
  buildPlayPurchase,
  createPlayModuleMock,
} from '../../../test/support/playModuleMock';
import { PRODUCT_IDS } from '../../config/products';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
});

const setUpPlay = (purchasesByType) => {
  const nativeModule = createPlayModuleMock(purchasesByType);
  return { nativeModule, billing: createPlayBilling(nativeModule) };
};

describe('connection', () => {
  test('shares one attempt between concurrent requests', async () => {
    const { billing, nativeModule } = setUpPlay();

    await Promise.all([billing.getProducts(), billing.getEntitlements()]);

    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test('reconnects after a refused attempt', async () => {
    const { billing, nativeModule } = setUpPlay();
    nativeModule.startConnection.mockResolvedValueOnce(BILLING_UNAVAILABLE);
    await expect(billing.getProducts()).rejects.toThrow('responseCode 3: No account');

    expect(await billing.getProducts()).toHaveLength(3);
  });

  test('reconnects after an attempt that never finishes', async () => {
    const { billing, nativeModule } = setUpPlay();
    nativeModule.startConnection.mockReturnValueOnce(new Promise(() => {}));
    await Promise.allSettled([billing.getProducts(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(await billing.getProducts()).toHaveLength(3);
  });
});

describe('getProducts', () => {
  test('lists each product at the price of its base plan', async () => {
    expect(await setUpPlay().billing.getProducts()).toEqual([
      { id: PRODUCT_IDS.monthly, title: 'Monthly', priceString: '€1.99', period: 'month' },
      { id: PRODUCT_IDS.yearly, title: 'Yearly', priceString: '€9.99', period: 'year' },
      { id: PRODUCT_IDS.lifetime, title: 'Lifetime', priceString: '€24.99', period: 'lifetime' },
    ]);
  });

  test('omits a product that the store does not sell', async () => {
    const { billing, nativeModule } = setUpPlay();
    nativeModule.queryProductDetails.mockResolvedValueOnce({ ...OK, productDetailsList: [] });

    const products = await billing.getProducts();

    expect(products.map(({ period }) => period)).toEqual(['year', 'lifetime']);
  });
});

describe('getEntitlements', () => {
  test('grants a subscription for one period from the verification time', async () => {
    const { billing } = setUpPlay({
      subs: [buildPlayPurchase({ productIds: [PRODUCT_IDS.monthly] })],
    });

    expect(await billing.getEntitlements()).toEqual([
      { source: 'monthly', expiresAt: '2027-02-10T12:00:00.000Z' },
    ]);
  });

  test.each([{ purchaseState: PENDING_STATE }, { productIds: ['unknown.product'] }])(
    'grants nothing for a purchase with %j',
    async (overrides) => {
      const { billing } = setUpPlay({ inapp: [buildPlayPurchase(overrides)] });

      expect(await billing.getEntitlements()).toEqual([]);
    },
  );

  test('acknowledges only the paid, unacknowledged purchases', async () => {
    const { billing, nativeModule } = setUpPlay({
      inapp: [
        buildPlayPurchase({ purchaseToken: 'paid' }),
        buildPlayPurchase({ purchaseToken: 'acknowledged', isAcknowledged: true }),
        buildPlayPurchase({ purchaseToken: 'pending', purchaseState: PENDING_STATE }),
      ],
    });

    await billing.getEntitlements();
    await jest.runAllTimersAsync();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('rejects instead of returning a partial list when one query fails', async () => {
    const { billing, nativeModule } = setUpPlay();
    nativeModule.queryPurchases.mockResolvedValueOnce({ ...BILLING_UNAVAILABLE, purchases: [] });

    await expect(billing.getEntitlements()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('restorePurchases', () => {
  test('returns the purchases of the account', async () => {
    const { billing } = setUpPlay({ inapp: [buildPlayPurchase()] });

    expect(await billing.restorePurchases()).toEqual([{ source: 'lifetime' }]);
  });

  test('times out after 10 s', async () => {
    const { billing, nativeModule } = setUpPlay();
    nativeModule.queryPurchases.mockReturnValue(new Promise(() => {}));

    const request = billing.restorePurchases();
    jest.advanceTimersByTimeAsync(10_000);

    await expect(request).rejects.toThrow('Store request exceeded 10000 ms');
  });
});

describe('addPurchaseListener', () => {
  test.each([
    ['reports a confirmed purchase', OK, [buildPlayPurchase()], 1],
    ['ignores a cancelled payment', USER_CANCELED, [], 0],
  ])('%s', (_description, response, purchases, expectedCallCount) => {
    const { billing, nativeModule } = setUpPlay();
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    nativeModule.emitUpdate(response, purchases);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
