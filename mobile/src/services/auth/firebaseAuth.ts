import { hasErrorCode } from '@dayring/core/api/apiError';
import { isEqual, Mutex } from 'es-toolkit';
import * as firebase from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import type { AppleTokenRevoker } from './appleTokenRevoker';
import type { Auth, AuthUser } from './auth';
import { getErrorCode, hasAuthErrorReason } from './authError';
import { translateFirebaseError } from './translateFirebaseError';
import { withConnectionTimeout } from '../api/withConnectionTimeout';
import type { IdentityToken } from '../identityProviders/identityProviders';

const EXISTING_ACCOUNT_CODES = ['auth/credential-already-in-use', 'auth/email-already-in-use'];

export function createFirebaseAuth(
  firebaseAuth: firebase.Auth,
  sendAppleRevocation: AppleTokenRevoker,
): Auth {
  const state = createStore<{ user: AuthUser | null | undefined }>(() => ({ user: undefined }));
  const signInMutex = new Mutex();

  function publishUser(): void {
    const user = firebaseAuth.currentUser && describeUser(firebaseAuth.currentUser);
    if (!isEqual(user, state.getState().user)) state.setState({ user });
  }
  // Unlike `onAuthStateChanged`, this also fires when an anonymous user becomes an account.
  firebase.onIdTokenChanged(firebaseAuth, publishUser);

  // One sign-in at a time, or an anonymous one in the background could replace the user's own.
  async function runSignIn(
    signIn: (currentUser: firebase.User | null) => Promise<{ user: firebase.User }>,
  ): Promise<AuthUser> {
    await signInMutex.acquire();
    try {
      const { user } = await sendRequest(async () => {
        await firebaseAuth.authStateReady();
        return signIn(firebaseAuth.currentUser);
      });
      publishUser();
      return describeUser(user);
    } finally {
      signInMutex.release();
    }
  }

  async function signOut(): Promise<void> {
    await firebase.signOut(firebaseAuth);
    publishUser();
  }

  return {
    getUser: () => state.getState().user,
    subscribe: state.subscribe,
    signOut,

    async getCredentials(access, shouldRefresh) {
      await firebaseAuth.authStateReady();
      if (access === 'user' && firebaseAuth.currentUser === null) {
        await runSignIn(async (user) => (user ? { user } : firebase.signInAnonymously(firebaseAuth)));
      }
      const user = firebaseAuth.currentUser;
      if (user === null || (access === 'account' && user.isAnonymous)) return null;

      try {
        return { uid: user.uid, idToken: await sendRequest(() => user.getIdToken(shouldRefresh)) };
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated') && !hasAuthErrorReason(error, 'accountDisabled'))
          throw error;
        if (firebaseAuth.currentUser === user) await signOut();
        return null;
      }
    },

    signInWithPassword: ({ email, password }) =>
      runSignIn(() => firebase.signInWithEmailAndPassword(firebaseAuth, email, password)),

    signUpWithPassword: ({ email, password }, locale) =>
      runSignIn(async (user) => {
        const result = user?.isAnonymous
          ? await firebase.linkWithCredential(user, firebase.EmailAuthProvider.credential(email, password))
          : await firebase.createUserWithEmailAndPassword(firebaseAuth, email, password);
        firebaseAuth.languageCode = locale;
        // The account works unverified, so this mail must neither delay nor fail the sign-up.
        firebase.sendEmailVerification(result.user).catch((error: unknown) => {
          console.warn('Sending the verification mail failed', error);
        });
        return result;
      }),

    signInWithIdentityToken: (token) =>
      runSignIn((user) => {
        const credential = createCredential(token);
        return user?.isAnonymous
          ? linkOrSignIn(firebaseAuth, user, credential)
          : firebase.signInWithCredential(firebaseAuth, credential);
      }),

    signInWithCustomToken: (customToken) =>
      runSignIn(() => firebase.signInWithCustomToken(firebaseAuth, customToken)),

    hasIdentity: (providerId) =>
      firebaseAuth.currentUser?.providerData.some((identity) => identity.providerId === providerId) ?? false,

    revokeAppleToken: (token) =>
      sendRequest(async () => {
        const user = firebaseAuth.currentUser;
        const { authorizationCode } = token;
        if (user === null) throw new Error('revokeAppleToken requires a signed-in user');
        if (authorizationCode === undefined) throw new Error('token has no authorizationCode');
        // This rejects when the phone has another Apple Account, whose grant must stay.
        await firebase.reauthenticateWithCredential(user, createCredential(token));
        await sendAppleRevocation({ idToken: await user.getIdToken(), authorizationCode });
      }),

    async sendPasswordReset(email, locale) {
      firebaseAuth.languageCode = locale;
      try {
        await sendRequest(() => firebase.sendPasswordResetEmail(firebaseAuth, email));
      } catch (error) {
        if (!hasAuthErrorReason(error, 'credentialsWrong')) throw error;
      }
    },
  };
}

function createCredential({ providerId, idToken, rawNonce }: IdentityToken): firebase.OAuthCredential {
  return new firebase.OAuthProvider(providerId).credential({ idToken, rawNonce });
}

async function linkOrSignIn(
  firebaseAuth: firebase.Auth,
  anonymousUser: firebase.User,
  credential: firebase.OAuthCredential,
): Promise<firebase.UserCredential> {
  try {
    return await firebase.linkWithCredential(anonymousUser, credential);
  } catch (error) {
    if (!EXISTING_ACCOUNT_CODES.includes(getErrorCode(error) ?? '')) throw error;
    // Apple's token is single-use, so the error carries a credential that replaces it.
    const replacement = firebase.OAuthProvider.credentialFromError(error as firebase.AuthError);
    return firebase.signInWithCredential(firebaseAuth, replacement ?? credential);
  }
}

async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await withConnectionTimeout(request);
  } catch (error) {
    throw translateFirebaseError(error);
  }
}

function describeUser({ uid, isAnonymous, email, phoneNumber }: firebase.User): AuthUser {
  return { uid, isAnonymous, email, phoneNumber };
}
