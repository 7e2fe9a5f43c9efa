import { ATTEMPT_DURATION_MS, type Movement } from './challenge';
import { assessFraming, type Framing } from './framing';
import type { PoseFrame } from './pose';
import { advanceCounter, createRepCounter, discardCurrentRep, type RepCounter } from './repCounter';
import { measureProgress, type RepProgress } from './repProgress';

export const COUNTDOWN_MS = 3000;
/** All pauses together. Without a limit, leaving the frame would be a free rest. */
export const MAX_PAUSED_MS = 15_000;
/** A framing takes effect once it has lasted this long, so that a missed frame pauses nothing. */
const FRAMING_DEBOUNCE_MS = 700;
/** A longer time between two frames means that the camera was interrupted. */
const MAX_FRAME_INTERVAL_MS = 1000;

export type AttemptPhase = 'framing' | 'countdown' | 'counting' | 'paused' | 'finished';

/** An attempt in progress. Its only clock is the frames' `timeMs`. */
export interface LiveAttempt {
  phase: AttemptPhase;
  /** Debounced. */
  framing: Framing;
  latestFraming: { value: Framing; startTimeMs: number };
  lastFrameTimeMs: number | null;
  countdownMs: number;
  activeMs: number;
  pausedMs: number;
  counter: RepCounter;
}

export function createLiveAttempt(movement: Movement): LiveAttempt {
  return {
    phase: 'framing',
    framing: 'noBody',
    latestFraming: { value: 'noBody', startTimeMs: 0 },
    lastFrameTimeMs: null,
    countdownMs: 0,
    activeMs: 0,
    pausedMs: 0,
    counter: createRepCounter(movement),
  };
}

export function isUnderWay(phase: AttemptPhase): boolean {
  return phase === 'counting' || phase === 'paused';
}

export function finishAttempt(attempt: LiveAttempt): LiveAttempt {
  return { ...attempt, phase: 'finished' };
}

function debounceFraming(attempt: LiveAttempt, value: Framing, timeMs: number): LiveAttempt {
  if (value !== attempt.latestFraming.value)
    return { ...attempt, latestFraming: { value, startTimeMs: timeMs } };
  return timeMs - attempt.latestFraming.startTimeMs >= FRAMING_DEBOUNCE_MS
    ? { ...attempt, framing: value }
    : attempt;
}

function advanceCountdown(attempt: LiveAttempt, intervalMs: number): LiveAttempt {
  const countdownMs = attempt.countdownMs + intervalMs;
  return { ...attempt, countdownMs, phase: countdownMs < COUNTDOWN_MS ? 'countdown' : 'counting' };
}

function advanceCounting(
  attempt: LiveAttempt,
  intervalMs: number,
  progress: RepProgress | null,
): LiveAttempt {
  const activeMs = Math.min(attempt.activeMs + intervalMs, ATTEMPT_DURATION_MS);
  const counter = advanceCounter(attempt.counter, progress, activeMs);
  return { ...attempt, activeMs, counter, phase: activeMs < ATTEMPT_DURATION_MS ? 'counting' : 'finished' };
}

function advancePause(attempt: LiveAttempt, intervalMs: number): LiveAttempt {
  const pausedMs = Math.min(attempt.pausedMs + intervalMs, MAX_PAUSED_MS);
  const counter = discardCurrentRep(attempt.counter);
  return { ...attempt, pausedMs, counter, phase: pausedMs < MAX_PAUSED_MS ? 'paused' : 'finished' };
}

export function advanceAttempt(previous: LiveAttempt, frame: PoseFrame): LiveAttempt {
  if (previous.phase === 'finished') return previous;
  const { movement } = previous.counter;
  const progress = measureProgress(movement, frame.pose);
  // Once under way, any pose that can be measured will do, even with a hand outside the frame.
  const framing = isUnderWay(previous.phase) && progress !== null ? 'good' : assessFraming(movement, frame);
  const attempt = { ...debounceFraming(previous, framing, frame.timeMs), lastFrameTimeMs: frame.timeMs };

  const intervalMs = frame.timeMs - (previous.lastFrameTimeMs ?? frame.timeMs);
  const isTracked = attempt.framing === 'good' && intervalMs <= MAX_FRAME_INTERVAL_MS;
  if (isUnderWay(attempt.phase)) {
    return isTracked ? advanceCounting(attempt, intervalMs, progress) : advancePause(attempt, intervalMs);
  }
  return isTracked ? advanceCountdown(attempt, intervalMs) : { ...attempt, phase: 'framing', countdownMs: 0 };
}
