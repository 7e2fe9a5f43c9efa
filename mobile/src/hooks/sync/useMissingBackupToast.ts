import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackup } from './useBackup';
import { showToast } from '../app/showToast';
import { useHasProfile } from '../profile/useProfile';

/** Explains why someone who signed in to restore a diary still sees onboarding. */
export function useMissingBackupToast(): void {
  const { t } = useTranslation('sync');
  const backup = useBackup();
  const hasProfile = useHasProfile();
  const isMissing = backup !== null && backup.syncedAt !== null && !hasProfile;

  const showMessage = useEffectEvent(() => showToast({ message: t('restore.missing') }));
  useEffect(() => {
    if (isMissing) showMessage();
  }, [isMissing]);
}
