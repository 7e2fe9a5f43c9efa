import type { RgbImage } from '../imageGuard';

export interface Color {
  red: number;
  green: number;
  blue: number;
}

const CHANNEL_COUNT = 3;
// Shade changes the brightness of a plate far more than its hue.
const BRIGHTNESS_TOLERANCE = 45;
const HUE_TOLERANCE = 16;

export function getPixelColor({ pixels, width }: RgbImage, x: number, y: number): Color {
  const offset = (y * width + x) * CHANNEL_COUNT;
  return { red: pixels[offset] ?? 0, green: pixels[offset + 1] ?? 0, blue: pixels[offset + 2] ?? 0 };
}

/** Returns 1 for equal colours, and nearly 0 for colours of different surfaces. */
export function calculateColorSimilarity(first: Color, second: Color): number {
  const red = first.red - second.red;
  const green = first.green - second.green;
  const blue = first.blue - second.blue;
  const brightnessDistance = (red + green + blue) / CHANNEL_COUNT / BRIGHTNESS_TOLERANCE;
  const hueDistance = Math.hypot(red - green, blue - green) / HUE_TOLERANCE;
  return Math.exp(-(brightnessDistance ** 2) - hueDistance ** 2);
}
