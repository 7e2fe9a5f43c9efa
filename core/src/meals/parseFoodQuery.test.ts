import { describe, expect, it } from 'vitest';

import { parseFoodQuery } from './parseFoodQuery';

describe('parseFoodQuery', () => {
  it.each([
    ['yogurt 150', 'yogurt', 150, 'g'],
    ['2 eggs', 'eggs', 2, null],
    ['dumplings 12', 'dumplings', 12, null],
    ['200г гречки', 'гречки', 200, 'g'],
    ['half a cup of rice', 'rice', 0.5, 'cup'],
    ['творог 5%, 200 гр.', 'творог 5%', 200, 'g'],
    ['молоко 3,2 250', 'молоко 3,2', 250, 'g'],
    ['стакан кефира', 'кефира', 1, 'glass'],
  ])('separates the amount of "%s"', (text, foodText, value, unit) => {
    expect(parseFoodQuery(text, 'ru')).toMatchObject({ foodText, quantity: { value, unit } });
  });

  it.each(['творог 5%', 'молоко 3,2', '7up', '2% milk', 'poke bowl', 'whole milk', '150', 'rice ', ''])(
    'leaves "%s" whole',
    (text) => {
      expect(parseFoodQuery(text, 'ru')).toEqual({ foodText: text, quantity: null });
    },
  );
});
