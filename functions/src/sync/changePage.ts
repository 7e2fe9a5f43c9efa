import { createRefusal } from '@dayring/core/api/apiError';
import type { ChangePage, SyncCursor } from '@dayring/core/sync/syncContracts';
import {
  countRecordBytes,
  DOWNLOAD_PAGE_BYTES,
  MAX_BATCH_PARTITION_COUNT,
} from '@dayring/core/sync/syncLimits';

import type { BackupState, BackupStore, StoredPartition } from './backupStore';

/** Throws a refusal unless backup is on and `cursor` points into the current copy. */
export function checkCursor(state: BackupState, { generation, revision }: SyncCursor): void {
  if (!state.isOn) throw createRefusal('backupOff', 'Backup is turned off for this account');
  if (generation !== state.generation || revision > state.revision) {
    throw createRefusal(
      'staleCursor',
      `cursor ${generation}:${revision} is outside the backup, which is at ${state.generation}:${state.revision}`,
    );
  }
}

/** Reads the next page of the partitions that were written after `cursor`. */
export async function readChangePage(
  store: BackupStore,
  state: BackupState,
  cursor: SyncCursor,
): Promise<ChangePage> {
  if (cursor.revision === state.revision) return { records: [], cursor, hasMore: false };

  const { generation } = cursor;
  const partitions: StoredPartition[] = [];
  let byteCount = 0;
  let revision = state.revision;
  for await (const partition of store.streamPartitions(
    generation,
    cursor.revision,
    MAX_BATCH_PARTITION_COUNT + 1,
  )) {
    // A partition that was written after `state` was read belongs to the next request.
    if (partition.revision > state.revision) break;

    byteCount += countRecordBytes(partition.records);
    const isPageFull = partitions.length === MAX_BATCH_PARTITION_COUNT || byteCount > DOWNLOAD_PAGE_BYTES;
    if (isPageFull && partitions.length > 0) {
      revision = Math.max(...partitions.map((pagePartition) => pagePartition.revision));
      break;
    }
    partitions.push(partition);
  }

  return {
    records: partitions.flatMap(({ records }) => records),
    cursor: { generation, revision },
    hasMore: revision < state.revision,
  };
}
