import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordAddress,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import type { LocalDate } from '../time/localDate';

export const EARNING_REASONS = [
  'daySuccess',
  'waterTarget',
  'workout',
  'challengeAttempt',
  'duelWin',
  'achievement',
  'battleWin',
] as const;
export type EarningReason = (typeof EARNING_REASONS)[number];

const coinTransactionSchema = z.object({
  reason: z.enum([...EARNING_REASONS, 'shield', 'repair', 'theme']),
  /** What the coins are for, unique within `reason`: a date, or a theme, achievement or battle id. */
  subject: z.string().min(1).max(100),
  delta: z.int(),
  at: z.int(),
});
export type CoinTransaction = z.infer<typeof coinTransactionSchema>;
export type TransactionReason = CoinTransaction['reason'];

export const coinTransactionRecordType = defineRecordType('coinTransaction', coinTransactionSchema);

/** Identifies a transaction on every device, so storing it again replaces it and pays nothing twice. */
export interface TransactionKey extends Pick<CoinTransaction, 'reason' | 'subject'> {
  /** Null for what happens once in an account's life: a theme or an achievement. */
  date: LocalDate | null;
}

export function getTransactionId({ reason, subject }: Pick<CoinTransaction, 'reason' | 'subject'>): string {
  return `${reason}/${subject}`;
}

function getAddress(key: TransactionKey): RecordAddress {
  return { id: getTransactionId(key), date: key.date };
}

export function putTransaction(key: TransactionKey, delta: number, at: number): RecordChange {
  const { reason, subject } = key;
  return putRecord(coinTransactionRecordType, getAddress(key), { reason, subject, delta, at });
}

export function deleteTransaction(key: TransactionKey): RecordChange {
  return deleteRecord(coinTransactionRecordType, getAddress(key));
}

export function hasTransaction(records: readonly DiaryRecord[], key: TransactionKey): boolean {
  return findRecord(records, coinTransactionRecordType, getTransactionId(key)) !== undefined;
}

export function selectTransactions(records: readonly DiaryRecord[]): CoinTransaction[] {
  return selectRecords(records, coinTransactionRecordType).map(({ data }) => data);
}

export function sumCoins(transactions: readonly CoinTransaction[]): number {
  return sumBy(transactions, ({ delta }) => delta);
}
