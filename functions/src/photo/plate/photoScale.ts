import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';

import { createEdgeField } from './edgeField';
import { findPlateRim, type Point } from './plateRim';
import type { RgbImage } from '../imageGuard';

const DINNER_PLATE_DIAMETER_CM = 25;
const SMALL_PLATE_DIAMETER_CM = 20;
const BOWL_DIAMETER_CM = 16;
// A dinner plate has a wide empty rim, so a fuller vessel is a smaller one.
const MAX_DINNER_PLATE_FILL_SHARE = 0.75;
// Without a visible rim the photo is usually a close-up of about 25 by 19 cm.
const ASSUMED_PHOTO_AREA_SQUARE_CM = 480;
const MAX_FOOD_POINT_COUNT = 100;

export interface FoodLayout {
  /** As shares of the photo's width and height. */
  points: readonly Point[];
  /** The food's share of the photo. */
  areaShare: number;
  largestClass: PlateClass;
}

export interface PhotoScale {
  /** The area of the table that the whole photo shows. */
  photoAreaSquareCm: number;
  /** Two opposite corners of the plate's bounding box, as shares of the photo. Null without a plate. */
  plateCorners: Point[] | null;
}

/** Measures the photo against its plate. A tilted camera shrinks plate and food alike, so tilt cancels. */
export async function measurePhotoScale(photo: RgbImage, food: FoodLayout): Promise<PhotoScale> {
  const edges = await createEdgeField(photo);
  const sampleInterval = Math.ceil(food.points.length / MAX_FOOD_POINT_COUNT);
  const points = food.points.filter((_, index) => index % sampleInterval === 0);
  const rim = findPlateRim(
    edges,
    points.map(({ x, y }) => ({ x: x * edges.width, y: y * edges.height })),
  );
  if (rim === null) return { photoAreaSquareCm: ASSUMED_PHOTO_AREA_SQUARE_CM, plateCorners: null };

  const plateCorners = [-1, 1].map((sign) => ({
    x: (rim.centerX + sign * rim.radiusX) / edges.width,
    y: (rim.centerY + sign * rim.radiusY) / edges.height,
  }));
  const plateShare = (Math.PI * rim.radiusX * rim.radiusY) / (edges.width * edges.height);
  const radiusCm = estimateDiameterCm(food.largestClass, food.areaShare / plateShare) / 2;
  return { photoAreaSquareCm: (Math.PI * radiusCm ** 2) / plateShare, plateCorners };
}

function estimateDiameterCm(largestClass: PlateClass, fillShare: number): number {
  if (largestClass === 'soup') return BOWL_DIAMETER_CM;
  return fillShare > MAX_DINNER_PLATE_FILL_SHARE ? SMALL_PLATE_DIAMETER_CM : DINNER_PLATE_DIAMETER_CM;
}
