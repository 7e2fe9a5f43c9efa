import {
  DOWN_OUT,
  FORWARD_OUT,
  OUT,
  QUARTER_SQUAT,
  SHOULDER_WIDTH_STANCE,
  SQUAT_TOP,
  UPRIGHT_SQUAT_BOTTOM,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { pinFoot, pinHand, pinToChest, pinToes, type PoseInput } from '../../src/exercises/poseInput';

const CLEAN_START: PoseInput = { hips: [-28, 56], pitch: 56, neckFlexion: -22, arms: pinHand(11, 22, 25) };
const CLEAN_HANG: PoseInput = { hips: [-23, 79], pitch: 44, neckFlexion: -16, arms: pinHand(12, 53.5, 25) };
const EXTENSION: PoseInput = { hips: [5, 101], pitch: -6, shrug: 4, legs: pinToes(0, 35) };
const CLEAN_EXTENSION: PoseInput = { ...EXTENSION, arms: pinToChest(16, -55, 25, OUT) };
const HIGH_PULL_ARM = pinToChest(17, -14, 27, [-0.8, 0.2, 1]);
const CLEAN_TURNOVER: PoseInput = { hips: [-4, 88], arms: HIGH_PULL_ARM, legs: SHOULDER_WIDTH_STANCE };
const RACKED_ARM = pinToChest(9, 5, 28, [0.6, -0.8, -0.1]);
const RACKED: PoseInput = { ...SQUAT_TOP, pitch: 0, arms: RACKED_ARM };
const CLEAN_CATCH: PoseInput = { ...UPRIGHT_SQUAT_BOTTOM, arms: RACKED_ARM };
const POWER_CLEAN_CATCH: PoseInput = { ...QUARTER_SQUAT, arms: RACKED_ARM };
const CLEAN_PULL = [CLEAN_HANG, CLEAN_EXTENSION, CLEAN_TURNOVER];

const DIP: PoseInput = { ...RACKED, hips: [-4, 77], pitch: 3 };
const DRIVE: PoseInput = {
  hips: [4, 98],
  neckFlexion: -12,
  legs: pinToes(0, 26, 0, 18),
  arms: pinToChest(12, 26, 28, [1, -0.6, 0.6]),
};
const LOCKED_ARM = pinToChest(-1, 61.5, 28, FORWARD_OUT);
const LOCKOUT: PoseInput = { ...RACKED, arms: LOCKED_ARM };
const SPLIT: PoseInput = { hips: [2, 72], pitch: 2, rightLeg: pinFoot(42), leftLeg: pinToes(-60, 45) };

const SNATCH_START: PoseInput = { hips: [-27, 51], pitch: 56, neckFlexion: -22, arms: pinHand(11, 22, 43) };
const SNATCH_HANG: PoseInput = { hips: [-23, 78], pitch: 48, neckFlexion: -16, arms: pinHand(12, 55, 43) };
const SNATCH_EXTENSION: PoseInput = { ...EXTENSION, arms: pinToChest(15, -50, 43, OUT) };
const SNATCH_TURNOVER: PoseInput = { ...CLEAN_TURNOVER, arms: pinToChest(19, 0, 43, [-0.8, 0.3, 1]) };
const SNATCH_LOCKOUT: PoseInput = { ...RACKED, arms: pinToChest(-2, 57, 43, DOWN_OUT) };
const SNATCH_CATCH: PoseInput = { ...UPRIGHT_SQUAT_BOTTOM, arms: pinToChest(-23, 52, 43, DOWN_OUT) };
const POWER_SNATCH_CATCH: PoseInput = { ...QUARTER_SQUAT, arms: pinToChest(-15, 55, 43, DOWN_OUT) };
const SNATCH_PULL = [SNATCH_HANG, SNATCH_EXTENSION, SNATCH_TURNOVER];
const BACK_RACKED: PoseInput = { ...RACKED, pitch: 4, arms: pinToChest(-9, 2, 43, DOWN_OUT) };

export const OLYMPIC_LIFT_MOVEMENTS: MovementDefinitions = {
  clean: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [CLEAN_START, ...CLEAN_PULL, CLEAN_CATCH, RACKED],
    playback: 'restart',
    stillIndex: 4,
    cues: ['barClose', 'snapHips', 'fastTurnover'],
  },
  powerClean: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [CLEAN_START, ...CLEAN_PULL, POWER_CLEAN_CATCH, RACKED],
    playback: 'restart',
    stillIndex: 4,
    cues: ['barClose', 'snapHips', 'fastTurnover'],
  },
  hangClean: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [...CLEAN_PULL, CLEAN_CATCH, RACKED],
    playback: 'restart',
    stillIndex: 3,
    cues: ['snapHips', 'dropUnder', 'fastTurnover'],
  },
  hangPowerClean: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [...CLEAN_PULL, POWER_CLEAN_CATCH, RACKED],
    playback: 'restart',
    stillIndex: 3,
    cues: ['barClose', 'snapHips', 'fastTurnover'],
  },
  splitClean: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [CLEAN_START, ...CLEAN_PULL, { ...SPLIT, arms: RACKED_ARM }, RACKED],
    playback: 'restart',
    stillIndex: 4,
    cues: ['snapHips', 'dropUnder', 'fastTurnover'],
  },
  cleanPull: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [CLEAN_START, CLEAN_HANG, CLEAN_EXTENSION],
    durationMs: 2600,
    cues: ['barClose', 'snapHips', 'straightArms'],
  },
  powerShrug: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [{ hips: [-10, 85], pitch: 18, arms: pinToChest(24, -57, 25, OUT) }, CLEAN_EXTENSION],
    durationMs: 1900,
    cues: ['straightArms', 'snapHips', 'shrugStraightUp'],
  },
  rackDelivery: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [{ ...RACKED, arms: HIGH_PULL_ARM }, RACKED],
    durationMs: 2000,
    cues: ['barClose', 'fastTurnover'],
  },
  cleanAndJerk: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      CLEAN_START,
      ...CLEAN_PULL,
      CLEAN_CATCH,
      RACKED,
      DIP,
      DRIVE,
      { ...SPLIT, arms: LOCKED_ARM },
      LOCKOUT,
    ],
    playback: 'restart',
    stillIndex: 8,
    cues: ['snapHips', 'dipStraight', 'armLocked'],
  },
  cleanAndPress: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      CLEAN_START,
      ...CLEAN_PULL,
      POWER_CLEAN_CATCH,
      RACKED,
      { ...RACKED, arms: DRIVE.arms, neckFlexion: -12 },
      LOCKOUT,
    ],
    playback: 'restart',
    stillIndex: 7,
    cues: ['barClose', 'snapHips', 'lockOverhead'],
  },
  pushPress: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [RACKED, DIP, DRIVE, LOCKOUT],
    playback: 'restart',
    stillIndex: 3,
    cues: ['dipStraight', 'useLegs', 'lockOverhead'],
  },
  rearPushPress: {
    view: 'diagonal',
    implement: 'backBarbell',
    keyframes: [BACK_RACKED, { ...BACK_RACKED, hips: [-6, 77], pitch: 10 }, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 2,
    cues: ['dipStraight', 'useLegs', 'lockOverhead'],
  },
  jerkDip: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [RACKED, DIP],
    durationMs: 1900,
    cues: ['dipStraight', 'elbowsHigh'],
  },
  powerJerk: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      RACKED,
      DIP,
      DRIVE,
      { ...QUARTER_SQUAT, arms: pinToChest(-16, 59.5, 28, FORWARD_OUT) },
      LOCKOUT,
    ],
    playback: 'restart',
    stillIndex: 3,
    cues: ['dipStraight', 'dropUnder', 'armLocked'],
  },
  splitJerk: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [RACKED, DIP, DRIVE, { ...SPLIT, arms: LOCKED_ARM }, LOCKOUT],
    playback: 'restart',
    stillIndex: 3,
    cues: ['dipStraight', 'dropUnder', 'armLocked'],
  },
  squatJerk: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      RACKED,
      DIP,
      DRIVE,
      { ...UPRIGHT_SQUAT_BOTTOM, arms: pinToChest(-25, 56, 28, FORWARD_OUT) },
      LOCKOUT,
    ],
    playback: 'restart',
    stillIndex: 3,
    cues: ['dipStraight', 'dropUnder', 'armLocked'],
  },
  jerkBalance: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { leftLeg: pinToes(-50, 35) },
    keyframes: [
      { hips: [-12, 86], rightLeg: pinFoot(14), arms: RACKED_ARM },
      { hips: [-12, 78], rightLeg: pinFoot(14), arms: RACKED_ARM },
      { hips: [-4, 84], rightLeg: pinFoot(30, 17), arms: DRIVE.arms },
      { hips: [6, 73], rightLeg: pinFoot(44), arms: LOCKED_ARM },
    ],
    playback: 'restart',
    stillIndex: 3,
    cues: ['dipStraight', 'torsoUpright', 'armLocked'],
  },
  snatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [SNATCH_START, ...SNATCH_PULL, SNATCH_CATCH, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 4,
    cues: ['barClose', 'snapHips', 'dropUnder'],
  },
  powerSnatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [SNATCH_START, ...SNATCH_PULL, POWER_SNATCH_CATCH, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 4,
    cues: ['barClose', 'snapHips', 'armLocked'],
  },
  hangSnatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [...SNATCH_PULL, SNATCH_CATCH, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 3,
    cues: ['snapHips', 'dropUnder', 'armLocked'],
  },
  hangPowerSnatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [...SNATCH_PULL, POWER_SNATCH_CATCH, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 3,
    cues: ['barClose', 'snapHips', 'armLocked'],
  },
  splitSnatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [SNATCH_START, ...SNATCH_PULL, { ...SPLIT, arms: SNATCH_LOCKOUT.arms }, SNATCH_LOCKOUT],
    playback: 'restart',
    stillIndex: 4,
    cues: ['snapHips', 'dropUnder', 'armLocked'],
  },
  muscleSnatch: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      SNATCH_START,
      SNATCH_HANG,
      SNATCH_EXTENSION,
      { ...RACKED, arms: SNATCH_TURNOVER.arms },
      SNATCH_LOCKOUT,
    ],
    playback: 'restart',
    stillIndex: 4,
    cues: ['barClose', 'elbowsHigh', 'armLocked'],
  },
  snatchPull: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [SNATCH_START, SNATCH_HANG, SNATCH_EXTENSION],
    durationMs: 2600,
    cues: ['barClose', 'snapHips', 'straightArms'],
  },
  snatchBalance: {
    view: 'diagonal',
    implement: 'backBarbell',
    keyframes: [BACK_RACKED, { ...BACK_RACKED, hips: [-6, 78], pitch: 10 }, SNATCH_CATCH, SNATCH_LOCKOUT],
    playback: 'restart',
    cues: ['dipStraight', 'dropUnder', 'armLocked'],
  },
};
