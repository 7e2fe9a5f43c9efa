import { type LimbRig, type LimbSolution, solveLimb } from './limb';
import type { LimbPose, Pose, PoseScalars } from './pose';
import {
  addScaled,
  clampToUnit,
  createFrame,
  type Frame,
  getCrossProduct,
  getDirection,
  interpolateNumber,
  interpolateVector,
  normalizeVector,
  rotateFrame,
  toWorldPoint,
  translateFrame,
  type Vector,
} from './vector';

/** Segment lengths and half-widths in centimetres, for a figure 175 cm tall. */
export const BODY = {
  lowerSpine: 22,
  upperSpine: 28,
  neck: 21,
  shoulderOffset: 18,
  hipOffset: 9,
  upperArm: 30,
  forearm: 24,
  hand: 8,
  thigh: 44,
  shin: 42,
  ankleHeight: 7,
} as const;

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export const SIDE_SIGNS: Record<Side, number> = { left: -1, right: 1 };

type LimbJoint = 'Shoulder' | 'Elbow' | 'Hand' | 'Bell' | 'Hip' | 'Knee' | 'Ankle';

/** `hands` is midway between the hands. A `Bell` is at the hand and points to where a kettlebell rests. */
export type Joint = 'pelvis' | 'chest' | 'head' | 'hands' | 'object' | `${Side}${LimbJoint}`;

/** The frame of a shoulder, elbow, hip or knee has `up` along the bone and `forward` on its flexor side. */
export type Skeleton = Record<Joint, Frame>;

const WORLD: Frame = { origin: [0, 0, 0], forward: [1, 0, 0], up: [0, 1, 0], right: [0, 0, 1] };
const MIN_TOE_OUT_DEGREES = 8;
const MAX_TOE_OUT_DEGREES = 45;
const WIDE_STANCE_CM = 40;

/** Takes the shorter way round, so that a full turn can loop. */
function interpolateAngle(from: number, to: number, ratio: number): number {
  'worklet';
  return from + (((to - from + 540) % 360) - 180) * ratio;
}

function createBoneFrame(origin: Vector, end: Vector, hinge: Vector): Frame {
  'worklet';
  const up = getDirection(origin, end);
  return createFrame(origin, getCrossProduct(hinge, up), up);
}

function interpolateFrame(from: Frame, to: Frame, ratio: number): Frame {
  'worklet';
  return createFrame(
    interpolateVector(from.origin, to.origin, ratio),
    normalizeVector(interpolateVector(from.forward, to.forward, ratio)),
    normalizeVector(interpolateVector(from.up, to.up, ratio)),
  );
}

/** A kettlebell extends a hanging or swinging arm, and drops behind the wrist once the forearm points up. */
function createBellFrame(hand: Frame, side: number): Frame {
  'worklet';
  const rackRatio = clampToUnit((hand.up[1] - 0.2) / 0.5);
  const direction = normalizeVector(interpolateVector(hand.up, [-0.6, -0.6, 0.55 * side], rackRatio));
  return createFrame(hand.origin, normalizeVector(getCrossProduct(WORLD.right, direction)), direction);
}

function createFootFrame(rig: LimbRig, leg: LimbSolution, limb: LimbPose): Frame {
  'worklet';
  if (limb.kind === 'angles') {
    return rotateFrame(createBoneFrame(leg.end, leg.middle, leg.hinge), limb.footPitch, 0, 0);
  }
  const stanceRatio = clampToUnit(((leg.end[2] - rig.root[2]) * rig.side) / WIDE_STANCE_CM);
  const toeOut = interpolateNumber(MIN_TOE_OUT_DEGREES, MAX_TOE_OUT_DEGREES, stanceRatio);
  return rotateFrame(translateFrame(WORLD, leg.end), limb.footPitch, 0, toeOut * rig.side);
}

