import { clamp, round } from 'es-toolkit';
import { z } from 'zod';

import type { NumberRange } from './numberRange';
import { defineSetting } from '../settings/setting';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Storage is always metric; the unit system changes only what is shown and typed. */
export const unitSystemSetting = defineSetting('unitSystem', z.enum(UNIT_SYSTEMS), 'metric');

export type Measure = 'bodyWeight' | 'foodWeight' | 'volume' | 'height';
type UnitName = 'kg' | 'lb' | 'g' | 'oz' | 'ml' | 'flOz' | 'cm' | 'in';

export interface DisplayUnit {
  name: UnitName;
  /** How many of the measure's metric unit (kg, g, ml or cm) make one of this unit. */
  metricFactor: number;
  /** How many decimals are shown. */
  fractionDigits: number;
  /** How much one press of plus or minus changes a value in this unit. */
  step: number;
}

export const INCHES_PER_FOOT = 12;

export const DISPLAY_UNITS: Record<UnitSystem, Record<Measure, DisplayUnit>> = {
  metric: {
    bodyWeight: { name: 'kg', metricFactor: 1, fractionDigits: 2, step: 0.1 },
    foodWeight: { name: 'g', metricFactor: 1, fractionDigits: 2, step: 10 },
    volume: { name: 'ml', metricFactor: 1, fractionDigits: 0, step: 50 },
    height: { name: 'cm', metricFactor: 1, fractionDigits: 0, step: 1 },
  },
  imperial: {
    bodyWeight: { name: 'lb', metricFactor: 0.45359237, fractionDigits: 1, step: 0.2 },
    foodWeight: { name: 'oz', metricFactor: 28.349523125, fractionDigits: 1, step: 0.5 },
    volume: { name: 'flOz', metricFactor: 29.5735295625, fractionDigits: 0, step: 1 },
    height: { name: 'in', metricFactor: 2.54, fractionDigits: 0, step: 1 },
  },
};

export function convertToMetric(value: number, unit: DisplayUnit): number {
  return value * unit.metricFactor;
}

export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  return metricValue / unit.metricFactor;
}

/** Rounds the bounds inwards, so that each is a value that the metric range accepts. */
export function convertRangeFromMetric({ min, max }: NumberRange, unit: DisplayUnit): NumberRange {
  const scale = 10 ** unit.fractionDigits;
  return {
    min: Math.ceil(convertFromMetric(min, unit) * scale) / scale,
    max: Math.floor(convertFromMetric(max, unit) * scale) / scale,
  };
}

/** Moves `metricValue` to the next multiple of the unit's step, within the metric `range`. */
export function stepMetricValue(
  metricValue: number,
  direction: 1 | -1,
  unit: DisplayUnit,
  range: NumberRange,
): number {
  const { min, max } = convertRangeFromMetric(range, unit);
  const stepCount = round(convertFromMetric(metricValue, unit) / unit.step, 3);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return convertToMetric(clamp(nextStepCount * unit.step, min, max), unit);
}
