// Every outline here winds the same way, so outlines in one path fill as a union under the nonzero rule.
import type { Point } from './camera';

function formatPair(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function formatPolar(center: Point, radius: number, angle: number): string {
  'worklet';
  return formatPair(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
}

/** Uses two SVG arcs, because the centre of one arc near 180° is unstable under rounding. */
function traceArc(center: Point, radius: number, startAngle: number, endAngle: number): string {
  'worklet';
  const command = `A${formatPair(radius, radius)} 0 0 1 `;
  const midpoint = formatPolar(center, radius, (startAngle + endAngle) / 2);
  return command + midpoint + command + formatPolar(center, radius, endAngle);
}

export function traceCircle(center: Point, radius: number): string {
  'worklet';
  const arcs = traceArc(center, radius, 0, Math.PI) + traceArc(center, radius, Math.PI, 2 * Math.PI);
  return `M${formatPolar(center, radius, 0)}${arcs}Z`;
}

/** Traces the convex hull of two circles. */
export function traceCapsule(from: Point, fromRadius: number, to: Point, toRadius: number): string {
  'worklet';
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length <= Math.abs(fromRadius - toRadius) + 0.1) {
    return fromRadius > toRadius ? traceCircle(from, fromRadius) : traceCircle(to, toRadius);
  }
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const spread = Math.acos((fromRadius - toRadius) / length);
  return (
    `M${formatPolar(from, fromRadius, heading + spread)}` +
    traceArc(from, fromRadius, heading + spread, heading - spread + 2 * Math.PI) +
    `L${formatPolar(to, toRadius, heading - spread)}` +
    `${traceArc(to, toRadius, heading - spread, heading + spread)}Z`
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
