import type { Ledger } from './ledger';
import { getReplayTime, replayStreak } from './replayStreak';
import {
  addDays,
  getLocalDate,
  getTimestamp,
  listDates,
  type LocalDate,
  MS_PER_HOUR,
} from '../time/localDate';
import type { CoinTransaction } from '../wallet/coinTransaction';
import { REPAIR_PRICE } from '../wallet/shop';

const REPAIR_WINDOW_MS = 48 * MS_PER_HOUR;

export interface RepairOffer {
  missedDate: LocalDate;
  expiresAt: number;
  /** The streak once the day is repaired. */
  restoredStreak: number;
}

/** Returns the missed day that ended less than 48 hours ago and whose repair would restore the streak. */
export function findRepairOffer(ledger: Ledger, now: number): RepairOffer | null {
  const time = getReplayTime(now);
  const { streak, statuses } = replayStreak(ledger, time);
  const recentDates = listDates(getLocalDate(now - REPAIR_WINDOW_MS), time.today);

  for (const missedDate of recentDates.filter((date) => statuses[date] === 'missed')) {
    const restoredStreak = replayStreak(addRepair(ledger, missedDate, now), time).streak.current;
    const expiresAt = getTimestamp(addDays(missedDate, 1), 0) + REPAIR_WINDOW_MS;
    if (restoredStreak > streak.current) return { missedDate, expiresAt, restoredStreak };
  }
  return null;
}

function addRepair({ checkpoint, days }: Ledger, date: LocalDate, now: number): Ledger {
  const repair: CoinTransaction = { reason: 'repair', subject: date, delta: -REPAIR_PRICE, at: now };
  const transactions = [...(days[date]?.transactions ?? []), repair];
  return { checkpoint, days: { ...days, [date]: { success: null, transactions } } };
}
