import { createRefusal } from '@dayring/core/api/apiError';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getNameDocument, type NameCollection } from './documents';

interface NameReservation {
  collection: NameCollection;
  holderId: string;
  name: string;
  previousName?: string;
}

/** Reserves `name` and releases `previousName`. It writes, so it must follow the transaction's other reads. */
export async function reserveName(
  firestore: Firestore,
  { collection, holderId, name, previousName }: NameReservation,
  transaction: Transaction,
): Promise<void> {
  const nameDocument = getNameDocument(firestore, collection, name);
  const currentHolderId = (await transaction.get(nameDocument)).data()?.holderId;
  if (currentHolderId === holderId) return;
  if (currentHolderId !== undefined) throw createRefusal('nameTaken', `name is reserved in ${collection}`);
  if (previousName !== undefined) transaction.delete(getNameDocument(firestore, collection, previousName));
  transaction.set(nameDocument, { holderId });
}
