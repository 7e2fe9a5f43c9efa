import { useSyncExternalStore } from 'react';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { AuthUser } from '../../services/auth/auth';
import { GUEST_OWNER_ID } from '../../stores/diary/diarySession';

export interface Account {
  /** "expired" means that the account's diary is open while its session has ended. */
  status: 'signedOut' | 'signedIn' | 'expired';
  uid: string | null;
  /** The e-mail address or phone number. An account made with a passkey has neither. */
  address: string | null;
}

/** Returns the Firebase user unless it is anonymous, or undefined while the session is being restored. */
export function useAccountUser(): AuthUser | null | undefined {
  const { auth } = useServices();
  return useSyncExternalStore(auth.subscribe, () => (auth.getUser()?.isAnonymous ? null : auth.getUser()));
}

export function useAccount(): Account {
  const { ownerId } = useDiary();
  const user = useAccountUser();

  if (ownerId === GUEST_OWNER_ID) return { status: 'signedOut', uid: null, address: null };
  if (user === undefined) return { status: 'signedIn', uid: ownerId, address: null };
  if (user?.uid !== ownerId) return { status: 'expired', uid: ownerId, address: null };
  return { status: 'signedIn', uid: ownerId, address: user.email ?? user.phoneNumber };
}
