import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ARENA_ART } from '../../../constants/arenaArt';
import { StateMessage } from '../../ui/StateMessage';

export function MissingClan(): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  return (
    <StateMessage
      art={ARENA_ART.magnifier}
      title={t('clan.missingTitle')}
      message={t('clan.missingMessage')}
      action={{
        label: t('clans.browse'),
        onPress: () => navigation.navigate('Clans', undefined, { pop: true }),
      }}
    />
  );
}
