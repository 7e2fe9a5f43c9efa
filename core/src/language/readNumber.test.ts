import { describe, expect, it } from 'vitest';

import { findSpans } from './reader';
import { readNumber } from './readNumber';
import { tokenizeText } from './tokenize';

function findNumbers(text: string) {
  return findSpans(tokenizeText(text, 'en'), readNumber).map((span) => span.value);
}

describe('readNumber', () => {
  it.each([
    ['twenty-five', 25],
    ['a hundred and fifty', 150],
    ['two thousand five hundred', 2500],
    ['one and a half', 1.5],
    ['1 1/2', 1.5],
    ['three quarters', 0.75],
    ['seventy two point five', 72.5],
    ['a couple', 2],
    ['half a dozen', 6],
    ['two dozen', 24],
    ['двести пятьдесят', 250],
    ['тысяча двести', 1200],
    ['полторы', 1.5],
    ['два с половиной', 2.5],
    ['двумя', 2],
    ['четверть', 0.25],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(findNumbers(text)).toEqual([expectedValue]);
  });

  it.each([
    ['five twenty', [5, 20]],
    ['eighty twelve', [80, 12]],
    ['80 5', [80, 5]],
    ['2 0,5', [2, 0.5]],
    ['двести триста', [200, 300]],
  ])('keeps the numbers of "%s" apart', (text, expectedValues) => {
    expect(findNumbers(text)).toEqual(expectedValues);
  });
});
