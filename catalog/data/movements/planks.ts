import { anchorAt } from '@dayring/core/exercises/figure/shape';

import { createBench, createExerciseBall } from './equipment/furniture';
import { FOREARM_PLANK, HAND_ON_HIP, KNEELING_LEG } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToes, type PoseInput } from '../../src/exercises/poseInput';
import { createRod, createSphere } from '../../src/exercises/props';

const KNEELING_ROLLOUT: PoseInput = { legs: KNEELING_LEG, neckFlexion: -10 };
const FEET_RAISED_PLANK: PoseInput = { shoulders: [0, 65], arms: pinHand(0, 4) };
const BALL_UNDER_FEET = createExerciseBall(anchorAt('rightAnkle', 6, -34, -9));

export const PLANK_MOVEMENTS: MovementDefinitions = {
  plank: {
    view: 'side',
    posture: FOREARM_PLANK,
    keyframes: [{ pitch: 83.3 }, { pitch: 82.6 }],
    cues: ['straightLine', 'brace', 'breatheSteadily'],
  },
  plankPike: {
    view: 'side',
    posture: { shoulders: [135, 35], legs: pinFoot(1, 19, 9, 75), arms: pinHand(167, 4, 14) },
    keyframes: [{ pitch: 83.3 }, { shoulders: [119, 33], pitch: 122 }],
    cues: ['brace', 'lowerSlowly'],
  },
  sidePlank: {
    view: 'side',
    posture: {
      ankles: [0, 14],
      yaw: 90,
      legs: bendLimb(0, 0, -3),
      leftArm: pinHand(130, 4, -30, [0, 0, 1]),
      rightArm: HAND_ON_HIP,
    },
    keyframes: [{ pitch: 74.5 }, { pitch: 73.3 }],
    cues: ['straightLine', 'hipsHigh', 'bothSides'],
  },
  mountainClimber: {
    view: 'side',
    posture: { shoulders: [126, 65], pitch: 78, arms: pinHand(124, 4) },
    keyframes: [{ rightLeg: pinFoot(66, 24, 9, 70), leftLeg: pinFoot(0, 19, 9, 75) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 1000,
    cues: ['hipsLevel', 'brace', 'steadyRhythm'],
  },
  rollout: {
    view: 'side',
    implement: 'abWheel',
    posture: KNEELING_ROLLOUT,
    keyframes: [
      { hips: [-4, 49.5], pitch: 58, spineFlexion: 18, arms: pinHand(46, 10, 9) },
      { hips: [20, 45], pitch: 68, spineFlexion: 12, arms: pinHand(94, 10, 9) },
      { hips: [36, 30], pitch: 78, spineFlexion: 4, arms: pinHand(137, 10, 9) },
    ],
    durationMs: 3400,
    cues: ['noSagging', 'straightArms', 'brace'],
  },
  barbellRollout: {
    view: 'side',
    implement: 'barbell',
    posture: KNEELING_ROLLOUT,
    keyframes: [
      { hips: [-4, 49.5], pitch: 44, spineFlexion: 16, arms: pinHand(42, 22) },
      { hips: [18, 46], pitch: 57, spineFlexion: 10, arms: pinHand(92, 22) },
      { hips: [34, 33], pitch: 70, spineFlexion: 4, arms: pinHand(136, 22) },
    ],
    durationMs: 3400,
    cues: ['noSagging', 'straightArms', 'brace'],
  },
  benchRollout: {
    view: 'side',
    implement: 'barbell',
    posture: { legs: pinFoot(-42, 50, 10, 150) },
    keyframes: [
      { hips: [-4, 93.5], pitch: 100, spineFlexion: 10, arms: pinHand(52, 22) },
      { hips: [32, 79], pitch: 98, arms: pinHand(118, 22) },
    ],
    props: createBench(-66, 12),
    cues: ['noSagging', 'straightArms', 'brace'],
  },
  standingRollout: {
    view: 'side',
    implement: 'barbell',
    posture: { legs: pinToes(0, 30) },
    keyframes: [
      { hips: [6, 98], pitch: 106, spineFlexion: 14, arms: pinHand(56, 22) },
      { hips: [84, 56], pitch: 76, legs: pinToes(0, 65), arms: pinHand(172, 22) },
    ],
    durationMs: 3600,
    cues: ['noSagging', 'straightArms', 'brace'],
  },
  fallout: {
    view: 'side',
    implement: 'straps',
    posture: { ankles: [0, 14], legs: pinFoot(0, 14, 9, 30) },
    keyframes: [
      { pitch: 22, arms: pinHand(96, 100) },
      { pitch: 46, arms: pinHand(156, 124) },
    ],
    mount: [84, 215, 10],
    hasTwinMounts: true,
    cues: ['noSagging', 'straightArms', 'brace'],
  },
  ballPullIn: {
    view: 'side',
    posture: FEET_RAISED_PLANK,
    keyframes: [
      { pitch: 90, legs: pinFoot(-135, 63, 9, 150) },
      { pitch: 116, legs: pinFoot(-72, 63, 9, 130) },
    ],
    props: [BALL_UNDER_FEET],
    cues: ['noSagging', 'curlPelvis', 'returnSlowly'],
  },
  ballPike: {
    view: 'side',
    posture: FEET_RAISED_PLANK,
    keyframes: [
      { pitch: 90, legs: pinFoot(-135, 63, 9, 150) },
      { pitch: 122, legs: pinFoot(-123, 63, 9, 130) },
      { pitch: 152, legs: pinFoot(-95, 63, 9, 100) },
    ],
    props: [BALL_UNDER_FEET],
    cues: ['legsStraight', 'brace', 'returnSlowly'],
  },
  ballBalance: {
    view: 'side',
    posture: { ...FEET_RAISED_PLANK, pitch: 94 },
    keyframes: [{ legs: bendLimb(10, 2, 0, 0, 50) }, { legs: bendLimb(-4, 2, 0, 0, 50) }],
    props: [createExerciseBall([-52, 29, 0])],
    cues: ['straightLine', 'breatheSteadily'],
  },
  suspendedTuck: {
    view: 'side',
    posture: FEET_RAISED_PLANK,
    keyframes: [
      { pitch: 82, legs: pinFoot(-133, 40, 9, 110) },
      { pitch: 112, legs: pinFoot(-72, 48, 9, 110) },
    ],
    props: [
      createRod([-116, 160, 0], anchorAt('rightAnkle'), 1.2, 'band', 'middle'),
      createSphere([-116, 160, 0], 3, 'frame', 'back'),
    ],
    cues: ['noSagging', 'curlPelvis', 'returnSlowly'],
  },
  stomachVacuum: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [
      { pitch: 6, spineFlexion: 10 },
      { pitch: -3, spineFlexion: 6, shrug: 2 },
    ],
    durationMs: 6000,
    cues: ['drawNavelIn', 'standTall'],
  },
};
