import { range } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

/** A round or rounded square plate, as it appears to a camera that is tilted but not rolled. */
export interface OutlineShape {
  radiusX: number;
  radiusY: number;
  /** How far the corners stand out from the mean radius, as a share of it. A round plate has 0. */
  squareness: number;
  /** The direction of one corner, in radians. */
  cornerAngle: number;
}

export interface Outline extends OutlineShape {
  centerX: number;
  centerY: number;
}

/** A point of an outline relative to its centre, with its normal in the form of an `EdgeField`. */
export interface OutlineSample extends Point {
  cosine: number;
  sine: number;
}

export const CORNER_COUNT = 4;

const SAMPLE_COUNT = 60;
const SAMPLE_DIRECTIONS = range(SAMPLE_COUNT).map((index) => {
  const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
  return { angle, x: Math.cos(angle), y: Math.sin(angle) };
});

export function sampleOutline({ radiusX, radiusY, squareness, cornerAngle }: OutlineShape): OutlineSample[] {
  return SAMPLE_DIRECTIONS.map(({ angle, x, y }) => {
    const phase = CORNER_COUNT * (angle - cornerAngle);
    const radius = 1 + squareness * Math.cos(phase);
    const radiusDerivative = -CORNER_COUNT * squareness * Math.sin(phase);
    const normalX = radiusY * (radius * x + radiusDerivative * y);
    const normalY = radiusX * (radius * y - radiusDerivative * x);
    const squaredLength = normalX * normalX + normalY * normalY;
    return {
      x: radiusX * radius * x,
      y: radiusY * radius * y,
      cosine: (normalX * normalX - normalY * normalY) / squaredLength,
      sine: (2 * normalX * normalY) / squaredLength,
    };
  });
}

export function scaleOutline(outline: Outline, scaleX: number, scaleY: number): Outline {
  return {
    ...outline,
    centerX: outline.centerX * scaleX,
    centerY: outline.centerY * scaleY,
    radiusX: outline.radiusX * scaleX,
    radiusY: outline.radiusY * scaleY,
  };
}

/** Corners add as much area as the sides between them lose. */
export function calculateOutlineArea({ radiusX, radiusY }: OutlineShape): number {
  return Math.PI * radiusX * radiusY;
}

/** Tests against the ellipse through the corners of `outline`. */
export function isInsideOutline(outline: Outline, { x, y }: Point): boolean {
  const offsetX = (x - outline.centerX) / outline.radiusX;
  const offsetY = (y - outline.centerY) / outline.radiusY;
  return offsetX * offsetX + offsetY * offsetY <= (1 + outline.squareness) ** 2;
}
