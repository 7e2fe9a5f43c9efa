import { z } from 'zod';

const quantitySchema = z.number().nonnegative();

/** One line of a food data file. `npm run catalog:download` writes these, and the build reads them. */
export const sourceFoodSchema = z.object({
  id: z.string().regex(/^(fdc|off):\d{1,15}$/),
  source: z.enum(['sr_legacy', 'fndds', 'foundation', 'usda_branded', 'open_food_facts']),
  name: z.string(),
  brand: z.string().nullable(),
  category: z.string().nullable(),
  /** The unit of `per100` and of each portion's `amount`. */
  unit: z.enum(['g', 'ml']),
  per100: z.object({
    kcal: quantitySchema,
    proteinGrams: quantitySchema,
    fatGrams: quantitySchema,
    // USDA computes carbohydrate by difference, which can come out slightly below zero.
    carbsGrams: z.number(),
    fiberGrams: z.number().nullable(),
    sugarGrams: z.number().nullable(),
    sodiumMilligrams: z.number().nullable(),
  }),
  portions: z.array(z.object({ label: z.string(), amount: z.number() })),
  barcodes: z.array(z.string()),
});
export type SourceFood = z.infer<typeof sourceFoodSchema>;
export type SourcePortion = SourceFood['portions'][number];
