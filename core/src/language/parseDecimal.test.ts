import { expect, it } from 'vitest';

import { parseDecimal } from './parseDecimal';

it.each([
  ['1,5', 'en', 1.5],
  ['1.5', 'ru', 1.5],
  ['13,75', 'en', 13.75],
  ['1,500', 'en', 1500],
  ['1,500', 'ru', 1.5],
  ['0,500', 'en', 0.5],
  ['1,250.5', 'en', 1250.5],
  ['1 500', 'ru', 1500],
  ['1\u00A0500,5', 'ru', 1500.5],
  [' 70 ', 'en', 70],
  ['70.', 'en', 70],
  [',5', 'ru', 0.5],
] as const)('parses "%s" in %s as %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '7 0'])('rejects "%s"', (text) => {
  expect(parseDecimal(text, 'en')).toBeNull();
});
