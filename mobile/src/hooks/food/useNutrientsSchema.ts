import type { Nutrients } from '@dayring/core/food/nutrients';
import { findNutrientsError, NUTRIENT_RANGES } from '@dayring/core/food/ownFood';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../app/useFormat';
import { allowEmpty, useNumberSchema } from '../app/useNumberSchema';

export type NutrientTexts = Record<keyof Nutrients, string>;

interface NutrientsSchema {
  /** Calories are required, an empty macro is 0, and any other empty field is unknown. */
  schema: z.ZodType<Nutrients, NutrientTexts>;
  formatNutrients: (nutrients: Nutrients | undefined) => NutrientTexts;
  /** Adds an issue at `nutrients` when `grams` of a food cannot hold them. */
  checkNutrients: (nutrients: Nutrients, grams: number | null, context: z.RefinementCtx) => void;
}

export function useNutrientsSchema(): NutrientsSchema {
  const { t } = useTranslation('food');
  const { formatInput } = useFormat();
  const createNumberSchema = useNumberSchema();
  const optionalFields = mapValues(NUTRIENT_RANGES, (range) => allowEmpty(createNumberSchema(range)));

  return {
    schema: z
      .object({ ...optionalFields, kcal: createNumberSchema(NUTRIENT_RANGES.kcal) })
      .transform((values) => ({
        ...values,
        proteinGrams: values.proteinGrams ?? 0,
        carbsGrams: values.carbsGrams ?? 0,
        fatGrams: values.fatGrams ?? 0,
      })),
    formatNutrients: (nutrients) =>
      mapValues(NUTRIENT_RANGES, (_range, name) => formatInput(nutrients?.[name])),
    checkNutrients: (nutrients, grams, context) => {
      const error = findNutrientsError(nutrients, grams);
      if (error !== null)
        context.addIssue({ code: 'custom', path: ['nutrients'], message: t(`nutrientErrors.${error}`) });
    },
  };
}
