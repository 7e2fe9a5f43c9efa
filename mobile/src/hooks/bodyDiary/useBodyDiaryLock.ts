import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { AuthenticationResult } from '../../services/privacyLock/privacyLock';
import { useAppStateChange } from '../app/useAppStateChange';

export type LockStatus = 'unlocked' | 'locked' | 'failed' | 'unavailable';

const STATUS_BY_RESULT: Record<AuthenticationResult, LockStatus> = {
  passed: 'unlocked',
  cancelled: 'locked',
  failed: 'failed',
  unavailable: 'unavailable',
};

/** Asks for biometrics when the screen gains focus, and locks when it loses focus or the app is backgrounded. */
export function useBodyDiaryLock(): { status: LockStatus; unlockDiary: () => Promise<void> } {
  const { t } = useTranslation(['bodyDiary', 'common']);
  const { privacyLock } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<LockStatus>('locked');

  function unlockDiary(): Promise<void> {
    const labels = { promptMessage: t('lock.prompt'), cancelLabel: t('common:cancel') };
    return privacyLock
      .setHiddenInAppSwitcher(true)
      .then(() => privacyLock.authenticate(labels))
      .then((result) => setStatus(STATUS_BY_RESULT[result]))
      .catch(() => setStatus('failed'));
  }

  const unlockOnFocus = useEffectEvent(unlockDiary);
  useEffect(() => {
    if (!isFocused) return;
    void unlockOnFocus();
    return () => {
      setStatus('locked');
      void privacyLock.setHiddenInAppSwitcher(false);
    };
  }, [isFocused, privacyLock]);

  // "inactive" must not lock: iOS reports it for the Face ID prompt itself.
  useAppStateChange((appState) => {
    if (appState === 'background') setStatus('locked');
  });

  // A check can pass after another screen has already covered this one.
  if (!isFocused && status === 'unlocked') setStatus('locked');
  return { status, unlockDiary };
}
