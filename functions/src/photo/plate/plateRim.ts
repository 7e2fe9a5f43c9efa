import { maxBy, meanBy, range, sortBy } from 'es-toolkit';

import { type EdgeField, measureAlignment } from './edgeField';

export interface Point {
  x: number;
  y: number;
}

/** Axis-aligned, as a round plate appears to a camera that is tilted but not rolled. */
export interface Ellipse {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

interface ScoredEllipse extends Ellipse {
  score: number;
}

const SAMPLE_COUNT = 64;
const SAMPLE_DIRECTIONS = range(SAMPLE_COUNT).map((index) => {
  const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
  return { cosine: Math.cos(angle), sine: Math.sin(angle) };
});
const SEED_DIRECTIONS = SAMPLE_DIRECTIONS.filter((_, index) => index % 4 === 2);

const ASPECT_RATIOS = [1, 0.92, 0.84, 0.76, 0.68, 0.6, 0.52];
const MIN_ASPECT_RATIO = 0.45;
const MAX_ASPECT_RATIO = 1.08;
const SEARCH_STEP_PIXELS = 3;
const CENTER_OFFSETS = range(-27, 28, SEARCH_STEP_PIXELS);
const MIN_RADIUS_SHARE = 0.22;
const MAX_RADIUS_SHARE = 0.7;
const REFINED_CANDIDATE_COUNT = 120;
const MIN_SEED_SCORE = 0.25;
const MIN_RIM_SCORE = 0.61;
const EDGE_WIDTH_PIXELS = 2;
const MIN_VISIBLE_SHARE = 0.6;
const MIN_ENCLOSED_FOOD_SHARE = 0.85;
// The well of a plate and the outline of the food are ellipses too, so the largest good one wins.
const OUTER_RIM_SCORE_RATIO = 0.85;

/** Finds the outer rim of the round plate or bowl that holds `foodPoints`, in the pixels of `edges`. */
export function findPlateRim(edges: EdgeField, foodPoints: readonly Point[]): Ellipse | null {
  const candidates = sortBy(listSeeds(edges, foodPoints), [(seed) => -seed.score])
    .slice(0, REFINED_CANDIDATE_COUNT)
    .map((seed) => refineEllipse(edges, seed))
    .filter((ellipse) => ellipse.score >= MIN_RIM_SCORE && enclosesFood(ellipse, foodPoints));
  const bestScore = Math.max(...candidates.map((ellipse) => ellipse.score));
  const rims = candidates.filter((ellipse) => ellipse.score >= OUTER_RIM_SCORE_RATIO * bestScore);
  const outerRadiusSum = Math.max(...rims.map(({ radiusX, radiusY }) => radiusX + radiusY));
  const outerRims = rims.filter(
    ({ radiusX, radiusY }) => radiusX + radiusY >= outerRadiusSum - 2 * EDGE_WIDTH_PIXELS,
  );
  return maxBy(outerRims, (ellipse) => ellipse.score) ?? null;
}

/** Scores a coarse grid of ellipses around the centre of the food, and keeps the promising ones. */
function listSeeds(edges: EdgeField, foodPoints: readonly Point[]): ScoredEllipse[] {
  const foodX = meanBy(foodPoints, (point) => point.x);
  const foodY = meanBy(foodPoints, (point) => point.y);
  const centers = CENTER_OFFSETS.flatMap((offsetY) =>
    CENTER_OFFSETS.map((offsetX) => ({ centerX: foodX + offsetX, centerY: foodY + offsetY })),
  );
  const minRadius = Math.round(MIN_RADIUS_SHARE * Math.min(edges.width, edges.height));
  const seeds: ScoredEllipse[] = [];
  for (const radiusX of range(minRadius, MAX_RADIUS_SHARE * edges.width, SEARCH_STEP_PIXELS)) {
    for (const aspectRatio of ASPECT_RATIOS) {
      for (const { centerX, centerY } of centers) {
        const ellipse = { centerX, centerY, radiusX, radiusY: radiusX * aspectRatio };
        if (scoreEllipse(edges, ellipse, SEED_DIRECTIONS) < MIN_SEED_SCORE) continue;
        const score = scoreEllipse(edges, ellipse);
        if (score >= MIN_SEED_SCORE && enclosesFood(ellipse, foodPoints)) seeds.push({ ...ellipse, score });
      }
    }
  }
  return seeds;
}

/** Moves one side of the ellipse at a time, for as long as its score rises. */
function refineEllipse(edges: EdgeField, start: ScoredEllipse): ScoredEllipse {
  const { centerX, centerY, radiusX, radiusY } = start;
  const neighbors = [-0.5, 0.5]
    .flatMap((shift) =>
      [-0.5, 0.5].flatMap((growth) => [
        { centerX: centerX + shift, centerY, radiusX: radiusX + growth, radiusY },
        { centerX, centerY: centerY + shift, radiusX, radiusY: radiusY + growth },
      ]),
    )
    .filter(hasPlausibleAspectRatio)
    .map((ellipse) => ({ ...ellipse, score: scoreEllipse(edges, ellipse) }));
  const best = maxBy(neighbors, (ellipse) => ellipse.score);
  return best !== undefined && best.score > start.score ? refineEllipse(edges, best) : start;
}

/** Returns about 1 when edges follow the whole outline, and about 0 on flat areas and on texture. */
function scoreEllipse(
  edges: EdgeField,
  { centerX, centerY, radiusX, radiusY }: Ellipse,
  directions = SAMPLE_DIRECTIONS,
): number {
  let alignmentSum = 0;
  let visibleCount = 0;
  for (const { cosine, sine } of directions) {
    const x = Math.floor(centerX + radiusX * cosine);
    const y = Math.floor(centerY + radiusY * sine);
    if (x < 0 || y < 0 || x >= edges.width || y >= edges.height) continue;
    alignmentSum += measureAlignment(edges, y * edges.width + x, radiusY * cosine, radiusX * sine);
    visibleCount += 1;
  }
  return alignmentSum / Math.max(visibleCount, MIN_VISIBLE_SHARE * directions.length);
}

function hasPlausibleAspectRatio({ radiusX, radiusY }: Ellipse): boolean {
  return radiusY >= MIN_ASPECT_RATIO * radiusX && radiusY <= MAX_ASPECT_RATIO * radiusX;
}

function enclosesFood(
  { centerX, centerY, radiusX, radiusY }: Ellipse,
  foodPoints: readonly Point[],
): boolean {
  const enclosedPoints = foodPoints.filter(
    ({ x, y }) => ((x - centerX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2 <= 1,
  );
  return enclosedPoints.length >= MIN_ENCLOSED_FOOD_SHARE * foodPoints.length;
}
