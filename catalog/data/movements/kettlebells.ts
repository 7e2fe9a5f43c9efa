import { anchorAt } from '@dayring/core/exercises/figure/shape';

import { createKettlebell } from './equipment/freeWeights';
import { claspHands } from './keyframes';
import { FEET_APART, OUT, UP_OUT, WIDE_STANCE } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import {
  bendLimb,
  pinFoot,
  pinHand,
  pinToChest,
  pinToes,
  type PoseInput,
} from '../../src/exercises/poseInput';

const STANCE: PoseInput = { hips: [0, 92], legs: pinFoot(0, 7, 22, 0, [1, 0.5, 0.4]) };
const BACKSWING: PoseInput = { hips: [-25, 78], pitch: 64, neckFlexion: -20, arms: bendLimb(34, 2, -8) };
const FROM_FLOOR: PoseInput = { hips: [-27, 60], pitch: 54, neckFlexion: -20, arms: bendLimb(52, 2, -8) };
const FLOAT: PoseInput = { pitch: -3, arms: bendLimb(86, 6, -4) };
const RACKED: PoseInput = { arms: bendLimb(18, 142, 4, -12) };
const OVERHEAD: PoseInput = { arms: bendLimb(179, 0, 4) };
const FREE_ARM = bendLimb(10, 14, 32);
const WINDMILL: PoseInput[] = [
  { hips: [0, 89], rightArm: bendLimb(0, 0, 176), leftArm: bendLimb(4, 2, 8) },
  {
    hips: [-6, 84, 14],
    roll: -58,
    sideBend: -16,
    rightArm: bendLimb(0, 0, 106),
    leftArm: bendLimb(8, 2, 70),
  },
];
const GET_UP_START: PoseInput[] = [
  {
    hips: [0, 11],
    pitch: -90,
    rightArm: bendLimb(90),
    leftArm: pinHand(-14, 4, 60, [0, 0.6, 1]),
    rightLeg: pinFoot(46),
    leftLeg: pinFoot(84, 6, 16, -60),
  },
  {
    hips: [0, 11],
    pitch: -32,
    rightArm: bendLimb(148),
    leftArm: pinHand(-42, 4, 36, [-1, -0.3, 0.4]),
    rightLeg: pinFoot(46),
    leftLeg: pinFoot(84, 6, 16, -60),
  },
];
const GET_UP_END: PoseInput = { hips: [46, 93], rightArm: bendLimb(180), legs: pinFoot(46) };

