import { findLatestWeightKg, LATEST_BUCKET, weightIndex } from '@dayring/core/profile/weightLog';
import type { DayIndex, IndexBucket } from '@dayring/core/records/dayIndex';
import { DAY_INDEXES } from '@dayring/core/records/dayIndexes';
import type { DiaryRecord, RecordChange } from '@dayring/core/records/diaryRecord';
import { applyChanges, invertChanges, mergeRecords } from '@dayring/core/records/mergeRecords';
import { getPartitionId, isDayPartition, type PartitionId } from '@dayring/core/records/partition';
import { selectReadableRecords } from '@dayring/core/records/recordTypes';
import { WRITE_TRIGGERS } from '@dayring/core/records/writeTriggers';
import { listOvernightSetChanges } from '@dayring/core/streak/overnightSets';
import { addDays, getLocalDate, type LocalDate, type LocalMonth } from '@dayring/core/time/localDate';
import { setLogRecordType } from '@dayring/core/workouts/setLog';
import { chunk, groupBy, isEqual } from 'es-toolkit';

import {
  builtIndexesValue,
  getBucketValue,
  getPartitionValue,
  LIBRARY_VALUES,
  monthsValue,
  syncQueueValue,
} from './diaryValues';
import {
  PARTITION_BATCH_SIZE,
  type PartitionUpdate,
  rebuildIndexes,
  selectPartitionIds,
  writePartitions,
} from './partitionWrites';
import { scheduleRecovery, unreadableKeysValue } from './quarantine';
import { putValue } from '../storage/storedValue';
import { type StoreDependencies, type Transaction, ValueStore } from '../storage/valueStore';

export function getDiaryNamespace(ownerId: string): string {
  return `diary/${ownerId}`;
}

/** One owner's diary on this phone: the source of truth for every record. */
export class DiaryStore {
  readonly ownerId: string;
  /** The owner's namespace. Features also keep in it what must stay on this phone. */
  readonly values: ValueStore;
  private readonly clock: StoreDependencies['clock'];

  private constructor(dependencies: StoreDependencies, ownerId: string) {
    this.ownerId = ownerId;
    this.values = new ValueStore(dependencies, getDiaryNamespace(ownerId), async (transaction, key) => {
      await scheduleRecovery(transaction, key);
      void this.repairIndexes();
    });
    this.clock = dependencies.clock;
  }

  /** Loads the undated records and repairs the indexes if need be. Days load on demand. */
  static async open(dependencies: StoreDependencies, ownerId: string): Promise<DiaryStore> {
    const diary = new DiaryStore(dependencies, ownerId);
    await diary.values.load([...LIBRARY_VALUES, monthsValue, syncQueueValue]);
    await diary.values.load([unreadableKeysValue]);
    await diary.repairIndexes();
    return diary;
  }

  getLibraryRecords(): DiaryRecord[] {
    return LIBRARY_VALUES.flatMap((storedValue) => this.values.get(storedValue) ?? []);
  }

  /** Returns the months that have a stored day, in order. */
  getMonths(): LocalMonth[] {
    return this.values.get(monthsValue) ?? [];
  }

  readDay(date: LocalDate): Promise<DiaryRecord[]> {
    return this.values.read(getPartitionValue(date));
  }

  readPartitions(partitionIds: readonly PartitionId[]): Promise<DiaryRecord[][]> {
    return this.values.transact((transaction) => transaction.readAll(partitionIds.map(getPartitionValue)));
  }

  /** Reads the buckets of `index` and joins them into one. */
  async readIndex<Value>(index: DayIndex<Value>, bucketKeys: readonly string[]): Promise<IndexBucket<Value>> {
    const bucketValues = bucketKeys.map((bucketKey) => getBucketValue(index, bucketKey));
    const buckets = await this.values.transact((transaction) => transaction.readAll(bucketValues));
    return Object.assign({}, ...buckets);
  }

  async listPartitionIds(): Promise<PartitionId[]> {
    return selectPartitionIds(await this.values.listKeys());
  }

  /** Stores the user's `changes` atomically, and returns the changes that would undo them. */
  write(changes: readonly RecordChange[]): Promise<RecordChange[]> {
    return this.values.transact((transaction) => this.writeChanges(transaction, changes));
  }

  /** Like `write`, for changes that depend on the day's records: no other write comes in between. */
  updateDay(
    date: LocalDate,
    getChanges: (records: DiaryRecord[]) => RecordChange[],
  ): Promise<RecordChange[]> {
    return this.values.transact(async (transaction) => {
      const records = await transaction.read(getPartitionValue(date));
      return this.writeChanges(transaction, getChanges(records));
    });
  }

