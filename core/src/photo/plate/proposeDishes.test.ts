import { describe, expect, it } from 'vitest';

import type { PlateRecognition } from './plateContract';
import { estimateChoiceGrams, type ProposalContext, proposeDishes } from './proposeDishes';
import { createCorrection, createFood, createRegion, SOUP_EMBEDDING } from './test/fixtures';

const OWN_FOOD_ID = 'own-soup';

const catalog: ProposalContext['catalog'] = {
  getFoods: async (ids) => ids.filter((id) => id !== OWN_FOOD_ID).map((id) => createFood(id)),
};

function proposePlate(context: Partial<ProposalContext> = {}, recognition: Partial<PlateRecognition> = {}) {
  return proposeDishes(
    { regions: [createRegion()], suggestedClasses: ['soup', 'bread'], hasPlateScale: true, ...recognition },
    { catalog, personalFoods: [], corrections: [], ...context },
  );
}

async function proposeSoup(...options: Parameters<typeof proposePlate>) {
  return (await proposePlate(...options)).dishes[0]!;
}

describe('choices', () => {
  it('offers the dishes of the recognized kind', async () => {
    const { choices } = await proposeSoup();

    expect(choices.slice(0, 3).map(({ id }) => id)).toEqual(['vegetable-soup', 'borscht', 'shchi']);
  });

  it('offers the other likely classes', async () => {
    const { choices } = await proposeSoup();

    expect(choices.map(({ id }) => id)).toContain('gravy');
  });

  it('orders the choices by how often the user logs them', async () => {
    const personalFoods = [
      { food: createFood('shchi'), useCount: 2 },
      { food: createFood('ukha'), useCount: 5 },
    ];

    const { choices } = await proposeSoup({ personalFoods });

    expect(choices.slice(0, 2).map(({ id }) => id)).toEqual(['ukha', 'shchi']);
  });

  it('does not let history overrule the recognized kind', async () => {
    const { food } = await proposeSoup({ personalFoods: [{ food: createFood('gravy'), useCount: 50 }] });

    expect(food.id).toBe('vegetable-soup');
  });

  it('suggests the likely classes that have no region', async () => {
    const { suggestedFoods } = await proposePlate();

    expect(suggestedFoods.map(({ id }) => id)).toEqual(['white-bread']);
  });
});

describe('estimateChoiceGrams', () => {
  it('keeps the weight for a dish of the same kind', async () => {
    const dish = await proposeSoup();

    expect(estimateChoiceGrams(dish, createFood('borscht'))).toBe(dish.grams);
  });

  it('weighs the same area again for a food of another kind', async () => {
    expect(estimateChoiceGrams(await proposeSoup(), createFood('lettuce'))).toBe(40);
  });

  it('does not overrule a weight that the user corrected before', async () => {
    const dish = await proposeSoup({ corrections: [createCorrection()] });

    expect(estimateChoiceGrams(dish, createFood('lettuce'))).toBeNull();
  });
});

describe('corrections', () => {
  it('names and sizes a dish as the user corrected it', async () => {
    const dish = await proposeSoup({ corrections: [createCorrection({ areaSquareCm: 115 })] });

    expect(dish).toMatchObject({ food: { id: 'kharcho' }, grams: 333 });
  });

  it('scales the corrected weight for a smaller portion', async () => {
    const dish = await proposeSoup({ corrections: [createCorrection({ grams: 400, areaSquareCm: 160 })] });

    expect(dish.grams).toBe(300);
  });

  it('keeps the corrected weight for the same portion photographed from further away', async () => {
    const regions = [createRegion({ areaSquareCm: 80 })];

    const dish = await proposeSoup({ corrections: [createCorrection()] }, { regions });

    expect(dish.grams).toBe(333);
  });

  it('keeps the corrected weight when the new photo has no scale', async () => {
    const corrections = [createCorrection({ grams: 400, areaSquareCm: 160 })];

    const dish = await proposeSoup({ corrections }, { hasPlateScale: false });

    expect(dish.grams).toBe(400);
  });

  it('proposes an own food', async () => {
    const food = createFood(OWN_FOOD_ID, { source: 'ai' });

    const dish = await proposeSoup({
      corrections: [createCorrection({ foodId: OWN_FOOD_ID })],
      personalFoods: [{ food, useCount: 0 }],
    });

    expect(dish.food).toBe(food);
  });

  it.each([
    ['a dish that looks different', { embedding: { modelVersion: 1, vector: [0, 20, 127] } }],
    ['another version of the model', { embedding: { ...SOUP_EMBEDDING, modelVersion: 2 } }],
    ['a deleted food', { foodId: OWN_FOOD_ID }],
  ])('ignores a correction for %s', async (_case, overrides) => {
    const dish = await proposeSoup({ corrections: [createCorrection(overrides)] });

    expect(dish).toMatchObject({ food: { id: 'vegetable-soup' }, correctionId: null });
  });
});
