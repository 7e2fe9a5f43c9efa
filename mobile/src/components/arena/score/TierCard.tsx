import type { ProfileScore } from '@dayring/core/arena/profileScore';
import { getNextTier, MAX_SCORE, TIER_MIN_SCORES, TIERS } from '@dayring/core/arena/tier';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TIER_ART } from '../../../constants/arenaArt';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { AnimatedNumber } from '../../ui/AnimatedNumber';
import { Art } from '../../ui/Art';
import { Card } from '../../ui/Card';
import { Ring } from '../../ui/Ring';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** The profile score over the five tiers, with the current one highlighted. */
export function TierCard({ score: { total, tier: currentTier } }: { score: ProfileScore }): ReactNode {
  const { t } = useTranslation('arena');
  const { colors } = useTheme();
  const nextTier = getNextTier(total);
  return (
    <Card gap="lg" style={styles.card}>
      <Column align="center" gap="sm">
        <Ring progress={total / MAX_SCORE} size={156} thickness={12}>
          <Art source={TIER_ART[currentTier]} size={40} />
          <AnimatedNumber value={total} variant="hero" />
        </Ring>
        <Column align="center">
          <Text variant="heading">{t(`tiers.${currentTier}`)}</Text>
          <Text color="textSecondary" align="center">
            {nextTier
              ? t('score.nextTier', {
                  count: TIER_MIN_SCORES[nextTier] - total,
                  tier: t(`tiers.${nextTier}`),
                })
              : t('score.topTier')}
          </Text>
        </Column>
      </Column>
      <Row>
        {TIERS.map((tier) => (
          <Column
            key={tier}
            grow
            accessible
            align="center"
            gap="xxs"
            style={[styles.tier, tier === currentTier && { backgroundColor: colors.fill }]}
          >
            <View style={total < TIER_MIN_SCORES[tier] && styles.locked}>
              <Art source={TIER_ART[tier]} />
            </View>
            <Text variant="micro" numberOfLines={1} adjustsFontSizeToFit>
              {t(`tiers.${tier}`)}
            </Text>
            <Text variant="micro" color="textSecondary">
              {TIER_MIN_SCORES[tier]}+
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xl },
  tier: { paddingVertical: spacing.sm, borderRadius: radius.button },
  locked: { opacity: 0.35 },
});
