import {
  decodeEverydayFood,
  decodeImportedFood,
  getImportedFoodId,
  type ImportedFoodRow,
} from './catalogRows';
import { compareWithQuery, type Comparison } from './compareWithQuery';
import type { EverydayCandidate } from './everydayCandidates';
import { MATCH_STRENGTHS, type QueryMode, type QueryTerm } from './parseQuery';
import type { PersonalFood } from './personalFoods';
import { createFoodPhrases } from './phrase';
import type { Food } from '../food';

/** A score is the base of a tier, plus the similarity, plus a bonus. Similarity and bonus stay below 2. */
export const TIER_SCORES = {
  personal: 10,
  everyday: 8,
  /** A generic food with exactly the name of the query passes everyday foods that only mention its words. */
  exactGeneric: 7.7,
  generic: 6,
  /** Products sold where the user's language is spoken. */
  localBranded: 4,
  foreignBranded: 3.9,
  /** Everyday foods that lack a word of the query. */
  partial: 0,
};
export type ImportedTier = 'generic' | 'localBranded' | 'foreignBranded';

const BONUS_PER_POPULARITY_POINT = 0.0015;
const MAX_POPULARITY_BONUS = 100 * BONUS_PER_POPULARITY_POINT;
/** "Сушёный" means a dried food, and not the wine that is also called "сухое красное". */
const PART_OF_ALIAS_PENALTY = 0.1;
const MAX_USE_BONUS = { typing: 0.3, finished: 0.05 } satisfies Record<QueryMode, number>;
const USE_COUNT_FOR_HALF_BONUS = 5;

export interface Candidate {
  id: string;
  comparison: Comparison;
  score: number;
  /** Only the candidates that are returned get decoded. */
  getFood(): Food;
}

export function calculatePopularityBonus(popularity: number): number {
  return BONUS_PER_POPULARITY_POINT * popularity;
}

function calculateUseBonus(useCount: number, mode: QueryMode): number {
  return (MAX_USE_BONUS[mode] * useCount) / (useCount + USE_COUNT_FOR_HALF_BONUS);
}

/** Puts a personal food ahead of any everyday food that matches a finished phrase equally well. */
export function calculatePersonalBonus(useCount: number): number {
  return MAX_POPULARITY_BONUS + calculateUseBonus(useCount, 'finished');
}

export function rankEverydayRow(terms: readonly QueryTerm[], row: EverydayCandidate): Candidate {
  const comparison = compareWithQuery(terms, row.phrases);
  const tierScore = comparison.isComplete ? TIER_SCORES.everyday : TIER_SCORES.partial;
  const penalty = comparison.isPartOfAlias === true ? PART_OF_ALIAS_PENALTY : 0;
  const score = tierScore + comparison.similarity + calculatePopularityBonus(row.popularity) - penalty;
  return { id: row.id, comparison, score, getFood: () => decodeEverydayFood(row) };
}

export function rankImportedRow(
  terms: readonly QueryTerm[],
  row: ImportedFoodRow,
  tier: ImportedTier,
): Candidate {
  const comparison = compareWithQuery(terms, createFoodPhrases([row.name], row.brand ?? undefined));
  const isExactGeneric = tier === 'generic' && comparison.similarity >= MATCH_STRENGTHS.inflected;
  const score = TIER_SCORES[isExactGeneric ? 'exactGeneric' : tier] + comparison.similarity;
  return { id: getImportedFoodId(row), comparison, score, getFood: () => decodeImportedFood(row) };
}

/**
 * While typing, personal foods come first. For a finished phrase they only win among equally good matches,
 * because "an apple" must not become the apple pie that the user logged yesterday.
 */
export function rankPersonalFood(
  { food, useCount }: PersonalFood,
  comparison: Comparison,
  mode: QueryMode,
): Candidate {
  const tierScore = mode === 'typing' ? TIER_SCORES.personal : TIER_SCORES.everyday + MAX_POPULARITY_BONUS;
  return {
    id: food.id,
    comparison,
    score: tierScore + comparison.similarity + calculateUseBonus(useCount, mode),
    getFood: () => food,
  };
}
