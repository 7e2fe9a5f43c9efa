import { clamp } from 'es-toolkit';

import { type PlateClass, PORTION_PRIORS } from './plateClasses';
import { GRAMS_RANGE, type PortionUnit } from '../../food/amount';
import type { Food } from '../../food/food';

// Exponents of the measured weight in a geometric mean with the typical portion.
const AREA_WEIGHT_WITH_PLATE_SCALE = 0.9;
const AREA_WEIGHT_WITHOUT_PLATE_SCALE = 0.65;

const PORTION_SIZE_FACTORS = { small: 2 / 3, medium: 1, large: 1.4 };
type PortionSize = keyof typeof PORTION_SIZE_FACTORS;

const MEAL_PORTION_UNITS: PortionUnit[] = ['serving', 'bowl', 'handful', 'glass'];
const MIN_STANDARD_PORTION_GRAMS = 10;
const DEFAULT_PORTION_GRAMS = 100;

export interface PortionPreset {
  size: PortionSize;
  grams: number;
}

/** Estimates a weight from the covered area, drawn toward the typical portion because depth is not seen. */
export function estimateGrams(plateClass: PlateClass, areaSquareCm: number, hasPlateScale: boolean): number {
  const { typicalGrams, gramsPerSquareCm } = PORTION_PRIORS[plateClass];
  if (gramsPerSquareCm === null) return typicalGrams;
  const areaWeight = hasPlateScale ? AREA_WEIGHT_WITH_PLATE_SCALE : AREA_WEIGHT_WITHOUT_PLATE_SCALE;
  return roundEstimate((areaSquareCm * gramsPerSquareCm) ** areaWeight * typicalGrams ** (1 - areaWeight));
}

/** Rounds to 5 g above 20 g, so that an estimate does not look like a measurement. */
export function roundEstimate(grams: number): number {
  const step = grams > 20 ? 5 : 1;
  return clamp(Math.round(grams / step) * step, GRAMS_RANGE.min, GRAMS_RANGE.max);
}

/** Returns what is eaten at one meal: a handful of almonds rather than one almond. */
export function getStandardPortionGrams({ portions }: Food): number {
  const portion =
    portions.find(({ unit }) => MEAL_PORTION_UNITS.includes(unit)) ??
    portions.find(({ grams }) => grams >= MIN_STANDARD_PORTION_GRAMS);
  return portion?.grams ?? DEFAULT_PORTION_GRAMS;
}

export function listPortionPresets(food: Food): PortionPreset[] {
  const standardGrams = getStandardPortionGrams(food);
  return (['small', 'medium', 'large'] as const).map((size) => ({
    size,
    grams: roundEstimate(standardGrams * PORTION_SIZE_FACTORS[size]),
  }));
}
