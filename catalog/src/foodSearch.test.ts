import type { Food } from '@dayring/core/food/food';
import type { SearchOptions } from '@dayring/core/food/search/findMatches';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { buildCatalog } from './build/buildCatalog';
import { openNodeCatalog } from './openNodeCatalog';
import {
  createFoodRecord,
  createSourceFood,
  createTemporaryDirectory,
  writeFoodData,
  writeRecords,
} from './test/fixtures';

const foods = [
  createFoodRecord('Apple', 'Яблоко', { popularity: 10 }),
  createFoodRecord('Apple pie', 'Пирог с яблоками', { popularity: 100 }),
  ...range(40).map((index) => createFoodRecord(`Apple tart ${index}`, `Тарт ${index}`)),
  createFoodRecord('Egg, boiled', 'Яйцо варёное', { aliases: { en: ['egg'], ru: ['яйцо'] } }),
  createFoodRecord('Egg, fried', 'Яйцо жареное', { popularity: 90 }),
  createFoodRecord('Cucumber', 'Огурец'),
  createFoodRecord('Chicken breast', 'Куриная грудка'),
  createFoodRecord('Milk, 3.2%', 'Молоко 3,2%'),
  createFoodRecord('Milk, 1.5%', 'Молоко 1,5%', {
    aliases: { en: ['milk'], ru: ['молоко'] },
    popularity: 90,
  }),
  createFoodRecord('Chocolate milk', 'Молоко шоколадное', { popularity: 10 }),
  createFoodRecord('Milk chocolate', 'Шоколад молочный', { popularity: 90 }),
  createFoodRecord('Tea without sugar', 'Чай без сахара', { popularity: 90 }),
  createFoodRecord('Tea with sugar', 'Чай с сахаром'),
  createFoodRecord('Lentil soup', 'Суп чечевичный'),
  createFoodRecord('Corn flakes', 'Кукурузные хлопья'),
  createFoodRecord('Ham', 'Ветчина'),
  createFoodRecord('Kvass', 'Квас'),
];
const products = [
  createSourceFood('fdc:1', 'Kvass', { brand: 'Ochakovo' }),
  createSourceFood('fdc:2', 'Kvass, rye, bottled', { source: 'fndds' }),
  createSourceFood('off:3', 'Kvass', { brand: 'Nikola' }),
  createSourceFood('fdc:4', 'Cucumbre'),
];
const { databasePath } = await buildCatalog({
  recordsDirectory: writeRecords({ foods }),
  foodDataDirectory: writeFoodData(products),
  outputDirectory: createTemporaryDirectory(),
});
const catalog = openNodeCatalog(databasePath);
afterAll(() => catalog.close());

const OPTIONS: SearchOptions = { locale: 'en', limit: 5 };

async function searchIds(query: string, options: Partial<SearchOptions> = {}) {
  const results = await catalog.searchFoods(query, { ...OPTIONS, ...options });
  return results.map((food) => food.id);
}

async function createHistory(useCountsById: Record<string, number>) {
  const loggedFoods = await catalog.getFoods(Object.keys(useCountsById));
  return loggedFoods.map((food) => ({ food, useCount: useCountsById[food.id]! }));
}

