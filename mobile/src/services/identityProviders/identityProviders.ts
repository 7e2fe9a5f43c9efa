export type IdentityProviderId = 'apple.com' | 'google.com';

export interface IdentityToken {
  providerId: IdentityProviderId;
  idToken: string;
  /** The value whose SHA-256 is the token's `nonce` claim. */
  rawNonce?: string;
  /** From Apple only. It is valid once, for five minutes, and can revoke the grant. */
  authorizationCode?: string;
}

/** The system sheets of Sign in with Apple and Google Sign-In. */
export interface IdentityProviders {
  availableIds: readonly IdentityProviderId[];
  /** Rejects with a `cancelled` `AuthError` when the user closes the sheet. */
  requestToken(providerId: IdentityProviderId): Promise<IdentityToken>;
}
