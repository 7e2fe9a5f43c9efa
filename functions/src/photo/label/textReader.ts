import type { TextBox } from '@dayring/core/photo/label/textBox';
import { sortBy, takeWhile } from 'es-toolkit';

import { estimateTextAngle, rotateImage } from './orientation';
import { getAspectRatio, getQuadCenter, type Quad } from './quad';
import { loadTextDetector } from './textDetector';
import { loadTextRecognizer, type RecognizedBox } from './textRecognizer';
import type { RgbImage } from '../imageGuard';

/** The parser corrects a smaller skew itself, which saves a second detection. */
const MAX_SKEW_DEGREES = 12;
/** Bounds the recognition time of a page full of text: about 2,500 characters. */
const MAX_TOTAL_ASPECT_RATIO = 900;
/** About 150 characters. */
const BATCH_ASPECT_RATIO = 50;
/** The model drops characters that are narrower than this share of the box's height. */
const MIN_CHARACTER_ASPECT_RATIO = 0.42;
const MAX_CELL_ASPECT_RATIO = 4;
const SECOND_PASS_STRETCH = 1.5;

/**
 * Yields the text read so far, from the top down, so that the caller can stop once it has what it
 * needs. The last result is the whole text, with its narrow and its lone numbers read again, wider.
 */
export type TextReader = (image: RgbImage) => AsyncGenerator<RecognizedBox[]>;

function needsSecondPass({ characters, left, right, height }: TextBox): boolean {
  const aspectRatio = (right - left) / height;
  const isCondensed = aspectRatio / characters.length < MIN_CHARACTER_ASPECT_RATIO;
  return (
    (isCondensed || aspectRatio < MAX_CELL_ASPECT_RATIO) && characters.some(({ text }) => /\d/.test(text))
  );
}

function selectCentralQuads(quads: readonly Quad[], image: RgbImage): Quad[] {
  const getCenterDistance = (quad: Quad): number => {
    const { x, y } = getQuadCenter(quad);
    return Math.hypot(x - image.width / 2, y - image.height / 2);
  };
  let totalAspectRatio = 0;
  return takeWhile(sortBy(quads, [getCenterDistance]), (quad) => {
    totalAspectRatio += getAspectRatio(quad);
    return totalAspectRatio <= MAX_TOTAL_ASPECT_RATIO;
  });
}

export async function loadTextReader(modelDirectory: string): Promise<TextReader> {
  const [detectText, recognizeText] = await Promise.all([
    loadTextDetector(),
    loadTextRecognizer(modelDirectory),
  ]);

  return async function* readText(photo) {
    let image = photo;
    let quads = await detectText(image);
    const textDegrees = await estimateTextAngle(image, quads, recognizeText);
    if (Math.abs(textDegrees) > MAX_SKEW_DEGREES) {
      image = await rotateImage(photo, -textDegrees);
      quads = await detectText(image);
    }

    const boxesByQuad = new Map<Quad, RecognizedBox>();
    let batchAspectRatio = 0;
    for (const quad of sortBy(selectCentralQuads(quads, image), [(quad) => getQuadCenter(quad).y])) {
      if (batchAspectRatio >= BATCH_ASPECT_RATIO) {
        yield [...boxesByQuad.values()];
        batchAspectRatio = 0;
      }
      boxesByQuad.set(quad, await recognizeText(image, quad));
      batchAspectRatio += getAspectRatio(quad);
    }
    yield [...boxesByQuad.values()];

    for (const [quad, box] of boxesByQuad) {
      if (!Object.values(box).some(needsSecondPass)) continue;
      boxesByQuad.set(quad, await recognizeText(image, quad, SECOND_PASS_STRETCH));
    }
    yield [...boxesByQuad.values()];
  };
}
