// The same ids are registered in App Store Connect and in the Play Console.
export const PRODUCT_IDS = {
  monthly: 'petbrief.pro.monthly',
  yearly: 'petbrief.pro.yearly',
  lifetime: 'petbrief.pro.lifetime',
};

/** In display order. Titles and prices come from the store. */
export const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, source: 'monthly', period: 'month' },
  { id: PRODUCT_IDS.yearly, source: 'yearly', period: 'year' },
  { id: PRODUCT_IDS.lifetime, source: 'lifetime', period: 'lifetime' },
];

export const findProduct = (productId) => PRODUCTS.find(({ id }) => id === productId);
