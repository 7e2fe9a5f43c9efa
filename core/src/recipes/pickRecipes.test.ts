import { expect, it } from 'vitest';

import { pickRecipes, type RecipeFilter } from './pickRecipes';
import type { Recipe } from './recipe';
import { createRecipeFood } from './recipeFood';
import { getDefaultAmount } from '../food/amount';
import { calculateNutrients } from '../food/nutrients';

const pasta: Recipe = {
  id: 'pasta',
  title: { en: 'Tomato pasta', ru: 'Паста с томатами' },
  description: { en: 'Quick.', ru: 'Быстро.' },
  sourceUrl: 'https://example.com/pasta',
  publisher: 'Example',
  servings: 2,
  minutes: 20,
  slots: ['lunch'],
  art: 'pasta',
  diet: 'vegan',
  perServing: { kcal: 450, proteinGrams: 14, fatGrams: 8, carbsGrams: 80 },
  servingGrams: 333.3,
  ingredients: [],
};

const chicken: Recipe = {
  ...pasta,
  id: 'chicken',
  title: { en: 'Grilled chicken', ru: 'Салат с курицей' },
  slots: ['dinner'],
  diet: 'omni',
  perServing: { kcal: 350, proteinGrams: 55, fatGrams: 10, carbsGrams: 10 },
};

const REMAINDER = { kcal: 600, proteinGrams: 90, fatGrams: 15, carbsGrams: 20 };

function pickIds(filter: Partial<RecipeFilter>, remainder = REMAINDER) {
  const fullFilter = { query: '', diet: 'omni', slot: null, mustFitRemainder: true, ...filter } as const;
  return pickRecipes([pasta, chicken], fullFilter, remainder).map(({ id }) => id);
}

it('ranks first the recipe whose macros fit what is left', () => {
  expect(pickIds({})).toEqual(['chicken', 'pasta']);
});

it('leaves out a recipe above the remaining calories', () => {
  expect(pickIds({}, { ...REMAINDER, kcal: 400 })).toEqual(['chicken']);
});

it('lists every recipe when it need not fit', () => {
  expect(pickIds({ mustFitRemainder: false }, { ...REMAINDER, kcal: -100 })).toHaveLength(2);
});

it('offers vegan recipes to a vegetarian', () => {
  expect(pickIds({ diet: 'vegetarian' })).toEqual(['pasta']);
});

it('filters by meal', () => {
  expect(pickIds({ slot: 'dinner' })).toEqual(['chicken']);
});

it('finds a Russian word in another case', () => {
  expect(pickIds({ query: 'Курица' })).toEqual(['chicken']);
});

it('logs one serving of a recipe with its energy', () => {
  const { per100, portions } = createRecipeFood(pasta);

  expect(calculateNutrients(per100, getDefaultAmount(portions).grams).kcal).toBeCloseTo(450, 1);
});
