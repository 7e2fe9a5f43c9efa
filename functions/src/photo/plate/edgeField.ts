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
// Low, so that a white plate on a pale table counts almost as much as one on a dark table.
const HALF_STRENGTH_ENERGY = 1200;

export async function createEdgeField(photo: RgbImage): Promise<EdgeField> {
  const scale = LONG_SIDE_PIXELS / Math.max(photo.width, photo.height);
  const image = await resizeImage(photo, Math.round(photo.width * scale), Math.round(photo.height * scale));
  const { width, height } = image;
  const cosines = new Float32Array(width * height);
  const sines = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const { xx, yy, xy } = calculateStructureTensor(image, x, y);
      const energy = xx + yy + HALF_STRENGTH_ENERGY;
      cosines[y * width + x] = (xx - yy) / energy;
      sines[y * width + x] = (2 * xy) / energy;
    }
  }
  return { width, height, cosines, sines };
}

/** Returns up to 1 when the gradient at `pixelIndex` is parallel to the normal, and down to -1 across it. */
export function measureAlignment(
  edges: EdgeField,
  pixelIndex: number,
  normalX: number,
  normalY: number,
): number {
  const cosine = edges.cosines[pixelIndex] ?? 0;
  const sine = edges.sines[pixelIndex] ?? 0;
  const squaredX = normalX * normalX;
  const squaredY = normalY * normalY;
  return (cosine * (squaredX - squaredY) + sine * 2 * normalX * normalY) / (squaredX + squaredY);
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
