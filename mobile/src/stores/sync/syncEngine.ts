import { ApiError, hasErrorCode } from '@dayring/core/api/apiError';
import type { PartitionId } from '@dayring/core/records/partition';
import { calculateRetryDelayMs } from '@dayring/core/sync/retryDelay';
import { setBackupContract } from '@dayring/core/sync/syncContracts';
import { Mutex } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { type BackupClient, createBackupClient } from './backupClient';
import { syncCheckpointValue } from './syncCheckpoint';
import { leaveGeneration, SyncPass } from './syncPass';
import type { Api } from '../../services/api/api';
import type { Clock } from '../../services/clock/clock';
import type { Network } from '../../services/network/network';
import type { DiaryStore } from '../diary/diaryStore';
import { syncQueueValue } from '../diary/diaryValues';
import { unreadableKeysValue } from '../diary/quarantine';

/** Changes that are made within this time travel in one request. */
export const CHANGE_FLUSH_DELAY_MS = 2000;

export interface SyncDependencies {
  api: Api;
  network: Network;
  clock: Pick<Clock, 'getNow'>;
  /** Calls `callback` after `delayMs`, and returns the function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Returns a number from 0 to 1. */
  getRandom(): number;
}

export type SyncFailure = 'needsConnection' | 'needsSignIn' | 'failed';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last pass did not finish. */
  failure: SyncFailure | null;
  refusedIds: PartitionId[];
}

export const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, failure: null, refusedIds: [] };

/** Decides when one account's diary syncs, and runs one pass at a time. */
export class SyncEngine {
  readonly state = createStore(() => IDLE_ACTIVITY);
  readonly diary: DiaryStore;

  private readonly dependencies: SyncDependencies;
  private readonly client: BackupClient;
  private readonly mutex = new Mutex();
  private unsubscribers: (() => void)[] = [];
  private cancelTimer: (() => void) | null = null;
  private waitingFlush: Promise<void> | null = null;
  private isStopped = false;
  private failureCount = 0;
  private unreadableKeyCount = 0;

  private constructor(dependencies: SyncDependencies, diary: DiaryStore) {
    this.dependencies = dependencies;
    this.diary = diary;
    this.client = createBackupClient(dependencies.api, diary.ownerId);
  }

  /** Syncs `diary` now, on each reconnect and shortly after each change, until `stop` is called. */
  static start(dependencies: SyncDependencies, diary: DiaryStore): SyncEngine {
    const engine = new SyncEngine(dependencies, diary);
    engine.unsubscribers = [
      dependencies.network.subscribe(() => void engine.flush()),
      diary.values.state.subscribe(() => engine.handleStoreChange()),
    ];
    engine.handleStoreChange();
    void engine.flush();
    return engine;
  }

  stop(): void {
    this.isStopped = true;
    this.client.close();
    this.clearTimer();
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Runs a pass after the current one. It never rejects: a failure shows in `state` and is retried. */
  flush(): Promise<void> {
    this.waitingFlush ??= this.runExclusively(async () => {
      this.waitingFlush = null;
      await this.runPass().catch((error: unknown) => this.handleFailure(error));
    });
    return this.waitingFlush;
  }

  /** Sets the account's backup switch. Rejects when the server has not confirmed it. */
  async setBackupOn(isOn: boolean): Promise<void> {
    try {
      await this.runExclusively(async () => {
        // What only the server holds must reach this phone before the copy is deleted.
        if (!isOn) await this.runPass();
        await this.client.call(setBackupContract, { isOn });
        await leaveGeneration(this.diary, { isBackupOn: isOn });
      });
    } finally {
      // After a lost reply the switch may have changed all the same.
      void this.flush();
    }
  }

  private async runExclusively(operation: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      if (!this.isStopped) await operation();
    } finally {
      this.mutex.release();
    }
  }

  private async runPass(): Promise<void> {
    const { network, clock } = this.dependencies;
    this.clearTimer();
    if (!network.isOnline()) throw new ApiError('needsConnection', 'The device is offline');

    this.state.setState({ isSyncing: true });
    try {
      const pass = new SyncPass(this.diary, this.client);
      await pass.run();
      await this.diary.values.update(syncCheckpointValue, (checkpoint) => ({
        ...checkpoint,
        syncedAt: clock.getNow(),
      }));
      this.failureCount = 0;
      this.state.setState({ failure: null, refusedIds: pass.refusedIds });
    } finally {
      this.state.setState({ isSyncing: false });
    }
    this.scheduleQueuedChanges();
  }

  private handleFailure(error: unknown): void {
    if (this.isStopped) return;
    if (!(error instanceof ApiError)) console.warn('The sync pass failed on the device', error);
    this.state.setState({ failure: classifyFailure(error) });
    if (!this.dependencies.network.isOnline()) return;

    this.failureCount += 1;
    const backoffMs = calculateRetryDelayMs(this.failureCount, this.dependencies.getRandom());
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    this.scheduleFlush(Math.max(backoffMs, retryAfterMs ?? 0));
  }

  private handleStoreChange(): void {
    // A quarantine rewinds the checkpoint, so the next pass downloads the lost partition.
    const unreadableKeyCount = this.diary.values.get(unreadableKeysValue)?.length ?? 0;
    if (unreadableKeyCount > this.unreadableKeyCount) void this.flush();
    this.unreadableKeyCount = unreadableKeyCount;
    this.scheduleQueuedChanges();
  }

  private scheduleQueuedChanges(): void {
    const { isSyncing, refusedIds } = this.state.getState();
    // A running pass sends new changes itself, and a change does not cut a backoff short.
    if (isSyncing || this.cancelTimer !== null) return;
    const queuedIds = this.diary.values.get(syncQueueValue) ?? [];
    if (queuedIds.some((id) => !refusedIds.includes(id))) this.scheduleFlush(CHANGE_FLUSH_DELAY_MS);
  }

  private scheduleFlush(delayMs: number): void {
    this.clearTimer();
    this.cancelTimer = this.dependencies.startTimer(() => void this.flush(), delayMs);
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}

export function classifyFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'needsConnection')) return 'needsConnection';
  if (hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'accountRequired')) return 'needsSignIn';
  return 'failed';
}
