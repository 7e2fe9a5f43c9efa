import { anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Prop } from '@dayring/core/exercises/movement';

import { createDumbbell } from './equipment/freeWeights';
import {
  createBackrest,
  createBox,
  createRollerPad,
  createSeat,
  createSupportedPad,
  createWall,
} from './equipment/furniture';
import {
  createRollerLever,
  createWeightStack,
  LEG_PRESS,
  MACHINE_SEAT,
  SHOULDER_PAD_MACHINE,
} from './equipment/machines';
import { BAR_ON_BACK, HAND_ON_HIP, MACHINE_SEATED, PRONE, SEATED } from './postures';
import type { MovementDefinitions } from '../../src/exercises/movementDefinition';
import {
  bendLimb,
  pinFoot,
  pinHand,
  pinToChest,
  pinToes,
  type PoseInput,
} from '../../src/exercises/poseInput';
import { createCrossbar, createRod, createSlab, createSphere } from '../../src/exercises/props';

const HIGH_SEATED: PoseInput = { hips: [0, 65], pitch: -10, arms: pinHand(6, 58, 27) };
const HIGH_SEAT = [
  ...createSupportedPad([-14, 52], [34, 52], 18),
  ...createBackrest([0, 65], -10),
  ...createWeightStack(-48, 140),
];
const CALF_BLOCK = createBox(9, 36, 10);
const BLOCK_CALF_RAISE: PoseInput[] = [
  { hips: [0, 98], legs: pinToes(0, -18, 10) },
  { hips: [6, 112], legs: pinToes(0, 42, 10) },
];
const KNEES_TOGETHER: PoseInput = { legs: bendLimb(84, 88, 2) };
const KNEES_APART: PoseInput = { legs: bendLimb(84, 88, 44) };

function createKneePads(outwardOffset: number): Prop[] {
  return SIDES.map((side) => {
    const z = side === 'right' ? outwardOffset : -outwardOffset;
    return createRod(
      anchorAt(`${side}Knee`, 0, 6, z),
      anchorAt(`${side}Knee`, 0, -14, z),
      4,
      'steel',
      'middle',
    );
  });
}

