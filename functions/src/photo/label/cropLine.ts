import { clamp } from 'es-toolkit';

import { interpolatePoint, type Quad } from './quad';
import type { RgbImage } from '../imageGuard';

const CHANNEL_COUNT = 3;

/** Samples `quad` bilinearly into planar RGB of `width` by `height`, scaled to the range -1 to 1. */
export function cropLine(image: RgbImage, quad: Quad, width: number, height: number): Float32Array {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const { pixels } = image;
  const rowStride = image.width * CHANNEL_COUNT;
  const output = new Float32Array(CHANNEL_COUNT * width * height);
  const sampleRow = (offset: number, fraction: number): number =>
    (pixels[offset] ?? 0) * (1 - fraction) + (pixels[offset + CHANNEL_COUNT] ?? 0) * fraction;

  for (let column = 0; column < width; column++) {
    const top = interpolatePoint(topLeft, topRight, (column + 0.5) / width);
    const bottom = interpolatePoint(bottomLeft, bottomRight, (column + 0.5) / width);
    for (let row = 0; row < height; row++) {
      const point = interpolatePoint(top, bottom, (row + 0.5) / height);
      const x = clamp(point.x, 0, image.width - 2);
      const y = clamp(point.y, 0, image.height - 2);
      const xFraction = x - Math.floor(x);
      const yFraction = y - Math.floor(y);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const offset = Math.floor(y) * rowStride + Math.floor(x) * CHANNEL_COUNT + channel;
        const value =
          sampleRow(offset, xFraction) * (1 - yFraction) +
          sampleRow(offset + rowStride, xFraction) * yFraction;
        output[(channel * height + row) * width + column] = value / 127.5 - 1;
      }
    }
  }
  return output;
}
