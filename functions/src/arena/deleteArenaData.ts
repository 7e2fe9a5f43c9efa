import type { CallContext } from '../server/createCallable';

/** Removes the user from every Arena document outside users/{uid}. Safe to run again after a failure. */
export async function deleteArenaData({ firestore, uid }: CallContext): Promise<void> {
  await firestore.recursiveDelete(firestore.collection('players').doc(uid));
}
