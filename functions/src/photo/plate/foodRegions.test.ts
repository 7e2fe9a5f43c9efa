import { describe, expect, it } from 'vitest';

import { findFoodRegions, findPin, rankClasses, rankClassesOverRegions } from './foodRegions';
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

  it('keeps the edge of a food that got another class', () => {
    expect(
      listRegions(
        createCells(400, { rice: 0.7, iceCream: 0.2 }),
        createCells(5, { iceCream: 0.5, rice: 0.4 }),
      ),
    ).toEqual(['rice 405']);
  });

  it('drops a speck', () => {
    expect(listRegions(createCells(400, { rice: 0.9 }), createCells(2, { corn: 0.9 }))).toEqual(['rice 400']);
  });
});

describe('rankClassesOverRegions', () => {
  it("puts the largest food's second class before a garnish", () => {
    const regions = [createCells(60, { pork: 0.7, steak: 0.2 }), createCells(20, { carrot: 0.9 })];

    expect(rankClassesOverRegions(regions).slice(0, 3)).toEqual(['pork', 'steak', 'carrot']);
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
