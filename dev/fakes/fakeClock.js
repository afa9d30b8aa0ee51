/** A clock that advances only through setNow. */
export const createFakeClock = (initialIsoString) => {
  let currentIsoString = initialIsoString;

  return {
    getNow: () => new Date(currentIsoString),
    setNow: (isoString) => {
      currentIsoString = isoString;
    },
  };
};
