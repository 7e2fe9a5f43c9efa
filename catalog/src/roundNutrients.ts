import type { Nutrients } from '@dayring/core/food/nutrients';
import { round } from 'es-toolkit';

function roundOptional(value: number | undefined, fractionDigits: number): number | undefined {
  return value === undefined ? undefined : round(value, fractionDigits);
}

/** Rounds `nutrients` to the precision of a label: whole kcal and milligrams, and tenths of a gram. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  return {
    kcal: round(nutrients.kcal),
    proteinGrams: round(nutrients.proteinGrams, 1),
    fatGrams: round(nutrients.fatGrams, 1),
    carbsGrams: round(nutrients.carbsGrams, 1),
    fiberGrams: roundOptional(nutrients.fiberGrams, 1),
    sugarGrams: roundOptional(nutrients.sugarGrams, 1),
    sodiumMilligrams: roundOptional(nutrients.sodiumMilligrams, 0),
  };
}
