import { expect, it } from 'vitest';

import { createGramsAmount } from './amount';
import { type FoodUse, listFoodHistories, rankUsualFoods } from './foodUsage';

const TODAY = '2027-01-07';

function createUse(foodId: string, overrides: Partial<FoodUse> = {}): FoodUse {
  return { foodId, amount: createGramsAmount(100), slot: 'breakfast', minuteOfDay: 480, ...overrides };
}

function rankAtBreakfast(usesByDate: Record<string, FoodUse[]>) {
  return rankUsualFoods(listFoodHistories(usesByDate), TODAY, 490).map(({ foodId }) => foodId);
}

it('remembers the last amount of a food', () => {
  const [history] = listFoodHistories({
    '2027-01-06': [createUse('oats', { amount: createGramsAmount(60) })],
    '2027-01-05': [createUse('oats')],
  });

  expect(history?.lastAmount.grams).toBe(60);
});

it('suggests only what is eaten around this hour', () => {
  const uses = [createUse('oats'), createUse('steak', { slot: 'dinner', minuteOfDay: 1170 })];

  expect(rankAtBreakfast({ '2027-01-06': uses })).toEqual(['oats']);
});

it('ranks a habit above a single use', () => {
  const usesByDate = {
    '2027-01-04': [createUse('oats')],
    '2027-01-05': [createUse('oats')],
    '2027-01-06': [createUse('cake')],
  };

  expect(rankAtBreakfast(usesByDate)).toEqual(['oats', 'cake']);
});

it('ranks a recent use above an old habit', () => {
  const usesByDate = {
    '2026-11-04': [createUse('oats')],
    '2026-11-05': [createUse('oats')],
    '2027-01-06': [createUse('eggs')],
  };

  expect(rankAtBreakfast(usesByDate)).toEqual(['eggs', 'oats']);
});

it('leaves out a food that is already in this meal', () => {
  expect(rankAtBreakfast({ '2027-01-06': [createUse('oats')], [TODAY]: [createUse('oats')] })).toEqual([]);
});
