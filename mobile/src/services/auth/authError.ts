export type AuthErrorReason =
  | 'cancelled'
  | 'credentialsWrong'
  | 'emailInUse'
  | 'emailInvalid'
  | 'passwordWeak'
  | 'accountDisabled'
  | 'methodUnavailable'
  | 'passkeyMissing';

/** A sign-in step that the user, the phone or Firebase Authentication turned down. */
export class AuthError extends Error {
  override readonly name = 'AuthError';
  readonly reason: AuthErrorReason;

  constructor(reason: AuthErrorReason, cause?: unknown) {
    super(`Authentication failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

/** Returns the `code` that Firebase and Expo modules put on their errors. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}

export function hasAuthErrorReason(error: unknown, reason: AuthErrorReason): boolean {
  return error instanceof AuthError && error.reason === reason;
}
