import type { Pose } from './pose';
import { type Skeleton, solveSkeleton } from './skeleton';
import { clampToUnit, interpolateNumber } from './vector';

/**
 * - `reverse`: through the keyframes and back, like a repetition.
 * - `steps`: a closed loop that eases into each keyframe.
 * - `cycle`: a closed loop at constant speed, like a gait.
 * - `restart`: once through, then a fade to the start, for movements that have no way back.
 */
export type Playback = 'reverse' | 'steps' | 'cycle' | 'restart';

const TURNAROUND_HOLD_RATIO = 0.06;
const RESTART_HOLD_RATIO = 0.16;
const RESTART_FADE_RATIO = 0.05;
const RESTART_EASING_WEIGHT = 0.5;

function easeInOut(ratio: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * ratio)) / 2;
}

function holdEnds(ratio: number, holdRatio: number): number {
  'worklet';
  return clampToUnit((ratio - holdRatio) / (1 - 2 * holdRatio));
}

function easeSegment(position: number): number {
  'worklet';
  return Math.floor(position) + easeInOut(position % 1);
}

/** Maps the loop's `progress` (0 to 1) to a fractional keyframe index. */
export function getKeyframePosition(playback: Playback, keyframeCount: number, progress: number): number {
  'worklet';
  switch (playback) {
    case 'reverse':
      return easeInOut(holdEnds(1 - Math.abs(1 - 2 * progress), TURNAROUND_HOLD_RATIO)) * (keyframeCount - 1);
    case 'steps':
      return easeSegment(progress * keyframeCount);
    case 'cycle':
      return progress * keyframeCount;
    case 'restart': {
      const position = holdEnds(progress, RESTART_HOLD_RATIO) * (keyframeCount - 1);
      return interpolateNumber(position, easeSegment(position), RESTART_EASING_WEIGHT);
    }
  }
}

/** Returns the opacity at `progress`, which hides the cut of a `restart` loop. */
export function getLoopOpacity(playback: Playback, progress: number): number {
  'worklet';
  return playback === 'restart' ? clampToUnit(Math.min(progress, 1 - progress) / RESTART_FADE_RATIO) : 1;
}

/** Solves the skeleton at the fractional keyframe index `position`, wrapping after the last keyframe. */
export function solveKeyframes(keyframes: readonly Pose[], position: number): Skeleton {
  'worklet';
  const index = Math.floor(position);
  const from = keyframes[index % keyframes.length];
  const to = keyframes[(index + 1) % keyframes.length];
  if (!from || !to) {
    throw new RangeError(`position ${position} is outside the ${keyframes.length} keyframes`);
  }
  return solveSkeleton(from, to, position - index);
}
