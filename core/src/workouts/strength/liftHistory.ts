import { groupBy, mapValues, sortBy } from 'es-toolkit';

import type { BestLifts } from './dots';
import type { DotsLift } from '../../exercises/exercise';
import type { IndexBucket } from '../../records/dayIndex';
import { type Bests, listMetricPoints, type MetricPoint } from '../personalRecords';

/** Each lift's estimated 1RM by date, in order. */
export type LiftHistories = Record<DotsLift, MetricPoint[]>;

/** Joins buckets of `dailyBestsIndex`. A date with two variants of the lift keeps the better one. */
export function mergeLiftHistory(buckets: readonly IndexBucket<Bests>[]): MetricPoint[] {
  const points = buckets.flatMap((bucket) => listMetricPoints(bucket, 'oneRepMaxKg'));
  const dailyPoints = Object.entries(groupBy(points, ({ date }) => date)).map(([date, group]) => ({
    date,
    value: getBestValue(group),
  }));
  return sortBy(dailyPoints, ['date']);
}

export function getBestValue(points: readonly MetricPoint[]): number {
  return Math.max(0, ...points.map(({ value }) => value));
}

export function getBestLifts(histories: LiftHistories): BestLifts {
  return mapValues(histories, getBestValue);
}
