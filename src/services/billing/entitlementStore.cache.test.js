import { ENTITLEMENT_KEY } from './entitlementCache';
import { openEntitlementStore, setUpEntitlements } from '../../../test/support/entitlementFixture';
import { PRODUCT_IDS } from '../../config/products';

test('opens with the cached lifetime purchase while the store is offline', async () => {
  const { services, billing } = await setUpEntitlements(PRODUCT_IDS.lifetime);
  billing.setMode('offline');

  const entitlements = await openEntitlementStore(services);

  expect(entitlements.getState()).toMatchObject({ tier: 'pro', source: 'lifetime' });
});

test('caches tier, source, expiresAt and lastVerifiedAt', async () => {
  const { keyValueStore } = await setUpEntitlements(PRODUCT_IDS.yearly);

  expect(JSON.parse(await keyValueStore.getItem(ENTITLEMENT_KEY))).toEqual({
    tier: 'pro',
    source: 'yearly',
    expiresAt: '2028-03-01T12:00:00.000Z',
    lastVerifiedAt: '2027-03-01T12:00:00.000Z',
  });
});

test('keeps a lapse across a restart', async () => {
  const { entitlements, services, billing } = await setUpEntitlements(PRODUCT_IDS.yearly);
  billing.setMode('expired');
  await entitlements.refreshState();

  const restartedEntitlements = await openEntitlementStore(services);

  expect(restartedEntitlements.getState()).toMatchObject({ tier: 'free', hasLapsed: true });
});

test.each([
  ['truncated JSON', '{"tier":"pro","sou'],
  ['an unknown source', '{"tier":"pro","source":"gift","lastVerifiedAt":"2027-03-01T12:00:00Z"}'],
  ['no expiresAt', '{"tier":"pro","source":"monthly","lastVerifiedAt":"2027-03-01T12:00:00Z"}'],
])('opens on the free tier when the cache has %s', async (_description, cacheText) => {
  const { services, keyValueStore } = await setUpEntitlements();
  await keyValueStore.setItem(ENTITLEMENT_KEY, cacheText);

  const entitlements = await openEntitlementStore(services);

  expect(entitlements.getState().tier).toBe('free');
});

test('recovers a purchase from the store after the cache is corrupted', async () => {
  const { services, keyValueStore } = await setUpEntitlements(PRODUCT_IDS.lifetime);
  await keyValueStore.setItem(ENTITLEMENT_KEY, '{');
  const entitlements = await openEntitlementStore(services);

  await entitlements.refreshState();

  expect(entitlements.getState().source).toBe('lifetime');
});

test('does not overwrite the cache offline after a failed read', async () => {
  const { services, keyValueStore, billing } = await setUpEntitlements(PRODUCT_IDS.lifetime);
  billing.setMode('offline');
  jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  const entitlements = await openEntitlementStore(services);

  await entitlements.refreshState();

  expect((await openEntitlementStore(services)).getState().source).toBe('lifetime');
});

test('unlocks a purchase when the cache write fails', async () => {
  const { entitlements, keyValueStore } = await setUpEntitlements();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('Disk is full'));

  const outcome = await entitlements.purchaseProduct(PRODUCT_IDS.lifetime);

  expect([outcome, entitlements.getState().tier]).toEqual(['purchased', 'pro']);
});

test('retries a failed cache write on an offline refresh', async () => {
  const { entitlements, services, keyValueStore, billing } = await setUpEntitlements();
  const setItem = jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await entitlements.purchaseProduct(PRODUCT_IDS.lifetime);
  setItem.mockRestore();
  billing.setMode('offline');

  await entitlements.refreshState();

  expect((await openEntitlementStore(services)).getState().source).toBe('lifetime');
});
