import { ApiError } from '@dayring/core/api/apiError';
import type { Access } from '@dayring/core/api/contract';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

export interface Caller {
  uid: string | null;
  isAnonymous: boolean;
  ipAddress: string;
}

const ENDED_SESSION_CODES = [
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Identifies the caller, and throws an `ApiError` unless the caller has `access`. */
export async function authenticateCaller(
  auth: Auth,
  request: CallableRequest,
  access: Access,
): Promise<Caller> {
  const user = request.auth && (await isSessionActive(auth, request.auth.rawToken)) ? request.auth : null;
  const isAnonymous = user?.token.firebase.sign_in_provider === 'anonymous';

  if (access !== 'public' && user === null) {
    throw new ApiError(
      'unauthenticated',
      'The Authorization header must hold the ID token of an active user',
    );
  }
  if (access === 'account' && isAnonymous) {
    throw new ApiError('accountRequired', 'The caller must not be an anonymous user');
  }
  return { uid: user?.uid ?? null, isAnonymous, ipAddress: getIpAddress(request) };
}

// An ID token outlives its user by up to an hour. Without this check, a second device could write
// a deleted account's data back.
async function isSessionActive(auth: Auth, idToken: string): Promise<boolean> {
  try {
    await auth.verifyIdToken(idToken, true);
    return true;
  } catch (error) {
    if (error instanceof FirebaseAuthError && ENDED_SESSION_CODES.includes(error.code)) return false;
    throw error;
  }
}

// Google's front end appends the address that it saw. Earlier entries come from the client.
function getIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}
