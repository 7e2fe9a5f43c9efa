import { ApiError } from '@dayring/core/api/apiError';
import { TimeoutError, withTimeout } from 'es-toolkit';

export const CONNECTION_TIMEOUT_MS = 15_000;

/** Fails with `needsConnection` when `sendRequest` takes longer than `CONNECTION_TIMEOUT_MS`. */
export async function withConnectionTimeout<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(sendRequest, CONNECTION_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    throw new ApiError('needsConnection', `No reply arrived within ${CONNECTION_TIMEOUT_MS} ms`);
  }
}
