import { TimeSlicer } from './TimeSlicer';

afterEach(() => jest.restoreAllMocks());

/** For each of `itemCount` items that take 1 ms, whether a timer has run before it. */
function observeTimer(itemCount: number): Promise<boolean[]> {
  let clockMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => clockMs);
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);
  return new TimeSlicer().mapItems(Array(itemCount).fill(null), () => {
    clockMs += 1;
    return hasTimerRun;
  });
}

it('lets timers run while it maps items that outlast a time slice', async () => {
  const observations = await observeTimer(200);
  expect([observations[0], observations.at(-1)]).toEqual([false, true]);
});

it('maps items that fit in a time slice without yielding', async () => {
  expect(await observeTimer(3)).toEqual([false, false, false]);
});
