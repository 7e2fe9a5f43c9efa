import type { FoodArtName } from '@dayring/core/food/foodArt';
import { createPhrase, createUnorderedKey, type Phrase } from '@dayring/core/food/search/phrase';
import { isNumberWord } from '@dayring/core/language/normalizeText';
import { orderBy } from 'es-toolkit';

import { findMostFrequent } from './findMostFrequent';
import { type EverydayFood, listNames } from '../records/resolveFoods';

/** Words for the form or packaging of a food, which say nothing about how it looks. */
const VAGUE_STEMS = new Set(
  createPhrase(
    'mix blend snack bite stick piece slice product food style original curd meat ролл смесь продукт',
  ).stems,
);

/** Returns the art for an imported food's name, or undefined when no word of it is known. */
export type ArtClassifier = (name: Phrase) => FoodArtName | undefined;

/**
 * Learns art from our own records. A name or alias gives the art of its most popular record, and a
 * head word such as "sauce" gives the most frequent art of the records that it heads.
 */
export function createArtClassifier(everydayFoods: readonly EverydayFood[]): ArtClassifier {
  const artByKey = new Map<string, FoodArtName | undefined>();
  const artsByHeadStem = new Map<string, FoodArtName[]>();
  for (const everydayFood of orderBy(everydayFoods, ['popularity'], ['asc'])) {
    const { art } = everydayFood.food;
    for (const { stems, headIndex } of listNames(everydayFood).map(createPhrase)) {
      artByKey.set(createUnorderedKey(stems), art);
      const headStem = stems[headIndex];
      if (headStem !== undefined)
        artsByHeadStem.set(headStem, [art, ...(artsByHeadStem.get(headStem) ?? [])]);
    }
  }
  for (const [headStem, arts] of artsByHeadStem) {
    if (!artByKey.has(headStem) && arts.length > 1) artByKey.set(headStem, findMostFrequent(arts));
  }

  /** Tries the word at `index` with each neighbour and then alone, so that "peanut butter" is not butter. */
  function findArtAt(stems: string[], index: number): FoodArtName | undefined {
    const stem = stems[index];
    if (stem === undefined || isNumberWord(stem)) return undefined;
    const neighbours = [stems[index - 1], stems[index + 1]].filter((neighbour) => neighbour !== undefined);
    const keys = [
      ...neighbours.map((neighbour) => createUnorderedKey([neighbour, stem])),
      ...(VAGUE_STEMS.has(stem) ? [] : [stem]),
    ];
    return keys.map((key) => artByKey.get(key)).find((art) => art !== undefined);
  }

  return ({ stems, headIndex }) => {
    for (let distance = 0; distance <= stems.length; distance++) {
      const art = findArtAt(stems, headIndex - distance) ?? findArtAt(stems, headIndex + distance);
      if (art !== undefined) return art;
    }
    return undefined;
  };
}
