import { delayNextResult, setUpEntitlements } from '../../../test/support/entitlementFixture';
import { PRODUCT_IDS } from '../../config/products';

jest.useFakeTimers();

const SLOW_SIGN_IN = {
  result: [{ source: 'yearly', expiresAt: '2028-01-01T12:00:00.000Z' }],
  delayMs: 60_000,
};

test('restores a purchase from another device', async () => {
  const { entitlements, billing } = await setUpEntitlements();
  await billing.purchase(PRODUCT_IDS.lifetime);

  expect(await entitlements.restorePurchases()).toBe('restored');
  expect(entitlements.getState().source).toBe('lifetime');
});

test('reports an account without purchases', async () => {
  const { entitlements } = await setUpEntitlements();

  expect(await entitlements.restorePurchases()).toBe('nothingToRestore');
});

test.each([
  ['cancel', 'cancelled'],
  ['offline', 'unavailable'],
  ['delay', 'unavailable'],
])('keeps the tier in mode %s and reports %s', async (mode, expectedOutcome) => {
  const { entitlements, billing } = await setUpEntitlements(PRODUCT_IDS.monthly);
  billing.setMode(mode);

  const outcome = entitlements.restorePurchases();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe(expectedOutcome);
  expect(entitlements.getState().tier).toBe('pro');
});

test('waits for a sign-in that takes a minute', async () => {
  const { entitlements, billing } = await setUpEntitlements();
  delayNextResult(billing, 'restorePurchases', SLOW_SIGN_IN);

  const outcome = entitlements.restorePurchases();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('restored');
});

test('unlocks although a refresh during the sign-in found nothing', async () => {
  const { entitlements, billing } = await setUpEntitlements();
  delayNextResult(billing, 'restorePurchases', SLOW_SIGN_IN);
  entitlements.restorePurchases();
  await jest.advanceTimersByTimeAsync(30_000);

  await entitlements.refreshState();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(entitlements.getState().tier).toBe('pro');
});
