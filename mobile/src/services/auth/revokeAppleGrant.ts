import { hasErrorCode } from '@dayring/core/api/apiError';

import { hasAuthErrorReason } from './authError';
import type { Services } from '../services';

/** `remains`: only the user can remove the grant, in the settings of their Apple Account. */
export type AppleGrantOutcome = 'none' | 'revoked' | 'remains';

/**
 * Ends the user's Sign in with Apple grant, which App Review requires of an account deletion. It rejects
 * only when the user cancels Apple's sheet or is offline, since no other failure may block the deletion.
 */
export async function revokeAppleGrant({
  auth,
  identityProviders,
}: Pick<Services, 'auth' | 'identityProviders'>): Promise<AppleGrantOutcome> {
  if (!auth.hasIdentity('apple.com')) return 'none';
  if (!identityProviders.availableIds.includes('apple.com')) return 'remains';

  try {
    await auth.revokeAppleToken(await identityProviders.requestToken('apple.com'));
    return 'revoked';
  } catch (error) {
    if (hasAuthErrorReason(error, 'cancelled') || hasErrorCode(error, 'needsConnection')) throw error;
    console.warn('Revoking the Sign in with Apple grant failed', String(error));
    return 'remains';
  }
}
