import crownArt from '@lobehub/fluent-emoji-3d/assets/1f451.webp';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LegalLinks } from './LegalLinks';
import { PlanCard } from './PlanCard';
import { PRO_FEATURE_ART, PRO_FEATURES } from './proFeatures';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { useEntitlementSummary } from '../../hooks/billing/useEntitlementSummary';
import type { Paywall } from '../../hooks/billing/usePaywall';
import { Art } from '../ui/Art';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/List';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLAN_CARD_HEIGHT = 72;

export function PaywallOffer({ paywall }: { paywall: Paywall }): ReactNode {
  const { t } = useTranslation('billing');
  const { gradient } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const summary = useEntitlementSummary();

  return (
    <>
      <ScrollView bounces={false}>
        <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
          {!isNarrow && <Art source={crownArt} size={64} />}
          <Text variant="captionStrong">{summary}</Text>
          <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {t('offer.title')}
          </Text>
        </LinearGradient>
        <Column gap="sm" style={styles.body}>
          <View>
            {PRO_FEATURES.map((feature) => (
              <ListRow
                key={feature}
                art={PRO_FEATURE_ART[feature]}
                title={t(`features.${feature}.title`)}
                subtitle={t(`features.${feature}.description`)}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary" align="center">
            {t('offer.terms')}
          </Text>
        </Column>
        <LegalLinks />
      </ScrollView>
      <OfferFooter paywall={paywall} />
    </>
  );
}

/** The price stays beside the button that agrees to it, however far the offer is scrolled. */
function OfferFooter({ paywall }: { paywall: Paywall }): ReactNode {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const { plan, message, runningAction, runAction } = paywall;
  const freePeriod = plan?.freePeriod;
  const isFailure = message === 'purchaseFailed' || message === 'restoreFailed';

  return (
    <Column gap="sm" style={[styles.footer, { borderColor: colors.border }]}>
      {plan ? <PlanCard plan={plan} /> : <Skeleton height={PLAN_CARD_HEIGHT} borderRadius={radius.button} />}
      {message !== null && (
        <Text role="alert" variant="captionStrong" color={isFailure ? 'dangerText' : 'text'} align="center">
          {t(`messages.${message}`)}
        </Text>
      )}
      <View>
        <Button
          label={
            freePeriod
              ? t('offer.tryFree', { period: t(`period.${freePeriod.unit}`, { count: freePeriod.count }) })
              : t('offer.subscribe')
          }
          isLoading={runningAction === 'purchase'}
          disabled={plan === undefined || runningAction === 'restore'}
          onPress={() => runAction('purchase')}
        />
        <Button
          variant="plain"
          isCompact
          label={t('offer.restore')}
          isLoading={runningAction === 'restore'}
          disabled={runningAction === 'purchase'}
          onPress={() => runAction('restore')}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.lg,
  },
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
