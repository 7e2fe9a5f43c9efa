import { maxBy, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_NOTE_LENGTH, type PlannedExercise, type Routine, routineSchema } from './routine';
import { selectWorkingSets, SET_KINDS, type SetLog, setLogRecordType } from './setLog';
import {
  defineRecordType,
  type DiaryRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import { getLocalDate, getMinuteOfDay, type LocalDate } from '../time/localDate';

const workoutSessionSchema = routineSchema.extend({
  startedAt: z.int(),
  /** The wall-clock time of `startedAt` where the workout took place. */
  minuteOfDay: z.int(),
  finishedAt: z.int().nullable(),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});

export const workoutSessionRecordType = defineRecordType('workoutSession', workoutSessionSchema);

export type WorkoutAddress = { sessionId: string; date: LocalDate };

/** A session record joined with its sets, warm-ups first and then by index. */
export type Workout = z.infer<typeof workoutSessionSchema> & WorkoutAddress & { sets: SetLog[] };

/** The workout copies `routine`, so later edits of the plan never rewrite it. */
export function createWorkout(routine: Routine, sessionId: string, now: number): Workout {
  return {
    ...routine,
    sessionId,
    date: getLocalDate(now),
    startedAt: now,
    minuteOfDay: getMinuteOfDay(now),
    finishedAt: null,
    note: '',
    sets: [],
  };
}

export function getWorkoutAddress({ sessionId, date }: WorkoutAddress): WorkoutAddress {
  return { sessionId, date };
}

/** Stores the session record alone. Each set is a record of its own. */
export function putWorkoutSession(workout: Workout): RecordChange {
  return putRecord(workoutSessionRecordType, { id: workout.sessionId, date: workout.date }, workout);
}

/** Returns the workouts in one day's `records` in the order in which they began. */
export function selectWorkouts(records: readonly DiaryRecord[], date: LocalDate): Workout[] {
  const sets = sortBy(
    selectRecords(records, setLogRecordType).map(({ data }) => data),
    [({ kind }) => SET_KINDS.indexOf(kind), 'setIndex'],
  );
  const workouts = selectRecords(records, workoutSessionRecordType).map(({ id, data }) => ({
    ...data,
    sessionId: id,
    date,
    sets: sets.filter(({ sessionId }) => sessionId === id),
  }));
  return sortBy(workouts, ['startedAt']);
}

export function readWorkout(
  records: readonly DiaryRecord[],
  { sessionId, date }: WorkoutAddress,
): Workout | null {
  return selectWorkouts(records, date).find((workout) => workout.sessionId === sessionId) ?? null;
}

/** A workout is logged from its first set, so forgetting to finish it loses nothing. */
export function countLoggedWorkouts(records: readonly DiaryRecord[]): number {
  return uniqBy(selectRecords(records, setLogRecordType), ({ data }) => data.sessionId).length;
}

export function selectExerciseSets({ sets }: Workout, exerciseId: string): SetLog[] {
  return sets.filter((set) => set.exerciseId === exerciseId);
}

export function countWorkingSets(workout: Workout, exerciseId: string): number {
  return selectWorkingSets(selectExerciseSets(workout, exerciseId)).length;
}

export function getLastActivityTime({ startedAt, sets }: Workout): number {
  return Math.max(startedAt, ...sets.map(({ loggedAt }) => loggedAt));
}

/** Returns the exercise to resume at: the first unfinished one from that of the latest set onwards. */
export function findCurrentExercise(workout: Workout): PlannedExercise | undefined {
  const { exercises, sets } = workout;
  const latestExerciseId = maxBy(sets, ({ loggedAt }) => loggedAt)?.exerciseId;
  const startIndex = Math.max(
    0,
    exercises.findIndex(({ exerciseId }) => exerciseId === latestExerciseId),
  );
  const unfinishedExercise = exercises
    .slice(startIndex)
    .find(({ exerciseId, setCount }) => countWorkingSets(workout, exerciseId) < setCount);
  return unfinishedExercise ?? exercises.at(-1);
}
