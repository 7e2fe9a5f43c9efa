import { filterDays, type Ledger, type LedgerCheckpoint } from './ledger';
import { replayStreak } from './replayStreak';
import type { LocalDate } from '../time/localDate';
import { sumDatedCoins } from '../wallet/balance';

/**
 * Moves the checkpoint to the last successful day before `endDate`. Nothing that follows a successful
 * day changes the replay up to it, which is not true of a missed day: it may turn out to be skipped.
 */
export function advanceCheckpoint({ checkpoint, days }: Ledger, endDate: LocalDate): LedgerCheckpoint | null {
  const date = Object.keys(days)
    .filter((dayDate) => dayDate < endDate && days[dayDate]?.success)
    .sort()
    .at(-1);
  const success = date === undefined ? null : days[date]?.success;
  if (date === undefined || !success) return checkpoint;

  const { utcOffsetMinutes } = success;
  const ledger = { checkpoint, days: filterDays(days, (dayDate) => dayDate <= date) };
  const { current, best, shields } = replayStreak(ledger, { today: date, utcOffsetMinutes }).streak;
  return { date, utcOffsetMinutes, current, best, shields, coinTotal: sumDatedCoins(ledger) };
}
