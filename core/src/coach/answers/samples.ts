import { groupBy, maxBy, meanBy, minBy, sumBy } from 'es-toolkit';

import type { Question } from './question';
import { MACRO_NAMES } from '../../food/nutrients';
import { getMonth, listDates, listMonths, type LocalDate } from '../../time/localDate';
import type { CoachDay } from '../coachLog';
import { isNutrient, isTrainingMetric, type Metric } from '../metric';
import { countPeriodDays, type Period } from '../period';
import { asPeriod, createReply, type Reply, type ReplyCard } from '../reply';

const MAX_DAY_BAR_COUNT = 45;

/** A metric on a day that has it logged. */
export interface Sample {
  date: LocalDate;
  value: number;
  target: number | null;
}

/** Returns null when nothing of the kind is logged, which is not the same as 0. */
export function getDayValue(day: CoachDay, metric: Metric): number | null {
  if (isNutrient(metric)) return day.loggedSlots.length > 0 ? (day.eaten[metric] ?? null) : null;
  return day[metric] || null;
}

export function getDayTarget(day: CoachDay, metric: Metric): number | null {
  if (metric === 'kcal') return day.targets.kcal + day.activeKcal;
  if (metric === 'waterMl') return day.waterTargetMl;
  const macroName = MACRO_NAMES.find((name) => name === metric);
  return macroName === undefined ? null : day.targets[macroName];
}

export function listSamples({ log, today }: Question, metric: Metric, period: Period): Sample[] {
  return listDates(period.startDate, period.endDate).flatMap((date) => {
    const day = date <= today ? log.days[date] : undefined;
    const value = day === undefined ? null : getDayValue(day, metric);
    return day === undefined || value === null ? [] : [{ date, value, target: getDayTarget(day, metric) }];
  });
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
