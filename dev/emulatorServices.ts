import { ApiError } from '@dayring/core/api/apiError';
import { createApi } from '@dayring/mobile/src/services/api/createApi';
import { createFirebaseAuth } from '@dayring/mobile/src/services/auth/firebaseAuth';
import type { ServerServices } from '@dayring/mobile/src/services/serverServices';
import type { Services } from '@dayring/mobile/src/services/services';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';

import { createDevHttpClient } from './functions/devHttpClient';
import { DEV_PROJECT_ID, getAuthUrl } from './functions/devServer';

interface EmulatorOptions extends Pick<Services, 'clock' | 'network'> {
  persistence: Persistence;
  host?: string;
}

/** The app's real Firebase client, pointed at the emulators. It follows the dev clock and the Offline switch. */
export function createEmulatorServices({
  clock,
  network,
  persistence,
  host,
}: EmulatorOptions): ServerServices {
  const firebaseAuth = initializeAuth(initializeApp({ apiKey: 'emulator', projectId: DEV_PROJECT_ID }), {
    persistence,
  });
  connectAuthEmulator(firebaseAuth, getAuthUrl(host), { disableWarnings: true });
  // The Auth emulator has no grant to revoke.
  const auth = createFirebaseAuth(firebaseAuth, async () => undefined);
  const api = createApi(createDevHttpClient(clock, host), auth);

  function requireNetwork<Arguments extends unknown[], Result>(
    sendRequest: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => {
      if (!network.isOnline()) throw new ApiError('needsConnection', 'The dev network is offline');
      return sendRequest(...args);
    };
  }

  return {
    api: { call: requireNetwork(api.call) },
    auth: {
      ...auth,
      signInWithPassword: requireNetwork(auth.signInWithPassword),
      signUpWithPassword: requireNetwork(auth.signUpWithPassword),
      signInWithIdentityToken: requireNetwork(auth.signInWithIdentityToken),
      revokeAppleToken: requireNetwork(auth.revokeAppleToken),
      sendPasswordReset: requireNetwork(auth.sendPasswordReset),
    },
  };
}
