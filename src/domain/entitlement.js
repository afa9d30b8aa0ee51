// A grant, { source, expiresAt }, is one active purchase as the store reports it. The entitlement,
// { tier, source, expiresAt, lastVerifiedAt }, is the cached result of all grants. Its expiresAt
// always belongs to a subscription: with source 'lifetime' to one that is still billed, and with
// source 'none' to one that has ended.
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';

import { sortByKey } from '../utils/collections';
import { SUBSCRIPTION_SOURCES } from '../validation/entitlement';

const GRACE_PERIOD_HOURS = 72;
const MONTHS_PER_PERIOD = { month: 1, year: 12 };

export const FREE_ENTITLEMENT = { tier: 'free', source: 'none' };

/** Accepts a product, a grant or an entitlement, as does isLifetime. */
export const isSubscription = ({ source }) => SUBSCRIPTION_SOURCES.includes(source);

const isLifetime = ({ source }) => source === 'lifetime';

const getExpiry = ({ expiresAt }) => expiresAt;

/** Returns the grant for a product whose billing period starts at periodStart. */
export const createGrant = (product, periodStart) => ({
  source: product.source,
  expiresAt: isSubscription(product)
    ? addMonths(periodStart, MONTHS_PER_PERIOD[product.period]).toISOString()
    : undefined,
});

/** Applies the store's complete list: an unlisted subscription ends, lifetime is never revoked. */
export const replaceGrants = (entitlement, grants, now) => {
  const lastVerifiedAt = now.toISOString();
  const subscription = sortByKey(grants.filter(getExpiry), getExpiry).at(-1);
  const expiresAt = subscription?.expiresAt;

  if (isLifetime(entitlement) || grants.some(isLifetime)) {
    return { tier: 'pro', source: 'lifetime', expiresAt, lastVerifiedAt };
  }
  if (subscription) {
    return { tier: 'pro', source: subscription.source, expiresAt, lastVerifiedAt };
  }
  return { ...FREE_ENTITLEMENT, expiresAt: entitlement.expiresAt, lastVerifiedAt };
};

// A store lists a subscription past expiresAt while it retries a failed payment. The grace period
// then counts from lastVerifiedAt, when the store last listed it.
const getGracePeriodEnd = ({ expiresAt, lastVerifiedAt }) =>
  addHours(max([expiresAt, lastVerifiedAt]), GRACE_PERIOD_HOURS);

/** Returns the access that an entitlement gives at the instant now. */
export const evaluateEntitlement = (entitlement, now) => {
  const { source, expiresAt } = entitlement;
  const wasSubscribed = expiresAt !== undefined;
  const hasSubscription =
    wasSubscribed && source !== 'none' && now <= getGracePeriodEnd(entitlement);

  if (hasSubscription || isLifetime(entitlement)) {
    return { tier: 'pro', source, hasSubscription, hasLapsed: false };
  }
  return { ...FREE_ENTITLEMENT, hasSubscription, hasLapsed: wasSubscribed };
};

/** Applies a list that may be incomplete, so a current subscription continues. */
export const addGrants = (entitlement, grants, now) => {
  if (grants.length === 0) {
    return entitlement;
  }
  const { hasSubscription } = evaluateEntitlement(entitlement, now);
  return replaceGrants(entitlement, hasSubscription ? [entitlement, ...grants] : grants, now);
};

/** A lifetime owner is sold nothing, and a subscriber only lifetime. */
export const canBuyProduct = (access, product) =>
  !isLifetime(access) && !(access.hasSubscription && isSubscription(product));
