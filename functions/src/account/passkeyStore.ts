import type { PasskeySummary, removePasskeyContract } from '@dayring/core/account/passkeyContracts';
import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { AccountContext } from './accountContext';
import { hashText } from '../server/hashText';
import { getUserDocument } from '../server/userDocument';

interface StoredPasskey extends PasskeySummary {
  publicKey: Uint8Array;
  signatureCount: number;
}

export function getPasskeyCollection(firestore: Firestore, uid: string): CollectionReference<StoredPasskey> {
  return getUserDocument(firestore, uid).collection('passkeys') as CollectionReference<StoredPasskey>;
}

export function getPasskeyDocument(
  firestore: Firestore,
  uid: string,
  credentialId: string,
): DocumentReference<StoredPasskey> {
  return getPasskeyCollection(firestore, uid).doc(hashText(credentialId));
}

export async function listPasskeys(firestore: Firestore, uid: string): Promise<StoredPasskey[]> {
  const snapshot = await getPasskeyCollection(firestore, uid).orderBy('createdAt').get();
  return snapshot.docs.map((document) => document.data());
}

export async function removePasskey(
  { id }: RequestOf<typeof removePasskeyContract>,
  { auth, firestore, uid }: AccountContext<'account'>,
): Promise<ResponseOf<typeof removePasskeyContract>> {
  const { email, providerData } = await auth.getUser(uid);
  const hasOtherMethod = email !== undefined || providerData.length > 0;

  await firestore.runTransaction(async (transaction) => {
    const passkeys = await transaction.get(getPasskeyCollection(firestore, uid));
    if (!hasOtherMethod && passkeys.docs.every((passkey) => passkey.data().id === id)) {
      throw createRefusal('lastSignInMethod', 'The account has no other sign-in method');
    }
    transaction.delete(getPasskeyDocument(firestore, uid, id));
  });
  return {};
}
