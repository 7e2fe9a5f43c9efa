import { ATTEMPT_DURATION_MS } from './challenge';
import type { Framing } from './framing';
import { type AttemptPhase, COUNTDOWN_MS, type LiveAttempt, MAX_PAUSED_MS } from './liveAttempt';

/** What the screen shows of an attempt. It changes about once a second, not with every frame. */
export interface AttemptStatus {
  phase: AttemptPhase;
  framing: Framing;
  repCount: number;
  halfRepCount: number;
  isLastRepHalf: boolean;
  countdownSeconds: number;
  remainingSeconds: number;
  remainingPauseSeconds: number;
}

/** Something to say aloud, since the user is too far from the phone to read it. */
export type Cue =
  | { kind: 'number'; value: number }
  | { kind: 'framing'; framing: Framing }
  | { kind: 'go' | 'halfRep' | 'paused' | 'finished' };

function toSeconds(durationMs: number): number {
  return Math.max(0, Math.ceil(durationMs / 1000));
}

export function getAttemptStatus({
  phase,
  framing,
  counter,
  countdownMs,
  activeMs,
  pausedMs,
}: LiveAttempt): AttemptStatus {
  return {
    phase,
    framing,
    repCount: counter.repCount,
    halfRepCount: counter.halfRepCount,
    isLastRepHalf: counter.isLastRepHalf,
    countdownSeconds: toSeconds(COUNTDOWN_MS - countdownMs),
    remainingSeconds: toSeconds(ATTEMPT_DURATION_MS - activeMs),
    remainingPauseSeconds: toSeconds(MAX_PAUSED_MS - pausedMs),
  };
}

export function selectCue(previous: AttemptStatus, status: AttemptStatus): Cue | null {
  const isNewPhase = status.phase !== previous.phase;
  switch (status.phase) {
    case 'framing':
      return status.framing === previous.framing ? null : { kind: 'framing', framing: status.framing };
    case 'countdown':
      return isNewPhase || status.countdownSeconds !== previous.countdownSeconds
        ? { kind: 'number', value: status.countdownSeconds }
        : null;
    case 'counting':
      if (isNewPhase) return { kind: 'go' };
      if (status.repCount > previous.repCount) return { kind: 'number', value: status.repCount };
      return status.halfRepCount > previous.halfRepCount ? { kind: 'halfRep' } : null;
    case 'paused':
    case 'finished':
      return isNewPhase ? { kind: status.phase } : null;
  }
}
