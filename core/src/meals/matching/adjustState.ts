import { compact } from 'es-toolkit';

import { findClosestFoods } from './findClosestFoods';
import { findWholeBird } from './findWholeBird';
import type { FoodMatcher } from './foodMatcher';
import type { Identification } from './identifyFood';
import type { MealClues } from './mealClues';
import { getDefaultAmount } from '../../food/amount';
import type { Food } from '../../food/food';
import type { FoodArtName } from '../../food/foodArt';
import type { Quantity } from '../../language/readQuantity';
import { getStatedGrams } from '../syntax/mealElement';
import {
  createNameWords,
  isModifier,
  joinWords,
  listMainWords,
  listStates,
  type NameWord,
} from '../syntax/nameWord';
import type { FoodState } from '../vocabulary/mealGrammar';

export interface StateClues extends MealClues {
  quantity: Quantity | null;
}

/** The foods that absorb water as they are prepared. */
const STAPLE_ARTS: readonly FoodArtName[] = [
  'rice',
  'grain',
  'bowl',
  'pasta',
  'noodles',
  'beans',
  'babyBottle',
];
/** The food whose dry form stands in for that of a staple without one, such as orzo. */
const PLAIN_STAPLE_NAMES: Partial<Record<FoodArtName, string>> = {
  rice: 'rice',
  pasta: 'pasta',
  noodles: 'pasta',
};
/** Nobody serves less than this share of a cooked portion, so such a weight was taken before cooking. */
export const MAX_DRY_SHARES_OF_PORTION = { porridge: 0.33, other: 0.22 };
/** Nobody eats this much of a dry staple or a powder, so such a weight was taken after cooking. */
const MIN_COOKED_GRAMS = 160;
const MIN_DRY_KCAL_PER_100 = 300;
const MIN_DRY_ENERGY_RATIO = 2;
const MAX_DRINK_POWDER_GRAMS = 30;
const SPOON_UNITS: readonly Quantity['unit'][] = ['spoon', 'spoonful', 'teaspoon'];

function isPowder({ name }: Food): boolean {
  return /\b(powder|granules)\b/i.test(name.en);
}

/** Returns the powder that a hot drink is made from, when `quantity` is too little to drink: "a spoon of cocoa". */
function findDrinkPowder(
  { food, alternatives }: Identification,
  quantity: Quantity | null,
): Food | undefined {
  if (!food.isLiquid || food.art !== 'coffee' || quantity === null) return undefined;
  const isSmallWeight = quantity.unit === 'g' && quantity.value <= MAX_DRINK_POWDER_GRAMS;
  return isSmallWeight || SPOON_UNITS.includes(quantity.unit) ? alternatives.find(isPowder) : undefined;
}

function swapFood({ food, alternatives }: Identification, otherFood: Food): Identification {
  const otherAlternatives = alternatives.filter(({ id }) => id !== otherFood.id);
  return { food: otherFood, alternatives: [food, ...otherAlternatives], isApproximate: true };
}

/** Returns the states to look for, best first. It is empty when `food` is already what the user means. */
function listExpectedStates(
  food: Food,
  words: readonly NameWord[],
  { quantity, listsIngredients, hasSmallServings }: StateClues,
): FoodState[] {
  const [statedState] = listStates(joinWords(words));
  const grams = getStatedGrams(quantity);
  const [foodState] = listStates(food.name.en);
  const isDry = foodState !== 'cooked' && food.per100.kcal >= MIN_DRY_KCAL_PER_100;
  const isStaple = STAPLE_ARTS.includes(food.art);
  if (statedState === 'raw') {
    if (foodState === 'raw' || foodState === 'dry') return [];
    return isStaple ? ['dry', 'raw'] : ['raw'];
  }
  if (statedState === 'dry') return isDry ? [] : ['dry'];
  // Nuts and biscuits are as dry as oats, and absorb no water.
  if (isDry && !isStaple && foodState !== 'dry' && !isPowder(food)) return [];
  if (isDry) return statedState === 'cooked' || (grams ?? 0) >= MIN_COOKED_GRAMS ? ['cooked'] : [];
  if (words.some(({ link }) => link === 'with')) return [];
  if (statedState === 'cooked')
    return foodState === 'cooked' || food.name.en.includes(' with ') ? [] : ['cooked'];

  if (grams === null || quantity?.unit === 'ml' || !isStaple) return [];
  if (hasSmallServings && !listsIngredients) return [];
  const dryShare = MAX_DRY_SHARES_OF_PORTION[food.art === 'bowl' ? 'porridge' : 'other'];
  const maxDryGrams = getDefaultAmount(food.portions).grams * (listsIngredients ? 1 : dryShare);
  return grams <= Math.min(maxDryGrams, MIN_COOKED_GRAMS) ? ['dry', 'raw'] : [];
}

function getPlainName(food: Food): string {
  return food.name.en.split(/,| with /)[0] ?? '';
}

/** Whether `other`, whose name has the word for `state`, is `food` in that state. Baked milk is not cooked milk. */
function isFormOf(other: Food, food: Food, state: FoodState): boolean {
  const energyRatio = other.per100.kcal / food.per100.kcal;
  if (state === 'raw') return other.id !== food.id;
  if (state === 'dry') return energyRatio >= MIN_DRY_ENERGY_RATIO;
  return 1 / energyRatio >= MIN_DRY_ENERGY_RATIO || other.name.en.startsWith(`${getPlainName(food)}, `);
}

async function findForm(
  food: Food,
  state: FoodState,
  nameWords: readonly NameWord[],
  clauseWords: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Food | undefined> {
  // Raw fried potatoes are raw potatoes.
  const foodWords = nameWords.filter(
    (word) => !isModifier(word) || !listStates(word.text).includes('cooked'),
  );
  const stateWords = [...createNameWords(state), ...foodWords];
  const closestFoods = await findClosestFoods([...stateWords, ...clauseWords], matcher);
  return closestFoods.find(
    (other) =>
      other.food.group === 'everyday' &&
      stateWords.every((word) => other.matchedWords.includes(word)) &&
      isFormOf(other.food, food, state),
  )?.food;
}

/** Swaps the food for its raw, dry or cooked form: "raw white rice", "50 г овсянки" and "300 g of oats". */
export async function adjustState(
  identification: Identification,
  words: readonly NameWord[],
  clues: StateClues,
  matcher: FoodMatcher,
): Promise<Identification> {
  const { food } = identification;
  if (food.group !== 'everyday') return identification;
  const measuredFood =
    findDrinkPowder(identification, clues.quantity) ??
    (await findWholeBird(food, [joinWords(words), getPlainName(food)], clues.quantity, matcher));
  if (measuredFood !== undefined) return swapFood(identification, measuredFood);

  // The link "prepared with" would answer the state word of a name in place of `state`.
  const clauseWords = words.slice(listMainWords(words).length).map((word) => ({ ...word, linkText: 'with' }));
  const states = listExpectedStates(food, words, clues);
  const isStatedDry = listStates(joinWords(words)).length > 0 && states.includes('dry');
  const names = compact([getPlainName(food), isStatedDry && PLAIN_STAPLE_NAMES[food.art]]);
  for (const name of names) {
    for (const state of states) {
      const otherFood = await findForm(food, state, createNameWords(name), clauseWords, matcher);
      if (otherFood !== undefined) return swapFood(identification, otherFood);
    }
  }
  return identification;
}
