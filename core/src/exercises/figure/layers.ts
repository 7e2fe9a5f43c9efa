import { groupBy, meanBy, partition } from 'es-toolkit';

import type { Muscle } from '../exercise';
import type { EquipmentMaterial, Movement, PropLayer } from '../movement';
import { BODY_SHAPES, type BodyPart } from './bodyShapes';
import type { Camera } from './camera';
import { createMuscleShapes } from './muscleShapes';
import type { Material } from './palette';
import { isShapeAnimated, type Shape } from './shape';
import { solveTorso } from './skeleton';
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
  /** Separates the parts from the body behind them with a line in the background colour. */
  hasOutline?: boolean;
}

type Orientation = 'profile' | 'front' | 'back';

const DRAWING_ORDERS: Record<Orientation, (PropLayer | BodyGroup)[]> = {
  profile: [
    'back',
    'leftHand',
    { parts: ['leftArm', 'leftLeg'], material: 'farLimb' },
    'support',
    { parts: ['torso', 'head', 'rightLeg'], material: 'body' },
    'middle',
    { parts: ['rightArm'], material: 'nearLimb', hasOutline: true },
    'rightHand',
    'front',
  ],
  front: [
    'back',
    'support',
    { parts: ['torso', 'leftLeg', 'rightLeg'], material: 'body' },
    { parts: ['head'], material: 'body', hasOutline: true },
    'middle',
    { parts: ['leftArm', 'rightArm'], material: 'nearLimb', hasOutline: true },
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
    { parts: ['torso', 'head', 'leftLeg', 'rightLeg', 'leftArm', 'rightArm'], material: 'body' },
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
/** Without it, the side view would hide the far limbs exactly behind the near ones. */
const FAR_LIMB_OFFSET_CM = 4;

function getOrientation({ keyframes }: Movement, camera: Camera): Orientation {
  const chests = keyframes.map((pose) => solveTorso(pose, pose, 0).chest);
  if (meanBy(chests, (chest) => getDotProduct(chest.right, camera.normal)) > MIN_PROFILE_COSINE) {
    return 'profile';
  }
  const facingCosine = meanBy(chests, (chest) => getDotProduct(chest.forward, camera.normal));
  return facingCosine < -MIN_PROFILE_COSINE ? 'back' : 'front';
}

function createPropLayers({ props }: Movement, layer: PropLayer): Layer[] {
  const propsByMaterial = groupBy(
    props.filter((prop) => prop.layer === layer),
    (prop) => prop.material,
  );
  return MATERIAL_ORDER.filter((material) => material in propsByMaterial).flatMap((material) => {
    const [animatedShapes, staticShapes] = partition(propsByMaterial[material], isShapeAnimated);
    return [
      { material, shapes: staticShapes, isAnimated: false },
      { material, shapes: animatedShapes, isAnimated: true },
    ];
  });
}

function createBodyLayers(
  { view, restingLimb }: Movement,
  { parts, material, hasOutline }: BodyGroup,
  muscles: readonly Muscle[],
): Layer[] {
  const isShifted = view === 'side' && material === 'farLimb';
  const createLayer = (layerMaterial: Material, shapes: Shape[]): Layer => ({
    material: layerMaterial,
    shapes: isShifted ? shapes.map((shape) => ({ ...shape, offsetX: FAR_LIMB_OFFSET_CM })) : shapes,
    isAnimated: true,
  });
  const silhouette = parts.flatMap((part) => BODY_SHAPES[part]);
  const highlights = parts
    .filter((part) => part !== restingLimb)
    .flatMap((part) => createMuscleShapes(muscles, part));
  return [
    createLayer('outline', hasOutline ? silhouette : []),
    createLayer(material, silhouette),
    createLayer(material === 'farLimb' ? 'farMuscle' : 'muscle', highlights),
  ];
}

/** Returns the figure, its highlighted `muscles` and its equipment, ordered from back to front. */
export function createLayers(movement: Movement, muscles: readonly Muscle[], camera: Camera): Layer[] {
  return DRAWING_ORDERS[getOrientation(movement, camera)]
    .flatMap((entry) =>
      typeof entry === 'string'
        ? createPropLayers(movement, entry)
        : createBodyLayers(movement, entry, muscles),
    )
    .filter((layer) => layer.shapes.length > 0);
}
