import { correctMessage } from './correctMessage';
import { correctSpelling } from './correctSpelling';
import { findConcern } from './findConcern';
import type { Intent, IntentKind } from './intent';
import { getKindTraits } from './kindTraits';
import { createLexicon, type LexiconSources } from './lexicon';
import { isNutrient, type Metric } from './metric';
import { replaceSynonyms } from './normalizeMessage';
import {
  createCurrentPeriod,
  createDayPeriod,
  createPrecedingPeriod,
  createRecentPeriod,
  type Period,
} from './period';
import { DAYS_PER_UNIT } from './readPeriod';
import { classifyMessage } from './rules/classifyMessage';
import { type ScanContext, scanMessage, type ScannedMessage } from './scanMessage';
import { selectQuestion } from './selectQuestion';
import type { Token } from '../language/tokenize';
import { tokenizeMessage } from '../meals/parseMeal';
import { addDays, type LocalDate } from '../time/localDate';

export interface IntentContext extends LexiconSources {
  today: LocalDate;
  /** The intent of the previous message, which a follow-up refers to. */
  previousIntent: Intent | null;
}

/** Bounds the work for a long message. */
const MAX_CORRECTED_WORD_COUNT = 8;
const IDEA_KINDS: readonly IntentKind[] = ['mealIdeas', 'recipeIdeas'];

/** These cues and markers ask nothing new. */
const FOLLOW_UP_CUES: readonly string[] = [
  'question',
  'request',
  'status',
  'howMuch',
  'past',
  'firstPerson',
  'eat',
  'thanks',
];

/** Whether `message` only sets parameters that `previousKind` has, as "and last week?" does. */
function repeatsQuestion(message: ScannedMessage, previousKind: IntentKind): boolean {
  const { topic, cues, metric, periods, slot, subject, opensAsFollowUp, hasQuestionForm } = message;
  if (topic !== null || ![...cues].every((cue) => FOLLOW_UP_CUES.includes(cue))) return false;

  const { parameters, sections } = getKindTraits(previousKind);
  if (subject.text !== '') {
    const subjectType = previousKind === 'liftRecord' ? 'exercise' : 'food';
    const isFollowUp = opensAsFollowUp || (hasQuestionForm && !message.opensAsQuestion);
    return isFollowUp && parameters.includes('subject') && subject.type === subjectType && slot === null;
  }
  const isElliptical = opensAsFollowUp || !(message.opensAsQuestion || cues.has('howMuch'));
  if (metric !== null) {
    const isDailyMetric = (metric === 'waterMl' || metric === 'steps') && sections.includes('samples');
    const isFollowUp = opensAsFollowUp || (isElliptical && periods.length === 0 && !cues.has('firstPerson'));
    return isFollowUp && parameters.includes('metric') && (isNutrient(metric) || isDailyMetric);
  }
  const takesPeriod = parameters.includes('period') || parameters.includes('day');
  return takesPeriod && (periods.length === 1 || slot !== null) && isElliptical;
}

function selectMetric(kind: IntentKind, { metric, cues }: ScannedMessage): Metric | null {
  const { parameters, sections } = getKindTraits(kind);
  const isAboutDrinking = cues.has('drunk') || cues.has('drink');
  return (
    metric ??
    (isAboutDrinking && parameters.includes('metric') && sections.includes('samples') ? 'waterMl' : null)
  );
}

function selectPeriod(
  kind: IntentKind,
  period: Period | undefined,
  { cues }: ScannedMessage,
  today: LocalDate,
): Period {
  const { parameters, defaultDayCount } = getKindTraits(kind);
  const isAccepted = parameters.includes('period') || (parameters.includes('day') && period?.name === 'day');
  if (!isAccepted || period === undefined) {
    const isOverall = kind === 'weightChange' && cues.has('total');
    return createRecentPeriod(isOverall ? DAYS_PER_UNIT.year : defaultDayCount, today);
  }
  // A weekday is read as the latest one, but "what do I train on Monday?" means the next.
  const isComing = kind === 'plannedWorkout' && period.startDate < today && !cues.has('past');
  return isComing ? createDayPeriod(addDays(period.startDate, DAYS_PER_UNIT.week)) : period;
}

/** Unknown words are a subject only where one is expected. In "I don't eat sugar", the metric is the subject. */
function selectSubject(kind: IntentKind, { subject, metricText }: ScannedMessage): string {
  if (kind === 'recipeIdeas') return subject.type === 'food' ? subject.text : '';
  const { parameters } = getKindTraits(kind);
  if (!parameters.includes('subject') && kind !== 'foodComparison') return '';
  return subject.text || (parameters.includes('metric') ? '' : metricText);
}

