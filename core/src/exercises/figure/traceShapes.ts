import { type Camera, type Point, projectPoint } from './camera';
import { resolveAnchor, type Shape } from './shape';
import type { Skeleton } from './skeleton';
import { traceCapsule, traceCircle, traceConvexHull, traceCylinder } from './svgPath';
import {
  addScaled,
  clampToUnit,
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  interpolateVector,
  normalizeVector,
  toWorldDirection,
  type Vector,
} from './vector';

interface Segment {
  from: Vector;
  to: Vector;
}

const EMPTY_PATH = 'M0 0';
const X_AXIS: Vector = [1, 0, 0];
const Z_AXIS: Vector = [0, 0, 1];
const CHAIN_LINK_CM = 5;
const MIN_END_FACE_RADIUS_CM = 0.8;
const WAVE = { segmentCount: 20, amplitudeCm: 16, totalRadians: 13, radiansPerCm: 0.08 };
/** A patch shrinks to nothing over `fadeRange` as its normal's cosine to the viewer nears `hiddenCosine`. */
const PATCH = { hiddenCosine: -0.6, fadeRange: 0.12 };

export function resolveSegment(shape: Shape, skeleton: Skeleton): Segment {
  'worklet';
  const from = resolveAnchor(skeleton, shape.from);
  const to = resolveAnchor(skeleton, shape.to);
  if (shape.offsetX) {
    return { from: addScaled(from, X_AXIS, shape.offsetX), to: addScaled(to, X_AXIS, shape.offsetX) };
  }
  if (!shape.span) {
    return { from, to };
  }
  const direction = getDirection(from, to);
  return { from: addScaled(to, direction, shape.span[0]), to: addScaled(to, direction, shape.span[1]) };
}

export function projectBoxCorners(shape: Shape, segment: Segment, camera: Camera): Point[] {
  'worklet';
  const normal = normalizeVector(getCrossProduct(Z_AXIS, getDirection(segment.from, segment.to)));
  const halfWidth = shape.halfWidth ?? shape.radius;
  return [segment.from, segment.to]
    .flatMap((end) => [addScaled(end, normal, shape.radius), addScaled(end, normal, -shape.radius)])
    .flatMap((edge) => [addScaled(edge, Z_AXIS, halfWidth), addScaled(edge, Z_AXIS, -halfWidth)])
    .map((corner) => projectPoint(camera, corner));
}

function traceChain(segment: Segment, radius: number, camera: Camera): string {
  'worklet';
  const direction = getDirection(segment.from, segment.to);
  const length = getDistance(segment.from, segment.to);
  let path = '';
  for (let offset = 0; offset <= length; offset += CHAIN_LINK_CM) {
    path += traceCircle(projectPoint(camera, addScaled(segment.from, direction, offset)), radius);
  }
  return path;
}

/** Traces a rope whose phase follows the height of its first end. */
function traceWave(segment: Segment, radius: number, camera: Camera): string {
  'worklet';
  let path = '';
  let previous = projectPoint(camera, segment.from);
  for (let index = 1; index <= WAVE.segmentCount; index += 1) {
    const ratio = index / WAVE.segmentCount;
    const phase = ratio * WAVE.totalRadians + segment.from[1] * WAVE.radiansPerCm;
    const height = WAVE.amplitudeCm * Math.sin(Math.PI * ratio) * Math.sin(phase);
    const point = projectPoint(
      camera,
      addScaled(interpolateVector(segment.from, segment.to, ratio), [0, 1, 0], height),
    );
    path += traceCapsule(previous, radius, point, radius);
    previous = point;
  }
  return path;
}

function getPatchScale(shape: Shape, skeleton: Skeleton, camera: Camera): number {
  'worklet';
  if (!shape.normal || !('joint' in shape.from)) {
    return 1;
  }
  const normal = normalizeVector(toWorldDirection(skeleton[shape.from.joint], shape.normal));
  return clampToUnit((getDotProduct(normal, camera.normal) - PATCH.hiddenCosine) / PATCH.fadeRange);
}

function traceShape(shape: Shape, skeleton: Skeleton, camera: Camera): string {
  'worklet';
  const segment = resolveSegment(shape, skeleton);
  const from = projectPoint(camera, segment.from);
  const to = projectPoint(camera, segment.to);
  switch (shape.kind) {
    case 'capsule': {
      const scale = getPatchScale(shape, skeleton, camera);
      return scale === 0
        ? EMPTY_PATH
        : traceCapsule(from, shape.radius * scale, to, (shape.endRadius ?? shape.radius) * scale);
    }
    case 'cylinder': {
      const cosine = Math.abs(getDotProduct(getDirection(segment.from, segment.to), camera.normal));
      return traceCylinder(from, to, shape.radius, Math.max(MIN_END_FACE_RADIUS_CM, shape.radius * cosine));
    }
    case 'box':
      return traceConvexHull(projectBoxCorners(shape, segment, camera));
    case 'chain':
      return traceChain(segment, shape.radius, camera);
    case 'wave':
      return traceWave(segment, shape.radius, camera);
  }
}

/** Returns SVG path data for the silhouette of `shapes`. */
export function traceShapes(shapes: readonly Shape[], skeleton: Skeleton, camera: Camera): string {
  'worklet';
  return shapes.map((shape) => traceShape(shape, skeleton, camera)).join('');
}
