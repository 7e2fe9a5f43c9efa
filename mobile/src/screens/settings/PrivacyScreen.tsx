import lockArt from '@lobehub/fluent-emoji-3d/assets/1f512.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';

const GROUPS = [
  { name: 'phone', items: ['bodyPhotos', 'camera', 'voice', 'calendar'] },
  { name: 'server', items: ['backup', 'photos', 'coach', 'health', 'arena', 'account'] },
  { name: 'others', items: ['providers', 'system'] },
  { name: 'control', items: ['export', 'delete'] },
] as const;

const ITEM_ICONS = {
  bodyPhotos: 'body-outline',
  camera: 'videocam-outline',
  voice: 'mic-outline',
  calendar: 'calendar-clear-outline',
  backup: 'cloud-outline',
  photos: 'camera-outline',
  coach: 'sparkles-outline',
  health: 'heart-outline',
  arena: 'trophy-outline',
  account: 'person-outline',
  providers: 'storefront-outline',
  system: 'phone-portrait-outline',
  export: 'share-outline',
  delete: 'trash-outline',
} as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <StateMessage art={lockArt} title={t('privacy.headline')} message={t('privacy.summary')} />
      {GROUPS.map(({ name, items }) => (
        <ListGroup key={name} title={t(`privacy.groups.${name}`)}>
          {items.map((item) => (
            <ListRow
              key={item}
              icon={ITEM_ICONS[item]}
              title={t(`privacy.items.${item}.title`)}
              subtitle={t(`privacy.items.${item}.text`)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
