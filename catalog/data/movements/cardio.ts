import { anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';

import { createCone, createWall } from './equipment/furniture';
import {
  BICYCLE,
  ELLIPTICAL,
  RECUMBENT_BIKE,
  ROWER,
  STATIONARY_BIKE,
  STEP_MILL,
  STEPPER,
  TREADMILL,
} from './equipment/machines';
import { createCircle, RUNNING_STRIDE, WALKING_LEGS } from './keyframes';
import { BACK_OUT, HALF_KNEELING } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import {
  bendLimb,
  pinFoot,
  pinHand,
  pinToChest,
  pinToes,
  type PoseInput,
} from '../../src/exercises/poseInput';
import { createRod, createSphere } from '../../src/exercises/props';

const CRANK_CM = 16;
const RUN_MS = 860;
const ROPE_OUTLINE = [
  [0, 40],
  [40, 39],
  [68, 33],
  [86, 22],
  [96, 8],
  [96, -8],
  [86, -22],
  [68, -33],
  [40, -39],
  [0, -40],
] as const;
const JUMP_ROPE = ROPE_OUTLINE.flatMap(([up, right], index) => {
  const next = ROPE_OUTLINE[index + 1];
  return next
    ? [
        createRod(
          anchorLocal('object', 0, up, right),
          anchorLocal('object', 0, ...next),
          0.9,
          'band',
          right > 0 ? 'front' : 'back',
        ),
      ]
    : [];
});

function createPedalling(x: number, y: number, footPitch: number): PoseInput[] {
  return createCircle((cosine, sine) => ({
    rightLeg: pinFoot(x + CRANK_CM * cosine, y - CRANK_CM * sine, 11, footPitch),
    leftLeg: pinFoot(x - CRANK_CM * cosine, y + CRANK_CM * sine, 11, footPitch),
  }));
}

export const CARDIO_MOVEMENTS: MovementDefinitions = {
  run: {
    view: 'side',
    posture: { pitch: 8 },
    keyframes: RUNNING_STRIDE,
    playback: 'cycle',
    isMirrored: true,
    durationMs: RUN_MS,
    stillIndex: 2,
    cues: ['standTall', 'landUnderHips', 'steadyRhythm'],
  },
  treadmillRun: {
    view: 'side',
    posture: { pitch: 8 },
    keyframes: RUNNING_STRIDE,
    playback: 'cycle',
    isMirrored: true,
    durationMs: RUN_MS,
    stillIndex: 2,
    props: TREADMILL,
    cues: ['standTall', 'landUnderHips', 'steadyRhythm'],
  },
  treadmillWalk: {
    view: 'side',
    posture: { pitch: 2 },
    keyframes: [
      { ...WALKING_LEGS[0], rightArm: bendLimb(-20, 15), leftArm: bendLimb(20, 30) },
      { ...WALKING_LEGS[1], arms: bendLimb(0, 18) },
    ],
    playback: 'cycle',
    isMirrored: true,
    props: TREADMILL,
    cues: ['standTall', 'lightOnRails', 'steadyRhythm'],
  },
  coneSprint: {
    view: 'side',
    posture: { pitch: 12 },
    keyframes: RUNNING_STRIDE,
    playback: 'cycle',
    isMirrored: true,
    durationMs: 700,
    stillIndex: 2,
    props: createCone(58),
    cues: ['shortSteps', 'swingArms', 'bothDirections'],
  },
  sprintStart: {
    view: 'side',
    keyframes: [
      {
        hips: [-14, 66],
        pitch: 94,
        neckFlexion: -20,
        arms: pinHand(38, 4),
        leftLeg: pinToes(-14, 35),
        rightLeg: pinToes(-52, 55),
      },
      {
        hips: [36, 78],
        pitch: 54,
        leftLeg: pinToes(-14, 60),
        rightLeg: pinFoot(48, 34, 10, 25),
        leftArm: bendLimb(85, 85),
        rightArm: bendLimb(-40, 60),
      },
      {
        hips: [70, 80],
        pitch: 42,
        rightLeg: pinToes(58, 15),
        leftLeg: pinFoot(36, 40, 10, 70),
        arms: bendLimb(20, 85),
      },
      {
        hips: [108, 86],
        pitch: 32,
        rightLeg: pinToes(58, 60),
        leftLeg: pinFoot(122, 42, 10, 20),
        rightArm: bendLimb(75, 90),
        leftArm: bendLimb(-40, 70),
      },
    ],
    playback: 'restart',
    durationMs: 2200,
    stillIndex: 1,
    cues: ['leanForward', 'pushFloor', 'swingArms'],
  },
  wallDrill: {
    view: 'side',
    posture: { hips: [52, 86], pitch: 38, arms: pinHand(138, 134) },
    keyframes: [{ rightLeg: pinFoot(62, 52, 10, 20), leftLeg: pinToes(-4, 35) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 1000,
    props: [createWall(145)],
    cues: ['straightLine', 'quickContacts'],
  },
  kneelingArmDrill: {
    view: 'side',
    posture: HALF_KNEELING,
    keyframes: [{ rightArm: bendLimb(60, 100), leftArm: bendLimb(-55, 80) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 800,
    cues: ['torsoUpright', 'shouldersDown', 'steadyRhythm'],
  },
  cycling: {
    view: 'side',
    posture: { hips: [-20, 96], pitch: 48, neckFlexion: -30, arms: pinHand(48, 104) },
    keyframes: createPedalling(-8, 39, 12),
    playback: 'cycle',
    props: BICYCLE,
    durationMs: 1200,
    cues: ['saddleHeight', 'steadyRhythm', 'shouldersDown'],
  },
  stationaryBike: {
    view: 'side',
    posture: { hips: [-20, 96], pitch: 32, neckFlexion: -18, arms: pinHand(47, 104) },
    keyframes: createPedalling(-8, 39, 12),
    playback: 'cycle',
    props: STATIONARY_BIKE,
    durationMs: 1200,
    cues: ['saddleHeight', 'steadyRhythm', 'shouldersDown'],
  },
  recumbentBike: {
    view: 'side',
    posture: { hips: [0, 53], pitch: -22, arms: pinHand(8, 48, 27) },
    keyframes: createPedalling(66, 42, -55),
    playback: 'cycle',
    props: RECUMBENT_BIKE,
    durationMs: 1300,
    cues: ['saddleHeight', 'backOnPad', 'steadyRhythm'],
  },
  elliptical: {
    view: 'side',
    posture: { hips: [0, 108], pitch: 5 },
    keyframes: createCircle((cosine, sine) => ({
      rightLeg: pinFoot(24 * cosine - 4, 34 - 7 * sine),
      leftLeg: pinFoot(-24 * cosine - 4, 34 + 7 * sine),
      rightArm: pinHand(42 - 14 * cosine, 138, 24),
      leftArm: pinHand(42 + 14 * cosine, 138, 24),
    })),
    playback: 'cycle',
    props: ELLIPTICAL,
    cues: ['standTall', 'feetPlanted', 'steadyRhythm'],
  },
  stepper: {
    view: 'side',
    posture: { hips: [-4, 106], pitch: 10, arms: pinHand(34, 132, 24) },
    keyframes: [{ rightLeg: pinFoot(4, 46), leftLeg: pinFoot(0, 22) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 1400,
    props: STEPPER,
    cues: ['standTall', 'lightOnRails', 'steadyRhythm'],
  },
  stepMill: {
    view: 'side',
    posture: { hips: [-6, 108], pitch: 14, arms: pinHand(36, 134, 24) },
    keyframes: [
      { rightLeg: pinFoot(24, 56), leftLeg: pinFoot(-18, 26) },
      { rightLeg: pinFoot(3, 41), leftLeg: pinFoot(-4, 56, 11, 20) },
    ],
    playback: 'cycle',
    isMirrored: true,
    durationMs: 1800,
    props: STEP_MILL,
    cues: ['standTall', 'lightOnRails', 'steadyRhythm'],
  },
  rower: {
    view: 'side',
    posture: { legs: pinFoot(58, 28, 11, -50) },
    keyframes: [
      { hips: [20, 40], pitch: 26, arms: pinHand(92, 62, 14) },
      { hips: [-20, 40], pitch: 10, arms: pinHand(44, 66, 14) },
      { hips: [-26, 40], pitch: -24, arms: pinHand(-22, 72, 18) },
    ],
    props: [...ROWER, createRod([96, 58, 0], anchorAt('hands'), 0.8, 'steel', 'middle')],
    durationMs: 2600,
    cues: ['rowingOrder', 'flatBack', 'steadyRhythm'],
  },
  jumpRope: {
    view: 'frontDiagonal',
    posture: { arms: pinToChest(12, -44, 40, BACK_OUT), object: [12, 101] },
    keyframes: createCircle((cosine, sine) => ({
      hips: [2, 98 - 8 * cosine],
      legs: pinFoot(2, 17 - 7 * cosine, 8, 22 - 10 * cosine),
      objectPitch: (Math.atan2(sine, cosine) * 180) / Math.PI,
    })),
    playback: 'cycle',
    props: JUMP_ROPE,
    durationMs: 800,
    stillIndex: 0,
    cues: ['elbowsTucked', 'quickContacts', 'steadyRhythm'],
  },
  skating: {
    view: 'frontDiagonal',
    posture: { pitch: 44, neckFlexion: -28 },
    keyframes: [
      {
        hips: [-14, 80, 16],
        rightLeg: pinFoot(0, 14, 18),
        leftLeg: pinFoot(-30, 18, 32),
        leftArm: bendLimb(75, 50, -15),
        rightArm: bendLimb(-25, 10, 20),
      },
      { hips: [-14, 84], legs: pinFoot(0, 14, 10), arms: bendLimb(30, 20, 8) },
    ],
    playback: 'steps',
    isMirrored: true,
    durationMs: 2400,
    stillIndex: 0,
    props: SIDES.flatMap((side) =>
      [-3, 6, 15].map((forward) =>
        createSphere(anchorLocal(`${side}Ankle`, forward, -10.5), 3.5, 'band', 'middle'),
      ),
    ),
    cues: ['softKnees', 'leanForward', 'steadyRhythm'],
  },
};
