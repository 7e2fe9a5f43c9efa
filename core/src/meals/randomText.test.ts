import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { correctMealDraft } from './correctMealDraft';
import { createMealDraft } from './createMealDraft';
import { MAX_LOOKUP_COUNT } from './matching/foodMatcher';
import { MAX_DRAFT_LINE_COUNT, MAX_MEAL_TEXT_LENGTH, mealDraftSchema } from './mealDraft';
import { parseFoodQuery } from './parseFoodQuery';
import { CONTEXT } from './test/plainCloneContext';

const FRAGMENTS = [
  ...'egg rice chicken salad omelette sandwich чай гречка сосисочки омлет жареная zorblax constructor'.split(
    ' ',
  ),
  ...'and with without of in a no not make add instead и с без из по не вместо yesterday lunch обед'.split(
    ' ',
  ),
  ...'0 2 150 1,5 1/0 ½ 1e9 99999999999999999999999 half hundred thousand point полтора двести'.split(' '),
  ...'g kg cup large each x г стакан шт % , . : ( ) - " * _ 🥚 İ 食'.split(' '),
  ...['\n', '\0', '\u0301', '\ud800'],
];
const SEEDS = range(1, 121);

/** Returns the same text for the same `seed`, by the Lehmer generator. Every 30th text has the full length. */
function createRandomText(seed: number) {
  let state = seed * 7919;
  const getRandomInteger = (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound;
  const length = seed % 30 === 0 ? MAX_MEAL_TEXT_LENGTH : getRandomInteger(80);
  let text = '';
  while (text.length < length)
    text += FRAGMENTS[getRandomInteger(FRAGMENTS.length)] + (getRandomInteger(8) === 0 ? '' : ' ');
  return text.slice(0, length);
}

function repeatToLimit(fragment: string) {
  return ''.padEnd(MAX_MEAL_TEXT_LENGTH, fragment);
}

const TEXTS = [
  ...SEEDS.map(createRandomText),
  ...['9', 'я', 'egg ', 'egg,', 'hundred ', '1 ', 'x9 ', 'fried and ', '5g of '].map(repeatToLimit),
];

describe('any text of up to 2,000 characters', () => {
  it('gives a valid draft or none, with a bounded number of lookups', async () => {
    for (const text of TEXTS) {
      const matchFoods = vi.fn(CONTEXT.catalog.matchFoods);
      const findNames = vi.fn(CONTEXT.catalog.findNames);

      const draft = await createMealDraft(text, { ...CONTEXT, catalog: { matchFoods, findNames } });

      expect(mealDraftSchema.nullable().safeParse(draft).error, text).toBeUndefined();
      expect(matchFoods.mock.calls.length + findNames.mock.calls.length, text).toBeLessThanOrEqual(
        MAX_LOOKUP_COUNT,
      );
    }
  });

  it('gives a valid correction or none', async () => {
    const draft = await createMealDraft('200g rice and 2 eggs', CONTEXT);
    for (const text of TEXTS) {
      const correctedDraft = await correctMealDraft(draft!, text, CONTEXT);

      expect(mealDraftSchema.nullable().safeParse(correctedDraft).error, text).toBeUndefined();
    }
  });

  it('gives a search query that is a part of the text', () => {
    for (const text of TEXTS) expect(text).toContain(parseFoodQuery(text, 'en').foodText);
  });

  it('reports the foods that a draft has no room for', async () => {
    const draft = await createMealDraft('egg, '.repeat(MAX_DRAFT_LINE_COUNT) + 'rice', CONTEXT);

    expect(draft?.unresolvedParts).toEqual([{ text: 'rice', reason: 'tooManyFoods' }]);
  });
});
