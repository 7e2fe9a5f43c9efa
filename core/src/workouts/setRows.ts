import { range } from 'es-toolkit';

import { countSetRows, findSet } from './editSets';
import { type ProgressionInput, suggestWorkingSet } from './progression';
import type { PastSet } from './recentSets';
import { getSetValues, selectWorkingSets, type SetKind, type SetPosition, type SetValues } from './setLog';
import { suggestWarmUpSet } from './warmUp';
import { selectExerciseSets, type Workout } from './workout';

/** Loads this close differ only by the rounding of a unit conversion. */
const LOAD_TOLERANCE_KG = 0.01;

export interface SetRow {
  position: SetPosition;
  isLogged: boolean;
  /** What was logged, or else the suggestion that prefills the row. */
  values: SetValues;
  /** The same set of the previous workout. */
  previousValues: SetValues | null;
}

interface SetRowsInput extends ProgressionInput {
  workout: Workout;
  /** The previous workout's sets, warm-ups included. */
  previousSets: readonly PastSet[];
}

/** Lists one exercise's rows on the logging screen, warm-ups first. */
export function listSetRows(input: SetRowsInput): SetRow[] {
  const workingRows = listRowsOfKind(input, 'working', (setIndex) => prefillWorkingSet(input, setIndex));
  const workingSet = workingRows[0]?.values;
  if (workingSet === undefined) return [];

  const warmUpCount = countSetRows(input.workout, input.exercise.id, 'warmUp');
  const warmUpRows = listRowsOfKind(input, 'warmUp', (setIndex) =>
    suggestWarmUpSet({ ...input, workingSet, warmUpCount }, setIndex),
  );
  return [...warmUpRows, ...workingRows];
}

function listRowsOfKind(
  { workout, exercise, previousSets }: SetRowsInput,
  kind: SetKind,
  suggestSet: (setIndex: number) => SetValues,
): SetRow[] {
  const previousValues = previousSets.filter((set) => set.kind === kind).map(getSetValues);
  return range(countSetRows(workout, exercise.id, kind)).map((setIndex) => {
    const position = { exerciseId: exercise.id, kind, setIndex };
    const loggedSet = findSet(workout, position);
    return {
      position,
      isLogged: loggedSet !== undefined,
      values: getSetValues(loggedSet ?? suggestSet(setIndex)),
      previousValues: previousValues[setIndex] ?? null,
    };
  });
}

/** Once the lifter has chosen another load than the suggested one, the following sets repeat theirs. */
function prefillWorkingSet(input: SetRowsInput, setIndex: number): SetValues {
  const progression = { ...input, previousSets: selectWorkingSets(input.previousSets) };
  const precedingSet = selectWorkingSets(selectExerciseSets(input.workout, input.exercise.id))
    .filter((set) => set.setIndex < setIndex)
    .at(-1);
  if (precedingSet === undefined) return suggestWorkingSet(progression, setIndex);

  const suggestedWeightKg = suggestWorkingSet(progression, precedingSet.setIndex).weightKg;
  const hasOwnLoad = Math.abs(precedingSet.weightKg - suggestedWeightKg) > LOAD_TOLERANCE_KG;
  return hasOwnLoad || setIndex >= progression.previousSets.length
    ? precedingSet
    : suggestWorkingSet(progression, setIndex);
}
