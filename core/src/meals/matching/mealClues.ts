import { createPhraseSkipper } from '../../language/phraseReader';
import type { MealItem } from '../syntax/groupItems';
import { getStatedGrams, isWeight } from '../syntax/mealElement';
import { isCookedDish, joinWords, listMainWords, listStates, listTokens } from '../syntax/nameWord';
import { ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

const MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL = 2;
const MIN_WEIGHT_COUNT_WITHOUT_PORTIONS = 3;
/** Less than any adult serving of a stew or a soup. */
const MAX_SMALL_SERVING_GRAMS = 100;

/** What the whole message says about how its foods were weighed. */
export interface MealClues {
  /** Whether the message gives several weights in prose. */
  isWeighedMeal: boolean;
  /** Whether the message lists what went into the pot, as one that weighs raw meat or salt does. */
  listsIngredients: boolean;
  /** Whether a cooked dish has a child's serving, so that a small weight of rice is a serving too. */
  hasSmallServings: boolean;
}

const skipRawIngredient = createPhraseSkipper(ENGLISH_MEALS.rawIngredients, RUSSIAN_MEALS.rawIngredients);
const skipCookingIngredient = createPhraseSkipper(
  ENGLISH_MEALS.cookingIngredients,
  RUSSIAN_MEALS.cookingIngredients,
);

function isWeighedInProse({ leadingQuantity, trailingQuantity }: MealItem): boolean {
  return [leadingQuantity, trailingQuantity].some(
    (span) => span !== null && isWeight(span.value) && (span.value.isPartitive || span.value.isTotal),
  );
}

/** Whether `item` is a weight that is taken only before cooking: "200 g of raw chicken" or "3 g of salt". */
function isWeighedIngredient({ words, leadingQuantity, trailingQuantity }: MealItem): boolean {
  if (![leadingQuantity, trailingQuantity].some((span) => isWeight(span?.value ?? null))) return false;
  const tokens = listTokens(listMainWords(words));
  const isRaw = listStates(joinWords(words)).includes('raw');
  return (
    skipCookingIngredient(tokens, tokens.length - 1) === tokens.length ||
    (isRaw && tokens.some((_, index) => skipRawIngredient(tokens, index) > index))
  );
}

/**
 * In "50 g of bread with butter and 200 g of milk" the butter may be part of the 50 g, and someone who weighs
 * food wants no guess. So no portion is assumed between weights, in a meal that has many, or for the
 * ingredients of a weighed food ("100 g of puree made from peas and carrots").
 */
export function canAssumePortions(items: readonly MealItem[], index: number): boolean {
  if (items.filter(isWeighedInProse).length >= MIN_WEIGHT_COUNT_WITHOUT_PORTIONS) return false;
  const weighedItem = items.slice(0, index + 1).findLast(isWeighedInProse);
  if (weighedItem === undefined) return true;
  return (
    !items.slice(index + 1).some(isWeighedInProse) &&
    weighedItem.words.every((word) => word.link !== 'description')
  );
}

function isSmallServing({ words, leadingQuantity, trailingQuantity }: MealItem): boolean {
  const grams = getStatedGrams((leadingQuantity ?? trailingQuantity)?.value ?? null);
  return grams !== null && grams < MAX_SMALL_SERVING_GRAMS && listMainWords(words).some(isCookedDish);
}

export function findMealClues(items: readonly MealItem[]): MealClues {
  return {
    isWeighedMeal: items.filter(isWeighedInProse).length >= MIN_WEIGHT_COUNT_OF_WEIGHED_MEAL,
    listsIngredients: items.some(isWeighedIngredient),
    hasSmallServings: items.some(isSmallServing),
  };
}
