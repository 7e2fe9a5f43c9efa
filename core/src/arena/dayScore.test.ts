import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { calculateDayScore, findBestImprovement } from './dayScore';

function scoreDay({
  kcal = 0,
  proteinGrams = 0,
  waterMl = 0,
  weightKg = null as number | null,
  recordCounts = {},
  activeKcal = 0,
  workoutCount = 0,
  isRestDay = false,
} = {}) {
  return calculateDayScore({
    summary: { eaten: { kcal, proteinGrams, fatGrams: 0, carbsGrams: 0 }, waterMl, weightKg, recordCounts },
    targets: { kcal: 2000, proteinGrams: 100 },
    sex: 'female',
    latestWeightKg: 50,
    activeKcal,
    workoutCount,
    isRestDay,
  });
}

it('scores an empty day zero', () => {
  expect(scoreDay().total).toBe(0);
});

it('scores a day that meets every target 100', () => {
  expect(
    scoreDay({ kcal: 2000, proteinGrams: 100, waterMl: 2500, weightKg: 50, workoutCount: 1 }).total,
  ).toBe(100);
});

it.each([
  [1200, 0],
  [1500, 20],
  [1800, 40],
  [2200, 40],
  [2500, 20],
  [2800, 0],
])('scores %i of 2,000 kcal %i', (kcal, expectedPoints) => {
  expect(scoreDay({ kcal }).points.calories).toBe(expectedPoints);
});

it('never scores eating less higher below the budget', () => {
  const totals = range(0, 2001, 25).map((kcal) => scoreDay({ kcal, proteinGrams: kcal / 20 }).total);

  expect(totals).toEqual([...totals].sort((first, second) => first - second));
});

it('adds active energy to the budget', () => {
  expect(scoreDay({ kcal: 2800, activeKcal: 800 }).points.calories).toBe(40);
});

it.each([{ workoutCount: 1 }, { recordCounts: { challengeAttempt: 1 } }, { isRestDay: true }])(
  'gives the movement points for %o',
  (day) => {
    expect(scoreDay(day).points.movement).toBe(20);
  },
);

it('withholds full water points until the target is met', () => {
  expect(scoreDay({ waterMl: 1990 }).points.water).toBe(14);
});

it('does not suggest eating more when over the budget', () => {
  expect(findBestImprovement(scoreDay({ kcal: 3000 }))).toBe('movement');
});
