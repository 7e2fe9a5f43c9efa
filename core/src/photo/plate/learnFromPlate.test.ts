import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { type ConfirmedDish, learnFromPlate, MAX_CORRECTION_COUNT } from './learnFromPlate';
import { createCorrection, createFood, createRegion, SOUP_EMBEDDING } from './test/fixtures';

const food = createFood('vegetable-soup');
const proposal = {
  region: createRegion(),
  food,
  grams: 300,
  choices: [food],
  measuredAreaSquareCm: 120,
  correctionId: null,
};
const acceptedDish: ConfirmedDish = { food, grams: 300, proposal };
const createId = () => 'new-id';

it('keeps the embedding, the food and the weight of a renamed dish', () => {
  const [change] = learnFromPlate([{ ...acceptedDish, food: createFood('borscht') }], [], createId);

  expect(change?.data).toEqual({
    embedding: SOUP_EMBEDDING,
    foodId: 'borscht',
    grams: 300,
    areaSquareCm: 120,
  });
});

it('learns from a changed weight', () => {
  expect(learnFromPlate([{ ...acceptedDish, grams: 250 }], [], createId)).toMatchObject([
    { data: { grams: 250 } },
  ]);
});

it('stores nothing for a dish that was accepted as proposed', () => {
  expect(learnFromPlate([acceptedDish], [], createId)).toEqual([]);
});

it('stores nothing for a dish that the user added', () => {
  expect(learnFromPlate([{ ...acceptedDish, proposal: null }], [], createId)).toEqual([]);
});

it('replaces the correction that the user overruled', () => {
  const correction = createCorrection();
  const dish = { food, grams: 250, proposal: { ...proposal, correctionId: correction.id } };

  expect(learnFromPlate([dish], [correction], createId)).toMatchObject([{ id: correction.id }]);
});

it('reuses the oldest records once the store is full', () => {
  const corrections = range(MAX_CORRECTION_COUNT - 1).map((updatedAt) => createCorrection({}, updatedAt));
  const dishes = [100, 150, 200].map((grams) => ({ ...acceptedDish, grams }));

  const changes = learnFromPlate(dishes, corrections.reverse(), createId);

  expect(changes.map(({ id }) => id)).toEqual(['new-id', 'correction-0', 'correction-1']);
});
