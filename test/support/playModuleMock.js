import { PRODUCT_IDS } from '../../src/config/products';

export const OK = { responseCode: 0, debugMessage: '' };
export const USER_CANCELED = { responseCode: 1, debugMessage: '' };
export const BILLING_UNAVAILABLE = { responseCode: 3, debugMessage: 'No account' };
export const ITEM_ALREADY_OWNED = { responseCode: 7, debugMessage: '' };

export const PENDING_STATE = 2;

const PRODUCT_DETAILS = {
  [`subs/${PRODUCT_IDS.monthly}`]: {
    name: 'Monthly',
    oneTimeOffer: null,
    subscriptionOffers: [
      { offerId: 'trial', offerToken: 'trial', formattedPrice: '€1.99', billingPeriod: 'P1M' },
      { offerId: null, offerToken: 'weekly-plan', formattedPrice: '€0.99', billingPeriod: 'P1W' },
      { offerId: null, offerToken: 'monthly-plan', formattedPrice: '€1.99', billingPeriod: 'P1M' },
    ],
  },
  [`subs/${PRODUCT_IDS.yearly}`]: {
    name: 'Yearly',
    oneTimeOffer: null,
    subscriptionOffers: [
      { offerId: null, offerToken: 'yearly-plan', formattedPrice: '€9.99', billingPeriod: 'P1Y' },
    ],
  },
  [`inapp/${PRODUCT_IDS.lifetime}`]: {
    name: 'Lifetime',
    oneTimeOffer: { offerToken: null, formattedPrice: '€24.99' },
    subscriptionOffers: [],
  },
};

export const buildPlayPurchase = (overrides) => ({
  productIds: [PRODUCT_IDS.lifetime],
  purchaseState: 1,
  purchaseToken: 'purchase-token',
  isAcknowledged: false,
  ...overrides,
});

/** Mocks StoreBillingModule.kt. purchasesByType is { subs, inapp }: what the account owns. */
export const createPlayModuleMock = (purchasesByType = {}) => {
  const listeners = new Set();
  return {
    startConnection: jest.fn().mockResolvedValue(OK),
    queryProductDetails: jest.fn(async (productId, productType) => ({
      ...OK,
      productDetailsList: [PRODUCT_DETAILS[`${productType}/${productId}`]].filter(Boolean),
    })),
    queryPurchases: jest.fn(async (productType) => ({
      ...OK,
      purchases: purchasesByType[productType] ?? [],
    })),
    acknowledgePurchase: jest.fn().mockResolvedValue(OK),
    launchBillingFlow: jest.fn().mockResolvedValue(OK),
    addListener: (eventName, listener) => {
      if (eventName === 'onPurchasesUpdated') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    },
    emitUpdate: (response, purchases = []) =>
      listeners.forEach((listener) => listener({ ...response, purchases })),
    countListeners: () => listeners.size,
  };
};
