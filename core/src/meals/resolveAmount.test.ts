import { describe, expect, it } from 'vitest';

import { resolveAmount } from './resolveAmount';
import type { Food } from '../food/food';
import { readQuantity } from '../language/readQuantity';
import { tokenizeText } from '../language/tokenize';

const PLAIN_FOOD: Food = {
  id: 'food',
  name: { en: 'Food', ru: 'Еда' },
  source: 'catalog',
  art: 'plate',
  isLiquid: false,
  per100: { kcal: 100, proteinGrams: 0, fatGrams: 0, carbsGrams: 25 },
  portions: [],
};
const IN_PIECES: Partial<Food> = {
  portions: [
    { unit: 'serving', grams: 200 },
    { unit: 'piece', grams: 50 },
  ],
};

function resolveText(text: string, overrides: Partial<Food> = {}) {
  return resolveAmount({ ...PLAIN_FOOD, ...overrides }, readQuantity(tokenizeText(text, 'en'), 0)!.value);
}

describe('resolveAmount', () => {
  it('converts ounces to grams', () => {
    expect(resolveText('6 oz')).toEqual({ grams: 170.1, count: null });
  });

  it('counts a small bare number in pieces', () => {
    expect(resolveText('2', IN_PIECES)).toEqual({ grams: 100, count: { unit: 'piece', quantity: 2 } });
  });

  it('takes a large bare number as grams', () => {
    expect(resolveText('150', IN_PIECES)).toEqual({ grams: 150, count: null });
  });

  it('takes "0.5" of a drink as litres', () => {
    expect(resolveText('0.5', { isLiquid: true })?.grams).toBe(500);
  });

  it("derives a missing spoon from the food's cup", () => {
    expect(resolveText('2 tbsp', { portions: [{ unit: 'cup', grams: 80 }] })?.grams).toBe(10);
  });

  it('scales a piece by its size', () => {
    expect(resolveText('a large', IN_PIECES)).toEqual({ grams: 62.5, count: null });
  });

  it('takes half a pizza as half of the whole, and not of a slice', () => {
    const amount = resolveText('half a', { art: 'pizza', portions: [{ unit: 'slice', grams: 100 }] });

    expect(amount?.count).toEqual({ unit: 'slice', quantity: 3 });
  });

  it('takes "a pizza" as a whole one', () => {
    const amount = resolveText('a', { art: 'pizza', portions: [{ unit: 'slice', grams: 100 }] });

    expect(amount?.count).toEqual({ unit: 'slice', quantity: 6 });
  });

  it('takes half of a food with tiny pieces as half of its pack', () => {
    const portions: Food['portions'] = [
      { unit: 'piece', grams: 5 },
      { unit: 'pack', grams: 90 },
    ];

    expect(resolveText('half a', { portions })?.grams).toBe(45);
  });

  it.each(['1 g', '5 kg'])('accepts %s', (text) => {
    expect(resolveText(text)).not.toBeNull();
  });

  it.each(['0', '0.5 g', '5001 g', '200 pieces'])('returns null for %s', (text) => {
    expect(resolveText(text, IN_PIECES)).toBeNull();
  });
});
