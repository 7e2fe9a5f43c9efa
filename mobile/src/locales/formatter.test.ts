import { expect, it } from 'vitest';

import { getFormatter } from './formatter';

const english = getFormatter('en', 'metric');
const imperial = getFormatter('en', 'imperial');
const russian = getFormatter('ru', 'metric');

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

it.each([
  [1, '1 штука'],
  [2, '2 штуки'],
  [5, '5 штук'],
  [1.5, '1,5 штуки'],
])('uses the Russian plural for %d pieces', (quantity, expected) => {
  const text = russian.formatAmount({ grams: 100, count: { unit: 'piece', quantity } }, false);

  expect(normalizeSpaces(text)).toBe(`${expected} · 100 г`);
});

it('shows a stored weight in pounds', () => {
  expect(normalizeSpaces(imperial.formatMeasure('bodyWeight', 70))).toBe('154.3 lb');
});

it('carries twelve inches into a foot', () => {
  expect(normalizeSpaces(imperial.formatMeasure('height', 182.5))).toBe('6′ 0″');
});

it('formats a field without grouping', () => {
  expect(english.formatInput(1500.25)).toBe('1500.25');
});

it('never shows a negative zero', () => {
  expect(english.formatNumber(-0.2)).toBe('0');
});

it('puts a Russian month in the genitive after a day', () => {
  expect(russian.formatDate('2027-01-07', 'full')).toBe('7 января 2027');
});

it('names the year of a day in another year', () => {
  expect(english.formatDay('2026-12-20', '2027-01-07')).toBe('20 Dec 2026');
});
