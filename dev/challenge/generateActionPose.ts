import type { Movement } from '@dayring/core/challenge/challenge';
import { type Pose, transformPose } from '@dayring/core/challenge/pose';
import { TRACKING_FRAME_SIZE } from '@dayring/core/challenge/poseTracker';
import { generatePose } from '@dayring/core/challenge/test/generatePose';

/** What the generated body does. */
export type BodyAction = 'absent' | 'tooClose' | 'rest' | 'fullReps' | 'halfReps';

export const REP_DURATION_MS = 1500;

const MAX_DEPTHS = { rest: 0, fullReps: 1, halfReps: 0.55 };
const CLOSE_UP_SCALE = 1.7;

export function generateActionPose(movement: Movement, action: BodyAction, elapsedMs: number): Pose | null {
  if (action === 'absent') return null;
  if (action === 'tooClose') {
    const { width, height } = TRACKING_FRAME_SIZE;
    return transformPose(generatePose(movement, 0), ({ x, y }) => ({
      x: width / 2 + (x - width / 2) * CLOSE_UP_SCALE,
      y: height / 3 + (y - height / 3) * CLOSE_UP_SCALE,
    }));
  }
  return generatePose(movement, MAX_DEPTHS[action] * Math.sin((Math.PI * elapsedMs) / REP_DURATION_MS) ** 2);
}
