import { mapWithProgress, runWithProgress, scaleProgress } from './progress';

/** Runs four items in the second half of a task. Each advances the clock by itemDurationMs. */
const runItems = (itemDurationMs, onProgress) => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  return runWithProgress(onProgress, (reportProgress) =>
    mapWithProgress([1, 2, 3, 4], scaleProgress(reportProgress, 0.5, 1), () => {
      nowMs += itemDurationMs;
    }),
  );
};

afterEach(() => jest.restoreAllMocks());

test('a slow task reports each item as a fraction of the whole task', async () => {
  const onProgress = jest.fn();

  await runItems(50, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.625, 0.75, 0.875, 1, 1]);
});

test('a quick task reports only its start and end', async () => {
  const onProgress = jest.fn();

  await runItems(1, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 1]);
});

test('a slow task lets a timer fire before it ends', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await runItems(50);

  expect(handleTimeout).toHaveBeenCalledTimes(1);
});
