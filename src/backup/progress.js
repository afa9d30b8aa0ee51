const YIELD_INTERVAL_MS = 50;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Runs task(reportProgress). Awaiting reportProgress(fraction) calls onProgress and lets the screen
 * draw, but only once per interval, because on a phone each yield costs a frame.
 */
export const runWithProgress = async (onProgress, task) => {
  let lastYieldTime = performance.now();
  const reportProgress = async (fraction) => {
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
  };

  onProgress?.(0);
  const result = await task(reportProgress);
  onProgress?.(1);
  return result;
};

/** Returns a reportProgress for one step, whose 0 to 1 covers start to end of the whole task. */
export const scaleProgress = (reportProgress, start, end) => (fraction) =>
  reportProgress(start + fraction * (end - start));

/** Maps items through an async function, one at a time. */
export const mapWithProgress = async (items, reportProgress, mapItem) => {
  const results = [];
  for (const item of items) {
    results.push(await mapItem(item));
    await reportProgress(results.length / items.length);
  }
  return results;
};
