import type { Anchor } from '@dayring/core/exercises/figure/shape';
import type { EquipmentMaterial, Prop, PropLayer } from '@dayring/core/exercises/movement';

export function createRod(
  from: Anchor,
  to: Anchor,
  radius = 2,
  material: EquipmentMaterial = 'frame',
  layer: PropLayer = 'back',
): Prop {
  return { kind: 'capsule', from, to, radius, material, layer };
}

export function createSphere(
  center: Anchor,
  radius: number,
  material: EquipmentMaterial,
  layer: PropLayer,
): Prop {
  return createRod(center, center, radius, material, layer);
}

export function createCylinder(
  from: Anchor,
  to: Anchor,
  radius: number,
  material: EquipmentMaterial,
  layer: PropLayer,
): Prop {
  return { kind: 'cylinder', from, to, radius, material, layer };
}

export function createSlab(
  from: Anchor,
  to: Anchor,
  halfThickness: number,
  halfWidth: number,
  material: EquipmentMaterial = 'pad',
  layer: PropLayer = 'back',
): Prop {
  return { kind: 'box', from, to, radius: halfThickness, halfWidth, material, layer };
}

/** Moves `anchor` along z, which for a local anchor is its joint's right axis. */
export function shiftAnchor(anchor: Anchor, distance: number): Anchor {
  const [x, y, z] = 'joint' in anchor ? anchor.offset : anchor;
  return 'joint' in anchor ? { ...anchor, offset: [x, y, z + distance] } : [x, y, z + distance];
}

/** Creates a cylinder along z, centred on `center`. */
export function createCrossbar(
  center: Anchor,
  halfLength: number,
  radius: number,
  material: EquipmentMaterial,
  layer: PropLayer,
): Prop {
  return createCylinder(
    shiftAnchor(center, -halfLength),
    shiftAnchor(center, halfLength),
    radius,
    material,
    layer,
  );
}
