import { anchorAt, anchorBelow, anchorLocal } from '@dayring/core/exercises/figure/shape';

import {
  createBench,
  createBox,
  createCrossBench,
  createExerciseBall,
  createPad,
  createPost,
  createRollerPad,
} from './equipment/furniture';
import { createRollerLever } from './equipment/machines';
import {
  ALL_FOURS,
  BAR_ON_BACK,
  FORWARD_OUT,
  HAND_ON_CHEST,
  KNEELING_LEG,
  OUT,
  SEATED,
  WIDE_STANCE,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToChest, type PoseInput } from '../../src/exercises/poseInput';
import { createCrossbar, createRod } from '../../src/exercises/props';

const DEADLIFT: PoseInput[] = [
  { hips: [-29, 58], pitch: 60, neckFlexion: -15, arms: pinHand(10, 22, 25) },
  { hips: [-25, 77], pitch: 48, neckFlexion: -10, arms: pinHand(11, 49, 25) },
  { hips: [0, 93], arms: pinHand(12, 82.5, 25) },
];
const DEFICIT_CM = 9;
const DEFICIT_PLATFORM = createBox(-14, 26, DEFICIT_CM);
const BRIDGE: PoseInput = { shoulders: [-50, 11], legs: pinFoot(40), arms: pinHand(9, 4, 26) };
const BRIDGE_KEYFRAMES: PoseInput[] = [{ pitch: -90 }, { pitch: -122, neckFlexion: 34 }];
const KNEELING_CURL: PoseInput = { knees: [0, 6], legs: KNEELING_LEG, arms: HAND_ON_CHEST };