/** Completes a comparison that names one period: a past one is held against the current one, and a current one against the one before. */
function pairPeriods(
  period: Period,
  otherPeriod: Period | undefined,
  today: LocalDate,
): Pick<Intent, 'period' | 'comparedPeriod'> {
  if (otherPeriod !== undefined) return { period, comparedPeriod: otherPeriod };
  return period.endDate < today
    ? { period: createCurrentPeriod(period, today), comparedPeriod: period }
    : { period, comparedPeriod: createPrecedingPeriod(period, today) };
}

function createIntent(message: ScannedMessage, { today, previousIntent }: IntentContext): Intent | null {
  const repeatedIntent =
    previousIntent !== null && repeatsQuestion(message, previousIntent.kind) ? previousIntent : null;
  const messageKind = repeatedIntent?.kind ?? classifyMessage(message);
  if (messageKind === null) return null;

  // "And my best day?" is a new question about the same metric and period.
  const baseIntent = repeatedIntent ?? (message.opensAsFollowUp ? previousIntent : null);
  const basePeriod =
    repeatedIntent !== null || baseIntent?.period.name !== 'day' ? baseIntent?.period : undefined;
  const metric = selectMetric(messageKind, message) ?? baseIntent?.metric ?? null;
  const kind =
    messageKind === 'amount' && message.slot !== null && isNutrient(metric) ? 'mealTotals' : messageKind;
  const period = selectPeriod(kind, message.periods[0] ?? basePeriod, message, today);

  return {
    kind,
    metric,
    slot: message.namesSeveralSlots ? null : (message.slot ?? repeatedIntent?.slot ?? null),
    ...(IDEA_KINDS.includes(kind) &&
      metric === 'kcal' &&
      message.metricAmount !== null && { maxKcal: message.metricAmount }),
    ...(kind === 'liftRecord' &&
      (message.cues.has('latest') || repeatedIntent?.isLatest) && { isLatest: true }),
    subject: selectSubject(kind, message) || (repeatedIntent?.subject ?? ''),
    ...(kind === 'comparison'
      ? pairPeriods(period, message.periods[1], today)
      : { period, comparedPeriod: null }),
  };
}

/** Whether an answer of `kind` would be for another time than `message` names. */
function ignoresTime(kind: IntentKind, { periods, hasUnreadTime, otherMetrics }: ScannedMessage): boolean {
  const { parameters } = getKindTraits(kind);
  if (periods.length > 1 && kind === 'comparison') return hasUnreadTime || otherMetrics.length > 0;
  if (periods.length > 1) return parameters.includes('period') || parameters.includes('day');
  return (
    hasUnreadTime &&
    (parameters.includes('period') || (kind === 'plannedWorkout' && periods[0]?.name !== 'day'))
  );
}

/** Whether `message` asks about several metrics, of which an answer of `kind` covers the first. */
function ignoresMetric(kind: IntentKind, { otherMetrics }: ScannedMessage): boolean {
  const { parameters } = getKindTraits(kind);
  const isAboutLog = parameters.includes('metric') && parameters.includes('period');
  return (
    isAboutLog &&
    otherMetrics.some((metric) => isNutrient(metric) || metric === 'waterMl' || metric === 'steps')
  );
}

async function scanWithSpelling(tokens: readonly Token[], context: ScanContext): Promise<ScannedMessage> {
  const message = await scanMessage(tokens, context);
  const suspectWords = message.subject.unnamedWords.slice(0, MAX_CORRECTED_WORD_COUNT);
  const correctedTokens = tokens.map((token) =>
    suspectWords.includes(token) ? correctSpelling(token) : token,
  );
  const isCorrected = correctedTokens.some((token, index) => token !== tokens[index]);
  return isCorrected ? scanMessage(correctedTokens, context) : message;
}

function createConcernIntent(kind: IntentKind, today: LocalDate): Intent {
  return {
    kind,
    metric: null,
    slot: null,
    subject: '',
    period: createDayPeriod(today),
    comparedPeriod: null,
  };
}

/**
 * Returns what `text` asks or states, or null when it may be a meal or is not understood. Rejects with a
 * RangeError when `text` is longer than `MAX_MESSAGE_LENGTH`.
 */
export async function parseIntent(text: string, context: IntentContext): Promise<Intent | null> {
  const { locale, today, previousIntent } = context;
  const tokens = replaceSynonyms(tokenizeMessage(text, locale));
  // A pointer to help must not depend on the catalogue.
  const concern = findConcern(tokens);
  if (concern !== null) return createConcernIntent(concern, today);

  const scanContext = { today, previousPeriod: previousIntent?.period, lexicon: createLexicon(context) };
  const { message, isPartial } = await selectQuestion(correctMessage(tokens, today), (questionTokens) =>
    scanWithSpelling(questionTokens, scanContext),
  );
  const intent = createIntent(message, context);
  if (intent === null || ignoresTime(intent.kind, message)) return null;
  return isPartial || ignoresMetric(intent.kind, message) ? { ...intent, isPartial: true } : intent;
}
