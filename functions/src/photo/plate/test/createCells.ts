import { PLATE_CLASSES, type PlateClass } from '@dayring/core/photo/plate/plateClasses';
import { range, sum } from 'es-toolkit';

import type { PlateCell } from '../plateModel';
import type { Point } from '../plateOutline';

export function createCells(
  count: number,
  probabilities: Partial<Record<PlateClass, number>>,
  position: Point = { x: 0.5, y: 0.5 },
): PlateCell[] {
  return range(count).map(() => ({
    ...position,
    backgroundProbability: 1 - sum(Object.values(probabilities)),
    classProbabilities: Float32Array.from(PLATE_CLASSES, (plateClass) => probabilities[plateClass] ?? 0),
    embedding: new Float32Array(),
  }));
}
