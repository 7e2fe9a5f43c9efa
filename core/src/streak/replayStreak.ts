import { getUtcOffsetMinutes } from './daySuccess';
import type { Ledger, LedgerDay } from './ledger';
import { addDays, getLocalDate, listDates, type LocalDate } from '../time/localDate';

export const DAYS_PER_SHIELD = 7;

/** A westward crossing of the date line moves the clock forward by half a day or more. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;

export interface Streak {
  current: number;
  best: number;
  shields: number;
  lastSuccessDate: LocalDate | null;
  isTodaySuccessful: boolean;
}

/** "covered" took a shield, and "skipped" was lost to the date line. */
export type DayStatus = 'successful' | 'covered' | 'repaired' | 'skipped' | 'missed';

export interface StreakHistory {
  streak: Streak;
  /** Lacks the dates up to the checkpoint, those before the first success, and today until it succeeds. */
  statuses: Record<LocalDate, DayStatus>;
}

export interface ReplayTime {
  today: LocalDate;
  utcOffsetMinutes: number;
}

export function getReplayTime(now: number): ReplayTime {
  return { today: getLocalDate(now), utcOffsetMinutes: getUtcOffsetMinutes(now) };
}

/** Derives the streak from the ledger in date order, so the order in which records arrived is irrelevant. */
export function replayStreak(ledger: Ledger, time: ReplayTime): StreakHistory {
  const { checkpoint, days } = ledger;
  const { today } = time;
  const startDate = checkpoint ? addDays(checkpoint.date, 1) : (Object.keys(days).sort()[0] ?? today);
  const skippedDates = listSkippedDates(ledger, time);
  const statuses: StreakHistory['statuses'] = {};
  let { current, best, shields } = checkpoint ?? { current: 0, best: 0, shields: 0 };
  let lastSuccessDate = checkpoint?.date ?? null;

  // After a flight that turns the date back, tomorrow can already be successful.
  for (const date of listDates(startDate, addDays(today, 1))) {
    const day = days[date];
    shields += countPurchases(day, 'shield');

    if (day?.success) {
      statuses[date] = 'successful';
      lastSuccessDate = date;
      current += 1;
      best = Math.max(best, current);
      if (current % DAYS_PER_SHIELD === 0) shields += 1;
    } else if (date >= today || lastSuccessDate === null) {
      continue;
    } else if (skippedDates.includes(date)) {
      statuses[date] = 'skipped';
    } else if (countPurchases(day, 'repair') > 0) {
      statuses[date] = 'repaired';
    } else if (current > 0 && shields > 0) {
      statuses[date] = 'covered';
      shields -= 1;
    } else {
      statuses[date] = 'missed';
      current = 0;
    }
  }

  const isTodaySuccessful = statuses[today] === 'successful';
  return { streak: { current, best, shields, lastSuccessDate, isTodaySuccessful }, statuses };
}

export function countDaysToNextShield({ current }: Streak): number {
  return DAYS_PER_SHIELD - (current % DAYS_PER_SHIELD);
}

function countPurchases(day: LedgerDay | undefined, reason: 'shield' | 'repair'): number {
  return day?.transactions.filter((transaction) => transaction.reason === reason).length ?? 0;
}

/** Lists the date after each success that was followed by a westward crossing of the date line. */
function listSkippedDates({ checkpoint, days }: Ledger, time: ReplayTime): LocalDate[] {
  const laterSuccesses = Object.keys(days)
    .sort()
    .flatMap((date) => {
      const success = days[date]?.success;
      return success ? [{ date, ...success }] : [];
    });
  const successes = checkpoint ? [checkpoint, ...laterSuccesses] : laterSuccesses;

  return successes
    .filter(({ utcOffsetMinutes }, index) => {
      const nextOffsetMinutes = (successes[index + 1] ?? time).utcOffsetMinutes;
      return nextOffsetMinutes - utcOffsetMinutes >= DATE_LINE_OFFSET_MINUTES;
    })
    .map(({ date }) => addDays(date, 1));
}
