// A BillingService that charges nothing. docs/billing.md describes each mode.
import { PRODUCTS, findProduct } from '../src/config/products';
import { createGrant, isSubscription } from '../src/domain/entitlement';
import { BillingError } from '../src/services/billing/billingError';

export const BILLING_MODES = ['succeed', 'cancel', 'offline', 'delay', 'expired', 'pending'];

const PURCHASES_KEY = 'fakeBilling.purchases';
const RESPONSE_DELAY_MS = 15_000;

const LISTINGS = {
  monthly: { title: 'Monthly', priceString: '$1.99' },
  yearly: { title: 'Yearly', priceString: '$9.99' },
  lifetime: { title: 'Lifetime', priceString: '$24.99' },
};

const assertKnownMode = (mode) => {
  if (!BILLING_MODES.includes(mode)) {
    throw new Error(`Unknown billing mode ${mode}, expected one of ${BILLING_MODES.join(', ')}`);
  }
};

/** Purchases are kept in keyValueStore, so they survive a restart as a store account's do. */
export const createFakeBilling = ({ keyValueStore, clock, mode: initialMode = 'succeed' }) => {
  assertKnownMode(initialMode);
  const listeners = new Set();
  let mode = initialMode;

  const readPurchases = async () =>
    JSON.parse((await keyValueStore.getItem(PURCHASES_KEY)) ?? '[]');

  const writePurchases = (purchases) =>
    keyValueStore.setItem(PURCHASES_KEY, JSON.stringify(purchases));

  const simulateNetwork = async () => {
    if (mode === 'offline') {
      throw new BillingError('unavailable', 'Billing mode is offline');
    }
    if (mode === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    }
  };

  const simulatePrompt = () => {
    if (mode === 'cancel') {
      throw new BillingError('cancelled', 'Billing mode is cancel');
    }
  };

  /** Makes the changes that a store makes between requests: expiry and payment confirmation. */
  const settlePurchases = async () => {
    const purchases = await readPurchases();
    if (mode === 'expired' && purchases.some(isSubscription)) {
      await writePurchases(purchases.filter((record) => !isSubscription(record)));
    }
    if (mode === 'succeed' && purchases.some(({ isPending }) => isPending)) {
      await writePurchases(purchases.map((record) => ({ ...record, isPending: false })));
    }
  };

  const getProducts = async () => {
    await simulateNetwork();
    return PRODUCTS.map(({ id, source, period }) => ({ id, ...LISTINGS[source], period }));
  };

  const purchase = async (productId) => {
    const product = findProduct(productId);
    if (!product) {
      throw new BillingError('unavailable', `Unknown productId ${productId}`);
    }
    await simulateNetwork();
    simulatePrompt();

    const isPending = mode === 'pending';
    await writePurchases([...(await readPurchases()), { source: product.source, isPending }]);
    if (isPending) {
      throw new BillingError('pending', 'Billing mode is pending');
    }
    return createGrant(product, clock.getNow());
  };

  // A subscription renews on every request, so it always has a full period left.
  const getEntitlements = async () => {
    await simulateNetwork();
    await settlePurchases();
    const purchases = await readPurchases();
    return PRODUCTS.filter((product) =>
      purchases.some(({ source, isPending }) => source === product.source && !isPending),
    ).map((product) => createGrant(product, clock.getNow()));
  };

  const restorePurchases = async () => {
    simulatePrompt();
    return getEntitlements();
  };

  const addPurchaseListener = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const setMode = (nextMode) => {
    assertKnownMode(nextMode);
    const confirmsPayment = mode === 'pending' && nextMode === 'succeed';
    mode = nextMode;
    if (confirmsPayment) {
      listeners.forEach((listener) => listener());
    }
  };

  return {
    getProducts,
    purchase,
    getEntitlements,
    restorePurchases,
    // The fake store has no subscription page.
    openManageSubscription: simulateNetwork,
    addPurchaseListener,
    setMode,
  };
};
