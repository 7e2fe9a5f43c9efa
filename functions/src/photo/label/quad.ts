interface Point {
  x: number;
  y: number;
}

/** The corners of a text box, clockwise from its top left. */
export type Quad = [Point, Point, Point, Point];

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getQuadCenter([topLeft, , bottomRight]: Quad): Point {
  return interpolatePoint(topLeft, bottomRight, 0.5);
}

export function getQuadWidth([topLeft, topRight]: Quad): number {
  return Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
}

export function getQuadHeight([topLeft, , , bottomLeft]: Quad): number {
  return Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
}

export function getAspectRatio(quad: Quad): number {
  return getQuadWidth(quad) / getQuadHeight(quad);
}

/** Returns the clockwise angle of the top edge, in radians. */
export function getQuadAngle([topLeft, topRight]: Quad): number {
  return Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
}

/** Returns the same box with its right edge as the top edge. */
export function rotateQuadCorners([topLeft, topRight, bottomRight, bottomLeft]: Quad): Quad {
  return [topRight, bottomRight, bottomLeft, topLeft];
}

/** Moves the left and right edges outwards by `paddingRatio` times the height. */
export function padQuad(quad: Quad, paddingRatio: number): Quad {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const fraction = 1 + paddingRatio / getAspectRatio(quad);
  return [
    interpolatePoint(topRight, topLeft, fraction),
    interpolatePoint(topLeft, topRight, fraction),
    interpolatePoint(bottomLeft, bottomRight, fraction),
    interpolatePoint(bottomRight, bottomLeft, fraction),
  ];
}
