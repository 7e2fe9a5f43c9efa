import { clamp, medianBy, partition, range } from 'es-toolkit';

import { calculateColorSimilarity, type Color, getPixelColor } from './color';
import { findFoodRegions, isFoodCell } from './foodRegions';
import type { PlateCell } from './plateModel';
import type { Point } from './plateOutline';
import type { RgbImage } from '../imageGuard';
import { resizeImage } from '../resizeImage';

const IMAGE_SIDE_PIXELS = 160;
const CELL_PIXEL_OFFSETS = range(-2, 3);
/** Two cells, as a share of the photo. */
const SURROUNDING_DISTANCE = 0.06;
const MIN_BARE_COLOR_SIMILARITY = 0.6;
/** Even white rice and mashed potato vary by more than this within a cell. */
const MAX_BARE_BRIGHTNESS_RANGE = 8;
const WHITE: Color = { red: 255, green: 255, blue: 255 };

export interface PlateSurface {
  /** The photo, reduced so that noise is not taken for texture. */
  image: RgbImage;
  color: Color;
}

/** Takes the colour of the plate from the cells that lie beside the food. */
export async function measurePlateSurface(
  photo: RgbImage,
  cells: readonly PlateCell[],
): Promise<PlateSurface> {
  const image = await resizeImage(photo, IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS);
  const [foodCells, otherCells] = partition(cells, isFoodCell);
  const colors = otherCells
    .filter((cell) =>
      foodCells.some(({ x, y }) => (x - cell.x) ** 2 + (y - cell.y) ** 2 <= SURROUNDING_DISTANCE ** 2),
    )
    .map((cell) => sampleColor(image, cell, 0, 0));
  return { image, color: colors.length === 0 ? WHITE : calculateMedianColor(colors) };
}

/** Finds the foods among `cells`, without the bare plate that the model can take for soup or milk. */
export function findRegionsOnPlate(surface: PlateSurface, cells: readonly PlateCell[]): PlateCell[][] {
  return findFoodRegions(
    cells.map((cell) =>
      isFoodCell(cell) && isBarePlate(surface, cell) ? { ...cell, backgroundProbability: 1 } : cell,
    ),
  );
}

function isBarePlate({ image, color }: PlateSurface, point: Point): boolean {
  const brightnesses = CELL_PIXEL_OFFSETS.flatMap((offsetY) =>
    CELL_PIXEL_OFFSETS.map((offsetX) => sampleColor(image, point, offsetX, offsetY).green),
  );
  return (
    Math.max(...brightnesses) - Math.min(...brightnesses) <= MAX_BARE_BRIGHTNESS_RANGE &&
    calculateColorSimilarity(sampleColor(image, point, 0, 0), color) >= MIN_BARE_COLOR_SIMILARITY
  );
}

/** `point` is a share of `image`, and the offsets are pixels. */
function sampleColor(image: RgbImage, point: Point, offsetX: number, offsetY: number): Color {
  return getPixelColor(
    image,
    clamp(Math.floor(point.x * image.width) + offsetX, 0, image.width - 1),
    clamp(Math.floor(point.y * image.height) + offsetY, 0, image.height - 1),
  );
}

function calculateMedianColor(colors: readonly Color[]): Color {
  return {
    red: medianBy(colors, (color) => color.red),
    green: medianBy(colors, (color) => color.green),
    blue: medianBy(colors, (color) => color.blue),
  };
}
