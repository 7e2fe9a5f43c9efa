import { describe, expect, it } from 'vitest';

import { describeLines, draftText, listFoodIds } from '../test/plainCloneContext';

describe('a dish before a list', () => {
  it.each([
    ['a sandwich with 60 g of bread and 30 g of ham', 'white-bread 60, ham 30'],
    ['porridge with 50g oats and 200ml milk', 'oats-dry 50, milk-whole 200'],
    ['smoothie (200ml milk, 1 banana)', 'milk-whole 200, banana 118'],
    ['chia pudding\n30g chia seeds\n200ml milk', 'chia-seeds 30, milk-whole 200'],
    ['овсяноблин — 40 г овсяных хлопьев, 2 яйца', 'oats-dry 40, egg-boiled 100'],
    ['омлет: 3 яйца, 50 мл молока', 'egg-boiled 150, milk-2-5 50'],
    ['салат:\n100 г огурцов\n100 г помидоров', 'cucumber 100, tomato 100'],
  ])('is not counted again when "%s" lists its base', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it('is not counted again when the list has raw meat', async () => {
    expect(await listFoodIds('curry with 200 g raw chicken')).toBe('chicken-breast-raw');
  });

  it('is not counted again when three amounts after a heading make a portion', async () => {
    expect(await listFoodIds('guacamole (1 avocado, 1 tomato, 20 g onion)')).toBe('avocado, tomato, onion');
  });

  it('stays when three amounts after a heading are only additions', async () => {
    expect(await listFoodIds('coffee (30 ml milk, 5 g sugar, 5 g honey)')).toBe(
      'coffee-black, milk-whole, sugar, honey',
    );
  });

  it('stays when the list has only extras', async () => {
    expect(await listFoodIds('a salad with 100g chicken')).toBe('garden-salad, chicken-breast-cooked');
  });

  it('stays when the base follows "and"', async () => {
    expect(await listFoodIds('a smoothie and 200ml milk')).toBe('smoothie-berry, milk-whole');
  });

  it('stays when the base is in a later sentence', async () => {
    expect(await listFoodIds('A smoothie with 30g oats. Then 200ml milk')).toBe(
      'smoothie-berry, oats-dry, milk-whole',
    );
  });

  it('stays when it has a weight of its own', async () => {
    expect(await listFoodIds('300 g smoothie with 100 ml milk')).toBe('smoothie-berry, milk-whole');
  });
});
