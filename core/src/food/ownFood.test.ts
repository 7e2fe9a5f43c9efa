import { describe, expect, it } from 'vitest';

import { createGramsAmount } from './amount';
import { createDishFood } from './ownDish';
import { findNutrientsError } from './ownFood';
import { GRANOLA } from '../test/fixtures';

const NO_NUTRIENTS = { kcal: 0, proteinGrams: 0, fatGrams: 0, carbsGrams: 0 };

describe('findNutrientsError', () => {
  it.each([
    ['macrosExceedWeight', { kcal: 500, proteinGrams: 60, carbsGrams: 60 }],
    ['energyExceedsWeight', { kcal: 1500, carbsGrams: 80 }],
    ['energyBelowMacros', { kcal: 50, fatGrams: 40 }],
    ['sugarExceedsCarbs', { kcal: 100, carbsGrams: 10, sugarGrams: 20 }],
  ])('reports %s', (expected, nutrients) => {
    expect(findNutrientsError({ ...NO_NUTRIENTS, ...nutrients }, 100)).toBe(expected);
  });

  it.each([
    ['oil', { kcal: 900, fatGrams: 100 }],
    ['a sweetener without energy', { carbsGrams: 100 }],
    ['spirits, whose energy is in no macro', { kcal: 231 }],
  ])('accepts %s', (_description, nutrients) => {
    expect(findNutrientsError({ ...NO_NUTRIENTS, ...nutrients }, 100)).toBeNull();
  });
});

describe('createDishFood', () => {
  const dish = {
    ingredients: [{ food: GRANOLA, amount: createGramsAmount(400) }],
    servings: 4,
    cookedGrams: 800,
  };

  it('spreads the ingredients over the cooked weight', () => {
    expect(createDishFood(dish, GRANOLA).per100.kcal).toBe(100);
  });

  it('makes one serving a portion', () => {
    expect(createDishFood(dish, GRANOLA).portions).toEqual([{ unit: 'serving', grams: 200 }]);
  });

  it('uses the weight of the ingredients without a cooked weight', () => {
    expect(createDishFood({ ...dish, cookedGrams: null }, GRANOLA).per100.kcal).toBe(200);
  });
});
