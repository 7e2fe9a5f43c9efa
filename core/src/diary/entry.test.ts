import { expect, it } from 'vitest';

import { calculateRemainder } from './dayBudget';
import { changeEntryAmount, createFoodEntry } from './entry';
import { getDefaultSlot } from './mealSlot';
import { createGramsAmount, getDefaultAmount } from '../food/amount';
import { GRANOLA, PROFILE, putTestEntry } from '../test/fixtures';

const input = { food: GRANOLA, amount: createGramsAmount(150), slot: 'lunch', createdVia: 'search' } as const;

it('computes nutrients from grams', () => {
  expect(createFoodEntry(input, 0).nutrients).toEqual({
    kcal: 300,
    proteinGrams: 15,
    fatGrams: 6,
    carbsGrams: 46.5,
  });
});

it('gives one serving its own energy, not that of 100 g', () => {
  const amount = getDefaultAmount([{ unit: 'serving', grams: 45 }]);

  expect(createFoodEntry({ ...input, amount }, 0).nutrients.kcal).toBe(90);
});

it('recomputes nutrients for a new amount', () => {
  expect(changeEntryAmount(createFoodEntry(input, 0), createGramsAmount(120)).nutrients.kcal).toBe(240);
});

it.each([0.5, 5001])('refuses to store %d g', (grams) => {
  expect(() => putTestEntry({ grams })).toThrow(/grams/);
});

it('adds active energy to the calories left', () => {
  const eaten = createFoodEntry(input, 0).nutrients;

  expect(
    calculateRemainder({ targets: { ...PROFILE.targets, kcal: 2000 }, eaten, activeKcal: 280 }).kcal,
  ).toBe(1980);
});

it.each([
  [8, 'breakfast'],
  [13, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [1, 'snack'],
])('assigns hour %d to %s', (hour, expectedSlot) => {
  expect(getDefaultSlot(hour * 60)).toBe(expectedSlot);
});
