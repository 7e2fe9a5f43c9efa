import { afterAll, describe, expect, it } from 'vitest';

import { buildCatalog } from './build/buildCatalog';
import { openNodeCatalog } from './openNodeCatalog';
import {
  createFoodRecord,
  createRecipeRecord,
  createSourceFood,
  createTemporaryDirectory,
  SOURCE_PER_100,
  writeFoodData,
  writeRecords,
} from './test/fixtures';

const foods = [
  createFoodRecord('Cookie', 'Печенье', { art: 'cookie' }),
  createFoodRecord('Lemon', 'Лимон', { art: 'lemon' }),
];
const products = [
  createSourceFood('fdc:1', 'LEMON COOKIES, LEMON', {
    brand: 'Acme',
    per100: { ...SOURCE_PER_100, fiberGrams: 1.5, sodiumMilligrams: 0 },
    portions: [{ label: '1 cookie', amount: 12.5 }],
    barcodes: ['0042100005264'],
  }),
  createSourceFood('fdc:2', 'Lemon cookie', { brand: 'ACME', barcodes: ['4006381333931'] }),
  createSourceFood('fdc:3', 'Lemon Cookies', {
    brand: 'Acme',
    per100: { ...SOURCE_PER_100, kcal: 170, fatGrams: 10 },
    barcodes: ['0000096385074'],
  }),
  createSourceFood('off:4', 'Печенье', { per100: { ...SOURCE_PER_100, kcal: 2000 } }),
  createSourceFood('off:5', '???'),
  createSourceFood('fdc:6', 'Butter, salted', { source: 'sr_legacy' }),
];
const { databasePath, manifest } = await buildCatalog({
  recordsDirectory: writeRecords({ foods, recipes: [createRecipeRecord({ ingredients: { lemon: 80 } })] }),
  foodDataDirectory: writeFoodData(products),
  outputDirectory: createTemporaryDirectory(),
});
const catalog = openNodeCatalog(databasePath);
afterAll(() => catalog.close());

describe('getFoods', () => {
  it('returns a product with a normalized name, art, portions and only the nutrients that are known', async () => {
    expect(await catalog.getFoods(['fdc:1'])).toStrictEqual([
      {
        id: 'fdc:1',
        name: { en: 'Lemon Cookies', ru: 'Lemon Cookies' },
        brand: 'Acme',
        source: 'catalog',
        group: 'branded',
        publisher: 'usda',
        art: 'cookie',
        isLiquid: false,
        per100: {
          kcal: 125,
          proteinGrams: 10,
          fatGrams: 5,
          carbsGrams: 10,
          fiberGrams: 1.5,
          sodiumMilligrams: 0,
        },
        portions: [{ unit: 'piece', grams: 12.5 }],
      },
    ]);
  });

  it('keeps the order of the ids and leaves out unknown ones', async () => {
    const results = await catalog.getFoods(['fdc:3', 'missing', 'lemon', 'off:1', 'sr:1001']);

    expect(results.map((food) => food.id)).toEqual(['fdc:3', 'lemon', 'sr:1001']);
  });

  it('lacks a generic food that duplicates one of SR28', async () => {
    expect(await catalog.getFoods(['fdc:6'])).toEqual([]);
  });
});

describe('findFoodByBarcode', () => {
  it.each(['0042100005264', '042100005264', '04252614'])('finds one product by the form %s', async (code) => {
    expect(await catalog.findFoodByBarcode(code)).toMatchObject({ id: 'fdc:1', barcode: '0042100005264' });
  });

  it('finds the product that a duplicate was merged into', async () => {
    expect(await catalog.findFoodByBarcode('4006381333931')).toMatchObject({ id: 'fdc:1' });
  });

  it('keeps the figures of a namesake whose label differs', async () => {
    expect(await catalog.findFoodByBarcode('96385074')).toMatchObject({ per100: { kcal: 170 } });
  });

  it.each(['036000291452', 'not a code'])('returns null for "%s"', async (code) => {
    expect(await catalog.findFoodByBarcode(code)).toBeNull();
  });
});

describe('listRecipes', () => {
  it('returns each recipe with its computed figures', async () => {
    expect(await catalog.listRecipes()).toMatchObject([
      { id: 'supper', perServing: { kcal: 50 }, ingredients: [{ foodId: 'lemon', grams: 80 }] },
    ]);
  });
});

describe('getStatistics', () => {
  it('counts neither duplicates nor unusable rows', async () => {
    expect(await catalog.getStatistics()).toMatchObject({
      foodCount: manifest.foodCount,
      recipeCount: 1,
      foodCountsBySource: { everyday: 2, usdaBranded: 2, openFoodFacts: 0 },
    });
  });
});

describe('openNodeCatalog', () => {
  it('names the build command when the file is missing', () => {
    expect(() => openNodeCatalog(`${databasePath}.missing`)).toThrow(/npm run catalog:build/);
  });
});
