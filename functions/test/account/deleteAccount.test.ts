import {
  checkAccountDeletedContract,
  deleteAccountContract,
  issueCodeContract,
} from '@dayring/core/account/accountContracts';
import { listPasskeysContract } from '@dayring/core/account/passkeyContracts';
import { describe, expect, it } from 'vitest';

import { registerPasskey } from './passkeyFlows';
import { getCodeDocument } from '../../src/account/signInCodes';
import { getUserDocument } from '../../src/server/userDocument';
import { auth, firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createUser } from '../support/users';

describe('deleteAccount', () => {
  it('deletes the Auth user', async () => {
    const user = await createUser();

    await callFunction(user, deleteAccountContract, {});

    await expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('deletes every document under the user, at any depth', async () => {
    const user = await createUser();
    const userDocument = getUserDocument(firestore, user.uid);
    await registerPasskey(user);
    await userDocument.collection('parents/first/children').add({ value: 1 });

    await callFunction(user, deleteAccountContract, {});

    expect(await userDocument.listCollections()).toEqual([]);
  });

  it('deletes the sign-in code of the address', async () => {
    const user = await createUser();
    await callFunction(null, issueCodeContract, {
      recipient: { channel: 'email', address: user.email },
      locale: 'en',
    });

    await callFunction(user, deleteAccountContract, {});

    expect((await getCodeDocument(firestore, user.email).get()).exists).toBe(false);
  });

  it('can be confirmed without a session', async () => {
    const user = await createUser();

    await callFunction(user, deleteAccountContract, {});

    expect(await callFunction(null, checkAccountDeletedContract, { uid: user.uid })).toEqual({
      isDeleted: true,
    });
  });

  it("keeps another user's documents", async () => {
    const otherUser = await createUser();
    await registerPasskey(otherUser);

    await callFunction(await createUser(), deleteAccountContract, {});

    expect((await callFunction(otherUser, listPasskeysContract, {})).passkeys).toHaveLength(1);
  });

  it('refuses the unexpired token of a deleted user', async () => {
    const user = await createUser();

    await callFunction(user, deleteAccountContract, {});

    await expect(callFunction(user, listPasskeysContract, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
