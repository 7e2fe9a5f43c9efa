import { describe, expect, it } from 'vitest';

import { draftText, listFoodIds } from '../test/plainCloneContext';

describe('food that was not eaten', () => {
  it.each([
    'an apple, might get sushi later',
    'was going to have pasta but had an apple',
    'they were out of pears so I got an apple',
    'an apple and fries, but I skipped the fries',
    'swapped the fries for an apple',
    'there was cake but I only ate an apple',
    'все ели торт, а я яблоко',
    'дали яблоко и пюре, пюре не ела',
    'взял не торт, а яблоко',
  ])('gets no line in "%s"', async (text) => {
    expect(await listFoodIds(text)).toBe('apple');
  });

  it.each([
    'an egg. Wanted something sweet and ate an apple',
    'an egg, and I may have had an apple',
    'an egg, and my wife got me an apple',
    'I ate an egg. Later an apple, which I love',
    'съел яйцо яблоко пюре не ел',
  ])('does not include the eaten apple of "%s"', async (text) => {
    expect(await listFoodIds(text)).toBe('egg-boiled, apple');
  });

  it('does not take back a dish that only contains it', async () => {
    expect(await listFoodIds('a cheese sandwich, but I skipped the cheese')).toBe('sandwich-cheese');
  });

  it('does not include an order that nothing is set against', async () => {
    expect(await listFoodIds('ordered fries, then an apple')).toBe('french-fries, apple');
  });

  it.each(["I didn't eat the cake", 'торт не ела'])('is no meal by itself in "%s"', async (text) => {
    expect(await draftText(text)).toBeNull();
  });
});
