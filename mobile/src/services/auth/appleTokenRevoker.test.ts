import { createAppleTokenRevoker } from './appleTokenRevoker';

it('sends the authorization code as the Firebase iOS SDK does', async () => {
  const post = jest.fn();
  const revokeToken = createAppleTokenRevoker({ post }, { apiKey: 'api-key', bundleId: 'app.dayring' });

  await revokeToken({ idToken: 'firebase-token', authorizationCode: 'apple-code' });

  expect(post).toHaveBeenCalledWith(
    'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken',
    { providerId: 'apple.com', tokenType: 'CODE', token: 'apple-code', idToken: 'firebase-token' },
    { params: { key: 'api-key' }, headers: { 'X-Ios-Bundle-Identifier': 'app.dayring' } },
  );
});
