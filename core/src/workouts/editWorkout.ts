import { range } from 'es-toolkit';

import { findPlannedExercise, type PlannedExercise, SET_COUNT_RANGE, updateExercise } from './routine';
import {
  deleteSetLog,
  getSetValues,
  putSetLog,
  selectWorkingSets,
  type SetKind,
  type SetLog,
  type SetPosition,
  type SetValues,
} from './setLog';
import {
  getLastActivityTime,
  putWorkoutSession,
  selectExerciseSets,
  type Workout,
  workoutSessionRecordType,
} from './workout';
import { IDLE_TIMEOUT_MS, isWorkoutActive, summarizeWorkout } from './workoutSummary';
import { deleteRecord, type RecordChange } from '../records/diaryRecord';
import { countDaysBetween, type LocalDate, MS_PER_DAY, MS_PER_MINUTE } from '../time/localDate';
import type { NumberRange } from '../units/numberRange';

export const DURATION_MINUTES_RANGE: NumberRange = { min: 1, max: 1440 };

const COUNT_FIELDS = { warmUp: 'warmUpCount', working: 'setCount' } as const;

export interface WorkoutDetails {
  name: string;
  note: string;
  durationMinutes: number;
}

function selectSetsOfKind(workout: Workout, { exerciseId, kind }: Omit<SetPosition, 'setIndex'>): SetLog[] {
  return selectExerciseSets(workout, exerciseId).filter((set) => set.kind === kind);
}

export function findSet(workout: Workout, position: SetPosition): SetLog | undefined {
  return selectSetsOfKind(workout, position).find(({ setIndex }) => setIndex === position.setIndex);
}

/** Counts an exercise's rows, which include any set that another device logged beyond the planned ones. */
export function countSetRows(workout: Workout, exerciseId: string, kind: SetKind): number {
  const plannedCount = findPlannedExercise(workout, exerciseId)?.[COUNT_FIELDS[kind]] ?? 0;
  return Math.max(
    plannedCount,
    ...selectSetsOfKind(workout, { exerciseId, kind }).map(({ setIndex }) => setIndex + 1),
  );
}

function putRowCount(workout: Workout, exerciseId: string, kind: SetKind, rowCount: number): RecordChange {
  const exercises = updateExercise(workout.exercises, exerciseId, { [COUNT_FIELDS[kind]]: rowCount });
  return putWorkoutSession({ ...workout, exercises });
}

/** Logs the set at `position`, or corrects it. Neither a correction nor an edit of history moves the clock. */
export function logSet(
  workout: Workout,
  position: SetPosition,
  values: SetValues,
  now: number,
): RecordChange[] {
  const summary = summarizeWorkout(workout);
  const loggedAt =
    findSet(workout, position)?.loggedAt ?? (isWorkoutActive(summary, now) ? now : summary.endedAt);
  return [
    putSetLog(workout.date, { ...position, ...getSetValues(values), sessionId: workout.sessionId, loggedAt }),
  ];
}

/** Logs the first open working set of `planned`, adding the exercise or a row when there is none. */
export function appendSet(
  workout: Workout,
  planned: PlannedExercise,
  values: SetValues,
  now: number,
): RecordChange[] {
  const { exerciseId } = planned;
  const usedIndexes = selectWorkingSets(selectExerciseSets(workout, exerciseId)).map(
    ({ setIndex }) => setIndex,
  );
  const setIndex =
    range(usedIndexes.length).find((index) => !usedIndexes.includes(index)) ?? usedIndexes.length;
  const exercises = findPlannedExercise(workout, exerciseId)
    ? workout.exercises
    : [...workout.exercises, planned];
  return [
    putRowCount({ ...workout, exercises }, exerciseId, 'working', Math.max(planned.setCount, setIndex + 1)),
    ...logSet(workout, { exerciseId, kind: 'working', setIndex }, values, now),
  ];
}

/** Marks a set as not done, and keeps its row. */
export function clearSet(workout: Workout, position: SetPosition): RecordChange[] {
  const set = findSet(workout, position);
  return set === undefined ? [] : [deleteSetLog(workout.date, set)];
}

export function addSetRows(
  workout: Workout,
  exerciseId: string,
  kind: SetKind,
  addedCount = 1,
): RecordChange[] {
  const rowCount = Math.min(SET_COUNT_RANGE.max, countSetRows(workout, exerciseId, kind) + addedCount);
  return [putRowCount(workout, exerciseId, kind, rowCount)];
}

/** Removes a row and moves the later sets up. An exercise's only working row is cleared instead. */
export function removeSetRow(workout: Workout, position: SetPosition): RecordChange[] {
  const { exerciseId, kind, setIndex } = position;
  const minRowCount = kind === 'working' ? SET_COUNT_RANGE.min : 0;
  const affectedSets = selectSetsOfKind(workout, position).filter((set) => set.setIndex >= setIndex);
  const movedSets = affectedSets
    .filter((set) => set.setIndex > setIndex)
    .map((set) => ({ ...set, setIndex: set.setIndex - 1 }));
  const deletedSets = affectedSets.filter((set) =>
    movedSets.every((moved) => moved.setIndex !== set.setIndex),
  );
  return [
    putRowCount(
      workout,
      exerciseId,
      kind,
      Math.max(minRowCount, countSetRows(workout, exerciseId, kind) - 1),
    ),
    ...deletedSets.map((set) => deleteSetLog(workout.date, set)),
    ...movedSets.map((set) => putSetLog(workout.date, set)),
  ];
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
