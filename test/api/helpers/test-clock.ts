export const DAY_MS = 24 * 60 * 60 * 1000;

/** A clock that runs in real time and can be moved forward. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
