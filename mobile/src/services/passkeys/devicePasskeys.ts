import { create, get, isSupported } from 'react-native-passkeys';

import type { Passkeys } from './passkeys';
import { AuthError, getErrorCode } from '../auth/authError';

export const devicePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => requireCredential(create(options)),
  getAssertion: (options) => requireCredential(get(options)),
};

async function requireCredential<Credential>(request: Promise<Credential | null>): Promise<Credential> {
  const credential = await request.catch((error: unknown) => {
    throw translateNativeError(error);
  });
  if (credential === null) throw new AuthError('cancelled');
  return credential;
}

// The library names the cause in the error's code on iOS, and in its message on Android.
function translateNativeError(error: unknown): unknown {
  const description = `${getErrorCode(error)} ${String(error)}`;
  if (/user_?cancelled/i.test(description)) return new AuthError('cancelled', error);
  if (description.includes('NoCredentials')) return new AuthError('passkeyMissing', error);
  return error;
}
