import { calculateMacroKcal, FIBER_KCAL_PER_GRAM, KCAL_PER_GRAM, type Nutrients } from '../../food/nutrients';

/** US labels round energy to 10 kcal and macros to a gram. */
const ROUNDING_TOLERANCE_KCAL = 8;
/** Makers may use factors specific to the food in place of 4, 4 and 9 kcal a gram. */
const FACTOR_TOLERANCE_RATIO = 0.07;

/** Returns the gap between the stated energy and that of the macros, in multiples of the tolerance. */
export function calculateEnergyDeviation(nutrients: Nutrients): number {
  const { kcal, fiberGrams = 0 } = nutrients;
  const macroKcal = calculateMacroKcal(nutrients);
  // US carbohydrate includes fibre, which may count as no energy. European carbohydrate excludes it.
  const minKcal = macroKcal - KCAL_PER_GRAM.carbsGrams * Math.min(fiberGrams, nutrients.carbsGrams);
  const maxKcal = macroKcal + FIBER_KCAL_PER_GRAM * fiberGrams;
  return (
    Math.max(minKcal - kcal, kcal - maxKcal, 0) / (ROUNDING_TOLERANCE_KCAL + FACTOR_TOLERANCE_RATIO * kcal)
  );
}

export function isEnergyConsistent(nutrients: Nutrients): boolean {
  return calculateEnergyDeviation(nutrients) <= 1;
}
