import { expect, it } from 'vitest';

import { getPermissions, SERVER_ONLY } from '../support/rules';

it.each([
  'signInCodes/{uid}',
  'passkeyChallenges/{uid}',
  'quotas/{uid}',
  'users/{uid}',
  'users/{uid}/passkeys/first',
  'users/{uid}/quotas/recognizePlate-1',
  'users/{uid}/unlisted/first',
  'unlisted/{uid}',
])('lets no client reach %s', async (path) => {
  expect(await getPermissions(path)).toEqual(SERVER_ONLY);
});
