import { randomInt } from 'node:crypto';

import { issueCodeContract, verifyCodeContract } from '@dayring/core/account/accountContracts';
import type { Recipient } from '@dayring/core/account/credentials';
import { listPasskeysContract } from '@dayring/core/account/passkeyContracts';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { fetchInboxMessages, fetchLatestCode } from '@dayring/dev/functions/inbox';
import { countBy, delay, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createAccountContext } from './accountContext';
import { registerPasskey, signInWithPasskey } from './passkeyFlows';
import { issueCode } from '../../src/account/issueCode';
import { consumeCode, createCode, getCodeDocument } from '../../src/account/signInCodes';
import { auth, firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import {
  createAnonymousUser,
  createUniqueEmail,
  createUser,
  signInWithCustomToken,
  signInWithPassword,
  TEST_PASSWORD,
  type TestUser,
} from '../support/users';

async function requestCode(address = createUniqueEmail(), now = Date.now()) {
  const recipient: Recipient = { channel: 'email', address };
  await callFunction(null, issueCodeContract, { recipient, locale: 'en' }, { now });
  return { recipient, code: await fetchLatestCode(address.trim().toLowerCase()) };
}

async function signInWithCode(address: string, caller: TestUser | null = null) {
  const { customToken } = await callFunction(caller, verifyCodeContract, await requestCode(address));
  return signInWithCustomToken(customToken);
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

function getOutcome(attempt: Promise<unknown>) {
  return attempt.then(
    () => 'accepted',
    (error) => String(error.refusal ?? error),
  );
}

describe('issueCode', () => {
  it('stores neither the code nor the address', async () => {
    const { recipient } = await requestCode();

    const snapshot = await getCodeDocument(firestore, recipient.address).get();

    expect(snapshot.id).toMatch(/^[\da-f]{64}$/);
    expect(snapshot.data()).toEqual({
      codeHash: expect.objectContaining({ length: 32 }),
      attemptCount: 0,
      expiresAt: expect.any(Number),
      issueTimes: [expect.any(Number)],
      deleteAt: expect.anything(),
    });
  });

  it('answers alike whether or not the address has an account', async () => {
    const addresses = [(await createUser()).email, createUniqueEmail()];

    const responses = await Promise.all(
      addresses.map((address) =>
        callFunction(null, issueCodeContract, { recipient: { channel: 'email', address }, locale: 'en' }),
      ),
    );

    expect(responses).toEqual([{}, {}]);
  });

  it('writes the message in the requested language', async () => {
    const address = createUniqueEmail();

    await callFunction(null, issueCodeContract, { recipient: { channel: 'email', address }, locale: 'ru' });

    const message = (await fetchInboxMessages()).find(({ recipient }) => recipient === address);
    expect(message?.subject).toMatch(/^Ваш код для Dayring: \d{6}$/);
  });

  it('refuses a second code within 30 seconds', async () => {
    const now = Date.now();
    const { recipient } = await requestCode(createUniqueEmail(), now);

    await expect(requestCode(recipient.address, now + 10_000)).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterMs: 20_000,
    });
  });

  it('refuses a phone number when no SMS gateway is set', async () => {
    const recipient: Recipient = { channel: 'phone', address: '+12025550100' };

    const call = issueCode({ recipient, locale: 'en' }, createAccountContext());

    await expect(call).rejects.toMatchObject({ refusal: 'methodUnavailable' });
  });
});