  /** Merges records that were stamped elsewhere. `shouldQueue` is false when the server has them. */
  mergeRecords(records: readonly DiaryRecord[], options: { shouldQueue: boolean }): Promise<void> {
    return this.values.transact(async (transaction) => {
      const updates = await planUpdates(transaction, selectReadableRecords(records), mergeRecords);
      const effectiveUpdates = updates.filter((update) => !isEqual(update.records, update.previousRecords));
      await writePartitions(transaction, effectiveUpdates, options);
    });
  }

  /** Passes every record to `onBatch`, in date order, a bounded number of partitions at a time. */
  async scanRecords(onBatch: (records: DiaryRecord[]) => Promise<void> | void): Promise<void> {
    for (const partitionIds of chunk(await this.listPartitionIds(), PARTITION_BATCH_SIZE)) {
      await onBatch((await this.readPartitions(partitionIds)).flat());
    }
  }

  private async writeChanges(
    transaction: Transaction,
    changes: readonly RecordChange[],
  ): Promise<RecordChange[]> {
    const now = this.clock.getNow();
    const today = getLocalDate(now);
    const libraryChanges = changes.filter(({ date }) => date === null);
    const libraryRecords = applyChanges(this.getLibraryRecords(), libraryChanges, now);
    const latestWeights = await transaction.read(getBucketValue(weightIndex, LATEST_BUCKET));
    const latestWeightKg = findLatestWeightKg(latestWeights, today);

    const updates = await planUpdates(
      transaction,
      [...changes, ...(await planOvernightSetChanges(transaction, changes, now))],
      (previousRecords, partitionChanges, partitionId) => {
        const records = applyChanges(previousRecords, partitionChanges, now);
        if (!isDayPartition(partitionId)) return records;

        const context = {
          date: partitionId,
          previousRecords,
          records,
          libraryRecords,
          latestWeightKg,
          today,
          now,
        };
        const triggeredChanges = WRITE_TRIGGERS.flatMap((trigger) => trigger(context));
        return applyChanges(records, triggeredChanges, now);
      },
    );
    await writePartitions(transaction, updates, { shouldQueue: true });

    const replacedRecords = updates.flatMap(({ previousRecords }) => previousRecords);
    return invertChanges(replacedRecords, changes);
  }

  /** Rebuilds the indexes unless all of them are complete. */
  private async repairIndexes(): Promise<void> {
    try {
      await this.values.transact(async (transaction) => {
        const builtIndexNames = await transaction.read(builtIndexesValue);
        if (DAY_INDEXES.every(({ name }) => builtIndexNames.includes(name))) return;
        // With full storage this write fails at once, where the rebuild would fail after reading every day.
        await transaction.write([putValue(builtIndexesValue, [])]);
        await rebuildIndexes(transaction, await this.values.listKeys());
      });
    } catch (error) {
      // With full storage the diary must still open for reading. The next start tries again.
      console.warn(`Rebuilding the indexes of diary "${this.ownerId}" failed`, error);
    }
  }
}

/** A set is stored on its workout's date, and counts for the streak of the day on which it is logged. */
async function planOvernightSetChanges(
  transaction: Transaction,
  changes: readonly RecordChange[],
  now: number,
): Promise<RecordChange[]> {
  const today = getLocalDate(now);
  const yesterday = addDays(today, -1);
  const yesterdayChanges = changes.filter(({ date }) => date === yesterday);
  if (!yesterdayChanges.some(({ type }) => type === setLogRecordType.name)) return [];

  const todayRecords = await transaction.read(getPartitionValue(today));
  const yesterdayRecords = await transaction.read(getPartitionValue(yesterday));
  return listOvernightSetChanges(today, todayRecords, applyChanges(yesterdayRecords, yesterdayChanges, now));
}

/** Groups `items` by partition, and computes each partition's new records with `combineRecords`. */
async function planUpdates<Item extends RecordChange>(
  transaction: Transaction,
  items: readonly Item[],
  combineRecords: (previousRecords: DiaryRecord[], items: Item[], partitionId: PartitionId) => DiaryRecord[],
): Promise<PartitionUpdate[]> {
  const groups = Object.entries(groupBy(items, getPartitionId));
  const partitions = await transaction.readAll(groups.map(([partitionId]) => getPartitionValue(partitionId)));
  return groups.map(([partitionId, partitionItems], index) => {
    const previousRecords = partitions[index] ?? [];
    return {
      partitionId,
      previousRecords,
      records: combineRecords(previousRecords, partitionItems, partitionId),
    };
  });
}
