import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';
import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiarySession } from '../../context/DiaryContext';
import { showToast } from '../../hooks/app/showToast';
import { usePermission } from '../../hooks/app/usePermission';
import { useDeviceValue } from '../../hooks/app/useStoredValue';
import { useSetting } from '../../hooks/settings/useSetting';
import { useStreak } from '../../hooks/streak/useStreak';
import { isRemindersOfferDeclinedValue } from '../../stores/reminders/remindersOffer';
import { Notice } from '../ui/Notice';

/** Asks once, after the first entry, for the permission that reminders, hints and the streak rescue need. */
export function RemindersOffer(): ReactNode {
  const { status, request } = usePermission('notifications');
  const isDeclined = useDeviceValue(isRemindersOfferDeclinedValue);
  return status === 'undetermined' && isDeclined === false && <OfferNotice requestPermission={request} />;
}

function OfferNotice({ requestPermission }: { requestPermission: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { deviceValues } = useDiarySession();
  const [, saveIsOn] = useSetting(remindersOnSetting);
  const bestStreak = useStreak()?.best ?? 0;
  if (bestStreak === 0) return null;

  async function acceptOffer(): Promise<void> {
    if (await saveIsOn(true)) await requestPermission();
  }

  function declineOffer(): Promise<void> {
    return deviceValues
      .write(isRemindersOfferDeclinedValue, true)
      .catch(() => showToast({ message: t('common:saveFailed'), isError: true }));
  }

  return (
    <Notice
      art={bellArt}
      title={t('offer.title')}
      message={t('offer.message')}
      action={{ label: t('offer.accept'), onPress: acceptOffer }}
      secondaryAction={{ label: t('offer.decline'), onPress: declineOffer }}
    />
  );
}
