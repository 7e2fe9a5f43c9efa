// Every outline here winds the same way, so outlines in one path fill as a union under the nonzero rule.
import type { Point } from './camera';

/** Writes hundredths with an exponent, because an integer converts to text faster than a fraction. */
function formatPair(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100)}e-2 ${Math.round(y * 100)}e-2`;
}

function formatPolar(center: Point, radius: number, angle: number): string {
  'worklet';
  return formatPair(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
}

export function traceCircle({ x, y }: Point, radius: number): string {
  'worklet';
  const arc = `A${formatPair(radius, radius)} 0 0 1 `;
  const start = formatPair(x + radius, y);
  return `M${start}${arc}${formatPair(x - radius, y)}${arc}${start}Z`;
}

/** Traces the convex hull of two circles. */
export function traceCapsule(from: Point, fromRadius: number, to: Point, toRadius: number): string {
  'worklet';
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length <= Math.abs(fromRadius - toRadius) + 0.1) {
    return fromRadius > toRadius ? traceCircle(from, fromRadius) : traceCircle(to, toRadius);
  }
  const axisX = (to.x - from.x) / length;
  const axisY = (to.y - from.y) / length;
  // Both circles touch a tangent where the axis, rotated by this angle to either side, meets them.
  const cosine = (fromRadius - toRadius) / length;
  const sine = Math.sqrt(1 - cosine * cosine);
  const rightX = axisX * cosine - axisY * sine;
  const rightY = axisY * cosine + axisX * sine;
  const leftX = axisX * cosine + axisY * sine;
  const leftY = axisY * cosine - axisX * sine;
  // Each cap is two arcs, because the centre of one arc near 180° is unstable under rounding.
  const fromArc = `A${formatPair(fromRadius, fromRadius)} 0 0 1 `;
  const toArc = `A${formatPair(toRadius, toRadius)} 0 0 1 `;
  return (
    `M${formatPair(from.x + rightX * fromRadius, from.y + rightY * fromRadius)}` +
    `${fromArc}${formatPair(from.x - axisX * fromRadius, from.y - axisY * fromRadius)}` +
    `${fromArc}${formatPair(from.x + leftX * fromRadius, from.y + leftY * fromRadius)}` +
    `L${formatPair(to.x + leftX * toRadius, to.y + leftY * toRadius)}` +
    `${toArc}${formatPair(to.x + axisX * toRadius, to.y + axisY * toRadius)}` +
    `${toArc}${formatPair(to.x + rightX * toRadius, to.y + rightY * toRadius)}Z`
  );
}

/** Traces a cylinder whose end faces are foreshortened to `minorRadius` along its axis. */
export function traceCylinder(from: Point, to: Point, radius: number, minorRadius: number): string {
  'worklet';
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const quarterTurn = Math.PI / 2;
  const arc = `A${formatPair(minorRadius, radius)} ${((heading * 180) / Math.PI).toFixed(1)} 0 1 `;
  return (
    `M${formatPolar(from, radius, heading + quarterTurn)}` +
    `${arc}${formatPolar(from, minorRadius, heading + Math.PI)}` +
    `${arc}${formatPolar(from, radius, heading - quarterTurn)}` +
    `L${formatPolar(to, radius, heading - quarterTurn)}` +
    `${arc}${formatPolar(to, minorRadius, heading)}` +
    `${arc}${formatPolar(to, radius, heading + quarterTurn)}Z`
  );
}

/** One pass of Andrew's monotone chain over `sortedPoints`, without its last point. */
function findHalfHull(sortedPoints: Point[]): Point[] {
  'worklet';
  const hull: Point[] = [];
  const isConcave = (next: Point): boolean => {
    const a = hull[hull.length - 2];
    const b = hull[hull.length - 1];
    return !!a && !!b && (b.x - a.x) * (next.y - a.y) <= (b.y - a.y) * (next.x - a.x);
  };
  for (const point of sortedPoints) {
    while (isConcave(point)) {
      hull.pop();
    }
    hull.push(point);
  }
  return hull.slice(0, -1);
}

export function traceConvexHull(points: Point[]): string {
  'worklet';
  const sortedPoints = points.slice().sort((a, b) => a.x - b.x || a.y - b.y);
  const hull = findHalfHull(sortedPoints).concat(findHalfHull(sortedPoints.reverse()));
  return `M${hull.map((point) => formatPair(point.x, point.y)).join('L')}Z`;
}
