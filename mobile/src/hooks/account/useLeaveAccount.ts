import { checkAccountDeletedContract, deleteAccountContract } from '@dayring/core/account/accountContracts';
import { hasErrorCode } from '@dayring/core/api/apiError';
import { useTranslation } from 'react-i18next';

import { type AccountAction, useAccountAction } from './useAccountAction';
import { useDiary, useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { revokeAppleGrant } from '../../services/auth/revokeAppleGrant';
import { eraseAccount, leaveAccount } from '../../stores/account/accountDiary';
import { showToast } from '../app/showToast';

export function useSignOut(): AccountAction {
  const { auth } = useServices();
  const session = useDiarySession();
  return useAccountAction(() => leaveAccount(session, auth));
}

/** Deletes the account on the server, and only then on the phone. */
export function useAccountDeletion(): AccountAction {
  const { t } = useTranslation('account');
  const { api, auth, identityProviders, mediaStore } = useServices();
  const session = useDiarySession();
  const { ownerId } = useDiary();

  // When only the reply of an earlier attempt was lost, the retry finds that the user no longer exists.
  async function handleFailure(error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    const { isDeleted } = await api.call(checkAccountDeletedContract, { uid: ownerId });
    if (!isDeleted) throw error;
  }

  return useAccountAction(async () => {
    const appleGrant = await revokeAppleGrant({ auth, identityProviders });
    await api.call(deleteAccountContract, {}, { expectedUid: ownerId }).catch(handleFailure);
    await eraseAccount(session, auth, mediaStore);
    showToast({ message: t(appleGrant === 'remains' ? 'deletion.doneWithAppleGrant' : 'deletion.done') });
  });
}
