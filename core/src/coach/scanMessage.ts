import { uniqBy } from 'es-toolkit';

import { findSubject, type Subject } from './findSubject';
import { assignTokenRoles, findMarkers, findVocabulary, hasFoodPreposition } from './findVocabulary';
import type { AdviceTopic } from './intent';
import type { Lexicon } from './lexicon';
import type { Metric } from './metric';
import { removePadding } from './normalizeMessage';
import type { Period } from './period';
import {
  createCombinationFinder,
  createPhraseFinder,
  createPhraseTest,
  listSpanTokens,
} from './phraseMatching';
import { findPeriods } from './readPeriod';
import { isAlternativeWord } from './subject';
import type { Cue, Marker } from './vocabulary/coachGrammar';
import { ENGLISH_TOPICS } from './vocabulary/englishTopics';
import { listGrammarParts } from './vocabulary/grammars';
import { RUSSIAN_TOPICS } from './vocabulary/russianTopics';
import type { MealSlot } from '../diary/mealSlot';
import { createPhraseSkipper } from '../language/phraseReader';
import { findSpans, removeSpans, type Span } from '../language/reader';
import { findOccasionSpans } from '../language/readOccasion';
import { readQuantity } from '../language/readQuantity';
import { joinTokens, type Token } from '../language/tokenize';
import type { Unit } from '../language/vocabulary/grammar';
import type { LocalDate } from '../time/localDate';

/** What the vocabulary finds in a message, in whatever order the words come. */
export interface ScannedMessage {
  topic: AdviceTopic | null;
  cues: ReadonlySet<Cue | Marker>;
  metric: Metric | null;
  /** The user's word for `metric`, which can also be a food: "sugar". */
  metricText: string;
  /** The number right before the metric: "90 calories". */
  metricAmount: number | null;
  /** The metrics after the first, without repetitions. */
  otherMetrics: Metric[];
  periods: Period[];
  /** Whether the message names a time that `periods` lacks: "at Christmas", "on Mondays". */
  hasUnreadTime: boolean;
  slot: MealSlot | null;
  namesSeveralSlots: boolean;
  subject: Subject;
  /** The unknown words that say what is counted, or where or when: "how many laps". */
  unknownQualifiers: Token[];
  hasAlternatives: boolean;
  /** Whether the subject follows "in" or "from". */
  hasFoodPreposition: boolean;
  /** Whether the message has a question mark, or opens as a question does. */
  hasQuestionForm: boolean;
  opensAsQuestion: boolean;
  opensAsStatement: boolean;
  opensAsFollowUp: boolean;
  opensWithLoggingVerb: boolean;
}

export interface ScanContext {
  today: LocalDate;
  previousPeriod: Period | undefined;
  lexicon: Lexicon;
}

const findTopic = createCombinationFinder([ENGLISH_TOPICS, RUSSIAN_TOPICS]);
const hasPeriodLookalike = createPhraseTest(...listGrammarParts('periodLookalikes'));
const hasUnreadTime = createPhraseTest(...listGrammarParts('unreadTimes'));
const findQualifierOpeners = createPhraseFinder(...listGrammarParts('qualifierOpeners'));
const skipStatementOpener = createPhraseSkipper(...listGrammarParts('statementOpeners'));
const skipQuestionOpener = createPhraseSkipper(...listGrammarParts('questionOpeners'));
const skipSince = createPhraseSkipper(...listGrammarParts('since'));
const skipFollowUpOpener = createPhraseSkipper(...listGrammarParts('followUpOpeners'));
const skipLoggingVerb = createPhraseSkipper(
  ...listGrammarParts('loggingVerbs'),
  ...listGrammarParts('loggingRequests'),
);

/** These can be said by padding or by a period alone: "ли", "мой", "yesterday". */
const PADDING_MARKERS: readonly Marker[] = ['request', 'firstPerson', 'past'];
/** What an amount without a food measures. */
const METRICS_BY_UNIT: Partial<Record<Unit, Metric>> = {
  kg: 'weightKg',
  lb: 'weightKg',
  ml: 'waterMl',
  l: 'waterMl',
};
/** How many tokens before a subject its preposition can stand: "in a banana". */
const PREPOSITION_DISTANCE = 2;

