import { compact, partition, round } from 'es-toolkit';

import type { Question } from './question';
import { aggregateSamples, calculateMeanTarget, listFinalSamples } from './samples';
import { calculateExpenditureKcal } from '../../profile/calculateTargets';
import { selectCompleteDayKcal } from '../../progress/completeDays';
import { measureExpenditure } from '../../progress/expenditure';
import { forecastGoal } from '../../progress/goalForecast';
import {
  calculateTrendWeightKg,
  calculateWeeklyRateKg,
  calculateWeightTrend,
  listWeighIns,
  type TrendPoint,
} from '../../progress/weightTrend';
import { getIsoWeekday } from '../../time/localDate';
import { countPeriodDays, isInPeriod } from '../period';
import {
  asDate,
  asDayPeriod,
  asPeriod,
  asQuantity,
  createReply,
  createSentence,
  type Reply,
  type ReplyCard,
  type Sentence,
  type SentenceKey,
} from '../reply';

const MIN_WEIGHT_CHANGE_KG = 0.1;
const MIN_MOVING_WEEKLY_RATE_KG = 0.1;
const MIN_COMPLETE_DAY_SHARE = 0.6;
const MIN_EXPLANATORY_KCAL = 100;
const MIN_WEEKEND_EXCESS_KCAL = 250;
const MAX_CHARTED_POINT_COUNT = 62;
const SATURDAY = 6;

function listTrendPoints({ log, period }: Question): TrendPoint[] {
  return calculateWeightTrend(log.weights).filter(({ date }) => isInPeriod(date, period));
}

function createTrendCard(question: Question): ReplyCard | undefined {
  const trendPoints = listTrendPoints(question);
  // The card is stored with the message, and a phone's width shows no more detail.
  const step = Math.ceil(trendPoints.length / MAX_CHARTED_POINT_COUNT);
  const points = trendPoints
    .filter((_, index) => (trendPoints.length - 1 - index) % step === 0)
    .map(({ date, trendKg }) => ({ date, value: round(trendKg, 2) }));
  return points.length < 2 ? undefined : { type: 'line', unit: 'weightKg', points };
}

/** Returns null when the period has fewer than two weigh-ins. */
export function describeWeightChange(
  question: Question,
  keys: Record<'down' | 'up' | 'steady', SentenceKey>,
): Sentence | null {
  const [first, ...laterPoints] = listTrendPoints(question);
  const last = laterPoints.at(-1);
  if (first === undefined || last === undefined) return null;

  const changeKg = last.trendKg - first.trendKg;
  const values = { period: asPeriod(question.period), weight: asQuantity('weightKg', last.trendKg) };
  if (Math.abs(changeKg) < MIN_WEIGHT_CHANGE_KG) return createSentence(keys.steady, values);
  return createSentence(changeKg < 0 ? keys.down : keys.up, {
    ...values,
    change: asQuantity('weightKg', Math.abs(changeKg)),
  });
}

/** Gives the latest weigh-in as of a day, or the change over a longer period. */
export function answerWeight(question: Question): Reply {
  const { log, period, today } = question;
  const weighIn = listWeighIns(log.weights).findLast(({ date }) => date <= period.endDate);
  if (weighIn === undefined) return createReply('noWeight');

  const change = describeWeightChange(question, {
    down: 'weightDown',
    up: 'weightUp',
    steady: 'weightSteady',
  });
  if (change !== null) return { sentences: [change], card: createTrendCard(question) };

  const trendKg = period.endDate >= today ? calculateTrendWeightKg(log.weights) : null;
  const differsFromTrend = trendKg !== null && Math.abs(trendKg - weighIn.kg) >= MIN_WEIGHT_CHANGE_KG;
  return {
    sentences: compact([
      createSentence('currentWeight', {
        weight: asQuantity('weightKg', weighIn.kg),
        day: asDayPeriod(weighIn.date),
      }),
      differsFromTrend && createSentence('trendWeight', { weight: asQuantity('weightKg', trendKg) }),
      period.name !== 'day' && createSentence('tooFewWeighIns'),
    ]),
  };
}

