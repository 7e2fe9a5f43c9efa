import { orderBy } from 'es-toolkit';
import { z } from 'zod';

import { countPlannedSets, routineTitleSchema } from './routine';
import { selectWorkingSets, sumVolumeKg } from './setLog';
import { getLastActivityTime, selectWorkouts, type Workout } from './workout';
import type { DayIndex, IndexBucket } from '../records/dayIndex';
import { getLocalDate, getMonth, MS_PER_HOUR, MS_PER_MINUTE } from '../time/localDate';

const workoutSummarySchema = routineTitleSchema.extend({
  sessionId: z.string(),
  date: z.string(),
  startedAt: z.int(),
  /** For an unfinished workout, the time of its latest set. */
  endedAt: z.int(),
  isFinished: z.boolean(),
  /** The counts and the volume leave warm-ups out. */
  setCount: z.int(),
  plannedSetCount: z.int(),
  volumeKg: z.number(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export function summarizeWorkout(workout: Workout): WorkoutSummary {
  const { focus, name, sessionId, date, startedAt, finishedAt } = workout;
  const workingSets = selectWorkingSets(workout.sets);
  return {
    focus,
    name,
    sessionId,
    date,
    startedAt,
    endedAt: finishedAt ?? getLastActivityTime(workout),
    isFinished: finishedAt !== null,
    setCount: workingSets.length,
    plannedSetCount: countPlannedSets(workout),
    volumeKg: sumVolumeKg(workingSets),
  };
}

export const UNFINISHED_BUCKET = 'unfinished';

/** Logged workouts by month, and unfinished ones in a bucket of their own. */
export const workoutIndex: DayIndex<WorkoutSummary[]> = {
  name: 'workouts',
  schema: z.array(workoutSummarySchema),
  maxDateCount: 31,
  getValues: (records, date) => {
    const workouts = selectWorkouts(records, date);
    const summariesByBucket = {
      [getMonth(date)]: workouts.filter(({ sets }) => sets.length > 0).map(summarizeWorkout),
      [UNFINISHED_BUCKET]: workouts.filter(({ finishedAt }) => finishedAt === null).map(summarizeWorkout),
    };
    return Object.fromEntries(
      Object.entries(summariesByBucket).filter(([, summaries]) => summaries.length > 0),
    );
  },
};

/** Lists the summaries in buckets of `workoutIndex`, the latest first. */
export function listWorkoutSummaries(bucket: IndexBucket<WorkoutSummary[]>): WorkoutSummary[] {
  return orderBy(Object.values(bucket).flat(), ['date', 'startedAt'], ['desc', 'desc']);
}

export function getDurationMinutes({ startedAt, endedAt }: WorkoutSummary): number {
  return Math.max(1, Math.round((endedAt - startedAt) / MS_PER_MINUTE));
}

/** After this long without a set, the user is taken to have left without finishing. */
export const IDLE_TIMEOUT_MS = 2 * MS_PER_HOUR;

/** An unfinished workout can be resumed all day, and past midnight until it has been idle too long. */
export function isWorkoutActive({ isFinished, date, endedAt }: WorkoutSummary, now: number): boolean {
  return !isFinished && (date === getLocalDate(now) || now - endedAt < IDLE_TIMEOUT_MS);
}

export function findActiveWorkout(
  unfinishedBucket: IndexBucket<WorkoutSummary[]>,
  now: number,
): WorkoutSummary | null {
  return listWorkoutSummaries(unfinishedBucket).find((summary) => isWorkoutActive(summary, now)) ?? null;
}
