import { expect, it } from 'vitest';

import { convertRangeFromMetric, convertToMetric, DISPLAY_UNITS, stepMetricValue } from './units';

const { bodyWeight: pounds } = DISPLAY_UNITS.imperial;
const { bodyWeight: kilograms, foodWeight: grams } = DISPLAY_UNITS.metric;

it('converts pounds to kilograms', () => {
  expect(convertToMetric(154, pounds)).toBeCloseTo(69.85, 2);
});

it('rounds a converted range inwards', () => {
  expect(convertRangeFromMetric({ min: 25, max: 350 }, pounds)).toEqual({ min: 55.2, max: 771.6 });
});

it('steps to the next multiple of the step', () => {
  expect(stepMetricValue(118, 1, grams, { min: 1, max: 5000 })).toBe(120);
});

it('steps a full step from a value that floating point stores inexactly', () => {
  expect(stepMetricValue(70.3, 1, kilograms, { min: 25, max: 350 })).toBeCloseTo(70.4);
});

it('does not step out of the range', () => {
  expect(stepMetricValue(5, -1, grams, { min: 1, max: 5000 })).toBe(1);
});
