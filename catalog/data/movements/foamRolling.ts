import { CHAIR, createFoamRoller } from './equipment/furniture';
import { FORWARD_OUT, HAND_ON_CHEST, HAND_ON_HIP, SEATED, SUPINE_KNEES_BENT } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, type PoseInput } from '../../src/exercises/poseInput';
import { createCrossbar, createCylinder } from '../../src/exercises/props';

const ROLLER = [createFoamRoller(0)];
const ON_SIDE: PoseInput = { yaw: 90, rightArm: HAND_ON_HIP };

export const FOAM_ROLLING_MOVEMENTS: MovementDefinitions = {
  rollCalves: {
    view: 'side',
    posture: { arms: pinHand(-92, 4, 24) },
    keyframes: [
      { hips: [-70, 17], pitch: -24, spineFlexion: 10, legs: bendLimb(69, 0, 0, 0, 20) },
      { hips: [-54, 18], pitch: -40, spineFlexion: 14, legs: bendLimb(53, 0, 0, 0, 20) },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender'],
  },
  rollHamstrings: {
    view: 'side',
    posture: { arms: pinHand(-58, 4, 24) },
    keyframes: [
      { hips: [-34, 25], pitch: -36, spineFlexion: 8, legs: bendLimb(60, 6, 0, 0, 20) },
      { hips: [-14, 29], pitch: -54, spineFlexion: 14, legs: bendLimb(36, 6, 0, 0, 20) },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender'],
  },
  rollGlutes: {
    view: 'side',
    posture: { arms: pinHand(-42, 4, 24), leftLeg: pinFoot(54) },
    keyframes: [
      { hips: [-5, 26], pitch: -42, spineFlexion: 10, rightLeg: pinFoot(30, 54, -10, -60, FORWARD_OUT) },
      { hips: [8, 26], pitch: -48, spineFlexion: 10, rightLeg: pinFoot(36, 56, -10, -60, FORWARD_OUT) },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
  rollLowerBack: {
    view: 'side',
    posture: { arms: HAND_ON_CHEST, legs: pinFoot(66), spineFlexion: 14, neckFlexion: 15 },
    keyframes: [
      { hips: [10, 23], pitch: -72 },
      { hips: [26, 21], pitch: -74 },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'brace', 'painFreeRange'],
  },
  rollUpperBack: {
    view: 'side',
    posture: { arms: HAND_ON_CHEST, legs: pinFoot(82), spineFlexion: 8, neckFlexion: 15 },
    keyframes: [
      { hips: [28, 23], pitch: -84 },
      { hips: [46, 25], pitch: -88 },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'hipsHigh', 'pauseOnTender'],
  },
  rollNeck: {
    view: 'side',
    posture: { ...SUPINE_KNEES_BENT, hips: [56, 11], pitch: -80, legs: pinFoot(104), arms: HAND_ON_CHEST },
    keyframes: [
      { neckTilt: -18, neckFlexion: -4 },
      { neckTilt: 18, neckFlexion: -14 },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'painFreeRange'],
  },
  rollQuads: {
    view: 'side',
    posture: { neckFlexion: -15, arms: pinHand(98, 4, 14) },
    keyframes: [
      { hips: [10, 26], pitch: 80, legs: bendLimb(-8, 6, 0, 0, 50) },
      { hips: [32, 26], pitch: 80, legs: bendLimb(-5, 6, 0, 0, 50) },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'noSagging', 'pauseOnTender'],
  },
  rollShins: {
    view: 'side',
    posture: { arms: pinHand(46, 4) },
    keyframes: [
      { hips: [-18, 56], pitch: 80, legs: pinFoot(-32, 21, 9, 150) },
      { hips: [-8, 48], pitch: 74, legs: pinFoot(-10, 20, 9, 150) },
    ],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender'],
  },
  rollAdductors: {
    view: 'overhead',
    posture: {
      pitch: 80,
      neckFlexion: -15,
      arms: pinHand(78, 4, 14),
      leftLeg: pinFoot(-82, 12, 10, 120),
      rightLeg: bendLimb(0, 85, 68, 80, 30),
    },
    keyframes: [{ hips: [0, 22, -4] }, { hips: [0, 22, 10] }],
    props: [createCylinder([-36, 8, 36], [12, 8, 36], 8, 'band', 'support')],
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
  rollOuterThigh: {
    view: 'side',
    posture: {
      ...ON_SIDE,
      leftArm: pinHand(74, 4, -28, [0, 0, 1]),
      pitch: 68,
      leftLeg: bendLimb(0, 0, -14),
      rightLeg: bendLimb(35, 60, -4),
    },
    keyframes: [{ hips: [10, 33] }, { hips: [32, 35] }],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
  rollOuterShin: {
    view: 'side',
    posture: {
      ...ON_SIDE,
      leftArm: pinHand(118, 4, -28, [0, 0, 1]),
      pitch: 66,
      leftLeg: bendLimb(0, 0, -23),
      rightLeg: bendLimb(0, 0, 19),
    },
    keyframes: [{ hips: [56, 31] }, { hips: [72, 31] }],
    props: ROLLER,
    cues: ['rollSlowly', 'hipsHigh', 'bothSides'],
  },
  rollLats: {
    view: 'side',
    posture: {
      ...ON_SIDE,
      pitch: 66,
      leftArm: bendLimb(0, 4, 152),
      leftLeg: bendLimb(0, 6, -21),
      rightLeg: bendLimb(25, 50, 10),
    },
    keyframes: [{ hips: [-42, 17] }, { hips: [-30, 17] }],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
  rollUpperArm: {
    view: 'side',
    posture: {
      ...ON_SIDE,
      pitch: 68,
      leftArm: bendLimb(0, 10, 158),
      leftLeg: bendLimb(0, 6, -19),
      rightLeg: bendLimb(25, 50, 10),
    },
    keyframes: [{ hips: [-74, 17] }, { hips: [-62, 17] }],
    props: ROLLER,
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
  rollFoot: {
    view: 'side',
    posture: { ...SEATED, arms: pinHand(28, 66, 14) },
    keyframes: [{ rightLeg: pinFoot(42, 17) }, { rightLeg: pinFoot(56, 17) }],
    props: [...CHAIR, createCrossbar([56, 5, 11], 10, 5, 'band', 'support')],
    cues: ['rollSlowly', 'pauseOnTender', 'bothSides'],
  },
};
