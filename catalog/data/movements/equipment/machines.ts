import { type Anchor, anchorAt, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Vector } from '@dayring/core/exercises/figure/vector';
import type { Prop } from '@dayring/core/exercises/movement';
import { range } from 'es-toolkit';

import { createBackrest, createPad, createPost, createRollerPad, createSeat } from './furniture';
import { createCrossbar, createRod, createSlab, createSphere } from '../../../src/exercises/props';

const STACK_PLATE_COUNT = 6;
const MIN_TOWER_HEIGHT_CM = 120;
const PULLEY_TO_TOWER_CM = 14;

export function createWeightStack(x: number, height = 140, z = 0): Prop[] {
  const plates = range(STACK_PLATE_COUNT).map((index) =>
    createSlab([x - 6, 12 + index * 8, z], [x + 6, 12 + index * 8, z], 1.2, 3),
  );
  return [createSlab([x, 0, z], [x, height, z], 10, 10, 'frame'), ...plates];
}

/** Creates a pulley at `pulley`, with its weight stack on the side away from the figure. */
export function createCableTower(pulley: Vector): Prop[] {
  const [x, y, z] = pulley;
  const scale = 1 + PULLEY_TO_TOWER_CM / Math.hypot(x, z);
  return [
    ...createWeightStack(x * scale, Math.max(MIN_TOWER_HEIGHT_CM, y + 8), z * scale),
    createSphere(pulley, 4.5, 'steel', 'back'),
  ];
}

/** Creates a machine's arm from `pivot` to a roller that follows the body. */
export function createRollerLever(pivot: Vector, roller: Anchor): Prop[] {
  return [createRod(pivot, roller, 2, 'steel', 'support'), createSphere(roller, 5, 'pad', 'middle')];
}

function createPedals(crank: Vector): Prop[] {
  return SIDES.flatMap((side) => [
    createRod(crank, anchorLocal(`${side}Ankle`, 8, -8), 1.6, 'steel', 'support'),
    createRod(
      anchorLocal(`${side}Ankle`, -3, -8.5),
      anchorLocal(`${side}Ankle`, 18, -8.5),
      1.6,
      'steel',
      'support',
    ),
  ]);
}

function createTubing(...points: Vector[]): Prop[] {
  return points.slice(1).map((point, index) => createRod(points[index] ?? point, point, 1.2, 'pad'));
}

function createWheel(x: number, y: number, radius: number): Prop {
  return createCrossbar([x, y, 0], 1, radius, 'plate', 'back');
}

export const MACHINE_SEAT = [...createSeat(), ...createBackrest([0, 53], -6), ...createWeightStack(-46, 165)];

export const PULLDOWN_STATION: Prop[] = [
  ...createSeat(),
  ...createWeightStack(72, 205),
  createRod([72, 203, 0], [8, 203, 0], 2.5),
  createRod([32, 67, 0], [66, 60, 0]),
  { ...createRollerPad([32, 67, 0]), layer: 'support' },
];

export const LEG_PRESS = [
  ...createBackrest([0, 42], -62),
  createPad([-4, 27], [16, 34]),
  createRod([22, 14, 0], [112, 104, 0], 3),
  createRod([-50, 2, 0], [112, 2, 0]),
  ...createPost([112, 104]),
  ...createPost([22, 14]),
];

export const LEG_PRESS_SLED = [
  createSlab(
    anchorAt('rightAnkle', -12, 27, -14),
    anchorAt('rightAnkle', 28, -13, -14),
    2,
    30,
    'pad',
    'support',
  ),
  createRod(anchorAt('rightAnkle', 8, 7, -14), anchorAt('rightAnkle', 27, 20, -14), 2.5, 'steel', 'support'),
  createCrossbar(anchorAt('rightAnkle', 27, 20, -14), 30, 17, 'plate', 'support'),
];

export const TREADMILL = [
  createSlab([-72, -4, 0], [72, -4, 0], 2.5, 30),
  ...createTubing([68, 0, 0], [60, 112, 0], [34, 106, 0]),
  createPad([56, 114], [68, 130], 24),
];

const BIKE_FRAME = [
  ...createTubing([-18, 84, 0], [0, 30, 0], [50, 80, 0], [46, 102, 0]),
  createRod([-30, 85, 0], [-10, 85, 0], 1.6, 'pad', 'support'),
  ...createPedals([0, 30, 0]),
];

export const BICYCLE = [
  ...BIKE_FRAME,
  ...createTubing([0, 30, 0], [-46, 33, 0], [-15, 74, 0], [50, 80, 0], [64, 33, 0]),
  createWheel(-46, 33, 32),
  createWheel(64, 33, 32),
];

export const STATIONARY_BIKE = [
  ...BIKE_FRAME,
  ...createTubing([0, 30, 0], [-34, 2, 0], [66, 2, 0], [50, 80, 0]),
  createWheel(48, 30, 21),
];

export const RECUMBENT_BIKE = [
  ...createSeat(),
  ...createBackrest([0, 53], -22),
  ...createTubing([0, 2, 0], [92, 2, 0], [88, 100, 0]),
  createPad([84, 100], [92, 114]),
  createWheel(76, 40, 24),
  ...createPedals([76, 44, 0]),
];

export const ELLIPTICAL = [
  ...createTubing([-70, 2, 0], [62, 2, 0], [56, 140, 0]),
  createPad([54, 142], [62, 156]),
  createWheel(-62, 25, 22),
  ...createPedals([-62, 25, 0]),
  ...SIDES.flatMap((side) => [
    createRod(anchorAt(`${side}Hand`, -2, 8), [52, 92, 0], 1.6, 'steel', 'support'),
    createRod([52, 92, 0], anchorLocal(`${side}Ankle`, 40, -8.5), 1.6, 'steel', 'support'),
    createRod(
      anchorLocal(`${side}Ankle`, 0, -8.5),
      anchorLocal(`${side}Ankle`, 40, -8.5),
      1.6,
      'steel',
      'support',
    ),
  ]),
];

const STAIR_CONSOLE = [
  ...createTubing([-36, 2, 0], [62, 2, 0], [58, 146, 0], [22, 126, 0]),
  createPad([56, 150], [64, 164]),
];

export const STEPPER = [...STAIR_CONSOLE, ...createPedals([58, 16, 0])];

export const STEP_MILL = [
  ...STAIR_CONSOLE,
  createSlab([-30, 4, 0], [56, 60, 0], 4, 26, 'frame'),
  ...SIDES.map((side) =>
    createSlab(anchorAt(`${side}Ankle`, -5, -13), anchorAt(`${side}Ankle`, 22, -13), 4.5, 20),
  ),
];

export const ROWER = [
  ...createTubing([-50, 2, 0], [-46, 22, 0], [72, 22, 0], [96, 46, 0], [100, 2, 0]),
  createWheel(96, 46, 22),
  createPad([60, 16], [76, 38]),
  createSlab(anchorAt('pelvis', -12, -13), anchorAt('pelvis', 12, -13), 2, 14, 'pad', 'support'),
];

export const SHOULDER_PAD_MACHINE = [
  ...createWeightStack(62, 170),
  ...SIDES.flatMap((side) => {
    const layer = side === 'left' ? 'back' : 'front';
    return [
      createRod(anchorAt(`${side}Shoulder`, 10, 9), [62, 156, 0], 2, 'steel', layer),
      createRod(anchorAt(`${side}Shoulder`, -6, 9), anchorAt(`${side}Shoulder`, 10, 9), 4, 'steel', layer),
    ];
  }),
];
