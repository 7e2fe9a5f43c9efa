import storeArt from '@lobehub/fluent-emoji-3d/assets/1f3ea.webp';
import receiptArt from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import hourglassArt from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { PaywallFrame } from '../../components/billing/PaywallFrame';
import { PaywallOffer } from '../../components/billing/PaywallOffer';
import { SubscribedState } from '../../components/billing/SubscribedState';
import { NeedsConnection } from '../../components/ui/NeedsConnection';
import { StateMessage } from '../../components/ui/StateMessage';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { type Paywall, usePaywall } from '../../hooks/billing/usePaywall';

export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const paywall = usePaywall();
  const closePaywall = (): void => navigation.goBack();

  return (
    <PaywallFrame onClose={closePaywall}>
      {paywall.state === 'offer' ? (
        <PaywallOffer paywall={paywall} />
      ) : (
        <ScrollView bounces={false} contentContainerStyle={styles.status}>
          <PaywallStatus paywall={paywall} onClose={closePaywall} />
        </ScrollView>
      )}
    </PaywallFrame>
  );
}

function PaywallStatus({ paywall, onClose }: { paywall: Paywall; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const { colors } = useTheme();
  const retryAction = { label: t('common:retry'), onPress: paywall.retry };

  switch (paywall.state) {
    case 'subscribed':
      return <SubscribedState isNew={paywall.hasActed} onClose={onClose} />;
    case 'pending':
      return (
        <StateMessage
          art={hourglassArt}
          title={t('pending.title')}
          message={t('pending.message')}
          action={{ label: t('common:done'), onPress: onClose }}
        />
      );
    case 'confirming':
      return (
        <>
          <StateMessage art={receiptArt} title={t('confirming.title')} message={t('confirming.message')} />
          <ActivityIndicator aria-label={t('common:loading')} color={colors.text} style={styles.spinner} />
        </>
      );
    case 'unconfirmed':
      return (
        <StateMessage
          art={receiptArt}
          title={t('unconfirmed.title')}
          message={t('unconfirmed.message')}
          action={retryAction}
        />
      );
    case 'storeUnavailable':
      return (
        <StateMessage
          art={storeArt}
          title={t('storeUnavailable.title')}
          message={t('storeUnavailable.message')}
          action={retryAction}
        />
      );
    case 'needsConnection':
      return <NeedsConnection message={t('needsConnection')} onRetry={paywall.retry} />;
  }
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  spinner: { marginBottom: spacing.xxl },
});
