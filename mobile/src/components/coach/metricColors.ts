import type { Metric } from '@dayring/core/coach/metric';

import type { ColorName } from '../../constants/themes';

export const METRIC_COLORS: Record<Metric, ColorName> = {
  kcal: 'text',
  proteinGrams: 'protein',
  carbsGrams: 'carbs',
  fatGrams: 'fat',
  fiberGrams: 'success',
  sugarGrams: 'carbs',
  sodiumMilligrams: 'fat',
  waterMl: 'water',
  steps: 'success',
  workoutCount: 'accent',
  volumeKg: 'accent',
  weightKg: 'fat',
};
