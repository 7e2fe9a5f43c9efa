import { ApiError } from '@dayring/core/api/apiError';
import { createFakeAuth } from '@dayring/dev/fakeAuth';
import { createFakeIdentityProviders } from '@dayring/dev/fakeIdentityProviders';

import { AuthError } from './authError';
import { revokeAppleGrant } from './revokeAppleGrant';

function createServices(linkedProviderId = 'apple.com') {
  const auth = {
    ...createFakeAuth(),
    hasIdentity: (providerId: string) => providerId === linkedProviderId,
    revokeAppleToken: jest.fn(),
  };
  return { auth, identityProviders: createFakeIdentityProviders() };
}

it("revokes the authorization code from Apple's sheet", async () => {
  const services = createServices();

  expect(await revokeAppleGrant(services)).toBe('revoked');
  expect(services.auth.revokeAppleToken).toHaveBeenCalledWith(
    expect.objectContaining({ authorizationCode: 'tester-code' }),
  );
});

it('has nothing to revoke for an account without Apple', async () => {
  expect(await revokeAppleGrant(createServices('google.com'))).toBe('none');
});

it("leaves the grant to the user on a phone without Apple's sheet", async () => {
  const services = createServices();
  services.identityProviders.availableIds = ['google.com'];

  expect(await revokeAppleGrant(services)).toBe('remains');
});

it('leaves the grant to the user when Firebase refuses the code', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createServices();
  services.auth.revokeAppleToken.mockRejectedValue(new Error('INVALID_IDP_RESPONSE'));

  expect(await revokeAppleGrant(services)).toBe('remains');
});

it("rejects when the user closes Apple's sheet", async () => {
  const services = createServices();
  services.identityProviders.requestToken = () => Promise.reject(new AuthError('cancelled'));

  await expect(revokeAppleGrant(services)).rejects.toMatchObject({ reason: 'cancelled' });
});

it('rejects without a connection', async () => {
  const services = createServices();
  services.auth.revokeAppleToken.mockRejectedValue(new ApiError('needsConnection', 'Offline'));

  await expect(revokeAppleGrant(services)).rejects.toMatchObject({ code: 'needsConnection' });
});
