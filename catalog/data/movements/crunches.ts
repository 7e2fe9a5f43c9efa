import { createExerciseBall, createRollerPad, createSeat, DECLINE_BENCH } from './equipment/furniture';
import { MACHINE_SEAT } from './equipment/machines';
import {
  ARM_OVERHEAD,
  BACK_OUT,
  DOWN_OUT,
  FORWARD_OUT,
  HAND_BEHIND_HEAD,
  HAND_ON_CHEST,
  KNEELING,
  ON_DECLINE_BENCH,
  SEATED,
  SIDE_LYING,
  SUPINE,
  SUPINE_KNEES_BENT,
  TABLETOP_LEG,
} from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot, pinToChest, type PoseInput } from '../../src/exercises/poseInput';
import { createRod } from '../../src/exercises/props';

const CRUNCH: PoseInput[] = [{ spineFlexion: 0 }, { pitch: -84, spineFlexion: 34, neckFlexion: 14 }];
const ON_BALL: PoseInput = { hips: [14, 58], legs: pinFoot(62, 7, 18) };
const BALL = createExerciseBall([-10, 29, 0]);

export const CRUNCH_MOVEMENTS: MovementDefinitions = {
  crunch: {
    view: 'side',
    posture: { ...SUPINE_KNEES_BENT, arms: HAND_BEHIND_HEAD },
    keyframes: CRUNCH,
    cues: ['curlRibs', 'neckRelaxed', 'lowerBackDown'],
  },
  longArmCrunch: {
    view: 'side',
    posture: { ...SUPINE_KNEES_BENT, arms: ARM_OVERHEAD },
    keyframes: CRUNCH,
    cues: ['curlRibs', 'straightArms', 'lowerBackDown'],
  },
  tuckCrunch: {
    view: 'side',
    posture: { ...SUPINE, legs: TABLETOP_LEG, arms: bendLimb(25, 4, 8) },
    keyframes: CRUNCH,
    cues: ['curlRibs', 'lowerBackDown', 'exhaleOnEffort'],
  },
  frogCrunch: {
    view: 'overhead',
    posture: { ...SUPINE, legs: pinFoot(50, 6, 4, -40, [0.5, 0, 1]), arms: HAND_ON_CHEST },
    keyframes: CRUNCH,
    cues: ['curlRibs', 'lowerBackDown'],
  },
  weightedCrunch: {
    view: 'side',
    implement: 'medicineBall',
    posture: { ...SUPINE_KNEES_BENT, arms: pinToChest(30, -2, 11, DOWN_OUT) },
    keyframes: CRUNCH,
    cues: ['curlRibs', 'lowerBackDown', 'exhaleOnEffort'],
  },
  legsOnBallCrunch: {
    view: 'side',
    posture: { ...SUPINE, legs: pinFoot(44, 63, 10, -70), arms: HAND_BEHIND_HEAD },
    keyframes: CRUNCH,
    props: [createExerciseBall([46, 29, 0])],
    cues: ['curlRibs', 'neckRelaxed'],
  },
  toeTouchCrunch: {
    view: 'side',
    posture: { ...SUPINE, legs: bendLimb(88, 4) },
    keyframes: [
      { arms: bendLimb(90, 2) },
      { pitch: -80, spineFlexion: 34, neckFlexion: 10, arms: bendLimb(112, 2, -4) },
    ],
    cues: ['curlRibs', 'legsStraight', 'exhaleOnEffort'],
  },
  crossCrunch: {
    view: 'diagonal',
    posture: { ...SUPINE_KNEES_BENT, arms: HAND_BEHIND_HEAD },
    keyframes: [
      { spineFlexion: 0 },
      { pitch: -80, spineFlexion: 34, twist: -38, leftLeg: bendLimb(112, 110, 0, 0, 20) },
    ],
    playback: 'steps',
    isMirrored: true,
    stillIndex: 1,
    cues: ['rotateTorso', 'neckRelaxed'],
  },
  bicycleCrunch: {
    view: 'side',
    posture: { ...SUPINE, pitch: -84, spineFlexion: 30, neckFlexion: 10, arms: HAND_BEHIND_HEAD },
    keyframes: [{ twist: -34, leftLeg: bendLimb(115, 110, 0, 0, 25), rightLeg: bendLimb(24, 6, 0, 0, 25) }],
    playback: 'steps',
    isMirrored: true,
    cues: ['rotateTorso', 'lowerBackDown', 'neckRelaxed'],
  },
  heelTouch: {
    view: 'overhead',
    posture: {
      ...SUPINE_KNEES_BENT,
      legs: pinFoot(40, 7, 16),
      spineFlexion: 22,
      neckFlexion: 15,
      arms: bendLimb(16, 2, 12),
    },
    keyframes: [{ sideBend: 24 }],
    playback: 'steps',
    isMirrored: true,
    cues: ['bendSideways', 'lowerBackDown'],
  },
  sitUp: {
    view: 'side',
    posture: { ...SUPINE_KNEES_BENT, arms: HAND_BEHIND_HEAD },
    keyframes: [
      { spineFlexion: 0 },
      { pitch: -76, spineFlexion: 28, neckFlexion: 10 },
      { pitch: -22, spineFlexion: 22, neckFlexion: 8 },
    ],
    cues: ['curlRibs', 'neckRelaxed', 'lowerSlowly'],
  },
  pressSitUp: {
    view: 'diagonal',
    implement: 'lightBarbell',
    posture: SUPINE_KNEES_BENT,
    keyframes: [
      { arms: pinToChest(17, -8, 18, BACK_OUT) },
      { pitch: -20, spineFlexion: 8, arms: pinToChest(14, 59, 18, FORWARD_OUT) },
    ],
    cues: ['curlRibs', 'lockOverhead', 'lowerSlowly'],
  },
  declineCrunch: {
    view: 'side',
    posture: { ...ON_DECLINE_BENCH, arms: HAND_BEHIND_HEAD },
    keyframes: [{ spineFlexion: 0 }, { pitch: -72, spineFlexion: 34, neckFlexion: 10 }],
    props: DECLINE_BENCH,
    mount: [-92, 2],
    cues: ['curlRibs', 'neckRelaxed', 'lowerSlowly'],
  },
  ballCrunch: {
    view: 'side',
    posture: { ...ON_BALL, arms: HAND_BEHIND_HEAD },
    keyframes: [
      { pitch: -66, spineFlexion: -22 },
      { pitch: -54, spineFlexion: 26, neckFlexion: 10 },
    ],
    props: [BALL],
    cues: ['curlRibs', 'neckRelaxed', 'feetPlanted'],
  },
  ballCableCrunch: {
    view: 'side',
    implement: 'cable',
    posture: { hips: [12, 16], legs: pinFoot(62), arms: pinToChest(6, 16, 12, [1, -0.3, 0.3]) },
    keyframes: [
      { pitch: -58, spineFlexion: -14 },
      { pitch: -46, spineFlexion: 28, neckFlexion: 10 },
    ],
    props: [createRod([-30, 11, 0], [-18, 11, 0], 11, 'ball', 'support')],
    mount: [-108, 20],
    cues: ['curlRibs', 'returnSlowly'],
  },
  machineCrunch: {
    view: 'side',
    implement: 'lever',
    posture: { ...SEATED, legs: pinFoot(36, 14), arms: pinToChest(8, 14, 20, [1, -0.4, 0.2]) },
    keyframes: [{ pitch: -4 }, { pitch: 12, spineFlexion: 40, neckFlexion: 10 }],
    props: [...MACHINE_SEAT, createRollerPad([44, 22, 0])],
    mount: [-22, 80],
    cues: ['curlRibs', 'exhaleOnEffort', 'returnSlowly'],
  },
  cableCrunch: {
    view: 'side',
    implement: 'cable',
    posture: { ...KNEELING, hips: [-10, 48], arms: pinToChest(12, 18, 7, [1, -0.8, 0.2]) },
    keyframes: [{ pitch: 22 }, { pitch: 52, spineFlexion: 52, neckFlexion: 12 }],
    mount: [74, 170],
    cues: ['curlRibs', 'exhaleOnEffort', 'returnSlowly'],
  },
  standingCableCrunch: {
    view: 'side',
    implement: 'cable',
    posture: { hips: [-4, 90], arms: pinToChest(10, 6, 10) },
    keyframes: [{ pitch: 2 }, { pitch: 20, spineFlexion: 48, neckFlexion: 12 }],
    mount: [-44, 192],
    cues: ['curlRibs', 'exhaleOnEffort', 'returnSlowly'],
  },
  seatedCableCrunch: {
    view: 'side',
    implement: 'cable',
    posture: { ...SEATED, arms: pinToChest(10, 6, 10) },
    keyframes: [{ pitch: -2 }, { pitch: 14, spineFlexion: 48, neckFlexion: 12 }],
    props: createSeat(),
    mount: [-52, 165],
    cues: ['curlRibs', 'exhaleOnEffort', 'returnSlowly'],
  },
  sideCrunch: {
    view: 'side',
    posture: {
      ...SIDE_LYING,
      rightArm: HAND_BEHIND_HEAD,
      leftArm: bendLimb(70, 60),
      legs: bendLimb(30, 60, -3),
    },
    keyframes: [{ sideBend: 0 }, { pitch: 78, sideBend: 30, leftLeg: bendLimb(30, 60, -12) }],
    cues: ['bendSideways', 'neckRelaxed', 'bothSides'],
  },
  sideJackknife: {
    view: 'side',
    posture: { ...SIDE_LYING, rightArm: HAND_BEHIND_HEAD, leftArm: bendLimb(70, 60) },
    keyframes: [
      { sideBend: 0 },
      { pitch: 76, sideBend: 28, leftLeg: bendLimb(5, 10, -12), rightLeg: bendLimb(5, 4, 48, 0, 20) },
    ],
    cues: ['bendSideways', 'pauseAtTop', 'bothSides'],
  },
  ballSideBend: {
    view: 'side',
    implement: 'chestPlate',
    posture: {
      hips: [-18, 62],
      yaw: 90,
      rightArm: HAND_BEHIND_HEAD,
      leftArm: HAND_ON_CHEST,
      leftLeg: bendLimb(0, 2, 0),
      rightLeg: bendLimb(10, 2, -10),
      pitch: 55,
    },
    keyframes: [{ sideBend: -30 }, { sideBend: 22 }],
    props: [createExerciseBall([8, 29, 0])],
    cues: ['bendSideways', 'lowerSlowly', 'bothSides'],
  },
};
