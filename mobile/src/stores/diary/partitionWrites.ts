import { DAY_INDEXES } from '@dayring/core/records/dayIndexes';
import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import { isDayPartition, type PartitionId } from '@dayring/core/records/partition';
import { getMonth } from '@dayring/core/time/localDate';
import { chunk, union, uniq, uniqBy } from 'es-toolkit';

import {
  builtIndexesValue,
  getPartitionValue,
  INDEX_KEY_PREFIX,
  monthsValue,
  PARTITION_KEY_PREFIX,
  syncQueueValue,
} from './diaryValues';
import { type BucketChange, createBucketWrites, listBucketChanges } from './indexBuckets';
import { putValue, type StoredValue, type ValueWrite } from '../storage/storedValue';
import type { Transaction } from '../storage/valueStore';
import { invalidateLedgerCheckpoint } from '../streak/ledgerCheckpoint';

/** How many partitions a pass over the whole diary holds in memory at once. */
export const PARTITION_BATCH_SIZE = 100;

export interface PartitionUpdate {
  partitionId: PartitionId;
  previousRecords: readonly DiaryRecord[];
  records: DiaryRecord[];
}

export function selectPartitionIds(keys: readonly string[]): PartitionId[] {
  return keys
    .filter((key) => key.startsWith(PARTITION_KEY_PREFIX))
    .map((key) => key.slice(PARTITION_KEY_PREFIX.length))
    .sort();
}

/** Stores the partitions, their index buckets and their sync queue entries atomically. */
export async function writePartitions(
  transaction: Transaction,
  updates: readonly PartitionUpdate[],
  { shouldQueue }: { shouldQueue: boolean },
): Promise<void> {
  if (updates.length === 0) return;
  const partitionIds = updates.map(({ partitionId }) => partitionId);
  const bucketChanges = updates
    .filter(({ partitionId }) => isDayPartition(partitionId))
    .flatMap((update) => listBucketChanges(update.partitionId, update.previousRecords, update.records));

  await transaction.write([
    ...updates.map(({ partitionId, records }) => putValue(getPartitionValue(partitionId), records)),
    ...(await createBucketWrites(bucketChanges, transaction.readAll)),
    ...(await invalidateLedgerCheckpoint(transaction, bucketChanges)),
    ...(await extendList(transaction, monthsValue, partitionIds.filter(isDayPartition).map(getMonth))),
    ...(shouldQueue ? await extendList(transaction, syncQueueValue, partitionIds) : []),
  ]);
}

/** Rebuilds every index from the days. */
export async function rebuildIndexes(transaction: Transaction, keys: readonly string[]): Promise<void> {
  const dates = selectPartitionIds(keys).filter(isDayPartition);
  const bucketChanges: BucketChange[] = [];
  for (const dateBatch of chunk(dates, PARTITION_BATCH_SIZE)) {
    const days = await transaction.readAll(dateBatch.map(getPartitionValue));
    bucketChanges.push(...dateBatch.flatMap((date, index) => listBucketChanges(date, [], days[index] ?? [])));
  }

  const emptyBuckets = keys
    .filter((key) => key.startsWith(INDEX_KEY_PREFIX))
    .map((key) => ({ key, value: {} }));
  const indexNames = DAY_INDEXES.map(({ name }) => name);
  const writes = [
    ...(await createBucketWrites(bucketChanges, async () => [])),
    putValue(monthsValue, uniq(dates.map(getMonth))),
    putValue(builtIndexesValue, indexNames),
  ];
  // `uniqBy` keeps the first write of a key, so only buckets that no day fills are emptied.
  await transaction.write(uniqBy([...writes, ...emptyBuckets], ({ key }) => key));
}

/** Lists the write that adds `items` to a sorted list, or none when the list has them or is null. */
async function extendList(
  transaction: Transaction,
  listValue: StoredValue<string[] | null>,
  items: readonly string[],
): Promise<ValueWrite[]> {
  const list = await transaction.read(listValue);
  if (list === null || items.every((item) => list.includes(item))) return [];
  return [putValue(listValue, union(list, items).sort())];
}