export const KETTLEBELL_MOVEMENTS: MovementDefinitions = {
  swing: {
    view: 'side',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [BACKSWING, FLOAT],
    restingArm: FREE_ARM,
    durationMs: 1800,
    cues: ['hipsBack', 'snapHips', 'flatBack'],
  },
  overheadSwing: {
    view: 'side',
    implement: 'singleDumbbell',
    posture: STANCE,
    keyframes: [{ ...BACKSWING, arms: bendLimb(38, 2, -14) }, { arms: bendLimb(165, 4, -14) }],
    durationMs: 2200,
    cues: ['hipsBack', 'snapHips', 'ribsDown'],
  },
  kettlebellClean: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [{ ...BACKSWING, arms: bendLimb(52, 2, -4) }, { arms: bendLimb(14, 50, 2) }, RACKED],
    restingArm: FREE_ARM,
    durationMs: 2400,
    cues: ['snapHips', 'barClose', 'elbowsTucked'],
  },
  alternatingClean: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [{ ...BACKSWING, arms: bendLimb(56, 2, -4) }, { rightArm: RACKED.arms }],
    playback: 'steps',
    isMirrored: true,
    stillIndex: 1,
    cues: ['snapHips', 'barClose', 'elbowsTucked'],
  },
  kettlebellDeadClean: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [FROM_FLOOR, { arms: bendLimb(4, 60, -6) }, { arms: bendLimb(22, 136, -4, -12) }],
    restingArm: FREE_ARM,
    durationMs: 2600,
    cues: ['flatBack', 'snapHips', 'barClose'],
  },
  kettlebellCleanAndJerk: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [
      BACKSWING,
      RACKED,
      { ...RACKED, hips: [-5, 77] },
      { hips: [0, 92], arms: bendLimb(85, 100, 8) },
      { hips: [-12, 76], pitch: 14, arms: bendLimb(194, 0, 4) },
      OVERHEAD,
    ],
    playback: 'restart',
    restingArm: FREE_ARM,
    stillIndex: 4,
    cues: ['snapHips', 'dipStraight', 'armLocked'],
  },
  kettlebellSnatch: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [BACKSWING, { pitch: -4, arms: bendLimb(80, 35, 4) }, OVERHEAD],
    restingArm: FREE_ARM,
    durationMs: 2600,
    cues: ['snapHips', 'barClose', 'armLocked'],
  },
  kettlebellSplitSnatch: {
    view: 'diagonal',
    implement: 'kettlebells',
    posture: STANCE,
    keyframes: [
      BACKSWING,
      FLOAT,
      { ...OVERHEAD, hips: [0, 70], rightLeg: pinFoot(40), leftLeg: pinToes(-60, 45) },
      OVERHEAD,
    ],
    playback: 'restart',
    restingArm: FREE_ARM,
    cues: ['snapHips', 'dropUnder', 'armLocked'],
  },
  sumoHighPull: {
    view: 'frontDiagonal',
    implement: 'singleKettlebell',
    posture: { legs: WIDE_STANCE },
    keyframes: [
      { hips: [-22, 54], pitch: 46, neckFlexion: -20, arms: pinHand(10, 29, 4, OUT) },
      { hips: [0, 88], arms: pinHand(15, 81, 4, OUT) },
      { hips: [0, 88], arms: pinHand(17, 130, 5, UP_OUT) },
    ],
    durationMs: 2600,
    cues: ['snapHips', 'leadWithElbows', 'flatBack'],
  },
  windmill: {
    view: 'front',
    implement: 'rightKettlebell',
    posture: { legs: pinFoot(0, 7, 30) },
    keyframes: WINDMILL,
    durationMs: 4000,
    cues: ['eyesOnWeight', 'armLocked', 'bothSides'],
  },
  doubleWindmill: {
    view: 'front',
    implement: 'kettlebells',
    posture: { legs: pinFoot(0, 7, 30) },
    keyframes: WINDMILL,
    durationMs: 4000,
    cues: ['eyesOnWeight', 'armLocked', 'bothSides'],
  },
  bentPress: {
    view: 'front',
    implement: 'rightKettlebell',
    posture: { legs: pinFoot(0, 7, 30) },
    keyframes: [
      { hips: [0, 89], rightArm: bendLimb(0, 140, 22, 88) },
      {
        hips: [-12, 72, 12],
        pitch: 14,
        roll: -50,
        sideBend: -16,
        rightArm: bendLimb(0, 2, 114, 88),
        leftArm: bendLimb(14, 40, 56),
      },
    ],
    durationMs: 4000,
    cues: ['eyesOnWeight', 'wristsOverElbows', 'bothSides'],
  },
  figureEight: {
    view: 'frontDiagonal',
    posture: { hips: [-20, 66], pitch: 52, neckFlexion: -24, legs: WIDE_STANCE },
    keyframes: [
      { object: [22, 44, 30], rightArm: pinHand(22, 44, 30), leftArm: bendLimb(40, 20, 20) },
      { object: [-4, 42, 0], arms: pinHand(-4, 42, 2) },
      { object: [-8, 52, -42], leftArm: pinHand(-8, 52, 42), rightArm: bendLimb(40, 20, 20) },
      { object: [22, 44, -30], leftArm: pinHand(22, 44, 30), rightArm: bendLimb(40, 20, 20) },
      { object: [-4, 42, 0], arms: pinHand(-4, 42, 2) },
      { object: [-8, 52, 42], rightArm: pinHand(-8, 52, 42), leftArm: bendLimb(40, 20, 20) },
    ],
    playback: 'cycle',
    props: createKettlebell((across, along) => anchorAt('object', 0, -along, across), 'middle'),
    durationMs: 3200,
    stillIndex: 1,
    cues: ['flatBack', 'softKnees', 'bothDirections'],
  },
  sideSwing: {
    view: 'front',
    implement: 'singleKettlebell',
    posture: FEET_APART,
    keyframes: [
      { twist: 62, ...claspHands(56, -6, 8) },
      { hips: [-10, 80], pitch: 20, ...claspHands(32, -48) },
      { twist: -62, ...claspHands(56, -6, -8) },
    ],
    durationMs: 2600,
    cues: ['rotateTorso', 'brace', 'straightArms'],
  },
  turkishGetUp: {
    view: 'side',
    implement: 'rightKettlebell',
    keyframes: [
      ...GET_UP_START,
      {
        hips: [4, 42],
        pitch: -66,
        yaw: -20,
        rightArm: bendLimb(114, 0, 16),
        leftArm: pinHand(-42, 4, 36),
        rightLeg: pinFoot(46),
        leftLeg: pinFoot(78, 7, 16, -40),
      },
      { hips: [2, 50], rightArm: bendLimb(180), rightLeg: pinFoot(46), leftLeg: pinToes(-58, 70) },
      GET_UP_END,
    ],
    durationMs: 8000,
    stillIndex: 1,
    cues: ['eyesOnWeight', 'armLocked', 'bothSides'],
  },
  squatGetUp: {
    view: 'side',
    implement: 'rightKettlebell',
    keyframes: [
      ...GET_UP_START,
      {
        hips: [26, 34],
        pitch: 28,
        rightArm: bendLimb(208),
        leftArm: bendLimb(60, 10, 30),
        legs: pinFoot(46),
      },
      GET_UP_END,
    ],
    durationMs: 7000,
    stillIndex: 2,
    cues: ['eyesOnWeight', 'armLocked', 'bothSides'],
  },
  twoHandClean: {
    view: 'diagonal',
    implement: 'singleKettlebell',
    posture: STANCE,
    keyframes: [
      { ...FROM_FLOOR, arms: pinHand(12, 29, 5) },
      { arms: pinHand(16, 84, 5) },
      { arms: pinToChest(22, -2, 6) },
    ],
    durationMs: 2600,
    cues: ['flatBack', 'snapHips', 'barClose'],
  },
};
