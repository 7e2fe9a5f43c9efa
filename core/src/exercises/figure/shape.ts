import type { Joint, Skeleton } from './skeleton';
import { addScaled, toWorldPoint, type Vector } from './vector';

/** A point that follows a joint. */
export interface JointAnchor {
  joint: Joint;
  offset: Vector;
  /** `offset` is in the joint's axes (`local`) or the room's (`world`). `floor` also drops the point to y = 0. */
  space: 'local' | 'world' | 'floor';
}

export type Anchor = Vector | JointAnchor;

/** A solid around the segment from `from` to `to`. The body and all equipment are made of these. */
export interface Shape {
  kind: 'capsule' | 'cylinder' | 'box' | 'chain' | 'wave';
  from: Anchor;
  to: Anchor;
  /** For a box, half its thickness. */
  radius: number;
  /** Radius of a tapered capsule at `to`. */
  endRadius?: number;
  /** Half the extent of a box along z. */
  halfWidth?: number;
  /** Limits the shape to this range of distances past `to`. Negative distances are towards `from`. */
  span?: readonly [start: number, end: number];
  /** Outward direction of a surface patch, in the axes of the joint of `from`. It hides when facing away. */
  normal?: Vector;
  /** Shifts the shape along x. It cannot be combined with `span`. */
  offsetX?: number;
}

export function anchorLocal(joint: Joint, forward = 0, up = 0, right = 0): JointAnchor {
  return { joint, offset: [forward, up, right], space: 'local' };
}

export function anchorAt(joint: Joint, x = 0, y = 0, z = 0): JointAnchor {
  return { joint, offset: [x, y, z], space: 'world' };
}

export function anchorBelow(joint: Joint, x = 0, z = 0): JointAnchor {
  return { joint, offset: [x, 0, z], space: 'floor' };
}

export function isShapeAnimated(shape: Shape): boolean {
  return 'joint' in shape.from || 'joint' in shape.to;
}

export function resolveAnchor(skeleton: Skeleton, anchor: Anchor): Vector {
  'worklet';
  if (!('joint' in anchor)) {
    return anchor;
  }
  const frame = skeleton[anchor.joint];
  if (anchor.space === 'local') {
    return toWorldPoint(frame, anchor.offset);
  }
  const point = addScaled(frame.origin, anchor.offset, 1);
  return anchor.space === 'floor' ? [point[0], 0, point[2]] : point;
}
