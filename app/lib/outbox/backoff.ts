const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 20_000;
const JITTER = 0.25;

/** The wait after a number of failures in a row: about 1, 2, 4, 8, 16, then 20 seconds, and never less than asked. */
export function backoffMs(failures: number, random: number, retryAfterSeconds = 0): number {
  const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1));
  return Math.max(wait * (1 - JITTER * random), retryAfterSeconds * 1000 * (1 + JITTER * random));
}
