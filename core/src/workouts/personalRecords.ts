import { groupBy, mapValues, round, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { selectWorkingSets, type SetValues } from './setLog';
import { estimateOneRepMaxKg } from './strength/oneRepMax';
import { selectExerciseSets, selectWorkouts, type Workout } from './workout';
import type { ExerciseMeasure } from '../exercises/exercise';
import type { DayIndex, IndexBucket } from '../records/dayIndex';
import type { DiaryRecord } from '../records/diaryRecord';
import type { LocalDate, LocalMonth } from '../time/localDate';

const bestsSchema = z.object({
  oneRepMaxKg: z.number(),
  weightKg: z.number(),
  reps: z.number(),
  durationSeconds: z.number(),
});

/** The highest value of each metric, or 0 when no set has one. */
export type Bests = z.infer<typeof bestsSchema>;
export type RecordMetric = keyof Bests;

export interface PersonalRecord {
  metric: RecordMetric;
  value: number;
  previousValue: number;
}

export interface MetricPoint {
  date: LocalDate;
  value: number;
}

/** The metrics that count as records, the main one first. */
export const RECORD_METRICS: Record<ExerciseMeasure, readonly [RecordMetric, ...RecordMetric[]]> = {
  weightReps: ['oneRepMaxKg', 'weightKg'],
  bodyweightReps: ['reps', 'weightKg'],
  time: ['durationSeconds'],
};

export function mergeBests(allBests: readonly Bests[]): Bests {
  return mapValues(bestsSchema.shape, (_, metric) => Math.max(0, ...allBests.map((bests) => bests[metric])));
}

export function calculateBests(sets: readonly SetValues[]): Bests {
  // Rounding keeps floating-point noise from turning an equal estimate into a record.
  return mergeBests(sets.map((set) => ({ ...set, oneRepMaxKg: round(estimateOneRepMaxKg(set), 3) })));
}

function getBucketKey(exerciseId: string, dateOrMonth: string): string {
  return `${exerciseId}/${dateOrMonth.slice(0, 4)}`;
}

/** Each day's bests over its working sets. One bucket an exercise a year bounds the cost of a write. */
export const dailyBestsIndex: DayIndex<Bests> = {
  name: 'dailyBests',
  schema: bestsSchema,
  getValues: (records, date) => {
    const sets = selectWorkouts(records, date).flatMap((workout) => selectWorkingSets(workout.sets));
    return mapValues(
      groupBy(sets, ({ exerciseId }) => getBucketKey(exerciseId, date)),
      calculateBests,
    );
  },
};

/** Lists the buckets of `dailyBestsIndex` that hold an exercise's whole history. */
export function listDailyBestsBuckets(exerciseId: string, diaryMonths: readonly LocalMonth[]): string[] {
  return uniq(diaryMonths.map((month) => getBucketKey(exerciseId, month)));
}

/** Returns an exercise's bests before `workout`. `dayRecords` are those of the workout's date. */
export function calculatePriorBests(
  dailyBests: IndexBucket<Bests>,
  dayRecords: readonly DiaryRecord[],
  workout: Workout,
  exerciseId: string,
): Bests {
  const earlierDays = Object.entries(dailyBests).filter(([date]) => date < workout.date);
  const earlierSets = selectWorkouts(dayRecords, workout.date)
    .filter(({ startedAt }) => startedAt < workout.startedAt)
    .flatMap((earlierWorkout) => selectWorkingSets(selectExerciseSets(earlierWorkout, exerciseId)));
  return mergeBests([...earlierDays.map(([, bests]) => bests), calculateBests(earlierSets)]);
}

/** Lists the metrics in which `sets` beat `priorBests`. A first result is a baseline, not a record. */
export function findPersonalRecords(
  sets: readonly SetValues[],
  priorBests: Bests,
  measure: ExerciseMeasure,
): PersonalRecord[] {
  const bests = calculateBests(sets);
  return RECORD_METRICS[measure]
    .map((metric) => ({ metric, value: bests[metric], previousValue: priorBests[metric] }))
    .filter(({ value, previousValue }) => previousValue > 0 && value > previousValue);
}

/** Lists the dates that have a value of `metric`, in order. */
export function listMetricPoints(dailyBests: IndexBucket<Bests>, metric: RecordMetric): MetricPoint[] {
  const points = Object.entries(dailyBests).map(([date, bests]) => ({ date, value: bests[metric] }));
  return sortBy(
    points.filter(({ value }) => value > 0),
    ['date'],
  );
}
