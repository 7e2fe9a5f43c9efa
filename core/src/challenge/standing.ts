import { range, sum } from 'es-toolkit';
import { z } from 'zod';

import { calculateHistogramRank } from '../arena/scoreHistogram';

/** A week's results. It names nobody. */
export const standingSchema = z.object({
  /** The number of players whose best is each rep count, indexed by it, up to the top result. */
  histogram: z.array(z.int().nonnegative()),
  /** The caller's best, or null without an attempt. */
  bestRepCount: z.int().nullable(),
});
export type Standing = z.infer<typeof standingSchema>;

export interface StandingSummary {
  playerCount: number;
  topRepCount: number;
  /** Equal results share a rank. Null without an attempt. */
  rank: number | null;
  /** How many more reps would raise `rank`. Null in first place, and without an attempt. */
  repsToNextRank: number | null;
}

export interface StandingBin {
  playerCount: number;
  hasOwnResult: boolean;
}

export function summarizeStanding({ histogram, bestRepCount }: Standing): StandingSummary {
  const totals = { playerCount: sum(histogram), topRepCount: Math.max(0, histogram.length - 1) };
  if (bestRepCount === null) return { ...totals, rank: null, repsToNextRank: null };
  const nextRepCount = histogram.findIndex(
    (playerCount, repCount) => repCount > bestRepCount && playerCount > 0,
  );
  return {
    ...totals,
    rank: calculateHistogramRank(histogram, bestRepCount),
    repsToNextRank: nextRepCount === -1 ? null : nextRepCount - bestRepCount,
  };
}

/** Groups the rep counts from 1 to the top result into at most `maxBinCount` bins of equal width. */
export function groupIntoBins({ histogram, bestRepCount }: Standing, maxBinCount: number): StandingBin[] {
  const binWidth = Math.max(1, Math.ceil((histogram.length - 1) / maxBinCount));
  return range(1, histogram.length, binWidth).map((start) => ({
    playerCount: sum(histogram.slice(start, start + binWidth)),
    hasOwnResult: bestRepCount !== null && bestRepCount >= start && bestRepCount < start + binWidth,
  }));
}
