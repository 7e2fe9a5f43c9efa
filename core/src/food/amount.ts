import { round } from 'es-toolkit';
import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const GRAMS_RANGE: NumberRange = { min: 1, max: 5000 };

/** "spoon" is a tablespoon. */
export const PORTION_UNITS = [
  'piece',
  'slice',
  'spoon',
  'teaspoon',
  'cup',
  'glass',
  'bowl',
  'serving',
  'handful',
  'scoop',
  'can',
  'bottle',
  'pack',
  'shot',
] as const;
export type PortionUnit = (typeof PORTION_UNITS)[number];

export const portionSchema = z.object({
  unit: z.enum(PORTION_UNITS),
  /** The weight of one unit. */
  grams: createRangeSchema(GRAMS_RANGE),
});
export type Portion = z.infer<typeof portionSchema>;

export const amountSchema = z.object({
  grams: createRangeSchema(GRAMS_RANGE),
  /** How the amount was counted, or null when it was given by weight. */
  count: z.object({ unit: z.enum(PORTION_UNITS), quantity: z.number().positive() }).nullable(),
});
export type Amount = z.infer<typeof amountSchema>;

export function createGramsAmount(grams: number): Amount {
  return { grams, count: null };
}

export function createPortionAmount(portion: Portion, quantity: number): Amount {
  return { grams: round(portion.grams * quantity, 2), count: { unit: portion.unit, quantity } };
}

/** Returns `lastAmount` at the portion's current weight, or else one usual portion, or else 100 g. */
export function getDefaultAmount(portions: readonly Portion[], lastAmount?: Amount): Amount {
  if (lastAmount !== undefined) {
    const { grams, count } = lastAmount;
    const portion = portions.find(({ unit }) => unit === count?.unit);
    return portion && count ? createPortionAmount(portion, count.quantity) : createGramsAmount(grams);
  }
  const [usualPortion] = portions;
  return usualPortion === undefined ? createGramsAmount(100) : createPortionAmount(usualPortion, 1);
}
