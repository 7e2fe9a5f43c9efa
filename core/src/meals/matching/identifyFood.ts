import { uniqBy } from 'es-toolkit';

import { findClosestFoods } from './findClosestFoods';
import { type FoodMatcher, isDescribed, isDistantSpelling, isName, isSpelledCorrectly } from './foodMatcher';
import { isCompoundOf } from './isNameOf';
import type { Food } from '../../food/food';
import type { FoodMatch } from '../../food/search/findMatches';
import { splitWords } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';
import type { DraftLine } from '../mealDraft';
import {
  getExclusion,
  isModifier,
  isReduction,
  isVague,
  listMainWords,
  listTokens,
  type NameWord,
} from '../syntax/nameWord';

export type Identification = Pick<DraftLine, 'food' | 'alternatives' | 'isApproximate'>;

const MAX_ALTERNATIVE_COUNT = 4;
/** Leaves room among the alternatives for another kind of match. */
const MAX_LEADING_MATCH_COUNT = 3;
const MAX_FOOD_WORD_COUNT = 24;
/** How far energy may be from the closest food's: for a food of that `kind`, and for a product with only the `name` to go by. */
const KCAL_TOLERANCES = { kind: { ratio: 0.8, kcal: 60 }, name: { ratio: 0.3, kcal: 10 } };

function listFoods(matches: readonly { food: Food }[]): Food[] {
  return matches.map((match) => match.food);
}

function createIdentification(foods: readonly Food[], isApproximate: boolean): Identification | null {
  const [food, ...others] = uniqBy(foods, ({ id }) => id);
  return food === undefined
    ? null
    : { food, alternatives: others.slice(0, MAX_ALTERNATIVE_COUNT), isApproximate };
}

function namesBrand(words: readonly NameWord[], { brand }: Food): boolean {
  const texts = words.map((word) => word.tokens[0]?.text);
  return words.length > 1 && brand !== undefined && splitWords(brand).every((text) => texts.includes(text));
}

/** Whether `words` have the first word of the product's name or brand. "Packed" is not "Flaxseed Packed With Potential". */
function namesProduct(words: readonly NameWord[], { name, brand = '' }: Food): boolean {
  const firstStems = [name.en, name.ru, brand].map((text) => stemWord(splitWords(text)[0] ?? ''));
  return listTokens(words).some((token) => firstStems.includes(token.stem));
}

function hasSimilarEnergy(
  food: Food,
  other: Food,
  { ratio, kcal }: { ratio: number; kcal: number },
): boolean {
  return Math.abs(food.per100.kcal - other.per100.kcal) <= kcal + ratio * other.per100.kcal;
}

/** A product whose energy is far from its everyday kind's is sold dry or concentrated, or is another food. */
function isProductOf(words: readonly NameWord[], match: FoodMatch, closestFood: Food | undefined): boolean {
  const hasBrand = namesBrand(words, match.food);
  if (!isName(match) && !(hasBrand && isDescribed(words, match))) return false;
  if (match.food.group !== 'branded' || closestFood === undefined) return true;
  if (words.some(isReduction) && match.food.per100.kcal < closestFood.per100.kcal) return true;
  return hasSimilarEnergy(match.food, closestFood, KCAL_TOLERANCES[hasBrand ? 'kind' : 'name']);
}

/** Gives a product without portions those of its everyday kind, so that it can be counted. */
function addPortions(food: Food, closestFood: Food | undefined): Food {
  return food.portions.length > 0 || closestFood === undefined
    ? food
    : { ...food, portions: closestFood.portions };
}

/** Whether a name may lack `word` and still be the food. A compound such as "sugar-free" is worth a search of the products. */
function isMinor(word: NameWord): boolean {
  return word.tokens.length === 1 && (isModifier(word) || isVague(word));
}

/** Identifies `words` that are no everyday name: as a product, or else as the closest food. */
async function identifyDescription(
  words: readonly NameWord[],
  everydayMatches: readonly FoodMatch[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  const closestFoods = await findClosestFoods(words, matcher);
  const [closest] = closestFoods;
  const mainWords = listMainWords(words);
  const leadingFoods = listFoods(closestFoods).slice(0, MAX_LEADING_MATCH_COUNT);
  const describedFoods = listFoods(everydayMatches.filter((match) => isDescribed(words, match))).filter(
    (food) => closest === undefined || hasSimilarEnergy(food, closest.food, KCAL_TOLERANCES.kind),
  );
  if (closest?.isExact === true) return createIdentification([...leadingFoods, ...describedFoods], false);
  const hasEveryNoun =
    closest !== undefined && mainWords.every((word) => isMinor(word) || closest.matchedWords.includes(word));
  if (hasEveryNoun) return createIdentification([...leadingFoods, ...describedFoods], true);
  if (describedFoods.length > 0) return createIdentification([...describedFoods, ...leadingFoods], true);

  const allMatches = await matcher.matchAll(mainWords);
  const products = allMatches
    .filter((match) => isProductOf(mainWords, match, closest?.food))
    .slice(0, MAX_LEADING_MATCH_COUNT)
    .map(({ food }) => addPortions(food, closest?.food));
  if (products.length > 0)
    return createIdentification([...products, ...leadingFoods], mainWords.length < words.length);

  const describedProducts = allMatches.filter(
    (match) => isDescribed(mainWords, match) && namesProduct(mainWords, match.food),
  );
  return createIdentification([...leadingFoods, ...listFoods(describedProducts)], true);
}

/** Returns the food that `words` describe, or null when none of them names a food. */
export async function identifyFood(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  if (matcher.isExhausted() || words.length > MAX_FOOD_WORD_COUNT) return null;
  if (words.every((word) => word.tokens[0]?.kind !== 'word')) return null;

  const everydayMatches = (await matcher.matchEveryday(words)).filter(
    ({ food }) => !isCompoundOf(words, food),
  );
  // "Decaf" is a name, and "sweet" is not sweets.
  if (words.length === 1 && words.every(isModifier) && everydayMatches[0]?.quality !== 1) return null;
  if (everydayMatches.some(isName)) {
    const isMisspelled = words.length === 1 && !everydayMatches.some(isSpelledCorrectly);
    return createIdentification(listFoods(everydayMatches), isMisspelled);
  }
  const unqualifiedWords = words.filter((word) => word.link !== 'qualifier');
  if (unqualifiedWords.length < words.length) {
    const identification = await identifyFood(unqualifiedWords, matcher);
    // The figures of a burger still include the bun that it was eaten without.
    const lacksPart = words.some((word) => getExclusion(word)?.isAdditive === false);
    return identification !== null && lacksPart ? { ...identification, isApproximate: true } : identification;
  }
  // "A drink" or "something sweet" could be anything.
  if (words.every((word) => isModifier(word) || isVague(word))) {
    return words.length === 1
      ? null
      : createIdentification(listFoods(await findClosestFoods(words, matcher)), true);
  }
  return identifyDescription(words, everydayMatches, matcher);
}

/** Returns the food that one word is two typos away from. Without an amount, such a word is seldom a food at all. */
export async function identifyMisspelledFood(
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<Identification | null> {
  if (words.length !== 1 || words.some((word) => isModifier(word) || isVague(word))) return null;
  const matches = await matcher.matchEveryday(words);
  return createIdentification(listFoods(matches.filter(isDistantSpelling)), true);
}
