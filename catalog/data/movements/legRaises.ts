import { createSmithRails } from './equipment/accessories';
import {
  createBackrest,
  createBench,
  createPad,
  createSupportedPad,
  createUprights,
  FLAT_BENCH,
  PULL_UP_BAR,
} from './equipment/furniture';
import { ARM_OVERHEAD, HANGING, OUT, SUPINE, TABLETOP_LEG } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, type PoseInput } from '../../src/exercises/poseInput';
import { createRod } from '../../src/exercises/props';

const BENCH_GRIP: PoseInput = { hips: [0, 55], pitch: -90, arms: pinHand(-74, 50, 16, [1, 0.3, 0.6]) };

export const LEG_RAISE_MOVEMENTS: MovementDefinitions = {
  reverseCrunch: {
    view: 'side',
    posture: { ...SUPINE, arms: pinHand(9, 4, 26, OUT) },
    keyframes: [
      { legs: bendLimb(70, 85, 0, 0, 20) },
      { hips: [-4, 24], pitch: -124, spineFlexion: 36, legs: bendLimb(112, 100, 0, 0, 20) },
    ],
    mount: [116, 14],
    cues: ['curlPelvis', 'noSwinging', 'lowerSlowly'],
  },
  declineReverseCrunch: {
    view: 'side',
    posture: { arms: pinHand(-70, 82, 14, [1, 0.3, 0.6]) },
    keyframes: [
      { hips: [0, 50], pitch: -72, legs: bendLimb(24, 12, 0, 0, 20) },
      { hips: [-3, 65], pitch: -108, spineFlexion: 38, legs: bendLimb(112, 80, 0, 0, 20) },
    ],
    props: [
      ...createBackrest([0, 50], -72),
      ...createSupportedPad([0, 35], [34, 24]),
      createRod([-76, 60, 0], [-70, 82, 0]),
    ],
    cues: ['curlPelvis', 'lowerSlowly'],
  },
  hipLift: {
    view: 'side',
    posture: { ...SUPINE, arms: pinHand(9, 4, 26) },
    keyframes: [
      { legs: bendLimb(4, 2, 0, 0, 25) },
      { legs: bendLimb(95, 70, 0, 0, 20) },
      { hips: [-5, 27], pitch: -130, spineFlexion: 42, legs: bendLimb(56, 2) },
    ],
    cues: ['curlPelvis', 'noSwinging', 'lowerSlowly'],
  },
  smithHipRaise: {
    view: 'diagonal',
    implement: 'footBarbell',
    posture: BENCH_GRIP,
    keyframes: [
      { legs: pinFoot(-4, 139, 11, -178) },
      { hips: [-4, 70], pitch: -128, spineFlexion: 40, legs: pinFoot(-4, 155, 11, -178) },
    ],
    props: [...FLAT_BENCH, ...createSmithRails(-8)],
    cues: ['curlPelvis', 'lowerSlowly'],
  },
  legPullIn: {
    view: 'side',
    posture: SUPINE,
    keyframes: [{ legs: bendLimb(8, 2, 0, 0, 30) }, { legs: bendLimb(118, 120, 0, 0, 30) }],
    cues: ['lowerBackDown', 'returnSlowly'],
  },
  benchLegPullIn: {
    view: 'side',
    posture: BENCH_GRIP,
    keyframes: [{ legs: bendLimb(2, 2, 0, 0, 30) }, { legs: bendLimb(118, 120, 0, 0, 30) }],
    props: FLAT_BENCH,
    cues: ['lowerBackDown', 'returnSlowly'],
  },
  benchLegRaise: {
    view: 'side',
    posture: BENCH_GRIP,
    keyframes: [{ legs: bendLimb(0, 3, 0, 0, 30) }, { legs: bendLimb(86, 5, 0, 0, 30) }],
    props: FLAT_BENCH,
    cues: ['lowerBackDown', 'legsStraight', 'lowerSlowly'],
  },
  seatedLegTuck: {
    view: 'side',
    posture: { hips: [0, 54], arms: pinHand(-22, 47, 20) },
    keyframes: [
      { pitch: -48, legs: bendLimb(38, 4, 0, 0, 30) },
      { pitch: -30, spineFlexion: 12, legs: bendLimb(112, 115, 0, 0, 30) },
    ],
    props: createBench(-70, 12),
    cues: ['brace', 'returnSlowly'],
  },
  scissorKick: {
    view: 'side',
    posture: { ...SUPINE, neckFlexion: 15 },
    keyframes: [{ rightLeg: bendLimb(34, 2, 0, 0, 40), leftLeg: bendLimb(8, 2, 0, 0, 40) }],
    playback: 'steps',
    isMirrored: true,
    durationMs: 1100,
    cues: ['lowerBackDown', 'legsStraight'],
  },
  deadBug: {
    view: 'side',
    posture: { ...SUPINE, arms: bendLimb(90, 2), legs: TABLETOP_LEG },
    keyframes: [{ spineFlexion: 0 }, { leftArm: ARM_OVERHEAD, rightLeg: bendLimb(8, 2, 0, 0, 20) }],
    playback: 'steps',
    isMirrored: true,
    stillIndex: 1,
    cues: ['lowerBackDown', 'breatheSteadily'],
  },
  jackknife: {
    view: 'side',
    posture: SUPINE,
    keyframes: [
      { arms: ARM_OVERHEAD },
      { pitch: -48, spineFlexion: 16, arms: bendLimb(98, 2), legs: bendLimb(98, 2, 0, 0, 30) },
    ],
    cues: ['legsStraight', 'exhaleOnEffort', 'lowerSlowly'],
  },
  cocoon: {
    view: 'side',
    posture: SUPINE,
    keyframes: [
      { arms: ARM_OVERHEAD },
      {
        pitch: -66,
        spineFlexion: 32,
        neckFlexion: 12,
        arms: bendLimb(62, 20, 10),
        legs: bendLimb(132, 125, 0, 0, 30),
      },
    ],
    cues: ['curlPelvis', 'exhaleOnEffort', 'lowerSlowly'],
  },
  hangingLegRaise: {
    view: 'diagonal',
    posture: HANGING,
    keyframes: [{ pitch: 0 }, { pitch: -14, spineFlexion: 8, legs: bendLimb(84, 4, 0, 0, 30) }],
    props: PULL_UP_BAR,
    cues: ['noSwinging', 'curlPelvis', 'lowerSlowly'],
  },
  toesToBar: {
    view: 'diagonal',
    posture: HANGING,
    keyframes: [
      { pitch: 0 },
      { shoulders: [-14, 156], pitch: -62, spineFlexion: 16, legs: bendLimb(122, 4, 0, 0, 20) },
    ],
    props: PULL_UP_BAR,
    cues: ['noSwinging', 'curlPelvis', 'lowerSlowly'],
  },
  hangingKneeSprint: {
    view: 'diagonal',
    posture: HANGING,
    keyframes: [{ rightLeg: bendLimb(105, 105, 0, 0, 30) }],
    playback: 'steps',
    props: PULL_UP_BAR,
    isMirrored: true,
    durationMs: 1300,
    cues: ['noSwinging', 'steadyRhythm'],
  },
  captainsChair: {
    view: 'side',
    posture: { hips: [0, 104], arms: bendLimb(0, 90, 10) },
    keyframes: [{ legs: bendLimb(2, 6, 0, 0, 25) }, { legs: bendLimb(104, 100, 0, 0, 25) }],
    props: [
      createPad([-15, 100], [-15, 160], 18),
      createPad([-10, 116], [26, 116], 28),
      ...createUprights(-20, 160, 28),
      createRod([33, 116, 0], [33, 134, 0], 1.8, 'steel', 'middle'),
    ],
    cues: ['backOnPad', 'curlPelvis', 'lowerSlowly'],
  },
};
