import { intersection } from 'es-toolkit';

import type { LibraryExercise } from './ownExercise';
import { LOAD_KG_RANGE } from './setLog';
import type { Equipment, Muscle } from '../exercises/exercise';
import type { NumberRange } from '../units/numberRange';
import {
  convertFromMetric,
  convertToMetric,
  DISPLAY_UNITS,
  type DisplayUnit,
  type UnitSystem,
} from '../units/units';

type LoadType = 'upperBodyBar' | 'lowerBodyBar' | 'dumbbell' | 'kettlebell' | 'machine';

const BAR_EQUIPMENT: Equipment[] = ['barbell', 'ezBar', 'trapBar', 'smithMachine'];
const LOWER_BODY_MUSCLES: Muscle[] = ['quads', 'hamstrings', 'glutes', 'lowerBack'];

/** `increments` are in kilograms and in pounds. A load above `maxKg` is taken for a typo. */
const LOAD_RULES: Record<LoadType, { increments: Record<UnitSystem, number>; maxKg: number }> = {
  upperBodyBar: { increments: { metric: 2.5, imperial: 5 }, maxKg: 500 },
  lowerBodyBar: { increments: { metric: 5, imperial: 10 }, maxKg: 600 },
  dumbbell: { increments: { metric: 2, imperial: 5 }, maxKg: 200 },
  kettlebell: { increments: { metric: 4, imperial: 10 }, maxKg: 200 },
  machine: { increments: { metric: 2.5, imperial: 5 }, maxKg: LOAD_KG_RANGE.max },
};

export function usesBar({ equipment }: LibraryExercise): boolean {
  return intersection(equipment, BAR_EQUIPMENT).length > 0;
}

function getLoadType(exercise: LibraryExercise): LoadType {
  if (usesBar(exercise))
    return LOWER_BODY_MUSCLES.includes(exercise.primaryMuscles[0]) ? 'lowerBodyBar' : 'upperBodyBar';
  if (exercise.equipment.includes('dumbbell')) return 'dumbbell';
  return exercise.equipment.includes('kettlebell') ? 'kettlebell' : 'machine';
}

/** Loads keep two decimals in both systems, for fractional plates. */
export function getLoadUnit(unitSystem: UnitSystem): DisplayUnit {
  return { ...DISPLAY_UNITS[unitSystem].bodyWeight, fractionDigits: 2 };
}

export function getLoadRange(exercise: LibraryExercise): NumberRange {
  return { min: LOAD_KG_RANGE.min, max: LOAD_RULES[getLoadType(exercise)].maxKg };
}

export function getLoadIncrementKg(exercise: LibraryExercise, unitSystem: UnitSystem): number {
  return convertToMetric(LOAD_RULES[getLoadType(exercise)].increments[unitSystem], getLoadUnit(unitSystem));
}

/** Rounds `weightKg` to a multiple of `step`, which is in the load unit of `unitSystem`. */
export function roundLoadKg(weightKg: number, step: number, unitSystem: UnitSystem): number {
  const unit = getLoadUnit(unitSystem);
  return convertToMetric(Math.round(convertFromMetric(weightKg, unit) / step) * step, unit);
}

/** Rounds `weightKg` to a load that the exercise's equipment offers. */
export function roundToIncrementKg(
  weightKg: number,
  exercise: LibraryExercise,
  unitSystem: UnitSystem,
): number {
  return roundLoadKg(weightKg, LOAD_RULES[getLoadType(exercise)].increments[unitSystem], unitSystem);
}
