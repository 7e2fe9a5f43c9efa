import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openNodeCatalog } from '@dayring/catalog/openNodeCatalog';
import { DATABASE_PATH } from '@dayring/catalog/paths';
import { CLASS_FOOD_IDS } from '@dayring/core/photo/plate/classFoods';
import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';
import type { PlateRecognition } from '@dayring/core/photo/plate/plateContract';
import { findCorrection } from '@dayring/core/photo/plate/plateCorrection';
import { createCorrection } from '@dayring/core/photo/plate/test/fixtures';
import { difference } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { loadPlateRecognizer } from './plateRecognizer';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../../..');

function readSample(fileName: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'dev/preview/public/samples', fileName));
}

function getRegion({ regions }: PlateRecognition, plateClass: PlateClass) {
  return regions.find((region) => region.plateClass === plateClass)!;
}

const recognizePlate = await loadPlateRecognizer(path.join(ROOT_DIRECTORY, 'functions/models'));
const plate = await recognizePlate(readSample('plate.jpg'));

describe('the sample plate', () => {
  it('has rice, broccoli and carrot, largest first', () => {
    expect(plate.regions.map((region) => region.plateClass)).toEqual(['rice', 'broccoli', 'carrot']);
  });

  it.each([
    ['rice', 0.66, 0.52],
    ['broccoli', 0.36, 0.38],
    ['carrot', 0.37, 0.68],
  ] as const)('has a pin on the %s', (plateClass, x, y) => {
    const { pin } = getRegion(plate, plateClass);

    expect(Math.hypot(pin.x - x, pin.y - y)).toBeLessThan(0.07);
  });

  it('has 80 square centimetres of rice, within 15%', () => {
    expect(Math.abs(getRegion(plate, 'rice').areaSquareCm / 80 - 1)).toBeLessThan(0.15);
  });

  it('shows 860 square centimetres of table, measured by its rim', () => {
    const { areaSquareCm, areaShare } = getRegion(plate, 'rice');

    expect(areaSquareCm / areaShare / 860).toBeCloseTo(1, 1);
  });
});

describe('the same plate turned, further away and in dimmer light', async () => {
  const retake = await recognizePlate(
    await sharp(readSample('plate.jpg'))
      .rotate(110, { background: '#96714f' })
      .modulate({ brightness: 0.85 })
      .toBuffer(),
  );
  const retakenRice = getRegion(retake, 'rice');
  const corrections = [createCorrection({ embedding: getRegion(plate, 'rice').embedding })];

  it('shows 1,415 square centimetres of table, measured by its rim', () => {
    expect(retakenRice.standardAreaSquareCm / retakenRice.areaShare / 1415).toBeCloseTo(1, 1);
  });

  it('has the same area of rice', () => {
    const areaRatio =
      getRegion(retake, 'rice').standardAreaSquareCm / getRegion(plate, 'rice').standardAreaSquareCm;

    expect(Math.abs(areaRatio - 1)).toBeLessThan(0.15);
  });

  it('matches a correction of the rice to the rice alone', () => {
    const matchedRegions = retake.regions.filter(({ embedding }) => findCorrection(corrections, embedding));

    expect(matchedRegions).toEqual([retakenRice]);
  });
});

it.each(['no-food.jpg', 'label.jpg'])('finds no food in %s', async (fileName) => {
  expect((await recognizePlate(readSample(fileName))).regions).toEqual([]);
});

it('finds no food on an empty plate', async () => {
  const svg =
    '<svg width="640" height="480"><circle cx="320" cy="240" r="210" fill="#ddd"/><circle cx="320" cy="240" r="150" fill="#d4d4d2"/></svg>';
  const photoBytes = await sharp(Buffer.from(svg)).flatten({ background: '#876' }).jpeg().toBuffer();

  expect((await recognizePlate(photoBytes)).regions).toEqual([]);
});

it('names only foods that the catalogue has', async () => {
  const foodIds = Object.values(CLASS_FOOD_IDS).flat();

  const foods = await openNodeCatalog(DATABASE_PATH).getFoods(foodIds);

  expect(
    difference(
      foodIds,
      foods.map(({ id }) => id),
    ),
  ).toEqual([]);
});
