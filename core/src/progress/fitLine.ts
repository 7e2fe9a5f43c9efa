import { meanBy, sumBy } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

interface LineFit {
  slope: number;
  slopeStandardError: number;
}

/** Fits a line by least squares. `points` must have three or more distinct values of `x`. */
export function fitLine(points: readonly Point[]): LineFit {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const sumOfSquaresX = sumBy(points, ({ x }) => (x - meanX) ** 2);
  const slope = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) / sumOfSquaresX;
  const residualVariance =
    sumBy(points, ({ x, y }) => (y - meanY - slope * (x - meanX)) ** 2) / (points.length - 2);
  return { slope, slopeStandardError: Math.sqrt(residualVariance / sumOfSquaresX) };
}
