import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TIER_ART } from '../../constants/arenaArt';
import { useAccount } from '../../hooks/account/useAccount';
import { ListGroup, ListRow } from '../ui/List';

/** A row rather than a button, since the screen's own main button is right below it. */
export function StandingSignInRow(): ReactNode {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const isReturning = useAccount().status === 'expired';

  return (
    <ListGroup>
      <ListRow
        art={TIER_ART.gold}
        title={t('standing.signedOut.title')}
        subtitle={t('standing.signedOut.message')}
        onPress={() => navigation.navigate('SignIn', { isReturning })}
      />
    </ListGroup>
  );
}
