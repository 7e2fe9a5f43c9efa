import { describe, expect, it } from 'vitest';

import { findSpans } from './reader';
import { readQuantity } from './readQuantity';
import { tokenizeText } from './tokenize';

function findQuantity(text: string) {
  return findSpans(tokenizeText(text, 'en'), readQuantity)[0]?.value ?? null;
}

describe('readQuantity', () => {
  it.each([
    ['200g', 200, 'g'],
    ['about 8 fl. oz', 8, 'flOz'],
    ['a third of a cup', 1 / 3, 'cup'],
    ['a glass of', 1, 'glass'],
    ['2 tablespons', 2, 'spoon'],
    ['2-3 slices', 2.5, 'slice'],
    ['2 ст. л.', 2, 'spoon'],
    ['чайную ложку', 1, 'teaspoon'],
    ['пол-литра', 0.5, 'l'],
    ['грамм двести', 200, 'g'],
    ['1 кружка', 1, 'cup'],
    ['три кружки', 3, 'cup'],
    ['три кружка', 3, 'slice'],
    ['три', 3, null],
  ])('reads "%s"', (text, value, unit) => {
    expect(findQuantity(text)).toMatchObject({ value, unit });
  });

  it('reads a size', () => {
    expect(findQuantity('two large bowls')).toMatchObject({ value: 2, size: 'large', unit: 'bowl' });
  });

  it.each(['5%', 'пять процентов', '7up', 'V8', 'pound cake', 'half and half', 'на пару'])(
    'finds no amount in "%s"',
    (text) => {
      expect(findQuantity(text)).toBeNull();
    },
  );
});
