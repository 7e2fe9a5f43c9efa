import { ApiError } from '@dayring/core/api/apiError';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';

export interface RateLimiter {
  /** Counts one call, and throws a `rateLimited` error when it is over the limit. */
  countCall(callerKey: string, now: number): void;
}

/** Counts calls per clock minute in memory, which holds only the current minute's callers. */
export function createRateLimiter(maxCallsPerMinute: number): RateLimiter {
  const callCounts = new Map<string, number>();
  let countedMinute = 0;

  return {
    countCall(callerKey, now) {
      const minute = Math.floor(now / MS_PER_MINUTE);
      if (minute !== countedMinute) {
        callCounts.clear();
        countedMinute = minute;
      }
      const callCount = (callCounts.get(callerKey) ?? 0) + 1;
      if (callCount > maxCallsPerMinute) {
        throw new ApiError('rateLimited', `At most ${maxCallsPerMinute} calls are allowed per minute`, {
          retryAfterMs: (minute + 1) * MS_PER_MINUTE - now,
        });
      }
      callCounts.set(callerKey, callCount);
    },
  };
}
