import { minBy } from 'es-toolkit';

import { MATCH_STRENGTHS, parseQuery, type QueryMode, type QueryTerm, requireWholeWord } from './parseQuery';
import type { PersonalIndex } from './personalFoods';
import { createCompoundKey } from './phrase';
import {
  createPhoneticKey,
  getSpellingStrength,
  listSpellingKeys,
  MIN_CORRECTED_LENGTHS,
  TRUSTED_WORD_FREQUENCY,
} from './spelling';
import { switchKeyboardLayout } from '../../language/keyboardLayout';
import { isNumberWord } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';
import type { CatalogDatabase } from '../catalogDatabase';

/** Product names have typos too, so a known word is still corrected to one that is this many times as frequent. */
const MIN_FREQUENCY_RATIO = 50;
/** "chick" is read as the start of "chicken", because that word is more than this many times as frequent. */
const MIN_ABBREVIATION_RATIO = 3;
const MAX_SPELLING_CANDIDATE_COUNT = 20;
/** A personal word is tried as a correction when it shares this many first letters with the typed one. */
const PERSONAL_PREFIX_LENGTH = 2;
const LAST_CODE_POINT = '\u{10FFFF}';

export interface RepairInput {
  query: string;
  mode: QueryMode;
  personalIndex: PersonalIndex;
}

interface CountedTerm {
  term: QueryTerm;
  /** Of the most frequent word of the catalogue that the term matches. */
  frequency: number;
}

async function countTerms(database: CatalogDatabase, terms: readonly QueryTerm[]): Promise<CountedTerm[]> {
  const rows = await database.selectRows<{ asWord: number | null; asPrefix: number | null }>(
    `SELECT (SELECT frequency FROM vocabulary WHERE term = value ->> 'stem') AS asWord,
      (SELECT max(frequency) FROM vocabulary
        WHERE term BETWEEN value ->> 'prefix' AND (value ->> 'prefix') || ?) AS asPrefix
      FROM json_each(?) ORDER BY key`,
    [LAST_CODE_POINT, JSON.stringify(terms.map(({ stem, prefix }) => ({ stem, prefix })))],
  );
  return terms.map((term, index) => {
    const wordFrequency = rows[index]?.asWord ?? 0;
    const frequency = Math.max(wordFrequency, rows[index]?.asPrefix ?? 0);
    const isAbbreviation = frequency > wordFrequency * MIN_ABBREVIATION_RATIO;
    return { term: index === terms.length - 1 || isAbbreviation ? term : requireWholeWord(term), frequency };
  });
}

function getLowestFrequency(countedTerms: readonly CountedTerm[]): number {
  return minBy(countedTerms, ({ frequency }) => frequency)?.frequency ?? 0;
}

/** Returns the terms of `query` in the keyboard layout in which the catalogue knows its words. */
async function chooseLayout(
  database: CatalogDatabase,
  query: string,
  mode: QueryMode,
): Promise<CountedTerm[]> {
  const typedTerms = await countTerms(database, parseQuery(query, mode));
  const typedFrequency = getLowestFrequency(typedTerms);
  if (typedFrequency >= TRUSTED_WORD_FREQUENCY) return typedTerms;
  const switchedTerms = await countTerms(database, parseQuery(switchKeyboardLayout(query), mode));
  return getLowestFrequency(switchedTerms) > typedFrequency * MIN_FREQUENCY_RATIO
    ? switchedTerms
    : typedTerms;
}

/** Selects the everyday name or alias that differs from `terms` only in where its spaces are. */
async function selectCompound(
  database: CatalogDatabase,
  terms: readonly CountedTerm[],
): Promise<string | undefined> {
  const [row] = await database.selectRows<{ phrase: string }>(
    'SELECT phrase FROM everyday_compounds WHERE compound_key = ?',
    [createCompoundKey(terms.map(({ term }) => term.word))],
  );
  return row?.phrase;
}

async function selectSpellings(
  database: CatalogDatabase,
  expression: string,
  minFrequency: number,
): Promise<string[]> {
  const rows = await database.selectRows<{ word: string }>(
    `SELECT word FROM spellings WHERE frequency >= ?
      AND position IN (SELECT rowid FROM spelling_search(?) ORDER BY rowid LIMIT ?)`,
    [minFrequency, expression, MAX_SPELLING_CANDIDATE_COUNT],
  );
  return rows.map((row) => row.word);
}

/** Returns the stems that `term` may be a misspelling of, each with its strength. */
async function findCorrections(
  database: CatalogDatabase,
  term: QueryTerm,
  frequency: number,
  personalIndex: PersonalIndex,
): Promise<[stem: string, strength: number][]> {
  const { word } = term;
  const { closeSpelling, distantSpelling } = MATCH_STRENGTHS;
  const expression = listSpellingKeys(word)
    .map((key) => `"${key}"`)
    .join(' OR ');
  const candidates = [
    ...(await selectSpellings(database, expression, frequency * MIN_FREQUENCY_RATIO)),
    ...personalIndex.listWords(word.slice(0, PERSONAL_PREFIX_LENGTH)),
  ];

  const closeWords = candidates.filter((candidate) => getSpellingStrength(word, candidate) === closeSpelling);
  // A word that some product has is more likely a brand than a word with two typos.
  if (closeWords.length > 0 || frequency > 0)
    return closeWords.map((close) => [stemWord(close), closeSpelling]);

  const distantWords = candidates.filter(
    (candidate) => getSpellingStrength(word, candidate) === distantSpelling,
  );
  if (term.prefix !== null) {
    distantWords.push(
      ...(await selectSpellings(database, `"${createPhoneticKey(word)}"*`, TRUSTED_WORD_FREQUENCY)),
    );
  }
  return distantWords.map((distant) => [stemWord(distant), distantSpelling]);
}

/** Lets `term` also match the words that it may be a misspelling of, down to `minStrength`. */
async function addCorrections(
  database: CatalogDatabase,
  { term, frequency }: CountedTerm,
  { mode, personalIndex }: Omit<RepairInput, 'query'>,
  minStrength: number,
): Promise<QueryTerm> {
  const isCorrectable = term.word.length >= MIN_CORRECTED_LENGTHS[mode] && !isNumberWord(term.word);
  if (!isCorrectable || term.isOptional || frequency >= TRUSTED_WORD_FREQUENCY) return term;
  const corrections = await findCorrections(database, term, frequency, personalIndex);
  const likelyCorrections = corrections.filter(([, strength]) => strength >= minStrength);
  return { ...term, strengthsByStem: new Map([...likelyCorrections, ...term.strengthsByStem]) };
}

/** Returns the `terms` of a finished phrase with their typos repaired. */
export async function correctSpellings(
  database: CatalogDatabase,
  terms: readonly QueryTerm[],
  personalIndex: PersonalIndex,
  minStrength: number,
): Promise<QueryTerm[]> {
  const countedTerms = await countTerms(database, terms);
  return Promise.all(
    countedTerms.map((term) =>
      addCorrections(database, term, { mode: 'finished', personalIndex }, minStrength),
    ),
  );
}

/** Returns the terms of a query that found no everyday food, with its spacing, keyboard layout and typos repaired. */
export async function repairQuery(
  database: CatalogDatabase,
  { query, mode, personalIndex }: RepairInput,
): Promise<QueryTerm[]> {
  const countedTerms = await chooseLayout(database, query, mode);
  const compound = await selectCompound(database, countedTerms);
  if (compound !== undefined) return parseQuery(compound, mode);

  return Promise.all(countedTerms.map((term) => addCorrections(database, term, { mode, personalIndex }, 0)));
}
