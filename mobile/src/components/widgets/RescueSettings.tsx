import { RESCUE_START_MINUTE, streakRescueSetting } from '@dayring/core/widgets/rescue';
import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import flameArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { usePermission } from '../../hooks/app/usePermission';
import { useSetting } from '../../hooks/settings/useSetting';
import { ListGroup, ListRow, SwitchRow } from '../ui/List';

export function RescueSettings(): ReactNode {
  const { t } = useTranslation('widgets');
  const { formatTime } = useFormat();
  const [isOn, saveIsOn] = useSetting(streakRescueSetting);
  const { status, requestPermission, openSystemSettings } = usePermission('notifications');

  return (
    <ListGroup
      title={t('screen.rescue')}
      footnote={t('screen.rescueNote', { time: formatTime(RESCUE_START_MINUTE) })}
    >
      <SwitchRow art={flameArt} title={t('screen.rescueSwitch')} isOn={isOn} onChange={saveIsOn} />
      {isOn && status !== undefined && status !== 'granted' && (
        <ListRow
          art={bellArt}
          title={t('screen.allowNotifications')}
          subtitle={t('screen.allowNotificationsNote')}
          onPress={status === 'denied' ? openSystemSettings : requestPermission}
        />
      )}
    </ListGroup>
  );
}
