import { difference } from 'es-toolkit';

import type { TokenRoles } from './findSubject';
import { findGeneralFoods } from './lexicon';
import { isNutrient, type Metric } from './metric';
import {
  createOverlappingFinder,
  createPhraseFinder,
  createPhraseTest,
  listSpanTokens,
} from './phraseMatching';
import type { Cue, Marker } from './vocabulary/coachGrammar';
import { listGrammarParts } from './vocabulary/grammars';
import type { MealSlot } from '../diary/mealSlot';
import { createPhraseReader } from '../language/phraseReader';
import { findSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import type { Token } from '../language/tokenize';
import type { LocalDate } from '../time/localDate';

export interface VocabularySpans {
  metrics: Span<Metric>[];
  markers: Span<Marker>[];
  /** Without those inside a longer phrase. */
  cues: Span<Cue>[];
  slots: Span<MealSlot>[];
  dayParts: Span<MealSlot>[];
  fillers: Span<string>[];
  neutralWords: Span<string>[];
}

export const readMetric = createPhraseReader(listGrammarParts('metrics'));
const findCues = createOverlappingFinder(listGrammarParts('cues'));
export const findMarkers = createOverlappingFinder(listGrammarParts('markers'));
const findFillers = createPhraseFinder(...listGrammarParts('fillers'));
const findNeutralWords = createPhraseFinder(...listGrammarParts('neutralWords'));
export const hasFoodPreposition = createPhraseTest(...listGrammarParts('foodPrepositions'));
const FOOD_METRICS: readonly Metric[] = ['sugarGrams', 'sodiumMilligrams', 'waterMl'];

function isInside(span: Span<unknown>, other: Span<unknown>): boolean {
  return (
    other.start <= span.start && span.end <= other.end && other.end - other.start > span.end - span.start
  );
}

/** In "calories in a spoon of sugar", the second metric is a food. */
function findMetrics(tokens: readonly Token[]): Span<Metric>[] {
  const metrics = findSpans(tokens, readMetric);
  const [askedMetric] = metrics;
  if (askedMetric === undefined || !isNutrient(askedMetric.value)) return metrics;
  return metrics.filter(
    ({ value, start }) =>
      !FOOD_METRICS.includes(value) || !hasFoodPreposition(tokens.slice(askedMetric.end, start).slice(0, 2)),
  );
}

export function findVocabulary(tokens: readonly Token[], today: LocalDate): VocabularySpans {
  const { slots, dayParts } = findOccasionSpans(tokens, today);
  const metrics = findMetrics(tokens);
  const cues = findCues(tokens);
  const fillers = findFillers(tokens);
  const phrases = [...metrics, ...cues, ...fillers];
  return {
    metrics,
    markers: findMarkers(tokens),
    cues: cues.filter((cue) => !phrases.some((phrase) => isInside(cue, phrase))),
    slots,
    dayParts,
    fillers,
    neutralWords: findNeutralWords(tokens),
  };
}

/** Decides which of `tokens` can be part of the name of a food or an exercise. */
export function assignTokenRoles(tokens: readonly Token[], spans: VocabularySpans): TokenRoles {
  const { metrics, markers, cues, slots, fillers, neutralWords } = spans;
  const collectTokens = (...spanLists: Span<unknown>[][]): Token[] =>
    listSpanTokens(tokens, spanLists.flat());
  // In "сколько белка в яйце", the nutrient is asked for, although "белок яйца" is a food.
  const askedNutrient = metrics.slice(0, 1).find(({ value }) => isNutrient(value));
  const asksHowMuch = markers.some(({ value }) => value === 'howMuch');

  const listedTokens = new Set(
    difference(collectTokens(...Object.values(spans)), collectTokens(findGeneralFoods(tokens))),
  );
  const modifierTokens = new Set(
    collectTokens(
      neutralWords,
      metrics.filter((span) => span.value !== 'kcal' && !(asksHowMuch && span === askedNutrient)),
      cues.filter(({ value }) => value === 'light'),
    ),
  );
  const boundaryTokens = new Set(
    collectTokens(
      fillers,
      slots,
      metrics.filter((span) => span.value === 'kcal' || span === askedNutrient),
      markers.filter(({ value }) => value !== 'eat' && value !== 'drink'),
    ),
  );
  return {
    isUnlisted: (token) => (token.kind === 'symbol' ? token.text === '%' : !listedTokens.has(token)),
    isModifier: (token) => modifierTokens.has(token),
    isBoundary: (token) => boundaryTokens.has(token),
  };
}
