import { z } from 'zod';

import type { Contract, RefusalOf } from './contract';

const apiErrorCodeSchema = z.enum([
  // Offline, unreachable or slower than the timeout. The same request can be retried.
  'needsConnection',
  // The token is missing, expired or revoked, or its user was deleted.
  'unauthenticated',
  // The caller is signed out or anonymous, and the contract needs an account.
  'accountRequired',
  'proRequired',
  'invalidRequest',
  'requestTooLarge',
  'rateLimited',
  'quotaExceeded',
  // One of the contract's own `refusals`, which `ApiError.refusal` names.
  'refused',
  'internal',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The `details` of a callable's error reply. */
export const apiErrorDetailsSchema = z.object({
  code: apiErrorCodeSchema,
  refusal: z.string().nullable(),
  retryAfterMs: z.number().nullable(),
});
export type ApiErrorDetails = z.infer<typeof apiErrorDetailsSchema>;

type ApiErrorOptions = Partial<Omit<ApiErrorDetails, 'code'>> & ErrorOptions;

/** A failed call. The server throws it, and the client rebuilds it from the reply. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly refusal: string | null;
  readonly retryAfterMs: number | null;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.refusal = options.refusal ?? null;
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

export function createRefusal(refusal: string, message: string): ApiError {
  return new ApiError('refused', message, { refusal });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the refusal of `contract` that `error` carries, or null for any other failure. */
export function getRefusal<C extends Contract>(contract: C, error: unknown): RefusalOf<C> | null {
  if (!(error instanceof ApiError)) return null;
  return contract.refusals.find((refusal) => refusal === error.refusal) ?? null;
}
