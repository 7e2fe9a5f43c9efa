import { ApiError, apiErrorDetailsSchema, hasErrorCode } from '@dayring/core/api/apiError';
import type { Access, Contract, ResponseOf } from '@dayring/core/api/contract';
import { type AxiosInstance, isAxiosError } from 'axios';
import { z } from 'zod';

import type { Api, CallOptions } from './api';
import { CONNECTION_TIMEOUT_MS, withConnectionTimeout } from './withConnectionTimeout';

export interface Credentials {
  uid: string;
  idToken: string;
}

export interface CredentialSource {
  /** Returns null when the user lacks `access`. `shouldRefresh` bypasses the cached ID token. */
  getCredentials(access: Access, shouldRefresh: boolean): Promise<Credentials | null>;
}

const resultReplySchema = z.object({ result: z.unknown() });
const errorReplySchema = z.object({
  error: z.object({ message: z.string(), details: apiErrorDetailsSchema }),
});

/** Speaks Firebase's callable protocol. The `baseURL` of `httpClient` is the functions' address. */
export function createApi(httpClient: AxiosInstance, credentialSource: CredentialSource): Api {
  async function sendRequest<C extends Contract>(
    contract: C,
    request: unknown,
    { expectedUid, signal, shouldRefresh }: CallOptions & { shouldRefresh: boolean },
  ): Promise<ResponseOf<C>> {
    const credentials = await credentialSource.getCredentials(contract.access, shouldRefresh);
    if (expectedUid !== undefined && credentials?.uid !== expectedUid) {
      throw new ApiError('unauthenticated', `expectedUid ${expectedUid} is not signed in`);
    }
    if (contract.access === 'account' && credentials === null) {
      throw new ApiError('accountRequired', `${contract.name} requires a signed-in account`);
    }

    const headers = credentials === null ? {} : { Authorization: `Bearer ${credentials.idToken}` };
    const response = await httpClient.post(
      contract.name,
      { data: request },
      { headers, signal, timeout: CONNECTION_TIMEOUT_MS },
    );
    const reply = resultReplySchema.safeParse(response.data);
    // A captive Wi-Fi portal answers any request with its own page.
    if (!reply.success) throw new ApiError('needsConnection', 'The reply did not come from a callable');
    return contract.response.parse(reply.data.result) as ResponseOf<C>;
  }

  return {
    call(contract, request, options = {}) {
      const sendOnce = (shouldRefresh: boolean): Promise<ResponseOf<typeof contract>> =>
        sendRequest(contract, request, { ...options, shouldRefresh }).catch((error: unknown) => {
          throw createApiError(contract, error);
        });

      return withConnectionTimeout(async () => {
        try {
          return await sendOnce(false);
        } catch (error) {
          // The cached token can have expired while a wrong device clock still shows it as valid.
          if (hasErrorCode(error, 'unauthenticated')) return sendOnce(true);
          throw error;
        }
      });
    },
  };
}

// Statuses that Google's front end or a proxy sends when no function instance answered.
const UNREACHABLE_STATUSES = [408, 429, 502, 503, 504];

function createApiError({ name }: Contract, cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  if (!isAxiosError(cause)) return new ApiError('internal', `${name} failed: ${String(cause)}`, { cause });
  if (cause.response === undefined) return new ApiError('needsConnection', cause.message, { cause });

  const { data, status } = cause.response;
  const reply = errorReplySchema.safeParse(data);
  if (reply.success) {
    const { code, ...options } = reply.data.error.details;
    return new ApiError(code, reply.data.error.message, options);
  }
  const message = `${name} answered with HTTP status ${status}`;
  if (status === 401) return new ApiError('unauthenticated', message);
  if (status === 413) return new ApiError('requestTooLarge', message);
  return new ApiError(UNREACHABLE_STATUSES.includes(status) ? 'needsConnection' : 'internal', message);
}
