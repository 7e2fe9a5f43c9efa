import type { PartitionId } from '@dayring/core/records/partition';
import { useMutation } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';

import { useSyncEngine } from '../../context/SyncContext';
import { syncQueueValue } from '../../stores/diary/diaryValues';
import { type SyncCheckpoint, syncCheckpointValue } from '../../stores/sync/syncCheckpoint';
import { classifyFailure, IDLE_ACTIVITY, type SyncFailure } from '../../stores/sync/syncEngine';
import { useLocalValue } from '../app/useStoredValue';

export type BackupStatus = SyncFailure | 'off' | 'restoring' | 'syncing' | 'incomplete' | 'synced';

export interface Backup extends Pick<SyncCheckpoint, 'restore' | 'syncedAt'> {
  status: BackupStatus;
  isSyncing: boolean;
  refusedIds: PartitionId[];
  syncNow(): Promise<void>;
}

const signedOutActivity = createStore(() => IDLE_ACTIVITY);

/** Returns the state of the account's backup, or null while nobody is signed in and while it loads. */
export function useBackup(): Backup | null {
  const engine = useSyncEngine();
  const { isSyncing, failure, refusedIds } = useStore(engine?.state ?? signedOutActivity);
  const checkpoint = useLocalValue(syncCheckpointValue);
  const queuedIds = useLocalValue(syncQueueValue) ?? [];
  if (engine === null || checkpoint === undefined) return null;

  const { isBackupOn, restore, syncedAt } = checkpoint;

  function getStatus(): BackupStatus {
    if (!isBackupOn) return 'off';
    if (failure !== null) return failure;
    if (restore !== null && restore.totalCount > 0) return 'restoring';
    if (restore !== null || syncedAt === null || queuedIds.some((id) => !refusedIds.includes(id)))
      return 'syncing';
    return queuedIds.length > 0 ? 'incomplete' : 'synced';
  }

  return { status: getStatus(), isSyncing, restore, syncedAt, refusedIds, syncNow: () => engine.flush() };
}

export interface BackupSwitch {
  isPending: boolean;
  failure: SyncFailure | null;
  setBackupOn(isOn: boolean): void;
  clearFailure(): void;
}

export function useBackupSwitch(): BackupSwitch {
  const engine = useSyncEngine();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (isOn: boolean) => engine?.setBackupOn(isOn),
  });
  return { isPending, failure: error && classifyFailure(error), setBackupOn: mutate, clearFailure: reset };
}
