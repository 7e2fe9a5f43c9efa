import { MATCH_STRENGTHS, parseQuery, type QueryMode, type QueryTerm } from './parseQuery';
import { listPersonalWords, type PersonalFood } from './personalFoods';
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
const MAX_SPELLING_CANDIDATE_COUNT = 20;
/** A personal word is tried as a correction when it shares this many first letters with the typed one. */
const PERSONAL_PREFIX_LENGTH = 2;
const LAST_CODE_POINT = '\u{10FFFF}';

export interface RepairInput {
  query: string;
  mode: QueryMode;
  personalFoods: readonly PersonalFood[];
}

async function selectFrequency(database: CatalogDatabase, { stem, prefix }: QueryTerm): Promise<number> {
  const [row] = await database.selectRows<{ frequency: number | null }>(
    'SELECT max(frequency) AS frequency FROM vocabulary WHERE term = ? OR term BETWEEN ? AND ?',
    [stem, prefix, prefix === null ? null : prefix + LAST_CODE_POINT],
  );
  return row?.frequency ?? 0;
}

async function lookUpTerms(
  database: CatalogDatabase,
  terms: QueryTerm[],
): Promise<{ terms: QueryTerm[]; frequencies: number[] }> {
  return { terms, frequencies: await Promise.all(terms.map((term) => selectFrequency(database, term))) };
}

/** Selects the everyday name or alias that differs from `terms` only in where its spaces are. */
async function selectCompound(
  database: CatalogDatabase,
  terms: readonly QueryTerm[],
): Promise<string | undefined> {
  const [row] = await database.selectRows<{ phrase: string }>(
    'SELECT phrase FROM everyday_compounds WHERE compound_key = ?',
    [createCompoundKey(terms.map((term) => term.word))],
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
  personalFoods: readonly PersonalFood[],
): Promise<[stem: string, strength: number][]> {
  const { word } = term;
  const { closeSpelling, distantSpelling } = MATCH_STRENGTHS;
  const expression = listSpellingKeys(word)
    .map((key) => `"${key}"`)
    .join(' OR ');
  const candidates = [
    ...(await selectSpellings(database, expression, frequency * MIN_FREQUENCY_RATIO)),
    ...listPersonalWords(personalFoods, word.slice(0, PERSONAL_PREFIX_LENGTH)),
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

/** Returns the terms of a query that found no everyday food, with its spacing, keyboard layout and typos repaired. */
export async function repairQuery(
  database: CatalogDatabase,
  { query, mode, personalFoods }: RepairInput,
): Promise<QueryTerm[]> {
  const [typed, switched] = await Promise.all([
    lookUpTerms(database, parseQuery(query, mode)),
    lookUpTerms(database, parseQuery(switchKeyboardLayout(query), mode)),
  ]);
  const rarestTypedFrequency = Math.min(...typed.frequencies);
  const isWrongLayout =
    switched.terms.length > 0 &&
    rarestTypedFrequency < TRUSTED_WORD_FREQUENCY &&
    Math.min(...switched.frequencies) > rarestTypedFrequency * MIN_FREQUENCY_RATIO;
  const { terms, frequencies } = isWrongLayout ? switched : typed;

  const compound = await selectCompound(database, terms);
  if (compound !== undefined) return parseQuery(compound, mode);

  return Promise.all(
    terms.map(async (term, index) => {
      const frequency = frequencies[index] ?? 0;
      const isCorrectable = term.word.length >= MIN_CORRECTED_LENGTHS[mode] && !isNumberWord(term.word);
      if (!isCorrectable || term.isOptional || frequency >= TRUSTED_WORD_FREQUENCY) return term;
      const corrections = await findCorrections(database, term, frequency, personalFoods);
      return { ...term, strengthsByStem: new Map([...corrections, ...term.strengthsByStem]) };
    }),
  );
}
