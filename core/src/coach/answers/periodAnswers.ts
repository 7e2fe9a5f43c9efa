import { compact, maxBy, minBy, partition, sumBy } from 'es-toolkit';

import type { Question } from './question';
import {
  aggregateSamples,
  calculateMeanTarget,
  createBarCard,
  createEmptyReply,
  findBestSample,
  findWorstSample,
  listFinalSamples,
  listSamples,
  roundAsShown,
} from './samples';
import { getBudgetStatus } from '../../diary/dayBudget';
import { OPTIONAL_NUTRIENT_NAMES } from '../../food/nutrients';
import type { Sample } from '../coachLog';
import { isTrainingMetric, type Metric } from '../metric';
import type { Period } from '../period';
import {
  asDate,
  asDayPeriod,
  asMetricAmount,
  asPeriod,
  asQuantity,
  createReply,
  createSentence,
  type Reply,
  type Sentence,
} from '../reply';

/** A difference under this share is worded as none. */
const NEGLIGIBLE_SHARE = 0.02;
const NEGLIGIBLE_WEIGHT_KG = 0.1;

const DAY_FINDERS = {
  highestDay: (samples: readonly Sample[]) => maxBy(samples, ({ value }) => value),
  lowestDay: (samples: readonly Sample[]) => minBy(samples, ({ value }) => value),
  bestDay: findBestSample,
  worstDay: findWorstSample,
};

/** Some foods do not state fibre, sugar or sodium, so their totals can be too low. */
export function describeDataGaps(metric: Metric): Sentence | null {
  return OPTIONAL_NUTRIENT_NAMES.some((name) => name === metric) ? createSentence('partialNutrient') : null;
}

export function isOnTarget({ value, target }: Sample, metric: Metric): boolean {
  if (target === null) return false;
  if (metric === 'waterMl') return value >= target;
  const status = getBudgetStatus(value, target);
  return status === 'onTarget' || (status === 'over' && metric === 'proteinGrams');
}

function describeAverage({ period }: Question, metric: Metric, samples: readonly Sample[]): Sentence {
  const average = roundAsShown(aggregateSamples(samples, metric), metric);
  const target = roundAsShown(calculateMeanTarget(samples), metric);
  const values = { amount: asMetricAmount(metric, average), period: asPeriod(period) };
  if (target === 0) return createSentence(metric === 'weightKg' ? 'averageWeight' : 'average', values);

  const difference = Math.abs(average - target);
  if (difference < target * NEGLIGIBLE_SHARE) return createSentence('averageOnTarget', values);
  return createSentence(average < target ? 'averageUnder' : 'averageOver', {
    ...values,
    difference: asQuantity(metric, difference),
  });
}

export function answerAverage(question: Question): Reply {
  const metric = question.metric ?? 'kcal';
  if (isTrainingMetric(metric)) return answerTotal(question);
  const samples = listFinalSamples(question, metric, question.period);
  if (samples.length === 0) return createEmptyReply(metric, question.period);
  if (metric === 'weightKg') return { sentences: [describeAverage(question, metric, samples)] };

  const bestSample = samples.length > 1 ? findBestSample(samples, metric) : undefined;
  const isTodayLeftOut = samples.length < listSamples(question, metric, question.period).length;
  return {
    sentences: compact([
      describeAverage(question, metric, samples),
      bestSample && createSentence('bestWas', { date: asDate(bestSample.date) }),
      isTodayLeftOut && createSentence('todayNotCounted'),
      describeDataGaps(metric),
    ]),
    card: createBarCard(question, metric, bestSample?.date),
  };
}

export function answerTotal(question: Question): Reply {
  const { period } = question;
  const metric = question.metric ?? 'kcal';
  const samples = listSamples(question, metric, period);
  if (samples.length === 0) return createEmptyReply(metric, period);

  const amount = asMetricAmount(
    metric,
    sumBy(samples, ({ value }) => value),
  );
  return {
    sentences: compact([
      createSentence(metric === 'workoutCount' ? 'workoutTotal' : 'total', {
        amount,
        period: asPeriod(period),
      }),
      describeDataGaps(metric),
    ]),
    card: period.name === 'day' ? undefined : createBarCard(question, metric),
  };
}

