import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { DURATION_SECONDS_RANGE, SECONDS_PER_MINUTE } from './setLog';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const SET_COUNT_RANGE: NumberRange = { min: 1, max: 30 };
export const REST_SECONDS_RANGE: NumberRange = { min: 0, max: 900 };
export const MAX_EXERCISE_COUNT = 40;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

const ROUTINE_FOCUSES = ['fullBody', 'upper', 'lower', 'push', 'pull', 'legs', 'custom'] as const;
export type RoutineFocus = (typeof ROUTINE_FOCUSES)[number];

const targetSchema = createRangeSchema(DURATION_SECONDS_RANGE).int();

const plannedExerciseSchema = z.object({
  /** Unique within a routine. */
  exerciseId: z.string(),
  setCount: createRangeSchema(SET_COUNT_RANGE).int(),
  warmUpCount: z.int().nonnegative().max(SET_COUNT_RANGE.max),
  /** Reps, or seconds for a timed exercise. */
  targetRange: z.object({ min: targetSchema, max: targetSchema }),
  /** 0 turns the rest timer off. */
  restSeconds: createRangeSchema(REST_SECONDS_RANGE).int(),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;

export const routineTitleSchema = z.object({
  focus: z.enum(ROUTINE_FOCUSES),
  /** The user's own name. While it is empty, the focus is shown in the app's language. */
  name: z.string().trim().max(MAX_NAME_LENGTH),
});
export type RoutineTitle = z.infer<typeof routineTitleSchema>;

/** What a plan day and a workout share: a titled list of exercises. */
export const routineSchema = routineTitleSchema.extend({
  exercises: z.array(plannedExerciseSchema).max(MAX_EXERCISE_COUNT),
});
export type Routine = z.infer<typeof routineSchema>;

export const EMPTY_ROUTINE: Routine = { focus: 'custom', name: '', exercises: [] };

const TYPICAL_SET_SECONDS = 45;
const EXERCISE_SETUP_SECONDS = 90;
const ESTIMATE_STEP_MINUTES = 5;

export function estimateDurationMinutes({ exercises }: Routine): number {
  const seconds = sumBy(exercises, ({ setCount, warmUpCount, targetRange, restSeconds }) => {
    const setSeconds = Math.max(TYPICAL_SET_SECONDS, targetRange.max);
    return EXERCISE_SETUP_SECONDS + (setCount + warmUpCount) * setSeconds + setCount * restSeconds;
  });
  return Math.ceil(seconds / SECONDS_PER_MINUTE / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES;
}

export function countPlannedSets({ exercises }: Routine): number {
  return sumBy(exercises, ({ setCount }) => setCount);
}

export function findPlannedExercise({ exercises }: Routine, exerciseId: string): PlannedExercise | undefined {
  return exercises.find((planned) => planned.exerciseId === exerciseId);
}

export function updateExercise(
  exercises: readonly PlannedExercise[],
  exerciseId: string,
  fields: Partial<PlannedExercise>,
): PlannedExercise[] {
  return exercises.map((planned) =>
    planned.exerciseId === exerciseId ? { ...planned, ...fields } : planned,
  );
}

export function removeExercise(exercises: readonly PlannedExercise[], exerciseId: string): PlannedExercise[] {
  return exercises.filter((planned) => planned.exerciseId !== exerciseId);
}

/** Puts `planned` at `index`, moving it there when the list already has it. */
export function insertExercise(
  exercises: readonly PlannedExercise[],
  planned: PlannedExercise,
  index: number,
): PlannedExercise[] {
  const otherExercises = removeExercise(exercises, planned.exerciseId);
  return [...otherExercises.slice(0, index), planned, ...otherExercises.slice(index)];
}
