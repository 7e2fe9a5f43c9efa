import { range } from 'es-toolkit';

import { calculateColorSimilarity, type Color, getPixelColor } from './color';
import type { Point } from './plateOutline';
import type { RgbImage } from '../imageGuard';
import { resizeImage } from '../resizeImage';

/**
 * The gradient's orientation at each pixel, as the cosine and sine of twice its angle, so that a
 * light-to-dark edge equals a dark-to-light one. The vector's length is the edge strength, below 1.
 */
export interface EdgeField {
  width: number;
  height: number;
  cosines: Float32Array;
  sines: Float32Array;
}

const LONG_SIDE_PIXELS = 128;
const CHANNEL_COUNT = 3;
const EDGE_WIDTH_PIXELS = 2;
// Low, so that a white plate on a pale table counts almost as much as one on a dark table.
const HALF_STRENGTH_ENERGY = 1200;
// An edge away from the plate's colour belongs to a tray or a table, or else to a painted rim.
const OTHER_COLOR_WEIGHT = 0.65;
// The outline of the food is the plate's rim only when a bowl is full.
const FOOD_WEIGHT = 0.5;
const FOOD_POINT_OFFSETS = range(-3, 4);

/** Finds the edges of `photo`, weighted by how likely they are to be a rim. `foodPoints` are shares of it. */
export async function createEdgeField(
  photo: RgbImage,
  plateColor: Color,
  foodPoints: readonly Point[],
): Promise<EdgeField> {
  const scale = LONG_SIDE_PIXELS / Math.max(photo.width, photo.height);
  const image = await resizeImage(photo, Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
  const { width, height } = image;
  const colorWeights = calculateColorWeights(image, plateColor);
  const foodMask = createFoodMask(image, foodPoints);
  const cosines = new Float32Array(width * height);
  const sines = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const index = y * width + x;
      const weight = (colorWeights[index] ?? 0) * (foodMask[index] ? FOOD_WEIGHT : 1);
      const { xx, yy, xy } = calculateStructureTensor(image, x, y);
      const energy = xx + yy + HALF_STRENGTH_ENERGY;
      cosines[index] = (weight * (xx - yy)) / energy;
      sines[index] = (weight * 2 * xy) / energy;
    }
  }
  return { width, height, cosines, sines };
}

/** Gives a pixel the weight 1 when `plateColor` lies on either side of it. */
function calculateColorWeights(image: RgbImage, plateColor: Color): number[] {
  const { width, height } = image;
  const similarities = range(width * height).map((index) =>
    calculateColorSimilarity(getPixelColor(image, index % width, Math.floor(index / width)), plateColor),
  );
  const sideOffsets = [-1, 1, -width, width].map((offset) => EDGE_WIDTH_PIXELS * offset);
  return similarities.map((_, index) => {
    const similarity = Math.max(...sideOffsets.map((offset) => similarities[index + offset] ?? 0));
    return OTHER_COLOR_WEIGHT + (1 - OTHER_COLOR_WEIGHT) * similarity;
  });
}

function createFoodMask({ width, height }: RgbImage, foodPoints: readonly Point[]): Uint8Array {
  const mask = new Uint8Array(width * height);
  for (const point of foodPoints) {
    for (const offsetY of FOOD_POINT_OFFSETS) {
      for (const offsetX of FOOD_POINT_OFFSETS) {
        const x = Math.floor(point.x * width) + offsetX;
        const y = Math.floor(point.y * height) + offsetY;
        if (x >= 0 && y >= 0 && x < width && y < height) mask[y * width + x] = 1;
      }
    }
  }
  return mask;
}

/** Sums the products of the Sobel gradients over the colour channels. */
function calculateStructureTensor(
  { pixels, width }: RgbImage,
  x: number,
  y: number,
): Record<'xx' | 'yy' | 'xy', number> {
  const rowStride = width * CHANNEL_COUNT;
  const tensor = { xx: 0, yy: 0, xy: 0 };
  for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
    const index = y * rowStride + x * CHANNEL_COUNT + channel;
    const diagonal = calculateCentralDifference(pixels, index, CHANNEL_COUNT + rowStride);
    const antidiagonal = calculateCentralDifference(pixels, index, CHANNEL_COUNT - rowStride);
    const gradientX = diagonal + antidiagonal + 2 * calculateCentralDifference(pixels, index, CHANNEL_COUNT);
    const gradientY = diagonal - antidiagonal + 2 * calculateCentralDifference(pixels, index, rowStride);
    tensor.xx += gradientX * gradientX;
    tensor.yy += gradientY * gradientY;
    tensor.xy += gradientX * gradientY;
  }
  return tensor;
}

function calculateCentralDifference(pixels: Buffer, index: number, offset: number): number {
  return (pixels[index + offset] ?? 0) - (pixels[index - offset] ?? 0);
}
