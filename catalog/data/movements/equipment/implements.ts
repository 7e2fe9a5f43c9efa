import { type Anchor, anchorAt, anchorBelow, anchorLocal } from '@dayring/core/exercises/figure/shape';
import { type Side, SIDE_SIGNS, SIDES } from '@dayring/core/exercises/figure/skeleton';
import type { Vector } from '@dayring/core/exercises/figure/vector';
import type { Prop, PropLayer } from '@dayring/core/exercises/movement';

import { createSled, PLATE_RADIUS_CM } from './accessories';
import {
  createBarbell,
  createBodyPlate,
  createDumbbell,
  createEzBar,
  createHangingPlate,
  createKettlebell,
  createTrapBar,
} from './freeWeights';
import { createCableTower, createWeightStack } from './machines';
import { createCrossbar, createCylinder, createRod, createSphere } from '../../../src/exercises/props';

/** How a movement holds its implement. */
interface Grip {
  sides: readonly Side[];
  /** The centre of the grip. */
  joint: 'hands' | 'rightHand';
  mount: Vector;
  hasTwinMounts: boolean;
}

const LINE_RADII = { steel: 0.8, band: 1.2 };
const INNER_LAYERS: Record<Side, PropLayer> = { left: 'support', right: 'middle' };

function createLine(from: Anchor, to: Anchor, material: 'steel' | 'band', layer: PropLayer = 'middle'): Prop {
  return createRod(from, to, LINE_RADII[material], material, layer);
}

function getMount({ mount: [x, y, z], hasTwinMounts }: Grip, side: Side): Vector {
  return [x, y, hasTwinMounts ? z * SIDE_SIGNS[side] : z];
}

function listMounts(grip: Grip): Vector[] {
  return grip.hasTwinMounts ? grip.sides.map((side) => getMount(grip, side)) : [grip.mount];
}

function createHandLines(grip: Grip, material: 'steel' | 'band'): Prop[] {
  return grip.sides.map((side) =>
    createLine(getMount(grip, side), anchorAt(`${side}Hand`), material, INNER_LAYERS[side]),
  );
}

function createBandPost([x, y, z]: Vector): Prop {
  return createRod([x, 2, z], [x, y > 2 ? y + 20 : y, z], 2.5);
}

function createCable(grip: Grip): Prop[] {
  const towers = listMounts(grip).flatMap(createCableTower);
  if (grip.hasTwinMounts || grip.joint === 'rightHand') {
    return [...towers, ...createHandLines(grip, 'steel')];
  }
  const handle = createRod(anchorAt('leftHand'), anchorAt('rightHand'), 1.6, 'steel', 'middle');
  return [...towers, createLine(grip.mount, anchorAt('hands'), 'steel', 'support'), handle];
}

function createLevers({ sides, mount: [x, y] }: Grip): Prop[] {
  return sides.flatMap((side) => {
    const pivot: Vector = [x, y, 30 * SIDE_SIGNS[side]];
    const layer = side === 'left' ? 'back' : 'middle';
    return [
      createSphere(pivot, 4.5, 'steel', layer),
      createRod(pivot, anchorAt(`${side}Hand`), 2, 'steel', layer),
      createRod(anchorLocal(`${side}Hand`, -8), anchorLocal(`${side}Hand`, 8), 1.8, 'steel', layer),
      createRod(pivot, [x, y, 0]),
    ];
  });
}

/** Creates a bar that pivots on the floor, with a plate `plateOffset` past the hands. */
function createLandmine({ joint, mount }: Grip, plateOffset: number): Prop[] {
  const bar = createRod(mount, anchorAt(joint), 1.8, 'steel', 'support');
  return [
    createSphere(mount, 4, 'pad', 'back'),
    bar,
    { ...bar, span: [0, plateOffset + 17] },
    {
      ...createCylinder(mount, anchorAt(joint), 17, 'weight', 'middle'),
      span: [plateOffset, plateOffset + 7],
    },
  ];
}

