import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverview } from '../../hooks/arena/useOverview';
import { ListGroup, ListRow } from '../ui/List';

export function PlayerSettings(): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const nickname = useOverview().data?.overview?.nickname;
  if (nickname === undefined) return null;
  return (
    <ListGroup>
      <ListRow
        icon="person-outline"
        title={t('nickname.title')}
        value={nickname}
        onPress={() => navigation.navigate('Nickname', { nickname })}
      />
      <ListRow
        icon="ban-outline"
        title={t('moderation.title')}
        onPress={() => navigation.navigate('BlockList')}
      />
    </ListGroup>
  );
}
