import { z } from 'zod';

import { readDaySuccess } from './daySuccess';
import { defineMonthlyIndex, type IndexBucket } from '../records/dayIndex';
import { addDays, getMonth, type LocalDate, localDateSchema, type LocalMonth } from '../time/localDate';
import { coinTransactionRecordType, selectTransactions } from '../wallet/coinTransaction';

const ledgerDaySchema = z.object({
  /** Null unless the day is successful. */
  success: z.object({ utcOffsetMinutes: z.int() }).nullable(),
  transactions: z.array(coinTransactionRecordType.schema),
});
export type LedgerDay = z.infer<typeof ledgerDaySchema>;

export const ledgerIndex = defineMonthlyIndex<LedgerDay>('ledger', ledgerDaySchema, (records) => {
  const success = readDaySuccess(records);
  const transactions = selectTransactions(records);
  if (success === null && transactions.length === 0) return null;
  return { success: success && { utcOffsetMinutes: success.utcOffsetMinutes }, transactions };
});

/** The result of replaying every day up to and including `date`, which is a successful day. */
export const ledgerCheckpointSchema = z.object({
  date: localDateSchema,
  utcOffsetMinutes: z.int(),
  current: z.int(),
  best: z.int(),
  shields: z.int(),
  coinTotal: z.int(),
});
export type LedgerCheckpoint = z.infer<typeof ledgerCheckpointSchema>;

/** A whole history: an optional checkpoint, and every day after it. */
export interface Ledger {
  checkpoint: LedgerCheckpoint | null;
  days: IndexBucket<LedgerDay>;
}

const RECENT_DAY_COUNT = 7;

/** Returns the first date that is always replayed: this month, and any day that can still be repaired. */
export function getRecentStartDate(today: LocalDate): LocalDate {
  return `${getMonth(addDays(today, -RECENT_DAY_COUNT))}-01`;
}

/** Returns `checkpoint` when a replay from it includes `startDate`, and otherwise null. */
export function selectCheckpoint(
  checkpoint: LedgerCheckpoint | undefined,
  startDate: LocalDate,
): LedgerCheckpoint | null {
  return checkpoint !== undefined && checkpoint.date < startDate ? checkpoint : null;
}

/** Lists the buckets of `ledgerIndex` that hold the days after `checkpoint`. */
export function listLedgerMonths(
  checkpoint: LedgerCheckpoint | null,
  diaryMonths: readonly LocalMonth[],
): LocalMonth[] {
  return diaryMonths.filter((month) => checkpoint === null || month >= getMonth(checkpoint.date));
}

export function createLedger(checkpoint: LedgerCheckpoint | null, days: IndexBucket<LedgerDay>): Ledger {
  return { checkpoint, days: filterDays(days, (date) => checkpoint === null || date > checkpoint.date) };
}

export function filterDays(days: Ledger['days'], isIncluded: (date: LocalDate) => boolean): Ledger['days'] {
  return Object.fromEntries(Object.entries(days).filter(([date]) => isIncluded(date)));
}
