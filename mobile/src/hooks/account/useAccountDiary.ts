import { useEffect, useEffectEvent } from 'react';

import { useAccountUser } from './useAccount';
import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { enterAccount } from '../../stores/account/accountDiary';
import { useShowSaveFailure } from '../app/useShowSaveFailure';

/** Opens the diary of whoever is signed in. This also finishes a sign-in that a killed app left halfway. */
export function useAccountDiary(): void {
  const showSaveFailure = useShowSaveFailure();
  const { auth } = useServices();
  const session = useDiarySession();
  const uid = useAccountUser()?.uid;

  const abortSignIn = useEffectEvent(() => {
    showSaveFailure();
    return auth.signOut();
  });

  useEffect(() => {
    if (uid === undefined || uid === session.state.getState().diary.ownerId) return;
    enterAccount(session, uid).catch(() => abortSignIn());
  }, [session, uid]);
}
