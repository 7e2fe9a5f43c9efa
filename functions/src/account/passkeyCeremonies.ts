import {
  type finishPasskeyRegistrationContract,
  type finishPasskeySignInContract,
  MAX_PASSKEY_COUNT,
  type PasskeyAssertion,
  type PasskeyCreationOptions,
  type PasskeyRequestOptions,
} from '@dayring/core/account/passkeyContracts';
import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { UserRecord } from 'firebase-admin/auth';

import type { AccountContext } from './accountContext';
import type { AccountConfig } from './accountDependencies';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  getChallengeDocument,
  storeChallenge,
} from './passkeyChallenges';
import { getPasskeyDocument, listPasskeys } from './passkeyStore';

const APP_NAME = 'Dayring';

export async function startPasskeyRegistration(
  _request: unknown,
  { auth, firestore, config, uid, now }: AccountContext<'user'>,
): Promise<PasskeyCreationOptions> {
  const { generateRegistrationOptions } = await import('@simplewebauthn/server');
  const [user, passkeys] = await Promise.all([auth.getUser(uid), listPasskeys(firestore, uid)]);
  requireVerifiedAddress(user);
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw createRefusal('passkeyLimitReached', `An account holds at most ${MAX_PASSKEY_COUNT} passkeys`);
  }

  const userName = user.email ?? user.phoneNumber ?? `${APP_NAME} ${uid.slice(0, 4)}`;
  const options = await generateRegistrationOptions({
    rpName: APP_NAME,
    rpID: getPasskeyDomain(config),
    userID: new TextEncoder().encode(uid),
    userName,
    userDisplayName: userName,
    excludeCredentials: passkeys.map(({ id }) => ({ id })),
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(getChallengeDocument(firestore, `register:${uid}`, options.challenge), now);
  return {
    ...options,
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  };
}

export async function finishPasskeyRegistration(
  { challenge, attestation }: RequestOf<typeof finishPasskeyRegistrationContract>,
  { auth, firestore, config, uid, isAnonymous, now }: AccountContext<'user'>,
): Promise<ResponseOf<typeof finishPasskeyRegistrationContract>> {
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  await consumeChallenge(getChallengeDocument(firestore, `register:${uid}`, challenge), now);

  const { registrationInfo } = await requireVerified(
    verifyRegistrationResponse({
      response: { ...attestation, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: config.passkeyOrigins,
      expectedRPID: getPasskeyDomain(config),
    }),
  );
  const { id, publicKey, counter } = registrationInfo.credential;
  await getPasskeyDocument(firestore, uid, id).set({
    id,
    publicKey,
    signatureCount: counter,
    createdAt: now,
    lastUsedAt: null,
  });
  return { customToken: isAnonymous ? await auth.createCustomToken(uid) : null };
}

export async function startPasskeySignIn(
  _request: unknown,
  { firestore, config, now }: AccountContext,
): Promise<PasskeyRequestOptions> {
  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  const options = await generateAuthenticationOptions({
    rpID: getPasskeyDomain(config),
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(getChallengeDocument(firestore, 'signIn', options.challenge), now);
  return { ...options, userVerification: 'required' };
}

export async function finishPasskeySignIn(
  { challenge, assertion }: RequestOf<typeof finishPasskeySignInContract>,
  { auth, firestore, config, now }: AccountContext,
): Promise<ResponseOf<typeof finishPasskeySignInContract>> {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  await consumeChallenge(getChallengeDocument(firestore, 'signIn', challenge), now);

  const uid = readUid(assertion);
  const document = getPasskeyDocument(firestore, uid, assertion.id);
  const passkey = (await document.get()).data();
  if (passkey === undefined) throw createRefusal('passkeyUnknown', 'assertion.id is not registered');

  const { authenticationInfo } = await requireVerified(
    verifyAuthenticationResponse({
      response: { ...assertion, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: config.passkeyOrigins,
      expectedRPID: getPasskeyDomain(config),
      credential: {
        id: passkey.id,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    }),
  );
  await document.update({ signatureCount: authenticationInfo.newCounter, lastUsedAt: now });
  requireVerifiedAddress(await auth.getUser(uid));
  return { customToken: await auth.createCustomToken(uid) };
}

// A custom token cannot be revoked. Whoever registered someone else's address must not hold one when
// its owner proves the address.
function requireVerifiedAddress({ email, emailVerified }: UserRecord): void {
  if (email !== undefined && !emailVerified) {
    throw createRefusal('addressUnverified', 'A passkey requires emailVerified on an account with an email');
  }
}

function getPasskeyDomain({ passkeyDomain }: AccountConfig): string {
  if (passkeyDomain === null) throw createRefusal('methodUnavailable', 'PASSKEY_DOMAIN is not set');
  return passkeyDomain;
}

function readUid({ response }: PasskeyAssertion): string {
  const uid = Buffer.from(response.userHandle ?? '', 'base64url').toString();
  if (!/^[\dA-Za-z-]{1,128}$/.test(uid)) {
    throw createRefusal('passkeyUnknown', 'assertion.response.userHandle is not a uid');
  }
  return uid;
}

/** The library throws for most failed checks, and returns `verified: false` for a wrong signature. */
async function requireVerified<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((error: unknown) => {
    throw createRefusal('passkeyRejected', String(error));
  });
  if (!result.verified) throw createRefusal('passkeyRejected', 'The signature does not match the public key');
  return { ...result, verified: true };
}
