import { describe, expect, it } from 'vitest';

import { getPermissions, SERVER_ONLY } from '../support/rules';

describe('billing rules', () => {
  it('close the trial start to every client', async () => {
    expect(await getPermissions('users/{uid}/billing/entitlement', { trialStart: 1 })).toEqual(SERVER_ONLY);
  });

  it('close purchases to every client', async () => {
    expect(await getPermissions('purchases/{uid}')).toEqual(SERVER_ONLY);
  });
});
