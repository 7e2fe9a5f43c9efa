import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  removePasskeyContract,
  startPasskeyRegistrationContract,
} from '@dayring/core/account/passkeyContracts';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { createFakePasskeys } from '@dayring/dev/fakePasskeys';
import { describe, expect, it } from 'vitest';

import {
  createRegistrationRequest,
  createSignInRequest,
  registerPasskey,
  signInWithPasskey,
} from './passkeyFlows';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser, createUser, signInWithCustomToken } from '../support/users';

const REJECTED = { refusal: 'passkeyRejected' };

describe('passkey registration', () => {
  it('lists the new passkey without its key', async () => {
    const user = await createUser();
    const { id } = await registerPasskey(user);

    const { passkeys } = await callFunction(user, listPasskeysContract, {});

    expect(passkeys).toEqual([{ id, createdAt: expect.any(Number), lastUsedAt: null }]);
  });

  it('turns an anonymous user into an account with the same uid', async () => {
    const anonymousUser = await createAnonymousUser();

    const { customToken } = await registerPasskey(anonymousUser);

    expect((await signInWithCustomToken(customToken!)).uid).toBe(anonymousUser.uid);
  });

  it('refuses an account whose address is unverified', async () => {
    const call = callFunction(await createUser(), startPasskeyRegistrationContract, {});

    await expect(call).rejects.toMatchObject({ refusal: 'addressUnverified' });
  });

  it('rejects a credential that names another origin', async () => {
    const passkeys = createFakePasskeys('https://other.test');

    await expect(registerPasskey(await createUser(), passkeys)).rejects.toMatchObject(REJECTED);
  });

  it('rejects a challenge that was issued to another user', async () => {
    const request = await createRegistrationRequest(await createUser());

    const call = callFunction(await createUser(), finishPasskeyRegistrationContract, request);

    await expect(call).rejects.toMatchObject(REJECTED);
  });
});

describe('passkey sign-in', () => {
  it('signs in to the account that registered the passkey', async () => {
    const user = await createUser();
    const { passkeys } = await registerPasskey(user);

    expect((await signInWithPasskey(passkeys)).uid).toBe(user.uid);
  });

  it('rejects an assertion that is sent twice', async () => {
    const { passkeys } = await registerPasskey(await createUser());
    const request = await createSignInRequest(passkeys);
    await callFunction(null, finishPasskeySignInContract, request);

    await expect(callFunction(null, finishPasskeySignInContract, request)).rejects.toMatchObject(REJECTED);
  });

  it('rejects a challenge after five minutes', async () => {
    const { passkeys } = await registerPasskey(await createUser());
    const request = await createSignInRequest(passkeys);

    const call = callFunction(null, finishPasskeySignInContract, request, {
      now: Date.now() + 5 * MS_PER_MINUTE,
    });

    await expect(call).rejects.toMatchObject(REJECTED);
  });

  it('rejects a signature of another challenge', async () => {
    const { passkeys } = await registerPasskey(await createUser());
    const request = await createSignInRequest(passkeys);
    request.assertion.response.signature = (await createSignInRequest(passkeys)).assertion.response.signature;

    await expect(callFunction(null, finishPasskeySignInContract, request)).rejects.toMatchObject(REJECTED);
  });

  it('rejects a user handle of another account', async () => {
    const { passkeys } = await registerPasskey(await createUser());
    const request = await createSignInRequest(passkeys);
    request.assertion.response.userHandle = Buffer.from((await createUser()).uid).toString('base64url');

    const call = callFunction(null, finishPasskeySignInContract, request);

    await expect(call).rejects.toMatchObject({ refusal: 'passkeyUnknown' });
  });
});

describe('removePasskey', () => {
  it('stops the passkey from signing in', async () => {
    const user = await createUser();
    const { id, passkeys } = await registerPasskey(user);

    await callFunction(user, removePasskeyContract, { id });

    await expect(signInWithPasskey(passkeys)).rejects.toMatchObject({ refusal: 'passkeyUnknown' });
  });

  it('keeps the only sign-in method of an account', async () => {
    const { id, customToken } = await registerPasskey(await createAnonymousUser());
    const user = await signInWithCustomToken(customToken!);

    const call = callFunction(user, removePasskeyContract, { id });

    await expect(call).rejects.toMatchObject({ refusal: 'lastSignInMethod' });
  });
});
