import { isEqual, uniqBy } from 'es-toolkit';

import type { ImportedSource } from './catalogRows';
import { compareWithQuery, type Comparison } from './compareWithQuery';
import { parseQuery, type QueryMode, type QueryTerm, requireWholeWord } from './parseQuery';
import { getPersonalIndex, type PersonalFood } from './personalFoods';
import {
  type Candidate,
  type ImportedTier,
  rankEverydayRow,
  rankImportedRow,
  rankPersonalFood,
  TIER_SCORES,
} from './rankCandidates';
import { repairQuery } from './repairQuery';
import {
  selectEverydayCandidates,
  selectImportedCandidates,
  selectPartialCandidates,
} from './selectCandidates';
import type { Locale } from '../../language/locale';
import type { CatalogDatabase } from '../catalogDatabase';
import type { Food } from '../food';

/** The fewest foods that are ranked, however small the limit. */
const MIN_CANDIDATE_COUNT = 30;
/** A source offers this many foods even when better sources have filled the list. An exact name is among them. */
const MIN_SOURCE_CANDIDATE_COUNT = 4;
const PARTIAL_CANDIDATE_COUNT = 20;
/** A partial match is dropped when its similarity is below this share of the best one's. */
const MIN_PARTIAL_SIMILARITY_RATIO = 0.5;
export const MIN_COMPLETE_MATCH_QUALITY = 0.5;

const BRANDED_SOURCES: Record<Locale, { local: ImportedSource; foreign: ImportedSource }> = {
  en: { local: 'usdaBranded', foreign: 'openFoodFacts' },
  ru: { local: 'openFoodFacts', foreign: 'usdaBranded' },
};

export interface SearchOptions {
  /** Decides whose products come first. Names in both languages are always searched. */
  locale: Locale;
  limit: number;
  /** Pass the same array for each keystroke: its index is built once. */
  personalFoods?: readonly PersonalFood[];
  /** Leaves out generic and branded foods, unless they are personal. */
  isEverydayOnly?: boolean;
  /** Leaves out the foods that lack a word of the query. */
  requiresEveryWord?: boolean;
}

export interface FoodMatch extends Pick<Comparison, 'headStem'> {
  food: Food;
  /** 1 when a name or alias equals the query, 0.5 or more when every word is found, and less otherwise. */
  quality: number;
}

function isComplete(candidate: Candidate): boolean {
  return candidate.comparison.isComplete;
}

function createMatch(candidate: Candidate): FoodMatch {
  const baseQuality = isComplete(candidate) ? MIN_COMPLETE_MATCH_QUALITY : 0;
  const { similarity, headStem } = candidate.comparison;
  return { food: candidate.getFood(), quality: baseQuality + similarity / 2, headStem };
}

/** Returns the best matches for `query`. It reads the sources best first, and stops when the rest cannot place. */
export async function findMatches(
  database: CatalogDatabase,
  query: string,
  mode: QueryMode,
  { locale, limit, personalFoods = [], isEverydayOnly = false, requiresEveryWord = false }: SearchOptions,
): Promise<FoodMatch[]> {
  const candidateCount = Math.max(limit, MIN_CANDIDATE_COUNT);
  const personalIndex = getPersonalIndex(personalFoods);

  async function findPersonalAndEveryday(terms: QueryTerm[]): Promise<Candidate[]> {
    const rows = await selectEverydayCandidates(database, terms, candidateCount);
    const everydayCandidates = rows.map((row) => rankEverydayRow(terms, row)).filter(isComplete);
    // A logged everyday food also matches by the aliases that only the catalogue has.
    const loggedCandidates = everydayCandidates.flatMap(({ id, comparison }) => {
      const personalFood = personalIndex.foodsById.get(id);
      return personalFood === undefined ? [] : [rankPersonalFood(personalFood, comparison, mode)];
    });
    const rankedIds = new Set(loggedCandidates.map(({ id }) => id));
    const personalCandidates = personalIndex
      .findFoods(terms)
      .slice(0, candidateCount)
      .filter(({ food }) => !rankedIds.has(food.id))
      .map((personalFood) =>
        rankPersonalFood(personalFood, compareWithQuery(terms, personalFood.phrases), mode),
      );
    return [...personalCandidates.filter(isComplete), ...loggedCandidates, ...everydayCandidates];
  }

  async function findImported(
    terms: QueryTerm[],
    source: ImportedSource,
    tier: ImportedTier,
  ): Promise<Candidate[]> {
    if (isEverydayOnly) return [];
    const rowCount = Math.max(
      candidateCount - new Set(candidates.map(({ id }) => id)).size,
      MIN_SOURCE_CANDIDATE_COUNT,
    );
    const rows = await selectImportedCandidates(database, source, terms, rowCount);
    return rows.map((row) => rankImportedRow(terms, row, tier)).filter(isComplete);
  }

  async function findPartial(terms: QueryTerm[]): Promise<Candidate[]> {
    const wholeWordTerms = terms.map(requireWholeWord);
    const rows = await selectPartialCandidates(database, wholeWordTerms, PARTIAL_CANDIDATE_COUNT);
    const candidates = rows.map((row) => rankEverydayRow(wholeWordTerms, row));
    const bestSimilarity = Math.max(...candidates.map(({ comparison }) => comparison.similarity));
    return candidates.filter(
      ({ comparison }) => comparison.similarity >= MIN_PARTIAL_SIMILARITY_RATIO * bestSimilarity,
    );
  }

  const typedTerms = parseQuery(query, mode);
  if (typedTerms.length === 0) return [];
  // Only a repaired query may abbreviate its earlier words, or "fish and chips" would find a brand called Fisher.
  let terms = typedTerms.map((term) => (term === typedTerms.at(-1) ? term : requireWholeWord(term)));
  let candidates = await findPersonalAndEveryday(terms);
  if (candidates.length === 0) {
    const repairedTerms = await repairQuery(database, { query, mode, personalIndex });
    if (!isEqual(repairedTerms, terms)) candidates = await findPersonalAndEveryday(repairedTerms);
    terms = repairedTerms;
  }
  const needsPartialMatches = !requiresEveryWord && candidates.length === 0 && terms.length > 1;

  function listBestCandidates(): Candidate[] {
    candidates.sort((first, second) => second.score - first.score);
    return uniqBy(candidates, ({ id }) => id).slice(0, limit);
  }

  /** Whether a perfect match in the tier with `tierScore` would be among the results. */
  function hasRoomForTier(tierScore: number): boolean {
    return (listBestCandidates()[limit - 1]?.score ?? 0) < tierScore + 1;
  }

  if (hasRoomForTier(TIER_SCORES.exactGeneric))
    candidates.push(...(await findImported(terms, 'usdaGeneric', 'generic')));
  if (hasRoomForTier(TIER_SCORES.localBranded)) {
    candidates.push(...(await findImported(terms, BRANDED_SOURCES[locale].local, 'localBranded')));
  }
  if (hasRoomForTier(TIER_SCORES.foreignBranded)) {
    candidates.push(...(await findImported(terms, BRANDED_SOURCES[locale].foreign, 'foreignBranded')));
  }
  if (needsPartialMatches && hasRoomForTier(TIER_SCORES.partial))
    candidates.push(...(await findPartial(terms)));
  return listBestCandidates().map(createMatch);
}
