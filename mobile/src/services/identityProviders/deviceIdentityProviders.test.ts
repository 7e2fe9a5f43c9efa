import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createDeviceIdentityProviders } from './deviceIdentityProviders';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
  statusCodes: { PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE' },
}));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const providers = createDeviceIdentityProviders({ webClientId: 'web', iosClientId: 'ios' });

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

describe('Apple', () => {
  it('is offered only on iOS', () => {
    expect(providers.availableIds.includes('apple.com')).toBe(Platform.OS === 'ios');
  });

  it('gets the hashed nonce while Firebase gets the raw one', async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'token' } as AppleAuthenticationCredential);

    const token = await providers.requestToken('apple.com');

    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'SHA-256(raw-nonce)' });
    expect(token).toEqual({ providerId: 'apple.com', idToken: 'token', rawNonce: 'raw-nonce' });
  });

  it('returns the authorization code', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code' };
    jest.mocked(signInAsync).mockResolvedValue(credential as AppleAuthenticationCredential);

    expect(await providers.requestToken('apple.com')).toMatchObject({ authorizationCode: 'code' });
  });

  it('reports a closed sheet as cancelled', async () => {
    jest.mocked(signInAsync).mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));

    await expect(providers.requestToken('apple.com')).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

describe('Google', () => {
  it('is not offered without client ids', () => {
    expect(createDeviceIdentityProviders({}).availableIds).not.toContain('google.com');
  });

  it('needs a client id of its own only on iOS', () => {
    const { availableIds } = createDeviceIdentityProviders({ webClientId: 'web' });

    expect(availableIds.includes('google.com')).toBe(Platform.OS === 'android');
  });

  it('returns the ID token', async () => {
    jest
      .mocked(GoogleSignin.signIn)
      .mockResolvedValue({ type: 'success', data: { idToken: 'token' } } as SignInResponse);

    expect(await providers.requestToken('google.com')).toEqual({
      providerId: 'google.com',
      idToken: 'token',
    });
  });

  it('reports a closed sheet as cancelled', async () => {
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });

    await expect(providers.requestToken('google.com')).rejects.toMatchObject({ reason: 'cancelled' });
  });

  it('is unavailable without Play services', async () => {
    jest
      .mocked(GoogleSignin.hasPlayServices)
      .mockRejectedValueOnce(createCodedError('PLAY_SERVICES_NOT_AVAILABLE'));

    await expect(providers.requestToken('google.com')).rejects.toMatchObject({ reason: 'methodUnavailable' });
  });
});
