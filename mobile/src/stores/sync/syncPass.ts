import { getRefusal, hasErrorCode } from '@dayring/core/api/apiError';
import { getPartitionId, type PartitionId } from '@dayring/core/records/partition';
import { markProvisional } from '@dayring/core/sync/provisionalRecords';
import { restoreDaysContract, type SyncCursor, syncDaysContract } from '@dayring/core/sync/syncContracts';
import { MAX_BATCH_PARTITION_COUNT } from '@dayring/core/sync/syncLimits';
import { difference, groupBy, isEqual } from 'es-toolkit';

import type { BackupClient } from './backupClient';
import { RESTORE_START, type SyncCheckpoint, syncCheckpointValue } from './syncCheckpoint';
import {
  dequeuePartitions,
  listQueuedIds,
  queueAllPartitions,
  type QueuedPartition,
  readUploadBatch,
} from './syncQueue';
import type { DiaryStore } from '../diary/diaryStore';
import { getPartitionValue, syncQueueValue } from '../diary/diaryValues';
import { putValue } from '../storage/storedValue';

/**
 * One run of requests, sent one at a time until the diary and the server copy agree. Each reply is
 * stored before the checkpoint moves, so a pass can be interrupted anywhere.
 */
export class SyncPass {
  /** The partitions that the server cannot store. They stay queued for the next pass. */
  readonly refusedIds: PartitionId[] = [];

  private readonly diary: DiaryStore;
  private readonly client: BackupClient;
  private batchSize = MAX_BATCH_PARTITION_COUNT;

  constructor(diary: DiaryStore, client: BackupClient) {
    this.diary = diary;
    this.client = client;
  }

  async run(): Promise<void> {
    let isDone = false;
    while (!isDone) {
      try {
        isDone = await this.sendNextRequest();
      } catch (error) {
        const refusal = getRefusal(syncDaysContract, error);
        if (refusal === null) throw error;
        isDone = refusal === 'backupOff';
        await leaveGeneration(this.diary, { isBackupOn: refusal !== 'backupOff' });
      }
    }
  }

  /** Returns whether nothing is left to upload or download. */
  private async sendNextRequest(): Promise<boolean> {
    const checkpoint = await this.diary.values.read(syncCheckpointValue);
    const isTracking = (await this.diary.values.read(syncQueueValue)) !== null;
    if (checkpoint.cursor === null || checkpoint.restore !== null || !isTracking) {
      await this.restorePage(checkpoint, { shouldQueueAll: checkpoint.cursor === null || !isTracking });
      return false;
    }

    const hasMore = await this.exchangeBatch(checkpoint, checkpoint.cursor);
    return !hasMore && (await this.listPendingIds()).length === 0;
  }

  private async restorePage(checkpoint: SyncCheckpoint, options: { shouldQueueAll: boolean }): Promise<void> {
    const page = await this.client.call(restoreDaysContract, { cursor: checkpoint.cursor });
    if (checkpoint.cursor === null && checkpoint.syncedAt === null) await markLibraryProvisional(this.diary);
    if (options.shouldQueueAll) await queueAllPartitions(this.diary);
    await this.diary.mergeRecords(page.records, { shouldQueue: false });

    const receivedCount =
      (checkpoint.restore?.receivedCount ?? 0) + new Set(page.records.map(getPartitionId)).size;
    await this.advanceCheckpoint(checkpoint, {
      isBackupOn: true,
      cursor: page.cursor,
      restore: page.hasMore ? { receivedCount, totalCount: page.totalPartitionCount } : null,
    });
  }

  /** Uploads one batch and merges the reply. Returns whether the server may have more changes. */
  private async exchangeBatch(checkpoint: SyncCheckpoint, cursor: SyncCursor): Promise<boolean> {
    const pendingIds = await this.listPendingIds();
    const { partitions, oversizedIds } = await readUploadBatch(
      this.diary,
      pendingIds.slice(0, this.batchSize),
    );
    this.refusedIds.push(...oversizedIds);

    try {
      const records = partitions.flatMap((partition) => partition.records);
      const reply = await this.client.call(syncDaysContract, { cursor, records });
      this.refusedIds.push(...reply.refusedPartitionIds);

      const storedPartitions = partitions.filter(({ id }) => !reply.refusedPartitionIds.includes(id));
      await dequeuePartitions(this.diary, storedPartitions);
      await this.diary.mergeRecords(reply.records, { shouldQueue: false });
      await this.advanceCheckpoint(checkpoint, { cursor: reply.cursor });
      return reply.hasMore;
    } catch (error) {
      const isRejected = hasErrorCode(error, 'invalidRequest') || hasErrorCode(error, 'requestTooLarge');
      if (!isRejected || partitions.length === 0) throw error;
      this.splitRejectedBatch(partitions);
      return true;
    }
  }

  /** Halves the batch size until the partition that the server rejects is alone, then skips it. */
  private splitRejectedBatch(partitions: readonly QueuedPartition[]): void {
    if (partitions.length > 1) {
      this.batchSize = Math.ceil(partitions.length / 2);
    } else {
      this.refusedIds.push(...partitions.map(({ id }) => id));
      this.batchSize = MAX_BATCH_PARTITION_COUNT;
    }
  }

  private async listPendingIds(): Promise<PartitionId[]> {
    return difference(await listQueuedIds(this.diary), this.refusedIds);
  }

  /** Applies `changes` unless the checkpoint was rewound after `expected` was read. */
  private advanceCheckpoint(expected: SyncCheckpoint, changes: Partial<SyncCheckpoint>): Promise<void> {
    return this.diary.values.update(syncCheckpointValue, (checkpoint) =>
      isEqual(checkpoint, expected) ? { ...checkpoint, ...changes } : checkpoint,
    );
  }
}

/** Lets the server's profile win also over onboarding that was completed before the first page arrived. */
function markLibraryProvisional(diary: DiaryStore): Promise<void> {
  return diary.values.transact(async (transaction) => {
    const shards = Object.entries(groupBy(diary.getLibraryRecords().map(markProvisional), getPartitionId));
    await transaction.write(shards.map(([id, records]) => putValue(getPartitionValue(id), records)));
  });
}

/** Drops the cursor and the queue. The next generation that the device joins receives everything. */
export async function leaveGeneration(
  diary: DiaryStore,
  { isBackupOn }: { isBackupOn: boolean },
): Promise<void> {
  await diary.values.update(syncCheckpointValue, (checkpoint) => ({
    ...checkpoint,
    isBackupOn,
    cursor: null,
    restore: RESTORE_START,
  }));
  await diary.values.write(syncQueueValue, null);
}
