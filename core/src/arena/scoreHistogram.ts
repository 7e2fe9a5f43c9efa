import { sum } from 'es-toolkit';

import { MAX_SCORE } from './tier';

/** The number of players at each score, indexed by score. Its size does not depend on their number. */
export type ScoreHistogram = number[];

export function createHistogram(): ScoreHistogram {
  return new Array<number>(MAX_SCORE + 1).fill(0);
}

export function addToHistogram(histogram: ScoreHistogram, score: number): void {
  histogram[score] = (histogram[score] ?? 0) + 1;
}

/** `histogram` must not be empty. */
export function calculateMedianScore(histogram: ScoreHistogram): number {
  const middleIndex = (sum(histogram) - 1) / 2;
  const lowerScore = findScoreAtIndex(histogram, Math.floor(middleIndex));
  const upperScore = findScoreAtIndex(histogram, Math.ceil(middleIndex));
  return Math.round((lowerScore + upperScore) / 2);
}

function findScoreAtIndex(histogram: ScoreHistogram, sortedIndex: number): number {
  return histogram.findIndex((_count, score) => sum(histogram.slice(0, score + 1)) > sortedIndex);
}

export function calculateHistogramRank(histogram: ScoreHistogram, score: number): number {
  return 1 + sum(histogram.slice(score + 1));
}

/** Equal scores share a rank, as in 1, 2, 2, 4. */
export function calculateRank(rows: readonly { score: number }[], score: number): number {
  return 1 + rows.filter((row) => row.score > score).length;
}
