/** code is 'cancelled', 'pending' or 'unavailable'. */
export class BillingError extends Error {
  name = 'BillingError';

  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

/** Any other error, such as one from the native module, means that the store is unavailable. */
export const getBillingErrorCode = (error) =>
  error instanceof BillingError ? error.code : 'unavailable';
