import { mapValues } from 'es-toolkit';

import type { Movement } from '../challenge';
import type { BodySide, Landmark, Point, Pose } from '../pose';

// In the pixels of a 360 × 480 frame.
const CENTER_X = 180;
const FLOOR_Y = 410;
const LEG_SEGMENT = 78;
const ARM_SEGMENT = 50;
const TORSO = 94;
const NECK = 34;

/** Returns the end of a segment. `degrees` are clockwise from straight up. */
function extendSegment(start: Point, length: number, degrees: number): Landmark {
  const radians = (degrees * Math.PI) / 180;
  return { x: start.x + length * Math.sin(radians), y: start.y - length * Math.cos(radians), visibility: 1 };
}

function createSideView(left: BodySide, neckDegrees: number, farSideOffset: Point): Pose {
  const right = mapValues(left, ({ x, y }) => ({
    x: x + farSideOffset.x,
    y: y + farSideOffset.y,
    visibility: 0.8,
  }));
  const neck = { x: left.shoulder.x + farSideOffset.x / 2, y: left.shoulder.y + farSideOffset.y / 2 };
  return { nose: extendSegment(neck, NECK, neckDegrees), left, right };
}

function generateSquat(depth: number): Pose {
  const ankle = { x: CENTER_X - 17, y: FLOOR_Y, visibility: 1 };
  const knee = extendSegment(ankle, LEG_SEGMENT, 30 * depth);
  const hip = extendSegment(knee, LEG_SEGMENT, -90 * depth);
  const shoulder = extendSegment(hip, TORSO, 35 * depth);
  const elbow = extendSegment(shoulder, ARM_SEGMENT, 170 - 75 * depth);
  const wrist = extendSegment(elbow, ARM_SEGMENT, 155 - 80 * depth);
  return createSideView({ shoulder, elbow, wrist, hip, knee, ankle }, 20 * depth, { x: 34, y: -6 });
}

function generatePushUp(depth: number): Pose {
  const wrist = { x: 268, y: FLOOR_Y - 60, visibility: 1 };
  const elbow = extendSegment(wrist, ARM_SEGMENT, -35 * depth);
  const shoulder = extendSegment(elbow, ARM_SEGMENT, 90 * depth);
  const slopeRadians = Math.asin((wrist.y - shoulder.y) / (TORSO + 2 * LEG_SEGMENT));
  const bodyDegrees = 270 - (slopeRadians * 180) / Math.PI;
  const hip = extendSegment(shoulder, TORSO, bodyDegrees);
  const knee = extendSegment(hip, LEG_SEGMENT, bodyDegrees);
  const ankle = extendSegment(knee, LEG_SEGMENT, bodyDegrees);
  return createSideView({ shoulder, elbow, wrist, hip, knee, ankle }, bodyDegrees - 180, { x: 10, y: -14 });
}

function generateJumpingJack(depth: number): Pose {
  const legDegrees = -2 + 22 * depth;
  const hipY = FLOOR_Y - 2 * LEG_SEGMENT * Math.cos((legDegrees * Math.PI) / 180);

  function createSide(direction: number): BodySide {
    const hip = { x: CENTER_X + 18 * direction, y: hipY, visibility: 1 };
    const shoulder = { x: CENTER_X + 32 * direction, y: hipY - TORSO, visibility: 1 };
    const knee = extendSegment(hip, LEG_SEGMENT, direction * (180 - legDegrees));
    const ankle = extendSegment(knee, LEG_SEGMENT, direction * (180 - legDegrees));
    const elbow = extendSegment(shoulder, ARM_SEGMENT, direction * (170 - 145 * depth));
    const wrist = extendSegment(elbow, ARM_SEGMENT, direction * (172 - 180 * depth));
    return { shoulder, elbow, wrist, hip, knee, ankle };
  }

  return {
    nose: { x: CENTER_X, y: hipY - TORSO - NECK, visibility: 1 },
    left: createSide(1),
    right: createSide(-1),
  };
}

const POSE_GENERATORS = { squat: generateSquat, pushUp: generatePushUp, jumpingJack: generateJumpingJack };

/** `depth` is 0 in the starting position and 1 at the far point of a textbook rep. */
export function generatePose(movement: Movement, depth: number): Pose {
  return POSE_GENERATORS[movement](depth);
}
