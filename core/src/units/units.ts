import { z } from 'zod';

import { defineSetting } from '../settings/setting';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** Storage is always metric; the unit system changes only what is shown and typed. */
export const unitSystemSetting = defineSetting('unitSystem', z.enum(UNIT_SYSTEMS), 'metric');

export type Measure = 'bodyWeight' | 'foodWeight' | 'volume' | 'height';
export type UnitName = 'kg' | 'lb' | 'g' | 'oz' | 'ml' | 'flOz' | 'cm' | 'in';

export interface DisplayUnit {
  name: UnitName;
  /** How many of the measure's metric unit (kg, g, ml or cm) make one of this unit. */
  metricFactor: number;
  /** How many decimals are shown. */
  fractionDigits: number;
}

export const INCHES_PER_FOOT = 12;

export const DISPLAY_UNITS: Record<UnitSystem, Record<Measure, DisplayUnit>> = {
  metric: {
    bodyWeight: { name: 'kg', metricFactor: 1, fractionDigits: 2 },
    foodWeight: { name: 'g', metricFactor: 1, fractionDigits: 2 },
    volume: { name: 'ml', metricFactor: 1, fractionDigits: 0 },
    height: { name: 'cm', metricFactor: 1, fractionDigits: 0 },
  },
  imperial: {
    bodyWeight: { name: 'lb', metricFactor: 0.45359237, fractionDigits: 1 },
    foodWeight: { name: 'oz', metricFactor: 28.349523125, fractionDigits: 1 },
    volume: { name: 'flOz', metricFactor: 29.5735295625, fractionDigits: 0 },
    height: { name: 'in', metricFactor: 2.54, fractionDigits: 0 },
  },
};

export function convertToMetric(value: number, unit: DisplayUnit): number {
  return value * unit.metricFactor;
}

export function convertFromMetric(metricValue: number, unit: DisplayUnit): number {
  return metricValue / unit.metricFactor;
}
