import { findPlannedExercise, type PlannedExercise } from './routine';
import { deleteSetLog, putSetLog } from './setLog';
import {
  getLastActivityTime,
  putWorkoutSession,
  selectExerciseSets,
  type Workout,
  workoutSessionRecordType,
} from './workout';
import { IDLE_TIMEOUT_MS, summarizeWorkout } from './workoutSummary';
import { deleteRecord, type RecordChange } from '../records/diaryRecord';
import { countDaysBetween, type LocalDate, MS_PER_DAY, MS_PER_MINUTE } from '../time/localDate';
import type { NumberRange } from '../units/numberRange';

export const DURATION_MINUTES_RANGE: NumberRange = { min: 1, max: 1440 };

export interface WorkoutDetails {
  name: string;
  note: string;
  durationMinutes: number;
}

/** Replaces the exercise list, and deletes the sets of the exercises that leave it. */
export function putWorkoutExercises(workout: Workout, exercises: PlannedExercise[]): RecordChange[] {
  const updatedWorkout = { ...workout, exercises };
  const removedSets = workout.exercises
    .filter(({ exerciseId }) => !findPlannedExercise(updatedWorkout, exerciseId))
    .flatMap(({ exerciseId }) => selectExerciseSets(workout, exerciseId));
  return [putWorkoutSession(updatedWorkout), ...removedSets.map((set) => deleteSetLog(workout.date, set))];
}

/** A workout that is finished hours after its last set ends at that set. */
export function finishWorkout(workout: Workout, now: number): RecordChange[] {
  const lastActivityTime = getLastActivityTime(workout);
  const finishedAt = now - lastActivityTime < IDLE_TIMEOUT_MS ? now : lastActivityTime;
  return [putWorkoutSession({ ...workout, finishedAt })];
}

export function putWorkout(workout: Workout): RecordChange[] {
  return [putWorkoutSession(workout), ...workout.sets.map((set) => putSetLog(workout.date, set))];
}

export function deleteWorkout({ sessionId, date, sets }: Workout): RecordChange[] {
  return [
    deleteRecord(workoutSessionRecordType, { id: sessionId, date }),
    ...sets.map((set) => deleteSetLog(date, set)),
  ];
}

export function putWorkoutDetails(
  workout: Workout,
  { name, note, durationMinutes }: WorkoutDetails,
): RecordChange[] {
  return [
    putWorkoutSession({
      ...workout,
      name,
      note,
      finishedAt: workout.startedAt + durationMinutes * MS_PER_MINUTE,
    }),
  ];
}

/** Moves the session and its sets to `date`, at the same time of day. */
export function moveWorkout(workout: Workout, date: LocalDate): RecordChange[] {
  if (date === workout.date) return [];
  const offsetMs = countDaysBetween(workout.date, date) * MS_PER_DAY;
  const movedWorkout = {
    ...workout,
    date,
    startedAt: workout.startedAt + offsetMs,
    finishedAt: summarizeWorkout(workout).endedAt + offsetMs,
    sets: workout.sets.map((set) => ({ ...set, loggedAt: set.loggedAt + offsetMs })),
  };
  return [...deleteWorkout(workout), ...putWorkout(movedWorkout)];
}
