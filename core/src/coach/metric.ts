import { z } from 'zod';

import { MACRO_NAMES, OPTIONAL_NUTRIENT_NAMES } from '../food/nutrients';

export const NUTRIENT_METRICS = ['kcal', ...MACRO_NAMES, ...OPTIONAL_NUTRIENT_NAMES] as const;
export type NutrientMetric = (typeof NUTRIENT_METRICS)[number];

export const metricSchema = z.enum([
  ...NUTRIENT_METRICS,
  'waterMl',
  'steps',
  'workoutCount',
  'volumeKg',
  'weightKg',
]);
export type Metric = z.infer<typeof metricSchema>;

export function isNutrient(metric: Metric | null): metric is NutrientMetric {
  return NUTRIENT_METRICS.some((name) => name === metric);
}

/** Returns `metric` when it is a nutrient, and calories otherwise. */
export function selectNutrient(metric: Metric | null): NutrientMetric {
  return isNutrient(metric) ? metric : 'kcal';
}

/** Training is added up over a period, while every other metric is averaged. */
export function isTrainingMetric(metric: Metric | null): boolean {
  return metric === 'workoutCount' || metric === 'volumeKg';
}
