import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { PartitionId } from '@dayring/core/records/partition';

export interface BackupState {
  isOn: boolean;
  /** Increases each time backup is turned on again. */
  generation: number;
  /** The revision of the generation's last partition write. */
  revision: number;
  partitionCount: number;
}

/** Backup is on until the user turns it off. */
export const INITIAL_BACKUP_STATE: BackupState = {
  isOn: true,
  generation: 1,
  revision: 0,
  partitionCount: 0,
};

export interface StoredPartition {
  id: PartitionId;
  /** Unique within a generation, and higher for each later write. */
  revision: number;
  records: DiaryRecord[];
}

/** Every read must come before the first write. */
export interface BackupTransaction {
  readState(): Promise<BackupState>;
  /** Returns those of the partitions that exist. */
  readPartitions(generation: number, ids: readonly PartitionId[]): Promise<StoredPartition[]>;
  writeState(state: BackupState): void;
  writePartition(generation: number, partition: StoredPartition): void;
}

/** One account's server copy. */
export interface BackupStore {
  readState(): Promise<BackupState>;
  /** Runs `operation` atomically. It can be run again after a conflict. */
  transact<Result>(operation: (transaction: BackupTransaction) => Promise<Result>): Promise<Result>;
  /** Yields up to `limit` partitions written after `revision`, oldest first. */
  streamPartitions(generation: number, revision: number, limit: number): AsyncIterable<StoredPartition>;
  /** Deletes the partitions of `lastGeneration` and of every earlier generation. */
  deleteGenerations(lastGeneration: number): Promise<void>;
}
