import { createContext, type ReactNode, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useDiarySession } from './DiaryContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { useAppStateChange } from '../hooks/app/useAppStateChange';
import type { SyncEngine } from '../stores/sync/syncEngine';
import { startSyncSession, type SyncEngineStore } from '../stores/sync/syncSession';

const SyncContext = createContext<SyncEngineStore | null>(null);
SyncContext.displayName = 'SyncContext';

/** Returns the engine of the open diary, or null while nobody is signed in. */
export function useSyncEngine(): SyncEngine | null {
  return useStore(useRequiredContext(SyncContext), ({ engine }) => engine);
}

export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { api, clock, network } = useServices();
  const session = useDiarySession();
  const [engineStore] = useState((): SyncEngineStore => createStore(() => ({ engine: null })));

  useEffect(
    () => startSyncSession({ api, clock, network, startTimer, getRandom: Math.random }, session, engineStore),
    [api, clock, network, session, engineStore],
  );

  // Timers pause in the background, so a change made just before leaving is sent on the way out.
  useAppStateChange((status) => {
    if (status === 'active' || status === 'background') void engineStore.getState().engine?.flush();
  });

  return <SyncContext value={engineStore}>{children}</SyncContext>;
}

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
