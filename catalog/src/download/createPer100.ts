import { KILOJOULES_PER_KCAL } from '@dayring/core/food/nutrients';
import { mapValues, round } from 'es-toolkit';

import { isEnergyConsistent } from '../energyCheck';
import type { SourceFood } from '../importing/sourceFood';

/** What a source states per 100 g. `sodium` is in milligrams, and the other weights are in grams. */
export type StatedFigures = Partial<
  Record<
    | 'kcal'
    | 'kilojoules'
    | 'protein'
    | 'fat'
    | 'carbs'
    | 'fiber'
    | 'sugar'
    | 'sodium'
    | 'alcohol'
    | 'polyols',
    number
  >
>;

/**
 * Returns null when a macro is missing, or when no stated energy agrees with the macros. Contributors
 * sometimes put kilojoules into the kcal field, so the kilojoules are used whenever the kcal disagree.
 */
export function createPer100(figures: StatedFigures): SourceFood['per100'] | null {
  const { protein, fat, carbs, fiber, sugar, sodium, alcohol, polyols, kilojoules } = figures;
  if (protein === undefined || fat === undefined || carbs === undefined) return null;

  const macros = { proteinGrams: protein, fatGrams: fat, carbsGrams: carbs };
  const allowances = { alcoholGrams: alcohol, polyolGrams: polyols };
  const kcal = [figures.kcal, kilojoules === undefined ? undefined : kilojoules / KILOJOULES_PER_KCAL].find(
    (value) =>
      value !== undefined && isEnergyConsistent({ ...macros, kcal: value, fiberGrams: fiber }, allowances),
  );
  if (kcal === undefined) return null;

  const optionalFigures = { fiberGrams: fiber, sugarGrams: sugar, sodiumMilligrams: sodium };
  return {
    ...mapValues({ kcal, ...macros }, (value) => round(Math.max(0, value), 2)),
    ...mapValues(optionalFigures, (value) => (value === undefined ? null : round(value, 2))),
  };
}
