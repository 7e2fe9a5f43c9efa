import { clamp, meanBy } from 'es-toolkit';

import type { Movement } from './challenge';
import { type BodySide, calculateDistance, type Joint, MIN_VISIBILITY, type Point, type Pose } from './pose';

/**
 * How far a rep has gone: 0 or less in the starting position, and 1 or more at full range. The two
 * values differ when several body parts must move, as the arms and the legs of a jumping jack do.
 */
export interface RepProgress {
  min: number;
  max: number;
}

interface MotionRange {
  start: number;
  full: number;
}

const LEG_JOINTS: Joint[] = ['hip', 'knee', 'ankle'];
const ARM_JOINTS: Joint[] = ['shoulder', 'elbow', 'wrist'];

/** A thigh or an upper arm goes from vertical (90°) to level (0°). The margins allow for perspective. */
const INCLINATION_DEGREES: MotionRange = { start: 55, full: 25 };
/** A hand goes from the lowest third of its 180° arc around the shoulder to the highest third. */
const ARM_ELEVATION_DEGREES: MotionRange = { start: 60, full: 120 };
/** The feet go from inside the shoulders to outside them. */
const STANCE_TO_SHOULDER_RATIO: MotionRange = { start: 1, full: 1.25 };
/** In lengths of an arm segment, the hips are 2 below the shoulders when standing and under 1 in a plank. */
const MAX_PLANK_DROP_RATIO = 1.5;

function normalizeToRange(value: number, { start, full }: MotionRange): number {
  return (value - start) / (full - start);
}

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function calculateVisibility(side: BodySide, joints: Joint[]): number {
  return meanBy(joints, (joint) => side[joint].visibility);
}

/**
 * Returns the angle of a limb's upper segment to the floor. It uses the segment's height, which looks
 * the same from the front and the side, over the length of the lower segment, which is about equal
 * to its own and stays nearly upright.
 */
function calculateInclinationDegrees(root: Point, middle: Point, end: Point): number {
  return toDegrees(Math.asin(clamp((middle.y - root.y) / calculateDistance(middle, end), -1, 1)));
}

function measureSquat({ left, right }: Pose): number[] {
  const sides = [left, right].filter((side) => calculateVisibility(side, LEG_JOINTS) >= MIN_VISIBILITY);
  const isUpright = sides.some(
    ({ shoulder, hip, knee, ankle }) =>
      shoulder.y < hip.y && ankle.y - knee.y > calculateDistance(knee, ankle) / 2,
  );
  if (!isUpright) return [];
  // The straighter leg decides, so that lifting one knee is not a squat.
  const inclination = Math.max(
    ...sides.map(({ hip, knee, ankle }) => calculateInclinationDegrees(hip, knee, ankle)),
  );
  return [normalizeToRange(inclination, INCLINATION_DEGREES)];
}

function measurePushUp({ left, right }: Pose): number[] {
  const side = calculateVisibility(left, ARM_JOINTS) >= calculateVisibility(right, ARM_JOINTS) ? left : right;
  if (calculateVisibility(side, ARM_JOINTS) < MIN_VISIBILITY) return [];

  const { shoulder, elbow, wrist, hip, ankle } = side;
  const maxDrop =
    MAX_PLANK_DROP_RATIO * Math.max(calculateDistance(shoulder, elbow), calculateDistance(elbow, wrist));
  const isTorsoLevel = hip.y - shoulder.y < maxDrop;
  const areHandsOnFloor = ankle.y - wrist.y < maxDrop;
  if (!isTorsoLevel || !areHandsOnFloor) return [];
  return [normalizeToRange(calculateInclinationDegrees(shoulder, elbow, wrist), INCLINATION_DEGREES)];
}

function measureJumpingJack({ left, right }: Pose): number[] {
  const sides = [left, right];
  const isVisibleAndUpright = sides.every(
    (side) =>
      calculateVisibility(side, [...ARM_JOINTS, ...LEG_JOINTS]) >= MIN_VISIBILITY &&
      side.shoulder.y < side.hip.y,
  );
  if (!isVisibleAndUpright) return [];

  const armElevation = meanBy(sides, ({ shoulder, wrist }) =>
    toDegrees(Math.atan2(Math.abs(wrist.x - shoulder.x), wrist.y - shoulder.y)),
  );
  const stanceRatio =
    calculateDistance(left.ankle, right.ankle) / calculateDistance(left.shoulder, right.shoulder);
  return [
    normalizeToRange(armElevation, ARM_ELEVATION_DEGREES),
    normalizeToRange(stanceRatio, STANCE_TO_SHOULDER_RATIO),
  ];
}

/** Each returns one value for each moving body part, or none when it cannot measure the pose. */
const MEASURE_FUNCTIONS: Record<Movement, (pose: Pose) => number[]> = {
  squat: measureSquat,
  pushUp: measurePushUp,
  jumpingJack: measureJumpingJack,
};

/** Returns null when the limbs are hidden or the posture is not that of `movement`. */
export function measureProgress(movement: Movement, pose: Pose | null): RepProgress | null {
  const values = pose === null ? [] : MEASURE_FUNCTIONS[movement](pose);
  if (values.length === 0 || !values.every(Number.isFinite)) return null;
  return { min: Math.min(...values), max: Math.max(...values) };
}
