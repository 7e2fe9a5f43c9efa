import { describe, expect, it } from 'vitest';

import { draftText, listFoodIds } from '../test/plainCloneContext';

describe('descriptions', () => {
  it.each([
    ['200 g of boiled drinking water', 'water'],
    ['200 g of semi-skimmed cow milk', 'milk-2'],
    ['20 g of instant full-fat milk powder', 'milk-powder-whole'],
    ['60 g of tortilla made from yellow maize', 'corn-tortilla'],
    ['200 g of a lychee flavored beverage', 'fruit-punch'],
    ['100 g of boiled cassava without fat or oil', 'cassava-boiled'],
    ['200 g of cooked water', 'water'],
    ['fried beef steak', 'steak-sirloin'],
    ['30 ml semi skimmed', 'milk-2'],
    ['50 г сала', 'salo'],
    ['2% fat yogurt', 'yogurt-low-fat'],
    ['150 g of thin crust pizza', 'pizza-thin-crust'],
    ['an 80 g cookie with filling', 'cookie-sandwich-vanilla'],
    ['a zorblax wrap', 'wrap-mixed'],
    ['100 g of baked local seabream', 'sea-bream-cooked'],
  ])('finds the food of "%s"', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it.each([
    ['battered haddock 150 g', 'fish-battered'],
    ['минтай в кляре 150 г', 'fish-battered'],
    ['apricot yogurt 125 g', 'yogurt-fruit'],
    ['spinach stew 250 g', 'vegetable-stew'],
  ])('finds the dish of "%s" by the category of its ingredient', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('does not take a fried food for a raw generic one', async () => {
    expect(await listFoodIds('150 g of fried spanish mackerel')).toBe('mackerel-cooked');
  });

  it('does not take a rare food whose name has more words', async () => {
    expect(await listFoodIds('spicy soup')).toBe('chicken-soup');
  });

  it('finds a generic food that has one more noun than any everyday food', async () => {
    const draft = await draftText('30 g of imported gjetost cheese');

    expect(draft?.lines[0]?.food.name.en).toBe('Cheese, gjetost');
  });

  it('does not take an unknown food for its ingredient', async () => {
    expect((await draftText('200 g of zorblax made with oil'))?.lines).toEqual([]);
  });

  it('does not turn a food and its addition into another food', async () => {
    expect(await listFoodIds('200 g of milk with almonds and 100 g of apple')).toBe('milk-whole, apple');
  });
});
