import { compact, memoize, uniq } from 'es-toolkit';

import type { CoachCatalog } from './question';
import type { MealSlot } from '../../diary/mealSlot';
import type { Food } from '../../food/food';
import type { LocalizedText } from '../../language/locale';
import type { Recipe } from '../../recipes/recipe';

// prettier-ignore
const MAIN_MEAL_FOOD_IDS = [
  'chicken-breast-cooked', 'turkey-breast-cooked', 'steak-sirloin', 'salmon-cooked', 'cod-cooked', 'tuna-canned',
  'shrimp-cooked', 'tofu', 'tempeh', 'lentils-cooked', 'chickpeas-cooked', 'black-beans-cooked', 'buckwheat-cooked',
  'quinoa-cooked', 'brown-rice-cooked', 'potato-baked', 'broccoli-cooked', 'avocado', 'cucumber',
];

/** Foods of one ingredient, so that the name shows whether the user avoids them. */
// prettier-ignore
export const STAPLE_FOOD_IDS: Record<MealSlot, string[]> = {
  breakfast: [
    'egg-boiled', 'yogurt-greek', 'tvorog-5', 'oatmeal-with-water', 'buckwheat-cooked', 'salmon-smoked', 'tofu',
    'yogurt-soy', 'avocado', 'banana', 'raspberries', 'orange',
  ],
  lunch: MAIN_MEAL_FOOD_IDS,
  dinner: MAIN_MEAL_FOOD_IDS,
  snack: [
    'yogurt-greek', 'cottage-cheese', 'kefir-1', 'egg-boiled', 'edamame', 'almonds', 'apple', 'pear', 'banana',
    'strawberries', 'carrot', 'cucumber',
  ],
};

interface IdeaSources {
  staples: Food[];
  recipes: Recipe[];
  /** The title of each recipe, and the names of its ingredients. */
  namesByRecipe: Map<Recipe, LocalizedText[]>;
}

/** Reads each catalogue once. */
export const loadIdeaSources = memoize(async (catalog: CoachCatalog): Promise<IdeaSources> => {
  const staples = await catalog.getFoods(uniq(Object.values(STAPLE_FOOD_IDS).flat()));
  const recipes = await catalog.listRecipes();
  const ingredients = await catalog.getFoods(
    uniq(recipes.flatMap((recipe) => recipe.ingredients.map(({ foodId }) => foodId))),
  );
  const namesById = new Map(ingredients.map(({ id, name }) => [id, name]));

  const listNames = (recipe: Recipe): LocalizedText[] =>
    compact([recipe.title, ...recipe.ingredients.map(({ foodId }) => namesById.get(foodId))]);
  return { staples, recipes, namesByRecipe: new Map(recipes.map((recipe) => [recipe, listNames(recipe)])) };
});
