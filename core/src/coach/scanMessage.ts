import { difference, uniqBy } from 'es-toolkit';

import { findSubject, type Subject } from './findSubject';
import type { AdviceTopic } from './intent';
import { findGeneralFoods, type Lexicon } from './lexicon';
import type { Metric } from './metric';
import { removePadding } from './normalizeMessage';
import type { Period } from './period';
import {
  createCombinationFinder,
  createOverlappingFinder,
  createPhraseFinder,
  createPhraseTest,
  listSpanTokens,
} from './phraseMatching';
import { findPeriods } from './readPeriod';
import { isAlternativeWord } from './subject';
import type { Cue, Marker } from './vocabulary/coachGrammar';
import { listGrammarParts } from './vocabulary/grammars';
import { ENGLISH_TOPICS, RUSSIAN_TOPICS } from './vocabulary/topics';
import type { MealSlot } from '../diary/mealSlot';
import { createPhraseReader, createPhraseSkipper } from '../language/phraseReader';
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
  periods: Period[];
  slot: MealSlot | null;
  namesSeveralSlots: boolean;
  subject: Subject;
  hasAlternatives: boolean;
  /** Whether the subject follows "in" or "from". */
  hasFoodPreposition: boolean;
  /** Whether the message has a question mark, or opens as a question does. */
  hasQuestionForm: boolean;
  opensAsQuestion: boolean;
  opensAsFollowUp: boolean;
  opensWithLoggingVerb: boolean;
}

export interface ScanContext {
  today: LocalDate;
  previousPeriod: Period | undefined;
  lexicon: Lexicon;
}

const readMetric = createPhraseReader(listGrammarParts('metrics'));
const findCues = createOverlappingFinder(listGrammarParts('cues'));
const findMarkers = createOverlappingFinder(listGrammarParts('markers'));
const findTopic = createCombinationFinder([ENGLISH_TOPICS, RUSSIAN_TOPICS]);
const findFillers = createPhraseFinder(...listGrammarParts('fillers'));
const findNeutralWords = createPhraseFinder(...listGrammarParts('neutralWords'));
const hasFoodPreposition = createPhraseTest(...listGrammarParts('foodPrepositions'));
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

function isInside(span: Span<unknown>, other: Span<unknown>): boolean {
  return (
    other.start <= span.start && span.end <= other.end && other.end - other.start > span.end - span.start
  );
}

/** `messageTokens` have their synonyms replaced. */
export async function scanMessage(
  messageTokens: readonly Token[],
  { today, previousPeriod, lexicon }: ScanContext,
): Promise<ScannedMessage> {
  const unpaddedTokens = removePadding(messageTokens);
  const periods = findPeriods(unpaddedTokens, today, previousPeriod);
  // Without its periods, "what should I eat" is found in "что мне сегодня съесть", and "last" is not in "last week".
  const tokens = removeSpans(unpaddedTokens, periods);

  const { slots, dayParts } = findOccasionSpans(tokens, today);
  const metrics = findSpans(tokens, readMetric);
  const markers = findMarkers(tokens);
  const cues = findCues(tokens);
  const phrases = [...metrics, ...cues, ...findFillers(tokens)];
  const neutralWords = findNeutralWords(tokens);
  const listedTokens = new Set(
    difference(
      listSpanTokens(tokens, [...phrases, ...markers, ...neutralWords, ...slots, ...dayParts]),
      listSpanTokens(tokens, findGeneralFoods(tokens)),
    ),
  );
  const modifiers = [
    ...neutralWords,
    ...metrics.filter(({ value }) => value !== 'kcal'),
    ...cues.filter(({ value }) => value === 'light'),
  ];
  const modifierTokens = new Set(listSpanTokens(tokens, modifiers));

  const subject = await findSubject(
    tokens,
    {
      isUnlisted: (token) => (token.kind === 'symbol' ? token.text === '%' : !listedTokens.has(token)),
      isModifier: (token) => modifierTokens.has(token),
    },
    lexicon,
  );
  const isOutsideNames = (span: Span<unknown>): boolean =>
    !listSpanTokens(tokens, [span]).some((token) => subject.nameTokens.has(token));
  const metric = metrics.find(isOutsideNames);
  const ownCues = cues.filter(
    (cue) => isOutsideNames(cue) && !phrases.some((phrase) => isInside(cue, phrase)),
  );
  const amounts = findSpans(tokens, readQuantity);
  const impliedMetric =
    subject.type === null
      ? METRICS_BY_UNIT[amounts.find(({ value }) => value.unit !== null)?.value.unit ?? 'g']
      : null;
  const metricAmount = amounts.find(
    ({ value, end }) => value.notation !== 'implied' && end === metric?.start,
  );
  const paddingMarkers = findMarkers(messageTokens).filter(({ value }) => PADDING_MARKERS.includes(value));
  const subjectIndex = tokens.findIndex((token) => token === subject.tokens[0]);
  // "Last night" is both a day and a part of it, and "since this morning" is no meal.
  const dayPart = findOccasionSpans(unpaddedTokens, today).dayParts.find(
    ({ start }) => skipSince(unpaddedTokens, start - 1) !== start,
  );
  const words = unpaddedTokens.filter(({ kind }) => kind !== 'symbol');
  const opensAsQuestion = skipQuestionOpener(words, 0) > 0;

  return {
    topic: findTopic(unpaddedTokens),
    cues: new Set([...ownCues, ...markers, ...paddingMarkers].map(({ value }) => value)),
    metric: metric?.value ?? impliedMetric ?? null,
    metricAmount: metricAmount?.value.value ?? null,
    metricText: metric === undefined ? '' : joinTokens(listSpanTokens(tokens, [metric])),
    periods: periods.map(({ value }) => value),
    slot: (slots[0] ?? dayPart)?.value ?? null,
    namesSeveralSlots: uniqBy(slots.length > 0 ? slots : dayParts, ({ value }) => value).length > 1,
    subject,
    hasAlternatives: tokens.some(isAlternativeWord),
    hasFoodPreposition:
      subjectIndex > 0 &&
      hasFoodPreposition(tokens.slice(Math.max(0, subjectIndex - PREPOSITION_DISTANCE), subjectIndex)),
    hasQuestionForm: opensAsQuestion || messageTokens.some(({ text }) => text === '?'),
    opensAsQuestion,
    opensAsFollowUp: skipFollowUpOpener(words, 0) > 0,
    opensWithLoggingVerb: skipLoggingVerb(words, 0) > 0,
  };
}
