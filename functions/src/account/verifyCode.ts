import { randomBytes } from 'node:crypto';

import type { verifyCodeContract } from '@dayring/core/account/accountContracts';
import type { Recipient } from '@dayring/core/account/credentials';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { UserRecord } from 'firebase-admin/auth';

import type { AccountContext } from './accountContext';
import { getPasskeyCollection } from './passkeyStore';
import { consumeCode } from './signInCodes';

export async function verifyCode(
  { recipient, code }: RequestOf<typeof verifyCodeContract>,
  context: AccountContext,
): Promise<ResponseOf<typeof verifyCodeContract>> {
  const { auth } = context;
  const { channel, address } = recipient;
  await consumeCode(address, code, context);

  const { users } = await auth.getUsers([
    channel === 'email' ? { email: address } : { phoneNumber: address },
  ]);
  const user = users[0] ?? (await createAccount(recipient, context));
  const wasUnverified = channel === 'email' && !user.emailVerified;
  if (wasUnverified) await revokeUnverifiedCredentials(user, context);

  return { customToken: await auth.createCustomToken(user.uid), wasPasswordRevoked: wasUnverified };
}

/** An anonymous caller becomes the account, which keeps the trial and any purchase under its uid. */
async function createAccount(
  { channel, address }: Recipient,
  { auth, uid, isAnonymous }: AccountContext,
): Promise<UserRecord> {
  const properties = channel === 'email' ? { email: address, emailVerified: true } : { phoneNumber: address };
  if (uid === null || !isAnonymous) return auth.createUser(properties);

  // A token stays anonymous after its user has become an account, whose address must not be replaced.
  const { email, phoneNumber } = await auth.getUser(uid);
  return email || phoneNumber ? auth.createUser(properties) : auth.updateUser(uid, properties);
}

/**
 * Anyone can register a password on someone else's address. When the address's owner proves it,
 * every credential and session from before the proof stops working.
 */
async function revokeUnverifiedCredentials(
  { uid, providerData }: UserRecord,
  { auth, firestore }: AccountContext,
): Promise<void> {
  await auth.updateUser(uid, {
    // Unlinking the password provider can remove the address too, so the password is replaced instead.
    password: randomBytes(32).toString('base64'),
    providersToUnlink: providerData.map(({ providerId }) => providerId).filter((id) => id !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
  await firestore.recursiveDelete(getPasskeyCollection(firestore, uid));
  // Last, so that the next proof repeats the steps above if one of them failed.
  await auth.updateUser(uid, { emailVerified: true });
}
