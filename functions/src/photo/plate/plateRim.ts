import { compact, maxBy, meanBy, range, sortBy } from 'es-toolkit';

import type { EdgeField } from './edgeField';
import {
  calculateOutlineArea,
  CORNER_COUNT,
  isInsideOutline,
  type Outline,
  type OutlineSample,
  type OutlineShape,
  type Point,
  sampleOutline,
} from './plateOutline';

interface ScoredOutline {
  outline: Outline;
  score: number;
}

const MIN_RADIUS_SHARE = 0.22;
const MAX_RADIUS_SHARE = 0.7;
const MIN_ASPECT_RATIO = 0.45;
const MAX_ASPECT_RATIO = 1.08;
const MAX_SQUARENESS = 0.11;

const SEED_STEP_PIXELS = 3;
const SEED_CENTER_OFFSETS = range(-27, 28, SEED_STEP_PIXELS);
const SEED_ASPECT_RATIOS = [1, 0.92, 0.84, 0.76, 0.68, 0.6, 0.52];
const SEED_CORNER_ANGLE_COUNT = 6;
const SEED_CORNERS = [
  { squareness: 0, cornerAngle: Math.PI / CORNER_COUNT },
  ...range(SEED_CORNER_ANGLE_COUNT).map((index) => ({
    squareness: 0.07,
    cornerAngle: (2 * Math.PI * index) / (CORNER_COUNT * SEED_CORNER_ANGLE_COUNT),
  })),
];
const SEED_SAMPLE_INTERVAL = 2;
const SEED_COUNT_PER_RADIUS = 3;

const MIN_RIM_SCORE = 0.4;
// A part outside the photo counts against an outline, but less than a visible part without an edge.
const HIDDEN_SAMPLE_WEIGHT = 0.35;
const MIN_ENCLOSED_FOOD_SHARE = 0.85;
const TILTED_SQUARE_PENALTY = 10;
const OUTER_RIM_SCORE_RATIO = 0.75;
const MIN_RIM_TO_WELL_RATIO = 1.08;
const SHAPE_TOLERANCE = 0.1;
const SQUARENESS_TOLERANCE = 0.025;

/** Finds the outer rim of the plate or bowl that holds `foodPoints`, in the pixels of `edges`. */
export function findPlateRim(edges: EdgeField, foodPoints: readonly Point[]): Outline | null {
  const centers = listSeedCenters(foodPoints);
  // Each size keeps its best seeds, so that one strong outline does not displace the others.
  const seeds = listSeedRadii(edges).flatMap((radius) => {
    const placements = listSeedShapes(radius).map((shape) =>
      fitShapeCenter(edges, shape, centers, foodPoints),
    );
    return sortBy(compact(placements), [(seed) => -seed.score]).slice(0, SEED_COUNT_PER_RADIUS);
  });
  const candidates = seeds
    .map((seed) => refineOutline(edges, scoreOutline(edges, seed.outline)))
    .filter(({ outline, score }) => score >= MIN_RIM_SCORE && enclosesFood(outline, foodPoints));

  const best = maxBy(candidates, ({ score }) => score);
  if (best === undefined) return null;

  // The best outline may be the well of the plate. A tray or a mat is larger too, but has another shape.
  const outerRims = candidates.filter(
    ({ outline, score }) =>
      score >= OUTER_RIM_SCORE_RATIO * best.score && isEnlargement(outline, best.outline),
  );
  return (maxBy(outerRims, ({ outline }) => calculateOutlineArea(outline)) ?? best).outline;
}

function isEnlargement(outer: Outline, inner: Outline): boolean {
  const scaleX = outer.radiusX / inner.radiusX;
  const scaleY = outer.radiusY / inner.radiusY;
  const centerDistance = Math.hypot(outer.centerX - inner.centerX, outer.centerY - inner.centerY);
  return (
    scaleX >= MIN_RIM_TO_WELL_RATIO &&
    Math.abs(scaleY / scaleX - 1) <= SHAPE_TOLERANCE &&
    centerDistance <= SHAPE_TOLERANCE * outer.radiusX &&
    Math.abs(outer.squareness - inner.squareness) <= SQUARENESS_TOLERANCE
  );
}

function listSeedCenters(foodPoints: readonly Point[]): Point[] {
  const foodX = meanBy(foodPoints, (point) => point.x);
  const foodY = meanBy(foodPoints, (point) => point.y);
  return SEED_CENTER_OFFSETS.flatMap((offsetY) =>
    SEED_CENTER_OFFSETS.map((offsetX) => ({ x: foodX + offsetX, y: foodY + offsetY })),
  );
}

