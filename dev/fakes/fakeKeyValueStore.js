/** The part of AsyncStorage's interface that the app uses, in memory. */
export const createFakeKeyValueStore = () => {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(`Value of key ${key} has type ${typeof value}, expected string`);
      }
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
};
