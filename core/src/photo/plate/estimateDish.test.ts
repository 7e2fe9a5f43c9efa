import { expect, it } from 'vitest';

import { estimateDish } from './estimateDish';
import { createFood } from './test/fixtures';
import type { Food } from '../../food/food';

function createDish(name: string, kcal: number, group: Food['group'] = 'everyday') {
  return createFood(name, { group, per100: { kcal, proteinGrams: kcal / 20, fatGrams: 1, carbsGrams: 5 } });
}

const lambSoup = createDish('lamb soup', 80);
const beanSoup = createDish('bean soup', 60);
const FOODS = [createDish('soup powder', 350, 'branded'), createDish('roast lamb', 290), lambSoup, beanSoup];

function getEstimate(name: string, lookalikeFoods: Food[] = []) {
  const matchFoods = async (word: string) =>
    FOODS.filter(({ id }) => id.includes(word)).map((food) => ({ food, quality: 0.8 }));
  return estimateDish(name, { catalog: { matchFoods }, locale: 'en', lookalikeFoods });
}

it('averages the closest dishes', async () => {
  expect((await getEstimate('Nettle soup'))?.per100).toEqual({
    kcal: 70,
    proteinGrams: 3.5,
    fatGrams: 1,
    carbsGrams: 5,
  });
});

it('prefers the dish that shares the most words', async () => {
  expect((await getEstimate('Spicy LAMB soup'))?.closestFoods).toEqual([lambSoup]);
});

it('weighs an addition less than the dish itself', async () => {
  expect((await getEstimate('Soup with roast peppers'))?.closestFoods).toEqual([lambSoup, beanSoup]);
});

it('ignores what the name says is left out', async () => {
  expect((await getEstimate('Soup without lamb'))?.closestFoods).toEqual([lambSoup, beanSoup]);
});

it('uses what the photo looks like when the name is unknown', async () => {
  expect((await getEstimate('Bozbash', [beanSoup]))?.closestFoods).toEqual([beanSoup]);
});

it('returns null when nothing is close', async () => {
  expect(await getEstimate('Bozbash')).toBeNull();
});
