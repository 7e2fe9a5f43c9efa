import type { Intent, IntentKind } from './intent';
import { classifyMessage } from './intentRules';
import { getKindTraits } from './kindTraits';
import { isNutrient } from './metric';
import { createCurrentPeriod, createPrecedingPeriod, createRecentPeriod, type Period } from './period';
import { scanMessage, type ScannedMessage } from './scanMessage';
import type { Locale } from '../language/locale';
import type { LocalDate } from '../time/localDate';

interface IntentContext {
  locale: Locale;
  today: LocalDate;
  /** The intent of the previous message, which a follow-up refers to. */
  previousIntent: Intent | null;
}

/** These name a food and no metric, so "protein" in "protein bar" is part of the name. */
const FOOD_NAME_KINDS: readonly IntentKind[] = ['foodFit', 'avoidFood', 'allergy', 'likeFood', 'forgetFood'];

/** Whether `message` only sets parameters that `previousKind` has, as "and last week?" does. */
function repeatsQuestion(message: ScannedMessage, previousKind: IntentKind): boolean {
  const { concern, topic, cues, metric, periods, slot, subject, opensAsFollowUp } = message;
  if (concern !== null || topic !== null || cues.size > 0) return false;

  const { parameters, sections } = getKindTraits(previousKind);
  if (subject !== '') return opensAsFollowUp && parameters.includes('subject') && slot === null;
  if (metric !== null) {
    const isDailyMetric =
      (metric === 'waterMl' || metric === 'steps') && sections.every((name) => name === 'days');
    return opensAsFollowUp && parameters.includes('metric') && (isNutrient(metric) || isDailyMetric);
  }
  const takesPeriod = parameters.includes('period') || parameters.includes('day');
  return (
    takesPeriod && (periods.length === 1 || slot !== null) && (opensAsFollowUp || !message.opensAsQuestion)
  );
}

function selectPeriod(kind: IntentKind, period: Period | undefined, today: LocalDate): Period {
  const { parameters, defaultDayCount } = getKindTraits(kind);
  const isAccepted = parameters.includes('period') || (parameters.includes('day') && period?.name === 'day');
  return isAccepted && period !== undefined ? period : createRecentPeriod(defaultDayCount, today);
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

/**
 * Returns what `text` asks or states, or null when it may be a meal or is not understood. Throws a
 * RangeError when `text` is longer than `MAX_MESSAGE_LENGTH`.
 */
export function parseIntent(text: string, { locale, today, previousIntent }: IntentContext): Intent | null {
  const message = scanMessage(text, locale, today);
  const repeatedIntent =
    previousIntent !== null && repeatsQuestion(message, previousIntent.kind) ? previousIntent : null;
  const messageKind = repeatedIntent?.kind ?? classifyMessage(message);
  if (messageKind === null) return null;

  // "And my best day?" is a new question about the same metric and period.
  const baseIntent = repeatedIntent ?? (message.opensAsFollowUp ? previousIntent : null);
  const basePeriod =
    repeatedIntent !== null || baseIntent?.period.name !== 'day' ? baseIntent?.period : undefined;
  const metric = message.metric ?? baseIntent?.metric ?? null;
  const kind =
    messageKind === 'amount' && message.slot !== null && isNutrient(metric) ? 'mealTotals' : messageKind;
  const period = selectPeriod(kind, message.periods[0] ?? basePeriod, today);
  const subject = FOOD_NAME_KINDS.includes(kind) ? message.foodName : message.subject;

  return {
    kind,
    metric,
    slot: message.slot ?? repeatedIntent?.slot ?? null,
    subject: subject || (repeatedIntent?.subject ?? ''),
    ...(kind === 'comparison'
      ? pairPeriods(period, message.periods[1], today)
      : { period, comparedPeriod: null }),
  };
}
