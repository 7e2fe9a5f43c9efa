import { memoize } from 'es-toolkit';

import { type FoodMatch, MIN_COMPLETE_MATCH_QUALITY } from '../../food/search/findMatches';
import type { NameMatch } from '../../food/search/findNames';
import { MATCH_STRENGTHS } from '../../food/search/parseQuery';
import { createPhoneticKey } from '../../food/search/spelling';
import { foldCase, splitWords } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';
import type { MealContext } from '../mealContext';
import { getExclusion, joinWords, listStates, listTokens, type NameWord } from '../syntax/nameWord';
import { RUSSIAN_DIMINUTIVE_SUFFIXES } from '../vocabulary/russian';

/** The quality of a whole name or alias in another inflection or word order, or with a typo. */
const MIN_NAME_QUALITY = 0.865;
/** Below this quality, a food has the words only in passing: "hello" in "Hello Kitty candies". */
const MIN_DESCRIPTION_QUALITY = 0.79;
const MIN_CORRECT_SPELLING_QUALITY = 0.88;
export const MAX_LOOKUP_COUNT = 400;
const MATCH_COUNT = 6;
const MIN_ROOT_LENGTH = 3;

/** Looks up the words of one message. It makes at most `MAX_LOOKUP_COUNT` queries, and then finds nothing. */
export interface FoodMatcher {
  /** Returns the personal and everyday foods that have every word. */
  matchEveryday(words: readonly NameWord[]): Promise<FoodMatch[]>;
  /** Returns the foods of the whole catalogue that have every word. */
  matchAll(words: readonly NameWord[]): Promise<FoodMatch[]>;
  /** Returns the names that consist of some of `texts`, and have the one at `requiredIndex`. */
  findNames(texts: readonly string[], requiredIndex: number): Promise<NameMatch[]>;
  isExhausted(): boolean;
}

export function isName(match: FoodMatch): boolean {
  return match.quality >= MIN_NAME_QUALITY;
}

export function isSpelledCorrectly(match: FoodMatch): boolean {
  return match.quality >= MIN_CORRECT_SPELLING_QUALITY;
}

export function isDistantSpelling(match: FoodMatch): boolean {
  return match.quality === MIN_COMPLETE_MATCH_QUALITY + MATCH_STRENGTHS.distantSpelling / 2;
}

/** Whether `words` are a large part of the food's name. A distant misspelling of a name is not enough. */
export function isDescribed(words: readonly NameWord[], { food, quality }: FoodMatch): boolean {
  const nameStems = splitWords(`${food.name.en} ${food.name.ru}`).map(stemWord);
  return (
    quality >= MIN_DESCRIPTION_QUALITY && listTokens(words).some((token) => nameStems.includes(token.stem))
  );
}

/** Returns the qualifier `word` as the search reads it, which negates only the one word after "without". */
function simplifyQualifier(word: NameWord): NameWord[] {
  const exclusion = getExclusion(word);
  if (exclusion !== null) return [{ ...word, linkText: `without ${exclusion.firstWord}` }];
  // "В сыром виде" would find a dish with cheese.
  return listStates(word.linkText).length > 0 ? [] : [word];
}

function createQuery(words: readonly NameWord[]): string {
  return foldCase(
    joinWords(words.flatMap((word) => (word.link === 'qualifier' ? simplifyQualifier(word) : [word]))),
  );
}

/** Whether `match` is a typo away from one word, but in its first letter, which is rarely mistyped: "rough" and dough. */
function mistakesInitial(words: readonly NameWord[], match: FoodMatch): boolean {
  const getInitial = (text = ''): string => createPhoneticKey(text).charAt(0);
  const isTypo = words.length === 1 && isName(match) && !isSpelledCorrectly(match);
  return isTypo && getInitial(words[0]?.tokens[0]?.text) !== getInitial(match.headStem);
}

function listPlainForms(word: string): string[] {
  const stem = stemWord(word);
  return RUSSIAN_DIMINUTIVE_SUFFIXES.filter(
    ([suffix]) => stem.endsWith(suffix) && stem.length - suffix.length >= MIN_ROOT_LENGTH,
  ).map(([suffix, replacement]) => stem.slice(0, -suffix.length) + replacement);
}

export function createFoodMatcher({ catalog, locale, personalFoods }: MealContext): FoodMatcher {
  let lookupCount = 0;

  async function lookUp(text: string, isEverydayOnly: boolean): Promise<FoodMatch[]> {
    if (++lookupCount > MAX_LOOKUP_COUNT) return [];
    return catalog.matchFoods(text, {
      locale,
      limit: MATCH_COUNT,
      personalFoods,
      isEverydayOnly,
      requiresEveryWord: true,
    });
  }
  const lookUpEveryday = memoize((text: string) => lookUp(text, true));
  const lookUpAll = memoize((text: string) => lookUp(text, false));

  /** Returns the plain form of a diminutive, unless that is another food, as "сыр" is to "сырок". */
  async function replaceDiminutive(word: NameWord): Promise<NameWord> {
    const text = foldCase(word.text);
    for (const plainForm of listPlainForms(text)) {
      const plainMatch = (await lookUpEveryday(plainForm)).find(isSpelledCorrectly);
      if (plainMatch === undefined) continue;
      const [ownMatch = plainMatch] = await lookUpEveryday(text);
      if (ownMatch.food.id === plainMatch.food.id) return { ...word, text: plainForm };
    }
    return word;
  }

  async function matchEveryday(words: readonly NameWord[]): Promise<FoodMatch[]> {
    const matches = await lookUpEveryday(createQuery(words));
    if (matches.some(isSpelledCorrectly)) return matches;
    const plainMatches = await lookUpEveryday(createQuery(await Promise.all(words.map(replaceDiminutive))));
    return plainMatches.filter((match) => !mistakesInitial(words, match));
  }

  return {
    matchEveryday,
    matchAll: async (words) =>
      (await lookUpAll(createQuery(words))).filter((match) => !mistakesInitial(words, match)),
    findNames: async (texts, requiredIndex) =>
      ++lookupCount > MAX_LOOKUP_COUNT ? [] : catalog.findNames(texts, requiredIndex, { personalFoods }),
    isExhausted: () => lookupCount > MAX_LOOKUP_COUNT,
  };
}