export const HINGE_MOVEMENTS: MovementDefinitions = {
  deadlift: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: DEADLIFT,
    stillIndex: 0,
    cues: ['flatBack', 'barClose', 'pushFloor'],
  },
  snatchDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { hips: [-28, 52], pitch: 58, neckFlexion: -15, arms: pinHand(10, 22, 43) },
      { hips: [-24, 74], pitch: 50, arms: pinHand(12, 49, 43) },
      { arms: pinHand(12, 87.5, 43) },
    ],
    stillIndex: 0,
    cues: ['flatBack', 'barClose', 'pushFloor'],
  },
  deficitDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { legs: pinFoot(0, 16) },
    keyframes: [
      { hips: [-29, 60], pitch: 62, neckFlexion: -15, arms: pinHand(11, 22, 25) },
      { hips: [-25, 86], pitch: 48, arms: pinHand(11, 58, 25) },
      { hips: [0, 102], arms: pinHand(12, 91.5, 25) },
    ],
    props: [DEFICIT_PLATFORM],
    stillIndex: 0,
    cues: ['flatBack', 'barClose', 'pushFloor'],
  },
  sumoDeadlift: {
    view: 'frontDiagonal',
    implement: 'barbell',
    posture: { legs: pinFoot(0, 7, 42, 0, FORWARD_OUT) },
    keyframes: [
      { hips: [-25, 51], pitch: 49, neckFlexion: -22, arms: pinHand(8, 22, 15) },
      { hips: [0, 86.5], arms: pinHand(12, 75.5, 15) },
    ],
    stillIndex: 0,
    cues: ['kneesOverToes', 'flatBack', 'pushFloor'],
  },
  rackPull: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: DEADLIFT.slice(1),
    stillIndex: 0,
    cues: ['flatBack', 'deadStop', 'squeezeGlutes'],
  },
  suitcaseDeadlift: {
    view: 'diagonal',
    implement: 'trapBar',
    keyframes: [
      { hips: [-27, 50], pitch: 48, neckFlexion: -20, arms: pinHand(4, 23, 29) },
      { arms: pinHand(2, 82, 29) },
    ],
    mount: [-4, 12, 78],
    hasTwinMounts: true,
    stillIndex: 0,
    cues: ['flatBack', 'chestUp', 'pushFloor'],
  },
  leverDeadlift: {
    view: 'side',
    implement: 'lever',
    keyframes: [
      { hips: [-26, 58], pitch: 44, neckFlexion: -20, arms: pinHand(4, 34, 29) },
      { arms: pinHand(2, 82, 29) },
    ],
    mount: [-105, 6],
    props: [{ ...createRod([-105, 6, 0], anchorAt('hands'), 19, 'plate'), span: [-46, -46] }],
    stillIndex: 0,
    cues: ['flatBack', 'chestUp', 'pushFloor'],
  },
  romanianDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { arms: pinHand(12, 82.5, 24) },
      { hips: [-26, 85], pitch: 72, neckFlexion: -12, arms: pinHand(12, 39.5, 24) },
    ],
    cues: ['hipsBack', 'softKnees', 'barClose'],
  },
  deficitRomanianDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { legs: pinFoot(0, 16) },
    keyframes: [
      { hips: [0, 102], arms: pinHand(12, 91.5, 24) },
      { hips: [-27, 92], pitch: 86, neckFlexion: -12, arms: pinHand(13, 34.5, 24) },
    ],
    props: [DEFICIT_PLATFORM],
    cues: ['hipsBack', 'softKnees', 'flatBack'],
  },
  stiffLegDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { arms: bendLimb(11, 0, 5) },
      { hips: [-22, 90], pitch: 84, neckFlexion: -12, arms: bendLimb(74, 0, 5) },
    ],
    cues: ['hipsBack', 'flatBack', 'stretchAtBottom'],
  },
  wideStiffLegDeadlift: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { legs: WIDE_STANCE },
    keyframes: [
      { hips: [0, 88], arms: bendLimb(11, 0, 3) },
      { hips: [-22, 85], pitch: 88, neckFlexion: -12, arms: bendLimb(76, 0, 3) },
    ],
    cues: ['hipsBack', 'flatBack', 'stretchAtBottom'],
  },
  singleLegDeadlift: {
    view: 'side',
    implement: 'rightKettlebell',
    posture: { rightLeg: pinFoot(0, 7, 8) },
    keyframes: [
      { leftLeg: bendLimb(-6, 20) },
      { hips: [-12, 90], pitch: 80, arms: bendLimb(78, 2, 4), leftLeg: bendLimb(-4, 4) },
    ],
    restingLimb: 'leftLeg',
    cues: ['hipsLevel', 'flatBack', 'bothSides'],
  },
  goodMorning: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [{ pitch: 4 }, { hips: [-26, 86], pitch: 76, neckFlexion: -16 }],
    mount: [6, 2, 12],
    hasTwinMounts: true,
    cues: ['hipsBack', 'flatBack', 'softKnees'],
  },
  seatedGoodMorning: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { ...SEATED, legs: pinFoot(42, 7, 30), arms: BAR_ON_BACK },
    keyframes: [{ pitch: 4 }, { pitch: 60, neckFlexion: -16 }],
    props: [createBox(-22, 18, 43)],
    cues: ['flatBack', 'lightWeight'],
  },
  pullThrough: {
    view: 'side',
    implement: 'cable',
    posture: { legs: pinFoot(0, 7, 24) },
    keyframes: [
      { hips: [-26, 80], pitch: 72, arms: pinHand(-14, 50, 4) },
      { hips: [0, 91.5], arms: pinHand(13, 84, 4) },
    ],
    mount: [-90, 12],
    stillIndex: 0,
    cues: ['hipsBack', 'straightArms', 'squeezeGlutes'],
  },
  gluteBridge: {
    view: 'side',
    posture: BRIDGE,
    keyframes: BRIDGE_KEYFRAMES,
    cues: ['driveHeels', 'squeezeGlutes', 'ribsDown'],
  },
  singleLegBridge: {
    view: 'side',
    posture: BRIDGE,
    keyframes: [
      { pitch: -90, leftLeg: bendLimb(48, 2) },
      { pitch: -122, neckFlexion: 34, leftLeg: bendLimb(4, 2) },
    ],
    cues: ['driveHeels', 'hipsLevel', 'bothSides'],
  },
  weightedBridge: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { ...BRIDGE, arms: pinToChest(13, -49, 32, OUT) },
    keyframes: BRIDGE_KEYFRAMES,
    cues: ['driveHeels', 'squeezeGlutes', 'ribsDown'],
  },
  hipThrust: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { shoulders: [-48, 54], legs: pinFoot(46, 7, 15), arms: pinToChest(13, -49, 32, OUT) },
    keyframes: [{ pitch: -46 }, { pitch: -90, neckFlexion: 28 }],
    props: createCrossBench(-64),
    cues: ['driveHeels', 'squeezeGlutes', 'ribsDown'],
  },
  ballBridge: {
    view: 'side',
    posture: { shoulders: [-48, 64], legs: pinFoot(46, 7, 15), arms: HAND_ON_CHEST },
    keyframes: [{ pitch: -48 }, { pitch: -82, neckFlexion: 15 }],
    props: [createExerciseBall([-66, 29, 0])],
    cues: ['driveHeels', 'squeezeGlutes'],
  },
  ballLegCurl: {
    view: 'side',
    posture: BRIDGE,
    keyframes: [
      { pitch: -112, neckFlexion: 24, legs: pinFoot(75, 62, 9, -70) },
      { pitch: -132, neckFlexion: 44, legs: pinFoot(34, 64, 9, -10) },
    ],
    props: [createExerciseBall(anchorAt('rightAnkle', 4, -34, -9))],
    cues: ['hipsHigh', 'returnSlowly'],
  },
  hamstringSlide: {
    view: 'side',
    posture: BRIDGE,
    keyframes: [
      { pitch: -94, legs: pinFoot(84, 7, 10, -55) },
      { pitch: -120, neckFlexion: 32, legs: pinFoot(36, 8, 10, -10) },
    ],
    props: [createRod(anchorBelow('rightAnkle', -10), anchorBelow('rightAnkle', 12), 1.6, 'band')],
    cues: ['hipsHigh', 'returnSlowly'],
  },
  nordicCurl: {
    view: 'side',
    posture: KNEELING_CURL,
    keyframes: [{ pitch: 2 }, { pitch: 62, arms: pinToChest(36, -2, 22) }],
    props: [createRollerPad([-38, 15, 0])],
    cues: ['hipsExtended', 'lowerSlowly'],
  },
  gluteHamRaise: {
    view: 'side',
    posture: { ...KNEELING_CURL, knees: [0, 82], legs: pinFoot(-42, 86, 10, 90) },
    keyframes: [{ pitch: 88 }, { pitch: 8 }],
    props: [
      createCrossbar([12, 66, 0], 22, 11, 'pad', 'support'),
      ...createPost([12, 60]),
      ...createPost([-54, 76]),
      createPad([-54, 66], [-54, 102], 22),
      createRod([-54, 40, 0], [12, 40, 0]),
      createRollerPad([-38, 95, 0]),
    ],
    stillIndex: 0,
    cues: ['hipsExtended', 'lowerSlowly'],
  },
  reverseHyper: {
    view: 'side',
    posture: { hips: [0, 108], pitch: 90, neckFlexion: -15, arms: pinHand(76, 96, 20) },
    keyframes: [{ legs: bendLimb(88, 4) }, { legs: bendLimb(-4, 2) }],
    props: [...createBench(8, 70, 97), ...createRollerLever([14, 88, 0], anchorLocal('rightKnee', 8, 36))],
    cues: ['squeezeGlutes', 'stopInLine', 'lowerSlowly'],
  },
  donkeyKick: {
    view: 'side',
    posture: ALL_FOURS,
    keyframes: [{ rightLeg: bendLimb(76, 92, 0, 0, 50) }, { rightLeg: bendLimb(-22, 88, 0, 0, 10) }],
    cues: ['squeezeGlutes', 'ribsDown', 'bothSides'],
  },
  rearLegRaise: {
    view: 'side',
    posture: ALL_FOURS,
    keyframes: [{ rightLeg: bendLimb(76, 92, 0, 0, 50) }, { rightLeg: bendLimb(-24, 2, 0, 0, 40) }],
    restingLimb: 'leftLeg',
    cues: ['hipsLevel', 'ribsDown', 'bothSides'],
  },
  standingKickback: {
    view: 'side',
    posture: { hips: [-4, 92], pitch: 22, arms: pinHand(58, 118, 12) },
    keyframes: [{ rightLeg: bendLimb(26, 22) }, { pitch: 28, rightLeg: bendLimb(-18, 8, 0, 0, 15) }],
    mount: [56, 12],
    props: createPost([62, 140]),
    cues: ['squeezeGlutes', 'ribsDown', 'bothSides'],
  },
  proneFlutter: {
    view: 'side',
    posture: { hips: [0, 55], pitch: 90, neckFlexion: -15, arms: pinHand(66, 40, 17, OUT) },
    keyframes: [{ rightLeg: bendLimb(-22, 2, 0, 0, 50), leftLeg: bendLimb(8, 2, 0, 0, 50) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 1200,
    props: createBench(-4, 84),
    cues: ['legsStraight', 'hipsDown'],
  },
};
