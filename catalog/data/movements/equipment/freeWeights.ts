import { type Anchor, anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { type Joint, SIDE_SIGNS, SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Prop, PropLayer } from '@dayring/core/exercises/movement';

import { PLATE_RADIUS_CM } from './accessories';
import { createCylinder, createRod, createSphere, shiftAnchor } from '../../../src/exercises/props';

/** Maps a signed distance along an implement's axis to a point. */
type Axis = (distance: number) => Anchor;

export function createPlates(center: Anchor, radius: number, collarOffset: number): Prop[] {
  return SIDES.flatMap((side) => {
    const getPoint: Axis = (distance) => shiftAnchor(center, (collarOffset + distance) * SIDE_SIGNS[side]);
    return [
      createCylinder(getPoint(0), getPoint(6), radius, 'plate', `${side}Hand`),
      createRod(getPoint(5), getPoint(18), 2.5, side === 'right' ? 'hub' : 'steel', `${side}Hand`),
    ];
  });
}

export function createBarbell(
  center: Anchor,
  layer: PropLayer = 'middle',
  plateRadius = PLATE_RADIUS_CM,
  collarOffset = 58,
): Prop[] {
  return [
    createRod(shiftAnchor(center, -collarOffset), shiftAnchor(center, collarOffset), 1.6, 'steel', layer),
    ...createPlates(center, plateRadius, collarOffset),
  ];
}

export function createEzBar(): Prop[] {
  const segments = [
    [0, 0, 8, 0],
    [8, 0, 15, 4],
    [15, 4, 24, -3],
    [24, -3, 30, 0],
    [30, 0, 42, 0],
  ] as const;
  const bar = [-1, 1].flatMap((sign) =>
    segments.map(([fromZ, fromY, toZ, toY]) =>
      createRod(
        anchorAt('hands', 0, fromY, fromZ * sign),
        anchorAt('hands', 0, toY, toZ * sign),
        1.5,
        'steel',
        'middle',
      ),
    ),
  );
  return [...bar, ...createPlates(anchorAt('hands'), 13, 42)];
}

export function createTrapBar(): Prop[] {
  const hexagon = [-30, 30].flatMap((x) => {
    const layer = x > 0 ? 'middle' : 'back';
    return [
      createRod(anchorAt('hands', x, 0, -22), anchorAt('hands', x, 0, 22), 1.6, 'steel', layer),
      ...[-1, 1].map((sign) =>
        createRod(
          anchorAt('hands', x, 0, 22 * sign),
          anchorAt('hands', 0, 0, 52 * sign),
          1.6,
          'steel',
          layer,
        ),
      ),
    ];
  });
  return [...hexagon, ...createPlates(anchorAt('hands'), PLATE_RADIUS_CM, 52)];
}

export function createDumbbell(getPoint: Axis, layer: PropLayer): Prop[] {
  // The right hand is drawn between the two heads.
  const farLayer = layer === 'rightHand' ? 'middle' : layer;
  return [
    createRod(getPoint(-16), getPoint(16), 1.1, 'weight', farLayer),
    createCylinder(getPoint(-14), getPoint(-8), 7.2, 'weight', farLayer),
    createCylinder(getPoint(8), getPoint(14), 7.2, 'weight', layer),
  ];
}

/** `getPoint` maps distances across the handle and towards the bell to a point. */
export function createKettlebell(
  getPoint: (across: number, along: number) => Anchor,
  layer: PropLayer,
): Prop[] {
  return [
    createSphere(getPoint(0, 17), 9.5, 'weight', layer),
    createRod(getPoint(-5, 0), getPoint(5, 0), 1.1, 'weight', layer),
    ...[-1, 1].map((sign) =>
      createRod(getPoint(5.5 * sign, 0), getPoint(6.5 * sign, 12), 1.1, 'weight', layer),
    ),
  ];
}

/** Creates a plate that lies flat against the `forward` side of `joint`. */
export function createBodyPlate(joint: Joint, forward: number, up: number): Prop {
  return createCylinder(
    anchorLocal(joint, forward - 1.5, up),
    anchorLocal(joint, forward + 1.5, up),
    14,
    'weight',
    'middle',
  );
}

export function createHangingPlate(joint: Joint, x: number, chainLength: number): Prop[] {
  const center = anchorAt(joint, x, -chainLength);
  return [
    { ...createRod(anchorAt(joint, x / 2, 4), center, 1.8, 'hub', 'middle'), kind: 'chain' },
    createCylinder(shiftAnchor(center, -2), shiftAnchor(center, 2), 14, 'weight', 'middle'),
  ];
}