function describeMetric(
  tokens: readonly Token[],
  metric: Span<Metric> | undefined,
  subject: Subject,
): Pick<ScannedMessage, 'metric' | 'metricAmount' | 'metricText'> {
  const amounts = findSpans(tokens, readQuantity);
  if (metric === undefined) {
    const unit = subject.type === null ? amounts.find(({ value }) => value.unit !== null)?.value.unit : null;
    return { metric: (unit && METRICS_BY_UNIT[unit]) ?? null, metricAmount: null, metricText: '' };
  }
  const amount = amounts.find(({ value, end }) => value.notation !== 'implied' && end === metric.start);
  return {
    metric: metric.value,
    metricAmount: amount?.value.value ?? null,
    metricText: joinTokens(listSpanTokens(tokens, [metric])),
  };
}

function describeOpening(
  tokens: readonly Token[],
): Pick<
  ScannedMessage,
  'hasQuestionForm' | 'opensAsQuestion' | 'opensAsStatement' | 'opensAsFollowUp' | 'opensWithLoggingVerb'
> {
  const words = tokens.filter(({ kind }) => kind !== 'symbol');
  const opensAsQuestion = skipQuestionOpener(words, 0) > 0;
  return {
    hasQuestionForm: opensAsQuestion || tokens.some(({ text }) => text === '?'),
    opensAsQuestion,
    opensAsStatement: skipStatementOpener(words, 0) > 0,
    opensAsFollowUp: skipFollowUpOpener(words, 0) > 0,
    opensWithLoggingVerb: skipLoggingVerb(words, 0) > 0,
  };
}

/** `tokens` have their periods, since "last night" is both a day and a part of it. "Since this morning" is no meal. */
function findDayPart(tokens: readonly Token[], today: LocalDate): MealSlot | null {
  const { dayParts } = findOccasionSpans(tokens, today);
  return dayParts.find(({ start }) => skipSince(tokens, start - 1) !== start)?.value ?? null;
}

function followsPreposition(tokens: readonly Token[], subject: Subject): boolean {
  const index = tokens.findIndex((token) => token === subject.tokens[0]);
  return index > 0 && hasFoodPreposition(tokens.slice(Math.max(0, index - PREPOSITION_DISTANCE), index));
}

/** `messageTokens` have their synonyms replaced. */
export async function scanMessage(
  messageTokens: readonly Token[],
  { today, previousPeriod, lexicon }: ScanContext,
): Promise<ScannedMessage> {
  const unpaddedTokens = removePadding(messageTokens);
  const periods = findPeriods(unpaddedTokens, today, previousPeriod);
  // Without its periods, "что съесть" is found in "что сегодня съесть", and "last" is not in "last week".
  const tokens = removeSpans(unpaddedTokens, periods);
  const spans = findVocabulary(tokens, today);
  const subject = await findSubject(tokens, assignTokenRoles(tokens, spans), lexicon);

  const { metrics, cues, markers, slots, dayParts } = spans;
  const isOutsideNames = (span: Span<unknown>): boolean =>
    !listSpanTokens(tokens, [span]).some((token) => subject.nameTokens.has(token));
  const paddingMarkers = findMarkers(messageTokens).filter(({ value }) => PADDING_MARKERS.includes(value));
  const cueSpans = [...[...cues, ...markers].filter(isOutsideNames), ...paddingMarkers];
  const [metric, ...otherMetrics] = uniqBy(metrics.filter(isOutsideNames), ({ value }) => value);
  const qualifiers = findQualifierOpeners(tokens).map(({ end }) => tokens[end]);

  return {
    ...describeMetric(tokens, metric, subject),
    otherMetrics: otherMetrics.map(({ value }) => value),
    ...describeOpening(unpaddedTokens),
    topic: findTopic(unpaddedTokens),
    cues: new Set(cueSpans.map(({ value }) => value)),
    periods: periods.map(({ value }) => value),
    hasUnreadTime:
      hasPeriodLookalike(unpaddedTokens) ||
      hasUnreadTime(tokens.filter((token) => !subject.nameTokens.has(token))),
    slot: slots[0]?.value ?? findDayPart(unpaddedTokens, today),
    namesSeveralSlots: uniqBy(slots.length > 0 ? slots : dayParts, ({ value }) => value).length > 1,
    subject,
    unknownQualifiers: subject.unknownWords.filter((word) => qualifiers.includes(word)),
    hasAlternatives: tokens.some(isAlternativeWord),
    hasFoodPreposition: followsPreposition(tokens, subject),
  };
}
