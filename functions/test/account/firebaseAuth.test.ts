import { issueCodeContract, verifyCodeContract } from '@dayring/core/account/accountContracts';
import { listPasskeysContract } from '@dayring/core/account/passkeyContracts';
import { createFakeIdentityProviders } from '@dayring/dev/fakeIdentityProviders';
import { createDevHttpClient } from '@dayring/dev/functions/devHttpClient';
import { DEV_PROJECT_ID, getAuthUrl } from '@dayring/dev/functions/devServer';
import { fetchAuthMails, fetchLatestCode } from '@dayring/dev/functions/inbox';
import { createApi } from '@dayring/mobile/src/services/api/createApi';
import { createFirebaseAuth } from '@dayring/mobile/src/services/auth/firebaseAuth';
import { initializeApp } from 'firebase/app';
import { confirmPasswordReset, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { describe, expect, it, vi } from 'vitest';

import { auth as adminAuth } from '../support/admin';
import { createUniqueEmail, createUser, TEST_PASSWORD } from '../support/users';

/** The app's own `Auth` and `Api` on a fresh installation. */
function createClient() {
  const firebaseAuth = initializeAuth(
    initializeApp({ apiKey: 'test', projectId: DEV_PROJECT_ID }, crypto.randomUUID()),
  );
  connectAuthEmulator(firebaseAuth, getAuthUrl(), { disableWarnings: true });
  const sendAppleRevocation = vi.fn();
  const auth = createFirebaseAuth(firebaseAuth, sendAppleRevocation);
  return {
    firebaseAuth,
    auth,
    sendAppleRevocation,
    api: createApi(createDevHttpClient({ getNow: Date.now }), auth),
  };
}

async function createAnonymousClient() {
  const client = createClient();
  const credentials = await client.auth.getCredentials('user', false);
  return { ...client, anonymousUid: credentials!.uid };
}

describe('the anonymous user', () => {
  it.each(['public', 'account'] as const)('is not created for %s access', async (access) => {
    expect(await createClient().auth.getCredentials(access, false)).toBeNull();
  });

  it('is created once for concurrent calls', async () => {
    const { auth } = createClient();

    const [first, second] = await Promise.all([
      auth.getCredentials('user', false),
      auth.getCredentials('user', false),
    ]);

    expect(first!.uid).toBe(second!.uid);
  });

  it('becomes a new password account', async () => {
    const { auth, anonymousUid } = await createAnonymousClient();
    const email = createUniqueEmail();

    await auth.signUpWithPassword({ email, password: TEST_PASSWORD }, 'en');

    expect(auth.getUser()).toMatchObject({ uid: anonymousUid, isAnonymous: false, email });
  });

  it('can call account functions as soon as it is linked', async () => {
    const { auth, api } = await createAnonymousClient();

    await auth.signUpWithPassword({ email: createUniqueEmail(), password: TEST_PASSWORD }, 'en');

    expect(await api.call(listPasskeysContract, {})).toEqual({ passkeys: [] });
  });

  it('becomes a new code account', async () => {
    const { auth, api, anonymousUid } = await createAnonymousClient();
    const recipient = { channel: 'email', address: createUniqueEmail() } as const;
    await api.call(issueCodeContract, { recipient, locale: 'en' });
    const code = await fetchLatestCode(recipient.address);

    await auth.signInWithCustomToken((await api.call(verifyCodeContract, { recipient, code })).customToken);

    expect(auth.getUser()).toMatchObject({ uid: anonymousUid, isAnonymous: false });
  });
});

describe.each(['apple.com', 'google.com'] as const)('%s', (providerId) => {
  const requestToken = () => createFakeIdentityProviders(crypto.randomUUID()).requestToken(providerId);

  it('links a new identity to the anonymous user', async () => {
    const { auth, anonymousUid } = await createAnonymousClient();

    const user = await auth.signInWithIdentityToken(await requestToken());

    expect(user).toMatchObject({ uid: anonymousUid, isAnonymous: false });
  });

  it('signs an anonymous user in to the account that the identity has', async () => {
    const token = await requestToken();
    const account = await createClient().auth.signInWithIdentityToken(token);
    const { auth } = await createAnonymousClient();

    expect(await auth.signInWithIdentityToken(token)).toEqual(account);
  });
});

describe('the Sign in with Apple grant', () => {
  const requestToken = () => createFakeIdentityProviders(crypto.randomUUID()).requestToken('apple.com');

  async function createAppleClient() {
    const client = await createAnonymousClient();
    const token = await requestToken();
    await client.auth.signInWithIdentityToken(token);
    return { ...client, token };
  }

  it('is the only identity of an account made with Apple', async () => {
    const { auth } = await createAppleClient();

    expect([auth.hasIdentity('apple.com'), auth.hasIdentity('google.com')]).toEqual([true, false]);
  });

  it("is revoked with the user's ID token and Apple's code", async () => {
    const { auth, firebaseAuth, sendAppleRevocation, token } = await createAppleClient();

    await auth.revokeAppleToken(token);

    expect(sendAppleRevocation).toHaveBeenCalledWith({
      idToken: await firebaseAuth.currentUser!.getIdToken(),
      authorizationCode: token.authorizationCode,
    });
  });

  it('is not revoked for another Apple Account', async () => {
    const { auth, sendAppleRevocation } = await createAppleClient();

    await expect(auth.revokeAppleToken(await requestToken())).rejects.toMatchObject({
      code: 'auth/user-mismatch',
    });
    expect(sendAppleRevocation).not.toHaveBeenCalled();
  });
});

describe('passwords', () => {
  it('refuses a wrong password', async () => {
    const { email } = await createUser();

    const signIn = createClient().auth.signInWithPassword({ email, password: 'wrong password' });

    await expect(signIn).rejects.toMatchObject({ reason: 'credentialsWrong' });
  });

  it('refuses an unknown address for the same reason', async () => {
    const signIn = createClient().auth.signInWithPassword({
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
    });

    await expect(signIn).rejects.toMatchObject({ reason: 'credentialsWrong' });
  });

  it('refuses a second account on one address', async () => {
    const { email } = await createUser();

    const signUp = createClient().auth.signUpWithPassword({ email, password: TEST_PASSWORD }, 'en');

    await expect(signUp).rejects.toMatchObject({ reason: 'emailInUse' });
  });

  it('signs in with the password set through the reset mail', async () => {
    const { uid, email } = await createUser();
    const { auth, firebaseAuth } = createClient();
    await auth.sendPasswordReset(email, 'en');
    const mail = (await fetchAuthMails()).find((candidate) => candidate.email === email);

    await confirmPasswordReset(firebaseAuth, mail!.oobCode, 'a new password');

    expect(await auth.signInWithPassword({ email, password: 'a new password' })).toMatchObject({ uid });
  });

  it('accepts a reset request for an unknown address', async () => {
    await expect(createClient().auth.sendPasswordReset(createUniqueEmail(), 'en')).resolves.toBeUndefined();
  });
});

describe('the session', () => {
  it.each([
    ['deleted', (uid: string) => adminAuth.deleteUser(uid)],
    ['disabled', (uid: string) => adminAuth.updateUser(uid, { disabled: true })],
  ])('ends at the next call after the account was %s', async (_state, changeAccount) => {
    const { uid, email } = await createUser();
    const { auth, api } = createClient();
    await auth.signInWithPassword({ email, password: TEST_PASSWORD });
    await changeAccount(uid);

    await expect(api.call(listPasskeysContract, {})).rejects.toMatchObject({ code: 'accountRequired' });

    expect(auth.getUser()).toBeNull();
  });
});
