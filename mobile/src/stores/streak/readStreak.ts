import { advanceCheckpoint } from '@dayring/core/streak/advanceCheckpoint';
import {
  createLedger,
  getRecentStartDate,
  type Ledger,
  ledgerIndex,
  listLedgerMonths,
  selectCheckpoint,
} from '@dayring/core/streak/ledger';
import { getReplayTime, replayStreak, type Streak } from '@dayring/core/streak/replayStreak';
import type { LocalDate } from '@dayring/core/time/localDate';

import { ledgerCheckpointValue } from './ledgerCheckpoint';
import type { DiaryStore } from '../diary/diaryStore';
import { getBucketValue, monthsValue } from '../diary/diaryValues';
import { putValue } from '../storage/storedValue';
import type { Transaction } from '../storage/valueStore';

export function readLedger(diary: DiaryStore, today: LocalDate): Promise<Ledger> {
  return diary.values.transact((transaction) => readRecentLedger(transaction, today));
}

export async function readStreak(diary: DiaryStore, now: number): Promise<Streak> {
  const time = getReplayTime(now);
  return replayStreak(await readLedger(diary, time.today), time).streak;
}

/** Folds all but the recent days into the checkpoint, so that later reads skip them. */
export function saveLedgerCheckpoint(diary: DiaryStore, today: LocalDate): Promise<void> {
  return diary.values.transact(async (transaction) => {
    const ledger = await readRecentLedger(transaction, today);
    const checkpoint = advanceCheckpoint(ledger, getRecentStartDate(today));
    if (checkpoint === null || checkpoint === ledger.checkpoint) return;
    await transaction.write([putValue(ledgerCheckpointValue, { checkpoint })]);
  });
}

async function readRecentLedger(transaction: Transaction, today: LocalDate): Promise<Ledger> {
  const stored = await transaction.read(ledgerCheckpointValue);
  const checkpoint = selectCheckpoint(stored.checkpoint, getRecentStartDate(today));
  const months = listLedgerMonths(checkpoint, await transaction.read(monthsValue));
  const buckets = await transaction.readAll(months.map((month) => getBucketValue(ledgerIndex, month)));
  return createLedger(checkpoint, Object.assign({}, ...buckets));
}
