import { AuthError } from '@dayring/mobile/src/services/auth/authError';
import type { Passkeys } from '@dayring/mobile/src/services/passkeys/passkeys';
import { encodeCBOR, type CBORType } from '@levischuck/tiny-cbor';

import { DEV_PASSKEY_DOMAIN } from './functions/devServer';

interface StoredCredential {
  id: string;
  userHandle: string;
  privateKey: Awaited<ReturnType<typeof crypto.subtle.importKey>>;
}

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const COSE_ED25519_HEADER: [number, CBORType][] = [
  [1, 1], // Key type: octet key pair
  [3, -8], // Algorithm: EdDSA
  [-1, 6], // Curve: Ed25519
];
const COSE_PUBLIC_KEY_LABEL = -2;

/** A software authenticator with its keys in memory. The server verifies its signatures like a phone's. */
export function createFakePasskeys(origin = `https://${DEV_PASSKEY_DOMAIN}`): Passkeys {
  const credentials: StoredCredential[] = [];

  return {
    isSupported: () => true,

    async createCredential({ challenge, rp, user }) {
      const keyPair = await crypto.subtle.generateKey('Ed25519', true, ['sign', 'verify']);
      if (!('publicKey' in keyPair)) throw new TypeError('generateKey must return a key pair for Ed25519');
      const publicKey = new Uint8Array(await crypto.subtle.exportKey('raw', keyPair.publicKey));
      const rawId = crypto.getRandomValues(new Uint8Array(16));
      const id = encodeBase64Url(rawId);
      credentials.push({ id, userHandle: user.id, privateKey: keyPair.privateKey });

      const aaguid = new Uint8Array(16);
      const authenticatorData = Uint8Array.from([
        ...(await createAuthenticatorData(rp.id, FLAGS.hasCredentialData)),
        ...[...aaguid, 0, rawId.length, ...rawId],
        ...encodeCBOR(new Map([...COSE_ED25519_HEADER, [COSE_PUBLIC_KEY_LABEL, publicKey]])),
      ]);
      const attestationObject = encodeCBOR(
        new Map<string, CBORType>([
          ['fmt', 'none'],
          ['attStmt', new Map()],
          ['authData', authenticatorData],
        ]),
      );
      const response = {
        clientDataJSON: encodeBase64Url(encodeJson({ type: 'webauthn.create', challenge, origin })),
        attestationObject: encodeBase64Url(attestationObject),
      };
      return { id, rawId: id, type: 'public-key', response };
    },

    async getAssertion({ challenge, rpId }) {
      const credential = credentials.at(-1);
      if (credential === undefined) throw new AuthError('passkeyMissing');
      const { id, userHandle, privateKey } = credential;

      const clientData = encodeJson({ type: 'webauthn.get', challenge, origin });
      const authenticatorData = await createAuthenticatorData(rpId);
      const signedData = Uint8Array.from([...authenticatorData, ...(await hashBytes(clientData))]);
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(
          new Uint8Array(await crypto.subtle.sign('Ed25519', privateKey, signedData)),
        ),
        userHandle,
      };
      return { id, rawId: id, type: 'public-key', response };
    },
  };
}

async function createAuthenticatorData(domain = '', extraFlags = 0): Promise<Uint8Array> {
  const domainHash = await hashBytes(new TextEncoder().encode(domain));
  const signatureCount = new Uint8Array(4);
  return Uint8Array.from([
    ...domainHash,
    FLAGS.userPresent | FLAGS.userVerified | extraFlags,
    ...signatureCount,
  ]);
}

async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
}

function encodeJson(value: object): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(JSON.stringify(value));
}

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}
