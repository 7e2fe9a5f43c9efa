import path from 'node:path';

import { range } from 'es-toolkit';
import type { Tensor } from 'onnxruntime-node';

import type { RgbImage } from '../imageGuard';
import { loadOnnxModel } from '../onnxModel';
import { resizeImage } from '../resizeImage';

/** Raise this with each retrained `plate.onnx`: stored embeddings belong to one version. */
export const PLATE_MODEL_VERSION = 2;

const INPUT_SIDE_PIXELS = 320;

export interface PlateCell {
  /** The centre of the cell, as shares of the photo's width and height. */
  x: number;
  y: number;
  backgroundProbability: number;
  /** In the order of `PLATE_CLASSES`. */
  classProbabilities: Float32Array;
  embedding: Float32Array;
}

export interface Segmentation {
  /** A square grid over the whole photo, row by row. */
  cells: PlateCell[];
  /** The probability that the backbone's ImageNet classifier gives to food and tableware. */
  foodSceneProbability: number;
}

export interface PlateModel {
  segmentPhoto(photo: RgbImage): Promise<Segmentation>;
}

export async function loadPlateModel(modelDirectory: string): Promise<PlateModel> {
  const { runtime, session } = await loadOnnxModel(path.join(modelDirectory, 'plate.onnx'));

  return {
    async segmentPhoto(photo) {
      const { pixels, width, height } = await resizeImage(photo, INPUT_SIDE_PIXELS, INPUT_SIDE_PIXELS);
      const outputs = await session.run({ pixels: new runtime.Tensor('uint8', pixels, [height, width, 3]) });
      const { probabilities, embeddings, foodSceneProbability } = outputs as Record<
        'probabilities' | 'embeddings' | 'foodSceneProbability',
        Tensor
      >;
      return {
        cells: readCells(probabilities, embeddings),
        foodSceneProbability: Number(foodSceneProbability.data[0]),
      };
    },
  };
}

/** Both tensors have the shape (row, column, channel). */
function readCells(probabilities: Tensor, embeddings: Tensor): PlateCell[] {
  const [gridSize = 0] = probabilities.dims;
  return range(gridSize ** 2).map((index) => {
    const cellProbabilities = readChannels(probabilities, index);
    return {
      x: ((index % gridSize) + 0.5) / gridSize,
      y: (Math.floor(index / gridSize) + 0.5) / gridSize,
      backgroundProbability: cellProbabilities[0] ?? 0,
      classProbabilities: cellProbabilities.subarray(1),
      embedding: readChannels(embeddings, index),
    };
  });
}

function readChannels({ data, dims }: Tensor, cellIndex: number): Float32Array {
  const [, , channelCount = 0] = dims;
  return (data as Float32Array).subarray(cellIndex * channelCount, (cellIndex + 1) * channelCount);
}
