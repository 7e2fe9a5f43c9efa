import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PLATE_CLASSES } from './plateClasses';
import { estimateGrams, getStandardPortionGrams, listPortionPresets } from './portionEstimate';
import { createFood } from './test/fixtures';
import { GRAMS_RANGE } from '../../food/amount';
import { isInRange } from '../../units/numberRange';

describe('estimateGrams', () => {
  it('gives the typical portion for the area that it covers', () => {
    expect(estimateGrams('rice', 108, true)).toBe(140);
  });

  it('gives nearly twice the weight for twice the area', () => {
    expect(estimateGrams('rice', 216, true)).toBe(260);
  });

  it('stays closer to the typical portion without a plate for scale', () => {
    expect(estimateGrams('rice', 216, false)).toBe(220);
  });

  it('weighs leaves less than meat of the same area', () => {
    expect(estimateGrams('lettuce', 100, true)).toBeLessThan(estimateGrams('steak', 100, true) / 3);
  });

  it('ignores the area of a drink', () => {
    expect(estimateGrams('juice', 15, true)).toBe(estimateGrams('juice', 300, true));
  });

  it('always gives a weight that an entry accepts', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PLATE_CLASSES),
        fc.double({ min: 1e-3, max: 1e5, noNaN: true }),
        (plateClass, area) => {
          expect(isInRange(estimateGrams(plateClass, area, true), GRAMS_RANGE)).toBe(true);
        },
      ),
    );
  });
});

describe('standard portions', () => {
  it('puts the presets around one serving', () => {
    const presets = listPortionPresets(createFood('rice', { portions: [{ unit: 'serving', grams: 180 }] }));

    expect(presets.map(({ grams }) => grams)).toEqual([120, 180, 250]);
  });

  it('prefers a handful to a single nut', () => {
    const almonds = createFood('almonds', {
      portions: [
        { unit: 'piece', grams: 1.2 },
        { unit: 'handful', grams: 30 },
      ],
    });

    expect(getStandardPortionGrams(almonds)).toBe(30);
  });

  it('uses 100 g for a food without portions', () => {
    expect(getStandardPortionGrams(createFood('stew'))).toBe(100);
  });
});
