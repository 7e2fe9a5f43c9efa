import type { deleteAccountContract } from '@dayring/core/account/accountContracts';
import type { ResponseOf } from '@dayring/core/api/contract';
import { compact } from 'es-toolkit';

import type { AccountContext } from './accountContext';
import { getCodeDocument } from './signInCodes';
import { deleteArenaData } from '../arena/deleteArenaData';
import { deleteBillingData } from '../billing/deleteBillingData';
import { getUserDocument } from '../server/userDocument';

/** The Auth user goes after the documents, so that a deletion that fails halfway can be repeated. */
export async function deleteAccount(
  _request: unknown,
  context: AccountContext<'user'>,
): Promise<ResponseOf<typeof deleteAccountContract>> {
  const { auth, firestore, uid } = context;
  const { email, phoneNumber } = await auth.getUser(uid);
  const userDocument = getUserDocument(firestore, uid);

  await deleteArenaData(context);
  await deleteBillingData(context);
  for (const address of compact([email, phoneNumber])) await getCodeDocument(firestore, address).delete();
  await firestore.recursiveDelete(userDocument);
  await auth.deleteUser(uid);
  // Another device could still write until the user was deleted.
  await firestore.recursiveDelete(userDocument);
  return {};
}
