import type { AxiosInstance } from 'axios';

/** `idToken` is the Firebase user's, and `authorizationCode` is from Apple's sheet. */
export type AppleTokenRevoker = (tokens: { idToken: string; authorizationCode: string }) => Promise<void>;

/**
 * Sends the request of the Firebase iOS SDK's `revokeToken(withAuthorizationCode:)`. The JavaScript SDK's
 * `revokeAccessToken` takes only an access token, which Apple's sheet does not return.
 */
export function createAppleTokenRevoker(
  httpClient: Pick<AxiosInstance, 'post'>,
  { apiKey, bundleId }: { apiKey: string; bundleId: string | undefined },
): AppleTokenRevoker {
  return async ({ idToken, authorizationCode }) => {
    await httpClient.post(
      'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken',
      { providerId: 'apple.com', tokenType: 'CODE', token: authorizationCode, idToken },
      // The header names the client that Apple issued the code to.
      { params: { key: apiKey }, headers: { 'X-Ios-Bundle-Identifier': bundleId } },
    );
  };
}
