import { sumBy } from 'es-toolkit';

import { calculateMacroKcal, MACRO_NAMES, type Nutrients } from './nutrients';
import type { NumberRange } from '../units/numberRange';

export const MAX_FOOD_NAME_LENGTH = 80;

/** What can be typed for one serving or one quick entry. */
export const NUTRIENT_RANGES: Record<keyof Nutrients, NumberRange> = {
  kcal: { min: 0, max: 10_000 },
  proteinGrams: { min: 0, max: 1000 },
  carbsGrams: { min: 0, max: 2000 },
  fatGrams: { min: 0, max: 1000 },
  fiberGrams: { min: 0, max: 1000 },
  sugarGrams: { min: 0, max: 2000 },
  sodiumMilligrams: { min: 0, max: 40_000 },
};

export type NutrientsError =
  'macrosExceedWeight' | 'energyExceedsWeight' | 'energyBelowMacros' | 'sugarExceedsCarbs';

// Labels round their figures: a 13.5 g spoon of oil is printed as 14 g of fat.
const LABEL_ROUNDING_FACTOR = 1.05;
const PURE_FAT_KCAL_PER_GRAM = 9;
const MIN_SHARE_OF_MACRO_KCAL = 0.7;
const ENERGY_TOLERANCE_KCAL = 10;

/** Returns why `grams` of a food cannot hold `nutrients`, or null. `grams` is null when unknown. */
export function findNutrientsError(nutrients: Nutrients, grams: number | null): NutrientsError | null {
  const maxGrams = (grams ?? Infinity) * LABEL_ROUNDING_FACTOR;
  const macroGrams = sumBy(MACRO_NAMES, (name) => nutrients[name]);
  // Carbohydrate is left out, since fibre and sweeteners count as it and have little energy.
  const minKcal =
    calculateMacroKcal({ ...nutrients, carbsGrams: nutrients.sugarGrams ?? 0 }) * MIN_SHARE_OF_MACRO_KCAL;

  if (Math.max(macroGrams, nutrients.fiberGrams ?? 0) > maxGrams) return 'macrosExceedWeight';
  if (nutrients.kcal > maxGrams * PURE_FAT_KCAL_PER_GRAM) return 'energyExceedsWeight';
  if ((nutrients.sugarGrams ?? 0) > nutrients.carbsGrams * LABEL_ROUNDING_FACTOR) return 'sugarExceedsCarbs';
  if (nutrients.kcal + ENERGY_TOLERANCE_KCAL < minKcal) return 'energyBelowMacros';
  return null;
}
