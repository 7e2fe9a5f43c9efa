import {
  calculateMacroKcal,
  FIBER_KCAL_PER_GRAM,
  KCAL_PER_GRAM,
  MACRO_NAMES,
  type Macros,
  type Nutrients,
} from '@dayring/core/food/nutrients';
import type { NumberRange } from '@dayring/core/units/numberRange';
import { sumBy } from 'es-toolkit';

const ALCOHOL_KCAL_PER_GRAM = 7;
/** Covers rounding on labels, and organic acids, which no source lists. */
const TOLERANCE_KCAL = 20;
const TOLERANCE_RATIO = 0.1;

export interface EnergyAllowances {
  /** Per 100 g. */
  alcoholGrams?: number;
  /** The sugar alcohols among the carbohydrates of 100 g, which may give no energy. */
  polyolGrams?: number;
  /** Food-specific kcal per gram of each macro. */
  atwaterFactors?: Macros;
}

/**
 * Returns the range of kcal that the macros of `per100` can explain. American labels count fibre among
 * the carbohydrates and may give it no energy. European labels count it apart, at 2 kcal a gram.
 */
export function calculateExpectedKcalRange(
  per100: Nutrients,
  allowances: EnergyAllowances = {},
): NumberRange {
  const { alcoholGrams = 0, polyolGrams = 0, atwaterFactors = KCAL_PER_GRAM } = allowances;
  const generalKcal = calculateMacroKcal(per100);
  const fiberGrams = per100.fiberGrams ?? 0;
  const estimates = [
    generalKcal - KCAL_PER_GRAM.carbsGrams * Math.min(fiberGrams + polyolGrams, per100.carbsGrams),
    generalKcal + FIBER_KCAL_PER_GRAM * fiberGrams,
    sumBy(MACRO_NAMES, (name) => per100[name] * atwaterFactors[name]),
  ].map((kcal) => kcal + ALCOHOL_KCAL_PER_GRAM * alcoholGrams);
  const toleranceKcal = Math.max(TOLERANCE_KCAL, TOLERANCE_RATIO * generalKcal);
  return {
    min: Math.max(0, Math.min(...estimates) - toleranceKcal),
    max: Math.max(...estimates) + toleranceKcal,
  };
}

export function isEnergyConsistent(per100: Nutrients, allowances?: EnergyAllowances): boolean {
  const { min, max } = calculateExpectedKcalRange(per100, allowances);
  return per100.kcal >= min && per100.kcal <= max;
}
