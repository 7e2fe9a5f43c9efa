import type { Recipe } from './recipe';
import type { Food } from '../food/food';
import { scaleNutrients } from '../food/nutrients';

/** Returns the food that a diary entry of `recipe` stores. */
export function createRecipeFood({ id, title, art, diet, perServing, servingGrams }: Recipe): Food {
  const grams = Math.round(servingGrams);
  return {
    id: `recipe:${id}`,
    name: title,
    source: 'catalog',
    publisher: 'dayring',
    art,
    diet,
    isLiquid: false,
    per100: scaleNutrients(perServing, 100 / grams),
    portions: [{ unit: 'serving', grams }],
  };
}
