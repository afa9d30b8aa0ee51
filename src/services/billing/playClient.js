import { BillingError } from './billingError';
import { applyStoreTimeout } from './storeTimeout';

// Values of BillingClient.BillingResponseCode.
const RESPONSE_CODES = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };

const assertResponseOk = ({ responseCode, debugMessage }) => {
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new BillingError(
      responseCode === RESPONSE_CODES.userCanceled ? 'cancelled' : 'unavailable',
      `Play Billing responseCode ${responseCode}: ${debugMessage}`,
    );
  }
};

/** Wraps the native module's connection, response codes and events in promises. */
export const createPlayClient = (nativeModule) => {
  let connectionAttempt;

  // BillingClient refuses startConnection while it is connecting, so requests share an attempt.
  const ensureConnection = async () => {
    connectionAttempt ??= applyStoreTimeout(nativeModule.startConnection()).finally(() => {
      connectionAttempt = undefined;
    });
    assertResponseOk(await connectionAttempt);
  };

  const callWhenConnected = async (sendRequest) => {
    await ensureConnection();
    const response = await sendRequest();
    assertResponseOk(response);
    return response;
  };

  /** Resolves to undefined if the store does not sell productId. */
  const queryProductDetails = async (productId, productType) => {
    const { productDetailsList } = await callWhenConnected(() =>
      nativeModule.queryProductDetails(productId, productType),
    );
    return productDetailsList[0];
  };

  const queryPurchases = async (productType) => {
    const { purchases } = await callWhenConnected(() => nativeModule.queryPurchases(productType));
    return purchases;
  };

  const acknowledgePurchase = (purchaseToken) =>
    callWhenConnected(() => nativeModule.acknowledgePurchase(purchaseToken));

  const addUpdateListener = (listener) => {
    const subscription = nativeModule.addListener('onPurchasesUpdated', listener);
    return () => subscription.remove();
  };

  // launchBillingFlow reports only whether the payment sheet opened. The outcome is an event, and
  // so is an earlier purchase of another product that is confirmed while the sheet is open.
  const runBillingFlow = async (productId, offerToken) => {
    let removeListener;
    const outcome = new Promise((resolve) => {
      removeListener = addUpdateListener((update) => {
        const productIds = update.purchases.flatMap((purchase) => purchase.productIds);
        if (productIds.length === 0 || productIds.includes(productId)) {
          resolve(update);
        }
      });
    });
    try {
      const launchResponse = await nativeModule.launchBillingFlow(productId, offerToken);
      return launchResponse.responseCode === RESPONSE_CODES.ok ? await outcome : launchResponse;
    } finally {
      removeListener();
    }
  };

  /** Resolves to a list of purchases that includes the new or already owned one. */
  const purchaseProduct = async ({ productId, productType, offerToken }) => {
    const response = await runBillingFlow(productId, offerToken);
    if (response.responseCode === RESPONSE_CODES.itemAlreadyOwned) {
      return applyStoreTimeout(queryPurchases(productType));
    }
    assertResponseOk(response);
    return response.purchases;
  };

  return {
    queryProductDetails,
    queryPurchases,
    acknowledgePurchase,
    purchaseProduct,
    addUpdateListener,
  };
};
