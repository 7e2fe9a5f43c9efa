import { anchorAt } from '@dayring/core/exercises/figure/shape';

import { createSeat, INCLINE_BENCH, PULL_UP_BAR } from './equipment/furniture';
import { PULLDOWN_STATION } from './equipment/machines';
import { DOWN_OUT, HANGING, ON_INCLINE_BENCH, OUT, PULLDOWN_SEATED, SEATED } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToChest, type PoseInput } from '../../src/exercises/poseInput';
import { createRod } from '../../src/exercises/props';

const WIDE_HANG: PoseInput = {
  shoulders: [0, 157],
  arms: pinHand(0, 215, 38, DOWN_OUT),
  legs: bendLimb(4, 40, 0, 0, 30),
};
const ROPE_RADIUS_CM = 1.8;

export const VERTICAL_PULL_MOVEMENTS: MovementDefinitions = {
  latPulldown: {
    view: 'backDiagonal',
    implement: 'pulldownBar',
    posture: PULLDOWN_SEATED,
    keyframes: [
      { arms: pinHand(8, 160, 40, DOWN_OUT), shrug: 3 },
      { pitch: -14, arms: pinHand(6, 104, 40, [-0.4, -1, 0.4]) },
    ],
    props: PULLDOWN_STATION,
    mount: [8, 202],
    stillIndex: 0,
    cues: ['chestUp', 'elbowsDown', 'pullToChest'],
  },
  rearPulldown: {
    view: 'backDiagonal',
    implement: 'pulldownBar',
    posture: { ...PULLDOWN_SEATED, pitch: 10 },
    keyframes: [
      { arms: pinHand(8, 159, 42, DOWN_OUT), shrug: 3 },
      { neckFlexion: 20, arms: pinHand(-2, 112, 42, DOWN_OUT) },
    ],
    props: PULLDOWN_STATION,
    mount: [8, 202],
    cues: ['lightWeight', 'elbowsDown', 'painFreeRange'],
  },
  closePulldown: {
    view: 'side',
    implement: 'overheadCable',
    posture: PULLDOWN_SEATED,
    keyframes: [
      { arms: pinHand(12, 164, 10), shrug: 2 },
      { pitch: -14, arms: pinHand(9, 102, 12) },
    ],
    props: PULLDOWN_STATION,
    mount: [10, 202],
    stillIndex: 0,
    cues: ['chestUp', 'elbowsDown', 'pullToChest'],
  },
  crossoverPulldown: {
    view: 'back',
    implement: 'cable',
    posture: SEATED,
    keyframes: [{ arms: pinToChest(6, 60, 12, OUT) }, { arms: pinToChest(2, -6, 44, DOWN_OUT) }],
    props: createSeat(),
    mount: [20, 200, -74],
    hasTwinMounts: true,
    cues: ['chestUp', 'elbowsDown', 'fullRange'],
  },
  straightArmPulldown: {
    view: 'side',
    implement: 'cable',
    posture: { hips: [-14, 89], pitch: 28 },
    keyframes: [{ arms: bendLimb(148, 6, -2) }, { arms: bendLimb(26, 6, -2) }],
    mount: [100, 190],
    stillIndex: 0,
    cues: ['straightArms', 'shouldersDown', 'torsoStill'],
  },
  inclinePushdown: {
    view: 'side',
    implement: 'cable',
    posture: ON_INCLINE_BENCH,
    keyframes: [{ arms: bendLimb(140, 4) }, { arms: bendLimb(28, 4) }],
    props: INCLINE_BENCH,
    mount: [-104, 182],
    stillIndex: 0,
    cues: ['straightArms', 'shouldersDown', 'returnSlowly'],
  },
  pullUp: {
    view: 'back',
    posture: WIDE_HANG,
    keyframes: [{ shoulders: [0, 157] }, { shoulders: [-12, 204], pitch: -8 }],
    props: PULL_UP_BAR,
    cues: ['fullHang', 'elbowsDown', 'chinOverBar'],
  },
  rockyPullUp: {
    view: 'back',
    posture: { ...WIDE_HANG, arms: pinHand(0, 215, 46, DOWN_OUT) },
    keyframes: [
      { shoulders: [0, 160] },
      { shoulders: [-12, 203], pitch: -8 },
      { shoulders: [0, 160] },
      { shoulders: [8, 202], neckFlexion: 25 },
    ],
    props: PULL_UP_BAR,
    playback: 'steps',
    stillIndex: 1,
    cues: ['fullHang', 'elbowsDown', 'painFreeRange'],
  },
  rearPullUp: {
    view: 'backDiagonal',
    posture: { ...WIDE_HANG, arms: pinHand(0, 215, 46, DOWN_OUT) },
    keyframes: [{ shoulders: [0, 160] }, { shoulders: [9, 203], pitch: 8, neckFlexion: 25 }],
    props: PULL_UP_BAR,
    cues: ['fullHang', 'elbowsDown', 'painFreeRange'],
  },
  sideToSidePullUp: {
    view: 'back',
    posture: WIDE_HANG,
    keyframes: [{ shoulders: [0, 157] }, { shoulders: [-12, 201, 20] }],
    playback: 'steps',
    props: PULL_UP_BAR,
    isMirrored: true,
    stillIndex: 1,
    cues: ['fullHang', 'noSwinging'],
  },
  chinUp: {
    view: 'diagonal',
    posture: { ...HANGING, arms: pinHand(0, 215, 19), legs: bendLimb(6, 45, 0, 0, 30) },
    keyframes: [{ shoulders: [0, 153.5] }, { shoulders: [-16, 206], pitch: -10 }],
    props: PULL_UP_BAR,
    cues: ['fullHang', 'elbowsDown', 'chinOverBar'],
  },
  sternumChinUp: {
    view: 'diagonal',
    posture: { ...HANGING, legs: bendLimb(0, 45, 0, 0, 30) },
    keyframes: [
      { shoulders: [0, 153.5] },
      {
        shoulders: [-22, 200],
        pitch: -50,
        spineFlexion: -14,
        neckFlexion: -20,
        legs: bendLimb(-15, 45, 0, 0, 30),
      },
    ],
    props: PULL_UP_BAR,
    cues: ['fullHang', 'chestUp', 'squeezeBlades'],
  },
  gorillaChinUp: {
    view: 'diagonal',
    posture: { ...HANGING, arms: pinHand(0, 215, 19) },
    keyframes: [
      { legs: bendLimb(0, 85, 0, 0, 30) },
      { shoulders: [-16, 204], pitch: -22, spineFlexion: 16, legs: bendLimb(105, 115, 0, 0, 30) },
    ],
    props: PULL_UP_BAR,
    cues: ['curlPelvis', 'chinOverBar', 'noSwinging'],
  },
  scapularPullUp: {
    view: 'back',
    posture: { ...HANGING, legs: bendLimb(4, 40, 0, 0, 30) },
    keyframes: [
      { shoulders: [0, 147.5], shrug: 6 },
      { shoulders: [0, 156.5], shrug: -3 },
    ],
    props: PULL_UP_BAR,
    restingArm: bendLimb(0, 6, 8),
    cues: ['straightArms', 'reachWithShoulders'],
  },
  muscleUp: {
    view: 'diagonal',
    implement: 'rings',
    posture: { ...HANGING, arms: pinHand(0, 215, 28, [-0.5, -0.6, 0.3]) },
    keyframes: [
      { shoulders: [0, 154] },
      { shoulders: [-18, 202], pitch: -24, legs: bendLimb(25, 6, 0, 0, 30) },
      { shoulders: [14, 234], pitch: 35, legs: bendLimb(55, 6, 0, 0, 30) },
      { shoulders: [3, 276], pitch: 4 },
    ],
    mount: [0, 305, 27],
    hasTwinMounts: true,
    stillIndex: 2,
    cues: ['pullToChest', 'fastTurnover', 'fullExtension'],
  },
  ropeLean: {
    view: 'side',
    posture: { ankles: [0, 7], legs: pinFoot(0, 7, 12, -25) },
    keyframes: [
      { pitch: -22, arms: pinHand(-30, 130, 4) },
      { pitch: -54, arms: pinHand(-66, 126, 4) },
    ],
    props: [createRod([10, 215, 0], anchorAt('hands'), ROPE_RADIUS_CM, 'band', 'middle')],
    cues: ['straightLine', 'gripHard', 'lowerSlowly'],
  },
  ropeClimb: {
    view: 'side',
    posture: { pitch: -10 },
    keyframes: [
      {
        shoulders: [-14, 150],
        rightArm: pinHand(0, 206, 2),
        leftArm: pinHand(0, 192, 2),
        legs: pinFoot(-2, 22, 4, 20),
      },
      {
        shoulders: [-18, 180],
        rightArm: pinHand(0, 206, 2),
        leftArm: pinHand(0, 192, 2),
        legs: pinFoot(0, 92, 4, 10),
      },
      {
        shoulders: [-14, 216],
        rightArm: pinHand(0, 206, 2),
        leftArm: pinHand(0, 266, 2),
        legs: pinFoot(0, 92, 4, 10),
      },
    ],
    playback: 'restart',
    props: [createRod([0, 6, 0], [0, 280, 0], ROPE_RADIUS_CM, 'band', 'support')],
    cues: ['useLegs', 'gripHard', 'lowerSlowly'],
  },
};
