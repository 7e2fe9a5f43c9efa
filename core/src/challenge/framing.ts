import type { Movement } from './challenge';
import { listLandmarks, type PoseFrame } from './pose';
import { measureProgress } from './repProgress';

export type Framing = 'noBody' | 'tooClose' | 'offCenter' | 'tooFar' | 'wrongPosture' | 'good';

/** Of the frame's width. A smaller body has too few pixels for steady landmarks. */
const MIN_BODY_SIZE_RATIO = 0.35;

function calculateExtent(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Returns what the user should correct first, or "good". */
export function assessFraming(movement: Movement, { pose, width, height }: PoseFrame): Framing {
  if (pose === null) return 'noBody';
  const landmarks = listLandmarks(pose);
  const bodyWidth = calculateExtent(landmarks.map(({ x }) => x));
  const bodyHeight = calculateExtent(landmarks.map(({ y }) => y));

  if (bodyWidth > width || landmarks.some(({ y }) => y < 0 || y > height)) return 'tooClose';
  if (landmarks.some(({ x }) => x < 0 || x > width)) return 'offCenter';
  if (Math.max(bodyWidth, bodyHeight) < MIN_BODY_SIZE_RATIO * width) return 'tooFar';
  return measureProgress(movement, pose) === null ? 'wrongPosture' : 'good';
}
