import { describe, expect, it } from 'vitest';

import { listFoodIds } from '../test/plainCloneContext';

describe('raw, dry and cooked', () => {
  it.each([
    ['raw chicken', 'chicken-breast-raw'],
    ['80 g of raw basmati rice', 'white-rice-dry'],
    ['salmon 200 g (raw)', 'salmon-raw'],
    ['рис 80 г в сухом виде', 'white-rice-dry'],
    ['тушёная говядина', 'beef-braised'],
    ['40 г варёной гречки', 'buckwheat-cooked'],
    ['orzo 70 g (dry)', 'pasta-dry'],
    ['80 g rice before cooking', 'white-rice-dry'],
    ['200 g chicken, weighed raw', 'chicken-breast-raw'],
    ['гречка 80 г до варки', 'buckwheat-dry'],
    ['курица 200 г после варки', 'chicken-roasted'],
  ])('follows the state that "%s" names', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('takes a small weight of a staple as dry', async () => {
    expect(await listFoodIds('40 г гречки')).toBe('buckwheat-dry');
  });

  it('takes a small weight of a porridge as that of its grain alone', async () => {
    expect(await listFoodIds('60 г овсянки с молоком')).toBe('oats-dry, milk-2-5');
  });

  it.each([
    ['a mug of cocoa', 'hot-chocolate'],
    ['a spoon of cocoa', 'cocoa-powder'],
    ['какао 10 г', 'cocoa-powder'],
  ])('tells a hot drink from its powder in "%s"', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('takes a large weight of a dry staple as cooked', async () => {
    expect(await listFoodIds('300 g of oats')).toBe('oatmeal-with-water');
  });

  it('takes a staple as dry when the meat beside it is weighed raw', async () => {
    expect(await listFoodIds('200 g raw chicken, 80 g rice')).toBe('chicken-breast-raw, white-rice-dry');
  });

  it('takes a small weight of a staple as cooked beside a small serving of a dish', async () => {
    expect(await listFoodIds('35 g of rice and 40 g of dal')).toBe('white-rice-cooked, dal');
  });

  it('takes a dry food that is prepared with water as prepared', async () => {
    expect(await listFoodIds('60 g of baby cereal prepared with water')).toBe('baby-cereal-prepared');
  });

  it('takes a large volume of a powder as its drink', async () => {
    expect(await listFoodIds('300 ml of whey')).toBe('protein-shake-water');
  });

  it('does not take a large weight of nuts as boiled', async () => {
    expect(await listFoodIds('300 g of peanuts')).toBe('peanuts');
  });

  it('does not take raw fruit as dried', async () => {
    expect(await listFoodIds('100 g of raw banana')).toBe('banana');
  });
});
