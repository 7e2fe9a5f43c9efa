import { clamp } from 'es-toolkit';
import { z } from 'zod';

import type { PlannedExercise } from './routine';
import type { SetKind } from './setLog';
import { MS_PER_SECOND } from '../time/localDate';

const MAX_WARM_UP_REST_SECONDS = 60;

/** The timer is a deadline, not a counter, so it needs no running process to stay right. */
export const restTimerSchema = z.object({ endsAt: z.int(), durationSeconds: z.int().positive() });
export type RestTimer = z.infer<typeof restTimerSchema>;

export function getRestSeconds({ restSeconds }: PlannedExercise, kind: SetKind): number {
  return kind === 'warmUp' ? Math.min(restSeconds, MAX_WARM_UP_REST_SECONDS) : restSeconds;
}

/** Returns null when `durationSeconds` is 0. */
export function createRestTimer(durationSeconds: number, now: number): RestTimer | null {
  return durationSeconds > 0 ? { endsAt: now + durationSeconds * MS_PER_SECOND, durationSeconds } : null;
}

export function extendRestTimer({ endsAt, durationSeconds }: RestTimer, addedSeconds: number): RestTimer {
  return { endsAt: endsAt + addedSeconds * MS_PER_SECOND, durationSeconds: durationSeconds + addedSeconds };
}

export function getRemainingSeconds({ endsAt, durationSeconds }: RestTimer, now: number): number {
  return clamp(Math.ceil((endsAt - now) / MS_PER_SECOND), 0, durationSeconds);
}
