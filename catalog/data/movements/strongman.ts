import { anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';

import { createSled, createTyre } from './equipment/accessories';
import { createBox, createPost } from './equipment/furniture';
import { DRIVING_LEGS, WALKING_LEGS } from './keyframes';
import { BACK_OUT, FORWARD_OUT, STAGGERED } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import {
  bendLimb,
  pinFoot,
  pinHand,
  pinToChest,
  pinToes,
  type PoseInput,
} from '../../src/exercises/poseInput';
import { createCrossbar, createCylinder, createRod } from '../../src/exercises/props';

const BACKWARD_STEPS: PoseInput[] = [
  { hips: [-14, 80], rightLeg: pinFoot(34, 8, 11, -15), leftLeg: pinFoot(-10) },
  { hips: [-14, 82], rightLeg: pinFoot(10, 18, 11, 15), leftLeg: pinFoot(12) },
];
const SLED_HARNESS = [
  ...createSled(-125),
  createRod([-125, 14, 0], anchorLocal('chest', -8, -14), 1.2, 'band', 'middle'),
];
const YOKE = [
  createCrossbar(anchorLocal('chest', -9, 3), 56, 3, 'steel', 'support'),
  ...SIDES.flatMap((side) => {
    const z = side === 'right' ? 56 : -56;
    return [
      createRod(anchorAt('chest', -9, 14, z), anchorAt('chest', -9, -126, z), 2.5, 'steel', `${side}Hand`),
      createRod(anchorAt('chest', -40, -126, z), anchorAt('chest', 22, -126, z), 4, 'weight', `${side}Hand`),
    ];
  }),
];

export const STRONGMAN_MOVEMENTS: MovementDefinitions = {
  farmerWalk: {
    view: 'side',
    implement: 'neutralDumbbells',
    posture: { arms: bendLimb(0, 2, 10) },
    keyframes: WALKING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    cues: ['standTall', 'gripHard', 'shortSteps'],
  },
  frameCarry: {
    view: 'diagonal',
    implement: 'trapBar',
    posture: { arms: bendLimb(0, 2, 10) },
    keyframes: WALKING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    cues: ['standTall', 'gripHard', 'shortSteps'],
  },
  yokeWalk: {
    view: 'diagonal',
    posture: { pitch: 4, arms: pinToChest(-6, -14, 54, [-0.5, -1, 0]) },
    keyframes: WALKING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    props: YOKE,
    cues: ['brace', 'standTall', 'shortSteps'],
  },
  zercherCarry: {
    view: 'diagonal',
    posture: { pitch: -6, arms: bendLimb(28, 120, 0, -30) },
    keyframes: WALKING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    props: [
      createRod(anchorAt('rightElbow', 2, 7, 14), [14, 70, -170], 2.5, 'steel', 'middle'),
      ...createPost([14, 70, -170]),
      {
        ...createCylinder([14, 70, -170], anchorAt('rightElbow', 2, 7, 14), 22, 'plate', 'back'),
        span: [-110, -92],
      },
    ],
    cues: ['brace', 'barClose', 'shortSteps'],
  },
  stoneLoad: {
    view: 'diagonal',
    implement: 'stone',
    posture: { legs: pinFoot(0, 7, 28, 0, FORWARD_OUT) },
    keyframes: [
      { hips: [-24, 62], pitch: 72, spineFlexion: 14, arms: pinHand(22, 21, 19) },
      { hips: [-26, 50], pitch: 26, spineFlexion: 14, arms: pinHand(24, 72, 19) },
      { hips: [2, 90], pitch: -10, arms: pinHand(26, 124, 19) },
      { hips: [20, 90], pitch: 16, legs: pinToes(0, 20, 0, 28), arms: pinHand(90, 134, 19) },
    ],
    playback: 'restart',
    props: [createBox(76, 118, 112)],
    durationMs: 4200,
    cues: ['barClose', 'useLegs', 'snapHips'],
  },
  powerStairs: {
    view: 'side',
    keyframes: [
      { hips: [-18, 70], pitch: 38, legs: pinFoot(0, 7, 26), arms: pinHand(16, 50, 4) },
      { hips: [2, 90], pitch: -10, legs: pinFoot(0, 7, 26), arms: pinHand(18, 88, 4) },
      { hips: [4, 88], pitch: 22, legs: pinFoot(0, 7, 26), arms: pinHand(50, 82, 4) },
    ],
    playback: 'restart',
    props: [
      createBox(32, 112, 34),
      createBox(72, 112, 68),
      createRod(anchorAt('hands'), anchorAt('hands', 0, -20), 2, 'steel', 'middle'),
      createCylinder(anchorAt('hands', 0, -20), anchorAt('hands', 0, -47), 15, 'weight', 'middle'),
    ],
    cues: ['flatBack', 'snapHips', 'straightArms'],
  },
  tireFlip: {
    view: 'elevated',
    posture: { object: [160, 0] },
    keyframes: [
      {
        hips: [-26, 56],
        pitch: 62,
        neckFlexion: -25,
        arms: pinHand(36, 22, 22),
        legs: pinToes(-14, 20),
        objectPitch: 4,
      },
      {
        hips: [22, 82],
        pitch: 36,
        arms: pinHand(72, 84, 22),
        rightLeg: pinFoot(30),
        leftLeg: pinToes(-26, 40),
        objectPitch: 42,
      },
      {
        hips: [72, 88],
        pitch: 22,
        arms: pinHand(130, 118, 22),
        rightLeg: pinFoot(90),
        leftLeg: pinToes(30, 35),
        objectPitch: 78,
      },
    ],
    playback: 'restart',
    props: createTyre((height) => anchorLocal('object', -61, height), 61),
    durationMs: 3400,
    cues: ['flatBack', 'useLegs', 'snapHips'],
  },
  sledgehammer: {
    view: 'diagonal',
    posture: STAGGERED,
    keyframes: [
      { pitch: -6, arms: bendLimb(165, 62, -14, -10) },
      { hips: [-12, 80], pitch: 42, arms: bendLimb(88, 6, -15) },
    ],
    props: [
      ...createTyre((height) => [124, height, 0], 46),
      createRod(anchorLocal('hands', 0, -6), anchorLocal('hands', 0, 56), 1.6, 'steel', 'middle'),
      createCylinder(anchorLocal('hands', -9, 56), anchorLocal('hands', 9, 56), 5, 'weight', 'middle'),
    ],
    durationMs: 1900,
    cues: ['brace', 'wholeBodyThrow', 'bothSides'],
  },
  sledPush: {
    view: 'side',
    posture: { pitch: 62, neckFlexion: -25, arms: pinHand(98, 92) },
    keyframes: DRIVING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    props: [...createSled(124), createRod([100, 4, 0], [100, 106, 0], 2, 'steel')],
    cues: ['flatBack', 'pushFloor', 'shortSteps'],
  },
  sledDrag: {
    view: 'side',
    posture: { pitch: 42, neckFlexion: -20, arms: bendLimb(30, 80) },
    keyframes: DRIVING_LEGS,
    playback: 'cycle',
    isMirrored: true,
    props: SLED_HARNESS,
    cues: ['leanForward', 'pushFloor', 'shortSteps'],
  },
  bearCrawl: {
    view: 'side',
    posture: { hips: [0, 68], pitch: 96, neckFlexion: -30 },
    keyframes: [
      {
        rightArm: pinHand(66, 4),
        leftArm: pinHand(38, 4),
        rightLeg: pinToes(-62, 60),
        leftLeg: pinToes(-24, 45),
      },
      {
        rightArm: pinHand(52, 4),
        leftArm: pinHand(54, 14),
        rightLeg: pinFoot(-34, 28, 11, 60),
        leftLeg: pinToes(-42, 55),
      },
    ],
    playback: 'cycle',
    isMirrored: true,
    props: SLED_HARNESS,
    cues: ['flatBack', 'hipsLevel', 'shortSteps'],
  },
  backwardDrag: {
    view: 'side',
    implement: 'sled',
    posture: { pitch: -18, arms: bendLimb(46, 2) },
    keyframes: BACKWARD_STEPS,
    playback: 'cycle',
    isMirrored: true,
    mount: [90, 14],
    cues: ['straightArms', 'pushFloor', 'shortSteps'],
  },
  overheadBackwardDrag: {
    view: 'side',
    implement: 'sled',
    posture: { pitch: -4, arms: bendLimb(168, 2) },
    keyframes: BACKWARD_STEPS,
    playback: 'cycle',
    isMirrored: true,
    mount: [90, 14],
    cues: ['straightArms', 'ribsDown', 'shortSteps'],
  },
  sledPress: {
    view: 'side',
    implement: 'sled',
    posture: { ...STAGGERED, hips: [0, 84], pitch: 26 },
    keyframes: [{ arms: pinToChest(14, -10, 28, BACK_OUT) }, { arms: pinToChest(58, 16, 20, BACK_OUT) }],
    mount: [-80, 14],
    cues: ['leanForward', 'pushExplosively'],
  },
  bagThrust: {
    view: 'side',
    posture: { ...STAGGERED, leftArm: bendLimb(30, 125) },
    keyframes: [
      { twist: 25, rightArm: pinHand(34, 132, 12), object: [52, 120] },
      { pitch: 18, twist: -20, rightArm: pinHand(78, 136, 8), object: [96, 128] },
    ],
    props: [
      createRod([52, 225, 0], anchorAt('object'), 0.8, 'steel'),
      { ...createRod([52, 225, 0], anchorAt('object'), 15, 'ball'), span: [-28, 36] },
    ],
    durationMs: 1700,
    cues: ['pushExplosively', 'rotateTorso', 'bothSides'],
  },
};
