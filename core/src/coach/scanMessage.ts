import { takeWhile } from 'es-toolkit';

import { findConcern } from './findConcern';
import type { AdviceTopic, Concern } from './intent';
import type { Metric } from './metric';
import type { Period } from './period';
import { createPeriodReader } from './readPeriod';
import { isAlternativeWord, isContentToken, trimFillers } from './subject';
import type { Cue } from './vocabulary/coachGrammar';
import { ENGLISH_COACH } from './vocabulary/english';
import { RUSSIAN_COACH } from './vocabulary/russian';
import type { MealSlot } from '../diary/mealSlot';
import type { Locale } from '../language/locale';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
import { excludeOverlaps, findSpans, removeSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import { joinTokens, type Token } from '../language/tokenize';
import { isQuestion, tokenizeMessage } from '../meals/parseMeal';
import type { LocalDate } from '../time/localDate';

/** What the vocabulary finds in a message, in whatever order the words come. */
export interface ScannedMessage {
  concern: Concern | null;
  topic: AdviceTopic | null;
  cues: ReadonlySet<Cue>;
  metric: Metric | null;
  periods: Period[];
  slot: MealSlot | null;
  /** The words outside the vocabulary: "rice" in "how much protein is in rice". */
  subject: string;
  /** The subject with the nutrient words that belong to a food's name: "protein bar". */
  foodName: string;
  unknownWordCount: number;
  hasAlternatives: boolean;
  /** Whether the subject follows "in" or "from". */
  hasFoodPreposition: boolean;
  isQuestion: boolean;
  opensAsQuestion: boolean;
  opensAsFollowUp: boolean;
  asksHowMuch: boolean;
  isAboutUser: boolean;
}

const readMetric = createPhraseReader([ENGLISH_COACH.metrics, RUSSIAN_COACH.metrics], { allowsTypos: true });
const readCue = createPhraseReader([ENGLISH_COACH.cues, RUSSIAN_COACH.cues]);
const readTopic = createPhraseReader([ENGLISH_COACH.topics, RUSSIAN_COACH.topics]);
const readHowMuch = createPhraseReader([{ en: ENGLISH_COACH.howMuch, ru: RUSSIAN_COACH.howMuch }]);
const skipFoodPreposition = createPhraseSkipper(
  ENGLISH_COACH.foodPrepositions,
  RUSSIAN_COACH.foodPrepositions,
);
const skipFirstPerson = createPhraseSkipper(ENGLISH_COACH.firstPerson, RUSSIAN_COACH.firstPerson);
const skipFollowUpOpener = createPhraseSkipper(ENGLISH_COACH.followUpOpeners, RUSSIAN_COACH.followUpOpeners);
const skipQuestionMarker = createPhraseSkipper(ENGLISH_COACH.questionMarkers, RUSSIAN_COACH.questionMarkers);

function containsPhrase(
  tokens: readonly Token[],
  skipPhrase: ReturnType<typeof createPhraseSkipper>,
): boolean {
  return tokens.some((_, index) => skipPhrase(tokens, index) > index);
}

/** Throws a RangeError when `text` is longer than `MAX_MESSAGE_LENGTH`. */
export function scanMessage(text: string, locale: Locale, today: LocalDate): ScannedMessage {
  const tokens = tokenizeMessage(text, locale);
  const topics = findSpans(tokens, readTopic);
  const metrics = findSpans(tokens, readMetric);
  const periods = findSpans(tokens, createPeriodReader(today));
  // The "last" of "last week" is no cue.
  const cues = excludeOverlaps(findSpans(tokens, readCue), periods);
  const { slots, dayParts } = findOccasionSpans(tokens, today);

  const howMuchSpans = findSpans(tokens, readHowMuch);
  const knownSpans = [...cues, ...topics, ...periods, ...slots, ...dayParts, ...howMuchSpans];
  const listOtherTokens = (metricSpans: Span<Metric>[]): Token[] =>
    trimFillers(removeSpans(tokens, [...knownSpans, ...metricSpans]));

  const unknownTokens = listOtherTokens(metrics);
  const leadingFillers = takeWhile(
    removeSpans(tokens, [...knownSpans, ...metrics]),
    (token) => !isContentToken(token),
  );
  const asksHowMuch = howMuchSpans.length > 0;
  // "Banana calories" asks, and "banana 90 calories" tells.
  const endsWithCalories =
    metrics.some(({ value, end }) => value === 'kcal' && end === tokens.length) &&
    tokens.every(({ kind }) => kind !== 'number');
  return {
    concern: findConcern(tokens),
    topic: topics[0]?.value ?? null,
    cues: new Set(cues.map(({ value }) => value)),
    metric: metrics[0]?.value ?? null,
    periods: periods.map(({ value }) => value),
    slot: (slots[0] ?? dayParts[0])?.value ?? null,
    subject: unknownTokens.length === 0 ? '' : joinTokens(listOtherTokens(metrics.slice(0, 1))),
    foodName: joinTokens(listOtherTokens(metrics.filter(({ value }) => value === 'kcal'))),
    unknownWordCount: unknownTokens.filter(isContentToken).length,
    hasFoodPreposition: containsPhrase(leadingFillers, skipFoodPreposition),
    hasAlternatives: unknownTokens.some(isAlternativeWord),
    isQuestion:
      isQuestion(tokens) || asksHowMuch || endsWithCalories || containsPhrase(tokens, skipQuestionMarker),
    opensAsQuestion: isQuestion(tokens.filter(({ kind }) => kind !== 'symbol')),
    opensAsFollowUp: skipFollowUpOpener(tokens, 0) > 0,
    asksHowMuch,
    isAboutUser: containsPhrase(tokens, skipFirstPerson),
  };
}
