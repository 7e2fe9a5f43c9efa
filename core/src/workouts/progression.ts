import { getLoadIncrementKg, getLoadRange, roundLoadKg } from './load';
import type { LibraryExercise } from './ownExercise';
import type { PlannedExercise } from './routine';
import { createRepSet, createTimedSet, DURATION_SECONDS_RANGE, REPS_RANGE, type SetValues } from './setLog';
import type { UnitSystem } from '../units/units';

const DURATION_INCREMENT_SECONDS = 5;

/** In kilograms and in pounds: a load that was logged in the other system becomes a round figure. */
const LOAD_PRECISION: Record<UnitSystem, number> = { metric: 0.25, imperial: 2.5 };

export type ProgressionStep = 'findLoad' | 'setBaseline' | 'addLoad' | 'addReps' | 'addTime';

export interface ProgressionInput {
  exercise: LibraryExercise;
  planned: PlannedExercise;
  /** The working sets of the previous workout. */
  previousSets: readonly SetValues[];
  unitSystem: UnitSystem;
}

/** Double progression: add reps until every set reaches the top of the range, then add load. */
export function getProgressionStep({ exercise, planned, previousSets }: ProgressionInput): ProgressionStep {
  if (previousSets.length === 0) return exercise.measure === 'weightReps' ? 'findLoad' : 'setBaseline';
  if (exercise.measure === 'time') return 'addTime';

  const isLoaded = exercise.measure === 'weightReps' || previousSets.every(({ weightKg }) => weightKg > 0);
  return isLoaded && previousSets.every(({ reps }) => reps >= planned.targetRange.max)
    ? 'addLoad'
    : 'addReps';
}

/** Suggests a working set from the same set of the previous workout, or from its last one. */
export function suggestWorkingSet(input: ProgressionInput, setIndex: number): SetValues {
  const { exercise, planned, previousSets, unitSystem } = input;
  const { min, max } = planned.targetRange;
  const previousSet = previousSets[setIndex] ?? previousSets.at(-1);
  if (previousSet === undefined)
    return exercise.measure === 'time' ? createTimedSet(min) : createRepSet(0, min);

  const { weightKg, reps, durationSeconds } = previousSet;
  switch (getProgressionStep(input)) {
    case 'addTime':
      return createTimedSet(
        Math.min(durationSeconds + DURATION_INCREMENT_SECONDS, DURATION_SECONDS_RANGE.max),
      );
    case 'addLoad': {
      const nextWeightKg = roundLoadKg(
        weightKg + getLoadIncrementKg(exercise, unitSystem),
        LOAD_PRECISION[unitSystem],
        unitSystem,
      );
      return createRepSet(Math.min(nextWeightKg, getLoadRange(exercise).max), min);
    }
    default: {
      // Without a load to add, reps keep rising past the range.
      const maxReps = weightKg > 0 ? Math.max(reps, max) : REPS_RANGE.max;
      return createRepSet(weightKg, Math.min(reps + 1, maxReps));
    }
  }
}
