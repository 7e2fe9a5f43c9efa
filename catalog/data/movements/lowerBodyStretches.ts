import { anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';

import { CHAIR, createBench, createCrossBench, createPost, createWall } from './equipment/furniture';
import { createCircle } from './keyframes';
import {
  ALL_FOURS,
  FLOOR_SEATED,
  HALF_KNEELING,
  HAND_BEHIND_HEAD,
  HAND_ON_HIP,
  OUT,
  PRONE,
  SEATED,
  SIDE_LYING,
  SUPINE,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToChest, pinToes } from '../../src/exercises/poseInput';
import { createRod } from '../../src/exercises/props';

const KNEE_HUGGED = bendLimb(132, 130, 4, 0, 25);
const FOOT_STRAP = SIDES.map((side) =>
  createRod(anchorAt(`${side}Hand`), anchorLocal('rightAnkle', 11, -6), 1, 'band', 'middle'),
);
const BUTTERFLY_LEG = pinFoot(34, 6, 4, -20, [0.2, 0.35, 1]);
const TUCKED_LEG = pinFoot(30, 6, 0, -20, [0.2, 0.2, 1]);
const ARMS_SPREAD = bendLimb(-5, 0, 82);

export const LOWER_BODY_STRETCH_MOVEMENTS: MovementDefinitions = {
  lyingHamstringStretch: {
    view: 'side',
    posture: SUPINE,
    keyframes: [
      { rightLeg: bendLimb(68, 4), arms: pinToChest(30, -44, 12) },
      { rightLeg: bendLimb(98, 2), arms: pinToChest(40, -42, 12) },
    ],
    restingLimb: 'leftLeg',
    partner: { x: 58, joint: 'rightAnkle' },
    cues: ['legsStraight', 'holdStretch', 'bothSides'],
  },
  hamstring9090: {
    view: 'side',
    posture: { ...SUPINE, arms: pinToChest(27, -50, 13) },
    keyframes: [{ rightLeg: bendLimb(92, 92) }, { rightLeg: bendLimb(92, 4) }],
    restingLimb: 'leftLeg',
    cues: ['toesToShin', 'noBouncing', 'bothSides'],
  },
  lyingLegOpen: {
    view: 'overhead',
    posture: { ...SUPINE, leftArm: ARMS_SPREAD, rightArm: pinToChest(26, -22, 30) },
    keyframes: [{ rightLeg: bendLimb(86, 2) }, { rightLeg: bendLimb(80, 2, 62) }],
    props: FOOT_STRAP.slice(1),
    restingLimb: 'leftLeg',
    cues: ['legsStraight', 'hipsDown', 'holdStretch'],
  },
  lyingStraddle: {
    view: 'frontDiagonal',
    posture: { ...SUPINE, arms: ARMS_SPREAD },
    keyframes: [{ legs: bendLimb(88, 2, 6) }, { legs: bendLimb(88, 2, 48) }],
    cues: ['legsStraight', 'noBouncing', 'holdStretch'],
  },
  lyingButterfly: {
    view: 'overhead',
    posture: SUPINE,
    keyframes: [{ legs: pinFoot(46, 7, 5, 0, [1, 0, 0.2]) }, { legs: pinFoot(46, 7, 4, -20, [0.3, 0, 1]) }],
    cues: ['lowerBackDown', 'noBouncing', 'holdStretch'],
  },
  lyingCrossover: {
    view: 'overhead',
    posture: { ...SUPINE, arms: ARMS_SPREAD },
    keyframes: [
      { leftLeg: bendLimb(70, 2) },
      { hips: [0, 15], yaw: 40, twist: -40, leftLeg: bendLimb(72, 2, -46) },
    ],
    cues: ['shouldersOnFloor', 'noBouncing', 'bothSides'],
  },
  kneeAcross: {
    view: 'overhead',
    posture: { ...SUPINE, arms: ARMS_SPREAD },
    keyframes: [
      { rightLeg: bendLimb(88, 95) },
      { hips: [0, 15], yaw: -52, twist: 52, rightLeg: bendLimb(84, 95, -32) },
    ],
    cues: ['shouldersOnFloor', 'holdStretch', 'bothSides'],
  },
  kneeToChest: {
    view: 'side',
    posture: SUPINE,
    keyframes: [
      { rightLeg: bendLimb(100, 110, 4, 0, 25), arms: pinToChest(40, -42, 14) },
      { rightLeg: KNEE_HUGGED, arms: pinToChest(36, -28, 14) },
    ],
    cues: ['lowerBackDown', 'holdStretch', 'bothSides'],
  },
  kneesToChest: {
    view: 'side',
    posture: SUPINE,
    keyframes: [
      { legs: bendLimb(100, 110, 4, 0, 25), arms: pinToChest(40, -42, 16) },
      { legs: KNEE_HUGGED, spineFlexion: 14, neckFlexion: 20, arms: pinToChest(34, -22, 16) },
    ],
    cues: ['breatheSteadily', 'holdStretch'],
  },
  figureFour: {
    view: 'diagonal',
    posture: SUPINE,
    keyframes: [
      {
        leftLeg: bendLimb(78, 95),
        rightLeg: pinFoot(2, 50, -12, -100, [0.3, 0.2, 1]),
        arms: pinToChest(26, -50, 8),
      },
      {
        leftLeg: bendLimb(112, 100),
        rightLeg: pinFoot(-20, 46, -12, -130, [0.3, 0.2, 1]),
        arms: pinToChest(26, -38, 8),
        neckFlexion: 12,
      },
    ],
    partner: { x: 76, joint: 'leftAnkle' },
    cues: ['lowerBackDown', 'holdStretch', 'bothSides'],
  },
  seatedForwardFold: {
    view: 'side',
    posture: FLOOR_SEATED,
    keyframes: [
      { pitch: 4, arms: pinHand(36, 22, 16) },
      { pitch: 36, spineFlexion: 28, neckFlexion: 8, arms: pinHand(88, 22, 13) },
    ],
    partner: { x: -38, joint: 'chest' },
    cues: ['lengthenSpine', 'noBouncing', 'holdStretch'],
  },
  seatedSingleLegReach: {
    view: 'diagonal',
    posture: { ...FLOOR_SEATED, leftLeg: TUCKED_LEG },
    keyframes: [
      { pitch: 6, arms: pinHand(38, 22, 14) },
      { pitch: 36, spineFlexion: 24, rightArm: pinHand(88, 22, 13), leftArm: pinHand(84, 22, -4) },
    ],
    cues: ['toesToShin', 'holdStretch', 'bothSides'],
  },
  seatedStrapStretch: {
    view: 'side',
    posture: { ...FLOOR_SEATED, leftLeg: TUCKED_LEG },
    keyframes: [
      { pitch: 4, arms: pinHand(48, 40, 10), rightLeg: pinFoot(86, 5, 10, -55) },
      { pitch: 16, arms: pinHand(42, 40, 10), rightLeg: pinFoot(86, 5, 10, -105) },
    ],
    props: FOOT_STRAP,
    cues: ['toesToShin', 'holdStretch', 'bothSides'],
  },
  legHug: {
    view: 'side',
    posture: { ...FLOOR_SEATED, legs: pinFoot(62) },
    keyframes: [
      { pitch: 2, arms: pinHand(34, 26, 8, OUT) },
      { pitch: 14, spineFlexion: 42, neckFlexion: 25, legs: pinFoot(70), arms: pinHand(38, 20, 6, OUT) },
    ],
    cues: ['breatheSteadily', 'holdStretch'],
  },
  straddleStretch: {
    view: 'frontDiagonal',
    posture: { ...FLOOR_SEATED, legs: pinFoot(62, 5, 68, -70) },
    keyframes: [{ arms: pinHand(30, 14, 16) }, { pitch: 44, spineFlexion: 18, arms: pinHand(86, 5, 18) }],
    cues: ['lengthenSpine', 'legsStraight', 'holdStretch'],
  },
  butterflyStretch: {
    view: 'frontDiagonal',
    posture: { ...FLOOR_SEATED, legs: BUTTERFLY_LEG, arms: HAND_BEHIND_HEAD },
    keyframes: [{ pitch: 0 }, { pitch: 18, spineFlexion: 30, neckFlexion: 15 }],
    stillIndex: 0,
    cues: ['noBouncing', 'holdStretch'],
  },
  chairHamstringStretch: {
    view: 'side',
    posture: { ...SEATED, hips: [12, 53], leftLeg: pinFoot(52), rightLeg: pinFoot(84, 7, 11, -45) },
    keyframes: [{ arms: pinHand(44, 56, 14) }, { pitch: 42, spineFlexion: 12, arms: pinHand(74, 32, 12) }],
    restingLimb: 'leftLeg',
    props: CHAIR,
    cues: ['flatBack', 'holdStretch', 'bothSides'],
  },
  toeTouch: {
    view: 'side',
    keyframes: [
      { pitch: 0 },
      { hips: [-14, 91.5], pitch: 104, spineFlexion: 36, neckFlexion: 10, arms: bendLimb(122, 2) },
    ],
    cues: ['legsStraight', 'noBouncing', 'breatheSteadily'],
  },
  standingToePull: {
    view: 'side',
    posture: { leftLeg: pinFoot(-8), rightLeg: pinFoot(36, 7, 11, -40) },
    keyframes: [
      { hips: [-6, 82], pitch: 16, arms: pinHand(18, 74, 14) },
      { hips: [-18, 73], pitch: 72, spineFlexion: 20, arms: pinHand(46, 24, 12) },
    ],
    restingLimb: 'leftLeg',
    cues: ['toesToShin', 'holdStretch', 'bothSides'],
  },
  runnerStretch: {
    view: 'side',
    posture: { rightLeg: pinFoot(40), leftLeg: pinToes(-62, 55) },
    keyframes: [
      { hips: [2, 46], pitch: 70, arms: pinHand(44, 4, 24) },
      { hips: [-14, 70], pitch: 90, spineFlexion: 22, arms: pinHand(40, 4, 24) },
    ],
    cues: ['noBouncing', 'holdStretch', 'bothSides'],
  },
  lungeWithRotation: {
    view: 'diagonal',
    posture: {
      hips: [-2, 42],
      pitch: 68,
      leftLeg: pinFoot(42, 7, 20),
      rightLeg: pinToes(-88, 60),
      leftArm: pinHand(44, 4, 4),
    },
    keyframes: [{ rightArm: pinHand(44, 4, 20) }, { twist: 75, rightArm: bendLimb(0, 0, 96) }],
    cues: ['lengthenSpine', 'rotateTorso', 'bothSides'],
  },
  inchworm: {
    view: 'side',
    keyframes: [
      { hips: [-2, 92], pitch: 118, spineFlexion: 28, arms: pinHand(42, 4) },
      {
        hips: [40, 86],
        pitch: 122,
        legs: pinToes(0, 25),
        rightArm: pinHand(104, 4),
        leftArm: pinHand(88, 4),
      },
      { hips: [96, 48], pitch: 71, legs: pinToes(0, 75), arms: pinHand(142, 4) },
    ],
    stillIndex: 1,
    cues: ['legsStraight', 'noSagging'],
  },
  kneelingHipFlexor: {
    view: 'side',
    posture: { ...HALF_KNEELING, leftLeg: pinFoot(56), arms: HAND_ON_HIP },
    keyframes: [{ pitch: 0 }, { hips: [20, 45], pitch: -4, spineFlexion: -6 }],
    restingLimb: 'leftLeg',
    cues: ['hipsForward', 'holdStretch', 'bothSides'],
  },
  standingHipFlexor: {
    view: 'side',
    posture: { leftLeg: pinFoot(32), rightLeg: pinToes(-48, 35), arms: HAND_ON_HIP },
    keyframes: [{ hips: [-4, 84] }, { hips: [6, 76], pitch: -4, spineFlexion: -6 }],
    restingLimb: 'leftLeg',
    cues: ['hipsForward', 'holdStretch', 'bothSides'],
  },
  elevatedQuadStretch: {
    view: 'side',
    posture: { leftLeg: pinFoot(14), rightLeg: pinFoot(-48, 51, 10, 150), arms: HAND_ON_HIP },
    keyframes: [{ hips: [4, 91] }, { hips: [-10, 76], pitch: -4 }],
    restingLimb: 'leftLeg',
    props: createCrossBench(-62),
    cues: ['hipsForward', 'holdStretch', 'bothSides'],
  },
  allFoursQuadStretch: {
    view: 'side',
    posture: ALL_FOURS,
    keyframes: [
      { rightLeg: bendLimb(30, 120, 0, 0, 50), rightArm: bendLimb(-30, 4, 2) },
      { rightLeg: bendLimb(-6, 142, 0, 0, 50), rightArm: bendLimb(-24, 4, -4), twist: 20 },
    ],
    restingLimb: 'leftLeg',
    cues: ['heelToGlute', 'holdStretch', 'bothSides'],
  },
  proneQuadStretch: {
    view: 'side',
    posture: PRONE,
    keyframes: [
      { rightLeg: bendLimb(2, 112, 0, 0, 50), rightArm: bendLimb(-24, 4) },
      { spineFlexion: -10, rightLeg: bendLimb(-4, 152, 0, 0, 50), rightArm: bendLimb(-28, 2, -4) },
    ],
    cues: ['heelToGlute', 'hipsDown', 'holdStretch'],
  },
  sideQuadStretch: {
    view: 'overhead',
    posture: SIDE_LYING,
    keyframes: [
      { rightLeg: bendLimb(10, 105, 0, 0, 40), rightArm: bendLimb(-14, 8) },
      { rightLeg: bendLimb(-18, 146, 0, 0, 40), rightArm: bendLimb(-28, 2, -6) },
    ],
    restingLimb: 'leftLeg',
    cues: ['heelToGlute', 'hipsForward', 'holdStretch'],
  },
  supineQuadStretch: {
    view: 'side',
    posture: { hips: [0, 55], pitch: -90, leftLeg: pinFoot(40, 51, 6) },
    keyframes: [
      { rightLeg: bendLimb(-10, 95, 14, 0, 40), rightArm: bendLimb(-14, 4, 10) },
      { rightLeg: bendLimb(-22, 140, 14, 0, 40), rightArm: bendLimb(-28, 2, 6) },
    ],
    restingLimb: 'leftLeg',
    props: createBench(-86, 62),
    cues: ['heelToGlute', 'ribsDown', 'holdStretch'],
  },
  halfLocust: {
    view: 'side',
    posture: { ...PRONE, arms: bendLimb(4, 0, 6) },
    keyframes: [{ spineFlexion: 0 }, { rightLeg: bendLimb(-28, 2, 0, 0, 60) }],
    restingLimb: 'leftLeg',
    cues: ['hipsDown', 'legsStraight', 'bothSides'],
  },
  wallCalfStretch: {
    view: 'side',
    posture: { leftLeg: pinFoot(22), rightLeg: pinFoot(-36), arms: pinHand(72, 134) },
    keyframes: [
      { hips: [-2, 85], pitch: 16 },
      { hips: [12, 78], pitch: 26 },
    ],
    restingLimb: 'leftLeg',
    props: [createWall(79)],
    cues: ['heelDown', 'holdStretch', 'bothSides'],
  },
  elbowCalfStretch: {
    view: 'side',
    posture: { ankles: [0, 7], arms: pinHand(66, 162, 16) },
    keyframes: [{ pitch: 14 }, { pitch: 19 }],
    props: [createWall(73)],
    cues: ['heelDown', 'legsStraight', 'holdStretch'],
  },
  soleusStretch: {
    view: 'side',
    posture: { leftLeg: pinFoot(20), rightLeg: pinFoot(-18), arms: HAND_ON_HIP },
    keyframes: [{ hips: [0, 90] }, { hips: [-2, 72], pitch: 8 }],
    cues: ['heelDown', 'holdStretch', 'bothSides'],
  },
  frontLegSwing: {
    view: 'side',
    posture: { leftArm: pinHand(34, 104, 34), rightArm: HAND_ON_HIP },
    keyframes: [
      { pitch: 8, rightLeg: bendLimb(-26, 14, 2, 0, 20) },
      { pitch: -6, rightLeg: bendLimb(78, 4, 2) },
    ],
    restingLimb: 'leftLeg',
    props: createPost([36, 110, -36]),
    durationMs: 1700,
    cues: ['standTall', 'buildRange', 'bothSides'],
  },
  sideLegSwing: {
    view: 'front',
    posture: { arms: HAND_ON_HIP },
    keyframes: [{ rightLeg: bendLimb(16, 2, -16) }, { roll: -8, rightLeg: bendLimb(4, 2, 48) }],
    restingLimb: 'leftLeg',
    durationMs: 1700,
    cues: ['standTall', 'buildRange', 'bothSides'],
  },
  standingHipCircles: {
    view: 'frontDiagonal',
    posture: { arms: HAND_ON_HIP },
    keyframes: createCircle((cosine, sine) => ({
      rightLeg: bendLimb(68 + 26 * cosine, 95, 32 + 32 * sine, 0, 20),
    })),
    playback: 'cycle',
    restingLimb: 'leftLeg',
    durationMs: 2400,
    stillIndex: 1,
    cues: ['smoothCircles', 'torsoStill', 'bothDirections'],
  },
  allFoursHipCircles: {
    view: 'backDiagonal',
    posture: ALL_FOURS,
    keyframes: createCircle((cosine, sine) => ({
      rightLeg: bendLimb(58 + 38 * cosine, 95, 42 + 24 * sine, 0, 40),
    })),
    playback: 'cycle',
    restingLimb: 'leftLeg',
    durationMs: 2400,
    stillIndex: 2,
    cues: ['smoothCircles', 'torsoStill', 'bothDirections'],
  },
  kneeCircles: {
    view: 'diagonal',
    posture: { hips: [-16, 78], pitch: 48, neckFlexion: -20 },
    keyframes: createCircle((cosine, sine) => ({
      hips: [-16, 77 - 4 * cosine],
      rightLeg: pinFoot(0, 7, 7, 0, [1, 0.8, 0.7 * sine]),
      leftLeg: pinFoot(0, 7, 7, 0, [1, 0.8, -0.7 * sine]),
      rightArm: pinHand(14, 55, 10 + 9 * sine),
      leftArm: pinHand(14, 55, 10 - 9 * sine),
    })),
    playback: 'cycle',
    durationMs: 2000,
    cues: ['smoothCircles', 'feetPlanted', 'bothDirections'],
  },
  ankleCircles: {
    view: 'diagonal',
    posture: { arms: HAND_ON_HIP },
    keyframes: createCircle((cosine, sine) => ({
      rightLeg: bendLimb(48, 42, 2, 16 * sine, 15 + 32 * cosine),
    })),
    playback: 'cycle',
    restingLimb: 'leftLeg',
    durationMs: 1600,
    cues: ['smoothCircles', 'bothDirections'],
  },
  sideLyingLegHold: {
    view: 'side',
    posture: SIDE_LYING,
    keyframes: [
      { rightLeg: bendLimb(0, 110, 55, 80), rightArm: bendLimb(0, 10, 22) },
      { rightLeg: bendLimb(0, 6, 98, 80), rightArm: bendLimb(0, 4, 44) },
    ],
    cues: ['noBouncing', 'holdStretch', 'bothSides'],
  },
};
