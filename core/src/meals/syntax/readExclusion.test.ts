import { describe, expect, it } from 'vitest';

import { draftText, listFoodIds } from '../test/plainCloneContext';

describe('what a food is without', () => {
  it.each([
    ['coffee, no sugar', 'coffee-black'],
    ['200 g chicken without the skin', 'chicken-breast-cooked'],
    ['toast without the butter', 'white-toast'],
    ['salad without feta cheese', 'garden-salad'],
    ['chicken but not the rice', 'chicken-breast-cooked'],
    ['oat milk instead of regular milk', 'oat-milk'],
    ['кофе без сахара и молока', 'coffee-black'],
    ['борщ без чёрного хлеба', 'borscht'],
  ])('gets no line in "%s"', async (text, expectedIds) => {
    expect(await listFoodIds(text)).toBe(expectedIds);
  });

  it('does not include the next food', async () => {
    expect(await listFoodIds('чай без сахара и банан')).toBe('tea-black, banana');
  });

  it('selects the food that is made without it', async () => {
    expect(await listFoodIds('a burger without the bun')).toBe('beef-patty');
  });

  it('makes a food approximate whose figures still include it', async () => {
    const draft = await draftText('a burrito without rice');

    expect(draft?.lines).toMatchObject([{ food: { art: 'burrito' }, isApproximate: true }]);
  });
});
