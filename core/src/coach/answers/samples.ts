import { groupBy, maxBy, meanBy, minBy, round, sumBy } from 'es-toolkit';

import type { Question } from './question';
import { getMonth, listDates, listMonths, type LocalDate } from '../../time/localDate';
import type { Sample } from '../coachLog';
import { isTrainingMetric, type Metric } from '../metric';
import { countPeriodDays, isInPeriod, type Period } from '../period';
import { asPeriod, createReply, MAX_FRACTIONAL_GRAMS, type Reply, type ReplyCard } from '../reply';

const MAX_DAY_BAR_COUNT = 45;

export function listSamples({ log }: Question, metric: Metric, period: Period): Sample[] {
  return (log.samples[metric] ?? []).filter(({ date }) => isInPeriod(date, period));
}

/** Rounds as a reply does, so that a stated difference is that of the stated figures. */
export function roundAsShown(value: number, metric: Metric): number {
  const hasFraction = metric === 'weightKg' || (metric.endsWith('Grams') && value < MAX_FRACTIONAL_GRAMS);
  return round(value, hasFraction ? 1 : 0);
}

/** Leaves out today's intake and steps, which are still growing, unless no other day is logged. */
export function listFinalSamples(question: Question, metric: Metric, period: Period): Sample[] {
  const samples = listSamples(question, metric, period);
  const endedSamples = samples.filter(({ date }) => date < question.today);
  return isTrainingMetric(metric) || metric === 'weightKg' || endedSamples.length === 0
    ? samples
    : endedSamples;
}

/** Returns the total of a training metric, and the daily mean of any other. */
export function aggregateSamples(samples: readonly Sample[], metric: Metric): number {
  const total = sumBy(samples, ({ value }) => value);
  return isTrainingMetric(metric) || samples.length === 0 ? total : total / samples.length;
}

/** Returns 0 for a metric without a target. */
export function calculateMeanTarget(samples: readonly Sample[]): number {
  return meanBy(samples, ({ target }) => target ?? 0);
}

/** A higher score is better: more protein, less sugar, and calories close to the target. */
function scoreSample({ value, target }: Sample, metric: Metric): number {
  if (metric === 'sugarGrams' || metric === 'sodiumMilligrams') return -value;
  return target === null || metric === 'proteinGrams' || metric === 'waterMl'
    ? value
    : -Math.abs(value - target);
}

export function findBestSample(samples: readonly Sample[], metric: Metric): Sample | undefined {
  return maxBy(samples, (sample) => scoreSample(sample, metric));
}

export function findWorstSample(samples: readonly Sample[], metric: Metric): Sample | undefined {
  return minBy(samples, (sample) => scoreSample(sample, metric));
}

/** Charts the question's period by day, or by month when it is long. */
export function createBarCard(
  question: Question,
  metric: Metric,
  highlightedDate: LocalDate | null = null,
): ReplyCard {
  const { period } = question;
  if (countPeriodDays(period) <= MAX_DAY_BAR_COUNT) {
    const values = new Map(listSamples(question, metric, period).map(({ date, value }) => [date, value]));
    const bars = listDates(period.startDate, period.endDate).map((date) => ({
      date,
      value: values.get(date) ?? 0,
    }));
    return { type: 'bars', metric, interval: 'day', bars, highlightedDate };
  }

  const samplesByMonth = groupBy(listFinalSamples(question, metric, period), ({ date }) => getMonth(date));
  const bars = listMonths(period.startDate, period.endDate).map((month) => ({
    date: `${month}-01`,
    value: aggregateSamples(samplesByMonth[month] ?? [], metric),
  }));
  return { type: 'bars', metric, interval: 'month', bars, highlightedDate: null };
}

export function createEmptyReply(metric: Metric | null, period: Period): Reply {
  const key = isTrainingMetric(metric) ? 'noWorkout' : 'nothingLogged';
  return createReply(metric === 'steps' ? 'noSteps' : key, { period: asPeriod(period) });
}
