import { anchorAt } from '@dayring/core/exercises/figure/shape';

import { createPlates } from './equipment/freeWeights';
import { createBench, createPost, createSeat } from './equipment/furniture';
import { SHOULDER_PAD_MACHINE } from './equipment/machines';
import {
  BACK_OUT,
  DOWN_OUT,
  FORWARD_OUT,
  HAND_BEHIND_HEAD,
  HAND_ON_HIP,
  ON_FLAT_BENCH,
  OUT,
  SEATED,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinHand, pinToChest } from '../../src/exercises/poseInput';

export const NECK_AND_TRAP_MOVEMENTS: MovementDefinitions = {
  shrug: {
    view: 'frontDiagonal',
    implement: 'barbell',
    posture: { arms: bendLimb(10, 2, 7) },
    keyframes: [{ shrug: -2 }, { shrug: 8 }],
    mount: [56, 12, -24],
    cues: ['shrugStraightUp', 'straightArms', 'pauseAtTop'],
  },
  rearShrug: {
    view: 'backDiagonal',
    implement: 'barbell',
    posture: { arms: bendLimb(-15, 2, 7) },
    keyframes: [{ shrug: -2 }, { shrug: 8 }],
    cues: ['shrugStraightUp', 'straightArms', 'pauseAtTop'],
  },
  machineShrug: {
    view: 'diagonal',
    keyframes: [{ shrug: -2 }, { shrug: 8 }],
    props: SHOULDER_PAD_MACHINE,
    cues: ['shrugStraightUp', 'pauseAtTop'],
  },
  neckPressFront: {
    view: 'diagonal',
    keyframes: [
      { arms: pinToChest(14, 24, 4, [1, -0.5, 0.4]) },
      { arms: pinToChest(15, 23, 4, [1, -0.5, 0.4]), neckFlexion: 6 },
      { arms: HAND_BEHIND_HEAD },
      { arms: HAND_BEHIND_HEAD, neckFlexion: -6 },
    ],
    playback: 'steps',
    durationMs: 6000,
    cues: ['buildPressure', 'breatheSteadily'],
  },
  neckPressSide: {
    view: 'front',
    posture: { leftArm: HAND_ON_HIP, rightArm: pinToChest(2, 23, 13, OUT) },
    keyframes: [{ neckTilt: 0 }, { neckTilt: 6 }],
    cues: ['buildPressure', 'breatheSteadily', 'bothSides'],
  },
  proneNeckExtension: {
    view: 'diagonal',
    implement: 'backOfHeadPlate',
    posture: { hips: [0, 55], pitch: 90, legs: bendLimb(2, 0, 0, 0, 60) },
    keyframes: [
      { neckFlexion: 40, arms: pinToChest(5, 25, 13, FORWARD_OUT) },
      { neckFlexion: -25, arms: pinToChest(-18, 15, 13, FORWARD_OUT) },
    ],
    props: createBench(-76, 48),
    cues: ['lightWeight', 'painFreeRange'],
  },
  supineNeckFlexion: {
    view: 'diagonal',
    implement: 'foreheadPlate',
    posture: ON_FLAT_BENCH,
    keyframes: [
      { neckFlexion: -30, arms: pinToChest(2, 26, 13, FORWARD_OUT) },
      { neckFlexion: 35, arms: pinToChest(23, 11, 13, DOWN_OUT) },
    ],
    props: createBench(-50, 24),
    cues: ['lightWeight', 'painFreeRange'],
  },
  harnessNeckExtension: {
    view: 'side',
    implement: 'harnessPlate',
    posture: { ...SEATED, pitch: 48, arms: pinHand(40, 60, 24, BACK_OUT) },
    keyframes: [{ neckFlexion: 40 }, { neckFlexion: -28 }],
    props: createSeat(),
    cues: ['lightWeight', 'painFreeRange', 'torsoStill'],
  },
  leverShrug: {
    view: 'diagonal',
    implement: 'lever',
    posture: { arms: bendLimb(2, 2, 9) },
    keyframes: [{ shrug: -2 }, { shrug: 8 }],
    mount: [-84, 56],
    props: [...createPost([-84, 56]), ...createPlates(anchorAt('hands', 16, 3), 17, 32)],
    cues: ['shrugStraightUp', 'straightArms', 'pauseAtTop'],
  },
};
