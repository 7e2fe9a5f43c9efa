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
import { putWorkoutSession, selectExerciseSets, type Workout } from './workout';
import { isWorkoutActive, summarizeWorkout } from './workoutSummary';
import type { RecordChange } from '../records/diaryRecord';

const COUNT_FIELDS = { warmUp: 'warmUpCount', working: 'setCount' } as const;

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
