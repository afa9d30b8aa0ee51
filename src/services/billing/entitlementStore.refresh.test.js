import {
  delayNextResult,
  openEntitlementStore,
  setUpEntitlements,
} from '../../../test/support/entitlementFixture';
import { PRODUCT_IDS } from '../../config/products';

jest.useFakeTimers();

test.each([
  ['2027-04-04T12:00:00.000Z', 'pro'],
  ['2027-04-04T12:00:00.001Z', 'free'],
])('applies the grace period offline: at %s the tier is %s', async (now, expectedTier) => {
  const { entitlements, billing, clock, network } = await setUpEntitlements();
  const grant = { source: 'monthly', expiresAt: '2027-04-01T12:00:00.000Z' };
  jest.spyOn(billing, 'purchase').mockResolvedValue(grant);
  await entitlements.purchaseProduct(PRODUCT_IDS.monthly);
  network.isConnected.mockResolvedValue(false);
  clock.setNow(now);

  await entitlements.refreshState();

  expect(entitlements.getState().tier).toBe(expectedTier);
});

test('finds a renewal at launch', async () => {
  const { services, clock } = await setUpEntitlements(PRODUCT_IDS.monthly);
  clock.setNow('2027-05-20T12:00:00Z');
  const entitlements = await openEntitlementStore(services);

  await entitlements.refreshState();

  expect(entitlements.getState()).toMatchObject({ tier: 'pro', source: 'monthly' });
});

test('ends a subscription that the store no longer lists', async () => {
  const { entitlements, billing } = await setUpEntitlements(PRODUCT_IDS.yearly);
  billing.setMode('expired');

  await entitlements.refreshState();

  expect(entitlements.getState()).toMatchObject({ tier: 'free', hasLapsed: true });
});

test.each(['offline', 'delay'])('keeps the tier when the store is in mode %s', async (mode) => {
  const { entitlements, billing } = await setUpEntitlements(PRODUCT_IDS.monthly);
  billing.setMode(mode);

  await Promise.all([entitlements.refreshState(), jest.advanceTimersByTimeAsync(10_000)]);

  expect(entitlements.getState().tier).toBe('pro');
});

test('does not call the store without a connection', async () => {
  const { entitlements, billing, network } = await setUpEntitlements();
  jest.spyOn(billing, 'getEntitlements');
  network.isConnected.mockResolvedValue(false);

  await entitlements.refreshState();

  expect(billing.getEntitlements).not.toHaveBeenCalled();
});

test('does not revoke a purchase that finished after the request was sent', async () => {
  const { entitlements, billing } = await setUpEntitlements();
  delayNextResult(billing, 'getEntitlements', { result: [], delayMs: 5_000 });
  const staleRefresh = entitlements.refreshState();
  await entitlements.purchaseProduct(PRODUCT_IDS.monthly);

  await Promise.all([staleRefresh, jest.advanceTimersByTimeAsync(5_000)]);

  expect(entitlements.getState().tier).toBe('pro');
});

test('does not revoke a subscription that a later refresh found', async () => {
  const { entitlements, billing } = await setUpEntitlements();
  delayNextResult(billing, 'getEntitlements', { result: [], delayMs: 5_000 });
  const staleRefresh = entitlements.refreshState();
  await billing.purchase(PRODUCT_IDS.monthly);
  await entitlements.refreshState();

  await Promise.all([staleRefresh, jest.advanceTimersByTimeAsync(5_000)]);

  expect(entitlements.getState().tier).toBe('pro');
});

test('keeps the state object when nothing changed', async () => {
  const { entitlements } = await setUpEntitlements(PRODUCT_IDS.monthly);
  const previousState = entitlements.getState();

  await entitlements.refreshState();

  expect(entitlements.getState()).toBe(previousState);
});

test('notifies a listener once when the tier changes', async () => {
  const { entitlements, billing } = await setUpEntitlements(PRODUCT_IDS.monthly);
  const listener = jest.fn();
  entitlements.subscribe(listener);
  billing.setMode('expired');

  await entitlements.refreshState();

  expect(listener).toHaveBeenCalledTimes(1);
});
