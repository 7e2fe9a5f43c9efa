import { createRefusal } from '@dayring/core/api/apiError';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import { hashText } from '../server/hashText';

export const CHALLENGE_LIFETIME_MS = 5 * MS_PER_MINUTE;

/** `purpose` is part of the document id, so a challenge is valid only for what it was issued for. */
export function getChallengeDocument(
  firestore: Firestore,
  purpose: 'signIn' | `register:${string}`,
  challenge: string,
): DocumentReference {
  return firestore.collection('passkeyChallenges').doc(hashText(`${purpose}:${challenge}`));
}

export async function storeChallenge(document: DocumentReference, now: number): Promise<void> {
  await document.create({ deleteAt: Timestamp.fromMillis(now + CHALLENGE_LIFETIME_MS) });
}

/** Uses up a stored challenge, or throws a refusal. */
export async function consumeChallenge(document: DocumentReference, now: number): Promise<void> {
  await document.firestore.runTransaction(async (transaction) => {
    const deleteAt: Timestamp | undefined = (await transaction.get(document)).get('deleteAt');
    if (deleteAt === undefined || now >= deleteAt.toMillis()) {
      throw createRefusal('passkeyRejected', 'challenge is unknown, used or expired');
    }
    transaction.delete(document);
  });
}
