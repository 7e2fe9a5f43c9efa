import { difference } from 'es-toolkit';

import { countBlendSegments } from './countBlendSegments';
import { findClosestFoods } from './findClosestFoods';
import type { FoodMatcher } from './foodMatcher';
import { isTrailingTotal } from './isTrailingTotal';
import { separateIngredients } from './separateIngredients';
import { type Segment, splitNames } from './splitNames';
import { createPhraseSkipper } from '../../language/phraseReader';
import { getWeightPerFood } from '../syntax/distributeWeights';
import type { MealItem } from '../syntax/groupItems';
import { getStatedGrams, isWeight } from '../syntax/mealElement';
import { isModifier, joinWords, listStates, listTokens, type NameWord } from '../syntax/nameWord';
import { ENGLISH_CONTAINERS } from '../vocabulary/english';

/** The words of one food, with the amounts that are its own. */
export interface FoodPart extends Omit<MealItem, 'start'> {
  /**
   * How a food without an amount relates to the weight before it. The butter is `withinWeight` in "a 60 g roll with
   * butter", and `possiblyWithinWeight` in "60 g of bread with butter and 200 g of milk".
   */
  relation: 'withinWeight' | 'possiblyWithinWeight' | 'afterWeight' | null;
  /** The words after the name that only list its recipe. */
  ingredientWords: NameWord[];
}

const skipContainer = createPhraseSkipper(ENGLISH_CONTAINERS);

function getLink(words: readonly NameWord[] | undefined): NameWord['link'] {
  return words?.[0]?.link ?? null;
}

/** What follows "200 g of" is one food up to the first link after a name: "breaded and fried chicken meat". */
function joinNounPhrase(segments: readonly Segment[], blendSegmentCount: number): NameWord[][] {
  const names = segments.map((segment) => segment.words);
  const nextFoodIndex = segments.findIndex(
    ({ words }, index) =>
      index > 0 &&
      getLink(words) !== null &&
      !words.every(isModifier) &&
      (getLink(words) === 'with' || segments.slice(0, index).some((segment) => segment.art !== null)),
  );
  const end = nextFoodIndex < 0 ? names.length : Math.max(nextFoodIndex, blendSegmentCount);
  return [names.slice(0, end).flat(), ...names.slice(end)];
}

/** Moves into `dish` the `additions` that its closest name has: "300 g of rice with fresh vegetables". */
async function absorbAdditions(
  dish: readonly NameWord[],
  additions: readonly NameWord[][],
  matcher: FoodMatcher,
): Promise<NameWord[][]> {
  const [closest] = await findClosestFoods([...dish, ...additions.flat()], matcher);
  const [closestToDish] = await findClosestFoods(dish, matcher);
  // Fried potatoes with butter are not "potatoes with butter".
  const losesState =
    listStates(joinWords(difference(closestToDish?.matchedWords ?? [], closest?.matchedWords ?? []))).length >
    0;
  if (losesState) return [[...dish], ...additions];
  const isAbsorbed = (words: readonly NameWord[]): boolean =>
    closest?.matchedWords.some((word) => word === words.findLast((other) => !isModifier(other))) === true;
  const [firstWord, ...otherWords] = additions.filter(isAbsorbed).flat();
  const absorbedWords =
    firstWord === undefined ? [] : [{ ...firstWord, link: 'with' as const }, ...otherWords];
  return [[...dish, ...absorbedWords], ...additions.filter((words) => !isAbsorbed(words))];
}

/** Returns the names from the dish on. In "a 400 g meal with rice and beans" the additions are the whole dish. */
async function listDishNames(
  dish: NameWord[],
  additions: readonly NameWord[][],
  matcher: FoodMatcher,
): Promise<NameWord[][]> {
  const isOnlyContainer = skipContainer(listTokens(dish), 0) === dish.length;
  return isOnlyContainer ? [...additions] : absorbAdditions(dish, additions, matcher);
}

/** Returns the foods of "50 g each of carrots and celery", or none when `item` is not such a list. */
async function listEquallyWeighedParts(item: MealItem, matcher: FoodMatcher): Promise<FoodPart[]> {
  const weight = getWeightPerFood(item);
  if (weight === null) return [];
  const segments = await splitNames(item.words, matcher, null);
  if (!segments.some(({ words }) => getLink(words) === 'and')) return [];
  return segments.map(({ words }, index) => ({
    words,
    ingredientWords: [],
    leadingQuantity: index > 0 && getLink(words) === 'with' ? null : weight,
    trailingQuantity: null,
    relation: null,
  }));
}

/** Splits `item` into its foods, and gives each amount to the food that it measures. */
export async function listFoodParts(
  item: MealItem,
  matcher: FoodMatcher,
  isWeighedMeal: boolean,
): Promise<FoodPart[]> {
  const weighedParts = await listEquallyWeighedParts(item, matcher);
  if (weighedParts.length > 0) return weighedParts;

  const { words, leadingQuantity, trailingQuantity } = item;
  const leadingWeight =
    leadingQuantity !== null && isWeight(leadingQuantity.value) ? leadingQuantity.value : null;
  const grams = getStatedGrams(leadingWeight ?? trailingQuantity?.value ?? null);
  const isNounPhrase = grams !== null && (leadingWeight?.isPartitive === true || isWeighedMeal);
  const segments = await splitNames(words, matcher, grams);
  const [firstName = [], ...laterNames] =
    isNounPhrase || words.length === 0
      ? joinNounPhrase(
          segments,
          trailingQuantity === null ? await countBlendSegments(segments, matcher, isWeighedMeal) : 0,
        )
      : segments.map((segment) => segment.words);
  const { ingredientWords, otherNames } =
    leadingWeight !== null && trailingQuantity === null
      ? separateIngredients(firstName, laterNames)
      : { ingredientWords: [], otherNames: laterNames };
  const names = [firstName, ...otherNames];

  const additionIndex = names.findIndex((name, index) => index > 0 && getLink(name) === 'with');
  // A weight before the first food is not that of a later dish, and additions with a weight of their own are apart.
  const isLeadingDishWeight = leadingWeight !== null && additionIndex === 1 && trailingQuantity === null;
  const isTotal = isLeadingDishWeight
    ? leadingWeight.isTotal
    : leadingWeight === null &&
      additionIndex > 0 &&
      (await isTrailingTotal(item, names.slice(additionIndex - 1), matcher));
  const hasAdditions = additionIndex > 0 && (isTotal || (isLeadingDishWeight && isWeighedMeal));
  const dishIndex = hasAdditions ? additionIndex - 1 : names.length - 1;
  const [dish = [], ...additions] = names.slice(dishIndex);
  const dishNames = hasAdditions ? await listDishNames(dish, additions, matcher) : [dish];

  const additionRelation = isTotal ? 'withinWeight' : 'possiblyWithinWeight';
  const otherRelation = isNounPhrase ? 'afterWeight' : null;
  return [...names.slice(0, dishIndex), ...dishNames].map((name, index) => ({
    words: name,
    ingredientWords: index === 0 ? ingredientWords : [],
    leadingQuantity: index === 0 ? leadingQuantity : null,
    trailingQuantity: index === dishIndex ? trailingQuantity : null,
    relation: index > dishIndex ? additionRelation : otherRelation,
  }));
}
