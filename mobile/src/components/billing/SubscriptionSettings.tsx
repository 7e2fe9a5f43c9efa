import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlementSummary } from '../../hooks/billing/useEntitlementSummary';
import { ListGroup, ListRow } from '../ui/List';

export function SubscriptionSettings(): ReactNode {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const summary = useEntitlementSummary();
  return (
    <ListGroup>
      <ListRow
        art={crownArt}
        title={t('pro')}
        subtitle={summary}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
