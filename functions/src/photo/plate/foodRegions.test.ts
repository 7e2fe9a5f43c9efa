import { describe, expect, it } from 'vitest';

import { findFoodRegions, findPin, rankClasses } from './foodRegions';
import type { PlateCell } from './plateModel';
import { createCells } from './test/createCells';

function listRegions(...cellGroups: PlateCell[][]) {
  return findFoodRegions(cellGroups.flat()).map((region) => `${rankClasses(region)[0]} ${region.length}`);
}

describe('findFoodRegions', () => {
  it('lists one region for each food, largest first', () => {
    expect(listRegions(createCells(20, { carrot: 0.9 }), createCells(50, { rice: 0.9 }))).toEqual([
      'rice 50',
      'carrot 20',
    ]);
  });

  it('finds nothing in the background', () => {
    expect(listRegions(createCells(100, { rice: 0.2 }))).toEqual([]);
  });

  it('keeps a food whose class is uncertain', () => {
    expect(listRegions(createCells(40, { pork: 0.3, steak: 0.2, lamb: 0.15 }))).toEqual(['pork 40']);
  });

  it('joins the parts of one food that got different classes', () => {
    expect(
      listRegions(createCells(40, { pork: 0.5, steak: 0.4 }), createCells(20, { pork: 0.4, steak: 0.5 })),
    ).toEqual(['pork 60']);
  });

  it('drops a speck', () => {
    expect(listRegions(createCells(400, { rice: 0.9 }), createCells(2, { corn: 0.9 }))).toEqual(['rice 400']);
  });
});

describe('findPin', () => {
  it('points at the larger of two heaps, not between them', () => {
    const cells = createCells(30, { rice: 0.9 }).map((cell, index) => ({
      ...cell,
      x: index < 10 ? 0.1 : 0.9,
    }));

    expect(findPin(cells)).toEqual({ x: 0.9, y: 0.5 });
  });
});
