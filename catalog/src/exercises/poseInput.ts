import type { LimbName, LimbPose, Pose, PoseScalars } from '@dayring/core/exercises/figure/pose';
import { BODY } from '@dayring/core/exercises/figure/skeleton';
import { toRadians, type Vector } from '@dayring/core/exercises/figure/vector';

export type Position = readonly [x: number, y: number, z?: number];

/** The changes that a posture or a keyframe makes to a pose. */
export interface PoseInput extends Partial<Omit<PoseScalars, 'pivotOffset'> & Record<LimbName, LimbPose>> {
  /** One of `hips`, `shoulders`, `knees` and `ankles` places the body, which then rotates about it. */
  hips?: Position;
  shoulders?: Position;
  knees?: Position;
  ankles?: Position;
  /** Sets both sides, unless a side is also given. */
  arms?: LimbPose;
  legs?: LimbPose;
  object?: Position;
}

const PIVOT_OFFSETS = [
  ['hips', 0],
  ['shoulders', BODY.lowerSpine + BODY.upperSpine],
  ['knees', -BODY.thigh],
  ['ankles', -BODY.thigh - BODY.shin],
] as const;

/** The toe's centre relative to the ankle of a flat foot. */
const TOE = { forward: 16, down: 4.7 };

export function toVector([x, y, z = 0]: Position): Vector {
  return [x, y, z];
}

export function bendLimb(flexion: number, bend = 0, abduction = 0, rotation = 0, footPitch = 0): LimbPose {
  return { kind: 'angles', flexion, bend, abduction, rotation, footPitch };
}

export function pinHand(x: number, y: number, z = 20, pole?: Vector): LimbPose {
  return { kind: 'world', target: [x, y, z], pole, footPitch: 0 };
}

export function pinToChest(forward: number, up: number, outward = 20, pole?: Vector): LimbPose {
  return { kind: 'chest', target: [forward, up, outward], pole, footPitch: 0 };
}

/** Pins the ankle. By default the foot is flat on the floor. */
export function pinFoot(
  x: number,
  y: number = BODY.ankleHeight,
  z = 11,
  footPitch = 0,
  pole?: Vector,
): LimbPose {
  return { kind: 'world', target: [x, y, z], pole, footPitch };
}

/** Raises the heel of `pinFoot(x)` by `footPitch`, leaving the toes on a surface at `surfaceHeight`. */
export function pinToes(x: number, footPitch: number, surfaceHeight = 0, z = 11): LimbPose {
  const cosine = Math.cos(toRadians(footPitch));
  const sine = Math.sin(toRadians(footPitch));
  const ankleX = x + TOE.forward * (1 - cosine) + TOE.down * sine;
  const ankleY = surfaceHeight + BODY.ankleHeight + TOE.forward * sine - TOE.down * (1 - cosine);
  return pinFoot(ankleX, ankleY, z, footPitch);
}

export const STANDING_POSE: Pose = {
  position: [0, BODY.ankleHeight + BODY.shin + BODY.thigh, 0],
  pivotOffset: 0,
  pitch: 0,
  roll: 0,
  yaw: 0,
  spineFlexion: 0,
  sideBend: 0,
  twist: 0,
  neckFlexion: 0,
  neckTilt: 0,
  shrug: 0,
  protraction: 0,
  wristFlexion: 0,
  object: null,
  objectPitch: 0,
  leftArm: bendLimb(0, 6, 7),
  rightArm: bendLimb(0, 6, 7),
  leftLeg: pinFoot(0),
  rightLeg: pinFoot(0),
};

export function applyPoseInput(pose: Pose, input: PoseInput): Pose {
  const { hips, shoulders, knees, ankles, arms, legs, object, ...overrides } = input;
  const [pivot] = PIVOT_OFFSETS.flatMap(([key, pivotOffset]) => {
    const position = input[key];
    return position ? [{ position: toVector(position), pivotOffset }] : [];
  });
  return {
    ...pose,
    ...pivot,
    ...(arms && { leftArm: arms, rightArm: arms }),
    ...(legs && { leftLeg: legs, rightLeg: legs }),
    ...(object && { object: toVector(object) }),
    ...overrides,
  };
}

/** Swaps left and right. */
export function mirrorPose(pose: Pose): Pose {
  const [x, y, z] = pose.position;
  return {
    ...pose,
    position: [x, y, -z],
    roll: -pose.roll,
    yaw: -pose.yaw,
    sideBend: -pose.sideBend,
    twist: -pose.twist,
    neckTilt: -pose.neckTilt,
    leftArm: pose.rightArm,
    rightArm: pose.leftArm,
    leftLeg: pose.rightLeg,
    rightLeg: pose.leftLeg,
  };
}
