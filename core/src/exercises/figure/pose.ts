import type { Vector } from './vector';

/** A limb posed by joint angles in degrees, relative to the torso. All zeros hang it along the body. */
export interface AngledLimb {
  kind: 'angles';
  /** Shoulder or hip flexion: 90 points forward, 180 overhead. */
  flexion: number;
  /** Elbow or knee flexion. */
  bend: number;
  /** Angle out of the sagittal plane: 90 points sideways at any `flexion`. */
  abduction: number;
  /** External rotation about the upper bone. */
  rotation: number;
  /** Plantar flexion. Arms ignore it. */
  footPitch: number;
}

/** A limb whose hand or ankle is placed by inverse kinematics. Each z is outward, so it mirrors on the left. */
interface PinnedLimb {
  /** The coordinate system of `target`: the room, or the chest with its origin between the shoulders. */
  kind: 'world' | 'chest';
  target: Vector;
  /** Where the elbow or knee points, in the torso's axes. By default it stays in the sagittal plane. */
  pole?: Vector;
  /** Angle of the sole against the floor, positive with the heel raised. Arms ignore it. */
  footPitch: number;
}

export type LimbPose = AngledLimb | PinnedLimb;

export type LimbName = 'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg';

/** Angles are in degrees and distances in centimetres. Positive is forward, or to the figure's right. */
export interface PoseScalars {
  /** Distance from the hips, along the spine's axis, of the point that `position` places. */
  pivotOffset: number;
  pitch: number;
  roll: number;
  yaw: number;
  spineFlexion: number;
  sideBend: number;
  twist: number;
  neckFlexion: number;
  neckTilt: number;
  shrug: number;
  protraction: number;
  wristFlexion: number;
  objectPitch: number;
}

export interface Pose extends PoseScalars, Record<LimbName, LimbPose> {
  position: Vector;
  /** Position of equipment that leaves the hands, such as a thrown ball. Null while it is held. */
  object: Vector | null;
}
