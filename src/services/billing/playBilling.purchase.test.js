import { createPlayBilling } from './playBilling';
import {
  BILLING_UNAVAILABLE,
  ITEM_ALREADY_OWNED,
  OK,
  PENDING_STATE,
  USER_CANCELED,
  buildPlayPurchase,
  createPlayModuleMock,
} from '../../../test/support/playModuleMock';
import { PRODUCT_IDS } from '../../config/products';

jest.useFakeTimers();

/** Resolves once the payment sheet is open. request is the unsettled purchase. */
const openPaymentSheet = async (productId = PRODUCT_IDS.lifetime) => {
  const nativeModule = createPlayModuleMock();
  const request = createPlayBilling(nativeModule).purchase(productId);
  await jest.advanceTimersByTimeAsync(0);
  return { nativeModule, request };
};

test('launches the base plan of the product’s period instead of the first offer', async () => {
  const { nativeModule } = await openPaymentSheet(PRODUCT_IDS.monthly);

  expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_IDS.monthly, 'monthly-plan');
});

test('grants a payment that takes a minute', async () => {
  const { nativeModule, request } = await openPaymentSheet();

  await jest.advanceTimersByTimeAsync(60_000);
  nativeModule.emitUpdate(OK, [buildPlayPurchase()]);

  expect(await request).toEqual({ source: 'lifetime' });
});

test('acknowledges a paid purchase', async () => {
  const { nativeModule } = await openPaymentSheet();

  nativeModule.emitUpdate(OK, [buildPlayPurchase()]);
  await jest.runAllTimersAsync();

  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
});

test('grants the purchase when the acknowledgement fails', async () => {
  const { nativeModule, request } = await openPaymentSheet();
  nativeModule.acknowledgePurchase.mockResolvedValue(BILLING_UNAVAILABLE);

  nativeModule.emitUpdate(OK, [buildPlayPurchase()]);

  expect(await request).toEqual({ source: 'lifetime' });
});

test.each([
  ['a closed payment sheet', 'cancelled', USER_CANCELED, []],
  ['an unpaid purchase', 'pending', OK, [buildPlayPurchase({ purchaseState: PENDING_STATE })]],
  ['a refused payment', 'unavailable', BILLING_UNAVAILABLE, []],
  ['an update without purchases', 'unavailable', OK, []],
])('rejects %s with code %s', async (_description, code, response, purchases) => {
  const { nativeModule, request } = await openPaymentSheet();

  nativeModule.emitUpdate(response, purchases);

  await expect(request).rejects.toMatchObject({ code });
});

test('keeps waiting when another product is confirmed during the payment', async () => {
  const { nativeModule, request } = await openPaymentSheet();

  nativeModule.emitUpdate(OK, [buildPlayPurchase({ productIds: [PRODUCT_IDS.monthly] })]);
  nativeModule.emitUpdate(OK, [buildPlayPurchase()]);

  expect(await request).toEqual({ source: 'lifetime' });
});

test('removes its event listener when the payment ends', async () => {
  const { nativeModule, request } = await openPaymentSheet();

  nativeModule.emitUpdate(OK, [buildPlayPurchase()]);
  await request;

  expect(nativeModule.countListeners()).toBe(0);
});

test('grants a product that the account already owns', async () => {
  const nativeModule = createPlayModuleMock({ inapp: [buildPlayPurchase()] });
  nativeModule.launchBillingFlow.mockResolvedValue(ITEM_ALREADY_OWNED);

  const grant = await createPlayBilling(nativeModule).purchase(PRODUCT_IDS.lifetime);

  expect(grant).toEqual({ source: 'lifetime' });
});

test('rejects when the payment sheet does not open', async () => {
  const nativeModule = createPlayModuleMock();
  nativeModule.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);

  const request = createPlayBilling(nativeModule).purchase(PRODUCT_IDS.lifetime);

  await expect(request).rejects.toThrow('Play Billing responseCode 3: No account');
});

test('rejects a product that the store does not sell', async () => {
  const nativeModule = createPlayModuleMock();
  nativeModule.queryProductDetails.mockResolvedValue({ ...OK, productDetailsList: [] });

  const request = createPlayBilling(nativeModule).purchase(PRODUCT_IDS.yearly);

  await expect(request).rejects.toThrow('Play has no offer for petbrief.pro.yearly');
});

test('times out when the product details do not load in 10 s', async () => {
  const nativeModule = createPlayModuleMock();
  nativeModule.queryProductDetails.mockReturnValue(new Promise(() => {}));

  const request = createPlayBilling(nativeModule).purchase(PRODUCT_IDS.yearly);
  jest.advanceTimersByTimeAsync(10_000);

  await expect(request).rejects.toThrow('Store request exceeded 10000 ms');
});
