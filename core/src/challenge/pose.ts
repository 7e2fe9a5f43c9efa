import { mapValues } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface FrameSize {
  width: number;
  height: number;
}

/** A point in the frame's pixels, with `y` growing downwards. */
export interface Landmark extends Point {
  /** The probability that the point is inside the frame and not occluded. */
  visibility: number;
}

export const JOINTS = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;
export type Joint = (typeof JOINTS)[number];

export type BodySide = Record<Joint, Landmark>;

export interface Pose {
  nose: Landmark;
  left: BodySide;
  right: BodySide;
}

/** All that is kept of a camera frame. */
export interface PoseFrame extends FrameSize {
  /** Monotonic, with any origin. */
  timeMs: number;
  /** Null when the frame shows nobody. */
  pose: Pose | null;
}

export const MIN_VISIBILITY = 0.5;

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function listLandmarks({ nose, left, right }: Pose): Landmark[] {
  return [nose, ...JOINTS.flatMap((joint) => [left[joint], right[joint]])];
}

export function transformPose(
  { nose, left, right }: Pose,
  transform: (landmark: Landmark) => Partial<Landmark>,
): Pose {
  const mapLandmark = (landmark: Landmark): Landmark => ({ ...landmark, ...transform(landmark) });
  return {
    nose: mapLandmark(nose),
    left: mapValues(left, mapLandmark),
    right: mapValues(right, mapLandmark),
  };
}
