import type { AngledLimb, LimbPose } from './pose';
import {
  addScaled,
  clampToUnit,
  type Frame,
  getCrossProduct,
  getDirection,
  getDistance,
  interpolateNumber,
  interpolateVector,
  normalizeVector,
  rotateTowards,
  scaleVector,
  toWorldDirection,
  toWorldPoint,
  type Vector,
} from './vector';

/** A two-bone chain and its attachment to the torso. */
export interface LimbRig {
  root: Vector;
  torso: Frame;
  /** 1 for a right limb, -1 for a left limb. */
  side: number;
  /** 1 if the middle joint flexes forward (elbow), -1 if backward (knee). */
  bendSign: number;
  upperLength: number;
  lowerLength: number;
}

export interface LimbSolution {
  middle: Vector;
  end: Vector;
  /** Rotation axis of the middle joint. `hinge × bone` points to the bone's flexor side. */
  hinge: Vector;
}

interface LimbGoal {
  target: Vector;
  pole: Vector;
}

// Exact inverse kinematics moves a knee 6 cm for the last centimetre of reach. Damping the bend within
// this distance of full extension keeps straight limbs straight between keyframes.
const SOFT_EXTENSION_CM = 3;

function solveForward(rig: LimbRig, from: AngledLimb, to: AngledLimb, ratio: number): LimbSolution {
  'worklet';
  const flexion = interpolateNumber(from.flexion, to.flexion, ratio);
  const abduction = interpolateNumber(from.abduction, to.abduction, ratio);
  const outward = scaleVector(rig.torso.right, rig.side);
  const sagittal = rotateTowards(scaleVector(rig.torso.up, -1), rig.torso.forward, flexion);
  const upperBone = rotateTowards(sagittal, outward, abduction);
  const anterior = rotateTowards(
    rotateTowards(rig.torso.forward, rig.torso.up, flexion),
    rotateTowards(outward, sagittal, -abduction),
    interpolateNumber(from.rotation, to.rotation, ratio),
  );
  const flexor = scaleVector(anterior, rig.bendSign);
  const lowerBone = rotateTowards(upperBone, flexor, interpolateNumber(from.bend, to.bend, ratio));
  const middle = addScaled(rig.root, upperBone, rig.upperLength);
  return {
    middle,
    end: addScaled(middle, lowerBone, rig.lowerLength),
    hinge: getCrossProduct(upperBone, flexor),
  };
}

function solveInverse(rig: LimbRig, goal: LimbGoal): LimbSolution {
  'worklet';
  const { root, upperLength, lowerLength } = rig;
  const maxReach = upperLength + lowerLength;
  const minReach = Math.abs(upperLength - lowerLength);
  const reach = Math.min(maxReach, Math.max(minReach, getDistance(root, goal.target)));
  const direction = getDirection(root, goal.target);
  const hinge = normalizeVector(getCrossProduct(goal.pole, direction));
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + reach ** 2) / (2 * reach);
  const damping = clampToUnit((maxReach - reach) / SOFT_EXTENSION_CM);
  const radialOffset = damping * Math.sqrt(Math.max(0, upperLength ** 2 - axialOffset ** 2));
  return {
    middle: addScaled(
      addScaled(root, direction, axialOffset),
      getCrossProduct(direction, hinge),
      radialOffset,
    ),
    end: addScaled(root, direction, reach),
    hinge,
  };
}

function getGoal(rig: LimbRig, limb: LimbPose): LimbGoal {
  'worklet';
  if (limb.kind === 'angles') {
    const { end, hinge } = solveForward(rig, limb, limb, 0);
    return { target: end, pole: getCrossProduct(getDirection(rig.root, end), hinge) };
  }
  const point: Vector = [limb.target[0], limb.target[1], limb.target[2] * rig.side];
  const target = limb.kind === 'world' ? point : toWorldPoint(rig.torso, point);
  const pole = limb.pole
    ? toWorldDirection(rig.torso, [limb.pole[0], limb.pole[1], limb.pole[2] * rig.side])
    : getCrossProduct(getDirection(rig.root, target), scaleVector(rig.torso.right, rig.bendSign));
  return { target, pole: normalizeVector(pole) };
}

/** Solves a limb at `ratio` between two keyframes: along an arc if both are angled, else along a line. */
export function solveLimb(rig: LimbRig, from: LimbPose, to: LimbPose, ratio: number): LimbSolution {
  'worklet';
  if (from.kind === 'angles' && to.kind === 'angles') {
    return solveForward(rig, from, to, ratio);
  }
  const start = getGoal(rig, from);
  const end = getGoal(rig, to);
  return solveInverse(rig, {
    target: interpolateVector(start.target, end.target, ratio),
    pole: interpolateVector(start.pole, end.pole, ratio),
  });
}
