import { DOWN_OUT, KNEELING, SHOULDER_WIDTH_STANCE, STAGGERED, SUPINE_KNEES_BENT } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinHand, pinToChest, pinToes } from '../../src/exercises/poseInput';

const BALL_AT_CHEST = pinToChest(25, -10, 11, DOWN_OUT);
const ARMS_EXTENDED = pinToChest(60, 6, 11, DOWN_OUT);
const THROW_MS = 2000;

export const THROW_MOVEMENTS: MovementDefinitions = {
  chestPass: {
    view: 'side',
    implement: 'medicineBall',
    posture: STAGGERED,
    keyframes: [
      { pitch: 2, arms: BALL_AT_CHEST },
      { arms: ARMS_EXTENDED },
      { pitch: 16, arms: ARMS_EXTENDED, object: [128, 136] },
    ],
    playback: 'restart',
    durationMs: THROW_MS,
    stillIndex: 2,
    cues: ['pushExplosively', 'followThrough'],
  },
  kneelingChestPass: {
    view: 'side',
    implement: 'medicineBall',
    posture: KNEELING,
    keyframes: [
      { hips: [-28, 38], pitch: 24, arms: BALL_AT_CHEST },
      { hips: [8, 49], pitch: 22, arms: pinToChest(54, 26, 11, DOWN_OUT) },
      { hips: [24, 42], pitch: 48, arms: pinToChest(54, 20, 18, DOWN_OUT), object: [160, 104] },
    ],
    playback: 'restart',
    durationMs: THROW_MS,
    stillIndex: 2,
    cues: ['snapHips', 'pushExplosively', 'followThrough'],
  },
  chestPassAndRun: {
    view: 'side',
    implement: 'medicineBall',
    keyframes: [
      {
        hips: [-18, 58],
        pitch: 70,
        neckFlexion: -30,
        rightLeg: pinToes(-44, 45),
        leftLeg: pinFoot(4),
        arms: pinHand(38, 17, 11),
      },
      { hips: [8, 80], pitch: 34, rightLeg: pinToes(-44, 55), leftLeg: pinFoot(4), arms: BALL_AT_CHEST },
      {
        hips: [44, 86],
        pitch: 24,
        rightLeg: pinFoot(62, 34, 10, 15),
        leftLeg: pinToes(4, 45),
        arms: pinToChest(56, 24, 11),
      },
      {
        hips: [78, 87],
        pitch: 16,
        rightLeg: pinFoot(92),
        leftLeg: pinFoot(30, 42, 10, 90),
        rightArm: bendLimb(-30, 85),
        leftArm: bendLimb(50, 90),
        object: [180, 138],
      },
    ],
    playback: 'restart',
    cues: ['pushExplosively', 'wholeBodyThrow', 'shortSteps'],
  },
  overheadThrow: {
    view: 'side',
    implement: 'medicineBall',
    posture: STAGGERED,
    keyframes: [
      { pitch: -6, spineFlexion: -10, arms: bendLimb(172, 75, -7) },
      { pitch: 14, arms: bendLimb(150, 10, -7) },
      { pitch: 24, spineFlexion: 12, arms: bendLimb(100, 6, -7), object: [135, 150] },
    ],
    playback: 'restart',
    durationMs: THROW_MS,
    stillIndex: 0,
    cues: ['wholeBodyThrow', 'brace', 'followThrough'],
  },
  scoopThrow: {
    view: 'side',
    implement: 'medicineBall',
    posture: { legs: SHOULDER_WIDTH_STANCE },
    keyframes: [
      { hips: [-24, 58], pitch: 50, arms: bendLimb(46, 2, -7) },
      { hips: [0, 90], arms: bendLimb(85, 4, -7) },
      {
        hips: [6, 99],
        pitch: -12,
        spineFlexion: -10,
        legs: pinToes(0, 35, 0, 18),
        arms: bendLimb(160, 4, -7),
      },
      {
        hips: [6, 99],
        pitch: -14,
        spineFlexion: -12,
        legs: pinToes(0, 35, 0, 18),
        arms: bendLimb(172, 4, -7),
        object: [-88, 220],
      },
    ],
    playback: 'restart',
    durationMs: 2300,
    stillIndex: 2,
    cues: ['snapHips', 'straightArms', 'followThrough'],
  },
  slam: {
    view: 'side',
    implement: 'medicineBall',
    posture: { legs: SHOULDER_WIDTH_STANCE },
    keyframes: [
      { hips: [3, 98], legs: pinToes(0, 25, 0, 18), arms: bendLimb(178, 25, -7) },
      { hips: [-14, 80], pitch: 32, arms: bendLimb(105, 6, -7) },
      { hips: [-24, 64], pitch: 56, spineFlexion: 12, arms: bendLimb(48, 6, -4), object: [48, 13] },
    ],
    playback: 'restart',
    durationMs: 1700,
    stillIndex: 0,
    cues: ['wholeBodyThrow', 'brace', 'exhaleOnEffort'],
  },
  supineChestThrow: {
    view: 'side',
    implement: 'medicineBall',
    posture: SUPINE_KNEES_BENT,
    keyframes: [
      { arms: BALL_AT_CHEST },
      { arms: pinToChest(60, -4, 11, DOWN_OUT) },
      { arms: pinToChest(61, -4, 13, DOWN_OUT), object: [-46, 122] },
    ],
    durationMs: THROW_MS,
    cues: ['pushExplosively', 'landSoftElbows'],
  },
  supineOverheadThrow: {
    view: 'side',
    implement: 'medicineBall',
    posture: SUPINE_KNEES_BENT,
    keyframes: [
      { arms: bendLimb(174, 6, -7) },
      { pitch: -56, spineFlexion: 18, arms: bendLimb(160, 10, -7) },
      { pitch: -26, spineFlexion: 18, arms: bendLimb(105, 6, -7), object: [104, 96] },
    ],
    playback: 'restart',
    restingArm: bendLimb(14, 10, 20),
    durationMs: 2200,
    cues: ['wholeBodyThrow', 'followThrough'],
  },
};
