import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@dayring/core/account/passkeyContracts';

/** The phone's WebAuthn authenticator. Both requests reject with an `AuthError` when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion>;
}
