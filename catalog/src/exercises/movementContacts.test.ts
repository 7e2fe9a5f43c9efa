import { solveKeyframes } from '@dayring/core/exercises/figure/playback';
import type { LimbPose, Pose } from '@dayring/core/exercises/figure/pose';
import { createStillScene } from '@dayring/core/exercises/figure/scene';
import { SIDES, type Skeleton, solveSkeleton } from '@dayring/core/exercises/figure/skeleton';
import { resolveSegment, traceShapes } from '@dayring/core/exercises/figure/traceShapes';
import {
  addScaled,
  getDirection,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vector,
} from '@dayring/core/exercises/figure/vector';
import type { Movement, Prop } from '@dayring/core/exercises/movement';
import { clamp, isEqual, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getMovement, listExercises } from './exerciseLibrary';

const CONTACT_TOLERANCE_CM = 2;
const HAND_RADIUS_CM = 4;
const MAX_ANIMATED_PATH_COUNT = 16;
const SAMPLE_RATIOS = [0, 0.25, 0.5, 0.75, 1];
const LIMB_ENDS = [
  { limb: 'leftArm', joint: 'leftHand', sign: -1 },
  { limb: 'rightArm', joint: 'rightHand', sign: 1 },
  { limb: 'leftLeg', joint: 'leftAnkle', sign: -1 },
  { limb: 'rightLeg', joint: 'rightAnkle', sign: 1 },
] as const;

interface Sample {
  movementId: string;
  movement: Movement;
  from: Pose;
  to: Pose;
  ratio: number;
  skeleton: Skeleton;
}

const samples = uniq(listExercises().map(({ movementId }) => movementId)).flatMap((movementId) => {
  const movement = getMovement(movementId);
  const { keyframes, playback } = movement;
  const poses = playback === 'cycle' || playback === 'steps' ? [...keyframes, keyframes[0]!] : keyframes;
  return poses.slice(1).flatMap((to, index) =>
    SAMPLE_RATIOS.map((ratio): Sample => {
      const from = poses[index]!;
      return { movementId, movement, from, to, ratio, skeleton: solveSkeleton(from, to, ratio) };
    }),
  );
});

function findMovementIds(isFaulty: (sample: Sample) => boolean) {
  return uniq(samples.filter(isFaulty).map(({ movementId }) => movementId));
}

/** A limb is in contact at a keyframe that pins it, and between two that pin it to the same point. */
function getContactPoint(from: LimbPose, to: LimbPose, ratio: number) {
  const [start, end] = [from, to].map((limb) => (limb.kind === 'world' ? limb.target : undefined));
  if (ratio === 1) {
    return end;
  }
  return ratio === 0 || isEqual(start, end) ? start : undefined;
}

function getDistanceToProp(point: Vector, prop: Prop, skeleton: Skeleton) {
  const { from, to } = resolveSegment(prop, skeleton);
  const direction = getDirection(from, to);
  const offset = clamp(getDotProduct(subtractVectors(point, from), direction), 0, getDistance(from, to));
  return getDistance(point, addScaled(from, direction, offset)) - prop.radius;
}

describe('every movement', () => {
  it('keeps pinned hands and feet on their contact points', () => {
    const movementIds = findMovementIds(({ from, to, ratio, skeleton }) =>
      LIMB_ENDS.some(({ limb, joint, sign }) => {
        const point = getContactPoint(from[limb], to[limb], ratio);
        return (
          point &&
          getDistance(skeleton[joint].origin, [point[0], point[1], point[2] * sign]) > CONTACT_TOLERANCE_CM
        );
      }),
    );

    expect(movementIds).toEqual([]);
  });

  it('keeps both hands on a two-handed weight', () => {
    const movementIds = findMovementIds(({ movement, skeleton }) => {
      const heldProps = movement.props.filter(({ from }) => 'joint' in from && /hand/i.test(from.joint));
      const isTwoHanded = heldProps.some(
        ({ from, material }) =>
          'joint' in from && from.joint === 'hands' && (material === 'plate' || material === 'weight'),
      );
      return (
        isTwoHanded &&
        SIDES.some((side) =>
          heldProps.every(
            (prop) => getDistanceToProp(skeleton[`${side}Hand`].origin, prop, skeleton) > HAND_RADIUS_CM,
          ),
        )
      );
    });

    expect(movementIds).toEqual([]);
  });

  it('keeps every joint above the floor', () => {
    const movementIds = findMovementIds(
      ({ skeleton }) => !Object.values(skeleton).every(({ origin }) => origin[1] >= 0),
    );

    expect(movementIds).toEqual([]);
  });
});

describe('every exercise', () => {
  const pictures = listExercises().map(({ id, movementId, primaryMuscles }) => {
    const movement = getMovement(movementId);
    const { layers, camera } = createStillScene(movement, primaryMuscles);
    const skeleton = solveKeyframes(movement.keyframes, movement.stillIndex);
    return {
      id,
      layers: layers.map((layer) => ({ ...layer, path: traceShapes(layer.shapes, skeleton, camera) })),
    };
  });

  it('has finite path coordinates', () => {
    const faulty = pictures.filter(({ layers }) => layers.some(({ path }) => /NaN|Infinity/.test(path)));

    expect(faulty.map(({ id }) => id)).toEqual([]);
  });

  it('shows its working muscle in the still picture', () => {
    const faulty = pictures.filter(
      ({ layers }) => !layers.some(({ material, path }) => material === 'muscle' && path.includes('Z')),
    );

    expect(faulty.map(({ id }) => id)).toEqual([]);
  });

  it('animates at most 16 SVG paths', () => {
    const pathCounts = pictures.map(({ layers }) => layers.filter(({ isAnimated }) => isAnimated).length);

    expect(Math.max(...pathCounts)).toBeLessThanOrEqual(MAX_ANIMATED_PATH_COUNT);
  });
});