export const LEG_ISOLATION_MOVEMENTS: MovementDefinitions = {
  legExtension: {
    view: 'side',
    posture: HIGH_SEATED,
    keyframes: [{ legs: bendLimb(80, 96) }, { legs: bendLimb(80, 4) }],
    props: [...HIGH_SEAT, ...createRollerLever([42, 56, 0], anchorLocal('rightKnee', -8, 36))],
    cues: ['hipsDown', 'pauseAtTop', 'lowerSlowly'],
  },
  seatedLegCurl: {
    view: 'side',
    posture: HIGH_SEATED,
    keyframes: [{ legs: bendLimb(80, 6) }, { legs: bendLimb(80, 104) }],
    props: [
      ...HIGH_SEAT,
      ...createRollerLever([42, 56, 0], anchorLocal('rightKnee', 8, 36)),
      createRollerPad([32, 77, 0]),
    ],
    stillIndex: 0,
    cues: ['hipsDown', 'fullRange', 'returnSlowly'],
  },
  lyingLegCurl: {
    view: 'side',
    posture: { hips: [0, 68], pitch: 98, neckFlexion: -20, arms: pinHand(72, 40, 20) },
    keyframes: [{ legs: bendLimb(18, 6, 0, 0, 15) }, { legs: bendLimb(18, 122, 0, 0, 15) }],
    props: [
      ...createSupportedPad([-42, 47], [0, 54]),
      ...createSupportedPad([0, 54], [60, 45]),
      ...createWeightStack(100, 110),
      ...createRollerLever([-44, 56, 0], anchorLocal('rightKnee', 8, 36)),
    ],
    cues: ['hipsDown', 'pauseAtTop', 'lowerSlowly'],
  },
  standingLegCurl: {
    view: 'side',
    posture: { pitch: 20, arms: pinHand(52, 112, 18) },
    keyframes: [{ rightLeg: bendLimb(24, 14) }, { rightLeg: bendLimb(22, 118) }],
    restingLimb: 'leftLeg',
    props: [
      ...createWeightStack(66, 140),
      createRod([16, 66, 0], [60, 66, 0]),
      createRollerPad([15, 66, 0]),
      ...createRollerLever([2, 49, 0], anchorLocal('rightKnee', 8, 36)),
    ],
    cues: ['torsoStill', 'pauseAtTop', 'bothSides'],
  },
  proneLegCurl: {
    view: 'side',
    posture: PRONE,
    keyframes: [{ legs: bendLimb(3, 10, 0, 0, 40) }, { legs: bendLimb(3, 108, 0, 0, 20) }],
    partner: { x: -104, joint: 'rightAnkle' },
    cues: ['hipsDown', 'lowerSlowly'],
  },
  bandLegCurl: {
    view: 'side',
    implement: 'ankleBand',
    posture: { ...SEATED, pitch: -8, arms: pinHand(-8, 47, 24) },
    keyframes: [{ legs: bendLimb(78, 16) }, { legs: bendLimb(82, 104) }],
    props: createSeat(),
    mount: [136, 14],
    cues: ['torsoStill', 'returnSlowly'],
  },
  hipFlexion: {
    view: 'side',
    implement: 'ankleBand',
    posture: { arms: HAND_ON_HIP },
    keyframes: [{ rightLeg: bendLimb(-6, 16) }, { rightLeg: bendLimb(90, 88) }],
    restingLimb: 'leftLeg',
    mount: [-62, 12],
    cues: ['standTall', 'returnSlowly', 'bothSides'],
  },
  hipAdduction: {
    view: 'front',
    implement: 'ankleCable',
    posture: { arms: HAND_ON_HIP },
    keyframes: [{ rightLeg: bendLimb(8, 2, 32) }, { rightLeg: bendLimb(16, 2, -16) }],
    restingLimb: 'leftLeg',
    mount: [6, 12, 96],
    stillIndex: 0,
    cues: ['torsoStill', 'returnSlowly', 'bothSides'],
  },
  machineAbduction: {
    view: 'front',
    posture: { ...MACHINE_SEATED, arms: pinHand(0, 48, 28) },
    keyframes: [KNEES_TOGETHER, KNEES_APART],
    props: [...MACHINE_SEAT, ...createKneePads(10)],
    cues: ['backOnPad', 'returnSlowly'],
  },
  machineAdduction: {
    view: 'front',
    posture: { ...MACHINE_SEATED, arms: pinHand(0, 48, 28) },
    keyframes: [KNEES_APART, { legs: bendLimb(84, 88, 6) }],
    props: [...MACHINE_SEAT, ...createKneePads(-9)],
    stillIndex: 0,
    cues: ['backOnPad', 'returnSlowly'],
  },
  monsterWalk: {
    view: 'frontDiagonal',
    implement: 'loopBand',
    posture: { hips: [-12, 76], pitch: 24, arms: pinToChest(26, -8, 5) },
    keyframes: [
      { rightLeg: pinFoot(14, 7, 28), leftLeg: pinFoot(-14, 7, 28) },
      { rightLeg: pinFoot(0, 7, 24), leftLeg: pinFoot(0, 17, 22) },
    ],
    playback: 'steps',
    isMirrored: true,
    durationMs: 2000,
    stillIndex: 0,
    cues: ['softKnees', 'kneesOverToes', 'shortSteps'],
  },
  calfRaise: {
    view: 'side',
    keyframes: [{ hips: [0, 93] }, { hips: [6, 102], legs: pinToes(0, 42) }],
    mount: [14, 2, 12],
    hasTwinMounts: true,
    cues: ['riseHigh', 'pauseAtTop', 'lowerSlowly'],
  },
  blockCalfRaise: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: BLOCK_CALF_RAISE,
    props: [CALF_BLOCK],
    cues: ['riseHigh', 'stretchAtBottom', 'legsStraight'],
  },
  dumbbellTopCalfRaise: {
    view: 'side',
    posture: { arms: pinHand(46, 134) },
    keyframes: BLOCK_CALF_RAISE,
    props: [createWall(53), ...createDumbbell((z) => [16, 7, z], 'support')],
    cues: ['riseHigh', 'stretchAtBottom'],
  },
  machineCalfRaise: {
    view: 'side',
    posture: { arms: pinToChest(22, 8, 22) },
    keyframes: BLOCK_CALF_RAISE,
    props: [CALF_BLOCK, ...SHOULDER_PAD_MACHINE],
    cues: ['riseHigh', 'stretchAtBottom', 'legsStraight'],
  },
  donkeyCalfRaise: {
    view: 'side',
    posture: { arms: pinHand(80, 82, 16) },
    keyframes: [
      { hips: [-6, 97.5], pitch: 76, legs: pinToes(0, -18, 10) },
      { hips: [-2, 111.5], pitch: 91, legs: pinToes(0, 42, 10) },
    ],
    props: [
      CALF_BLOCK,
      ...createSupportedPad([48, 73], [86, 73]),
      ...createWeightStack(-58, 130),
      createRod([-58, 120, 0], anchorLocal('pelvis', -15, 4), 2, 'steel'),
      createSlab(anchorLocal('pelvis', -15, -4), anchorLocal('pelvis', -14, 20), 2.5, 16),
    ],
    cues: ['riseHigh', 'stretchAtBottom', 'legsStraight'],
  },
  rockingCalfRaise: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [
      { hips: [-3, 93], pitch: 6, legs: pinFoot(0, 8, 11, -25) },
      { legs: pinFoot(0) },
      { hips: [6, 102], legs: pinToes(0, 42) },
    ],
    cues: ['riseHigh', 'toesToShin', 'legsStraight'],
  },
  toeRaise: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { hips: [0, 103], arms: BAR_ON_BACK },
    keyframes: [{ legs: pinFoot(0, 17, 11, 22) }, { legs: pinFoot(0, 17.5, 11, -32) }],
    props: [createBox(-24, 3, 10)],
    cues: ['toesToShin', 'legsStraight'],
  },
  seatedCalfRaise: {
    view: 'side',
    implement: 'lightBarbell',
    posture: SEATED,
    keyframes: [
      { legs: pinToes(40, -18, 10), arms: pinHand(36, 64, 14) },
      { legs: pinToes(40, 42, 10), arms: pinHand(33, 77, 14) },
    ],
    props: [...createSeat(), createBox(49, 74, 10)],
    cues: ['riseHigh', 'stretchAtBottom'],
  },
  machineSeatedCalfRaise: {
    view: 'side',
    posture: SEATED,
    keyframes: [
      { legs: pinToes(40, -18, 10), arms: pinHand(38, 72, 14) },
      { legs: pinToes(40, 42, 10), arms: pinHand(35, 85, 14) },
    ],
    props: [
      ...createSeat(),
      createBox(49, 74, 10),
      createRod([8, 36, 0], anchorAt('rightKnee', 42, 4), 2, 'steel'),
      createCrossbar(anchorAt('rightKnee', 42, 4, -14), 8, 15, 'plate', 'back'),
      createRod(anchorAt('rightKnee', -14, 10), anchorAt('rightKnee', 0, 10), 4.5, 'pad', 'middle'),
    ],
    cues: ['riseHigh', 'stretchAtBottom'],
  },
  calfPress: {
    view: 'side',
    posture: { hips: [0, 42], pitch: -62, arms: pinHand(4, 36, 28) },
    keyframes: [
      { legs: pinFoot(61, 101, 14, -152), object: [54, 117] },
      { legs: pinFoot(61, 101, 14, -98), object: [67, 123] },
    ],
    props: [
      ...LEG_PRESS,
      createSlab(anchorAt('object', -16, 16), anchorAt('object', 8, -8), 2, 30, 'pad', 'support'),
      createCrossbar(anchorAt('object', 16, 14), 30, 17, 'plate', 'support'),
    ],
    cues: ['fullRange', 'stretchAtBottom', 'softKnees'],
  },
  balanceBoard: {
    view: 'front',
    posture: { hips: [-6, 98], pitch: 10, arms: bendLimb(10, 15, 50) },
    keyframes: [
      { roll: 4, rightLeg: pinFoot(0, 24, 20), leftLeg: pinFoot(0, 16, 20) },
      { roll: -4, rightLeg: pinFoot(0, 16, 20), leftLeg: pinFoot(0, 24, 20) },
    ],
    props: [
      {
        ...createRod(anchorAt('leftAnkle', 0, -9), anchorAt('rightAnkle', 0, -9), 2, 'steel'),
        span: [-54, 14],
      },
      createSphere([0, 5, 0], 5, 'ball', 'back'),
    ],
    cues: ['softKnees', 'brace'],
  },
};
