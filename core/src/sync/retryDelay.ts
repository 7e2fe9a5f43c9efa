import { MS_PER_MINUTE } from '../time/localDate';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles each time, and `random`
 * (from 0 to 1) picks a point in its upper half, so that devices do not all retry together.
 */
export function calculateRetryDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round((maxDelayMs * (1 + random)) / 2);
}
