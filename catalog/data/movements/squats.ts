import { anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';

import { createSmithRails } from './equipment/accessories';
import { createBarbell } from './equipment/freeWeights';
import { createBox, createCrossBench, createPad, createPost } from './equipment/furniture';
import { createWeightStack, LEG_PRESS, LEG_PRESS_SLED } from './equipment/machines';
import {
  BAR_ON_BACK,
  FORWARD_OUT,
  FRONT_RACK,
  HAND_AT_SHOULDER,
  HAND_ON_CHEST,
  HAND_ON_HIP,
  KNEELING,
  LUNGE_BOTTOM,
  SQUAT_BOTTOM,
  SQUAT_TOP,
  SUPINE,
  UPRIGHT_SQUAT_BOTTOM,
  WIDE_STANCE,
} from './postures';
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

const BOX_SQUAT_BOTTOM: PoseInput = { ...SQUAT_BOTTOM, hips: [-32, 52], pitch: 44 };
const ARMS_FORWARD = bendLimb(125, 6, 2);
const PLATFORM = createBox(-14, 26, 12);
const SPLIT_STANCE_TOP: PoseInput = { ...LUNGE_BOTTOM, hips: [-2, 81] };
const REAR_FOOT_ELEVATED: PoseInput[] = [
  { hips: [4, 87], pitch: 8 },
  { hips: [-4, 52], pitch: 16 },
];
const STEP_START: PoseInput = { hips: [0, 92], pitch: 8, rightLeg: pinFoot(40, 47), leftLeg: pinFoot(-2) };
const STEP_RISE: PoseInput = {
  hips: [20, 108],
  pitch: 20,
  rightLeg: pinFoot(40, 47),
  leftLeg: pinFoot(0, 30, 11, 40),
};
const STEP_BOX = createBox(26, 70, 40);

export const SQUAT_MOVEMENTS: MovementDefinitions = {
  airSquat: {
    view: 'side',
    keyframes: [SQUAT_TOP, { ...SQUAT_BOTTOM, arms: ARMS_FORWARD }],
    mount: [6, 2, 18],
    hasTwinMounts: true,
    cues: ['chestUp', 'kneesOverToes', 'squatDepth'],
  },
  halfSquat: {
    view: 'side',
    keyframes: [SQUAT_TOP, { ...SQUAT_BOTTOM, hips: [-24, 66], arms: ARMS_FORWARD }],
    cues: ['hipsBack', 'kneesOverToes'],
  },
  backSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [SQUAT_TOP, SQUAT_BOTTOM],
    cues: ['brace', 'kneesOverToes', 'squatDepth'],
  },
  deepSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [SQUAT_TOP, { ...UPRIGHT_SQUAT_BOTTOM, pitch: 30 }],
    cues: ['chestUp', 'kneesOverToes', 'fullRange'],
  },
  wideSquat: {
    view: 'frontDiagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK, legs: WIDE_STANCE },
    keyframes: [
      { hips: [2, 88], pitch: 7 },
      { hips: [-20, 49], pitch: 34, neckFlexion: -16 },
    ],
    cues: ['hipsBack', 'kneesOverToes', 'squatDepth'],
  },
  boxSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [SQUAT_TOP, BOX_SQUAT_BOTTOM],
    props: [createBox(-62, -22, 41)],
    cues: ['hipsBack', 'sitSoftly', 'driveHeels'],
  },
  chairSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK, legs: pinFoot(42, 7, 16) },
    keyframes: [{ hips: [0, 81.5] }, { hips: [0, 50] }],
    cues: ['torsoUpright', 'driveHeels'],
  },
  frontSquat: {
    view: 'diagonal',
    implement: 'barbell',
    posture: { arms: FRONT_RACK },
    keyframes: [
      { ...SQUAT_TOP, pitch: 0 },
      { ...UPRIGHT_SQUAT_BOTTOM, arms: bendLimb(80, 160, 6, 25) },
    ],
    cues: ['elbowsHigh', 'torsoUpright', 'squatDepth'],
  },
  frankensteinSquat: {
    view: 'diagonal',
    keyframes: [
      { ...SQUAT_TOP, pitch: 0, arms: bendLimb(92) },
      { ...UPRIGHT_SQUAT_BOTTOM, arms: bendLimb(116) },
    ],
    props: createBarbell(anchorLocal('chest', 8, 8)),
    cues: ['torsoUpright', 'straightArms', 'squatDepth'],
  },
  zercherSquat: {
    view: 'diagonal',
    keyframes: [
      { ...SQUAT_TOP, pitch: 0, arms: bendLimb(24, 125, 0, -25) },
      { ...UPRIGHT_SQUAT_BOTTOM, hips: [-22, 46], arms: bendLimb(48, 125, 0, -25) },
    ],
    props: createBarbell(anchorAt('rightElbow', 2, 7, -18)),
    cues: ['chestUp', 'barClose', 'kneesOverToes'],
  },
  overheadSquat: {
    view: 'diagonal',
    implement: 'barbell',
    keyframes: [
      { ...SQUAT_TOP, arms: bendLimb(188, 0, 24) },
      { ...UPRIGHT_SQUAT_BOTTOM, arms: bendLimb(205, 0, 24) },
    ],
    restingArm: bendLimb(90, 4, 50),
    cues: ['armLocked', 'chestUp', 'squatDepth'],
  },
  gobletSquat: {
    view: 'diagonal',
    implement: 'singleKettlebell',
    posture: { arms: pinToChest(22, -2, 6) },
    keyframes: [{ ...SQUAT_TOP, pitch: 0 }, UPRIGHT_SQUAT_BOTTOM],
    cues: ['chestUp', 'kneesOverToes', 'squatDepth'],
  },
  plieSquat: {
    view: 'frontDiagonal',
    implement: 'singleDumbbell',
    posture: { legs: WIDE_STANCE },
    keyframes: [
      { hips: [0, 88], arms: bendLimb(12, 2, -14) },
      { hips: [-10, 54], pitch: 14, arms: bendLimb(22, 2, -14) },
    ],
    cues: ['torsoUpright', 'kneesOverToes', 'driveHeels'],
  },
  beltSquat: {
    view: 'diagonal',
    implement: 'beltWeight',
    posture: { legs: pinFoot(0, 47, 32, 0, FORWARD_OUT), arms: HAND_ON_CHEST },
    keyframes: [{ hips: [0, 129.5] }, { hips: [-16, 90], pitch: 24 }],
    props: [createBox(-22, 30, 40, 36, 14), createBox(-22, 30, 40, -36, 14)],
    cues: ['chestUp', 'kneesOverToes', 'squatDepth'],
  },
  jeffersonSquat: {
    view: 'diagonal',
    implement: 'sideBarbell',
    posture: { legs: WIDE_STANCE },
    keyframes: [
      { hips: [0, 88], rightArm: pinHand(16, 80, 0), leftArm: pinHand(-16, 80, 0) },
      { hips: [-8, 52], pitch: 14, rightArm: pinHand(16, 42, 0), leftArm: pinHand(-14, 42, 0) },
    ],
    cues: ['torsoUpright', 'kneesOverToes', 'bothSides'],
  },
  barbellHackSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    keyframes: [{ arms: bendLimb(-14, 0, 8) }, { hips: [-16, 46], pitch: 30, arms: bendLimb(4, 0, 8) }],
    cues: ['chestUp', 'barClose', 'driveHeels'],
  },
  sissySquat: {
    view: 'side',
    implement: 'chestPlate',
    posture: { rightArm: HAND_ON_CHEST, leftArm: pinHand(22, 108, 32) },
    keyframes: [
      { hips: [4, 96], legs: pinToes(0, 14) },
      { hips: [26, 66], pitch: -32, legs: pinToes(0, 45) },
    ],
    props: createPost([22, 150, -34]),
    cues: ['hipsExtended', 'lowerSlowly', 'painFreeRange'],
  },
  kneelingSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { ...KNEELING, arms: BAR_ON_BACK },
    keyframes: [{ pitch: 4 }, { hips: [-33, 33], pitch: 34 }],
    cues: ['hipsBack', 'squeezeGlutes'],
  },
  pistolSquat: {
    view: 'side',
    posture: { rightLeg: pinFoot(0, 7, 8) },
    keyframes: [
      { arms: pinToChest(30, -6, 6), leftLeg: bendLimb(28, 4) },
      {
        hips: [-20, 30],
        pitch: 38,
        spineFlexion: 10,
        neckFlexion: -25,
        arms: pinToChest(26, 12, 6),
        leftLeg: bendLimb(124, 2),
      },
    ],
    restingLimb: 'leftLeg',
    cues: ['chestUp', 'heelDown', 'bothSides'],
  },
  singleLegBoxSquat: {
    view: 'side',
    posture: { rightLeg: pinFoot(0, 7, 8) },
    keyframes: [
      { arms: bendLimb(80, 4), leftLeg: bendLimb(24, 6) },
      { hips: [-30, 64], pitch: 36, arms: ARMS_FORWARD, leftLeg: bendLimb(98, 4) },
    ],
    restingLimb: 'leftLeg',
    props: [createBox(-62, -24, 53)],
    cues: ['sitSoftly', 'kneesOverToes', 'bothSides'],
  },
  thruster: {
    view: 'diagonal',
    implement: 'kettlebells',
    keyframes: [
      { ...UPRIGHT_SQUAT_BOTTOM, arms: HAND_AT_SHOULDER },
      { ...SQUAT_TOP, pitch: 0, arms: bendLimb(45, 125, 8) },
      { ...SQUAT_TOP, pitch: 0, arms: bendLimb(178, 2, 6) },
    ],
    cues: ['squatDepth', 'useLegs', 'lockOverhead'],
  },
  hackSquat: {
    view: 'side',
    posture: { pitch: -35, legs: pinFoot(52, 20, 18, -20), arms: pinToChest(10, 8, 27, [0.6, -1, 0.2]) },
    keyframes: [{ hips: [-2, 85] }, { hips: [21, 52] }],
    props: [
      createRod([32, 2, 0], [-72, 150, 0], 3),
      ...createPost([-72, 150]),
      createRod([-72, 2, 0], [84, 2, 0]),
      createPad([42, 5], [82, 20], 28),
      createSlab(anchorLocal('pelvis', -14, -8), anchorLocal('pelvis', -14, 76), 2.5, 16, 'pad', 'support'),
      createRod(anchorLocal('chest', -12, 10, 14), anchorLocal('chest', 4, 10, 14), 4.5, 'pad', 'middle'),
      createCrossbar(anchorLocal('pelvis', -32, 34), 30, 17, 'plate', 'back'),
    ],
    cues: ['backOnPad', 'kneesOverToes', 'noLockout'],
  },
  lyingMachineSquat: {
    view: 'side',
    posture: { pitch: -90, legs: pinFoot(84, 72, 14, -90), arms: pinToChest(10, 8, 27, [0.6, -1, 0.2]) },
    keyframes: [{ hips: [1, 55] }, { hips: [40, 55] }],
    props: [
      createRod([-84, 32, 0], [96, 32, 0], 2.5),
      ...createPost([-78, 32]),
      ...createWeightStack(110, 110),
      createPad([95, 54], [95, 104], 28),
      createSlab(anchorAt('pelvis', -82, -15), anchorAt('pelvis', 12, -15), 2.5, 16, 'pad', 'support'),
    ],
    cues: ['backOnPad', 'kneesOverToes', 'noLockout'],
  },
  legPress: {
    view: 'side',
    posture: { hips: [0, 42], pitch: -62, arms: pinHand(4, 36, 28) },
    keyframes: [{ legs: pinFoot(60, 100, 16, -135) }, { legs: pinFoot(33, 73, 16, -135) }],
    props: [...LEG_PRESS, ...LEG_PRESS_SLED],
    cues: ['backOnPad', 'kneesOverToes', 'noLockout'],
  },
  smithLegPress: {
    view: 'diagonal',
    implement: 'footBarbell',
    posture: SUPINE,
    keyframes: [{ legs: pinFoot(0, 95, 11, -178) }, { legs: pinFoot(0, 54, 11, -178) }],
    props: createSmithRails(-4),
    stillIndex: 0,
    cues: ['lowerBackDown', 'noLockout', 'useSpotter'],
  },
  lunge: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [
      { hips: [-62, 93], legs: pinFoot(-62) },
      { hips: [-30, 86], rightLeg: pinFoot(4, 20, 11, -10), leftLeg: pinToes(-62, 14) },
      LUNGE_BOTTOM,
    ],
    cues: ['torsoUpright', 'backKneeDown', 'frontFoot'],
  },
  reverseLunge: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [
      { hips: [40, 93], legs: pinFoot(40) },
      { hips: [24, 86], pitch: 8, rightLeg: pinFoot(40), leftLeg: pinFoot(-20, 24, 11, 45) },
      LUNGE_BOTTOM,
    ],
    cues: ['torsoUpright', 'backKneeDown', 'frontFoot'],
  },
  curtsyLunge: {
    view: 'diagonal',
    posture: { arms: pinToChest(26, -6, 4) },
    keyframes: [{ hips: [0, 93] }, { hips: [-22, 58, 8], pitch: 22, leftLeg: pinToes(-64, 55, 0, -36) }],
    playback: 'steps',
    isMirrored: true,
    stillIndex: 1,
    cues: ['backKneeDown', 'frontFoot'],
  },
  deficitLunge: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK, rightLeg: pinFoot(0, 19) },
    keyframes: [
      { hips: [0, 105], pitch: 5, leftLeg: pinFoot(0, 19) },
      { hips: [-16, 96], pitch: 12, leftLeg: pinFoot(-54, 30, 11, 45) },
      { hips: [-34, 56], pitch: 14, leftLeg: pinToes(-96, 60) },
    ],
    props: [PLATFORM],
    cues: ['backKneeDown', 'frontFoot', 'chestUp'],
  },
  walkingLunge: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [
      { hips: [-62, 93], legs: pinFoot(-62) },
      { hips: [-30, 86], rightLeg: pinFoot(4, 20, 11, -10), leftLeg: pinToes(-62, 14) },
      LUNGE_BOTTOM,
      { hips: [26, 84], pitch: 12, rightLeg: pinFoot(40), leftLeg: pinFoot(-14, 26, 11, 55) },
      { hips: [40, 93], legs: pinFoot(40) },
    ],
    playback: 'restart',
    cues: ['torsoUpright', 'backKneeDown', 'frontFoot'],
  },
  lungePassThrough: {
    view: 'side',
    implement: 'rightKettlebell',
    posture: { leftArm: bendLimb(20, 10, 8) },
    keyframes: [
      { ...SPLIT_STANCE_TOP, rightArm: bendLimb(5, 2, 8) },
      { ...LUNGE_BOTTOM, pitch: 42, arms: pinHand(22, 34, 3) },
    ],
    cues: ['flatBack', 'backKneeDown', 'frontFoot'],
  },
  splitSquat: {
    view: 'side',
    posture: { arms: HAND_ON_HIP },
    keyframes: [SPLIT_STANCE_TOP, LUNGE_BOTTOM],
    cues: ['backKneeDown', 'frontFoot', 'bothSides'],
  },
  bulgarianSquat: {
    view: 'side',
    posture: { rightLeg: pinFoot(32), leftLeg: pinFoot(-56, 51, 10, 150) },
    keyframes: REAR_FOOT_ELEVATED,
    restingLimb: 'leftLeg',
    props: createCrossBench(-70),
    cues: ['backKneeDown', 'frontFoot', 'bothSides'],
  },
  suspendedSplitSquat: {
    view: 'side',
    posture: { rightLeg: pinFoot(32), arms: HAND_ON_HIP },
    keyframes: [
      { hips: [16, 90], pitch: 6, leftLeg: pinFoot(-36, 46, 10, 120) },
      { hips: [0, 54], pitch: 16, leftLeg: pinFoot(-62, 48, 10, 140) },
    ],
    props: [
      createRod([-44, 185, -10], anchorAt('leftAnkle', -4), 1.2, 'band'),
      createSphere([-44, 185, -10], 3, 'frame', 'back'),
    ],
    cues: ['backKneeDown', 'frontFoot', 'bothSides'],
  },
  sideLunge: {
    view: 'front',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK, legs: pinFoot(0, 7, 48, 0, FORWARD_OUT) },
    keyframes: [{ hips: [0, 83] }, { hips: [-16, 56, 28], pitch: 28, neckFlexion: -14 }],
    cues: ['hipsBack', 'kneesOverToes', 'bothSides'],
  },
  stepUp: {
    view: 'side',
    keyframes: [STEP_START, STEP_RISE, { hips: [40, 133], legs: pinFoot(40, 47) }],
    props: [STEP_BOX],
    stillIndex: 0,
    cues: ['wholeFootOnBox', 'frontFoot', 'lowerSlowly'],
  },
  stepUpKneeRaise: {
    view: 'side',
    keyframes: [
      STEP_START,
      STEP_RISE,
      {
        hips: [40, 133],
        rightLeg: pinFoot(40, 47),
        leftLeg: pinFoot(76, 92, 10, 25),
        rightArm: bendLimb(45, 90),
        leftArm: bendLimb(-30, 80),
      },
    ],
    props: [STEP_BOX],
    cues: ['wholeFootOnBox', 'frontFoot', 'standTall'],
  },
  benchSquat: {
    view: 'diagonal',
    implement: 'backBarbell',
    posture: { arms: BAR_ON_BACK },
    keyframes: [SQUAT_TOP, { ...BOX_SQUAT_BOTTOM, hips: [-32, 54], pitch: 38 }],
    props: createCrossBench(-42),
    cues: ['hipsBack', 'sitSoftly', 'driveHeels'],
  },
};
