import { createCrossBench, createSeat } from './equipment/furniture';
import { KNEELING, SEATED } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, type PoseInput } from '../../src/exercises/poseInput';

const SEATED_FOREARMS_ON_THIGHS: PoseInput = { ...SEATED, pitch: 32, arms: bendLimb(26, 92, -2) };

export const WRIST_MOVEMENTS: MovementDefinitions = {
  seatedWristCurl: {
    view: 'side',
    implement: 'lightBarbell',
    posture: SEATED_FOREARMS_ON_THIGHS,
    keyframes: [{ wristFlexion: -65 }, { wristFlexion: 60 }],
    props: createSeat(),
    mount: [108, 12],
    durationMs: 1900,
    restingArm: bendLimb(26, 92, -2),
    cues: ['wristsOnly', 'fullRange'],
  },
  benchWristCurl: {
    view: 'side',
    implement: 'lightBarbell',
    posture: { ...KNEELING, hips: [-16, 46], pitch: 50, arms: bendLimb(66, 74) },
    keyframes: [{ wristFlexion: -65 }, { wristFlexion: 60 }],
    props: createCrossBench(36),
    mount: [112, 12],
    durationMs: 1900,
    cues: ['wristsOnly', 'fullRange'],
  },
  standingWristCurl: {
    view: 'diagonal',
    implement: 'lightBarbell',
    posture: { arms: bendLimb(12, 4, 4) },
    keyframes: [{ wristFlexion: -25 }, { wristFlexion: 70 }],
    durationMs: 1900,
    cues: ['wristsOnly', 'gripHard'],
  },
  rearWristCurl: {
    view: 'side',
    implement: 'lightBarbell',
    posture: { arms: bendLimb(-17, 2, 4) },
    keyframes: [{ wristFlexion: 10 }, { wristFlexion: -75 }],
    durationMs: 1900,
    cues: ['wristsOnly', 'straightArms'],
  },
  wristRoller: {
    view: 'diagonal',
    implement: 'wristRoller',
    posture: { arms: bendLimb(86, 6, -4) },
    keyframes: [{ wristFlexion: -40 }, { wristFlexion: 40 }],
    durationMs: 1200,
    cues: ['wristsOnly', 'straightArms', 'bothDirections'],
  },
  plateHold: {
    view: 'diagonal',
    implement: 'pinchedPlates',
    posture: { arms: bendLimb(0, 5, 10) },
    keyframes: [{ wristFlexion: 0 }, { wristFlexion: 14, shrug: 1 }],
    cues: ['gripHard', 'standTall'],
  },
};
