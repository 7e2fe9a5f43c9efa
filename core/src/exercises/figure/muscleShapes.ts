import type { Muscle } from '../exercise';
import { type BodyPart, joinSections } from './bodyShapes';
import { anchorLocal, type Shape } from './shape';
import { type Joint, type Side, SIDE_SIGNS, SIDES } from './skeleton';
import type { Vector } from './vector';

/** A circle of a muscle on the right side, in its joint's axes. It must lie inside the body. */
type PatchSection = readonly [forward: number, up: number, right: number, radius: number];

interface MusclePatch {
  joint: 'chest' | 'pelvis' | 'Shoulder' | 'Elbow' | 'Hip' | 'Knee';
  sections: PatchSection[];
  normal?: Vector;
}

// prettier-ignore
const MUSCLE_PATCHES: Record<Muscle, MusclePatch> = {
  chest: { joint: 'chest', normal: [1, 0, 0.3], sections: [[6.6, -13.5, 5, 4.6], [5.6, -6, 5, 4.6], [4, -6, 12, 3.8], [6, -13, 9.5, 5], [6.6, -13.5, 5, 4.6]] },
  abs: { joint: 'pelvis', normal: [1, 0, 0.3], sections: [[5.8, 7, 2.4, 3.4], [5.2, 19, 3, 4.2], [5.4, 27, 3.2, 4.2]] },
  lats: { joint: 'chest', normal: [-0.45, 0, 1], sections: [[-4.6, -13, 10.6, 5.8], [-4.4, -28, 7, 3.2]] },
  upperBack: { joint: 'chest', normal: [-1, 0, 0.3], sections: [[-4.6, -5, 6, 4.6], [-5.8, -11, 6, 5.2], [-6, -20, 4, 3.6]] },
  traps: { joint: 'chest', sections: [[-2.8, 6.5, 3.6, 2.2], [-3.8, 2.4, 6.5, 4], [-1.6, 1.4, 13, 3]] },
  lowerBack: { joint: 'pelvis', normal: [-1, 0, 0.3], sections: [[-6, 9, 3.6, 4], [-4.8, 24, 3.8, 3.9]] },
  glutes: { joint: 'pelvis', normal: [-1, 0, 0.3], sections: [[-4, 4, 7.5, 6.8], [-4, 0, 7.5, 7.2]] },
  neck: { joint: 'chest', sections: [[-0.5, 4, 1, 4], [-0.5, 8.5, 0.6, 3.6]] },
  shoulders: { joint: 'Shoulder', sections: [[0, 1, 0, 6.1], [0, 10, 0, 4]] },
  biceps: { joint: 'Shoulder', sections: [[2.4, 9, 0, 2.8], [1.8, 17, 0, 3.8], [1.4, 25, 0, 2.6]] },
  triceps: { joint: 'Shoulder', sections: [[-2.4, 8, 0, 3], [-1.6, 15, 0, 3.8], [-1.4, 25, 0, 2.6]] },
  forearms: { joint: 'Elbow', sections: [[0, 6, 0, 4.2], [0, 19, 0, 2.7]] },
  quads: { joint: 'Hip', sections: [[-3.8, 9, 0, 4.4], [-3, 20, 0, 5.8], [-2.2, 36, 0, 3.9]] },
  hamstrings: { joint: 'Hip', sections: [[3.6, 11, 0, 4.4], [2.8, 21, 0, 4.9], [2.4, 36, 0, 3.4]] },
  adductors: { joint: 'Hip', sections: [[0, 10, -3.6, 4.8], [0, 30, -3, 3.2]] },
  abductors: { joint: 'Hip', sections: [[0, -1, 3, 5.6], [0, 16, 4, 3.8]] },
  calves: { joint: 'Knee', sections: [[2, 6, 0, 3.4], [2.4, 13, 0, 4.7], [1.4, 27, 0, 2.6]] },
};

function locatePatch({ joint }: MusclePatch, side: Side): { part: BodyPart; joint: Joint; sign: number } {
  switch (joint) {
    case 'chest':
    case 'pelvis':
      return { part: 'torso', joint, sign: SIDE_SIGNS[side] };
    case 'Shoulder':
    case 'Elbow':
      return { part: `${side}Arm`, joint: `${side}${joint}`, sign: -SIDE_SIGNS[side] };
    case 'Hip':
    case 'Knee':
      return { part: `${side}Leg`, joint: `${side}${joint}`, sign: SIDE_SIGNS[side] };
  }
}

function createPatchShapes({ sections, normal }: MusclePatch, joint: Joint, sign: number): Shape[] {
  const circles = sections.map(
    ([forward, up, right, radius]) => [anchorLocal(joint, forward, up, right * sign), radius] as const,
  );
  const mirroredNormal: Vector | undefined = normal && [normal[0], normal[1], normal[2] * sign];
  return joinSections(...circles).map((shape) => ({ ...shape, normal: mirroredNormal }));
}

/** Returns the highlights of those `muscles` that lie on the body part `part`. */
export function createMuscleShapes(muscles: readonly Muscle[], part: BodyPart): Shape[] {
  return muscles.flatMap((muscle) => {
    const patch = MUSCLE_PATCHES[muscle];
    return SIDES.map((side) => locatePatch(patch, side))
      .filter((location) => location.part === part)
      .flatMap(({ joint, sign }) => createPatchShapes(patch, joint, sign));
  });
}
