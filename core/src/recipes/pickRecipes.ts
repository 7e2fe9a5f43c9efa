import { sortBy, sumBy } from 'es-toolkit';

import type { Recipe } from './recipe';
import type { MealSlot } from '../diary/mealSlot';
import { type Diet, isAllowedInDiet } from '../food/diet';
import { KCAL_PER_GRAM, MACRO_NAMES, type MacroName, type Macros } from '../food/nutrients';
import { createTextMatcher } from '../language/textMatcher';
import type { Targets } from '../profile/targets';

export interface RecipeFilter {
  query: string;
  diet: Diet;
  slot: MealSlot | null;
  /** Whether one serving must fit into the remaining calories. */
  mustFitRemainder: boolean;
}

const MEAL_KCAL = 550;
const SNACK_KCAL = 200;
const SIZE_WEIGHT = 0.5;

/** Filters `recipes`, and ranks first those that best fill `remainder`. */
export function pickRecipes(recipes: readonly Recipe[], filter: RecipeFilter, remainder: Targets): Recipe[] {
  const matchesQuery = createTextMatcher(filter.query);
  const candidates = recipes.filter(
    ({ diet, slots, perServing, title, description }) =>
      isAllowedInDiet(diet, filter.diet) &&
      (filter.slot === null || slots.includes(filter.slot)) &&
      (!filter.mustFitRemainder || perServing.kcal <= remainder.kcal) &&
      matchesQuery(`${title.en} ${title.ru} ${description.en} ${description.ru}`),
  );

  const usualKcal = filter.slot === 'snack' ? SNACK_KCAL : MEAL_KCAL;
  const idealKcal = Math.max(1, Math.min(remainder.kcal, usualKcal));
  const scoredRecipes = candidates.map((recipe) => {
    const sizeDistance = Math.abs(recipe.perServing.kcal - idealKcal) / idealKcal;
    return {
      recipe,
      distance: measureMacroDistance(recipe.perServing, remainder) + SIZE_WEIGHT * sizeDistance,
    };
  });
  return sortBy(scoredRecipes, ['distance']).map(({ recipe }) => recipe);
}

/** Returns 0 when both split their energy alike among the macros, and at most 2. */
function measureMacroDistance(left: Macros, right: Macros): number {
  return sumBy(MACRO_NAMES, (name) => Math.abs(getEnergyShare(left, name) - getEnergyShare(right, name)));
}

function getEnergyShare(macros: Macros, name: MacroName): number {
  const getKcal = (macroName: MacroName): number => Math.max(0, macros[macroName]) * KCAL_PER_GRAM[macroName];
  return getKcal(name) / Math.max(1, sumBy(MACRO_NAMES, getKcal));
}
