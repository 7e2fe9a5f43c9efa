import type { LocalDate } from '@dayring/core/time/localDate';

/** What a feature needs to fill one day of the sample diary. */
export interface SampleDay {
  date: LocalDate;
  /** 0 for today. */
  daysAgo: number;
  /** Nothing is logged after this minute of the day: the current one today, and the last one before. */
  endMinute: number;
  /** Returns a number from 0 to 1. The sequence is the same for the same date. */
  getRandom: () => number;
}

/** Returns a Park-Miller generator, which is plenty for sample data. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * seed) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