export function answerGoalDate(question: Question): Reply {
  const { log, profile, today } = question;
  const trendKg = calculateTrendWeightKg(log.weights) ?? profile.weightKg;
  const weeklyRateKg = calculateWeeklyRateKg(log.weights, today);
  const forecast = forecastGoal({ profile, trendKg, weeklyRateKg, today });
  const goal = asQuantity('weightKg', profile.goalWeightKg);
  const distanceValue = asQuantity('weightKg', Math.abs(profile.goalWeightKg - trendKg));
  const distance = createSentence('goalDistance', { goal, distance: distanceValue });
  const card = createTrendCard(question);

  switch (forecast.status) {
    case 'reached':
      return { ...createReply('goalReached', { goal }), card };
    case 'unknown':
      return { sentences: [distance, createSentence('tooFewWeighIns')] };
    case 'offCourse':
      return { sentences: [distance, createSentence('goalOffCourse')], card };
    case 'onCourse': {
      const rate = asQuantity('weightKg', Math.abs(weeklyRateKg ?? 0));
      const values = { goal, rate, date: asDate(forecast.date), distance: distanceValue };
      return { ...createReply('goalDate', values), card };
    }
  }
}

/** Lists the likely causes in the order in which they must be ruled out: gaps in the log, intake, and the target. */
function explainStall(question: Question): Sentence[] {
  const { log, period, profile } = question;
  const completeDayKcal = selectCompleteDayKcal(log.days);
  const samples = listFinalSamples(question, 'kcal', period).filter(({ date }) => date in completeDayKcal);
  if (samples.length < countPeriodDays(period) * MIN_COMPLETE_DAY_SHARE) {
    return [createSentence('stallGaps', { days: asQuantity('days', samples.length) })];
  }

  const intakeKcal = aggregateSamples(samples, 'kcal');
  const excessKcal = intakeKcal - calculateMeanTarget(samples);
  const values = {
    amount: asQuantity('kcal', intakeKcal),
    difference: asQuantity('kcal', Math.abs(excessKcal)),
  };
  if (profile.goal === 'gain')
    return [createSentence(excessKcal < -MIN_EXPLANATORY_KCAL ? 'stallUnder' : 'stallTarget', values)];
  if (excessKcal <= MIN_EXPLANATORY_KCAL) return [createSentence('stallTarget', values)];

  const [weekendSamples, weekdaySamples] = partition(samples, ({ date }) => getIsoWeekday(date) >= SATURDAY);
  const weekendExcessKcal =
    aggregateSamples(weekendSamples, 'kcal') - aggregateSamples(weekdaySamples, 'kcal');
  return compact([
    createSentence('stallOver', values),
    weekendExcessKcal >= MIN_WEEKEND_EXCESS_KCAL &&
      createSentence('stallWeekends', { difference: asQuantity('kcal', weekendExcessKcal) }),
  ]);
}

export function answerWeightStall(question: Question): Reply {
  const { log, period, profile, today } = question;
  const weeklyRateKg = calculateWeeklyRateKg(log.weights, today);
  if (weeklyRateKg === null) return createReply('tooFewWeighIns');

  const card = createTrendCard(question);
  const isFlat = Math.abs(weeklyRateKg) < MIN_MOVING_WEEKLY_RATE_KG;
  if (profile.goal === 'keep')
    return isFlat ? { ...createReply('steadyAsPlanned'), card } : answerWeight(question);

  const values = { rate: asQuantity('weightKg', Math.abs(weeklyRateKg)), period: asPeriod(period) };
  const isTowardsGoal = profile.goal === 'lose' ? weeklyRateKg < 0 : weeklyRateKg > 0;
  if (isTowardsGoal && !isFlat) return { ...createReply('notStalled', values), card };
  return {
    sentences: [createSentence(isFlat ? 'stalled' : 'movingAway', values), ...explainStall(question)],
    card,
  };
}

export function answerBodyMassIndex({ profile: { weightKg, heightCm } }: Question): Reply {
  return createReply('bodyMassIndex', {
    index: asQuantity('number', weightKg / (heightCm / 100) ** 2),
    weight: asQuantity('weightKg', weightKg),
  });
}

export function answerExpenditure({ log, profile, today }: Question): Reply {
  const formulaKcal = calculateExpenditureKcal({ ...profile, today });
  const { measured } = measureExpenditure({ summaries: log.days, weights: log.weights, formulaKcal, today });
  return measured === null
    ? createReply('estimatedExpenditure', { amount: asQuantity('kcal', formulaKcal) })
    : createReply('measuredExpenditure', {
        amount: asQuantity('kcal', measured.kcal),
        margin: asQuantity('kcal', measured.marginKcal),
      });
}
