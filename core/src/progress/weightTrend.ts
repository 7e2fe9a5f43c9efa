import { medianBy, sortBy } from 'es-toolkit';

import { fitLine, type Point } from './fitLine';
import type { IndexBucket } from '../records/dayIndex';
import { DAYS_PER_WEEK, addDays, countDaysBetween, type LocalDate, MS_PER_DAY } from '../time/localDate';

export interface WeighIn {
  date: LocalDate;
  kg: number;
}

export interface TrendPoint extends WeighIn {
  trendKg: number;
}

const KERNEL_SIGMA_DAYS = 6;
/** Weigh-ins are at least a day apart, so those beyond this many are over four sigmas away. */
const NEIGHBOR_COUNT = 24;
/** Added to the variance of the dates, so that two or three weigh-ins do not set a steep slope. */
const SLOPE_RIDGE_DAYS_SQUARED = 1;

const OUTLIER_SHARE = 0.04;
const OUTLIER_NEIGHBOR_COUNT = 3;
const OUTLIER_WINDOW_DAYS = 14;

const RATE_WINDOW_DAYS = 28;
const MIN_RATE_WEIGH_IN_COUNT = 3;
const MIN_RATE_SPAN_DAYS = 7;

/** Lists the weights of `weightIndex` buckets in date order. */
export function listWeighIns(weights: IndexBucket<number>): WeighIn[] {
  const weighIns = Object.entries(weights).map(([date, kg]) => ({ date, kg }));
  return sortBy(weighIns, ['date']);
}

/** Drops a weight that is over 4% from the median of those around it, as a typing error is. */
export function removeOutliers(weighIns: readonly WeighIn[]): WeighIn[] {
  const points = weighIns.map(convertToPoint);
  return weighIns.filter((weighIn, index) => {
    const { x: centerX, y: kg } = convertToPoint(weighIn);
    const neighbors = sliceAround(points, index, OUTLIER_NEIGHBOR_COUNT).filter(
      ({ x }) => Math.abs(x - centerX) <= OUTLIER_WINDOW_DAYS,
    );
    const medianKg = medianBy(neighbors, ({ y }) => y);
    return neighbors.length < 3 || Math.abs(kg - medianKg) <= OUTLIER_SHARE * medianKg;
  });
}

export function countSpanDays(weighIns: readonly WeighIn[]): number {
  const [first, last] = [weighIns[0], weighIns.at(-1)];
  return first && last ? countDaysBetween(first.date, last.date) : 0;
}

/** Smooths by local linear regression, which unlike a moving average does not lag behind a steady loss. */
export function calculateWeightTrend(weights: IndexBucket<number>): TrendPoint[] {
  const weighIns = removeOutliers(listWeighIns(weights));
  const points = weighIns.map(convertToPoint);
  return weighIns.map((weighIn, index) => {
    const neighbors = sliceAround(points, index, NEIGHBOR_COUNT);
    return { ...weighIn, trendKg: evaluateLocalFit(neighbors, convertToPoint(weighIn).x) };
  });
}

/** Returns the trend at the latest weigh-in, or null without one. The 25 latest weights decide it. */
export function calculateTrendWeightKg(weights: IndexBucket<number>): number | null {
  return calculateWeightTrend(weights).at(-1)?.trendKg ?? null;
}

/** Returns the change per week over the last four weeks, or null with too few weigh-ins in them. */
export function calculateWeeklyRateKg(weights: IndexBucket<number>, today: LocalDate): number | null {
  const startDate = addDays(today, -RATE_WINDOW_DAYS);
  const weighIns = removeOutliers(listWeighIns(weights)).filter(
    ({ date }) => date >= startDate && date <= today,
  );
  if (weighIns.length < MIN_RATE_WEIGH_IN_COUNT || countSpanDays(weighIns) < MIN_RATE_SPAN_DAYS) return null;
  return fitLine(weighIns.map(convertToPoint)).slope * DAYS_PER_WEEK;
}

function sliceAround<Item>(items: readonly Item[], index: number, radius: number): Item[] {
  return items.slice(Math.max(0, index - radius), index + radius + 1);
}

export function convertToPoint({ date, kg }: WeighIn): Point {
  return { x: Date.parse(date) / MS_PER_DAY, y: kg };
}

/** Sums the weighted moments in one pass, since a chart of ten years fits thousands of points. */
function evaluateLocalFit(points: readonly Point[], centerX: number): number {
  let [kernelTotal, totalX, totalY, totalXX, totalXY] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const x = point.x - centerX;
    const kernel = Math.exp((-0.5 * x * x) / (KERNEL_SIGMA_DAYS * KERNEL_SIGMA_DAYS));
    kernelTotal += kernel;
    totalX += kernel * x;
    totalY += kernel * point.y;
    totalXX += kernel * x * x;
    totalXY += kernel * x * point.y;
  }

  const meanX = totalX / kernelTotal;
  const meanY = totalY / kernelTotal;
  const covariance = totalXY / kernelTotal - meanX * meanY;
  const variance = totalXX / kernelTotal - meanX * meanX;
  return meanY - (meanX * covariance) / (variance + SLOPE_RIDGE_DAYS_SQUARED);
}
