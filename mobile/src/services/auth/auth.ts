import type { Locale } from '@dayring/core/language/locale';

import type { CredentialSource } from '../api/createApi';
import type { IdentityProviderId, IdentityToken } from '../identityProviders/identityProviders';

export interface AuthUser {
  uid: string;
  isAnonymous: boolean;
  email: string | null;
  phoneNumber: string | null;
}

export interface PasswordCredentials {
  email: string;
  password: string;
}

/**
 * The Firebase session. A method rejects with an `AuthError` when it is turned down, and with a
 * `needsConnection` or `rateLimited` `ApiError` when it can be retried.
 */
export interface Auth extends CredentialSource {
  /** Returns undefined until the stored session has been restored. */
  getUser(): AuthUser | null | undefined;
  /** Calls `listener` when the user changes. */
  subscribe(listener: () => void): () => void;
  signInWithPassword(credentials: PasswordCredentials): Promise<AuthUser>;
  /** An anonymous user becomes the new account. `locale` is the language of the verification mail. */
  signUpWithPassword(credentials: PasswordCredentials, locale: Locale): Promise<AuthUser>;
  /** An anonymous user becomes the account, unless the identity already has one. */
  signInWithIdentityToken(token: IdentityToken): Promise<AuthUser>;
  signInWithCustomToken(customToken: string): Promise<AuthUser>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string, locale: Locale): Promise<void>;
  /** Whether the signed-in user has linked an identity of `providerId`. */
  hasIdentity(providerId: IdentityProviderId): boolean;
  /** Ends the Sign in with Apple grant. Rejects unless `token` is new and belongs to the signed-in user. */
  revokeAppleToken(token: IdentityToken): Promise<void>;
  signOut(): Promise<void>;
}
