const POLL_INTERVAL_MS = 3000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 4000;

/** Varies `delayMs` by up to 25%, so clients do not all return at once after an outage. */
function addJitter(delayMs: number): number {
  return Math.round(delayMs * (0.75 + Math.random() / 2));
}

export function getPollDelayMs(): number {
  return addJitter(POLL_INTERVAL_MS);
}

export function getRetryDelayMs(failureCount: number): number {
  return addJitter(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
}
