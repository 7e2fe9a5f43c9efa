import { expect, it } from 'vitest';

import { isEnergyConsistent } from './energyCheck';

it('allows for the rounding of a small serving', () => {
  expect(isEnergyConsistent({ kcal: 10, proteinGrams: 0, fatGrams: 0, carbsGrams: 1 })).toBe(true);
});

it('allows fibre that is counted as carbohydrate to give no energy', () => {
  expect(isEnergyConsistent({ kcal: 80, proteinGrams: 4, fatGrams: 1, carbsGrams: 25, fiberGrams: 10 })).toBe(
    true,
  );
});

it('allows fibre that is listed apart to add energy', () => {
  expect(
    isEnergyConsistent({ kcal: 260, proteinGrams: 16, fatGrams: 4, carbsGrams: 20, fiberGrams: 40 }),
  ).toBe(true);
});

it('rejects kilojoules taken for kilocalories', () => {
  expect(isEnergyConsistent({ kcal: 250, proteinGrams: 3, fatGrams: 3.2, carbsGrams: 4.7 })).toBe(false);
});
