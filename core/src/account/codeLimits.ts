import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/localDate';

export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_DELAY_MS = 30_000;

const ISSUE_LIMITS = [
  { maxCodeCount: 1, windowMs: CODE_RESEND_DELAY_MS },
  { maxCodeCount: 5, windowMs: MS_PER_HOUR },
  { maxCodeCount: 10, windowMs: MS_PER_DAY },
];

/** How long an issue time counts against a limit. */
export const ISSUE_HISTORY_MS = Math.max(...ISSUE_LIMITS.map(({ windowMs }) => windowMs));

/** Returns how long a recipient must wait for another code, or 0. `issueTimes` is oldest first. */
export function calculateIssueDelayMs(issueTimes: readonly number[], now: number): number {
  const delaysMs = ISSUE_LIMITS.map(({ maxCodeCount, windowMs }) => {
    const windowStart = issueTimes.at(-maxCodeCount);
    return windowStart === undefined ? 0 : windowStart + windowMs - now;
  });
  return Math.max(0, ...delaysMs);
}
