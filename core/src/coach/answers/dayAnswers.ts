import { compact } from 'es-toolkit';

import { answerAverage, describeDataGaps } from './periodAnswers';
import type { Question } from './question';
import { createEmptyReply, roundAsShown } from './samples';
import { MACRO_NAMES } from '../../food/nutrients';
import type { CoachDay } from '../coachLog';
import { getDayTarget, getDayValue } from '../dayMetrics';
import type { Metric } from '../metric';
import {
  asMetricAmount,
  asPeriod,
  asQuantity,
  createReply,
  createSentence,
  type Reply,
  type ReplyCard,
} from '../reply';

function createProgressCard(day: CoachDay, askedMetric: Metric): ReplyCard {
  const metrics = askedMetric === 'kcal' ? [askedMetric, ...MACRO_NAMES] : [askedMetric];
  return {
    type: 'progress',
    rows: metrics.map((metric) => ({
      metric,
      value: getDayValue(day, metric) ?? 0,
      target: getDayTarget(day, metric) ?? 0,
    })),
  };
}

export function answerAmount(question: Question): Reply {
  const { day } = question.log;
  if (day === null) return answerAverage(question);

  const metric = question.metric ?? 'kcal';
  const value = getDayValue(day, metric);
  const target = getDayTarget(day, metric);
  const values = { amount: asMetricAmount(metric, value ?? 0), period: asPeriod(question.period) };
  if (target !== null) {
    return {
      ...createReply('dayAmountOfTarget', { ...values, target: asQuantity(metric, target) }),
      card: createProgressCard(day, metric),
    };
  }
  if (value === null) return createEmptyReply(metric, question.period);
  return { sentences: compact([createSentence('dayAmount', values), describeDataGaps(metric)]) };
}

export function answerRemaining(question: Question): Reply {
  const metric = question.metric ?? 'kcal';
  const { day } = question.log;
  const target = day === null ? null : getDayTarget(day, metric);
  if (day === null || target === null) return answerAmount(question);

  const value = roundAsShown(getDayValue(day, metric) ?? 0, metric);
  const period = asPeriod(question.period);
  const card = createProgressCard(day, metric);
  if (value >= target && (metric === 'waterMl' || metric === 'proteinGrams')) {
    return { ...createReply('targetMet', { amount: asMetricAmount(metric, value), period }), card };
  }
  const amount = asMetricAmount(metric, Math.abs(target - value));
  const remainingKey = question.period.endDate < question.today ? 'remained' : 'remaining';
  return { ...createReply(value > target ? 'exceeded' : remainingKey, { amount, period }), card };
}

export function answerTarget(question: Question): Reply {
  const metric = question.metric ?? 'kcal';
  const { day } = question.log;
  const target = day === null ? null : getDayTarget(day, metric);
  if (day === null || target === null) return createReply('noTarget');

  return {
    sentences: compact([
      createSentence('target', { amount: asMetricAmount(metric, target), period: asPeriod(question.period) }),
      metric === 'kcal' &&
        day.activeKcal > 0 &&
        createSentence('targetWithActivity', { amount: asQuantity('kcal', day.activeKcal) }),
      metric === 'proteinGrams' &&
        createSentence('proteinPerKg', { ratio: asQuantity('number', target / question.profile.weightKg) }),
      metric === 'waterMl' && createSentence('waterTargetBasis'),
    ]),
    card: createProgressCard(day, metric),
  };
}

export function answerStreak({ log: { streak } }: Question): Reply {
  if (streak.current === 0) return createReply('noStreak');
  return {
    sentences: compact([
      createSentence('streak', { days: asQuantity('days', streak.current) }),
      createSentence('streakDetails', {
        best: asQuantity('days', streak.best),
        shields: asQuantity('number', streak.shields),
      }),
      !streak.isTodaySuccessful && createSentence('streakAtRisk'),
    ]),
  };
}