function solveArm(
  chest: Frame,
  side: number,
  from: Pose,
  to: Pose,
  ratio: number,
): Record<'shoulder' | 'elbow' | 'hand' | 'bell', Frame> {
  'worklet';
  const name = side > 0 ? 'rightArm' : 'leftArm';
  const root = toWorldPoint(chest, [
    interpolateNumber(from.protraction, to.protraction, ratio),
    interpolateNumber(from.shrug, to.shrug, ratio),
    BODY.shoulderOffset * side,
  ]);
  const rig = {
    root,
    torso: chest,
    side,
    bendSign: 1,
    upperLength: BODY.upperArm,
    lowerLength: BODY.forearm + BODY.hand,
  };
  const arm = solveLimb(rig, from[name], to[name], ratio);
  const elbow = createBoneFrame(arm.middle, arm.end, arm.hinge);
  const wristFlexion = interpolateNumber(from.wristFlexion, to.wristFlexion, ratio);
  const wrist = rotateFrame(translateFrame(elbow, [0, BODY.forearm, 0]), wristFlexion, 0, 0);
  const gripAxis = normalizeVector(getCrossProduct(chest.right, wrist.up));
  const hand = createFrame(addScaled(wrist.origin, wrist.up, BODY.hand), gripAxis, wrist.up);
  return {
    shoulder: createBoneFrame(root, arm.middle, arm.hinge),
    elbow,
    hand,
    bell: createBellFrame(hand, side),
  };
}

function solveLeg(
  pelvis: Frame,
  side: number,
  from: Pose,
  to: Pose,
  ratio: number,
): Record<'hip' | 'knee' | 'ankle', Frame> {
  'worklet';
  const name = side > 0 ? 'rightLeg' : 'leftLeg';
  const root = toWorldPoint(pelvis, [0, 0, BODY.hipOffset * side]);
  const rig = { root, torso: pelvis, side, bendSign: -1, upperLength: BODY.thigh, lowerLength: BODY.shin };
  const leg = solveLimb(rig, from[name], to[name], ratio);
  return {
    hip: createBoneFrame(root, leg.middle, leg.hinge),
    knee: createBoneFrame(leg.middle, leg.end, leg.hinge),
    ankle: interpolateFrame(
      createFootFrame(rig, leg, from[name]),
      createFootFrame(rig, leg, to[name]),
      ratio,
    ),
  };
}

export function solveTorso(from: Pose, to: Pose, ratio: number): Record<'pelvis' | 'chest' | 'head', Frame> {
  'worklet';
  const getValue = (key: keyof PoseScalars): number => interpolateNumber(from[key], to[key], ratio);
  const pivot = rotateFrame(
    translateFrame(WORLD, interpolateVector(from.position, to.position, ratio)),
    getValue('pitch'),
    getValue('roll'),
    getValue('yaw'),
  );
  const pelvis = translateFrame(pivot, [0, -getValue('pivotOffset'), 0]);
  const waist = rotateFrame(
    translateFrame(pelvis, [0, BODY.lowerSpine, 0]),
    getValue('spineFlexion'),
    getValue('sideBend'),
    getValue('twist'),
  );
  const chest = translateFrame(waist, [0, BODY.upperSpine, 0]);
  const neck = rotateFrame(chest, getValue('neckFlexion'), getValue('neckTilt'), 0);
  return { pelvis, chest, head: translateFrame(neck, [0, BODY.neck, 0]) };
}

/** Returns every joint's frame at `ratio` (0 to 1) between the poses `from` and `to`. */
export function solveSkeleton(from: Pose, to: Pose, ratio: number): Skeleton {
  'worklet';
  const { pelvis, chest, head } = solveTorso(from, to, ratio);
  const leftArm = solveArm(chest, -1, from, to, ratio);
  const rightArm = solveArm(chest, 1, from, to, ratio);
  const leftLeg = solveLeg(pelvis, -1, from, to, ratio);
  const rightLeg = solveLeg(pelvis, 1, from, to, ratio);
  const hands = interpolateFrame(leftArm.hand, rightArm.hand, 0.5);
  const heldPosition: Vector = [rightArm.hand.origin[0], rightArm.hand.origin[1], hands.origin[2]];
  const object = translateFrame(
    WORLD,
    interpolateVector(from.object ?? heldPosition, to.object ?? heldPosition, ratio),
  );
  return {
    pelvis,
    chest,
    head,
    hands,
    object: rotateFrame(object, interpolateAngle(from.objectPitch, to.objectPitch, ratio), 0, 0),
    leftShoulder: leftArm.shoulder,
    leftElbow: leftArm.elbow,
    leftHand: leftArm.hand,
    leftBell: leftArm.bell,
    rightShoulder: rightArm.shoulder,
    rightElbow: rightArm.elbow,
    rightHand: rightArm.hand,
    rightBell: rightArm.bell,
    leftHip: leftLeg.hip,
    leftKnee: leftLeg.knee,
    leftAnkle: leftLeg.ankle,
    rightHip: rightLeg.hip,
    rightKnee: rightLeg.knee,
    rightAnkle: rightLeg.ankle,
  };
}
