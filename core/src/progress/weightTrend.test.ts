import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { listAxisValues } from './axisValues';
import { forecastGoal } from './goalForecast';
import { calculateTrendWeightKg, calculateWeeklyRateKg } from './weightTrend';
import { PROFILE } from '../test/fixtures';
import { addDays } from '../time/localDate';

const TODAY = '2027-01-31';

function createWeights(getKg: (daysAgo: number) => number) {
  return Object.fromEntries(range(30).map((daysAgo) => [addDays(TODAY, -daysAgo), getKg(daysAgo)]));
}

const STEADY_LOSS = createWeights((daysAgo) => 80 + daysAgo * 0.1);

describe('calculateTrendWeightKg', () => {
  it('does not lag behind a steady loss', () => {
    expect(calculateTrendWeightKg(STEADY_LOSS)).toBeCloseTo(80, 1);
  });

  it('damps a one-day jump', () => {
    expect(calculateTrendWeightKg({ ...createWeights(() => 80), [TODAY]: 81 })).toBeLessThan(80.35);
  });

  it('ignores a typing error', () => {
    expect(calculateTrendWeightKg({ ...createWeights(() => 80), [TODAY]: 180 })).toBeCloseTo(80);
  });

  it('starts afresh after months without a weigh-in', () => {
    expect(calculateTrendWeightKg({ ...STEADY_LOSS, '2027-08-01': 90 })).toBeCloseTo(90);
  });

  it('is null without a weigh-in', () => {
    expect(calculateTrendWeightKg({})).toBeNull();
  });
});

describe('calculateWeeklyRateKg', () => {
  it('is the slope of the last four weeks', () => {
    expect(calculateWeeklyRateKg(STEADY_LOSS, TODAY)).toBeCloseTo(-0.7);
  });

  it('is null before a week of weigh-ins', () => {
    expect(calculateWeeklyRateKg({ '2027-01-29': 81, '2027-01-30': 80.5, [TODAY]: 80 }, TODAY)).toBeNull();
  });

  it('is null when the weigh-ins are old', () => {
    expect(calculateWeeklyRateKg(STEADY_LOSS, '2027-06-01')).toBeNull();
  });
});

describe('forecastGoal', () => {
  it.each([
    [77, -0.5, { status: 'onCourse', date: '2027-02-28' }],
    [74.8, -0.5, { status: 'reached' }],
    [77, 0.2, { status: 'offCourse' }],
    [77, 0, { status: 'offCourse' }],
    [77, -0.001, { status: 'offCourse' }],
    [77, null, { status: 'unknown' }],
  ])('from %s kg at %s kg a week to 75 kg is %o', (trendKg, weeklyRateKg, expected) => {
    expect(forecastGoal({ profile: PROFILE, trendKg, weeklyRateKg, today: TODAY })).toEqual(expected);
  });
});

describe('listAxisValues', () => {
  it.each([
    [
      [69.8, 71.9],
      [72, 71, 70, 69],
    ],
    [
      [70, 70],
      [70.5, 70, 69.5],
    ],
    [
      [151, 187],
      [190, 180, 170, 160, 150],
    ],
  ])('encloses %o in %o', (values, expected) => {
    expect(listAxisValues(values)).toEqual(expected);
  });
});
