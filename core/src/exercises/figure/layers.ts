import { meanBy, partition } from 'es-toolkit';

import type { Muscle } from '../exercise';
import type { EquipmentMaterial, Movement, PropLayer } from '../movement';
import { BODY_SHAPES, type BodyPart } from './bodyShapes';
import type { Camera } from './camera';
import { createMuscleShapes } from './muscleShapes';
import type { Material } from './palette';
import { solveKeyframes } from './playback';
import { isShapeAnimated, type Shape } from './shape';
import { getDotProduct } from './vector';

/** Shapes that are drawn as one SVG path. */
export interface Layer {
  material: Material;
  shapes: readonly Shape[];
  isAnimated: boolean;
}

interface BodyGroup {
  parts: BodyPart[];
  material: 'body' | 'nearLimb' | 'farLimb';
}

type Orientation = 'profile' | 'front' | 'back';

const DRAWING_ORDERS: Record<Orientation, (PropLayer | BodyGroup)[]> = {
  profile: [
    'back',
    'leftHand',
    { parts: ['leftArm', 'leftLeg'], material: 'farLimb' },
    'support',
    { parts: ['torso', 'rightLeg'], material: 'body' },
    'middle',
    { parts: ['rightArm'], material: 'nearLimb' },
    'rightHand',
    'front',
  ],
  front: [
    'back',
    'support',
    { parts: ['torso', 'leftLeg', 'rightLeg'], material: 'body' },
    'middle',
    { parts: ['leftArm', 'rightArm'], material: 'nearLimb' },
    'leftHand',
    'rightHand',
    'front',
  ],
  back: [
    'back',
    'middle',
    'leftHand',
    'rightHand',
    'support',
    { parts: ['torso', 'leftLeg', 'rightLeg', 'leftArm', 'rightArm'], material: 'body' },
    'front',
  ],
};

const MATERIAL_ORDER: EquipmentMaterial[] = [
  'frame',
  'pad',
  'ball',
  'band',
  'steel',
  'weight',
  'plate',
  'hub',
];
const MIN_PROFILE_COSINE = 0.55;

function getOrientation({ keyframes }: Movement, camera: Camera): Orientation {
  const chests = keyframes.map((_, index) => solveKeyframes(keyframes, index).chest);
  if (meanBy(chests, (chest) => getDotProduct(chest.right, camera.normal)) > MIN_PROFILE_COSINE) {
    return 'profile';
  }
  const facingCosine = meanBy(chests, (chest) => getDotProduct(chest.forward, camera.normal));
  return facingCosine < -MIN_PROFILE_COSINE ? 'back' : 'front';
}

function createPropLayers({ props }: Movement, layer: PropLayer): Layer[] {
  return MATERIAL_ORDER.flatMap((material) => {
    const shapes = props.filter((prop) => prop.layer === layer && prop.material === material);
    const [animatedShapes, staticShapes] = partition(shapes, isShapeAnimated);
    return [
      { material, shapes: staticShapes, isAnimated: false },
      { material, shapes: animatedShapes, isAnimated: true },
    ];
  });
}

function createBodyLayers({ parts, material }: BodyGroup, muscles: readonly Muscle[]): Layer[] {
  const shapes = parts.flatMap((part) => BODY_SHAPES[part]);
  const highlights = parts.flatMap((part) => createMuscleShapes(muscles, part));
  return [
    { material: 'outline', shapes: material === 'nearLimb' ? shapes : [], isAnimated: true },
    { material, shapes, isAnimated: true },
    { material: material === 'farLimb' ? 'farMuscle' : 'muscle', shapes: highlights, isAnimated: true },
  ];
}

/** Returns the figure, its highlighted `muscles` and its equipment, ordered from back to front. */
export function createLayers(movement: Movement, muscles: readonly Muscle[], camera: Camera): Layer[] {
  return DRAWING_ORDERS[getOrientation(movement, camera)]
    .flatMap((entry) =>
      typeof entry === 'string' ? createPropLayers(movement, entry) : createBodyLayers(entry, muscles),
    )
    .filter((layer) => layer.shapes.length > 0);
}
