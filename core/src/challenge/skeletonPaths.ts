import { type Joint, JOINTS, type Landmark, MIN_VISIBILITY, type Point, type Pose } from './pose';

/** SVG path data in the frame's pixels. The joints are dots when stroked with round caps. */
export interface SkeletonPaths {
  bones: string;
  joints: string;
}

const SIDE_BONES: [Joint, Joint][] = [
  ['wrist', 'elbow'],
  ['elbow', 'shoulder'],
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
];

function isVisible({ visibility }: Landmark): boolean {
  return visibility >= MIN_VISIBILITY;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function traceSkeleton(pose: Pose | null): SkeletonPaths {
  if (pose === null) return { bones: 'M0 0', joints: 'M0 0' };
  const { left, right } = pose;
  const bones = [
    [left.shoulder, right.shoulder],
    [left.hip, right.hip],
    ...[left, right].flatMap((side) => SIDE_BONES.map(([start, end]) => [side[start], side[end]])),
  ];
  const joints = JOINTS.flatMap((joint) => [left[joint], right[joint]]);
  return {
    bones: bones
      .filter((ends) => ends.every(isVisible))
      .map((ends) => `M${ends.map(formatPoint).join('L')}`)
      .join(''),
    joints: joints
      .filter(isVisible)
      .map((joint) => `M${formatPoint(joint)}h0.1`)
      .join(''),
  };
}
