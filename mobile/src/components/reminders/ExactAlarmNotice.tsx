import alarmClockArt from '@lobehub/fluent-emoji-3d/assets/23f0.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/app/usePermission';
import { Notice } from '../ui/Notice';

/** Shown while the phone may deliver notifications late. */
export function ExactAlarmNotice(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { status, requestPermission } = usePermission('exactAlarms');
  if (status !== 'denied') return null;

  return (
    <Notice
      art={alarmClockArt}
      title={t('exactAlarms.title')}
      message={t('exactAlarms.message')}
      action={{ label: t('common:openSettings'), onPress: requestPermission }}
    />
  );
}
