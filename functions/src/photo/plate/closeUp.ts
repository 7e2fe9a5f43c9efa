import { clamp } from 'es-toolkit';
import sharp from 'sharp';

import type { PlateCell, PlateModel } from './plateModel';
import type { Outline, Point } from './plateOutline';
import { findRegionsOnPlate, type PlateSurface } from './plateSurface';
import type { RgbImage } from '../imageGuard';

const MAX_CLOSE_UP_AREA_SHARE = 0.7;
// On each side, as a share of the extent of the food.
const MARGIN_RATIO = 0.15;
// A smaller crop would lose the plate, and with it the sense of how large the food is.
const MIN_PLATE_EXTENT_SHARE = 0.6;

export interface FoodView {
  /** Cell positions are shares of the whole photo. */
  regions: PlateCell[][];
  /** One cell's share of the whole photo. */
  cellAreaShare: number;
}

/**
 * Segments a crop around the food, because the model was trained on close-ups and misreads a distant
 * plate. Returns null when the photo is a close-up already, or the crop shows no food.
 */
export async function segmentCloseUp(
  model: PlateModel,
  photo: RgbImage,
  surface: PlateSurface,
  foodPoints: readonly Point[],
  rim: Outline,
): Promise<FoodView | null> {
  const [left, width] = calculateCropSpan(foodPoints, 2 * rim.radiusX, 'x', photo.width);
  const [top, height] = calculateCropSpan(foodPoints, 2 * rim.radiusY, 'y', photo.height);
  const areaShare = (width * height) / (photo.width * photo.height);
  if (areaShare > MAX_CLOSE_UP_AREA_SHARE) return null;

  const pixels = await sharp(photo.pixels, { raw: { width: photo.width, height: photo.height, channels: 3 } })
    .extract({ left, top, width, height })
    .raw()
    .toBuffer();
  const { cells } = await model.segmentPhoto({ pixels, width, height });
  const regions = findRegionsOnPlate(
    surface,
    cells.map((cell) => ({
      ...cell,
      x: (left + cell.x * width) / photo.width,
      y: (top + cell.y * height) / photo.height,
    })),
  );
  return regions.length === 0 ? null : { regions, cellAreaShare: areaShare / cells.length };
}

function calculateCropSpan(
  foodPoints: readonly Point[],
  plateExtent: number,
  axis: keyof Point,
  pixelCount: number,
): [start: number, length: number] {
  const food = measureSpan(foodPoints, axis);
  const share = Math.max(food.extent * (1 + 2 * MARGIN_RATIO), MIN_PLATE_EXTENT_SHARE * plateExtent);
  const length = Math.min(Math.ceil(share * pixelCount), pixelCount);
  return [clamp(Math.round(food.center * pixelCount - length / 2), 0, pixelCount - length), length];
}

function measureSpan(points: readonly Point[], axis: keyof Point): { center: number; extent: number } {
  const values = points.map((point) => point[axis]);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, extent: max - min };
}
