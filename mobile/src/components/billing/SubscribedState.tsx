import type { Store } from '@dayring/core/billing/entitlement';
import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppStateChange } from '../../hooks/app/useAppStateChange';
import { useBillingStatus, useRefreshBilling } from '../../hooks/billing/useBillingStatus';
import { useEntitlementSummary } from '../../hooks/billing/useEntitlementSummary';
import { Confetti } from '../ui/Confetti';
import { StateMessage } from '../ui/StateMessage';

const MANAGE_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

export function SubscribedState({ isNew, onClose }: { isNew: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const summary = useEntitlementSummary();
  const store = useBillingStatus()?.subscription?.store;
  const refreshBilling = useRefreshBilling();

  // The user may be returning from cancelling in the store.
  useAppStateChange((status) => {
    if (status === 'active') void refreshBilling();
  });

  return (
    <>
      <StateMessage
        art={crownArt}
        title={t('subscribed.title')}
        message={summary}
        action={{ label: t('common:continue'), onPress: onClose }}
        secondaryAction={
          store && { label: t('subscribed.manage'), onPress: () => Linking.openURL(MANAGE_URLS[store]) }
        }
      />
      {isNew && <Confetti />}
    </>
  );
}
