import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@dayring/core/account/passkeyContracts';
import { createFakePasskeys } from '@dayring/dev/fakePasskeys';
import type { Passkeys } from '@dayring/mobile/src/services/passkeys/passkeys';

import { auth } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { signInWithCustomToken, type TestUser } from '../support/users';

export async function createRegistrationRequest(user: TestUser, passkeys = createFakePasskeys()) {
  await auth.updateUser(user.uid, { emailVerified: true });
  const options = await callFunction(user, startPasskeyRegistrationContract, {});
  return { challenge: options.challenge, attestation: await passkeys.createCredential(options) };
}

export async function registerPasskey(user: TestUser, passkeys = createFakePasskeys()) {
  const request = await createRegistrationRequest(user, passkeys);
  const { customToken } = await callFunction(user, finishPasskeyRegistrationContract, request);
  return { id: request.attestation.id, passkeys, customToken };
}

export async function createSignInRequest(passkeys: Passkeys) {
  const options = await callFunction(null, startPasskeySignInContract, {});
  return { challenge: options.challenge, assertion: await passkeys.getAssertion(options) };
}

export async function signInWithPasskey(passkeys: Passkeys) {
  const request = await createSignInRequest(passkeys);
  const { customToken } = await callFunction(null, finishPasskeySignInContract, request);
  return signInWithCustomToken(customToken);
}
