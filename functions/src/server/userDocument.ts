import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** The root of a user's own documents. Deleting the account deletes everything under it. */
export function getUserDocument(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}