/** The loads that a figure can hold or wear. */
export const IMPLEMENTS = {
  unloaded: () => [],
  barbell: ({ joint }) => createBarbell(anchorAt(joint, 0, 0, joint === 'hands' ? 0 : -16)),
  backBarbell: () => createBarbell(anchorAt('hands'), 'support'),
  lightBarbell: () => createBarbell(anchorAt('hands'), 'middle', 14, 50),
  footBarbell: () => createBarbell(anchorAt('rightAnkle', -4, 9, -11)),
  sideBarbell: () => [
    createRod(anchorAt('rightHand', -74), anchorAt('rightHand', 74), 1.6, 'steel', 'middle'),
    ...[-58, 58].map((x) =>
      createCylinder(
        anchorAt('rightHand', x - 3),
        anchorAt('rightHand', x + 3),
        PLATE_RADIUS_CM,
        'plate',
        'rightHand',
      ),
    ),
  ],
  ezBar: createEzBar,
  trapBar: createTrapBar,
  landmine: (grip) => createLandmine(grip, -17),
  tBar: (grip) => createLandmine(grip, 10),
  dumbbells: ({ sides }) =>
    sides.flatMap((side) => createDumbbell((z) => anchorAt(`${side}Hand`, 0, 0, z), `${side}Hand`)),
  neutralDumbbells: ({ sides }) =>
    sides.flatMap((side) => createDumbbell((forward) => anchorLocal(`${side}Hand`, forward), `${side}Hand`)),
  lengthwiseDumbbells: ({ sides }) =>
    sides.flatMap((side) => createDumbbell((x) => anchorAt(`${side}Hand`, x), `${side}Hand`)),
  rightDumbbell: () => createDumbbell((x) => anchorAt('rightHand', x), 'rightHand'),
  singleDumbbell: () => createDumbbell((y) => anchorAt('hands', 0, y - 5), 'middle'),
  kettlebells: ({ sides }) =>
    sides.flatMap((side) =>
      createKettlebell((across, along) => anchorLocal(`${side}Bell`, across, along), `${side}Hand`),
    ),
  rightKettlebell: () =>
    createKettlebell((across, along) => anchorLocal('rightBell', across, along), 'rightHand'),
  singleKettlebell: () => createKettlebell((across, along) => anchorAt('hands', 0, -along, across), 'middle'),
  invertedKettlebell: () =>
    createKettlebell((across, along) => anchorLocal('rightHand', across, along), 'rightHand'),
  plate: () => [createCylinder(anchorAt('hands', 1), anchorAt('hands', 5), 16, 'weight', 'middle')],
  pinchedPlates: ({ sides }) =>
    sides.map((side) => createCrossbar(anchorLocal(`${side}Hand`, 0, 11), 2, 14, 'plate', `${side}Hand`)),
  chestPlate: () => [createBodyPlate('chest', 15, -12)],
  lapPlate: () => [createBodyPlate('rightHip', -11, 20)],
  foreheadPlate: () => [createBodyPlate('head', 13, 2)],
  backOfHeadPlate: () => [createBodyPlate('head', -12, 2)],
  harnessPlate: () => createHangingPlate('head', 2, 48),
  beltWeight: () => createHangingPlate('pelvis', 14, 40),
  wristRoller: () => [
    createCrossbar(anchorAt('hands'), 24, 2.2, 'steel', 'middle'),
    ...createHangingPlate('hands', 0, 60),
  ],
  medicineBall: () => [createSphere(anchorAt('object'), 12.5, 'ball', 'middle')],
  exerciseBall: () => [createSphere(anchorAt('hands'), 26, 'ball', 'middle')],
  stone: () => [createSphere(anchorAt('object'), 21, 'weight', 'middle')],
  keg: () => [createCrossbar(anchorAt('object'), 26, 18, 'weight', 'middle')],
  log: () => [createCrossbar(anchorAt('hands', 5), 62, 12, 'weight', 'middle')],
  stick: () => [createCrossbar(anchorAt('hands'), 64, 1.5, 'steel', 'middle')],
  towel: () => [createRod(anchorAt('hands'), anchorAt('hands', -8, -34), 2.5, 'band', 'middle')],
  abWheel: () => [createCrossbar(anchorAt('hands'), 3, 10, 'ball', 'middle')],
  chainHandles: ({ sides }) =>
    sides.map((side) => ({
      ...createRod(anchorAt(`${side}Hand`), anchorBelow(`${side}Hand`), 2.3, 'steel', `${side}Hand`),
      kind: 'chain',
    })),
  cable: createCable,
  ankleCable: ({ mount }) => [
    ...createCableTower(mount),
    createLine(mount, anchorAt('rightAnkle'), 'steel'),
    createSphere(anchorAt('rightAnkle'), 4.4, 'steel', 'middle'),
  ],
  overheadCable: ({ joint, mount }) => [
    createLine(mount, anchorAt(joint), 'steel'),
    createCrossbar(anchorAt(joint), 12, 1.6, 'steel', 'middle'),
  ],
  pulldownBar: ({ mount }) => [
    createLine(mount, anchorAt('hands'), 'steel'),
    createCrossbar(anchorAt('hands'), 56, 1.7, 'steel', 'middle'),
  ],
  band: (grip) => [...listMounts(grip).map(createBandPost), ...createHandLines(grip, 'band')],
  footBand: ({ sides }) =>
    sides.map((side) =>
      createLine(anchorLocal(`${side}Ankle`, 7, -5), anchorAt(`${side}Hand`), 'band', INNER_LAYERS[side]),
    ),
  ankleBand: ({ mount }) => [createBandPost(mount), createLine(mount, anchorAt('rightAnkle'), 'band')],
  hipBand: () => [-14, 14].map((x) => createLine([x, 1, 24], anchorLocal('pelvis', 10, 0, 12), 'band')),
  loopBand: () => [createLine(anchorAt('leftAnkle', 0, 6), anchorAt('rightAnkle', 0, 6), 'band')],
  bandBetweenHands: () => [createLine(anchorAt('leftHand'), anchorAt('rightHand'), 'band')],
  bandAssisted: () =>
    SIDES.map((side) => createLine(anchorAt('hands'), anchorLocal(`${side}Knee`, 0, 8), 'band', 'front')),
  straps: (grip) => [
    ...createHandLines(grip, 'band'),
    createCrossbar([grip.mount[0], grip.mount[1], 0], 34, 2.5, 'frame', 'back'),
  ],
  rings: (grip) => [
    ...createHandLines(grip, 'steel'),
    ...SIDES.map((side) =>
      createCrossbar(anchorAt(`${side}Hand`, 0, 6), 0.5, 9, 'plate', INNER_LAYERS[side]),
    ),
  ],
  sled: ({ sides, mount: [x] }) => [
    ...createSled(x * 1.4),
    ...sides.map((side) => createLine([x * 1.4, 14, 0], anchorAt(`${side}Hand`), 'band', INNER_LAYERS[side])),
  ],
  lever: createLevers,
  elbowLever: () => [
    createRod(anchorAt('rightElbow', 0, 0, 8), anchorAt('rightHand', 0, 0, 8), 1.6, 'steel', 'front'),
    createCrossbar(anchorAt('rightElbow', 0, 0, 8), 1, 6, 'steel', 'front'),
    createCrossbar(anchorAt('hands'), 26, 1.8, 'steel', 'middle'),
    ...createWeightStack(92, 120),
    createRod(anchorAt('rightElbow'), [92, 78, 0]),
  ],
} satisfies Record<string, (grip: Grip) => Prop[]>;

export type ImplementId = keyof typeof IMPLEMENTS;