describe('searchFoods', () => {
  it.each([
    ['the plain food among many popular dishes', 'apple', 'apple'],
    ['the record whose alias equals the query', 'egg', 'egg-boiled'],
    ['a plural', 'cucumbers', 'cucumber'],
    ['another word order', 'breast chicken', 'chicken-breast'],
    ['the word order that decides the food', 'chocolate milk', 'chocolate-milk'],
    ['a Russian ending', 'огурцов', 'cucumber'],
    ['an irregular Russian form', 'яиц', 'egg-boiled'],
    ['upper case without "ё"', 'ЯЙЦО ВАРЕНОЕ', 'egg-boiled'],
    ['a synonym', 'отварное яйцо', 'egg-boiled'],
    ['a noun in place of its adjective', 'суп из чечевицы', 'lentil-soup'],
    ['unfinished words', 'chick bre', 'chicken-breast'],
    ['an unfinished word that is also a preposition', 'в', 'ham'],
    ['a missing space', 'cornflakes', 'corn-flakes'],
    ['a typo in each word', 'chikcen brest', 'chicken-breast'],
    ['a typo that a product has too', 'cucumbre', 'cucumber'],
    ['spelling by ear', 'малако', 'milk-1-5'],
    ['Russian typed in the Latin layout', 'z,kjrj', 'apple'],
    ['English typed in the Russian layout', 'фззду', 'apple'],
    ['a percentage with a decimal comma', 'молоко 3,2', 'milk-3-2'],
    ['a rounded percentage', 'молоко 3%', 'milk-3-2'],
    ['a word that another name negates', 'sugar tea', 'tea-with-sugar'],
    ['a descriptor that no name has', 'large fresh cucumber', 'cucumber'],
    ['an unknown extra word', 'огурец луховицкий', 'cucumber'],
    ['FTS5 syntax and emoji', '-"apple"* 🍎', 'apple'],
  ])('ranks first for %s', async (_, query, expectedId) => {
    expect((await searchIds(query))[0]).toBe(expectedId);
  });

  it('lists everyday, generic and branded foods in that order', async () => {
    expect(await searchIds('kvass')).toEqual(['kvass', 'fdc:2', 'fdc:1', 'off:3']);
  });

  it('lists products sold in Russia before American ones for a Russian user', async () => {
    expect(await searchIds('kvass', { locale: 'ru' })).toEqual(['kvass', 'fdc:2', 'off:3', 'fdc:1']);
  });

  it('leaves out generic and branded foods on request', async () => {
    expect(await searchIds('kvass', { isEverydayOnly: true })).toEqual(['kvass']);
  });

  it('finds a product by its brand, and offers the plain food after it', async () => {
    expect(await searchIds('ochakovo kvass')).toEqual(['fdc:1', 'kvass']);
  });

  it.each(['', '  ', '"*-', '🍎', 'qzxwvk'])('returns nothing for "%s"', async (query) => {
    expect(await searchIds(query)).toEqual([]);
  });

  it('returns at most the limit for any text', async () => {
    const fragments = fc.constantFrom(
      'egg',
      'без',
      'NOT',
      ' ',
      '"',
      '*',
      '(',
      '0.0000001',
      '9'.repeat(30),
      'ьъь',
      'İ',
    );
    const queries = fc.oneof(fc.string({ unit: 'binary', maxLength: 300 }), fc.string({ unit: fragments }));

    await fc.assert(
      fc.asyncProperty(queries, async (query) => (await searchIds(query)).length <= OPTIONS.limit),
      { numRuns: 500 },
    );
  });
});

describe('personal foods', () => {
  const ownFood: Food = {
    id: 'own',
    name: { en: 'Babushka apple sharlotka', ru: 'Babushka apple sharlotka' },
    source: 'user',
    art: 'pie',
    isLiquid: false,
    per100: { kcal: 200, proteinGrams: 5, fatGrams: 4, carbsGrams: 36 },
    portions: [],
  };
  const ownFoods = [{ food: ownFood, useCount: 0 }];

  it('lists an own food before the catalogue', async () => {
    expect(await searchIds('apple', { personalFoods: ownFoods, limit: 2 })).toEqual(['own', 'apple']);
  });

  it('corrects a typo to a word that only an own food has', async () => {
    expect(await searchIds('sharlotak', { personalFoods: ownFoods })).toEqual(['own']);
  });

  it('lists each logged food once, the most used first', async () => {
    const personalFoods = await createHistory({ 'fdc:1': 1, 'off:3': 9 });

    expect(await searchIds('kvass', { personalFoods })).toEqual(['off:3', 'fdc:1', 'kvass', 'fdc:2']);
  });

  it('leaves out a personal food that does not match', async () => {
    expect(await searchIds('kvass', { personalFoods: ownFoods })).not.toContain('own');
  });
});

describe('matchFoods', () => {
  async function getBestQuality(phrase: string) {
    const [match] = await catalog.matchFoods(phrase, OPTIONS);
    return match?.quality;
  }

  it('gives quality 1 to an exact name', async () => {
    expect(await getBestQuality('Куриная грудка')).toBe(1);
  });

  it('gives at least 0.5 when every word matches', async () => {
    expect(await getBestQuality('грудка')).toSatisfy((quality) => quality >= 0.5 && quality < 1);
  });

  it('gives less than 0.5 when a word does not match', async () => {
    expect(await getBestQuality('грудка фазана')).toBeLessThan(0.5);
  });

  it('does not complete a word', async () => {
    expect(await catalog.matchFoods('ветч', OPTIONS)).toEqual([]);
  });

  it('does not read a short word as a typo', async () => {
    expect(await catalog.matchFoods('had', OPTIONS)).toEqual([]);
  });

  it('prefers the plain food to a logged dish that mentions it', async () => {
    const personalFoods = await createHistory({ 'apple-pie': 50 });

    const [match] = await catalog.matchFoods('apple', { ...OPTIONS, personalFoods });

    expect(match?.food.id).toBe('apple');
  });
});
