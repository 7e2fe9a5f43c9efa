import { createRefusal } from '@dayring/core/api/apiError';
import { type Contract, defineContract } from '@dayring/core/api/contract';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createCallable } from '../../src/server/createCallable';
import { auth, createIsolatedFirestore } from '../support/admin';
import { createAnonymousUser, createUser, type TestUser } from '../support/users';

const NOON = Date.parse('2030-01-07T12:00:00Z');

const echoContract = defineContract({
  name: 'echo',
  access: 'user',
  request: z.object({ text: z.string() }),
  response: z.object({ text: z.string().optional() }),
});

/** Returns a function that calls a new callable in this process. */
function createCaller(overrides: Partial<Contract> = {}, handleCall = async (request: unknown) => request) {
  const getNow = vi.fn();
  const dependencies = { auth, firestore: createIsolatedFirestore(), clock: { getNow }, logError: vi.fn() };
  const { echo } = createCallable(dependencies, { ...echoContract, ...overrides }, handleCall);

  return async (
    user: TestUser | null,
    { data = { text: 'a' } as unknown, now = NOON, forwardedFor = '' } = {},
  ) => {
    getNow.mockReturnValue(now);
    return (echo as CallableFunction<unknown, unknown>).run({
      data,
      auth: user && { uid: user.uid, rawToken: user.idToken, token: await auth.verifyIdToken(user.idToken) },
      rawRequest: { rawBody: Buffer.from(JSON.stringify({ data })), get: () => forwardedFor },
    } as unknown as CallableRequest);
  };
}

function describeFailure(code: string, status: number, details = {}) {
  return { details: { code, ...details }, httpErrorCode: { status } };
}

describe('access', () => {
  it('answers a public call without a token', async () => {
    expect(await createCaller({ access: 'public' })(null)).toEqual({ text: 'a' });
  });

  it('refuses a call without a token when a user is required', async () => {
    await expect(createCaller()(null)).rejects.toMatchObject(describeFailure('unauthenticated', 401));
  });

  it('counts an anonymous user as a user', async () => {
    expect(await createCaller()(await createAnonymousUser())).toEqual({ text: 'a' });
  });

  it('refuses an anonymous user when an account is required', async () => {
    const call = createCaller({ access: 'account' })(await createAnonymousUser());

    await expect(call).rejects.toMatchObject(describeFailure('accountRequired', 401));
  });

  it('answers a paid call with 403 after the trial', async () => {
    const user = await createUser();
    const callEcho = createCaller({ isPaid: true });
    await callEcho(user);

    const call = callEcho(user, { now: NOON + 4 * MS_PER_DAY });

    await expect(call).rejects.toMatchObject(describeFailure('proRequired', 403));
  });
});

describe('requests', () => {
  it('names the malformed field', async () => {
    const call = createCaller()(await createUser(), { data: { text: 1 } });

    await expect(call).rejects.toMatchObject({
      ...describeFailure('invalidRequest', 400),
      message: expect.stringContaining('data.text'),
    });
  });

  it('refuses a body over maxRequestBytes', async () => {
    const call = createCaller()(await createUser(), { data: { text: 'a'.repeat(4096) } });

    await expect(call).rejects.toMatchObject(describeFailure('requestTooLarge', 400));
  });
});

describe.each([
  { limit: 'maxCallsPerMinute', code: 'rateLimited', retryAfterMs: MS_PER_MINUTE },
  { limit: 'maxCallsPerDay', code: 'quotaExceeded', retryAfterMs: 12 * MS_PER_HOUR },
])('$limit', ({ limit, code, retryAfterMs }) => {
  async function exhaustLimit(overrides: Partial<Contract> = {}, forwardedFor = '') {
    const user = await createUser();
    const callEcho = createCaller({ [limit]: 1, ...overrides });
    await callEcho(user, { forwardedFor });
    return { user, callEcho };
  }

  it('refuses the call over the limit and says when to retry', async () => {
    const { user, callEcho } = await exhaustLimit();

    await expect(callEcho(user)).rejects.toMatchObject(describeFailure(code, 429, { retryAfterMs }));
  });

  it('allows calls again in the next period', async () => {
    const { user, callEcho } = await exhaustLimit();

    expect(await callEcho(user, { now: NOON + retryAfterMs })).toEqual({ text: 'a' });
  });

  it('counts each user separately', async () => {
    const { callEcho } = await exhaustLimit();

    expect(await callEcho(await createUser())).toEqual({ text: 'a' });
  });

  it('counts public calls by the last forwarded address', async () => {
    const { callEcho } = await exhaustLimit({ access: 'public' }, '192.0.2.1');

    const call = callEcho(null, { forwardedFor: '192.0.2.2, 192.0.2.1' });

    await expect(call).rejects.toMatchObject(describeFailure(code, 429));
  });
});

describe('replies', () => {
  it('leaves out undeclared and undefined fields', async () => {
    const callEcho = createCaller({}, async () => ({ text: undefined, weightKg: 70 }));

    expect(await callEcho(await createUser())).toStrictEqual({});
  });

  it('passes a refusal on', async () => {
    const callEcho = createCaller({}, () => Promise.reject(createRefusal('full', 'The list is full')));

    await expect(callEcho(await createUser())).rejects.toMatchObject(
      describeFailure('refused', 400, { refusal: 'full' }),
    );
  });

  it('hides the message of an unexpected error', async () => {
    const callEcho = createCaller({}, () => Promise.reject(new Error('private detail')));

    await expect(callEcho(await createUser())).rejects.toMatchObject({
      ...describeFailure('internal', 500),
      message: 'echo failed',
    });
  });
});
