import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { measurePhotoScale, type PhotoScale } from './photoScale';

const WIDTH = 640;
const HEIGHT = 480;
const PLATE_COLOR = { red: 238, green: 238, blue: 238 };

function drawPlate(radiusX: number, radiusY: number, fill = '#eee') {
  return `<ellipse cx="335" cy="230" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

/** Draws a square plate with curved sides, 340 pixels from side to side. */
function drawSquarePlate(degrees: number) {
  const path = 'M170 0C170 136 136 170 0 170S-170 136-170 0-136-170 0-170 170-136 170 0';
  return `<path d="${path}" transform="translate(335 230) rotate(${degrees})" fill="#eee"/>`;
}

async function measureScene(shapes: string, largestClass: PlateClass = 'rice', areaShare = 0.016) {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">${shapes}<rect x="280" y="210" width="80" height="60" fill="#b73"/></svg>`;
  const pixels = await sharp(Buffer.from(svg)).flatten({ background: '#876' }).raw().toBuffer();
  return measurePhotoScale({ pixels, width: WIDTH, height: HEIGHT }, PLATE_COLOR, {
    points: [{ x: 0.5, y: 0.5 }],
    areaShare,
    largestClass,
  });
}

/** Returns the relative error of the rim's smallest horizontal radius. */
function getRadiusError({ rim }: PhotoScale, expectedPixels: number) {
  return Math.abs((rim!.radiusX * (1 - rim!.squareness) * WIDTH) / expectedPixels - 1);
}

function convertToCm({ photoAreaSquareCm, sizeFactor }: PhotoScale, pixelCount: number) {
  return pixelCount * Math.sqrt((sizeFactor * photoAreaSquareCm) / (WIDTH * HEIGHT));
}

describe('the rim', () => {
  it.each([
    ['from above', 200, 200],
    ['from far away', 125, 125],
    ['at an angle', 260, 160],
    ['cut off by the frame', 265, 265],
  ])('is found on a round plate seen %s', async (_case, radiusX, radiusY) => {
    expect(getRadiusError(await measureScene(drawPlate(radiusX, radiusY)), radiusX)).toBeLessThan(0.04);
  });

  it.each([0, 25])('is found on a square plate turned by %i degrees', async (degrees) => {
    expect(getRadiusError(await measureScene(drawSquarePlate(degrees)), 170)).toBeLessThan(0.04);
  });

  it('is the outer edge of the plate, not its well', async () => {
    const scale = await measureScene(drawPlate(210, 210) + drawPlate(150, 150, '#ccc'));

    expect(getRadiusError(scale, 210)).toBeLessThan(0.04);
  });

  it('is not the tray under the plate', async () => {
    const tray = '<rect x="50" y="20" width="560" height="430" rx="90" fill="#246"/>';

    expect(getRadiusError(await measureScene(tray + drawPlate(160, 160)), 160)).toBeLessThan(0.04);
  });

  it('is missing for food on a bare table', async () => {
    expect((await measureScene('')).rim).toBeNull();
  });
});

describe('the scale', () => {
  it('takes a plate that fills the photo for a 25 cm one', async () => {
    expect(convertToCm(await measureScene(drawPlate(235, 235)), 470)).toBeCloseTo(25, 0);
  });

  it('takes a plate that is small in the photo for a 20 cm one', async () => {
    expect(convertToCm(await measureScene(drawPlate(125, 125)), 250)).toBeCloseTo(20, 0);
  });

  it('takes the vessel of a soup for a 16 cm bowl', async () => {
    expect(convertToCm(await measureScene(drawPlate(235, 235), 'soup'), 470)).toBeCloseTo(16, 0);
  });

  it('takes a photo without a rim that is full of food for a close-up', async () => {
    expect((await measureScene('', 'rice', 1)).photoAreaSquareCm).toBe(350);
  });
});
