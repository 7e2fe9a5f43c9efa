import { uniqBy } from 'es-toolkit';

import type { ImportedSource } from './catalogRows';
import { parseQuery, type QueryMode, type QueryTerm, requireWholeWords } from './parseQuery';
import type { PersonalFood } from './personalFoods';
import {
  type Candidate,
  type ImportedTier,
  rankEverydayRow,
  rankImportedRow,
  rankPersonalFoods,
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

/** The fewest rows that are read from a source and ranked, however small the limit. */
const MIN_CANDIDATE_COUNT = 30;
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
  personalFoods?: readonly PersonalFood[];
  /** Leaves out generic and branded foods, unless they are personal. */
  isEverydayOnly?: boolean;
}

export interface FoodMatch {
  food: Food;
  /** 1 when a name or alias equals the query, 0.5 or more when every word is found, and less otherwise. */
  quality: number;
}

function isComplete(candidate: Candidate): boolean {
  return candidate.comparison.isComplete;
}

function createMatch(candidate: Candidate): FoodMatch {
  const baseQuality = isComplete(candidate) ? MIN_COMPLETE_MATCH_QUALITY : 0;
  return { food: candidate.getFood(), quality: baseQuality + candidate.comparison.similarity / 2 };
}

/** Returns the best matches for `query`. It reads the sources best first, and stops when the rest cannot place. */
export async function findMatches(
  database: CatalogDatabase,
  query: string,
  mode: QueryMode,
  { locale, limit, personalFoods = [], isEverydayOnly = false }: SearchOptions,
): Promise<FoodMatch[]> {
  const candidateCount = Math.max(limit, MIN_CANDIDATE_COUNT);

  async function findPersonalAndEveryday(terms: QueryTerm[]): Promise<Candidate[]> {
    const rows = await selectEverydayCandidates(database, terms, candidateCount);
    const everydayCandidates = rows.map((row) => rankEverydayRow(terms, row)).filter(isComplete);
    return [...rankPersonalFoods(terms, mode, personalFoods, everydayCandidates), ...everydayCandidates];
  }

  async function findImported(
    terms: QueryTerm[],
    source: ImportedSource,
    tier: ImportedTier,
  ): Promise<Candidate[]> {
    if (isEverydayOnly) return [];
    const rows = await selectImportedCandidates(database, source, terms, candidateCount);
    return rows.map((row) => rankImportedRow(terms, row, tier)).filter(isComplete);
  }

  async function findPartial(terms: QueryTerm[]): Promise<Candidate[]> {
    const wholeWordTerms = requireWholeWords(terms, terms.length);
    const rows = await selectPartialCandidates(database, wholeWordTerms, candidateCount);
    const candidates = rows.map((row) => rankEverydayRow(wholeWordTerms, row));
    const bestSimilarity = Math.max(...candidates.map(({ comparison }) => comparison.similarity));
    return candidates.filter(
      ({ comparison }) => comparison.similarity >= MIN_PARTIAL_SIMILARITY_RATIO * bestSimilarity,
    );
  }

  let terms = parseQuery(query, mode);
  if (terms.length === 0) return [];
  let candidates = await findPersonalAndEveryday(terms);
  if (candidates.length === 0) {
    terms = await repairQuery(database, { query, mode, personalFoods });
    candidates = await findPersonalAndEveryday(terms);
  } else {
    // The query names a food, so "fish and chips" must not go on to find a brand called Fisher.
    terms = requireWholeWords(terms, terms.length - 1);
  }
  const needsPartialMatches = candidates.length === 0 && terms.length > 1;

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
