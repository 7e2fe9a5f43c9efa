import type { SetValues } from '../setLog';

export const MAX_ESTIMATE_REPS = 12;

/** Epley's formula. Returns 0 for a set of more than 12 reps, which says little about a maximum. */
export function estimateOneRepMaxKg({ weightKg, reps }: SetValues): number {
  return reps >= 1 && reps <= MAX_ESTIMATE_REPS ? weightKg * (1 + reps / 30) : 0;
}
