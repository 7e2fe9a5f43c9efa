import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';
import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import mutedBellArt from '@lobehub/fluent-emoji-3d/assets/1f515.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExactAlarmNotice } from '../../components/reminders/ExactAlarmNotice';
import { MealReminderList } from '../../components/reminders/MealReminderList';
import { WaterReminderList } from '../../components/reminders/WaterReminderList';
import { ListGroup, SwitchRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFormat } from '../../hooks/app/useFormat';
import { usePermission } from '../../hooks/app/usePermission';
import { usePlannedReminders } from '../../hooks/reminders/useReminders';
import { useSetting } from '../../hooks/settings/useSetting';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('reminders');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <RemindersContent />
    </Screen>
  );
}

function RemindersContent(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatDate } = useFormat();
  const { status, requestPermission, openSystemSettings } = usePermission('notifications');
  const [isOn, saveIsOn] = useSetting(remindersOnSetting);
  const lastReminder = usePlannedReminders()?.at(-1);

  async function turnOnReminders(): Promise<void> {
    if (await saveIsOn(true)) await requestPermission();
  }

  switch (status) {
    case undefined:
      return <SkeletonList />;
    case 'undetermined':
      return (
        <StateMessage
          art={bellArt}
          title={t('intro.title')}
          message={t('intro.message')}
          action={{ label: t('intro.action'), onPress: turnOnReminders }}
        />
      );
    case 'denied':
      return (
        <StateMessage
          art={mutedBellArt}
          title={t('common:permissionOff.notifications')}
          message={t('deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      );
    case 'granted':
      return (
        <>
          <ListGroup
            footnote={
              lastReminder
                ? t('scheduledThrough', { date: formatDate(lastReminder.date, 'dayMonth') })
                : t('intro.message')
            }
          >
            <SwitchRow art={bellArt} title={t('switch')} isOn={isOn} onChange={saveIsOn} />
          </ListGroup>
          <ExactAlarmNotice />
          {isOn && <WaterReminderList />}
          {isOn && <MealReminderList />}
        </>
      );
  }
}
