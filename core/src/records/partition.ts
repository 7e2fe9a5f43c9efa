import { range, sum } from 'es-toolkit';

import type { RecordAddress } from './diaryRecord';

/**
 * The unit of storage and sync: a `LocalDate` for the records of one day, or `library-N` for a
 * shard of the undated records. Sharding keeps each value far below Android's 2 MB and
 * Firestore's 1 MB limits.
 */
export type PartitionId = string;

// Part of the storage format: a different count or hash would need a migration.
const LIBRARY_SHARD_COUNT = 16;

export const LIBRARY_PARTITION_IDS: PartitionId[] = range(LIBRARY_SHARD_COUNT).map(
  (shardIndex) => `library-${shardIndex}`,
);

export function getPartitionId({ id, date }: RecordAddress): PartitionId {
  if (date !== null) return date;
  const checksum = sum(id.split('').map((character) => character.charCodeAt(0)));
  return `library-${checksum % LIBRARY_SHARD_COUNT}`;
}

export function isDayPartition(partitionId: PartitionId): boolean {
  return !partitionId.startsWith('library-');
}
