import { type Anchor, anchorAt, anchorBelow } from '@dayring/core/exercises/figure/shape';
import { type Joint, SIDE_SIGNS, SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Vector } from '@dayring/core/exercises/figure/vector';
import type { Prop } from '@dayring/core/exercises/movement';

import { createBox, createUprights } from './furniture';
import { createCylinder, createRod, createSphere } from '../../../src/exercises/props';

export const PLATE_RADIUS_CM = 21.5;
const SMITH_HEIGHT_CM = 200;

export const BAR_CHAINS = SIDES.map((side): Prop => {
  const z = 72 * SIDE_SIGNS[side];
  return {
    ...createRod(anchorAt('hands', 0, 0, z), anchorBelow('hands', 0, z), 2.3, 'hub', `${side}Hand`),
    kind: 'chain',
  };
});

/** Creates bands from both ends of the bar to pegs at `height`. */
export function createBarBands(x: number, height: number): Prop[] {
  return SIDES.flatMap((side) => {
    const z = 50 * SIDE_SIGNS[side];
    const strands = [-10, 10].map((offset) =>
      createRod(anchorAt('hands', 0, 0, z), [x + offset, height, z], 1.1, 'band', `${side}Hand`),
    );
    return [...strands, createRod([x - 16, height, z], [x + 16, height, z])];
  });
}

export function createSmithRails(x: number): Prop[] {
  return [
    ...createUprights(x, SMITH_HEIGHT_CM),
    createRod([x, SMITH_HEIGHT_CM, -50], [x, SMITH_HEIGHT_CM, 50]),
  ];
}

export function createSafetyPins([x, y]: Vector): Prop[] {
  const pins = [-50, 50].map((z) => createRod([x - 30, y - 4, z], [x + 30, y - 4, z], 1.6, 'steel'));
  return [...createUprights(x - 30, y + 50), ...createUprights(x + 30, y + 50), ...pins];
}

export function createBlocks([x, y]: Vector): Prop[] {
  return [-60, 60].map((z) => ({
    ...createBox(x - 20, x + 20, y - PLATE_RADIUS_CM, z, 12),
    material: 'frame',
  }));
}

/** Creates a tractor tyre. `getPoint` maps a height above its lower face to a point on its axis. */
export function createTyre(getPoint: (height: number) => Anchor, radius: number): Prop[] {
  return [
    createCylinder(getPoint(2), getPoint(32), radius, 'pad', 'back'),
    createCylinder(getPoint(31), getPoint(32), radius * 0.55, 'frame', 'leftHand'),
  ];
}

export function createSled(x: number): Prop[] {
  return [
    createRod([x - 26, 2.5, 0], [x + 26, 2.5, 0], 2.5, 'steel'),
    createRod([x, 4, 0], [x, 44, 0], 2, 'steel'),
    ...[8, 16, 24].map((y) => createCylinder([x, y, 0], [x, y + 4, 0], 20, 'weight', 'back')),
  ];
}

/** Creates a silhouette that kneels at `x`, faces the origin and holds the figure's `joint`. */
export function createPartner(x: number, joint: Joint): Prop[] {
  const getPoint = (forward: number, y: number): Vector => [x - Math.sign(x) * forward, y, 0];
  const createSegment = (from: Vector, radius: number, to: Prop['to'], endRadius: number): Prop => ({
    ...createRod(from, to, radius, 'frame'),
    endRadius,
  });
  return [
    createSegment(getPoint(6, 6), 5.5, getPoint(-38, 4), 3.5),
    createSegment(getPoint(6, 6), 5.5, getPoint(-4, 49), 10),
    createSegment(getPoint(-4, 49), 9.5, getPoint(10, 88), 11),
    createSphere(getPoint(19, 113), 9.5, 'frame', 'back'),
    createSegment(getPoint(12, 94), 5, getPoint(18, 110), 4),
    createSegment(getPoint(12, 92), 5.5, anchorAt(joint), 3),
  ];
}
