import { describe, expect, it } from 'vitest';

import { removeSpans } from './reader';
import { findOccasionSpans } from './readOccasion';
import { joinTokens, tokenizeText } from './tokenize';

const WEDNESDAY = '2026-03-11';

function readText(text: string) {
  const tokens = tokenizeText(text, 'en');
  const { days, slots, dayParts } = findOccasionSpans(tokens, WEDNESDAY);
  return {
    date: days[0]?.value ?? null,
    slot: (slots[0] ?? dayParts[0])?.value ?? null,
    remainingTokens: removeSpans(tokens, [...days, ...slots, ...dayParts]),
  };
}

describe('findOccasionSpans', () => {
  it.each([
    ['yesterday', '2026-03-10'],
    ['yesteday', '2026-03-10'],
    ['позавчера', '2026-03-09'],
    ['три дня назад', '2026-03-08'],
    ['on Friday', '2026-03-06'],
    ['в среду', WEDNESDAY],
    ['last Wednesday', '2026-03-04'],
    ['5 марта', '2026-03-05'],
    ['December 31st', '2025-12-31'],
    ['30 February', null],
  ])('reads the day of "%s"', (text, expectedDate) => {
    expect(readText(text).date).toBe(expectedDate);
  });

  it.each([
    ['for a late lunch', 'lunch'],
    ['brekfast', 'breakfast'],
    ['поужинала', 'dinner'],
    ['утром', 'breakfast'],
    ['вечером на перекус', 'snack'],
  ])('reads the slot of "%s"', (text, expectedSlot) => {
    expect(readText(text).slot).toBe(expectedSlot);
  });

  it('reads "last night" as both a day and a slot', () => {
    expect(readText('last night')).toMatchObject({ date: '2026-03-10', slot: 'dinner' });
  });

  it.each(['sundae', 'sun dried', 'dinner roll', 'breakfast burrito', 'четверть'])(
    'finds neither in "%s"',
    (text) => {
      expect(readText(text)).toMatchObject({ date: null, slot: null });
    },
  );

  it('returns the tokens that say something else', () => {
    expect(joinTokens(readText('yesterday soup for dinner').remainingTokens)).toBe('soup');
  });
});
