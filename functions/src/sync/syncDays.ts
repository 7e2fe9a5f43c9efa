import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import { mergeRecords } from '@dayring/core/records/mergeRecords';
import { getPartitionId, type PartitionId } from '@dayring/core/records/partition';
import { confirmProvisional } from '@dayring/core/sync/provisionalRecords';
import type { SyncCursor, syncDaysContract } from '@dayring/core/sync/syncContracts';
import {
  countRecordBytes,
  MAX_BACKUP_PARTITION_COUNT,
  MAX_PARTITION_BYTES,
} from '@dayring/core/sync/syncLimits';
import { groupBy, isEqual, keyBy } from 'es-toolkit';

import type { BackupState, BackupStore, BackupTransaction } from './backupStore';
import { checkCursor, readChangePage } from './changePage';

type SyncRequest = RequestOf<typeof syncDaysContract>;

interface UploadResult {
  state: BackupState;
  /** The request's cursor, moved past the writes that hold nothing new for the caller. */
  cursor: SyncCursor;
  refusedPartitionIds: PartitionId[];
}

/** Merges the request's records into the backup, and returns what changed after its cursor. */
export async function syncDays(
  store: BackupStore,
  request: SyncRequest,
): Promise<ResponseOf<typeof syncDaysContract>> {
  const { state, cursor, refusedPartitionIds } = await store.transact((transaction) =>
    mergeUpload(transaction, request),
  );
  return { ...(await readChangePage(store, state, cursor)), refusedPartitionIds };
}

async function mergeUpload(transaction: BackupTransaction, request: SyncRequest): Promise<UploadResult> {
  const previousState = await transaction.readState();
  checkCursor(previousState, request.cursor);

  const uploadsById = groupBy(request.records, getPartitionId);
  const storedPartitions = await transaction.readPartitions(
    previousState.generation,
    Object.keys(uploadsById),
  );
  const storedById = keyBy(storedPartitions, ({ id }) => id);

  const state = { ...previousState };
  const cursor = { ...request.cursor };
  const refusedPartitionIds: PartitionId[] = [];
  for (const [id, uploadedRecords] of Object.entries(uploadsById)) {
    const storedRecords = storedById[id]?.records;
    const records = mergeRecords(storedRecords ?? [], uploadedRecords).map(confirmProvisional);
    if (isEqual(records, storedRecords)) continue;

    const partitionCount = state.partitionCount + (storedRecords === undefined ? 1 : 0);
    if (partitionCount > MAX_BACKUP_PARTITION_COUNT || countRecordBytes(records) > MAX_PARTITION_BYTES) {
      refusedPartitionIds.push(id);
      continue;
    }

    if (cursor.revision === state.revision && isEqual(records, uploadedRecords)) cursor.revision += 1;
    state.revision += 1;
    state.partitionCount = partitionCount;
    transaction.writePartition(state.generation, { id, revision: state.revision, records });
  }

  if (state.revision > previousState.revision) transaction.writeState(state);
  return { state, cursor, refusedPartitionIds };
}
