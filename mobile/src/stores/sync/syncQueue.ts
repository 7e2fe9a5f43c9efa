import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { PartitionId } from '@dayring/core/records/partition';
import { countRecordBytes, MAX_PARTITION_BYTES, UPLOAD_BATCH_BYTES } from '@dayring/core/sync/syncLimits';
import { difference, isEqual } from 'es-toolkit';

import type { DiaryStore } from '../diary/diaryStore';
import { getPartitionValue, syncQueueValue } from '../diary/diaryValues';
import { putValue } from '../storage/storedValue';

export interface QueuedPartition {
  id: PartitionId;
  records: DiaryRecord[];
}

export interface UploadBatch {
  partitions: QueuedPartition[];
  /** The partitions that were passed over because the server would not store them. */
  oversizedIds: PartitionId[];
}

/** Lists the queued partitions in upload order: the library, then the days from the latest. */
export async function listQueuedIds(diary: DiaryStore): Promise<PartitionId[]> {
  const sortedIds = (await diary.values.read(syncQueueValue)) ?? [];
  return [...sortedIds].reverse();
}

/** Starts tracking changes, with every stored partition queued. */
export function queueAllPartitions(diary: DiaryStore): Promise<void> {
  return diary.values.transact(async (transaction) => {
    await transaction.write([putValue(syncQueueValue, await diary.listPartitionIds())]);
  });
}

/** Reads as many of the leading `partitionIds` as fit in one request. */
export async function readUploadBatch(
  diary: DiaryStore,
  partitionIds: readonly PartitionId[],
): Promise<UploadBatch> {
  const batch: UploadBatch = { partitions: [], oversizedIds: [] };
  let batchByteCount = 0;
  for (const id of partitionIds) {
    const records = await diary.values.read(getPartitionValue(id));
    const byteCount = countRecordBytes(records);
    if (byteCount > MAX_PARTITION_BYTES) {
      batch.oversizedIds.push(id);
      continue;
    }
    batchByteCount += byteCount;
    if (batchByteCount > UPLOAD_BATCH_BYTES && batch.partitions.length > 0) break;
    batch.partitions.push({ id, records });
  }
  return batch;
}

/** Removes the uploaded partitions from the queue, except those that changed after they were read. */
export function dequeuePartitions(diary: DiaryStore, uploads: readonly QueuedPartition[]): Promise<void> {
  return diary.values.transact(async (transaction) => {
    const queuedIds = await transaction.read(syncQueueValue);
    const partitions = await transaction.readAll(uploads.map(({ id }) => getPartitionValue(id)));
    const unchangedIds = uploads
      .filter(({ records }, index) => isEqual(records, partitions[index]))
      .map(({ id }) => id);
    if (queuedIds === null || unchangedIds.length === 0) return;
    await transaction.write([putValue(syncQueueValue, difference(queuedIds, unchangedIds))]);
  });
}
