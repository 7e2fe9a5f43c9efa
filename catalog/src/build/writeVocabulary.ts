import { NEGATION_MARK } from '@dayring/core/food/search/phrase';
import {
  listSpellingKeys,
  MIN_CORRECTED_LENGTHS,
  TRUSTED_WORD_FREQUENCY,
} from '@dayring/core/food/search/spelling';
import { isNumberWord } from '@dayring/core/language/normalizeText';
import type Database from 'libsql';

import { insertRows, insertSearchEntries, type SearchEntry } from './insertRows';

/** A rarer word of a product name may itself be a typo, and is not offered as a correction. */
const MIN_CORRECTION_FREQUENCY = 10;

function isCorrection(term: string, frequency: number): boolean {
  return (
    frequency >= MIN_CORRECTION_FREQUENCY &&
    term.length >= MIN_CORRECTED_LENGTHS.typing &&
    !isNumberWord(term) &&
    !term.startsWith(NEGATION_MARK)
  );
}

/** Writes the tables that repair a query. The names behind `trustedEntries` are known to be spelled correctly. */
export function writeVocabulary(
  database: Database.Database,
  trustedEntries: readonly SearchEntry[],
  productEntries: readonly SearchEntry[],
): void {
  const frequencies = new Map<string, number>();
  function countTerms(entries: readonly SearchEntry[], increment: number): void {
    for (const { terms } of entries) {
      for (const term of terms) frequencies.set(term, (frequencies.get(term) ?? 0) + increment);
    }
  }
  countTerms(trustedEntries, TRUSTED_WORD_FREQUENCY);
  countTerms(productEntries, 1);

  const spellings = [...frequencies]
    .filter(([term, frequency]) => isCorrection(term, frequency))
    .sort(([, firstFrequency], [, secondFrequency]) => secondFrequency - firstFrequency);
  const spellingRows = spellings.map(([word, frequency], position) => [position, word, frequency]);
  const spellingEntries = spellings.map(([word], position) => ({ position, terms: listSpellingKeys(word) }));

  insertRows(database, 'vocabulary', frequencies);
  insertRows(database, 'spellings', spellingRows);
  insertSearchEntries(database, 'spelling_search', spellingEntries);
}
