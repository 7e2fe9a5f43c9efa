import { GRAMS_RANGE, PORTION_UNITS, type PortionUnit } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { FOOD_ART_NAMES, type FoodArtName } from '@dayring/core/food/foodArt';
import { scaleNutrients } from '@dayring/core/food/nutrients';
import { DISPLAY_UNITS } from '@dayring/core/units/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { uniqBy } from 'es-toolkit';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type NutrientTexts, useNutrientsSchema } from './useNutrientsSchema';
import { useFormat } from '../app/useFormat';
import { useNumberSchema } from '../app/useNumberSchema';

export interface FoodFormValues {
  name: string;
  brand: string;
  art: FoodArtName;
  isLiquid: boolean;
  basis: 'per100' | 'serving';
  /** The weight that `nutrients` are stated for. */
  basisGrams: string;
  nutrients: NutrientTexts;
  portions: { unit: PortionUnit; grams: string }[];
}

type FoodFields = Pick<Food, 'name' | 'brand' | 'art' | 'isLiquid' | 'per100' | 'portions'>;
export type FoodForm = UseFormReturn<FoodFormValues, unknown, FoodFields>;

export function useFoodForm(food: Food | undefined, suggestedName = ''): FoodForm {
  const { t } = useTranslation('food');
  const { locale, formatInput } = useFormat();
  const nutrientsSchema = useNutrientsSchema();
  const gramsSchema = useNumberSchema()(GRAMS_RANGE, { unit: DISPLAY_UNITS.metric.foodWeight });

  const schema = z
    .object({
      name: z.string().trim().min(1, t('editor.nameRequired')),
      brand: z.string().trim(),
      art: z.enum(FOOD_ART_NAMES),
      isLiquid: z.boolean(),
      basis: z.enum(['per100', 'serving']),
      basisGrams: gramsSchema,
      nutrients: nutrientsSchema.schema,
      portions: z.array(z.object({ unit: z.enum(PORTION_UNITS), grams: gramsSchema })),
    })
    .transform(
      ({ name, brand, art, isLiquid, basis, basisGrams, nutrients, portions }, context): FoodFields => {
        nutrientsSchema.checkNutrients(nutrients, basisGrams, context);
        const servings = basis === 'serving' ? [{ unit: basis, grams: basisGrams }] : [];
        return {
          name: { en: name, ru: name },
          brand: brand || undefined,
          art,
          isLiquid,
          per100: scaleNutrients(nutrients, 100 / basisGrams),
          portions: uniqBy([...servings, ...portions], ({ unit }) => unit),
        };
      },
    );

  return useForm<FoodFormValues, unknown, FoodFields>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: food?.name[locale] ?? suggestedName,
      brand: food?.brand ?? '',
      art: food?.art ?? 'plate',
      isLiquid: food?.isLiquid ?? false,
      basis: 'per100',
      basisGrams: '100',
      nutrients: nutrientsSchema.formatNutrients(food?.per100),
      portions: food?.portions.map(({ unit, grams }) => ({ unit, grams: formatInput(grams) })) ?? [],
    },
  });
}
