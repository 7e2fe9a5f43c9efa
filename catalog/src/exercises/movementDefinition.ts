import type { View } from '@dayring/core/exercises/figure/camera';
import type { Playback } from '@dayring/core/exercises/figure/playback';
import type { LimbName, LimbPose, Pose } from '@dayring/core/exercises/figure/pose';
import type { Joint } from '@dayring/core/exercises/figure/skeleton';
import type { Prop } from '@dayring/core/exercises/movement';

import type { PoseInput, Position } from './poseInput';
import type { CueId } from '../../data/movements/cues';
import type { ImplementId } from '../../data/movements/equipment/implements';

/** A base movement as written in the catalogue. */
export interface MovementDefinition {
  view: View;
  /** What the keyframes share, applied to a standing pose. */
  posture?: PoseInput;
  keyframes: readonly PoseInput[];
  /** Repeats the keyframes with left and right swapped. */
  isMirrored?: boolean;
  playback?: Playback;
  durationMs?: number;
  stillIndex?: number;
  restingLimb?: LimbName;
  /** The load, which a variation can replace. */
  implement?: ImplementId;
  /** The far end of the implement: a pulley, a band's fixing or a lever's pivot. */
  mount?: Position;
  /** Gives the left hand its own mount, mirrored in z. */
  hasTwinMounts?: boolean;
  /** Equipment that every variation keeps. */
  props?: readonly Prop[];
  /** The free arm in the `oneArm` variation. By default its hand is on the hip. */
  restingArm?: LimbPose;
  /** Where the partner of the `withPartner` variation kneels, and the joint that they hold. */
  partner?: { x: number; joint: Joint };
  cues: readonly [CueId, CueId] | readonly [CueId, CueId, CueId];
}

export type MovementDefinitions = Record<string, MovementDefinition>;

/** A definition with complete poses, which variations transform. */
export interface MovementDraft extends Omit<MovementDefinition, 'keyframes' | 'posture' | 'isMirrored'> {
  keyframes: readonly Pose[];
  props: readonly Prop[];
}
