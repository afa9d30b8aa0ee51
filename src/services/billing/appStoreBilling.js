import { BillingError } from './billingError';
import { applyStoreTimeout } from './storeTimeout';
import { PRODUCTS, PRODUCT_IDS, findProduct } from '../../config/products';

const isGrantable = ({ productId, isVerified, isRevoked }) =>
  isVerified && !isRevoked && findProduct(productId) !== undefined;

const toGrant = ({ productId, expirationDateMs }) => ({
  source: findProduct(productId).source,
  expiresAt: expirationDateMs ? new Date(expirationDateMs).toISOString() : undefined,
});

/** Implements the BillingService calls that use StoreKit 2. storeKit is the native module. */
export const createAppStoreBilling = (storeKit) => {
  // A failure is ignored: the transaction stays unfinished, so getEntitlements retries it.
  const finishTransaction = ({ id }) => {
    storeKit.finishTransaction(id).catch(() => {});
  };

  const getProducts = async () => {
    const storeProducts = await storeKit.loadProducts(Object.values(PRODUCT_IDS));
    return PRODUCTS.flatMap(({ id, period }) => {
      const storeProduct = storeProducts.find((candidate) => candidate.id === id);
      return storeProduct
        ? [{ id, title: storeProduct.displayName, priceString: storeProduct.displayPrice, period }]
        : [];
    });
  };

  const purchase = async (productId) => {
    await applyStoreTimeout(storeKit.loadProducts([productId]));
    const { status, transaction } = await storeKit.purchase(productId);

    if (status === 'userCancelled') {
      throw new BillingError('cancelled', `The user cancelled the purchase of ${productId}`);
    }
    if (status === 'pending') {
      throw new BillingError('pending', `The purchase of ${productId} awaits approval`);
    }
    if (status !== 'success' || !isGrantable(transaction)) {
      throw new BillingError(
        'unavailable',
        `The purchase of ${productId} has status ${status} and no valid transaction`,
      );
    }
    finishTransaction(transaction);
    return toGrant(transaction);
  };

  const getEntitlements = async () => {
    // Renewals, approved purchases and interrupted purchases arrive unfinished.
    const unfinishedTransactions = await storeKit.getUnfinishedTransactions();
    unfinishedTransactions.filter(({ isVerified }) => isVerified).forEach(finishTransaction);

    const transactions = await storeKit.getCurrentEntitlements();
    return transactions.filter(isGrantable).map(toGrant);
  };

  const restorePurchases = async () => {
    if ((await storeKit.syncTransactions()) === 'userCancelled') {
      throw new BillingError('cancelled', 'The user cancelled the App Store sign-in');
    }
    return getEntitlements();
  };

  const addPurchaseListener = (listener) => {
    const subscription = storeKit.addListener('onTransactionUpdated', listener);
    return () => subscription.remove();
  };

  return {
    getProducts,
    purchase,
    getEntitlements,
    restorePurchases,
    addPurchaseListener,
  };
};
