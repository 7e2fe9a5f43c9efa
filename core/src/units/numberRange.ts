import { z } from 'zod';

/** Inclusive bounds. One range serves a record's schema, its form field and its error message. */
export interface NumberRange {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}
