import { MATCH_STRENGTHS, parseQuery, type QueryMode, type QueryTerm } from './parseQuery';
import { listPersonalWords, type PersonalFood } from './personalFoods';
import { createCompoundKey } from './phrase';
import {
  createPhoneticKey,
  getSpellingStrength,
  listSpellingKeys,
  MIN_CORRECTED_LENGTH,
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

function selectFrequencies(database: CatalogDatabase, terms: readonly QueryTerm[]): Promise<number[]> {
  return Promise.all(terms.map((term) => selectFrequency(database, term)));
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

/** Returns `term`, extended to match the words that it may be a misspelling of. */
async function addCorrections(
  database: CatalogDatabase,
  term: QueryTerm,
  frequency: number,
  personalFoods: readonly PersonalFood[],
): Promise<QueryTerm> {
  const { word } = term;
  const isCorrectable = word.length >= MIN_CORRECTED_LENGTH && !isNumberWord(word) && !term.isOptional;
  if (!isCorrectable || frequency >= TRUSTED_WORD_FREQUENCY) return term;

  const expression = listSpellingKeys(word)
    .map((key) => `"${key}"`)
    .join(' OR ');
  const candidates = await selectSpellings(database, expression, frequency * MIN_FREQUENCY_RATIO);
  let corrections = [
    ...candidates,
    ...listPersonalWords(personalFoods, word.slice(0, PERSONAL_PREFIX_LENGTH)),
  ]
    .map((candidate) => ({ candidate, strength: getSpellingStrength(word, candidate) }))
    .filter(({ strength }) => strength > 0);

  if (corrections.length === 0 && frequency === 0 && term.prefix !== null) {
    const completions = await selectSpellings(
      database,
      `"${createPhoneticKey(word)}"*`,
      TRUSTED_WORD_FREQUENCY,
    );
    corrections = completions.map((candidate) => ({ candidate, strength: MATCH_STRENGTHS.distantSpelling }));
  }

  const strengthsByStem = new Map(term.strengthsByStem);
  for (const { candidate, strength } of corrections) {
    const stem = stemWord(candidate);
    strengthsByStem.set(stem, Math.max(strength, strengthsByStem.get(stem) ?? 0));
  }
  return { ...term, strengthsByStem };
}

/** Returns the terms of a query that found no everyday food, with its spacing, keyboard layout or typos repaired. */
export async function repairQuery(
  database: CatalogDatabase,
  { query, mode, personalFoods }: RepairInput,
): Promise<QueryTerm[]> {
  const terms = parseQuery(query, mode);
  const switchedTerms = parseQuery(switchKeyboardLayout(query), mode);
  const [compound, frequencies, switchedFrequencies] = await Promise.all([
    selectCompound(database, terms),
    selectFrequencies(database, terms),
    selectFrequencies(database, switchedTerms),
  ]);
  if (compound !== undefined) return parseQuery(compound, mode);

  const rarestFrequency = Math.min(...frequencies);
  const isWrongLayout =
    switchedTerms.length > 0 &&
    rarestFrequency < TRUSTED_WORD_FREQUENCY &&
    Math.min(...switchedFrequencies) > rarestFrequency * MIN_FREQUENCY_RATIO;
  if (isWrongLayout) return switchedTerms;

  return Promise.all(
    terms.map((term, index) => addCorrections(database, term, frequencies[index] ?? 0, personalFoods)),
  );
}
