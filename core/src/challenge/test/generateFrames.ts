import { range } from 'es-toolkit';

import { generatePose } from './generatePose';
import type { Movement } from '../challenge';
import { type Pose, type PoseFrame, transformPose } from '../pose';
import { TRACKING_FRAME_SIZE } from '../poseTracker';

export const FRAME_INTERVAL_MS = 50;

interface RepOptions {
  repDurationMs?: number;
  minDepth?: number;
  maxDepth?: number;
}

/** Returns one pose a frame. */
export function generateReps(
  movement: Movement,
  repCount: number,
  { repDurationMs = 1500, minDepth = 0, maxDepth = 1 }: RepOptions = {},
): Pose[] {
  return range(0, repCount * repDurationMs, FRAME_INTERVAL_MS).map((timeMs) => {
    const wave = Math.sin((Math.PI * timeMs) / repDurationMs) ** 2;
    return generatePose(movement, minDepth + (maxDepth - minDepth) * wave);
  });
}

export function holdPose<Value extends Pose | null>(pose: Value, durationMs: number): Value[] {
  return range(0, durationMs, FRAME_INTERVAL_MS).map(() => pose);
}

/** Moves every landmark by up to `maxOffset` pixels on each axis, the same way on every run. */
export function addJitter(poses: Pose[], maxOffset: number): Pose[] {
  let seed = 1;
  function generateOffset(): number {
    // The Park–Miller generator.
    seed = (seed * 48271) % 2147483647;
    return maxOffset * ((2 * seed) / 2147483647 - 1);
  }
  return poses.map((pose) =>
    transformPose(pose, ({ x, y }) => ({ x: x + generateOffset(), y: y + generateOffset() })),
  );
}

export function createFrames(poses: (Pose | null)[], startTimeMs = 0): PoseFrame[] {
  return poses.map((pose, index) => ({
    ...TRACKING_FRAME_SIZE,
    timeMs: startTimeMs + index * FRAME_INTERVAL_MS,
    pose,
  }));
}
