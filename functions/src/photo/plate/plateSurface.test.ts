import { expect, it } from 'vitest';

import { findRegionsOnPlate } from './plateSurface';
import { createCells } from './test/createCells';

const SIDE_PIXELS = 20;
const PLATE_LEVEL = 200;

function countRegions(getGreyLevel: (pixelIndex: number) => number) {
  const pixels = Buffer.from(
    Array.from({ length: 3 * SIDE_PIXELS ** 2 }, (_, index) => getGreyLevel(Math.floor(index / 3))),
  );
  const surface = {
    image: { pixels, width: SIDE_PIXELS, height: SIDE_PIXELS },
    color: { red: PLATE_LEVEL, green: PLATE_LEVEL, blue: PLATE_LEVEL },
  };
  return findRegionsOnPlate(surface, createCells(10, { soup: 0.9 })).length;
}

it('drops a smooth region in the colour of the plate', () => {
  expect(countRegions(() => PLATE_LEVEL)).toBe(0);
});

it('keeps a smooth region of another colour', () => {
  expect(countRegions(() => 90)).toBe(1);
});

it('keeps a textured region in the colour of the plate', () => {
  expect(countRegions((pixelIndex) => PLATE_LEVEL + 20 * (pixelIndex % 2))).toBe(1);
});
