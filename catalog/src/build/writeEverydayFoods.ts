import { SEARCH_TABLES } from '@dayring/core/food/search/catalogRows';
import {
  createCompoundKey,
  createPhrase,
  createUnorderedKey,
  listIndexTerms,
  type Phrase,
} from '@dayring/core/food/search/phrase';
import { orderBy, uniq, uniqBy } from 'es-toolkit';
import type Database from 'libsql';

import { insertRows, insertSearchEntries, type SearchEntry } from './insertRows';
import { type EverydayFood, listNames } from '../records/resolveFoods';

const MAX_COMPOUND_WORD_COUNT = 2;

function listPhrases(everydayFood: EverydayFood): Phrase[] {
  const shownNames = Object.values(everydayFood.food.name);
  const phrases = listNames(everydayFood).map((name) => ({
    ...createPhrase(name),
    isAlias: !shownNames.includes(name),
  }));
  return uniqBy(phrases, ({ words }) => words.join(' '));
}

/** Writes our own foods and dishes, and returns what it put into their full-text table. */
export function writeEverydayFoods(
  database: Database.Database,
  everydayFoods: readonly EverydayFood[],
): SearchEntry[] {
  const entries = orderBy(everydayFoods, ['popularity'], ['desc']).map((everydayFood, position) => {
    const phrases = listPhrases(everydayFood);
    return { ...everydayFood, position, phrases, terms: listIndexTerms(phrases) };
  });

  const foodRows = entries.map(({ position, food, popularity, phrases }) => [
    position,
    food.id,
    popularity,
    JSON.stringify(food),
    JSON.stringify(phrases),
  ]);
  const phraseRows = entries.flatMap(({ position, phrases }) =>
    uniq(phrases.map(({ stems }) => createUnorderedKey(stems))).map((key) => [key, position]),
  );
  const namesByCompoundKey = new Map<string, string>();
  for (const name of entries.toReversed().flatMap(listNames)) {
    const { words } = createPhrase(name);
    if (words.length <= MAX_COMPOUND_WORD_COUNT) namesByCompoundKey.set(createCompoundKey(words), name);
  }

  insertRows(database, 'everyday_foods', foodRows);
  insertRows(database, 'everyday_phrases', phraseRows);
  insertRows(database, 'everyday_compounds', namesByCompoundKey);
  insertSearchEntries(database, SEARCH_TABLES.everyday, entries);
  return entries;
}
