import { range } from 'es-toolkit';

import type { Muscle } from '../exercise';
import type { Movement } from '../movement';
import { type Camera, createCamera, type Point, projectPoint } from './camera';
import { createLayers, type Layer } from './layers';
import { solveKeyframes } from './playback';
import type { Shape } from './shape';
import type { Skeleton } from './skeleton';
import { projectBoxCorners, resolveSegment } from './traceShapes';

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Everything about a picture that stays the same from frame to frame. */
export interface Scene {
  camera: Camera;
  layers: Layer[];
  bounds: Bounds;
  shadow: { cx: number; cy: number; rx: number; ry: number };
}

const MARGIN_CM = 5;
const SAMPLES_PER_SEGMENT = 3;
const SHADOW = { minWidth: 72, minHalfDepth: 3.5, depthRatio: 0.24 };

function projectExtremes(shape: Shape, skeleton: Skeleton, camera: Camera): Point[] {
  const segment = resolveSegment(shape, skeleton);
  if (shape.kind === 'box') {
    return projectBoxCorners(shape, segment, camera);
  }
  const radius = Math.max(shape.radius, shape.endRadius ?? 0);
  return [projectPoint(camera, segment.from), projectPoint(camera, segment.to)].flatMap(({ x, y }) => [
    { x: x - radius, y: y - radius },
    { x: x + radius, y: y + radius },
  ]);
}

function measureBounds(points: Point[]): Bounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.floor(Math.min(...xValues));
  const y = Math.floor(Math.min(...yValues));
  return { x, y, width: Math.ceil(Math.max(...xValues)) - x, height: Math.ceil(Math.max(...yValues)) - y };
}

function getCorners({ x, y, width, height }: Bounds, margin: number): Point[] {
  return [
    { x: x - margin, y: y - margin },
    { x: x + width + margin, y: y + height + margin },
  ];
}

/** Returns the bounds of an ellipse on the floor that reaches under the lowest point of `content`. */
function measureShadow(content: Bounds, camera: Camera): Bounds {
  const width = Math.max(SHADOW.minWidth, content.width + MARGIN_CM);
  const halfDepth = Math.max(SHADOW.minHalfDepth, width * camera.normal[1] * SHADOW.depthRatio);
  const bottom = Math.max(halfDepth, content.y + content.height + SHADOW.minHalfDepth);
  return { x: content.x + (content.width - width) / 2, y: -halfDepth, width, height: halfDepth + bottom };
}

function createScene(movement: Movement, muscles: readonly Muscle[], positions: number[]): Scene {
  const camera = createCamera(movement.view);
  const layers = createLayers(movement, muscles, camera);
  const shapes = layers.flatMap((layer) => layer.shapes);
  const content = measureBounds(
    positions.flatMap((position) => {
      const skeleton = solveKeyframes(movement.keyframes, position);
      return getCorners(
        measureBounds(shapes.flatMap((shape) => projectExtremes(shape, skeleton, camera))),
        0,
      );
    }),
  );
  const shadow = measureShadow(content, camera);
  const rx = shadow.width / 2;
  const ry = shadow.height / 2;
  const bounds = measureBounds([...getCorners(content, MARGIN_CM), ...getCorners(shadow, 1)]);
  return { camera, layers, bounds, shadow: { cx: shadow.x + rx, cy: shadow.y + ry, rx, ry } };
}

/** Creates a scene whose bounds contain the whole loop. */
export function createAnimatedScene(movement: Movement, muscles: readonly Muscle[]): Scene {
  const isClosedLoop = movement.playback === 'cycle' || movement.playback === 'steps';
  const segmentCount = movement.keyframes.length - (isClosedLoop ? 0 : 1);
  const positions = range(segmentCount * SAMPLES_PER_SEGMENT + 1).map((index) => index / SAMPLES_PER_SEGMENT);
  return createScene(movement, muscles, positions);
}

/** Creates a scene whose bounds fit the keyframe at `movement.stillIndex`. */
export function createStillScene(movement: Movement, muscles: readonly Muscle[]): Scene {
  return createScene(movement, muscles, [movement.stillIndex]);
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `${x} ${y} ${width} ${height}`;
}
