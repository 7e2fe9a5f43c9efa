import { round, sortBy } from 'es-toolkit';

import type { CoachDay, Sample } from './coachLog';
import { isNutrient, type Metric } from './metric';
import { MACRO_NAMES } from '../food/nutrients';
import type { LocalDate } from '../time/localDate';

/** More digits would only lengthen the request. */
const SAMPLE_FRACTION_DIGITS = 2;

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

/** Lists `metric` on those of `days` that have it logged, up to `today`. */
export function createSamples(days: Record<LocalDate, CoachDay>, metric: Metric, today: LocalDate): Sample[] {
  return sortBy(Object.entries(days), [([date]) => date]).flatMap(([date, day]) => {
    const value = date <= today ? getDayValue(day, metric) : null;
    return value === null
      ? []
      : [{ date, value: round(value, SAMPLE_FRACTION_DIGITS), target: getDayTarget(day, metric) }];
  });
}
