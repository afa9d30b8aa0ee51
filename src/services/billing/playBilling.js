import { BillingError } from './billingError';
import { createPlayClient } from './playClient';
import { applyStoreTimeout } from './storeTimeout';
import { PRODUCTS, findProduct } from '../../config/products';
import { createGrant, isSubscription } from '../../domain/entitlement';

// Values of BillingClient.ProductType, Purchase.PurchaseState and PricingPhase.billingPeriod.
const PRODUCT_TYPES = { subscription: 'subs', oneTime: 'inapp' };
const PURCHASE_STATES = { purchased: 1, pending: 2 };
const BILLING_PERIODS = { month: 'P1M', year: 'P1Y' };

const getProductType = (product) =>
  isSubscription(product) ? PRODUCT_TYPES.subscription : PRODUCT_TYPES.oneTime;

// The Upgrade sheet states one price and one period, so a subscription is sold as its base plan:
// the offer without an offerId.
const selectOffer = (product, details) =>
  isSubscription(product)
    ? details?.subscriptionOffers.find(
        ({ offerId, billingPeriod }) =>
          !offerId && billingPeriod === BILLING_PERIODS[product.period],
      )
    : details?.oneTimeOffer;

const filterByState = (purchases, state) =>
  purchases.filter(({ purchaseState }) => purchaseState === state);

const includesProduct = (purchases, product) =>
  purchases.some(({ productIds }) => productIds.includes(product.id));

/** Implements the BillingService calls that use Google Play Billing. */
export const createPlayBilling = (nativeModule) => {
  const client = createPlayClient(nativeModule);

  const queryDetails = (product) => client.queryProductDetails(product.id, getProductType(product));

  // Play refunds a purchase that is not acknowledged within three days. A failure is ignored: the
  // purchase stays unacknowledged, so getEntitlements retries it.
  const acknowledgePurchase = ({ purchaseToken }) => {
    client.acknowledgePurchase(purchaseToken).catch(() => {});
  };

  /** Acknowledges the paid purchases and returns their grants. */
  const fulfilPurchases = (purchases) => {
    const paidPurchases = filterByState(purchases, PURCHASE_STATES.purchased);
    paidPurchases.filter(({ isAcknowledged }) => !isAcknowledged).forEach(acknowledgePurchase);

    const paidProducts = PRODUCTS.filter((product) => includesProduct(paidPurchases, product));
    // Play reports no expiry date, so each verification starts a full period.
    return paidProducts.map((product) => createGrant(product, new Date()));
  };

  const getProducts = async () => {
    const detailsList = await Promise.all(PRODUCTS.map(queryDetails));
    return PRODUCTS.flatMap((product, index) => {
      const { id, period } = product;
      const details = detailsList[index];
      const offer = selectOffer(product, details);
      return offer ? [{ id, title: details.name, priceString: offer.formattedPrice, period }] : [];
    });
  };

  const purchase = async (productId) => {
    const product = findProduct(productId);
    const offer = selectOffer(product, await applyStoreTimeout(queryDetails(product)));
    if (!offer) {
      throw new BillingError('unavailable', `Play has no offer for ${productId}`);
    }

    const purchases = await client.purchaseProduct({
      productId,
      productType: getProductType(product),
      offerToken: offer.offerToken,
    });
    const grant = fulfilPurchases(purchases).find(({ source }) => source === product.source);
    if (grant) {
      return grant;
    }
    if (includesProduct(filterByState(purchases, PURCHASE_STATES.pending), product)) {
      throw new BillingError('pending', `The purchase of ${productId} awaits payment`);
    }
    throw new BillingError('unavailable', `Play reported no purchase of ${productId}`);
  };

  const getEntitlements = async () => {
    const purchaseLists = await Promise.all(
      Object.values(PRODUCT_TYPES).map(client.queryPurchases),
    );
    return fulfilPurchases(purchaseLists.flat());
  };

  // Play has no restore call and no sign-in prompt: the query covers the device's account.
  const restorePurchases = () => applyStoreTimeout(getEntitlements());

  const addPurchaseListener = (listener) =>
    client.addUpdateListener(({ purchases }) => {
      if (purchases.length > 0) {
        listener();
      }
    });

  return {
    getProducts,
    purchase,
    getEntitlements,
    restorePurchases,
    addPurchaseListener,
  };
};
