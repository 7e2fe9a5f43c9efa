import { round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { amountSchema } from './amount';
import { type Food, foodSchema } from './food';
import { calculateNutrients, type Nutrients, scaleNutrients, sumNutrients } from './nutrients';
import { defineRecordType } from '../records/diaryRecord';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const DISH_SERVINGS_RANGE: NumberRange = { min: 1, max: 100 };
export const DISH_GRAMS_RANGE: NumberRange = { min: 1, max: 50_000 };

const ingredientSchema = z.object({ food: foodSchema, amount: amountSchema });
export type Ingredient = z.infer<typeof ingredientSchema>;

const ownDishSchema = z.object({
  ingredients: z.array(ingredientSchema).min(1),
  servings: createRangeSchema(DISH_SERVINGS_RANGE),
  /** The weight after cooking, or null to use the weight of the ingredients. */
  cookedGrams: createRangeSchema(DISH_GRAMS_RANGE).nullable(),
});
export type OwnDish = z.infer<typeof ownDishSchema>;

/** How an own food was put together. It shares its id with that food. */
export const ownDishRecordType = defineRecordType('dish', ownDishSchema);

export function sumIngredients(ingredients: readonly Ingredient[]): Nutrients {
  return sumNutrients(ingredients.map(({ food, amount }) => calculateNutrients(food.per100, amount.grams)));
}

export function getDishGrams({
  ingredients,
  cookedGrams,
}: Pick<OwnDish, 'ingredients' | 'cookedGrams'>): number {
  return cookedGrams ?? sumBy(ingredients, ({ amount }) => amount.grams);
}

export function createDishFood(dish: OwnDish, { id, name, art }: Pick<Food, 'id' | 'name' | 'art'>): Food {
  const grams = getDishGrams(dish);
  return {
    id,
    name,
    art,
    source: 'user',
    isLiquid: false,
    per100: scaleNutrients(sumIngredients(dish.ingredients), 100 / grams),
    portions: [{ unit: 'serving', grams: round(grams / dish.servings, 1) }],
  };
}
