import { addDays } from '../../time/localDate';
import type { Ledger, LedgerDay } from '../ledger';

export const START_DATE = '2027-01-01';

const success = { utcOffsetMinutes: 0 };
const DAYS_BY_SYMBOL: Record<string, LedgerDay> = {
  x: { success, transactions: [{ reason: 'daySuccess', subject: 'day', delta: 10, at: 0 }] },
  S: { success: null, transactions: [{ reason: 'shield', subject: 'order', delta: -200, at: 0 }] },
  R: { success: null, transactions: [{ reason: 'repair', subject: 'day', delta: -300, at: 0 }] },
  W: { success: { utcOffsetMinutes: -8 * 60 }, transactions: [] },
  E: { success: { utcOffsetMinutes: 11 * 60 }, transactions: [] },
};

/**
 * Builds a ledger from one symbol a day, the last of which is today: "x" successful, "." nothing,
 * "S" a shield bought, "R" repaired, "W" successful in UTC-8 and "E" successful in UTC+11.
 */
export function createTestLedger(pattern: string) {
  const ledger: Ledger = { checkpoint: null, days: {} };
  for (const [dayIndex, symbol] of [...pattern].entries()) {
    const day = DAYS_BY_SYMBOL[symbol];
    if (day) ledger.days[addDays(START_DATE, dayIndex)] = day;
  }
  return { ledger, today: addDays(START_DATE, pattern.length - 1) };
}
