import type { Vector } from '@dayring/core/exercises/figure/vector';

import {
  bendLimb,
  pinFoot,
  pinHand,
  pinToChest,
  pinToes,
  type PoseInput,
} from '../../src/exercises/poseInput';

// Poles: where an elbow or a knee points, as [forward, up, outward] in the torso's axes.
export const OUT: Vector = [-0.2, -0.2, 1];
export const DOWN_OUT: Vector = [0.1, -1, 0.7];
export const BACK_OUT: Vector = [-1, -0.5, 0.8];
export const UP_OUT: Vector = [-0.2, 0.7, 1];
export const FORWARD_OUT: Vector = [1, 0.4, 0.9];

export const BAR_ON_BACK = pinToChest(-9, 2, 38, [-0.5, -1, 0.2]);
export const FRONT_RACK = bendLimb(64, 160, 6, 25);
export const HAND_AT_SHOULDER = bendLimb(22, 145, 8);
export const HAND_ON_HIP = pinToChest(2, -38, 17, [-0.5, 0, 1]);
export const HAND_BEHIND_HEAD = pinToChest(-9, 18, 10, [0.05, -0.1, 1]);
export const HAND_ON_CHEST = pinToChest(16, -8, 4, DOWN_OUT);
export const ARM_OVERHEAD = bendLimb(172, 4, 4);
export const ARM_DOWN = bendLimb(6, 10, 9);
export const ARM_ON_FLOOR = bendLimb(-6, 0, 12);
export const STRAIGHT_LEG = bendLimb(-3, 0, 0, 0, 30);
export const TABLETOP_LEG = bendLimb(90, 90, 0, 0, 20);
export const KNEELING_LEG = pinFoot(-42, 6, 10, 150);
export const SHOULDER_WIDTH_STANCE = pinFoot(0, 7, 18, 0, [1, 0.5, 0.4]);
export const WIDE_STANCE = pinFoot(0, 7, 38, 0, FORWARD_OUT);

export const SEATED: PoseInput = { hips: [0, 53], pitch: 0, legs: pinFoot(44, 7, 14) };
export const MACHINE_SEATED: PoseInput = { ...SEATED, pitch: -6 };
export const PULLDOWN_SEATED: PoseInput = { ...SEATED, legs: pinFoot(40, 7, 15) };
export const PREACHER_SEATED: PoseInput = { ...SEATED, pitch: 14 };
export const FLOOR_SEATED: PoseInput = { hips: [0, 10], legs: pinFoot(86, 5, 10, -70) };
export const KNEELING: PoseInput = { hips: [0, 50], legs: KNEELING_LEG };
export const HALF_KNEELING: PoseInput = { hips: [0, 50], rightLeg: KNEELING_LEG, leftLeg: pinFoot(46) };
export const ALL_FOURS: PoseInput = { ...KNEELING, pitch: 72, arms: pinHand(48, 4) };
export const SUPINE: PoseInput = { hips: [0, 11], pitch: -90, arms: ARM_ON_FLOOR, legs: STRAIGHT_LEG };
export const SUPINE_KNEES_BENT: PoseInput = { ...SUPINE, legs: pinFoot(50) };
export const PRONE: PoseInput = {
  hips: [0, 11],
  pitch: 90,
  neckFlexion: -15,
  arms: pinHand(72, 4, 10, OUT),
  legs: bendLimb(3, 0, 0, 0, 65),
};
/** Faces the side camera, with the right limbs on top. */
export const SIDE_LYING: PoseInput = {
  hips: [0, 17],
  pitch: 84,
  yaw: 90,
  leftArm: bendLimb(172, 110, -8),
  rightArm: HAND_ON_HIP,
  legs: bendLimb(5, 10, -3, 0, 20),
};
export const ON_FLAT_BENCH: PoseInput = { hips: [0, 55], pitch: -90, legs: pinFoot(46, 7, 22) };
export const ON_INCLINE_BENCH: PoseInput = { hips: [0, 54], pitch: -55, legs: pinFoot(46, 7, 20) };
export const ON_STEEP_BENCH: PoseInput = { ...ON_INCLINE_BENCH, pitch: -35 };
export const ON_DECLINE_BENCH: PoseInput = { hips: [0, 68], pitch: -108, legs: pinFoot(59, 48, 10, -20) };
export const PRONE_ON_INCLINE_BENCH: PoseInput = { hips: [0, 78], pitch: 55, legs: pinToes(-64, 50, 0, 16) };
export const BENT_OVER: PoseInput = { hips: [-20, 85], pitch: 66, neckFlexion: -15 };
export const STAGGERED: PoseInput = {
  hips: [0, 88],
  pitch: 12,
  leftLeg: pinFoot(22),
  rightLeg: pinToes(-34, 25),
};
export const FEET_APART: PoseInput = { hips: [0, 91], legs: pinFoot(0, 7, 26) };
export const HIGH_PLANK: PoseInput = {
  ankles: [0, 19],
  pitch: 70.5,
  legs: pinFoot(0, 19, 9, 75),
  arms: pinHand(122, 4, 24, BACK_OUT),
};
export const FOREARM_PLANK: PoseInput = { ...HIGH_PLANK, pitch: 83.3, arms: pinHand(167, 4, 14) };
export const HANGING: PoseInput = {
  shoulders: [0, 153.5],
  arms: pinHand(0, 215, 24),
  legs: bendLimb(0, 6, 0, 0, 30),
};
export const SQUAT_TOP: PoseInput = { hips: [3, 92.5], pitch: 7, legs: SHOULDER_WIDTH_STANCE };
export const SQUAT_BOTTOM: PoseInput = {
  hips: [-24, 46],
  pitch: 40,
  neckFlexion: -18,
  legs: SHOULDER_WIDTH_STANCE,
};
export const UPRIGHT_SQUAT_BOTTOM: PoseInput = {
  hips: [-16, 37],
  pitch: 24,
  neckFlexion: -12,
  legs: SHOULDER_WIDTH_STANCE,
};
export const QUARTER_SQUAT: PoseInput = { hips: [-13, 75], pitch: 16, legs: SHOULDER_WIDTH_STANCE };
export const LUNGE_BOTTOM: PoseInput = {
  hips: [0, 52],
  pitch: 5,
  rightLeg: pinFoot(40),
  leftLeg: pinToes(-62, 60),
};
