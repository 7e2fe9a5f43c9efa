import { ApiError, type ApiErrorCode } from '@dayring/core/api/apiError';

import { AuthError, type AuthErrorReason, getErrorCode } from './authError';

const API_ERROR_CODES: Record<string, ApiErrorCode> = {
  'auth/network-request-failed': 'needsConnection',
  'auth/timeout': 'needsConnection',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
};

const AUTH_ERROR_REASONS: Record<string, AuthErrorReason> = {
  'auth/invalid-credential': 'credentialsWrong',
  'auth/wrong-password': 'credentialsWrong',
  'auth/user-not-found': 'credentialsWrong',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/user-disabled': 'accountDisabled',
  'auth/operation-not-allowed': 'methodUnavailable',
};

/** Returns the app's own error for a known Firebase Authentication error, and any other unchanged. */
export function translateFirebaseError(error: unknown): unknown {
  const code = getErrorCode(error) ?? '';
  if (API_ERROR_CODES[code]) return new ApiError(API_ERROR_CODES[code], code, { cause: error });
  if (AUTH_ERROR_REASONS[code]) return new AuthError(AUTH_ERROR_REASONS[code], error);
  return error;
}
