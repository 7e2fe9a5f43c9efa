import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { restoreDaysContract } from '@dayring/core/sync/syncContracts';

import type { BackupStore } from './backupStore';
import { checkCursor, readChangePage } from './changePage';

/** Returns one page of the whole backup. */
export async function restoreDays(
  store: BackupStore,
  request: RequestOf<typeof restoreDaysContract>,
): Promise<ResponseOf<typeof restoreDaysContract>> {
  const state = await store.readState();
  // Devices keep asking while backup is off, which completes a deletion that was interrupted.
  if (!state.isOn) await store.deleteGenerations(state.generation);

  const cursor = request.cursor ?? { generation: state.generation, revision: 0 };
  checkCursor(state, cursor);
  return { ...(await readChangePage(store, state, cursor)), totalPartitionCount: state.partitionCount };
}
