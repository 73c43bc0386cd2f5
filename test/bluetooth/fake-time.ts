export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the fake timers until `isDone`. Resolves to the elapsed milliseconds. */
export async function advanceUntil(isDone: () => boolean) {
  for (let elapsedMs = 0; elapsedMs <= 60_000; elapsedMs += 10) {
    if (isDone()) return elapsedMs;
    await advanceTime(10);
  }
  throw new Error(`Condition still false after 60000 ms: ${isDone.toString()}`);
}

/** Calls `runStep` `count` times, advancing the fake timers by `intervalMs` after each call. */
export async function repeatStep(
  count: number,
  intervalMs: number,
  runStep: (index: number) => unknown,
) {
  for (let index = 0; index < count; index++) {
    await runStep(index);
    await advanceTime(intervalMs);
  }
}
