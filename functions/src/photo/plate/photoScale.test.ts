import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { measurePhotoScale } from './photoScale';

const WIDTH = 640;
const HEIGHT = 480;

function drawPlate(radiusX: number, radiusY: number, fill = '#eee') {
  return `<ellipse cx="335" cy="230" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

async function measureScene(shapes: string, largestClass: PlateClass = 'rice') {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">${shapes}<rect x="280" y="210" width="80" height="60" fill="#b73"/></svg>`;
  const pixels = await sharp(Buffer.from(svg)).flatten({ background: '#876' }).raw().toBuffer();
  return measurePhotoScale(
    { pixels, width: WIDTH, height: HEIGHT },
    { points: [{ x: 0.5, y: 0.5 }], areaShare: 0.016, largestClass },
  );
}

/** Returns the diameter of the circle that an ellipse of the photo stands for. */
function getDiameterCm(photoAreaSquareCm: number, radiusX: number, radiusY: number) {
  return 2 * Math.sqrt((photoAreaSquareCm * radiusX * radiusY) / (WIDTH * HEIGHT));
}

it.each([
  ['from above', 200, 200],
  ['from far away', 125, 125],
  ['at an angle', 260, 160],
  ['cut off by the frame', 265, 265],
])('measures against a 25 cm plate seen %s', async (_case, radiusX, radiusY) => {
  const { photoAreaSquareCm } = await measureScene(drawPlate(radiusX, radiusY));

  expect(getDiameterCm(photoAreaSquareCm, radiusX, radiusY)).toBeCloseTo(25, 0);
});

it('takes the outer rim, not the well of the plate', async () => {
  const { photoAreaSquareCm } = await measureScene(drawPlate(210, 210) + drawPlate(150, 150, '#bbb'));

  expect(getDiameterCm(photoAreaSquareCm, 210, 210)).toBeCloseTo(25, 0);
});

it('takes the vessel of a soup for a 16 cm bowl', async () => {
  const { photoAreaSquareCm } = await measureScene(drawPlate(200, 200), 'soup');

  expect(getDiameterCm(photoAreaSquareCm, 200, 200)).toBeCloseTo(16, 0);
});

it('reports no plate scale for food on a board', async () => {
  const scale = await measureScene('<rect x="90" y="80" width="460" height="320" fill="#eee"/>');

  expect(scale.plateCorners).toBeNull();
});
