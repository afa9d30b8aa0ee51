import {
  FREE_ENTITLEMENT,
  addGrants,
  createGrant,
  evaluateEntitlement,
  replaceGrants,
} from './entitlement';
import { PRODUCT_IDS, findProduct } from '../config/products';

const NOW = new Date('2027-03-01T12:00:00Z');
const MONTHLY = { source: 'monthly', expiresAt: '2027-03-13T12:00:00.000Z' };
const YEARLY = { source: 'yearly', expiresAt: '2028-01-01T12:00:00.000Z' };
const LIFETIME = { source: 'lifetime' };

const buildEntitlement = (...grants) => replaceGrants(FREE_ENTITLEMENT, grants, NOW);

const getTierAt = (entitlement, timestamp) =>
  evaluateEntitlement(entitlement, new Date(timestamp)).tier;

describe('evaluateEntitlement', () => {
  test('does not report a lapse for a user who never paid', () => {
    expect(evaluateEntitlement(buildEntitlement(), NOW)).toEqual({
      tier: 'free',
      source: 'none',
      hasSubscription: false,
      hasLapsed: false,
    });
  });

  test('honours a subscription exactly 3 days after expiresAt', () => {
    expect(getTierAt(buildEntitlement(MONTHLY), '2027-03-16T12:00:00.000Z')).toBe('pro');
  });

  test('ends a subscription 1 ms after the grace period', () => {
    expect(getTierAt(buildEntitlement(MONTHLY), '2027-03-16T12:00:00.001Z')).toBe('free');
  });

  test.each([
    ['2027-03-04T12:00:00.000Z', 'pro'],
    ['2027-03-04T12:00:00.001Z', 'free'],
  ])('counts from lastVerifiedAt if the store listed a past expiresAt: %s is %s', (now, tier) => {
    const entitlement = buildEntitlement({ ...MONTHLY, expiresAt: '2027-02-20T12:00:00.000Z' });

    expect(getTierAt(entitlement, now)).toBe(tier);
  });

  test('keeps lifetime after a subscription beside it expires', () => {
    expect(getTierAt(buildEntitlement(MONTHLY, LIFETIME), '2077-01-01T00:00:00Z')).toBe('pro');
  });

  test('reports a subscription beside lifetime', () => {
    expect(evaluateEntitlement(buildEntitlement(MONTHLY, LIFETIME), NOW)).toEqual({
      tier: 'pro',
      source: 'lifetime',
      hasSubscription: true,
      hasLapsed: false,
    });
  });
});

describe('replaceGrants', () => {
  test('ends an unlisted subscription before its expiresAt', () => {
    const entitlement = replaceGrants(buildEntitlement(YEARLY), [], NOW);

    expect(evaluateEntitlement(entitlement, NOW)).toMatchObject({ tier: 'free', hasLapsed: true });
  });

  test('keeps an unlisted lifetime purchase', () => {
    expect(replaceGrants(buildEntitlement(LIFETIME), [], NOW).source).toBe('lifetime');
  });

  test('ends an unlisted subscription beside lifetime', () => {
    const entitlement = replaceGrants(buildEntitlement(MONTHLY, LIFETIME), [LIFETIME], NOW);

    expect(evaluateEntitlement(entitlement, NOW).hasSubscription).toBe(false);
  });

  test('selects the subscription that expires last', () => {
    expect(buildEntitlement(YEARLY, MONTHLY).source).toBe('yearly');
  });
});

describe('addGrants', () => {
  test('keeps a current subscription when lifetime is added', () => {
    const entitlement = addGrants(buildEntitlement(MONTHLY), [LIFETIME], NOW);

    expect(evaluateEntitlement(entitlement, NOW).hasSubscription).toBe(true);
  });

  test('does not reactivate an ended subscription when lifetime is added', () => {
    const lapsedEntitlement = replaceGrants(buildEntitlement(MONTHLY), [], NOW);

    const entitlement = addGrants(lapsedEntitlement, [LIFETIME], NOW);

    expect(evaluateEntitlement(entitlement, NOW).hasSubscription).toBe(false);
  });

  test('never moves expiresAt earlier', () => {
    const entitlement = addGrants(buildEntitlement(YEARLY), [MONTHLY], NOW);

    expect(entitlement.expiresAt).toBe('2028-01-01T12:00:00.000Z');
  });
});

describe('createGrant', () => {
  test.each([
    ['monthly', '2027-02-10T12:00:00.000Z'],
    ['yearly', '2028-01-10T12:00:00.000Z'],
    ['lifetime', undefined],
  ])('sets expiresAt of a %s grant to %s', (source, expiresAt) => {
    const grant = createGrant(findProduct(PRODUCT_IDS[source]), new Date('2027-01-10T12:00:00Z'));

    expect(grant).toEqual({ source, expiresAt });
  });
});
