import { z } from 'zod';

import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const TARGET_RANGES = {
  kcal: { min: 1200, max: 10_000 },
  proteinGrams: { min: 0, max: 700 },
  fatGrams: { min: 0, max: 700 },
  carbsGrams: { min: 0, max: 2000 },
} satisfies Record<string, NumberRange>;

export const targetsSchema = z.object({
  kcal: createRangeSchema(TARGET_RANGES.kcal),
  proteinGrams: createRangeSchema(TARGET_RANGES.proteinGrams),
  fatGrams: createRangeSchema(TARGET_RANGES.fatGrams),
  carbsGrams: createRangeSchema(TARGET_RANGES.carbsGrams),
});
export type Targets = z.infer<typeof targetsSchema>;
