import type { LocalizedText } from '../language/locale';
import type { View } from './figure/camera';
import type { Playback } from './figure/playback';
import type { LimbName, Pose } from './figure/pose';
import type { Shape } from './figure/shape';

export type EquipmentMaterial = 'frame' | 'pad' | 'ball' | 'band' | 'steel' | 'weight' | 'plate' | 'hub';

/**
 * Drawing order relative to the figure. `support` is directly behind the torso and `middle` is between
 * the torso and the nearest arm.
 */
export type PropLayer = 'back' | 'leftHand' | 'support' | 'middle' | 'rightHand' | 'front';

/** One part of a piece of equipment. */
export interface Prop extends Shape {
  material: EquipmentMaterial;
  layer: PropLayer;
}

export interface Movement {
  view: View;
  keyframes: readonly Pose[];
  playback: Playback;
  /** Length of one loop. */
  durationMs: number;
  props: readonly Prop[];
  /** The keyframe that stands for the movement in a still picture. */
  stillIndex: number;
  /** The limb that does no work, and so gets no muscle highlight. */
  restingLimb?: LimbName;
  cues: readonly LocalizedText[];
}
