import type { LimbName } from './pose';
import { type Anchor, anchorLocal, type Shape } from './shape';
import { BODY, type Side, SIDE_SIGNS, SIDES } from './skeleton';

export type BodyPart = LimbName | 'torso' | 'head';

type Section = readonly [center: Anchor, radius: number];

/** Joins consecutive `sections` with tapered capsules. */
export function joinSections(...sections: Section[]): Shape[] {
  return sections.flatMap(([from, radius], index): Shape[] => {
    const next = sections[index + 1];
    return next ? [{ kind: 'capsule', from, radius, to: next[0], endRadius: next[1] }] : [];
  });
}

function createArm(side: Side): Shape[] {
  return joinSections(
    [anchorLocal(`${side}Shoulder`, 0, 1), 6.4],
    [anchorLocal(`${side}Shoulder`, 0.2, 16), 5.5],
    [anchorLocal(`${side}Elbow`), 4],
    [anchorLocal(`${side}Elbow`, 0, 7), 4.5],
    [anchorLocal(`${side}Elbow`, 0, BODY.forearm), 2.7],
    [anchorLocal(`${side}Hand`), 4],
  );
}

function createLeg(side: Side): Shape[] {
  return joinSections(
    [anchorLocal(`${side}Hip`), 8.2],
    [anchorLocal(`${side}Hip`, -0.6, 18), 8.6],
    [anchorLocal(`${side}Knee`), 5.5],
    [anchorLocal(`${side}Knee`, 1.2, 13), 6.1],
    [anchorLocal(`${side}Knee`, 0.2, 33), 3.6],
    [anchorLocal(`${side}Ankle`), 3.6],
    [anchorLocal(`${side}Ankle`, 16, -4.7), 2.3],
    [anchorLocal(`${side}Ankle`, -1.8, -3.6), 3.4],
  );
}

function createTorsoHalf(side: Side): Shape[] {
  const sign = SIDE_SIGNS[side];
  return joinSections(
    [anchorLocal('pelvis', -1, 1.5, 6.2 * sign), 10.4],
    [anchorLocal('pelvis', 0.3, BODY.lowerSpine - 2, 4.2 * sign), 9.2],
    [anchorLocal('chest', 0.8, -11, 6 * sign), 12],
    [anchorLocal(`${side}Shoulder`), 5],
    [anchorLocal('chest', -1.5, 4.5), 5],
    [anchorLocal('chest', -0.5, -3, 7 * sign), 8.6],
    [anchorLocal('chest', 0.8, -11, 6 * sign), 12],
  );
}

const NECK = joinSections([anchorLocal('chest', -0.5, 2), 5.2], [anchorLocal('head', -0.5, -5), 4.5]);

const HEAD = [
  ...joinSections([anchorLocal('head', 0.5, 1.5), 9.6], [anchorLocal('head', 4, -5.5), 5.6]),
  // The nose shows which way a lying figure faces.
  ...joinSections([anchorLocal('head', 8, 1), 1.6], [anchorLocal('head', 10.2, -2.2), 1.4]),
];

export const BODY_SHAPES: Record<BodyPart, Shape[]> = {
  torso: [...SIDES.flatMap(createTorsoHalf), ...NECK],
  head: HEAD,
  leftArm: createArm('left'),
  rightArm: createArm('right'),
  leftLeg: createLeg('left'),
  rightLeg: createLeg('right'),
};