function listSeedRadii({ width, height }: EdgeField): number[] {
  const minRadius = Math.round(MIN_RADIUS_SHARE * Math.min(width, height));
  return range(minRadius, MAX_RADIUS_SHARE * width, SEED_STEP_PIXELS);
}

function listSeedShapes(radiusX: number): OutlineShape[] {
  return SEED_ASPECT_RATIOS.flatMap((aspectRatio) =>
    SEED_CORNERS.map((corners) => ({ radiusX, radiusY: radiusX * aspectRatio, ...corners })),
  );
}

/** Returns `shape` at the centre where it scores best while it encloses the food. */
function fitShapeCenter(
  edges: EdgeField,
  shape: OutlineShape,
  centers: readonly Point[],
  foodPoints: readonly Point[],
): ScoredOutline | undefined {
  const samples = sampleOutline(shape).filter((_, index) => index % SEED_SAMPLE_INTERVAL === 0);
  const shapeWeight = calculateShapeWeight(shape);
  let best: ScoredOutline | undefined;
  for (const { x, y } of centers) {
    const score = shapeWeight * scoreSamples(edges, samples, x, y);
    if (score <= (best?.score ?? MIN_RIM_SCORE / 2)) continue;
    const outline = { centerX: x, centerY: y, ...shape };
    if (enclosesFood(outline, foodPoints)) best = { outline, score };
  }
  return best;
}

/** Takes the small change that raises the score most, for as long as one does. */
function refineOutline(edges: EdgeField, start: ScoredOutline): ScoredOutline {
  const neighbors = listNeighbors(start.outline).filter(isPlausible);
  const best = maxBy(
    neighbors.map((outline) => scoreOutline(edges, outline)),
    ({ score }) => score,
  );
  return best !== undefined && best.score > start.score ? refineOutline(edges, best) : start;
}

/** Moves one side of `outline` by a pixel, or its corners by about as much. */
function listNeighbors(outline: Outline): Outline[] {
  const { centerX, centerY, radiusX, radiusY, squareness, cornerAngle } = outline;
  return [-0.5, 0.5].flatMap((step) => [
    { ...outline, centerX: centerX + step, radiusX: radiusX + step },
    { ...outline, centerX: centerX - step, radiusX: radiusX + step },
    { ...outline, centerY: centerY + step, radiusY: radiusY + step },
    { ...outline, centerY: centerY - step, radiusY: radiusY + step },
    { ...outline, squareness: squareness + step / radiusX },
    { ...outline, cornerAngle: cornerAngle + (CORNER_COUNT * step) / radiusX },
  ]);
}

function scoreOutline(edges: EdgeField, outline: Outline): ScoredOutline {
  const alignment = scoreSamples(edges, sampleOutline(outline), outline.centerX, outline.centerY);
  return { outline, score: alignment * calculateShapeWeight(outline) };
}

/** Returns about 1 when edges follow the whole outline, and about 0 on flat areas and on texture. */
function scoreSamples(
  { width, height, cosines, sines }: EdgeField,
  samples: readonly OutlineSample[],
  centerX: number,
  centerY: number,
): number {
  let alignmentSum = 0;
  let visibleCount = 0;
  for (const sample of samples) {
    const x = Math.floor(centerX + sample.x);
    const y = Math.floor(centerY + sample.y);
    if (x < 0 || y < 0 || x >= width || y >= height) continue;
    const index = y * width + x;
    alignmentSum += (cosines[index] ?? 0) * sample.cosine + (sines[index] ?? 0) * sample.sine;
    visibleCount += 1;
  }
  return alignmentSum / (visibleCount + HIDDEN_SAMPLE_WEIGHT * (samples.length - visibleCount));
}

/** A square plate seen at an angle is rare, and its shape would fit the stripes of many a table. */
function calculateShapeWeight({ radiusX, radiusY, squareness }: OutlineShape): number {
  return 1 - TILTED_SQUARE_PENALTY * squareness * Math.abs(1 - radiusY / radiusX);
}

function isPlausible({ radiusX, radiusY, squareness }: Outline): boolean {
  const aspectRatio = radiusY / radiusX;
  return (
    aspectRatio >= MIN_ASPECT_RATIO &&
    aspectRatio <= MAX_ASPECT_RATIO &&
    squareness >= 0 &&
    squareness <= MAX_SQUARENESS
  );
}

function enclosesFood(outline: Outline, foodPoints: readonly Point[]): boolean {
  const enclosedPoints = foodPoints.filter((point) => isInsideOutline(outline, point));
  return enclosedPoints.length >= MIN_ENCLOSED_FOOD_SHARE * foodPoints.length;
}
