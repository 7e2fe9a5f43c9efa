import type { ApiError, ApiErrorCode, ApiErrorDetails } from '@dayring/core/api/apiError';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const STATUS_BY_CODE: Record<ApiErrorCode, FunctionsErrorCode> = {
  needsConnection: 'unavailable',
  unauthenticated: 'unauthenticated',
  accountRequired: 'unauthenticated',
  proRequired: 'permission-denied',
  invalidRequest: 'invalid-argument',
  requestTooLarge: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  quotaExceeded: 'resource-exhausted',
  refused: 'failed-precondition',
  internal: 'internal',
};

export function createHttpsError({ code, message, refusal, retryAfterMs }: ApiError): HttpsError {
  const details: ApiErrorDetails = { code, refusal, retryAfterMs };
  return new HttpsError(STATUS_BY_CODE[code], message, details);
}
