import type { AuthenticationResult, PrivacyLock } from '@dayring/mobile/src/services/privacyLock/privacyLock';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakePrivacyLockState {
  result: AuthenticationResult;
  isHiddenInAppSwitcher: boolean;
}

export interface FakePrivacyLock extends PrivacyLock {
  state: StoreApi<FakePrivacyLockState>;
  /** Sets how every later biometric check ends. */
  setResult(result: AuthenticationResult): void;
}

export function createFakePrivacyLock(): FakePrivacyLock {
  const state = createStore<FakePrivacyLockState>(() => ({ result: 'passed', isHiddenInAppSwitcher: false }));
  return {
    state,
    setResult: (result) => state.setState({ result }),
    authenticate: async () => state.getState().result,
    setHiddenInAppSwitcher: async (isHiddenInAppSwitcher) => state.setState({ isHiddenInAppSwitcher }),
  };
}
