import bellArt from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '../../../hooks/app/usePermission';
import { useRestTimer } from '../../../hooks/workouts/useRestTimer';
import { ListGroup, ListRow } from '../../ui/List';

/** Offers notifications once the first rest has begun, when their use is plain. */
export function RestPermissionNotice(): ReactNode {
  const { t } = useTranslation('workouts');
  const { status, requestPermission, openSystemSettings } = usePermission('notifications');
  const timer = useRestTimer();
  if (!timer || status === undefined || status === 'granted') return null;

  return (
    <ListGroup>
      <ListRow
        art={bellArt}
        title={t('rest.permissionTitle')}
        subtitle={t('rest.permissionMessage')}
        onPress={status === 'denied' ? openSystemSettings : requestPermission}
      />
    </ListGroup>
  );
}
