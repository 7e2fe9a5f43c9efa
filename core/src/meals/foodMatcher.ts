import { memoize } from 'es-toolkit';

import type { NameWord } from './groupItems';
import type { MealContext } from './mealContext';
import { RUSSIAN_DIMINUTIVE_SUFFIXES } from './vocabulary/russian';
import type { Food } from '../food/food';
import { type FoodMatch, MIN_COMPLETE_MATCH_QUALITY } from '../food/search/findMatches';
import { foldCase } from '../language/normalizeText';
import { stemWord } from '../language/stemWord';

/** The quality of a whole name or alias in another inflection or word order, or with a typo. */
export const MIN_NAME_QUALITY = 0.865;
export const MAX_LOOKUP_COUNT = 400;
const MATCH_COUNT = 6;
const MIN_ROOT_LENGTH = 3;

/** Looks up the words of one message. It makes at most `MAX_LOOKUP_COUNT` queries, and then finds nothing. */
export interface FoodMatcher {
  /** Returns the personal and everyday foods that have every word. */
  matchEveryday(words: readonly NameWord[]): Promise<FoodMatch[]>;
  /** Returns the foods of the whole catalogue that have every word. */
  matchAll(words: readonly NameWord[]): Promise<FoodMatch[]>;
  isExhausted(): boolean;
}

export function joinWords(words: readonly NameWord[]): string {
  return words
    .flatMap(({ text, linkText }, index) => (index === 0 && text !== '' ? [text] : [linkText, text]))
    .filter((text) => text !== '')
    .join(' ');
}

/** The search negates only the word after "without", so the rest of such a list is left out. */
function createQuery(words: readonly NameWord[]): string {
  const shortenedWords = words.map((word) => ({ ...word, linkText: word.linkText.split(' ', 2).join(' ') }));
  return foldCase(joinWords(shortenedWords));
}

function listPlainForms(word: string): string[] {
  const stem = stemWord(word);
  return RUSSIAN_DIMINUTIVE_SUFFIXES.filter(
    ([suffix]) => stem.endsWith(suffix) && stem.length - suffix.length >= MIN_ROOT_LENGTH,
  ).map(([suffix, replacement]) => stem.slice(0, -suffix.length) + replacement);
}

export function createFoodMatcher({ catalog, locale, personalFoods }: MealContext): FoodMatcher {
  const personalIds = new Set(personalFoods.map(({ food }) => food.id));
  const isFamiliar = (food: Food): boolean => food.group === 'everyday' || personalIds.has(food.id);
  let lookupCount = 0;

  async function lookUp(text: string, isEverydayOnly: boolean): Promise<FoodMatch[]> {
    if (++lookupCount > MAX_LOOKUP_COUNT) return [];
    const matches = await catalog.matchFoods(text, { locale, limit: MATCH_COUNT, personalFoods });
    return matches.filter(
      (match) => match.quality >= MIN_COMPLETE_MATCH_QUALITY && (!isEverydayOnly || isFamiliar(match.food)),
    );
  }
  const lookUpEveryday = memoize((text: string) => lookUp(text, true));
  const lookUpAll = memoize((text: string) => lookUp(text, false));

  async function findNamedFoodId(text: string): Promise<string | undefined> {
    const matches = await lookUpEveryday(text);
    return matches.find((match) => match.quality >= MIN_NAME_QUALITY)?.food.id;
  }

  /** Returns the plain form of a diminutive, unless that is another food, as "сыр" is to "сырок". */
  async function replaceDiminutive(word: NameWord): Promise<NameWord> {
    const text = foldCase(word.text);
    for (const plainForm of listPlainForms(text)) {
      const plainFoodId = await findNamedFoodId(plainForm);
      if (plainFoodId !== undefined && plainFoodId === ((await findNamedFoodId(text)) ?? plainFoodId))
        return { ...word, text: plainForm };
    }
    return word;
  }

  return {
    matchEveryday: async (words) =>
      lookUpEveryday(createQuery(await Promise.all(words.map(replaceDiminutive)))),
    matchAll: (words) => lookUpAll(createQuery(words)),
    isExhausted: () => lookupCount > MAX_LOOKUP_COUNT,
  };
}
