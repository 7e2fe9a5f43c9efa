import { getCrossProduct, getDotProduct, rotateTowards, type Vector } from './vector';

/** Degrees. Azimuth 0 looks at the right side of a standing figure and 90 at its face. */
const VIEW_ANGLES = {
  side: { azimuth: 0, elevation: 0 },
  diagonal: { azimuth: 36, elevation: 10 },
  frontDiagonal: { azimuth: 64, elevation: 10 },
  front: { azimuth: 90, elevation: 4 },
  backDiagonal: { azimuth: -50, elevation: 10 },
  back: { azimuth: -90, elevation: 4 },
  elevated: { azimuth: 36, elevation: 28 },
  overhead: { azimuth: 0, elevation: 58 },
} as const;

export type View = keyof typeof VIEW_ANGLES;

/** An orthographic camera. */
export interface Camera {
  right: Vector;
  up: Vector;
  /** Points from the scene to the viewer. */
  normal: Vector;
}

/** SVG coordinates: y grows downwards. */
export interface Point {
  x: number;
  y: number;
}

export function createCamera(view: View): Camera {
  const { azimuth, elevation } = VIEW_ANGLES[view];
  const right = rotateTowards([1, 0, 0], [0, 0, -1], azimuth);
  const normal = rotateTowards(rotateTowards([0, 0, 1], [1, 0, 0], azimuth), [0, 1, 0], elevation);
  return { right, up: getCrossProduct(normal, right), normal };
}

export function projectPoint(camera: Camera, point: Vector): Point {
  'worklet';
  return { x: getDotProduct(point, camera.right), y: -getDotProduct(point, camera.up) };
}
