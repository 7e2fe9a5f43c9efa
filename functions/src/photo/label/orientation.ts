import { orderBy, sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { getAspectRatio, getQuadAngle, type Quad, rotateQuadCorners } from './quad';
import type { TextRecognizer } from './textRecognizer';
import type { RgbImage } from '../imageGuard';

/** A box shorter than this does not show which way its text runs. */
const MIN_LINE_ASPECT_RATIO = 2;
const SAMPLE_LINE_COUNT = 4;
/** A word or two: enough to tell upright from upside down, and quick to read. */
const SAMPLE_ASPECT_RATIO = 4.5;

/** Returns the mean direction of `lines`. Angles are doubled so that opposite directions agree. */
function calculateAxisAngle(lines: readonly Quad[]): number {
  const sine = sumBy(lines, (line) => getAspectRatio(line) * Math.sin(2 * getQuadAngle(line)));
  const cosine = sumBy(lines, (line) => getAspectRatio(line) * Math.cos(2 * getQuadAngle(line)));
  return Math.atan2(sine, cosine) / 2;
}

/** Counts the characters of a line, discounting those that were read with low confidence. */
async function measureLegibility(
  image: RgbImage,
  line: Quad,
  recognizeText: TextRecognizer,
): Promise<number> {
  const boxes = Object.values(await recognizeText(image, line));
  return sumBy(boxes, (box) => sumBy(box.characters, ({ confidence }) => confidence ** 4));
}

function reverseLine(line: Quad): Quad {
  return rotateQuadCorners(rotateQuadCorners(line));
}

/** Returns the clockwise angle of the reading direction, in degrees from -90 to 270. */
export async function estimateTextAngle(
  image: RgbImage,
  quads: readonly Quad[],
  recognizeText: TextRecognizer,
): Promise<number> {
  const lines = quads
    .map((quad) => (getAspectRatio(quad) < 1 ? rotateQuadCorners(quad) : quad))
    .filter((line) => getAspectRatio(line) >= MIN_LINE_ASPECT_RATIO);
  const axisAngle = calculateAxisAngle(lines);
  const sampleLines = orderBy(
    lines,
    [(line) => Math.abs(getAspectRatio(line) - SAMPLE_ASPECT_RATIO)],
    ['asc'],
  )
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => (Math.cos(getQuadAngle(line) - axisAngle) > 0 ? line : reverseLine(line)));

  let forwardLegibility = 0;
  let reverseLegibility = 0;
  for (const line of sampleLines) {
    forwardLegibility += await measureLegibility(image, line, recognizeText);
    reverseLegibility += await measureLegibility(image, reverseLine(line), recognizeText);
  }
  return (axisAngle * 180) / Math.PI + (reverseLegibility > forwardLegibility ? 180 : 0);
}

export async function rotateImage({ pixels, width, height }: RgbImage, degrees: number): Promise<RgbImage> {
  const { data, info } = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(degrees, { background: 'gray' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
