import { z } from 'zod';

import type { Rescue, SnapshotDay } from './snapshot';
import { defineSetting } from '../settings/setting';
import type { Streak } from '../streak/replayStreak';
import type { LocalDate } from '../time/localDate';
import { toMinuteOfDay } from '../time/minuteOfDay';

export const streakRescueSetting = defineSetting('streakRescue', z.boolean(), true);

/** Four hours before midnight, well within the eight that iOS lets a live activity run. */
export const RESCUE_START_MINUTE = toMinuteOfDay(20);

/** The rescue that was last started and has not been ended by the app. */
export interface StartedRescue {
  date: LocalDate;
  /** False once the user or the system has removed it. */
  isVisible: boolean;
}

export type RescueStep = { kind: 'start' | 'update' | 'thank'; content: Rescue } | { kind: 'dismiss' };

interface RescueSituation {
  today: SnapshotDay | undefined;
  now: number;
  started: StartedRescue | null;
  canStart: boolean;
}

export function isStreakAtRisk({ current, isTodaySuccessful }: Streak): boolean {
  return current > 0 && !isTodaySuccessful;
}

/** Lists the steps that bring the live activity or ongoing notification in line with `today`. */
export function planRescueSteps({ today, now, started, canStart }: RescueSituation): RescueStep[] {
  const dueRescue = today?.rescue && now >= today.rescue.startsAt ? today.rescue : null;
  const startSteps: RescueStep[] = dueRescue && canStart ? [{ kind: 'start', content: dueRescue }] : [];

  if (started === null) return startSteps;
  if (started.date !== today?.date) return [{ kind: 'dismiss' }, ...startSteps];
  // A rescue that the user swiped away stays away for the evening.
  if (!started.isVisible) return [];
  if (today.thanks) return [{ kind: 'thank', content: today.thanks }];
  return [dueRescue ? { kind: 'update', content: dueRescue } : { kind: 'dismiss' }];
}
