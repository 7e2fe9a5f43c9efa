import { CHAIR, createExerciseBall, createWall } from './equipment/furniture';
import { createCircle } from './keyframes';
import {
  ALL_FOURS,
  DOWN_OUT,
  FEET_APART,
  FLOOR_SEATED,
  HAND_BEHIND_HEAD,
  HAND_ON_HIP,
  KNEELING,
  KNEELING_LEG,
  OUT,
  SEATED,
  SIDE_LYING,
  UP_OUT,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToChest, type PoseInput } from '../../src/exercises/poseInput';

const HEELS_SEATED: PoseInput = { hips: [-36, 29], legs: KNEELING_LEG };
const CROSS_LEGGED: PoseInput = { hips: [0, 10], legs: pinFoot(28, 6, -8, 0, [0.4, 0.25, 1]) };
const SIDE_REACH: PoseInput[] = [
  { rightArm: bendLimb(0, 14, 168, 90) },
  { roll: -5, sideBend: -28, rightArm: bendLimb(0, 34, 178, 90) },
];

export const UPPER_BODY_STRETCH_MOVEMENTS: MovementDefinitions = {
  armCircles: {
    view: 'frontDiagonal',
    keyframes: createCircle((cosine, sine) => ({ arms: pinToChest(16 * cosine, 16 * sine, 80, DOWN_OUT) })),
    playback: 'cycle',
    durationMs: 1200,
    stillIndex: 2,
    cues: ['smoothCircles', 'straightArms', 'bothDirections'],
  },
  elbowCircles: {
    view: 'frontDiagonal',
    keyframes: createCircle((cosine, sine) => ({
      arms: bendLimb(80 + 60 * sine, 152, 52 + 28 * cosine, 40),
    })),
    playback: 'cycle',
    durationMs: 2000,
    cues: ['smoothCircles', 'bothDirections'],
  },
  shoulderCircles: {
    view: 'diagonal',
    keyframes: createCircle((cosine, sine) => ({ shrug: 3 - 5 * cosine, protraction: 5 * sine })),
    playback: 'cycle',
    durationMs: 1800,
    cues: ['smoothCircles', 'bothDirections'],
  },
  wristCircles: {
    view: 'diagonal',
    keyframes: createCircle((cosine, sine) => ({
      wristFlexion: 60 * cosine,
      arms: bendLimb(50, 45, 8, 10 * sine),
    })),
    playback: 'cycle',
    durationMs: 1400,
    cues: ['smoothCircles', 'bothDirections'],
  },
  armSwing: {
    view: 'side',
    keyframes: [{ arms: bendLimb(-30, 4, 6) }, { spineFlexion: -6, arms: bendLimb(172, 4, 6) }],
    durationMs: 2000,
    cues: ['straightArms', 'buildRange'],
  },
  upwardStretch: {
    view: 'frontDiagonal',
    keyframes: [
      { arms: pinToChest(22, 10, 4, OUT) },
      { shrug: 5, neckFlexion: -10, arms: pinToChest(2, 64, 3, OUT) },
    ],
    cues: ['lengthenSpine', 'breatheSteadily', 'holdStretch'],
  },
  sideReach: {
    view: 'front',
    posture: { ...FEET_APART, leftArm: HAND_ON_HIP },
    keyframes: SIDE_REACH,
    cues: ['bendSideways', 'holdStretch', 'bothSides'],
  },
  floorSideReach: {
    view: 'front',
    posture: { ...CROSS_LEGGED, leftArm: pinHand(0, 5, 42, OUT) },
    keyframes: SIDE_REACH,
    cues: ['bendSideways', 'hipsDown', 'bothSides'],
  },
  wristPull: {
    view: 'front',
    posture: { rightArm: pinToChest(2, 56, -4, OUT), leftArm: pinToChest(2, 50, 8, OUT) },
    keyframes: [{ sideBend: 0 }, { roll: -4, sideBend: -22 }],
    cues: ['bendSideways', 'holdStretch', 'bothSides'],
  },
  sideLyingReach: {
    view: 'side',
    posture: { ...SIDE_LYING, leftLeg: bendLimb(40, 80) },
    keyframes: [{ rightArm: bendLimb(0, 10, 80, 90) }, { rightArm: bendLimb(0, 22, 176, 90), sideBend: -6 }],
    cues: ['lengthenSpine', 'holdStretch', 'bothSides'],
  },
  crossBodyStretch: {
    view: 'front',
    keyframes: [
      { rightArm: bendLimb(88, 4, -20), leftArm: pinToChest(30, -6, -4, DOWN_OUT) },
      { rightArm: bendLimb(86, 4, -66), leftArm: pinToChest(17, 2, 8, [0.4, -1, 0.2]) },
    ],
    restingLimb: 'leftArm',
    cues: ['shouldersDown', 'holdStretch', 'bothSides'],
  },
  tricepsStretch: {
    view: 'back',
    keyframes: [
      { rightArm: bendLimb(0, 120, 152, 90), leftArm: pinToChest(0, 30, -22, UP_OUT) },
      { rightArm: bendLimb(0, 152, 186, 100), leftArm: pinToChest(0, 35, -12, UP_OUT), sideBend: -6 },
    ],
    restingLimb: 'leftArm',
    cues: ['ribsDown', 'holdStretch', 'bothSides'],
  },
  elbowsOpenStretch: {
    view: 'frontDiagonal',
    keyframes: [
      { arms: pinToChest(-7, 20, 7, [1, 0, 0.5]) },
      { spineFlexion: -8, arms: pinToChest(-7, 20, 7, [-0.3, 0, 1]) },
    ],
    cues: ['chestUp', 'squeezeBlades', 'holdStretch'],
  },
  elbowsBack: {
    view: 'diagonal',
    keyframes: [
      { arms: pinToChest(-11, -34, 10, OUT) },
      { spineFlexion: -10, neckFlexion: -8, arms: pinToChest(-11, -34, 10, [-1, 0, 0.2]) },
    ],
    cues: ['chestUp', 'squeezeBlades', 'holdStretch'],
  },
  armsBehindStretch: {
    view: 'side',
    keyframes: [{ arms: bendLimb(-18, 2, -10) }, { spineFlexion: -8, arms: bendLimb(-62, 2, -10) }],
    cues: ['chestUp', 'straightArms', 'holdStretch'],
  },
  seatedArmsBack: {
    view: 'side',
    posture: FLOOR_SEATED,
    keyframes: [{ arms: bendLimb(-38, 2, 14) }, { spineFlexion: -6, arms: bendLimb(-78, 2, 14) }],
    partner: { x: -100, joint: 'rightHand' },
    cues: ['chestUp', 'noBouncing', 'holdStretch'],
  },
  shoulderDislocate: {
    view: 'diagonal',
    implement: 'stick',
    keyframes: [
      { arms: bendLimb(16, 0, 30) },
      { arms: bendLimb(140, 0, 30) },
      { arms: bendLimb(232, 0, 34) },
    ],
    stillIndex: 1,
    cues: ['straightArms', 'ribsDown', 'painFreeRange'],
  },
  upperBackStretch: {
    view: 'side',
    keyframes: [
      { arms: pinToChest(36, -8, 3, OUT) },
      { spineFlexion: 24, neckFlexion: 26, pitch: -6, protraction: 6, arms: pinToChest(62, 14, 3, OUT) },
    ],
    cues: ['reachWithShoulders', 'holdStretch'],
  },
  wallLatStretch: {
    view: 'side',
    posture: { leftArm: HAND_ON_HIP, rightArm: pinHand(66, 152) },
    keyframes: [{ pitch: 8 }, { hips: [-16, 89], pitch: 44, spineFlexion: -8 }],
    props: [createWall(73)],
    cues: ['lengthenSpine', 'holdStretch', 'bothSides'],
  },
  ballChestStretch: {
    view: 'frontDiagonal',
    posture: { ...ALL_FOURS, rightArm: pinHand(48, 62, 70, [-1, 0, 0]) },
    keyframes: [{ pitch: 72 }, { pitch: 86, twist: -14 }],
    props: [{ ...createExerciseBall([48, 29, 62]), layer: 'middle' }],
    cues: ['noBouncing', 'holdStretch', 'bothSides'],
  },
  hugBall: {
    view: 'side',
    posture: { ...KNEELING, arms: pinHand(60, 28, 26, OUT) },
    keyframes: [
      { pitch: 34, spineFlexion: 20, arms: pinHand(52, 54, 22, OUT) },
      { hips: [4, 49], pitch: 48, spineFlexion: 52, neckFlexion: 25 },
    ],
    props: [createExerciseBall([44, 26, 0])],
    cues: ['breatheSteadily', 'holdStretch'],
  },
  catStretch: {
    view: 'side',
    posture: ALL_FOURS,
    keyframes: [
      { pitch: 88, spineFlexion: -30, neckFlexion: -25 },
      { pitch: 50, spineFlexion: 42, neckFlexion: 35 },
    ],
    cues: ['breatheSteadily', 'painFreeRange'],
  },
  childPose: {
    view: 'side',
    posture: KNEELING,
    keyframes: [
      { hips: [-2, 50], pitch: 75, arms: pinHand(68, 4) },
      { hips: [-22, 44], pitch: 77, spineFlexion: 12, arms: pinHand(70, 4) },
      { ...HEELS_SEATED, pitch: 80, spineFlexion: 28, neckFlexion: -6, arms: pinHand(72, 4) },
    ],
    cues: ['lengthenSpine', 'breatheSteadily', 'holdStretch'],
  },
  forearmStretch: {
    view: 'side',
    posture: { ...ALL_FOURS, arms: pinHand(38, 4) },
    keyframes: [{ hips: [-4, 49.5] }, { hips: [-22, 42], pitch: 66 }],
    cues: ['straightArms', 'noBouncing', 'holdStretch'],
  },
  camelStretch: {
    view: 'side',
    posture: HEELS_SEATED,
    keyframes: [
      { hips: [-34, 33], arms: bendLimb(-10, 4, 8) },
      { hips: [-18, 45], pitch: -38, spineFlexion: -24, neckFlexion: -25, arms: pinHand(-52, 16, 16) },
    ],
    cues: ['hipsForward', 'chestUp', 'painFreeRange'],
  },
  pelvicTilt: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [
      { hips: [-4, 90], pitch: 14, spineFlexion: -22 },
      { hips: [3, 90], pitch: -12, spineFlexion: 18 },
    ],
    cues: ['curlPelvis', 'softKnees', 'breatheSteadily'],
  },
  handsOnHipsTwist: {
    view: 'back',
    posture: { ...FEET_APART, arms: HAND_ON_HIP },
    keyframes: [{ yaw: 10, twist: 48 }],
    playback: 'steps',
    isMirrored: true,
    cues: ['lengthenSpine', 'feetPlanted'],
  },
  chairTwist: {
    view: 'diagonal',
    posture: { ...SEATED, arms: HAND_BEHIND_HEAD },
    keyframes: [{ pitch: 0 }, { pitch: 30, spineFlexion: 22, twist: -55 }],
    props: CHAIR,
    cues: ['rotateTorso', 'hipsDown', 'bothSides'],
  },
  seatedSpinalTwist: {
    view: 'diagonal',
    posture: { ...FLOOR_SEATED, rightLeg: pinFoot(42, 7, -16), rightArm: pinHand(-24, 4, 22) },
    keyframes: [
      { pitch: -8, leftArm: pinHand(26, 50, 0) },
      { pitch: -8, twist: 55, leftArm: pinHand(26, 40, -22) },
    ],
    cues: ['lengthenSpine', 'holdStretch', 'bothSides'],
  },
  chinToChest: {
    view: 'side',
    posture: { ...FLOOR_SEATED, arms: pinHand(30, 21, 14) },
    keyframes: [{ neckFlexion: 0 }, { spineFlexion: 8, neckFlexion: 48 }],
    cues: ['noBouncing', 'shouldersDown', 'holdStretch'],
  },
  sideNeckStretch: {
    view: 'front',
    keyframes: [
      { rightArm: pinToChest(0, 33, -2, OUT) },
      { neckTilt: 34, rightArm: pinToChest(0, 30, 10, OUT) },
    ],
    cues: ['shouldersDown', 'holdStretch', 'bothSides'],
  },
};
