import { LOCALES } from '@dayring/core/language/locale';
import { countBy } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';

import { buildCatalog } from './build/buildCatalog';
import { openNodeCatalog } from './openNodeCatalog';
import { RECORDS_DIRECTORY } from './paths';
import { compareRecipeEnergy } from './records/compareRecipeEnergy';
import { loadRecords } from './records/loadRecords';
import { createTemporaryDirectory } from './test/fixtures';
import { readStandardReference } from './usda/readStandardReference';

const { everydayFoods, recipes } = loadRecords(RECORDS_DIRECTORY, readStandardReference());
const { databasePath } = await buildCatalog({
  foodDataDirectory: null,
  outputDirectory: createTemporaryDirectory(),
});
const catalog = openNodeCatalog(databasePath);
afterAll(() => catalog.close());

describe("a plain clone's catalogue", () => {
  const foodCounts = countBy(everydayFoods, ({ isDish }) => (isDish ? 'dishes' : 'foods'));
  const recipeCounts = countBy(recipes, ({ recipe }) => recipe.diet);

  it.each([
    [1000, 'foods', foodCounts.foods],
    [300, 'dishes', foodCounts.dishes],
    [340, 'recipes', recipes.length],
    [120, 'vegetarian recipes', recipeCounts.vegetarian],
    [60, 'vegan recipes', recipeCounts.vegan],
  ])('has at least %i %s', (minCount, _, count) => {
    expect(count).toBeGreaterThanOrEqual(minCount);
  });

  it("computes the source's energy within 20% for at least 85% of the recipes", () => {
    const { comparedCount, outliers } = compareRecipeEnergy(recipes);

    expect(1 - outliers.length / comparedCount).toBeGreaterThanOrEqual(0.85);
  });

  it.each(LOCALES)('finds every food among the first three results for its name in "%s"', async (locale) => {
    const missedIds: string[] = [];
    for (const { food } of everydayFoods) {
      const results = await catalog.searchFoods(food.name[locale], { locale, limit: 3 });
      if (!results.some(({ id }) => id === food.id)) missedIds.push(food.id);
    }

    expect(missedIds).toEqual([]);
  });

  it.each(['Apple', 'Banana', 'Orange', 'Pear'])('puts the plain fruit first for "%s"', async (name) => {
    const [food] = await catalog.searchFoods(name.toLowerCase(), { locale: 'en', limit: 1 });

    expect(food?.name.en).toBe(name);
  });

  it('puts a food with the word in its name ahead of one with it in an alias', async () => {
    const [food] = await catalog.searchFoods('сушёный', { locale: 'ru', limit: 1 });

    expect(food?.id).toBe('dried-figs');
  });

  it('gives the same results for a Cyrillic query in any case', async () => {
    const options = { locale: 'ru', limit: 10 } as const;
    const lowerCaseResults = await catalog.searchFoods('яблоко', options);

    expect(lowerCaseResults).not.toEqual([]);
    expect(await catalog.searchFoods('ЯБЛОКО', options)).toEqual(lowerCaseResults);
  });
});
