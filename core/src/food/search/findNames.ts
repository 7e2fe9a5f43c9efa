import { maxBy } from 'es-toolkit';

import { decodeEverydayFood, decodeImportedFood } from './catalogRows';
import { getMatchStrength, type WordMatch } from './compareWithQuery';
import type { SearchOptions } from './findMatches';
import { createTerm, MATCH_STRENGTHS, type QueryTerm } from './parseQuery';
import { getPersonalIndex } from './personalFoods';
import { createPhrase, type Phrase } from './phrase';
import { calculatePersonalBonus, calculatePopularityBonus } from './rankCandidates';
import { isGenericNote } from './relatedWords';
import { correctSpellings } from './repairQuery';
import { selectEverydayCandidates, selectGenericCandidates } from './selectCandidates';
import type { CatalogDatabase } from '../catalogDatabase';
import type { Food } from '../food';

/** More than the everyday foods that share any one word. */
const EVERYDAY_CANDIDATE_COUNT = 200;
const GENERIC_CANDIDATE_COUNT = 24;
const PENALTY_PER_NOTE = 0.02;

export type NameOptions = Pick<SearchOptions, 'personalFoods'>;

/** A name or alias of `food` whose words all occur in a description. Its indexes are into the description. */
export interface NameMatch {
  food: Food;
  /** In the order of the name. */
  wordMatches: WordMatch[];
  /** The index of the word that says what the food is. */
  headIndex: number;
  /** Orders names of the same words. It is below 0.25. */
  bonus: number;
}

/** Returns the term that answers each word of `phrase`, or undefined for a word that none does. */
function alignPhrase(terms: readonly QueryTerm[], { words, stems }: Phrase): (WordMatch | undefined)[] {
  return words.map((word, index) => {
    const matches = terms.map((term, wordIndex) => ({
      wordIndex,
      strength: getMatchStrength(term, word, stems[index] ?? ''),
    }));
    const bestMatch = maxBy(matches, ({ strength }) => strength);
    return bestMatch?.strength === 0 ? undefined : bestMatch;
  });
}

/** Returns the names that consist of some of `words`, which are folded, and have the one at `requiredIndex`. */
export async function findNames(
  database: CatalogDatabase,
  words: readonly string[],
  requiredIndex: number,
  { personalFoods = [] }: NameOptions,
): Promise<NameMatch[]> {
  const personalIndex = getPersonalIndex(personalFoods);
  const typedTerms = words.map((word) => ({ ...createTerm(word, null, 1), isOptional: false }));
  const terms = await correctSpellings(database, typedTerms, personalIndex, MATCH_STRENGTHS.closeSpelling);
  const requiredTerm = terms[requiredIndex];
  if (requiredTerm === undefined)
    throw new RangeError(`requiredIndex must be below ${words.length}, received ${requiredIndex}`);
  // Among equal words, the required one is the one that a name gets.
  const otherTerms = terms.filter((term) => term.stem !== requiredTerm.stem);
  const describedStems = new Set(terms.flatMap((term) => [...term.strengthsByStem.keys()]));

  function matchName(phrase: Phrase, bonus: number, getFood: () => Food, hasNotes = false): NameMatch[] {
    if (!hasNotes && !phrase.stems.every((stem) => describedStems.has(stem))) return [];
    const alignment = alignPhrase(terms, phrase).map((match) =>
      match !== undefined && terms[match.wordIndex]?.stem === requiredTerm?.stem
        ? { ...match, wordIndex: requiredIndex }
        : match,
    );
    const isCovered = (stem: string, index: number): boolean =>
      alignment[index] !== undefined || (hasNotes && isGenericNote(stem, index));
    if (!phrase.stems.every(isCovered)) return [];
    const wordMatches = alignment.filter((match) => match !== undefined);
    const wordIndexes = new Set(wordMatches.map(({ wordIndex }) => wordIndex));
    if (!wordIndexes.has(requiredIndex) || wordIndexes.size < wordMatches.length) return [];
    if (hasNotes && phrase.stems.every(isGenericNote)) return [];
    const headIndex = alignment[phrase.headIndex]?.wordIndex ?? requiredIndex;
    const noteCount = phrase.stems.length - wordMatches.length;
    return [{ food: getFood(), wordMatches, headIndex, bonus: bonus - PENALTY_PER_NOTE * noteCount }];
  }

  const everydayRows = await selectEverydayCandidates(database, [requiredTerm], EVERYDAY_CANDIDATE_COUNT);
  const genericRows = await selectGenericCandidates(
    database,
    requiredTerm,
    otherTerms,
    GENERIC_CANDIDATE_COUNT,
  );
  return [
    ...personalIndex
      .findFoods([requiredTerm])
      .flatMap(({ food, phrases, useCount }) =>
        phrases.flatMap((phrase) => matchName(phrase, calculatePersonalBonus(useCount), () => food)),
      ),
    ...everydayRows.flatMap((row) => {
      const bonus = calculatePopularityBonus(row.popularity);
      return row.phrases.flatMap((phrase) => matchName(phrase, bonus, () => decodeEverydayFood(row)));
    }),
    ...genericRows.flatMap((row) =>
      matchName(createPhrase(row.name), 0, () => decodeImportedFood(row), true),
    ),
  ];
}
