import { ApiError } from '@dayring/core/api/apiError';
import type { Access, Contract, RequestOf } from '@dayring/core/api/contract';
import type { Firestore } from 'firebase-admin/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

import { authenticateCaller } from './caller';
import { consumeDailyQuota } from './dailyQuota';
import type { ServerDependencies } from './dependencies';
import { createHttpsError } from './httpsError';
import { createRateLimiter } from './rateLimiter';
import { hasProAccess } from '../billing/entitlements';

export interface CallContext<RequiredAccess extends Access = 'user'> {
  uid: RequiredAccess extends 'public' ? string | null : string;
  isAnonymous: boolean;
  /** The time of the request in epoch milliseconds. */
  now: number;
  firestore: Firestore;
}

type CallHandler<C extends Contract> = (
  request: RequestOf<C>,
  context: CallContext<C['access']>,
) => Promise<z.input<C['response']>>;

/**
 * Returns `{ [contract.name]: callable }`. `handleCall` runs only for a request that meets every
 * condition of `contract`, and fields that `contract.response` does not declare never leave the server.
 */
export function createCallable<C extends Contract>(
  { auth, firestore, clock, logError }: Pick<ServerDependencies, 'auth' | 'firestore' | 'clock' | 'logError'>,
  contract: C,
  handleCall: CallHandler<C>,
  options: CallableOptions = {},
): Record<string, HttpsFunction> {
  const rateLimiter = createRateLimiter(contract.maxCallsPerMinute);

  async function answerCall(call: CallableRequest): Promise<unknown> {
    const now = clock.getNow();
    checkRequestSize(contract, call.rawRequest.rawBody.length);
    const caller = await authenticateCaller(auth, call, contract.access);
    const { uid, isAnonymous } = caller;
    // Anyone can create users, so a public callable counts calls by IP address.
    const countedCaller = contract.access === 'public' ? { ...caller, uid: null } : caller;
    rateLimiter.countCall(countedCaller.uid ?? countedCaller.ipAddress, now);
    const request = parseRequest(contract, call.data);
    if (contract.isPaid && (uid === null || !(await hasProAccess(firestore, uid, now)))) {
      throw new ApiError('proRequired', `${contract.name} requires a trial or a subscription`);
    }
    await consumeDailyQuota(firestore, contract, countedCaller, now);

    const context = { uid, isAnonymous, now, firestore } as CallContext<C['access']>;
    const response = contract.response.parse(await handleCall(request, context));
    // The callable protocol would send an undefined optional field as null, which its schema rejects.
    return JSON.parse(JSON.stringify(response));
  }

  return {
    [contract.name]: onCall(options, async (call) => {
      try {
        return await answerCall(call);
      } catch (error) {
        if (error instanceof ApiError) throw createHttpsError(error);
        logError(`${contract.name} failed`, error);
        throw createHttpsError(new ApiError('internal', `${contract.name} failed`));
      }
    }),
  };
}

function checkRequestSize({ name, maxRequestBytes }: Contract, byteCount: number): void {
  if (byteCount > maxRequestBytes) {
    throw new ApiError(
      'requestTooLarge',
      `A ${name} request must be at most ${maxRequestBytes} bytes, received ${byteCount}`,
    );
  }
}

function parseRequest<C extends Contract>(contract: C, data: unknown): RequestOf<C> {
  const result = contract.request.safeParse(data);
  if (result.success) return result.data as RequestOf<C>;
  const reasons = result.error.issues
    .slice(0, 3)
    .map((issue) => `${['data', ...issue.path].join('.')}: ${issue.message}`);
  throw new ApiError('invalidRequest', reasons.join('; '));
}
