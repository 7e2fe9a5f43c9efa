import { meanBy, sumBy } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

/** Fits a line by least squares. `points` must have three or more distinct values of `x`. */
export function fitLine(points: readonly Point[]): { slope: number; residualVariance: number } {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const slope =
    sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) / sumBy(points, ({ x }) => (x - meanX) ** 2);
  const residualTotal = sumBy(points, ({ x, y }) => (y - meanY - slope * (x - meanX)) ** 2);
  return { slope, residualVariance: residualTotal / (points.length - 2) };
}
