import { selectTransactions, sumCoins } from './coinTransaction';
import type { DiaryRecord } from '../records/diaryRecord';
import type { Ledger } from '../streak/ledger';

export function sumDatedCoins({ checkpoint, days }: Ledger): number {
  return (checkpoint?.coinTotal ?? 0) + sumCoins(Object.values(days).flatMap((day) => day.transactions));
}

export function sumUndatedCoins(libraryRecords: readonly DiaryRecord[]): number {
  return sumCoins(selectTransactions(libraryRecords));
}

/** The balance is negative after two offline devices have spent the same coins. */
export function calculateBalance(ledger: Ledger, libraryRecords: readonly DiaryRecord[]): number {
  return sumDatedCoins(ledger) + sumUndatedCoins(libraryRecords);
}
