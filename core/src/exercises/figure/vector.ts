/** Centimetres. A standing figure faces +x, +y is up, +z is its right side and the floor is y = 0. */
export type Vector = readonly [x: number, y: number, z: number];

/** A position with an orthonormal basis. */
export interface Frame {
  origin: Vector;
  forward: Vector;
  up: Vector;
  right: Vector;
}

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function clampToUnit(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

export function interpolateNumber(from: number, to: number, ratio: number): number {
  'worklet';
  return from + (to - from) * ratio;
}

export function addScaled(base: Vector, direction: Vector, scale: number): Vector {
  'worklet';
  return [base[0] + direction[0] * scale, base[1] + direction[1] * scale, base[2] + direction[2] * scale];
}

export function scaleVector(vector: Vector, scale: number): Vector {
  'worklet';
  return [vector[0] * scale, vector[1] * scale, vector[2] * scale];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  'worklet';
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function interpolateVector(from: Vector, to: Vector, ratio: number): Vector {
  'worklet';
  return addScaled(from, subtractVectors(to, from), ratio);
}

export function getDotProduct(a: Vector, b: Vector): number {
  'worklet';
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  'worklet';
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getDistance(a: Vector, b: Vector): number {
  'worklet';
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

/** Returns +x for a zero `vector`, which has no direction. */
export function normalizeVector(vector: Vector): Vector {
  'worklet';
  const length = Math.hypot(vector[0], vector[1], vector[2]);
  return length < 1e-9 ? [1, 0, 0] : scaleVector(vector, 1 / length);
}

export function getDirection(from: Vector, to: Vector): Vector {
  'worklet';
  return normalizeVector(subtractVectors(to, from));
}

/** Rotates the unit vector `from` by `degrees` towards the perpendicular unit vector `towards`. */
export function rotateTowards(from: Vector, towards: Vector, degrees: number): Vector {
  'worklet';
  const radians = toRadians(degrees);
  return addScaled(scaleVector(from, Math.cos(radians)), towards, Math.sin(radians));
}

export function toWorldDirection(frame: Frame, local: Vector): Vector {
  'worklet';
  return addScaled(
    addScaled(scaleVector(frame.forward, local[0]), frame.up, local[1]),
    frame.right,
    local[2],
  );
}

// Written out by component, because a frame calls it for both ends of every shape.
export function toWorldPoint({ origin, forward, up, right }: Frame, local: Vector): Vector {
  'worklet';
  return [
    origin[0] + forward[0] * local[0] + up[0] * local[1] + right[0] * local[2],
    origin[1] + forward[1] * local[0] + up[1] * local[1] + right[1] * local[2],
    origin[2] + forward[2] * local[0] + up[2] * local[1] + right[2] * local[2],
  ];
}

export function translateFrame(frame: Frame, local: Vector): Frame {
  'worklet';
  return { origin: toWorldPoint(frame, local), forward: frame.forward, up: frame.up, right: frame.right };
}

/** Leans `frame` forward by `pitch`, then to its right by `roll`, then turns it to its right by `yaw`. */
export function rotateFrame(frame: Frame, pitch: number, roll: number, yaw: number): Frame {
  'worklet';
  const pitchedUp = rotateTowards(frame.up, frame.forward, pitch);
  const pitchedForward = rotateTowards(frame.forward, frame.up, -pitch);
  const rolledRight = rotateTowards(frame.right, pitchedUp, -roll);
  return {
    origin: frame.origin,
    forward: rotateTowards(pitchedForward, rolledRight, yaw),
    up: rotateTowards(pitchedUp, frame.right, roll),
    right: rotateTowards(rolledRight, pitchedForward, -yaw),
  };
}

export function createFrame(origin: Vector, forward: Vector, up: Vector): Frame {
  'worklet';
  return { origin, forward, up, right: getCrossProduct(forward, up) };
}
