import { anchorLocal } from '@dayring/core/exercises/figure/shape';

import { createExerciseBall, createSeat } from './equipment/furniture';
import { claspHands } from './keyframes';
import { BAR_ON_BACK, DOWN_OUT, FEET_APART, HAND_ON_HIP, SEATED } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinToChest, type PoseInput } from '../../src/exercises/poseInput';
import { createCrossbar, createRod } from '../../src/exercises/props';

const V_SIT: PoseInput = { hips: [0, 11], pitch: -38, spineFlexion: 10, legs: bendLimb(88, 72, 0, 0, 20) };

export const TWIST_MOVEMENTS: MovementDefinitions = {
  russianTwist: {
    view: 'diagonal',
    posture: { ...V_SIT, arms: pinToChest(38, -20, 5, DOWN_OUT) },
    keyframes: [{ twist: 58 }],
    playback: 'steps',
    isMirrored: true,
    stillIndex: 0,
    cues: ['rotateTorso', 'chestUp'],
  },
  ballTwist: {
    view: 'elevated',
    implement: 'cable',
    posture: { shoulders: [-48, 66], pitch: -80, legs: pinFoot(46, 7, 20), arms: bendLimb(90, 4, -14) },
    keyframes: [{ twist: 65 }, { twist: -25 }],
    props: [createExerciseBall([-52, 29, 0])],
    mount: [-48, 70, 120],
    cues: ['rotateTorso', 'hipsHigh', 'straightArms'],
  },
  standingTwist: {
    view: 'frontDiagonal',
    implement: 'medicineBall',
    posture: { ...FEET_APART, arms: pinToChest(38, -20, 12, DOWN_OUT) },
    keyframes: [{ yaw: 18, twist: 55 }],
    playback: 'steps',
    isMirrored: true,
    cues: ['rotateTorso', 'feetPlanted'],
  },
  barbellTwist: {
    view: 'front',
    posture: { ...SEATED, arms: BAR_ON_BACK },
    keyframes: [{ twist: 48 }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 2800,
    props: [
      ...createSeat(),
      createRod(anchorLocal('chest', -9, 2, -78), anchorLocal('chest', -9, 2, 78), 1.6, 'steel', 'support'),
      ...[-60, 60].map((z) => createCrossbar(anchorLocal('chest', -9, 2, z), 3, 13, 'plate', 'support')),
    ],
    cues: ['rotateTorso', 'hipsDown', 'lightWeight'],
  },
  sideBend: {
    view: 'front',
    implement: 'rightDumbbell',
    posture: { leftArm: HAND_ON_HIP },
    keyframes: [
      { roll: -2, sideBend: -12, rightArm: bendLimb(0, 2, -2) },
      { roll: 6, sideBend: 26, rightArm: bendLimb(0, 2, 34) },
    ],
    cues: ['bendSideways', 'returnSlowly', 'bothSides'],
  },
  barbellSideBend: {
    view: 'front',
    posture: { ...FEET_APART, arms: BAR_ON_BACK },
    keyframes: [{ roll: 5, sideBend: 24 }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 3200,
    props: [
      createRod(anchorLocal('chest', -9, 2, -78), anchorLocal('chest', -9, 2, 78), 1.6, 'steel', 'support'),
      ...[-60, 60].map((z) => createCrossbar(anchorLocal('chest', -9, 2, z), 3, 16, 'plate', 'support')),
    ],
    cues: ['bendSideways', 'lightWeight'],
  },
  cableSideBend: {
    view: 'front',
    implement: 'cable',
    posture: { leftArm: HAND_ON_HIP, rightArm: pinToChest(6, 8, 32, DOWN_OUT) },
    keyframes: [{ sideBend: -6 }, { roll: 4, sideBend: 26 }],
    restingLimb: 'leftArm',
    mount: [0, 195, 72],
    cues: ['bendSideways', 'returnSlowly', 'bothSides'],
  },
  woodChop: {
    view: 'front',
    implement: 'cable',
    posture: FEET_APART,
    keyframes: [
      { twist: 42, ...claspHands(44, 34, 10) },
      { ...claspHands(56, -10), hips: [-4, 86] },
      { hips: [-10, 78, -6], pitch: 18, yaw: -20, twist: -40, ...claspHands(42, -38, -8) },
    ],
    mount: [10, 195, 96],
    stillIndex: 0,
    cues: ['rotateTorso', 'straightArms', 'bothSides'],
  },
  cableLift: {
    view: 'front',
    implement: 'cable',
    posture: FEET_APART,
    keyframes: [
      { hips: [-14, 70, 6], pitch: 22, yaw: 16, twist: 40, ...claspHands(42, -38, 8) },
      { ...claspHands(56, -10), hips: [-4, 86] },
      { twist: -45, ...claspHands(42, 36, -10) },
    ],
    mount: [10, 12, 100],
    cues: ['rotateTorso', 'straightArms', 'bothSides'],
  },
  landmineTwist: {
    view: 'frontDiagonal',
    implement: 'landmine',
    posture: FEET_APART,
    keyframes: [
      { hips: [-4, 86], twist: 48, ...claspHands(46, -30, 10) },
      claspHands(52, 22),
      { hips: [-4, 86], twist: -48, ...claspHands(46, -30, -10) },
    ],
    mount: [175, 4],
    stillIndex: 1,
    cues: ['rotateTorso', 'straightArms', 'brace'],
  },
  pallofPress: {
    view: 'diagonal',
    implement: 'cable',
    posture: { ...FEET_APART, hips: [-4, 87] },
    keyframes: [claspHands(18, -14), claspHands(58, -8)],
    mount: [30, 126, -120],
    cues: ['resistRotation', 'brace', 'bothSides'],
  },
  pallofRotation: {
    view: 'diagonal',
    implement: 'cable',
    posture: { ...FEET_APART, hips: [-4, 87] },
    keyframes: [claspHands(18, -14), claspHands(58, -8), { ...claspHands(58, -8), twist: 60 }],
    mount: [30, 126, -120],
    cues: ['rotateTorso', 'hipsLevel', 'bothSides'],
  },
};
