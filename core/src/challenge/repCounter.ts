import { medianBy } from 'es-toolkit';

import { MIN_REP_DURATION_MS, type Movement } from './challenge';
import type { PoseFrame } from './pose';
import { measureProgress, type RepProgress } from './repProgress';

/** The median of three samples removes a landmark that jumps for one frame. */
const MEDIAN_WINDOW_SIZE = 3;
/** Less progress than this is swaying, and is not reported as a half rep. */
const MIN_HALF_REP_PROGRESS = 0.25;

export interface RepCounter {
  movement: Movement;
  repCount: number;
  halfRepCount: number;
  /** Whether the latest return to the starting position ended a half rep. */
  isLastRepHalf: boolean;
  /** The furthest point of the current rep. "unknown" lasts until the starting position is seen. */
  stage: 'unknown' | 'start' | 'partial' | 'full';
  lastRepTimeMs: number;
  recentSamples: RepProgress[];
}

export function createRepCounter(movement: Movement): RepCounter {
  return {
    movement,
    repCount: 0,
    halfRepCount: 0,
    isLastRepHalf: false,
    stage: 'unknown',
    lastRepTimeMs: 0,
    recentSamples: [],
  };
}

export function discardCurrentRep(counter: RepCounter): RepCounter {
  return { ...counter, stage: 'unknown', isLastRepHalf: false, recentSamples: [] };
}

function completeRep(counter: RepCounter, timeMs: number): RepCounter {
  const { movement, stage, repCount, halfRepCount, lastRepTimeMs } = counter;
  if (stage === 'partial') return { ...counter, halfRepCount: halfRepCount + 1, isLastRepHalf: true };
  if (stage !== 'full' || timeMs - lastRepTimeMs < MIN_REP_DURATION_MS[movement]) return counter;
  return { ...counter, repCount: repCount + 1, isLastRepHalf: false, lastRepTimeMs: timeMs };
}

/** A rep goes from the starting position to full range and back. `timeMs` is 0 when counting starts. */
export function advanceCounter(previous: RepCounter, sample: RepProgress | null, timeMs: number): RepCounter {
  if (sample === null) return previous;
  const recentSamples = [...previous.recentSamples, sample].slice(-MEDIAN_WINDOW_SIZE);
  const counter = { ...previous, recentSamples };
  const minProgress = medianBy(recentSamples, ({ min }) => min);
  const maxProgress = medianBy(recentSamples, ({ max }) => max);

  if (maxProgress <= 0) return { ...completeRep(counter, timeMs), stage: 'start' };
  if (counter.stage === 'unknown' || counter.stage === 'full') return counter;
  if (minProgress >= 1) return { ...counter, stage: 'full' };
  return maxProgress >= MIN_HALF_REP_PROGRESS ? { ...counter, stage: 'partial' } : counter;
}

export function countReps(movement: Movement, frames: readonly PoseFrame[]): RepCounter {
  return frames.reduce(
    (counter, { pose, timeMs }) => advanceCounter(counter, measureProgress(movement, pose), timeMs),
    createRepCounter(movement),
  );
}
