import type { Anchor } from '@dayring/core/exercises/figure/shape';
import {
  addScaled,
  interpolateVector,
  rotateTowards,
  type Vector,
} from '@dayring/core/exercises/figure/vector';
import type { Prop } from '@dayring/core/exercises/movement';

import { type Position, toVector } from '../../../src/exercises/poseInput';
import { createCrossbar, createRod, createSlab, createSphere } from '../../../src/exercises/props';

const BENCH_HEIGHT_CM = 44;
const PAD_HALF_THICKNESS_CM = 4;
const SPINE_TO_PAD_CM = 14.5;

/** Creates an upright from the floor to `top`, with a foot across it. */
export function createPost(top: Position): Prop[] {
  const [x, y, z] = toVector(top);
  return [createRod([x, y, z], [x, 2, z], 2.2), createRod([x, 2, z - 15], [x, 2, z + 15])];
}

export function createPad(from: Position, to: Position, halfWidth = 13): Prop {
  return createSlab(toVector(from), toVector(to), 2.5, halfWidth, 'pad', 'support');
}

export function createSupportedPad(from: Position, to: Position, halfWidth = 13): Prop[] {
  return [
    createPad(from, to, halfWidth),
    ...createPost(interpolateVector(toVector(from), toVector(to), 0.5)),
  ];
}

export function createBench(startX: number, endX: number, height = BENCH_HEIGHT_CM): Prop[] {
  const y = height - PAD_HALF_THICKNESS_CM;
  return [createPad([startX, y], [endX, y]), ...createPost([startX + 12, y]), ...createPost([endX - 12, y])];
}

/** Creates a bench that stands across the figure's direction. */
export function createCrossBench(x: number): Prop[] {
  const y = BENCH_HEIGHT_CM - PAD_HALF_THICKNESS_CM;
  const legs = [-10, 10].flatMap((offset) =>
    [-36, 36].map((z) => createRod([x + offset, y, z], [x + offset, 2, z])),
  );
  return [createPad([x - 14, y], [x + 14, y], 46), ...legs];
}

export function createSeat(height = BENCH_HEIGHT_CM): Prop[] {
  const y = height - PAD_HALF_THICKNESS_CM;
  return [...createSupportedPad([-14, y], [22, y], 18), createRod([-14, 2, 0], [22, 2, 0])];
}

function createTorsoPad(hips: Position, pitch: number, offset: number, start: number, end: number): Prop[] {
  const spine = rotateTowards([0, 1, 0], [1, 0, 0], pitch);
  const base = addScaled(toVector(hips), rotateTowards([1, 0, 0], [0, -1, 0], pitch), offset);
  return createSupportedPad(addScaled(base, spine, start), addScaled(base, spine, end));
}

/** Creates the pad behind a torso that has its hips at `hips` and leans by `pitch`. */
export function createBackrest(hips: Position, pitch: number): Prop[] {
  return createTorsoPad(hips, pitch, -SPINE_TO_PAD_CM, -4, 76);
}

export function createChestPad(hips: Position, pitch: number): Prop[] {
  return createTorsoPad(hips, pitch, SPINE_TO_PAD_CM, -8, 48);
}

export function createBox(startX: number, endX: number, height: number, z = 0, halfWidth = 26): Prop {
  return createSlab([startX, height / 2, z], [endX, height / 2, z], height / 2 - 1.4, halfWidth);
}

export function createWall(x: number, height = 185): Prop {
  return createSlab([x, 0, 0], [x, height, 0], 3, 45, 'frame');
}

export function createUprights(x: number, height: number, halfWidth = 50): Prop[] {
  return [-halfWidth, halfWidth].flatMap((z) => [
    createRod([x, 2, z], [x, height, z]),
    createRod([x - 12, 2, z], [x + 12, 2, z]),
  ]);
}

export function createFixedBar(x: number, height: number): Prop[] {
  return [
    ...createUprights(x, height, 58),
    createRod([x, height, -58], [x, height, 58], 2, 'steel', 'support'),
  ];
}

export function createRollerPad(center: Anchor): Prop {
  return createCrossbar(center, 19, 4.5, 'pad', 'middle');
}

export function createExerciseBall(center: Anchor): Prop {
  return createSphere(center, 29, 'ball', 'support');
}

export function createFoamRoller(x: number): Prop {
  return createCrossbar([x, 8, 0], 24, 8, 'band', 'support');
}

export function createCone(x: number, z = 0): Prop[] {
  const base: Vector = [x, 6, z];
  return [
    { ...createRod(base, [x, 24, z], 6, 'band'), endRadius: 1.5 },
    createSlab([x - 9, 1.5, z], [x + 9, 1.5, z], 1.5, 9, 'band'),
  ];
}

export const FLAT_BENCH = createBench(-86, 18);
export const INCLINE_BENCH = [...createSeat(), ...createBackrest([0, 54], -55)];
export const STEEP_BENCH = [...createSeat(), ...createBackrest([0, 54], -35)];
export const DECLINE_BENCH = [
  ...createBackrest([0, 68], -108),
  ...createPost([14, 54]),
  createRod([8, 54, 0], [37, 72, 0]),
  createRod([37, 72, 0], [66, 58, 0]),
  createRollerPad([66, 58, 0]),
];
export const PRONE_INCLINE_BENCH = createChestPad([0, 78], 55);
export const PREACHER_BENCH = [
  ...createSeat(),
  createPad([24, 86], [52, 60], 26),
  ...createSupportedPad([26, 78], [48, 57], 26),
];
export const CHAIR = [
  createPad([-14, 40], [24, 40], 18),
  createPad([-16, 66], [-18, 88], 18),
  ...[-17, 17].flatMap((z) => [
    createRod([-17, 80, z], [-14, 2, z], 1.5),
    createRod([22, 40, z], [22, 2, z], 1.5),
  ]),
];
export const PULL_UP_BAR = createFixedBar(0, 215);
export const DIP_BARS = [-27, 27].flatMap((z) => [
  createRod([-30, 112, z], [34, 112, z], 2, 'steel', z > 0 ? 'middle' : 'back'),
  createRod([-26, 112, z], [-26, 2, z]),
  createRod([30, 112, z], [30, 2, z]),
]);
