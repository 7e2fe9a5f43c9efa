import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { getLocalDate } from '@dayring/core/time/localDate';
import { appendSet } from '@dayring/core/workouts/editSets';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { prescribeExercise } from '@dayring/core/workouts/plan/prescription';
import { readPlanDay } from '@dayring/core/workouts/planDay';
import { createRestTimer } from '@dayring/core/workouts/restTimer';
import { EMPTY_ROUTINE, findPlannedExercise, type Routine } from '@dayring/core/workouts/routine';
import type { SetValues } from '@dayring/core/workouts/setLog';
import {
  createWorkout,
  findCurrentExercise,
  getWorkoutAddress,
  putWorkoutSession,
  readWorkout,
  type Workout,
  type WorkoutAddress,
} from '@dayring/core/workouts/workout';
import { findActiveWorkout, UNFINISHED_BUCKET, workoutIndex } from '@dayring/core/workouts/workoutSummary';

import { restTimerValue } from './restTimerValue';
import type { Services } from '../../services/services';
import type { DiaryStore } from '../diary/diaryStore';

export interface WorkoutDependencies extends Pick<Services, 'clock' | 'createId'> {
  diary: DiaryStore;
}

interface LoggedSet {
  address: WorkoutAddress;
  exerciseId: string;
  undoChanges: RecordChange[];
}

/** Edits the stored workout with no other write in between, and returns the changes that undo it. */
export function updateWorkout(
  diary: DiaryStore,
  address: WorkoutAddress,
  getChanges: (workout: Workout) => RecordChange[],
): Promise<RecordChange[]> {
  return diary.updateDay(address.date, (records) => {
    const workout = readWorkout(records, address);
    return workout === null ? [] : getChanges(workout);
  });
}

export async function readActiveWorkout({ diary, clock }: WorkoutDependencies): Promise<Workout | null> {
  const summary = findActiveWorkout(await diary.readIndex(workoutIndex, [UNFINISHED_BUCKET]), clock.getNow());
  return summary === null ? null : readWorkout(await diary.readDay(summary.date), summary);
}

function getTodayRoutine({ diary, clock }: WorkoutDependencies): Routine {
  return readPlanDay(diary.getLibraryRecords(), getLocalDate(clock.getNow())) ?? EMPTY_ROUTINE;
}

/** Starts `routine`, unless a workout is in progress, which is returned instead. */
export async function startWorkout(
  dependencies: WorkoutDependencies,
  routine: Routine,
): Promise<WorkoutAddress> {
  const { diary, clock, createId } = dependencies;
  const activeWorkout = await readActiveWorkout(dependencies);
  if (activeWorkout !== null) return getWorkoutAddress(activeWorkout);

  const workout = createWorkout(routine, createId(), clock.getNow());
  await diary.write([putWorkoutSession(workout)]);
  return getWorkoutAddress(workout);
}

export function startTodayWorkout(dependencies: WorkoutDependencies): Promise<WorkoutAddress> {
  return startWorkout(dependencies, getTodayRoutine(dependencies));
}

/**
 * Logs a working set and starts the rest timer, starting today's workout if need be. Without
 * `exercise` it logs the current exercise of the workout in progress, or returns null.
 */
export async function logNextSet(
  dependencies: WorkoutDependencies,
  values: SetValues,
  exercise?: LibraryExercise,
): Promise<LoggedSet | null> {
  const { diary, clock, createId } = dependencies;
  const now = clock.getNow();
  const activeWorkout = await readActiveWorkout(dependencies);
  const workout = activeWorkout ?? createWorkout(getTodayRoutine(dependencies), createId(), now);
  const planned = exercise
    ? (findPlannedExercise(workout, exercise.id) ?? prescribeExercise(exercise))
    : activeWorkout && findCurrentExercise(activeWorkout);
  if (!planned) return null;

  await diary.values.write(restTimerValue, createRestTimer(planned.restSeconds, now));
  const undoChanges = await diary.updateDay(workout.date, (records) =>
    appendSet(readWorkout(records, workout) ?? workout, planned, values, now),
  );
  return { address: getWorkoutAddress(workout), exerciseId: planned.exerciseId, undoChanges };
}
