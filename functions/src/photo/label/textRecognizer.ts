import path from 'node:path';

import type { TextBox } from '@dayring/core/photo/label/textBox';
import { clamp, mapValues } from 'es-toolkit';

import { cropLine } from './cropLine';
import { decodeCtc } from './decodeCtc';
import { getAspectRatio, getQuadAngle, getQuadHeight, interpolatePoint, padQuad, type Quad } from './quad';
import alphabets from '../../../models/label-alphabets.json';
import type { RgbImage } from '../imageGuard';
import { loadOnnxModel } from '../onnxModel';

const INPUT_HEIGHT_PIXELS = 48;
const FRAME_WIDTH_PIXELS = 8;
const MIN_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 320;
/** The detector's boxes are tight, and would cut a leading "<" or a trailing unit. */
const PADDING_RATIO = 0.12;

type Script = keyof typeof alphabets;

/** One box read in both scripts, which share a single pass through the model's backbone. */
export type RecognizedBox = Record<Script, TextBox>;

/** `stretch` scales the width of the crop that the model sees. */
export type TextRecognizer = (image: RgbImage, quad: Quad, stretch?: number) => Promise<RecognizedBox>;

export async function loadTextRecognizer(modelDirectory: string): Promise<TextRecognizer> {
  const { runtime, session } = await loadOnnxModel(path.join(modelDirectory, 'label-recognizer.onnx'));

  return async (image, detectedQuad, stretch = 1) => {
    const quad = padQuad(detectedQuad, PADDING_RATIO);
    const frameCount = Math.ceil((stretch * getAspectRatio(quad) * INPUT_HEIGHT_PIXELS) / FRAME_WIDTH_PIXELS);
    const width = clamp(frameCount, MIN_FRAME_COUNT, MAX_FRAME_COUNT) * FRAME_WIDTH_PIXELS;
    const pixels = cropLine(image, quad, width, INPUT_HEIGHT_PIXELS);
    const outputs = await session.run({
      x: new runtime.Tensor('float32', pixels, [1, 3, INPUT_HEIGHT_PIXELS, width]),
    });

    const [topLeft, topRight, bottomRight, bottomLeft] = quad;
    const start = interpolatePoint(topLeft, bottomLeft, 0.5);
    const end = interpolatePoint(topRight, bottomRight, 0.5);
    return mapValues(alphabets, (alphabet, script) => ({
      characters: decodeCtc(outputs[script]?.data as Float32Array, alphabet).map(
        ({ fraction, ...character }) => ({
          ...character,
          x: interpolatePoint(start, end, fraction).x,
        }),
      ),
      left: start.x,
      right: end.x,
      y: (start.y + end.y) / 2,
      height: getQuadHeight(quad),
      slope: Math.tan(getQuadAngle(quad)),
    }));
  };
}
