import { isEqual } from 'es-toolkit';

import { MAX_DRY_SHARES_OF_PORTION } from './adjustState';
import { isName } from './foodMatcher';
import { getDefaultAmount } from '../../food/amount';
import type { Food } from '../../food/food';
import type { FoodArtName } from '../../food/foodArt';
import type { FoodMatch } from '../../food/search/findMatches';
import { createPhraseSkipper } from '../../language/phraseReader';
import { findSpans } from '../../language/reader';
import { hasRussianAdjectiveEnding, isPlural } from '../../language/stemWord';
import { type Token, tokenizeText } from '../../language/tokenize';
import { readFunctionWord } from '../syntax/mealElement';
import { isModifier, isRussian, isRussianAdjective, listTokens, type NameWord } from '../syntax/nameWord';
import { ENGLISH_COMPOUND_HEADS, ENGLISH_MEALS } from '../vocabulary/english';
import type { FunctionWord } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

/** A match of this quality or more has its words in the order of the name. */
const MIN_ORDERED_NAME_QUALITY = 0.93;
/** The honey of a bun with honey is inside it, and cannot be a line of its own. */
const FILLED_ARTS: readonly FoodArtName[] = ['sandwich', 'croissant', 'pie', 'doughnut'];

export const skipCompoundHead = createPhraseSkipper(ENGLISH_COMPOUND_HEADS);
const skipSideDish = createPhraseSkipper(ENGLISH_MEALS.sideDishes, RUSSIAN_MEALS.sideDishes);
const skipTopping = createPhraseSkipper(ENGLISH_MEALS.toppings, RUSSIAN_MEALS.toppings);
const skipFilledDish = createPhraseSkipper(ENGLISH_MEALS.filledDishes, RUSSIAN_MEALS.filledDishes);
const skipFixedDish = createPhraseSkipper(ENGLISH_MEALS.fixedDishes, RUSSIAN_MEALS.fixedDishes);

function listLinks(name: string): FunctionWord[] {
  return findSpans(tokenizeText(name, 'en'), readFunctionWord)
    .map(({ value }) => value)
    .filter((value) => value === 'and' || value === 'with');
}

function hasLink(name: string): boolean {
  return listLinks(name).length > 0;
}

function listStems(tokens: readonly Token[]): string[] {
  return tokens.map((token) => token.stem);
}

function countNouns(words: readonly NameWord[]): number {
  return words.filter((word) => word.tokens[0]?.kind === 'word' && !isRussianAdjective(word)).length;
}

/** Whether the foods before and from `secondIndex` lie side by side, and so are easier to correct as two lines. */
function isServedSeparately(words: readonly NameWord[], secondIndex: number): boolean {
  if (skipFixedDish(listTokens(words), 0) > 0) return false;
  if (secondIndex === 1 && skipSideDish(listTokens(words), 0) > 0) return true;
  return listTokens(words.slice(secondIndex)).some((_, index, tokens) => skipTopping(tokens, index) > index);
}

/** The weight in "60 г овсянки с молоком" is too small for a porridge, and is that of the oats alone. */
function isServingOf({ art, portions }: Food, grams: number): boolean {
  return art !== 'bowl' || grams > MAX_DRY_SHARES_OF_PORTION.porridge * getDefaultAmount(portions).grams;
}

/** Whether the name of `food` is `words` without their links, and so another food: oat milk for "oats with milk". */
export function isCompoundOf(words: readonly NameWord[], { name }: Food): boolean {
  const isLinked = words.slice(1).some(({ link }) => link === 'and' || link === 'with');
  const nameTokens = tokenizeText(name[isRussian(words) ? 'ru' : 'en'], 'en');
  return isLinked && isEqual(listStems(listTokens(words)), listStems(nameTokens));
}

/** Whether `word` is an adjective that only shares a root with the food: "кукурузная" is not corn, nor "зелёный" dill. */
function isMereAdjective(word: NameWord, { food, quality }: FoodMatch): boolean {
  const isInName = tokenizeText(food.name.ru, 'ru').some(
    ({ text, stem }) => stem === word.tokens[0]?.stem && hasRussianAdjectiveEnding(text),
  );
  return word.link === null && isRussianAdjective(word) && quality < 1 && !isInName;
}

/** Whether the name or alias of `match` joins several foods, as `words` do at `secondIndex`. */
function isCombination(words: readonly NameWord[], match: FoodMatch, secondIndex: number): boolean {
  if (isCompoundOf(words, match.food)) return false;
  // "Пирожок и яблоко" is not "пирожок с яблоком".
  if (isRussian(words) && words[secondIndex]?.link === 'and')
    return listLinks(match.food.name.ru)[0] === 'and';
  if (Object.values(match.food.name).some(hasLink) || skipFixedDish(listTokens(words), 0) > 0) return true;
  const isOrdered = match.quality >= MIN_ORDERED_NAME_QUALITY;
  if (words[secondIndex]?.link === 'and') return isOrdered && isDishOfBoth(words, secondIndex);
  const firstTokens = listTokens(words.slice(0, secondIndex));
  return (
    listStems(firstTokens).includes(match.headStem ?? '') && (isOrdered || skipFilledDish(firstTokens, 0) > 0)
  );
}

function endsWithDish(words: readonly NameWord[]): boolean {
  const tokens = listTokens(words);
  return skipCompoundHead(tokens, tokens.length - 1) === tokens.length;
}

/** Whether the foods before and at `secondIndex` share the dish after them: "pea and ham soup". */
function isDishOfBoth(words: readonly NameWord[], secondIndex: number): boolean {
  return endsWithDish(words) && secondIndex < words.length - 1;
}

/**
 * Whether `words` mean the one food of `match`. The search ignores links and word order, so it also offers
 * chicken salad for "chicken and salad". With a stated weight in `grams`, "rice with chicken" is one dish,
 * since the weight is of both.
 */
export function isNameOf(words: readonly NameWord[], match: FoodMatch, grams: number | null): boolean {
  const links = words.slice(1).map((word) => word.link);
  if (!isName(match) || links.includes('comma')) return false;
  if (words.every((word) => isMereAdjective(word, match))) return false;

  const secondIndex = links.findIndex((link) => link === 'and' || link === 'with') + 1;
  if (secondIndex === 0) {
    // "Crisps apple" is two foods, and not apple crisp.
    if (
      isPlural(words[0]?.tokens[0]?.text ?? '') &&
      countNouns(words.filter((word) => !isModifier(word))) > 1 &&
      match.quality < MIN_ORDERED_NAME_QUALITY
    )
      return false;
    const name = match.food.name[isRussian(words) ? 'ru' : 'en'];
    const isDictatedList = countNouns(words) > 1 && hasLink(name) && !endsWithDish(words);
    return !isDictatedList || !isServedSeparately(words, 1);
  }

  if (!isCombination(words, match, secondIndex)) return false;
  if (links.includes('with')) {
    if (FILLED_ARTS.includes(match.food.art)) return true;
    return grams === null ? !isServedSeparately(words, secondIndex) : isServingOf(match.food, grams);
  }
  if (isDishOfBoth(words, secondIndex)) return true;
  const isReordered = words.length === 2 && match.quality < MIN_ORDERED_NAME_QUALITY;
  return !isReordered && !isServedSeparately(words, secondIndex);
}
