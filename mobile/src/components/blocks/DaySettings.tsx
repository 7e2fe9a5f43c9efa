import { hintsOnSetting } from '@dayring/core/hints/planHints';
import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../hooks/app/usePermission';
import { useSelectedCalendarIds } from '../../hooks/blocks/useCalendars';
import { useHealthStatus } from '../../hooks/health/useActivity';
import { usePlatformName } from '../../hooks/health/useHealthSync';
import { useSetting, useSettingValue } from '../../hooks/settings/useSetting';
import { ListGroup, ListRow, SwitchRow } from '../ui/List';

export function DaySettings(): ReactNode {
  const { t } = useTranslation(['blocks', 'health', 'hints', 'reminders']);
  const navigation = useNavigation();
  const { status, requestPermission, openSystemSettings } = usePermission('notifications');
  const areRemindersOn = useSettingValue(remindersOnSetting) && status === 'granted';
  const [areHintsOn, saveAreHintsOn] = useSetting(hintsOnSetting);
  const isHealthConnected = useHealthStatus() === 'granted';
  const platformName = usePlatformName();
  const calendarCount = useSelectedCalendarIds().length;

  return (
    <ListGroup title={t('settingsGroup')} footnote={t('hints:settingNote')}>
      <ListRow
        icon="heart-outline"
        title={platformName}
        value={t(isHealthConnected ? 'health:on' : 'health:off')}
        onPress={() => navigation.navigate('HealthSettings')}
      />
      <ListRow
        icon="calendar-outline"
        title={t('calendars.title')}
        value={calendarCount > 0 ? String(calendarCount) : t('calendars.none')}
        onPress={() => navigation.navigate('Calendars')}
      />
      <ListRow
        icon="notifications-outline"
        title={t('reminders:title')}
        value={t(areRemindersOn ? 'reminders:on' : 'reminders:off')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <SwitchRow icon="bulb-outline" title={t('hints:setting')} isOn={areHintsOn} onChange={saveAreHintsOn} />
      {areHintsOn && (status === 'undetermined' || status === 'denied') && (
        <ListRow
          icon="notifications-off-outline"
          title={t('hints:permissionTitle')}
          subtitle={t('hints:permissionMessage')}
          onPress={status === 'denied' ? openSystemSettings : requestPermission}
        />
      )}
    </ListGroup>
  );
}
