/** Holds an immutable state in the form that React's useSyncExternalStore reads. */
export const createObservable = (initialState) => {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState: (nextState) => {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
