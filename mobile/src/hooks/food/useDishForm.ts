import { GRAMS_RANGE } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { FOOD_ART_NAMES, type FoodArtName } from '@dayring/core/food/foodArt';
import {
  DISH_GRAMS_RANGE,
  DISH_SERVINGS_RANGE,
  getDishGrams,
  type Ingredient,
  type OwnDish,
  sumIngredients,
} from '@dayring/core/food/ownDish';
import { findNutrientsError } from '@dayring/core/food/ownFood';
import { isInRange } from '@dayring/core/units/numberRange';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useOwnDish } from './useOwnFoods';
import { useFormat } from '../app/useFormat';
import { allowEmpty, useNumberSchema } from '../app/useNumberSchema';

interface DishFormValues {
  name: string;
  art: FoodArtName;
  ingredients: Ingredient[];
  servings: string;
  cookedGrams: string;
}

type DishFields = Pick<Food, 'name' | 'art'> & { dish: OwnDish };
export type DishForm = UseFormReturn<DishFormValues, unknown, DishFields>;

export function useDishForm(food: Food | undefined): DishForm {
  const { t } = useTranslation('food');
  const { locale, units, formatInput } = useFormat();
  const createNumberSchema = useNumberSchema();
  const savedDish = useOwnDish(food?.id);

  const schema = z
    .object({
      name: z.string().trim().min(1, t('editor.nameRequired')),
      art: z.enum(FOOD_ART_NAMES),
      ingredients: z.array(z.custom<Ingredient>()).min(1, t('editor.ingredientRequired')),
      servings: createNumberSchema(DISH_SERVINGS_RANGE),
      cookedGrams: allowEmpty(createNumberSchema(DISH_GRAMS_RANGE, { unit: units.foodWeight })),
    })
    .transform(({ name, art, ingredients, servings, cookedGrams }, context): DishFields => {
      const dish = { ingredients, servings, cookedGrams: cookedGrams ?? null };
      if (findNutrientsError(sumIngredients(ingredients), getDishGrams(dish)) === 'macrosExceedWeight') {
        context.addIssue({ code: 'custom', path: ['cookedGrams'], message: t('editor.cookedWeightTooLow') });
      }
      if (!isInRange(getDishGrams(dish) / servings, GRAMS_RANGE)) {
        context.addIssue({ code: 'custom', path: ['servings'], message: t('editor.servingOutOfRange') });
      }
      return { name: { en: name, ru: name }, art, dish };
    });

  return useForm<DishFormValues, unknown, DishFields>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: food?.name[locale] ?? '',
      art: food?.art ?? 'stew',
      ingredients: savedDish?.ingredients ?? [],
      servings: formatInput(savedDish?.servings ?? 1),
      cookedGrams: formatInput(savedDish?.cookedGrams ?? undefined, units.foodWeight),
    },
  });
}
