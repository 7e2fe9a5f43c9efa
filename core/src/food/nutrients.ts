import { round, sumBy } from 'es-toolkit';
import { z } from 'zod';

export const MACRO_NAMES = ['proteinGrams', 'carbsGrams', 'fatGrams'] as const;
export type MacroName = (typeof MACRO_NAMES)[number];

/** Nutrients that a source may leave out. A missing value is unknown, not zero. */
export const OPTIONAL_NUTRIENT_NAMES = ['fiberGrams', 'sugarGrams', 'sodiumMilligrams'] as const;

export const KCAL_PER_GRAM: Record<MacroName, number> = { proteinGrams: 4, carbsGrams: 4, fatGrams: 9 };
export const FIBER_KCAL_PER_GRAM = 2;
export const KILOJOULES_PER_KCAL = 4.184;

const quantitySchema = z.number().nonnegative();

export const nutrientsSchema = z.object({
  kcal: quantitySchema,
  proteinGrams: quantitySchema,
  fatGrams: quantitySchema,
  carbsGrams: quantitySchema,
  fiberGrams: quantitySchema.optional(),
  sugarGrams: quantitySchema.optional(),
  sodiumMilligrams: quantitySchema.optional(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type Macros = Pick<Nutrients, MacroName>;

const STORED_FRACTION_DIGITS = 3;

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaled = { ...nutrients };
  for (const name of ['kcal', ...MACRO_NAMES, ...OPTIONAL_NUTRIENT_NAMES] as const) {
    const value = nutrients[name];
    if (value !== undefined) scaled[name] = round(value * factor, STORED_FRACTION_DIGITS);
  }
  return scaled;
}

export function calculateNutrients(per100: Nutrients, grams: number): Nutrients {
  return scaleNutrients(per100, grams / 100);
}

/** Adds up `items`. An optional nutrient is present when at least one item states it. */
export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const total: Nutrients = {
    kcal: sumBy(items, (item) => item.kcal),
    proteinGrams: sumBy(items, (item) => item.proteinGrams),
    fatGrams: sumBy(items, (item) => item.fatGrams),
    carbsGrams: sumBy(items, (item) => item.carbsGrams),
  };
  for (const name of OPTIONAL_NUTRIENT_NAMES) {
    if (items.some((item) => item[name] !== undefined)) total[name] = sumBy(items, (item) => item[name] ?? 0);
  }
  return total;
}

/** Returns the energy of `macros` by the general Atwater factors. */
export function calculateMacroKcal(macros: Macros): number {
  return sumBy(MACRO_NAMES, (name) => macros[name] * KCAL_PER_GRAM[name]);
}
