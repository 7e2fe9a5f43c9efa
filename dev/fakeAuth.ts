import type { Auth, AuthUser } from '@dayring/mobile/src/services/auth/auth';
import { AuthError } from '@dayring/mobile/src/services/auth/authError';
import { createStore } from 'zustand/vanilla';

import { TEST_EMAILS, TEST_PASSWORD } from './testLogins';

export interface FakeAuth extends Auth {
  setUser(user: AuthUser | null): void;
}

export const FAKE_USER: AuthUser = {
  uid: 'test-user',
  isAnonymous: false,
  email: TEST_EMAILS[0],
  phoneNumber: null,
};

/** A session for component tests, in which every sign-in leads to `FAKE_USER`. */
export function createFakeAuth(): FakeAuth {
  const state = createStore<{ user: AuthUser | null }>(() => ({ user: null }));
  const setUser = (user: AuthUser | null): void => state.setState({ user });

  async function signIn(): Promise<AuthUser> {
    setUser(FAKE_USER);
    return FAKE_USER;
  }

  return {
    setUser,
    getUser: () => state.getState().user,
    subscribe: state.subscribe,
    getCredentials: async () => null,
    signInWithPassword: ({ password }) =>
      password === TEST_PASSWORD ? signIn() : Promise.reject(new AuthError('credentialsWrong')),
    signUpWithPassword: signIn,
    signInWithIdentityToken: signIn,
    signInWithCustomToken: signIn,
    sendPasswordReset: async () => undefined,
    hasIdentity: () => false,
    revokeAppleToken: async () => undefined,
    signOut: async () => setUser(null),
  };
}
