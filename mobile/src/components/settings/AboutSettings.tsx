import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../ui/List';

export function AboutSettings(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <ListGroup title={t('common:appName')}>
      <ListRow
        icon="lock-closed-outline"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="information-circle-outline"
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
