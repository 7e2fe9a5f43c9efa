import { getUtcOffsetMinutes } from '@dayring/core/streak/daySuccess';
import { findRepairOffer, type RepairOffer } from '@dayring/core/streak/repairOffer';
import {
  replayStreak,
  type ReplayTime,
  type Streak,
  type StreakHistory,
} from '@dayring/core/streak/replayStreak';
import { type LocalDate, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { pick } from 'es-toolkit';

import { useLedger } from './useLedger';
import { useClockValue, useToday } from '../app/useClock';

// Each hook returns undefined while the ledger loads.

export function useStreak(): Streak | undefined {
  const time = useReplayTime();
  return useLedger((ledger) => replayStreak(ledger, time).streak);
}

/** `dates` are in ascending order. */
export function useDayStatuses(dates: readonly LocalDate[]): StreakHistory['statuses'] | undefined {
  const time = useReplayTime();
  return useLedger((ledger) => pick(replayStreak(ledger, time).statuses, dates), dates[0]);
}

export function useRepairOffer(): RepairOffer | null | undefined {
  const minuteStart = useClockValue((now) => now - (now % MS_PER_MINUTE));
  return useLedger((ledger) => findRepairOffer(ledger, minuteStart));
}

function useReplayTime(): ReplayTime {
  return { today: useToday(), utcOffsetMinutes: useClockValue(getUtcOffsetMinutes) };
}
