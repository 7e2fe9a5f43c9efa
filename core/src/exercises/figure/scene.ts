import { range } from 'es-toolkit';

import type { Muscle } from '../exercise';
import type { Movement } from '../movement';
import { type Camera, createCamera, type Point, projectPoint } from './camera';
import { createLayers, type Layer } from './layers';
import { solveKeyframes } from './playback';
import type { Skeleton } from './skeleton';
import { projectBoxCorners, resolveSegment, traceShapes } from './traceShapes';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Everything about a picture that stays the same from frame to frame. */
export interface Scene {
  camera: Camera;
  layers: Layer[];
  bounds: Bounds;
  shadow: { cx: number; cy: number; rx: number; ry: number };
}

/** A still picture as SVG attributes, without its colours. */
export interface TracedFigure {
  viewBox: string;
  shadow: Scene['shadow'];
  paths: { material: Layer['material']; pathData: string }[];
}

const MARGIN_CM = 5;
const SAMPLES_PER_SEGMENT = 3;
const SHADOW = { minWidth: 72, minHalfDepth: 3.5, depthRatio: 0.24 };

function expandBounds(bounds: Bounds, { x, y }: Point, radius: number): void {
  bounds.left = Math.min(bounds.left, x - radius);
  bounds.top = Math.min(bounds.top, y - radius);
  bounds.right = Math.max(bounds.right, x + radius);
  bounds.bottom = Math.max(bounds.bottom, y + radius);
}

function measureContent(layers: Layer[], skeletons: Skeleton[], camera: Camera): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  const shapes = layers.flatMap((layer) => (layer.material === 'outline' ? [] : layer.shapes));
  for (const skeleton of skeletons) {
    for (const shape of shapes) {
      const segment = resolveSegment(shape, skeleton);
      if (shape.kind === 'box') {
        projectBoxCorners(shape, segment, camera).forEach((corner) => expandBounds(bounds, corner, 0));
      } else {
        expandBounds(bounds, projectPoint(camera, segment.from), shape.radius);
        expandBounds(bounds, projectPoint(camera, segment.to), shape.endRadius ?? shape.radius);
      }
    }
  }
  return bounds;
}

/** Returns an ellipse on the floor that reaches under the lowest point of `content`. */
function createShadow(content: Bounds, camera: Camera): Scene['shadow'] {
  const width = Math.max(SHADOW.minWidth, content.right - content.left + MARGIN_CM);
  const top = -Math.max(SHADOW.minHalfDepth, width * camera.normal[1] * SHADOW.depthRatio);
  const bottom = Math.max(-top, content.bottom + SHADOW.minHalfDepth);
  return {
    cx: (content.left + content.right) / 2,
    cy: (top + bottom) / 2,
    rx: width / 2,
    ry: (bottom - top) / 2,
  };
}

function createScene(movement: Movement, muscles: readonly Muscle[], skeletons: Skeleton[]): Scene {
  const camera = createCamera(movement.view);
  const layers = createLayers(movement, muscles, camera);
  const content = measureContent(layers, skeletons, camera);
  const shadow = createShadow(content, camera);
  const halfWidth = shadow.rx + MARGIN_CM / 2;
  const bounds = {
    left: shadow.cx - halfWidth,
    top: Math.min(content.top - MARGIN_CM, shadow.cy - shadow.ry),
    right: shadow.cx + halfWidth,
    bottom: shadow.cy + shadow.ry,
  };
  return { camera, layers, bounds, shadow };
}

/** Creates a scene whose bounds contain the whole loop. */
export function createAnimatedScene(movement: Movement, muscles: readonly Muscle[]): Scene {
  const isClosedLoop = movement.playback === 'cycle' || movement.playback === 'steps';
  const segmentCount = movement.keyframes.length - (isClosedLoop ? 0 : 1);
  const positions = range(segmentCount * SAMPLES_PER_SEGMENT + 1).map((index) => index / SAMPLES_PER_SEGMENT);
  return createScene(
    movement,
    muscles,
    positions.map((position) => solveKeyframes(movement.keyframes, position)),
  );
}

/** Creates a scene whose bounds fit the keyframe at `movement.stillIndex`. */
export function createStillScene(movement: Movement, muscles: readonly Muscle[]): Scene {
  return createScene(movement, muscles, [solveKeyframes(movement.keyframes, movement.stillIndex)]);
}

export function traceStillFigure(movement: Movement, muscles: readonly Muscle[]): TracedFigure {
  const { camera, layers, bounds, shadow } = createStillScene(movement, muscles);
  const skeleton = solveKeyframes(movement.keyframes, movement.stillIndex);
  const paths = layers.map(({ material, shapes }) => ({
    material,
    pathData: traceShapes(shapes, skeleton, camera),
  }));
  return { viewBox: formatViewBox(bounds), shadow, paths };
}

export function formatViewBox({ left, top, right, bottom }: Bounds): string {
  return [left, top, right - left, bottom - top].map((value) => value.toFixed(1)).join(' ');
}
