import { describe, expect, it } from 'vitest';

import { mapGenericPortions, mapProductPortions } from './mapPortions';

describe('mapGenericPortions', () => {
  it.each([
    ['1 tbsp', 15, { unit: 'spoon', grams: 15 }],
    ['.5 cup, sliced', 60, { unit: 'cup', grams: 120 }],
    ['1 1/2 cups', 300, { unit: 'cup', grams: 200 }],
    ['1 large slice', 30, { unit: 'slice', grams: 30 }],
    ['1 fl oz', 30, { unit: 'glass', grams: 240 }],
    ['3 oz', 85, { unit: 'serving', grams: 85 }],
  ])('maps "%s"', (label, amount, expectedPortion) => {
    expect(mapGenericPortions([{ label, amount }])).toEqual([expectedPortion]);
  });

  it('takes the medium size for a piece', () => {
    const portions = [
      { label: '1 small', amount: 101 },
      { label: '1 medium (7" long)', amount: 118 },
    ];

    expect(mapGenericPortions(portions)).toEqual([{ unit: 'piece', grams: 118 }]);
  });

  it.each(['1 oz (23 whole kernels)', '1 cubic inch', '0 cup'])('leaves out "%s"', (label) => {
    expect(mapGenericPortions([{ label, amount: 28 }])).toEqual([]);
  });
});

describe('mapProductPortions', () => {
  it('puts the serving on the label before the single piece', () => {
    expect(mapProductPortions([{ label: '3 cookies', amount: 36 }])).toEqual([
      { unit: 'serving', grams: 36 },
      { unit: 'piece', grams: 12 },
    ]);
  });

  it('calls a portion without a known unit a serving', () => {
    expect(mapProductPortions([{ label: '1 onz', amount: 28 }])).toEqual([{ unit: 'serving', grams: 28 }]);
  });
});
