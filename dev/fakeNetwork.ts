import type { Network } from '@dayring/mobile/src/services/network/network';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeNetwork extends Network {
  state: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createStore(() => ({ isOnline: true }));
  return {
    state,
    isOnline: () => state.getState().isOnline,
    setOnline: (isOnline) => state.setState({ isOnline }),
    subscribe: state.subscribe,
  };
}
