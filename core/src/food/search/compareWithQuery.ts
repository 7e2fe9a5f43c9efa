import { MATCH_STRENGTHS, type QueryTerm } from './parseQuery';
import type { Phrase } from './phrase';

/** Each factor multiplies the similarity when its condition holds. */
const FACTORS = {
  termInAnotherPhrase: 0.7,
  optionalTermMissing: 0.7,
  wordsReordered: 0.85,
  headWordUnmatched: 0.85,
};
/** A phrase with words that the query lacks gets the base, plus the slope times the share that is matched. */
const EXTRA_WORDS_FACTOR = { base: 0.5, slope: 0.3 };

export interface Comparison {
  /** From 0 to 1. It is 1 when one of the food's phrases equals the query. */
  similarity: number;
  /** Whether the food has every term that is not optional. */
  isComplete: boolean;
  /** The stem of the word that says what the food is, in its closest phrase. */
  headStem?: string;
  /** Whether that phrase is an alias with words that the query lacks. */
  isPartOfAlias?: boolean;
}

export interface WordMatch {
  wordIndex: number;
  strength: number;
}

/** The match of each term, by the term's index. */
type Alignment = (WordMatch | undefined)[];

export function getMatchStrength(term: QueryTerm, word: string, stem: string): number {
  if (word === term.word) return MATCH_STRENGTHS.exact;
  const stemStrength = term.strengthsByStem.get(stem);
  if (stemStrength !== undefined) return stemStrength;
  return term.prefix !== null && word.startsWith(term.prefix) ? MATCH_STRENGTHS.prefix : 0;
}

/** Gives each term its strongest unused word. This is the inner loop of every keystroke. */
function alignTerms(terms: readonly QueryTerm[], { words, stems }: Phrase): Alignment {
  const usedIndexes: number[] = [];
  return terms.map((term) => {
    let bestMatch: WordMatch | undefined;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const strength = getMatchStrength(term, words[wordIndex] ?? '', stems[wordIndex] ?? '');
      if (strength > (bestMatch?.strength ?? 0) && !usedIndexes.includes(wordIndex)) {
        bestMatch = { wordIndex, strength };
      }
    }
    if (bestMatch !== undefined) usedIndexes.push(bestMatch.wordIndex);
    return bestMatch;
  });
}

/** Measures how much of the query a phrase answers. `foodStrengths` has each term's best match in any phrase. */
function calculateQueryCoverage(
  terms: readonly QueryTerm[],
  alignment: Alignment,
  foodStrengths: number[],
): number {
  let weightedStrength = 0;
  let totalWeight = 0;
  let factor = 1;
  terms.forEach((term, index) => {
    const strength = alignment[index]?.strength ?? FACTORS.termInAnotherPhrase * (foodStrengths[index] ?? 0);
    if (strength === 0 && term.isOptional) {
      factor *= FACTORS.optionalTermMissing;
    } else {
      weightedStrength += term.weight * strength;
      totalWeight += term.weight;
    }
  });
  return (factor * weightedStrength) / totalWeight;
}

/** Measures how much of `phrase` the query asks for. */
function calculatePhraseCoverage(phrase: Phrase, alignment: Alignment): number {
  let matchedCount = 0;
  let previousIndex = -1;
  let orderFactor = 1;
  let headFactor = FACTORS.headWordUnmatched;
  for (const match of alignment) {
    if (match === undefined) continue;
    if (match.wordIndex < previousIndex) orderFactor = FACTORS.wordsReordered;
    if (match.wordIndex === phrase.headIndex) headFactor = 1;
    previousIndex = match.wordIndex;
    matchedCount++;
  }
  if (matchedCount === phrase.words.length) return orderFactor;
  const matchedShare = matchedCount / phrase.words.length;
  return orderFactor * headFactor * (EXTRA_WORDS_FACTOR.base + EXTRA_WORDS_FACTOR.slope * matchedShare);
}

/** Compares `terms` with the names and aliases of one food. The closest of `phrases` sets the similarity. */
export function compareWithQuery(terms: readonly QueryTerm[], phrases: readonly Phrase[]): Comparison {
  const foodStrengths = terms.map(() => 0);
  const matchedPhrases: { phrase: Phrase; alignment: Alignment }[] = [];
  for (const phrase of phrases) {
    const alignment = alignTerms(terms, phrase);
    if (!alignment.some(Boolean)) continue;
    matchedPhrases.push({ phrase, alignment });
    alignment.forEach((match, index) => {
      foodStrengths[index] = Math.max(foodStrengths[index] ?? 0, match?.strength ?? 0);
    });
  }
  const similarities = matchedPhrases.map(
    ({ phrase, alignment }) =>
      calculateQueryCoverage(terms, alignment, foodStrengths) * calculatePhraseCoverage(phrase, alignment),
  );
  const similarity = Math.max(0, ...similarities);
  const closestPhrase = matchedPhrases[similarities.indexOf(similarity)]?.phrase;
  return {
    similarity,
    isPartOfAlias: closestPhrase?.isAlias === true && closestPhrase.words.length > terms.length,
    headStem: closestPhrase?.stems[closestPhrase.headIndex],
    isComplete: terms.every((term, index) => term.isOptional || foodStrengths[index] !== 0),
  };
}
