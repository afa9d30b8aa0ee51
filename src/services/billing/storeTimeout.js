import { BillingError } from './billingError';

const STORE_TIMEOUT_MS = 10_000;

/** Rejects if the request is slow. Never apply it to a call that waits for the user. */
export const applyStoreTimeout = (request) => {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new BillingError('unavailable', `Store request exceeded ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timeoutId));
};
