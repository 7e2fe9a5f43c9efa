import {
  createBench,
  createExerciseBall,
  createPad,
  createRollerPad,
  createSupportedPad,
} from './equipment/furniture';
import { HAND_ON_CHEST, PRONE } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import { bendLimb, pinFoot } from '../../src/exercises/poseInput';
import { createRod } from '../../src/exercises/props';

export const BACK_EXTENSION_MOVEMENTS: MovementDefinitions = {
  backExtension: {
    view: 'side',
    posture: { hips: [0, 84], legs: pinFoot(-60, 23, 10, 45), arms: HAND_ON_CHEST },
    keyframes: [{ pitch: 128, spineFlexion: 12 }, { pitch: 45 }],
    props: [
      ...createSupportedPad([-6, 60], [10, 76], 18),
      createRod([-66, 4, 0], [2, 66, 0]),
      createPad([-72, 22], [-54, 4]),
      createRod([-66, 2, 0], [20, 2, 0]),
      createRollerPad([-60, 37, 0]),
    ],
    cues: ['stopInLine', 'squeezeGlutes', 'lowerSlowly'],
  },
  flatBackExtension: {
    view: 'side',
    posture: { hips: [0, 55], legs: pinFoot(-86, 52, 9, 150), arms: HAND_ON_CHEST },
    keyframes: [
      { pitch: 118, spineFlexion: 14 },
      { pitch: 84, spineFlexion: -6 },
    ],
    props: createBench(-96, 2),
    partner: { x: -126, joint: 'rightAnkle' },
    cues: ['stopInLine', 'lowerSlowly'],
  },
  ballBackExtension: {
    view: 'side',
    implement: 'chestPlate',
    posture: { hips: [-10, 66], legs: pinFoot(-80, 19, 14, 65), arms: HAND_ON_CHEST },
    keyframes: [
      { pitch: 84, spineFlexion: 36 },
      { pitch: 56, spineFlexion: -4 },
    ],
    props: [createExerciseBall([4, 29, 0])],
    cues: ['stopInLine', 'lowerSlowly'],
  },
  superman: {
    view: 'side',
    posture: PRONE,
    keyframes: [
      { arms: bendLimb(174, 0, 8) },
      { spineFlexion: -22, arms: bendLimb(186, 0, 8), legs: bendLimb(-16, 0, 0, 0, 60) },
    ],
    cues: ['lengthenSpine', 'pauseAtTop', 'lowerSlowly'],
  },
  proneBackRaise: {
    view: 'side',
    posture: { ...PRONE, arms: bendLimb(-2, 0, 12) },
    keyframes: [{ spineFlexion: 0 }, { spineFlexion: -32, arms: bendLimb(-30, 0, 12) }],
    cues: ['hipsDown', 'pauseAtTop', 'lowerSlowly'],
  },
};
