import { PRONE_INCLINE_BENCH } from './equipment/furniture';
import { MACHINE_SEAT } from './equipment/machines';
import {
  ARM_DOWN,
  DOWN_OUT,
  FLOOR_SEATED,
  MACHINE_SEATED,
  OUT,
  PRONE_ON_INCLINE_BENCH,
  STAGGERED,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinToChest } from '../../src/exercises/poseInput';

const PRESS_BOTTOM = bendLimb(10, 128, 62, 88);
const PRESS_TOP = bendLimb(0, 8, 174, 90);
const BAR_AT_CHIN = pinToChest(13, 3, 28, [0.6, -1, 0.4]);
const BAR_OVERHEAD = pinToChest(0, 61.5, 28, [0.6, -0.4, 1]);
const BAR_BEHIND_NECK = pinToChest(-11, 6, 36, DOWN_OUT);

export const SHOULDER_PRESS_MOVEMENTS: MovementDefinitions = {
  shoulderPress: {
    view: 'frontDiagonal',
    implement: 'dumbbells',
    keyframes: [{ arms: PRESS_BOTTOM }, { arms: PRESS_TOP }],
    mount: [0, 12, 76],
    hasTwinMounts: true,
    cues: ['wristsOverElbows', 'ribsDown', 'lockOverhead'],
  },
  overheadPress: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { arms: BAR_AT_CHIN, neckFlexion: -10 },
      { arms: pinToChest(13, 30, 28, [0.8, -1, 0.6]), neckFlexion: -14 },
      { arms: BAR_OVERHEAD },
    ],
    cues: ['brace', 'barClose', 'lockOverhead'],
  },
  behindNeckPress: {
    view: 'backDiagonal',
    implement: 'backBarbell',
    posture: { neckFlexion: 12 },
    keyframes: [{ arms: BAR_BEHIND_NECK }, { arms: pinToChest(-3, 59, 36, DOWN_OUT) }],
    cues: ['lightWeight', 'wristsOverElbows', 'painFreeRange'],
  },
  bradfordPress: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { arms: pinToChest(13, 3, 33, DOWN_OUT) },
      { arms: pinToChest(12, 32, 33, DOWN_OUT) },
      { arms: pinToChest(-8, 36, 33, DOWN_OUT), neckFlexion: 12 },
      { arms: pinToChest(-12, 8, 33, DOWN_OUT), neckFlexion: 14 },
    ],
    stillIndex: 2,
    cues: ['lightWeight', 'noLockout', 'ribsDown'],
  },
  arnoldPress: {
    view: 'frontDiagonal',
    implement: 'dumbbells',
    keyframes: [
      { arms: pinToChest(22, 6, 14, [0.6, -1, 0]) },
      { arms: pinToChest(8, 20, 44, DOWN_OUT) },
      { arms: pinToChest(2, 61.5, 22, OUT) },
    ],
    stillIndex: 1,
    cues: ['wristsOverElbows', 'ribsDown', 'lockOverhead'],
  },
  machineShoulderPress: {
    view: 'diagonal',
    implement: 'lever',
    posture: MACHINE_SEATED,
    keyframes: [{ arms: pinToChest(12, 10, 36, DOWN_OUT) }, { arms: pinToChest(10, 59, 30, DOWN_OUT) }],
    props: MACHINE_SEAT,
    mount: [-50, 136],
    cues: ['backOnPad', 'wristsOverElbows', 'noLockout'],
  },
  floorSeatedPress: {
    view: 'frontDiagonal',
    implement: 'kettlebells',
    posture: { ...FLOOR_SEATED, legs: pinFoot(78, 5, 44, -70) },
    keyframes: [{ arms: PRESS_BOTTOM }, { arms: PRESS_TOP }],
    cues: ['torsoUpright', 'lockOverhead'],
  },
  cubanPress: {
    view: 'frontDiagonal',
    implement: 'dumbbells',
    keyframes: [
      { arms: ARM_DOWN },
      { arms: bendLimb(0, 90, 88, -80) },
      { arms: bendLimb(0, 90, 88, 90) },
      { arms: PRESS_TOP },
    ],
    stillIndex: 2,
    durationMs: 5200,
    cues: ['lightWeight', 'elbowsHigh', 'lockOverhead'],
  },
  pronePress: {
    view: 'side',
    implement: 'lightBarbell',
    posture: PRONE_ON_INCLINE_BENCH,
    keyframes: [{ arms: pinToChest(16, 6, 30, DOWN_OUT) }, { arms: pinToChest(24, 56, 28, DOWN_OUT) }],
    props: PRONE_INCLINE_BENCH,
    cues: ['lightWeight', 'fullExtension'],
  },
  landminePress: {
    view: 'side',
    implement: 'landmine',
    posture: STAGGERED,
    keyframes: [
      { hips: [-8, 78], arms: pinToChest(20, -2, 6) },
      { hips: [4, 88], pitch: 18, arms: pinToChest(38, 48, 6) },
    ],
    mount: [170, 4],
    cues: ['useLegs', 'pushExplosively', 'brace'],
  },
};
