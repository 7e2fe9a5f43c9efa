import { expect, it } from 'vitest';

import { removeFalseDrinks } from './falseDrinks';
import type { PlateCell } from './plateModel';
import { createCells } from './test/createCells';

// It covers 50 of the photo's 100 cells.
const RIM = { centerX: 0.5, centerY: 0.5, radiusX: 0.4, radiusY: 0.4, squareness: 0, cornerAngle: 0 };
const CELL_AREA_SHARE = 0.01;

function countKeptRegions(...regions: PlateCell[][]) {
  return removeFalseDrinks(regions, RIM, CELL_AREA_SHARE).length;
}

it('removes the juice that is the peel of an orange', () => {
  const orange = createCells(10, { orange: 0.9 });

  expect(removeFalseDrinks([orange, createCells(3, { juice: 0.9 })], RIM, CELL_AREA_SHARE)).toEqual([orange]);
});

it('keeps a glass beside the plate', () => {
  const juice = createCells(3, { juice: 0.9 }, { x: 0.9, y: 0.1 });

  expect(countKeptRegions(createCells(10, { orange: 0.9 }), juice)).toBe(2);
});

it('keeps a cup that shares its saucer with a biscuit', () => {
  expect(countKeptRegions(createCells(10, { coffee: 0.9 }), createCells(3, { biscuit: 0.9 }))).toBe(2);
});

it('keeps the milk in a bowl of cereal', () => {
  expect(countKeptRegions(createCells(25, { biscuit: 0.9 }), createCells(10, { milk: 0.9 }))).toBe(2);
});
