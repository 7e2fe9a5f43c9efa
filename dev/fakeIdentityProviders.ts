import type { IdentityProviders } from '@dayring/mobile/src/services/identityProviders/identityProviders';

/** Answers at once with unsigned claims, which only the Auth emulator accepts as an ID token. */
export function createFakeIdentityProviders(userName = 'tester'): IdentityProviders {
  return {
    availableIds: ['apple.com', 'google.com'],
    async requestToken(providerId) {
      const claims = { sub: userName, email: `${userName}@${providerId}.test`, email_verified: true };
      return { providerId, idToken: JSON.stringify(claims), authorizationCode: `${userName}-code` };
    },
  };
}
