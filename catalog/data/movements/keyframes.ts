import { range } from 'es-toolkit';

import { DOWN_OUT } from './postures';
import { bendLimb, pinFoot, pinToChest, pinToes, type PoseInput } from '../../src/exercises/poseInput';

const CIRCLE_KEYFRAME_COUNT = 8;

/** Creates the keyframes of a circular motion from the cosine and sine of each step's angle. */
export function createCircle(createKeyframe: (cosine: number, sine: number) => PoseInput): PoseInput[] {
  return range(CIRCLE_KEYFRAME_COUNT).map((index) => {
    const radians = (2 * Math.PI * index) / CIRCLE_KEYFRAME_COUNT;
    return createKeyframe(Math.cos(radians), Math.sin(radians));
  });
}

/** Clasps both hands at a point in the chest's axes. */
export function claspHands(forward: number, up: number, right = 0): PoseInput {
  return {
    rightArm: pinToChest(forward, up, right + 4, DOWN_OUT),
    leftArm: pinToChest(forward, up, 4 - right, DOWN_OUT),
  };
}

/** Pins both ankles side by side around `z`. */
export function pinFeet(x: number, y: number, z: number, footPitch = 0): PoseInput {
  return { rightLeg: pinFoot(x, y, 11 + z, footPitch), leftLeg: pinFoot(x, y, 11 - z, footPitch) };
}

export function createStand(x: number, surfaceHeight = 0, z = 0): PoseInput {
  return { hips: [x, surfaceHeight + 93, z], ...pinFeet(x, surfaceHeight + 7, z) };
}

export function createCrouch(x: number, surfaceHeight = 0, z = 0): PoseInput {
  return {
    hips: [x - 20, surfaceHeight + 63, z],
    pitch: 42,
    neckFlexion: -20,
    arms: bendLimb(-20, 15, 8),
    ...pinFeet(x, surfaceHeight + 7, z),
  };
}

export function createLanding(x: number, surfaceHeight = 0, z = 0): PoseInput {
  return { ...createCrouch(x, surfaceHeight, z), pitch: 34, arms: bendLimb(85, 35, 8) };
}

/** Creates a pose in the air, with the knees drawn up and the ankles at `y`. */
export function createFlight(x: number, y: number, z = 0): PoseInput {
  return { hips: [x - 8, y + 58, z], pitch: 18, arms: bendLimb(115, 45, 10), ...pinFeet(x, y, z, 25) };
}

/** Half a stride, to be mirrored. */
export const WALKING_LEGS: [PoseInput, PoseInput] = [
  { hips: [0, 89.5], rightLeg: pinFoot(26, 8, 10, -12), leftLeg: pinToes(-34, 30) },
  { hips: [0, 93], rightLeg: pinFoot(0), leftLeg: pinFoot(-6, 18, 10, 25) },
];

export const RUNNING_STRIDE: PoseInput[] = [
  {
    hips: [0, 89],
    rightLeg: pinFoot(18),
    leftLeg: pinFoot(-50, 42, 9, 95),
    rightArm: bendLimb(-35, 85),
    leftArm: bendLimb(45, 95),
  },
  { hips: [0, 86], rightLeg: pinFoot(-8), leftLeg: pinFoot(-20, 48, 9, 80), arms: bendLimb(5, 90) },
  {
    hips: [0, 94],
    rightLeg: pinFoot(-38, 20, 9, 55),
    leftLeg: pinFoot(20, 44, 9, 25),
    rightArm: bendLimb(50, 100),
    leftArm: bendLimb(-40, 80),
  },
];

export const DRIVING_LEGS: PoseInput[] = [
  { hips: [0, 76], rightLeg: pinToes(-2, 15), leftLeg: pinToes(-72, 55) },
  { hips: [0, 78], rightLeg: pinToes(-36, 30), leftLeg: pinFoot(-22, 30, 10, 55) },
];