describe('verifyCode', () => {
  it('creates an account with a verified address', async () => {
    const email = createUniqueEmail();

    const { uid } = await signInWithCode(email);

    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it('finds the account whatever the case and spacing of the address', async () => {
    const user = await createUser();

    const { uid } = await signInWithCode(` ${user.email.toUpperCase()} `);

    expect(uid).toBe(user.uid);
  });

  it('signs in with a code that went through the SMS gateway', async () => {
    const digits = `7900${randomInt(1_000_000, 10_000_000)}`;
    const recipient: Recipient = { channel: 'phone', address: `+${digits}` };
    await callFunction(null, issueCodeContract, { recipient, locale: 'en' });
    const code = await fetchLatestCode(`${digits}@sms.dayring.test`);

    const { customToken } = await callFunction(null, verifyCodeContract, { recipient, code });

    const { uid } = await signInWithCustomToken(customToken);
    expect((await auth.getUser(uid)).phoneNumber).toBe(recipient.address);
  });

  it('gives a new account the uid of the anonymous caller', async () => {
    const anonymousUser = await createAnonymousUser();

    const { uid } = await signInWithCode(createUniqueEmail(), anonymousUser);

    expect(uid).toBe(anonymousUser.uid);
  });

  it('leaves the address of a signed-in caller unchanged', async () => {
    const user = await createUser();

    await signInWithCode(createUniqueEmail(), user);

    expect((await auth.getUser(user.uid)).email).toBe(user.email);
  });

  it.each([
    [10 * MS_PER_MINUTE - 1, 'accepted'],
    [10 * MS_PER_MINUTE, 'codeExpired'],
  ])('after %i ms the outcome is %s', async (elapsedMs, expectedOutcome) => {
    const now = Date.now();
    const request = await requestCode(createUniqueEmail(), now);

    const outcome = await getOutcome(
      callFunction(null, verifyCodeContract, request, { now: now + elapsedMs }),
    );

    expect(outcome).toBe(expectedOutcome);
  });

  it.each([
    [4, 'accepted'],
    [5, 'codeAttemptsExceeded'],
  ])('after %i wrong attempts the outcome of the right code is %s', async (attemptCount, expectedOutcome) => {
    const { recipient, code } = await requestCode();
    for (let index = 0; index < attemptCount; index += 1) {
      await getOutcome(callFunction(null, verifyCodeContract, { recipient, code: getWrongCode(code) }));
    }

    const outcome = await getOutcome(callFunction(null, verifyCodeContract, { recipient, code }));

    expect(outcome).toBe(expectedOutcome);
  });
});

describe.concurrent('concurrent attempts', () => {
  it('accepts a code only once', async () => {
    const request = await requestCode();

    const outcomes = await Promise.all(
      range(2).map(() => getOutcome(callFunction(null, verifyCodeContract, request))),
    );

    expect(outcomes.toSorted()).toEqual(['accepted', 'codeExpired']);
  });

  it('checks only five of eight guesses', async () => {
    const context = createAccountContext();
    const address = createUniqueEmail();
    const wrongCode = getWrongCode(await createCode(address, context));

    const outcomes = await Promise.all(
      range(8).map(() => getOutcome(consumeCode(address, wrongCode, context))),
    );

    expect(countBy(outcomes, String)).toEqual({ codeWrong: 4, codeAttemptsExceeded: 4 });
    expect((await getCodeDocument(firestore, address).get()).get('attemptCount')).toBe(5);
  });
});

describe('proving an unverified address', () => {
  it('revokes its password', async () => {
    const { email } = await createUser();

    await signInWithCode(email);

    await expect(signInWithPassword(email, TEST_PASSWORD)).rejects.toMatchObject({ status: 400 });
  });

  it('revokes its sessions', async () => {
    const user = await createUser();
    // Firebase compares the times of sign-in and revocation in whole seconds.
    await delay(1000);

    await signInWithCode(user.email);

    await expect(callFunction(user, listPasskeysContract, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('revokes its passkeys', async () => {
    const user = await createUser();
    const { passkeys } = await registerPasskey(user);
    await auth.updateUser(user.uid, { emailVerified: false });

    await signInWithCode(user.email);

    await expect(signInWithPasskey(passkeys)).rejects.toMatchObject({ refusal: 'passkeyUnknown' });
  });

  it('unlinks its Google identity', async () => {
    const { uid, email } = await createUser();
    await auth.updateUser(uid, { providerToLink: { providerId: 'google.com', uid } });

    await signInWithCode(email);

    const { providerData } = await auth.getUser(uid);
    expect(providerData.map(({ providerId }) => providerId)).toEqual(['password']);
  });

  it('keeps the password of an address that was verified before', async () => {
    const { uid, email } = await createUser();
    await auth.updateUser(uid, { emailVerified: true });

    await signInWithCode(email);

    expect((await signInWithPassword(email, TEST_PASSWORD)).uid).toBe(uid);
  });
});
