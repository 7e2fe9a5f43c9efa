import { getMovement } from '@dayring/catalog/exercises/exerciseLibrary';
import type { Exercise } from '@dayring/core/exercises/exercise';
import { type TracedFigure, traceStillFigure } from '@dayring/core/exercises/figure/scene';

export type FigureExercise = Pick<Exercise, 'movementId' | 'primaryMuscles'>;

/** Bounds the cache, since the whole library's paths would take about 9 MB. */
const MAX_CACHED_FIGURE_COUNT = 200;

const figuresByKey = new Map<string, TracedFigure>();

/** Traces each figure once, since a list mounts a row again whenever it scrolls or is filtered into view. */
export function getStillFigure({ movementId, primaryMuscles }: FigureExercise): TracedFigure {
  const key = `${movementId}/${primaryMuscles.join()}`;
  const figure = figuresByKey.get(key) ?? traceStillFigure(getMovement(movementId), primaryMuscles);
  // A Map iterates in insertion order, so its first key is the least recently used.
  figuresByKey.delete(key);
  figuresByKey.set(key, figure);
  const [oldestKey = key] = figuresByKey.keys();
  if (figuresByKey.size > MAX_CACHED_FIGURE_COUNT) figuresByKey.delete(oldestKey);
  return figure;
}
