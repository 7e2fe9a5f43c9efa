import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { IdentityProviderId, IdentityProviders, IdentityToken } from './identityProviders';
import { AuthError, getErrorCode } from '../auth/authError';

interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

/** Offers Apple on iOS, and Google when the platform's client ids are set. */
export function createDeviceIdentityProviders(googleClientIds: GoogleClientIds): IdentityProviders {
  const availableIds: IdentityProviderId[] = Platform.OS === 'ios' ? ['apple.com'] : [];
  if (googleClientIds.webClientId && (Platform.OS !== 'ios' || googleClientIds.iosClientId)) {
    GoogleSignin.configure(googleClientIds);
    availableIds.push('google.com');
  }
  return {
    availableIds,
    requestToken: (providerId) => (providerId === 'apple.com' ? requestAppleToken() : requestGoogleToken()),
  };
}

async function requestAppleToken(): Promise<IdentityToken> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (identityToken === null) throw new Error('The Apple credential has no identityToken');
    return {
      providerId: 'apple.com',
      idToken: identityToken,
      rawNonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    throw getErrorCode(error) === 'ERR_REQUEST_CANCELED' ? new AuthError('cancelled', error) : error;
  }
}

async function requestGoogleToken(): Promise<IdentityToken> {
  try {
    await GoogleSignin.hasPlayServices();
    // Otherwise Android reuses the last account without showing the chooser.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') throw new AuthError('cancelled');
    if (response.data.idToken === null) throw new Error('Google returned no idToken for webClientId');
    return { providerId: 'google.com', idToken: response.data.idToken };
  } catch (error) {
    const lacksPlayServices = getErrorCode(error) === statusCodes.PLAY_SERVICES_NOT_AVAILABLE;
    throw lacksPlayServices ? new AuthError('methodUnavailable', error) : error;
  }
}