export function answerExtremeDay(question: Question, kind: keyof typeof DAY_FINDERS): Reply {
  const { period, profile } = question;
  const metric = question.metric ?? 'kcal';
  const samples = listFinalSamples(question, metric, period).map((sample) =>
    metric === 'weightKg' ? { ...sample, target: profile.goalWeightKg } : sample,
  );
  const sample = DAY_FINDERS[kind](samples, metric);
  if (sample === undefined) return createEmptyReply(metric, period);

  return {
    ...createReply(kind, {
      period: asPeriod(period),
      day: asDayPeriod(sample.date),
      date: asDate(sample.date),
      amount: asMetricAmount(metric, sample.value),
    }),
    card:
      metric === 'weightKg' || period.name === 'day'
        ? undefined
        : createBarCard(question, metric, sample.date),
  };
}

function describeDifference(metric: Metric, value: number, otherValue: number): Sentence {
  const difference = Math.abs(value - otherValue);
  const negligibleDifference = metric === 'weightKg' ? NEGLIGIBLE_WEIGHT_KG : otherValue * NEGLIGIBLE_SHARE;
  if (difference <= negligibleDifference) return createSentence('comparisonEqual');
  return createSentence(value > otherValue ? 'comparisonHigher' : 'comparisonLower', {
    difference: asQuantity(metric, difference),
  });
}

export function answerComparison(question: Question): Reply {
  const { period } = question;
  const otherPeriod = question.comparedPeriod ?? period;
  const metric = question.metric ?? 'kcal';
  const emptyPeriod = [period, otherPeriod].find(
    (candidate) => listSamples(question, metric, candidate).length === 0,
  );
  if (emptyPeriod !== undefined && !isTrainingMetric(metric)) return createEmptyReply(metric, emptyPeriod);

  const calculateValue = (askedPeriod: Period): number =>
    roundAsShown(aggregateSamples(listFinalSamples(question, metric, askedPeriod), metric), metric);
  const value = calculateValue(period);
  const otherValue = calculateValue(otherPeriod);
  const isAverage = !isTrainingMetric(metric) && [period, otherPeriod].some(({ name }) => name !== 'day');
  return {
    sentences: [
      createSentence(isAverage ? 'averageComparison' : 'comparison', {
        amount: asMetricAmount(metric, value),
        period: asPeriod(period),
        otherAmount: asQuantity(metric, otherValue),
        otherPeriod: asPeriod(otherPeriod),
      }),
      describeDifference(metric, value, otherValue),
    ],
    card: {
      type: 'shares',
      metric,
      rows: [
        { label: asPeriod(period), value },
        { label: asPeriod(otherPeriod), value: otherValue },
      ],
    },
  };
}

export function answerDaysOnTarget(question: Question): Reply {
  const metric = question.metric ?? 'kcal';
  const samples = listFinalSamples(question, metric, question.period);
  if (samples.length === 0) return createEmptyReply(metric, question.period);
  if (calculateMeanTarget(samples) === 0) return createReply('noTarget');

  const [onTargetSamples, otherSamples] = partition(samples, (sample) => isOnTarget(sample, metric));
  const overDayCount = otherSamples.filter(({ value, target }) => value > (target ?? 0)).length;
  return {
    sentences: compact([
      createSentence('daysOnTarget', {
        onTarget: asQuantity('days', onTargetSamples.length),
        logged: asQuantity('number', samples.length),
        target: asMetricAmount(metric, calculateMeanTarget(samples)),
        period: asPeriod(question.period),
      }),
      overDayCount > 0 && createSentence('daysOverTarget', { days: asQuantity('days', overDayCount) }),
    ]),
    card: createBarCard(question, metric),
  };
}
