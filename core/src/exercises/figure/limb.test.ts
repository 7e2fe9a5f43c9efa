import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type LimbRig, solveLimb } from './limb';
import type { LimbPose } from './pose';
import { createFrame, getDistance, type Vector } from './vector';

const ORIGIN: Vector = [0, 0, 0];
const ARM: LimbRig = {
  root: ORIGIN,
  torso: createFrame(ORIGIN, [1, 0, 0], [0, 1, 0]),
  side: 1,
  bendSign: 1,
  upperLength: 30,
  lowerLength: 32,
};

function solvePinned(target: Vector, rig = ARM) {
  const limb: LimbPose = { kind: 'world', target, footPitch: 0 };
  return solveLimb(rig, limb, limb, 0);
}

function createStraightLimb(flexion: number): LimbPose {
  return { kind: 'angles', flexion, bend: 0, abduction: 0, rotation: 0, footPitch: 0 };
}

describe('solveLimb', () => {
  const targets = fc.tuple(
    fc.integer({ min: 5, max: 33 }),
    fc.integer({ min: -33, max: 33 }),
    fc.integer({ min: -33, max: 33 }),
  );

  it('reaches any target within range', () => {
    fc.assert(
      fc.property(targets, (target) => {
        expect(getDistance(solvePinned(target).end, target)).toBeCloseTo(0);
      }),
    );
  });

  it('preserves the length of both bones', () => {
    fc.assert(
      fc.property(targets, (target) => {
        const { middle, end } = solvePinned(target);

        expect(getDistance(ORIGIN, middle)).toBeCloseTo(30);
        expect(getDistance(middle, end)).toBeCloseTo(32);
      }),
    );
  });

  it('straightens towards a target that is out of range', () => {
    expect(solvePinned([100, 0, 0]).end).toEqual([62, 0, 0]);
  });

  it('points an elbow backward and a knee forward', () => {
    expect(solvePinned([0, -40, 0]).middle[0]).toBeLessThan(0);
    expect(solvePinned([0, -40, 0], { ...ARM, bendSign: -1 }).middle[0]).toBeGreaterThan(0);
  });

  it('mirrors the target of a left limb', () => {
    expect(solvePinned([30, 0, 20], { ...ARM, side: -1 }).end[2]).toBeCloseTo(-20);
  });

  it('moves along an arc between angled keyframes', () => {
    const { end } = solveLimb(ARM, createStraightLimb(0), createStraightLimb(180), 0.5);

    expect(end[0]).toBeCloseTo(62);
  });
});
