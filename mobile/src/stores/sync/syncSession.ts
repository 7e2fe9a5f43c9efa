import type { StoreApi } from 'zustand/vanilla';

import { type SyncDependencies, SyncEngine } from './syncEngine';
import { type DiarySession, GUEST_OWNER_ID } from '../diary/diarySession';

export type SyncEngineStore = StoreApi<{ engine: SyncEngine | null }>;

/**
 * Keeps an engine in `engineStore` for whichever account's diary is open, until the returned
 * function is called. An engine stops as soon as its diary is closed, before that can be erased.
 */
export function startSyncSession(
  dependencies: SyncDependencies,
  session: DiarySession,
  engineStore: SyncEngineStore,
): () => void {
  function replaceEngine(): void {
    const { diary } = session.state.getState();
    engineStore.getState().engine?.stop();
    engineStore.setState({
      engine: diary.ownerId === GUEST_OWNER_ID ? null : SyncEngine.start(dependencies, diary),
    });
  }

  replaceEngine();
  const unsubscribe = session.state.subscribe(replaceEngine);
  return () => {
    unsubscribe();
    engineStore.getState().engine?.stop();
  };
}
