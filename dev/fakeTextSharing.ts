import type { TextSharing } from '@dayring/mobile/src/services/textSharing/textSharing';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeTextSharing extends TextSharing {
  state: StoreApi<{ lastMessage: string | null }>;
}

/** A share sheet that keeps the last message, for the dev panel and for tests. */
export function createFakeTextSharing(): FakeTextSharing {
  const state = createStore<{ lastMessage: string | null }>(() => ({ lastMessage: null }));
  return { state, shareText: async (lastMessage) => state.setState({ lastMessage }) };
}
