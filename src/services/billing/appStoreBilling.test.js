import { createAppStoreBilling } from './appStoreBilling';
import { PRODUCT_IDS } from '../../config/products';

jest.useFakeTimers();

const MONTHLY_GRANT = { source: 'monthly', expiresAt: '2027-04-01T12:00:00.000Z' };

const buildTransaction = (overrides) => ({
  id: '2001',
  productId: PRODUCT_IDS.monthly,
  isVerified: true,
  isRevoked: false,
  expirationDateMs: Date.parse('2027-04-01T12:00:00Z'),
  ...overrides,
});

let storeKit;
let billing;

beforeEach(() => {
  storeKit = {
    loadProducts: jest.fn().mockResolvedValue([
      { id: PRODUCT_IDS.lifetime, displayName: 'Lifetime', displayPrice: '£24.99' },
      { id: PRODUCT_IDS.monthly, displayName: 'Monthly', displayPrice: '£1.99' },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'success', transaction: buildTransaction() }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([buildTransaction()]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(),
    syncTransactions: jest.fn().mockResolvedValue('success'),
    addListener: jest.fn(),
  };
  billing = createAppStoreBilling(storeKit);
});

test('lists the products that the store sells in display order', async () => {
  expect(await billing.getProducts()).toEqual([
    { id: PRODUCT_IDS.monthly, title: 'Monthly', priceString: '£1.99', period: 'month' },
    { id: PRODUCT_IDS.lifetime, title: 'Lifetime', priceString: '£24.99', period: 'lifetime' },
  ]);
});

test('subscribes a purchase listener to transaction updates', () => {
  const listener = jest.fn();

  billing.addPurchaseListener(listener);

  expect(storeKit.addListener).toHaveBeenCalledWith('onTransactionUpdated', listener);
});

describe('purchase', () => {
  test('grants a verified transaction until its expiration date', async () => {
    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual(MONTHLY_GRANT);
  });

  test('finishes a verified transaction', async () => {
    await billing.purchase(PRODUCT_IDS.monthly);

    expect(storeKit.finishTransaction).toHaveBeenCalledWith('2001');
  });

  test('grants the purchase when finishing fails', async () => {
    storeKit.finishTransaction.mockRejectedValue(new Error('System error'));

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual(MONTHLY_GRANT);
  });

  test('rejects an unverified transaction without finishing it', async () => {
    const transaction = buildTransaction({ isVerified: false });
    storeKit.purchase.mockResolvedValue({ status: 'success', transaction });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('no valid transaction');
    expect(storeKit.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'unavailable'],
  ])('rejects status %s with code %s', async (status, code) => {
    storeKit.purchase.mockResolvedValue({ status });

    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toMatchObject({ code });
  });

  test('times out when the product does not load in 10 s', async () => {
    storeKit.loadProducts.mockReturnValue(new Promise(() => {}));

    const request = billing.purchase(PRODUCT_IDS.monthly);
    jest.advanceTimersByTime(10_000);

    await expect(request).rejects.toThrow('Store request exceeded 10000 ms');
  });

  test('does not time out in the payment sheet', async () => {
    const result = { status: 'success', transaction: buildTransaction() };
    storeKit.purchase.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 60_000, result)),
    );

    const request = billing.purchase(PRODUCT_IDS.monthly);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await request).toEqual(MONTHLY_GRANT);
  });
});

describe('getEntitlements', () => {
  test('grants lifetime without an expiry date', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([
      buildTransaction({ productId: PRODUCT_IDS.lifetime, expirationDateMs: undefined }),
    ]);

    expect(await billing.getEntitlements()).toEqual([{ source: 'lifetime' }]);
  });

  test('grants a current entitlement whose expiration date is past', async () => {
    jest.setSystemTime(new Date('2027-04-10T12:00:00Z'));

    expect(await billing.getEntitlements()).toEqual([MONTHLY_GRANT]);
  });

  test.each([{ isVerified: false }, { isRevoked: true }, { productId: 'unknown.product' }])(
    'ignores a transaction with %j',
    async (overrides) => {
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction(overrides)]);

      expect(await billing.getEntitlements()).toEqual([]);
    },
  );

  test('finishes only the verified unfinished transactions', async () => {
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({ id: '2002' }),
      buildTransaction({ id: '2003', isVerified: false }),
    ]);

    await billing.getEntitlements();

    expect(storeKit.finishTransaction.mock.calls).toEqual([['2002']]);
  });

  test('does not prompt for sign-in', async () => {
    await billing.getEntitlements();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('restorePurchases', () => {
  test('returns the grants that the sync adds', async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([]);
    storeKit.syncTransactions.mockImplementation(async () => {
      storeKit.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
      return 'success';
    });

    expect(await billing.restorePurchases()).toEqual([MONTHLY_GRANT]);
  });

  test('rejects a dismissed sign-in as cancelled', async () => {
    storeKit.syncTransactions.mockResolvedValue('userCancelled');

    await expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'cancelled' });
  });
});
