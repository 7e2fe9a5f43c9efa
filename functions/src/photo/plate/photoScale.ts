import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';
import { clamp } from 'es-toolkit';

import type { Color } from './color';
import { createEdgeField } from './edgeField';
import { calculateOutlineArea, type Outline, type Point, scaleOutline } from './plateOutline';
import { findPlateRim } from './plateRim';
import type { RgbImage } from '../imageGuard';

const DINNER_PLATE_WIDTH_CM = 25;
const SMALL_PLATE_WIDTH_CM = 20;
const BOWL_WIDTH_CM = 16;
// A dinner plate has a wide empty rim, so a fuller vessel is a smaller one.
const MAX_DINNER_PLATE_FILL_SHARE = 0.75;
// People shoot from similar distances, so a plate that fills little of the photo is likely a small one.
const TYPICAL_PLATE_SHARE = 0.58;
const PLATE_SHARE_EXPONENT = 0.6;
const MIN_SIZE_FACTOR = 0.65;
const MAX_SIZE_FACTOR = 1.15;
// Without a rim, the more of the photo the food fills, the closer the camera was.
const TABLE_VIEW_AREA_SQUARE_CM = 900;
const CLOSE_UP_AREA_SQUARE_CM = 350;
const MAX_FOOD_POINT_COUNT = 100;

export interface FoodLayout {
  /** As shares of the photo's width and height. */
  points: readonly Point[];
  /** The food's share of the photo. */
  areaShare: number;
  largestClass: PlateClass;
}

export interface PhotoScale {
  /** The area of the table that the whole photo shows, if the plate has the standard size. */
  photoAreaSquareCm: number;
  /** The plate's likely area over that of a standard one. */
  sizeFactor: number;
  /** As shares of the photo's width and height. Null without a plate. */
  rim: Outline | null;
}

/** Measures the photo against its plate. A tilted camera shrinks plate and food alike, so tilt cancels. */
export async function measurePhotoScale(
  photo: RgbImage,
  plateColor: Color,
  food: FoodLayout,
): Promise<PhotoScale> {
  const edges = await createEdgeField(photo, plateColor, food.points);
  const sampleInterval = Math.ceil(food.points.length / MAX_FOOD_POINT_COUNT);
  const points = food.points.filter((_, index) => index % sampleInterval === 0);
  const pixelRim = findPlateRim(
    edges,
    points.map(({ x, y }) => ({ x: x * edges.width, y: y * edges.height })),
  );
  if (pixelRim === null)
    return { photoAreaSquareCm: estimateAreaWithoutRim(food.areaShare), sizeFactor: 1, rim: null };

  const rim = scaleOutline(pixelRim, 1 / edges.width, 1 / edges.height);
  const plateShare = calculateOutlineArea(rim);
  const radiusCm = estimateWidthCm(food.largestClass, food.areaShare / plateShare) / 2;
  const sizeFactor = clamp(
    (plateShare / TYPICAL_PLATE_SHARE) ** PLATE_SHARE_EXPONENT,
    MIN_SIZE_FACTOR,
    MAX_SIZE_FACTOR,
  );
  return { photoAreaSquareCm: (Math.PI * radiusCm ** 2) / plateShare, sizeFactor, rim };
}

function estimateWidthCm(largestClass: PlateClass, fillShare: number): number {
  if (largestClass === 'soup') return BOWL_WIDTH_CM;
  return fillShare > MAX_DINNER_PLATE_FILL_SHARE ? SMALL_PLATE_WIDTH_CM : DINNER_PLATE_WIDTH_CM;
}

function estimateAreaWithoutRim(foodShare: number): number {
  return (1 - foodShare) * TABLE_VIEW_AREA_SQUARE_CM + foodShare * CLOSE_UP_AREA_SQUARE_CM;
}
