import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountUser } from './useAccount';
import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { enterAccount } from '../../stores/account/accountDiary';
import { showToast } from '../app/showToast';

/** Opens the diary of whoever is signed in. This also finishes a sign-in that a killed app left halfway. */
export function useAccountDiary(): void {
  const { t } = useTranslation();
  const { auth } = useServices();
  const session = useDiarySession();
  const uid = useAccountUser()?.uid;

  const abortSignIn = useEffectEvent(() => {
    showToast({ message: t('saveFailed'), isError: true });
    return auth.signOut();
  });

  useEffect(() => {
    if (uid === undefined || uid === session.state.getState().diary.ownerId) return;
    enterAccount(session, uid).catch(() => abortSignIn());
  }, [session, uid]);
}
