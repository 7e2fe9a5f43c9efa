import { isEqual } from 'es-toolkit';

import { MAX_DRY_SHARES_OF_PORTION } from './adjustState';
import { isName } from './foodMatcher';
import { readFunctionWord } from './mealElement';
import { isRussian, isRussianAdjective, listTokens, type NameWord } from './nameWord';
import { ENGLISH_COMPOUND_HEADS, ENGLISH_MEALS } from './vocabulary/english';
import { RUSSIAN_MEALS } from './vocabulary/russian';
import { getDefaultAmount } from '../food/amount';
import type { Food } from '../food/food';
import type { FoodMatch } from '../food/search/findMatches';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans } from '../language/reader';
import { type Token, tokenizeText } from '../language/tokenize';

/** A match of this quality or more has its words in the order of the name. */
const MIN_ORDERED_NAME_QUALITY = 0.93;

export const skipCompoundHead = createPhraseSkipper(ENGLISH_COMPOUND_HEADS);
const skipSideDish = createPhraseSkipper(ENGLISH_MEALS.sideDishes, RUSSIAN_MEALS.sideDishes);
const skipTopping = createPhraseSkipper(ENGLISH_MEALS.toppings, RUSSIAN_MEALS.toppings);
const skipFixedDish = createPhraseSkipper(ENGLISH_MEALS.fixedDishes, RUSSIAN_MEALS.fixedDishes);

function hasLink(name: string): boolean {
  return findSpans(tokenizeText(name, 'en'), readFunctionWord).some(
    ({ value }) => value === 'and' || value === 'with',
  );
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

/**
 * Whether `words` mean the one food of `match`. The search ignores links and word order, so it also offers
 * chicken salad for "chicken and salad". With a stated weight in `grams`, "rice with chicken" is one dish,
 * since the weight is of both.
 */
export function isNameOf(words: readonly NameWord[], match: FoodMatch, grams: number | null): boolean {
  const links = words.slice(1).map((word) => word.link);
  if (!isName(match) || links.includes('comma')) return false;
  const tokens = listTokens(words);
  const name = match.food.name[isRussian(words) ? 'ru' : 'en'];
  const endsWithDish = skipCompoundHead(tokens, tokens.length - 1) === tokens.length;

  const secondIndex = links.findIndex((link) => link === 'and' || link === 'with') + 1;
  if (secondIndex === 0) {
    const isDictatedList = countNouns(words) > 1 && hasLink(name) && !endsWithDish;
    return !isDictatedList || !isServedSeparately(words, 1);
  }

  const isCombination = Object.values(match.food.name).some(hasLink);
  if (!isCombination || isEqual(listStems(tokens), listStems(tokenizeText(name, 'en')))) return false;
  if (links.includes('with')) {
    return grams === null ? !isServedSeparately(words, secondIndex) : isServingOf(match.food, grams);
  }
  const isLastWordAlone = secondIndex === words.length - 1;
  if (endsWithDish && !isLastWordAlone) return true;
  if (words.length > 2) return !isServedSeparately(words, secondIndex);
  return match.quality >= MIN_ORDERED_NAME_QUALITY && !isServedSeparately(words, secondIndex);
}
