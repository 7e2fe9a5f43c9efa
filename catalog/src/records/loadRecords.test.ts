import { describe, expect, it } from 'vitest';

import { loadRecords } from './loadRecords';
import { formatProblem } from './readRecordFiles';
import { createFoodRecord, createRecipeRecord, writeRecords } from '../test/fixtures';
import { readStandardReference } from '../usda/readStandardReference';

const standardReference = readStandardReference();
const TOFU = createFoodRecord('Tofu', 'Тофу');
const EGG = createFoodRecord('Egg', 'Яйцо', { usda: '01129', per100: undefined, diet: 'vegetarian' });

function loadFixtureRecords(records: Parameters<typeof writeRecords>[0]) {
  return loadRecords(writeRecords(records), standardReference);
}

function createDishRecord(id: string, ingredients: Record<string, number>, yieldGrams: number) {
  const { per100, source, diet, ...fields } = createFoodRecord(id, `Блюдо ${id}`);
  return { ...fields, ingredients, yieldGrams };
}

describe('computed fields', () => {
  it('takes the nutrients of a food from its USDA row', () => {
    const { everydayFoods } = loadFixtureRecords({ foods: [EGG] });

    expect(everydayFoods[0]?.food.per100).toMatchObject({
      kcal: 155,
      proteinGrams: 12.58,
      sodiumMilligrams: 124,
    });
  });

  it('keeps the order of portions', () => {
    const { everydayFoods } = loadFixtureRecords({ foods: [{ ...TOFU, portions: { slice: 8, piece: 50 } }] });

    expect(everydayFoods[0]?.food.portions.map(({ unit }) => unit)).toEqual(['slice', 'piece']);
  });

  it('divides the nutrients of a dish by its cooked weight', () => {
    const { everydayFoods } = loadFixtureRecords({
      foods: [TOFU],
      dishes: [createDishRecord('baked', { tofu: 200 }, 125)],
    });

    expect(everydayFoods.at(-1)?.food.per100).toMatchObject({ kcal: 200, proteinGrams: 16 });
  });

  it('gives a dish the diet of its least restrictive ingredient, also through another dish', () => {
    const dishes = [
      createDishRecord('bowl', { tofu: 50, omelette: 50 }, 100),
      createDishRecord('omelette', { egg: 50 }, 50),
    ];

    const { everydayFoods } = loadFixtureRecords({ foods: [TOFU, EGG], dishes });

    expect(everydayFoods.at(-1)?.food).toMatchObject({ id: 'bowl', diet: 'vegetarian' });
  });

  it('computes one serving of a recipe', () => {
    const { recipes } = loadFixtureRecords({
      foods: [TOFU],
      recipes: [createRecipeRecord({ ingredients: { tofu: 400 } })],
    });

    expect(recipes[0]?.recipe).toMatchObject({ servingGrams: 200, perServing: { kcal: 250 }, diet: 'vegan' });
  });
});

describe('problems', () => {
  const wine = createFoodRecord('Wine', 'Вино', {
    per100: { kcal: 85, proteinGrams: 0, fatGrams: 0, carbsGrams: 3 },
  });

  it.each([
    ['a missing translation', { foods: [{ ...TOFU, name: { en: 'Tofu' } }] }, /tofu: name\.ru/],
    [
      'an untranslated name',
      { foods: [createFoodRecord('Tofu', 'Tofu')] },
      /tofu: name\.ru: must be translated/,
    ],
    ['an unknown USDA row', { foods: [{ ...EGG, usda: '99999' }] }, /egg: usda: .* 99999/],
    ['figures without a source', { foods: [{ ...TOFU, source: undefined }] }, /tofu: .*must have a source/],
    ['a duplicate id', { foods: [TOFU, { ...EGG, id: 'tofu' }] }, /id: "tofu" duplicates/],
    [
      'a duplicate name',
      { foods: [TOFU, createFoodRecord('Curd', 'ТОФУ')] },
      /curd: name\.ru: .* duplicates tofu/,
    ],
    ['energy that the macros do not explain', { foods: [wine] }, /wine: kcal is 85/],
    [
      'a dangling ingredient of a dish',
      { dishes: [createDishRecord('stew', { yak: 1 }, 1)] },
      /stew: .*"yak"/,
    ],
    ['a dish that contains itself', { dishes: [createDishRecord('stew', { stew: 1 }, 1)] }, /stew: .*"stew"/],
    [
      'an impossible yield',
      { foods: [TOFU], dishes: [createDishRecord('stew', { tofu: 900 }, 90)] },
      /stew: yieldGrams/,
    ],
    [
      'a dangling ingredient of a recipe',
      { recipes: [createRecipeRecord({ ingredients: { yak: 1 } })] },
      /supper: .*"yak"/,
    ],
  ])('reports %s', (_, records, expectedPattern) => {
    expect(loadFixtureRecords(records).problems.map(formatProblem)).toEqual([
      expect.stringMatching(expectedPattern),
    ]);
  });

  it('counts the energy of alcohol', () => {
    expect(loadFixtureRecords({ foods: [{ ...wine, alcoholGrams: 10.5 }] }).problems).toEqual([]);
  });

  it("accepts the energy that USDA's specific Atwater factors give to cocoa powder", () => {
    expect(loadFixtureRecords({ foods: [{ ...EGG, usda: '19165' }] }).problems).toEqual([]);
  });
});
