import { clamp } from 'es-toolkit';

import { getLoadUnit, roundToIncrementKg } from './load';
import type { LibraryExercise } from './ownExercise';
import { DEFAULT_PLATE_SETS } from './plates';
import { createRepSet, createTimedSet, type SetValues } from './setLog';
import { convertToMetric, type UnitSystem } from '../units/units';

export const DEFAULT_WARM_UP_COUNT = 3;

const FIRST_WARM_UP = { loadShare: 0.4, reps: 8 };
const LAST_WARM_UP = { loadShare: 0.8, reps: 2 };

interface WarmUpInput {
  exercise: LibraryExercise;
  workingSet: SetValues;
  warmUpCount: number;
  unitSystem: UnitSystem;
}

/** Ramps evenly from 40% of the working load for 8 reps to 80% for 2. A single warm-up is halfway. */
export function suggestWarmUpSet(
  { exercise, workingSet, warmUpCount, unitSystem }: WarmUpInput,
  setIndex: number,
): SetValues {
  if (exercise.measure === 'time') return createTimedSet(Math.ceil(workingSet.durationSeconds / 2));
  if (exercise.measure === 'bodyweightReps') return createRepSet(0, Math.ceil(workingSet.reps / 2));

  const progress = warmUpCount > 1 ? setIndex / (warmUpCount - 1) : 0.5;
  const loadShare = FIRST_WARM_UP.loadShare + progress * (LAST_WARM_UP.loadShare - FIRST_WARM_UP.loadShare);
  const reps = Math.round(FIRST_WARM_UP.reps + progress * (LAST_WARM_UP.reps - FIRST_WARM_UP.reps));

  const barKg = convertToMetric(DEFAULT_PLATE_SETS[unitSystem].barWeight, getLoadUnit(unitSystem));
  const minWeightKg = exercise.equipment.includes('barbell') ? Math.min(barKg, workingSet.weightKg) : 0;
  const weightKg = roundToIncrementKg(workingSet.weightKg * loadShare, exercise, unitSystem);
  return createRepSet(clamp(weightKg, minWeightKg, workingSet.weightKg), reps);
}
