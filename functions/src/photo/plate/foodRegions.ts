import { PLATE_CLASSES, type PlateClass } from '@dayring/core/photo/plate/plateClasses';
import { groupBy, maxBy, sortBy, sumBy } from 'es-toolkit';

import type { PlateCell } from './plateModel';
import type { Point } from './plateOutline';

const MAX_BACKGROUND_PROBABILITY = 0.6;
const MIN_REGION_PHOTO_SHARE = 0.006;
const MIN_REGION_FOOD_SHARE = 0.03;
const MAX_REGION_COUNT = 8;
const MIN_MERGE_OVERLAP = 0.75;
const REGION_SIZE_EXPONENT = 3;
const MIN_FRAGMENT_OVERLAP = 0.5;
const PIN_NEIGHBORHOOD_RADIUS = 0.12;

export function isFoodCell(cell: PlateCell): boolean {
  return cell.backgroundProbability < MAX_BACKGROUND_PROBABILITY;
}

/** Groups the food cells of a photo into one region for each food, largest first. */
export function findFoodRegions(cells: readonly PlateCell[]): PlateCell[][] {
  const foodCells = cells.filter(isFoodCell);
  const cellsByClass = groupBy(foodCells, ({ classProbabilities }) =>
    classProbabilities.indexOf(Math.max(...classProbabilities)),
  );
  const minCellCount = Math.max(
    MIN_REGION_PHOTO_SHARE * cells.length,
    MIN_REGION_FOOD_SHARE * foodCells.length,
  );
  return sortBySize(mergeAmbiguousRegions(Object.values(cellsByClass), minCellCount))
    .filter((region) => region.length >= minCellCount)
    .slice(0, MAX_REGION_COUNT);
}

/** Lists the classes of `cells` that reach `minRatio` of the best one's probability, best first. */
export function rankClasses(cells: readonly PlateCell[], minRatio = 0): PlateClass[] {
  const probabilities = averageClassProbabilities(cells);
  const minProbability = minRatio * Math.max(...probabilities);
  return PLATE_CLASSES.map((plateClass, index) => ({ plateClass, probability: probabilities[index] ?? 0 }))
    .filter(({ probability }) => probability >= minProbability)
    .sort((first, second) => second.probability - first.probability)
    .map(({ plateClass }) => plateClass);
}

/** Lists all classes by their probability over `regions`, best first. The largest regions weigh most. */
export function rankClassesOverRegions(regions: readonly PlateCell[][]): PlateClass[] {
  const weightedRegions = regions.map((cells) => ({
    weight: cells.length ** REGION_SIZE_EXPONENT,
    probabilities: averageClassProbabilities(cells),
  }));
  const scoredClasses = PLATE_CLASSES.map((plateClass, index) => ({
    plateClass,
    score: sumBy(weightedRegions, ({ weight, probabilities }) => weight * (probabilities[index] ?? 0)),
  }));
  return sortBy(scoredClasses, [({ score }) => -score]).map(({ plateClass }) => plateClass);
}

/** Returns the cell with the most of its region around it. The centroid of a ring would lie outside it. */
export function findPin(region: readonly PlateCell[]): Point {
  const densestCell = maxBy(region, (center) =>
    sumBy(region, ({ x, y }) =>
      Math.exp(-((x - center.x) ** 2 + (y - center.y) ** 2) / PIN_NEIGHBORHOOD_RADIUS ** 2),
    ),
  );
  if (densestCell === undefined) throw new RangeError('region must have at least one cell');
  return { x: densestCell.x, y: densestCell.y };
}

export function averageVectors(vectors: readonly Float32Array[]): number[] {
  return Array.from(
    vectors[0] ?? [],
    (_, index) => sumBy(vectors, (vector) => vector[index] ?? 0) / vectors.length,
  );
}

/**
 * One piece of meat can come out as part pork and part steak. Both parts then have nearly the same
 * class distribution, so the smaller joins the larger. A fragment of fewer than `minCellCount` cells is
 * usually the edge of a food, and needs less similarity.
 */
function mergeAmbiguousRegions(regions: PlateCell[][], minCellCount: number): PlateCell[][] {
  const mergedRegions: { cells: PlateCell[]; distribution: number[] }[] = [];
  for (const cells of sortBySize(regions)) {
    const distribution = averageClassProbabilities(cells);
    const closest = maxBy(mergedRegions, (region) => calculateOverlap(region.distribution, distribution));
    const minOverlap = cells.length < minCellCount ? MIN_FRAGMENT_OVERLAP : MIN_MERGE_OVERLAP;
    if (closest !== undefined && calculateOverlap(closest.distribution, distribution) >= minOverlap) {
      closest.cells.push(...cells);
    } else {
      mergedRegions.push({ cells, distribution });
    }
  }
  return mergedRegions.map((region) => region.cells);
}

/** Returns the class distribution of `cells`, given that they show food. */
function averageClassProbabilities(cells: readonly PlateCell[]): number[] {
  const foodProbability = sumBy(cells, (cell) => 1 - cell.backgroundProbability) / cells.length;
  return averageVectors(cells.map((cell) => cell.classProbabilities)).map((value) => value / foodProbability);
}

function calculateOverlap(first: readonly number[], second: readonly number[]): number {
  return first.reduce((total, probability, index) => total + Math.min(probability, second[index] ?? 0), 0);
}

function sortBySize(regions: PlateCell[][]): PlateCell[][] {
  return sortBy(regions, [(region) => -region.length]);
}
