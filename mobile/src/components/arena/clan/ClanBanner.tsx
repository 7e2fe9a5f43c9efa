import { MAX_CLAN_MEMBER_COUNT } from '@dayring/core/arena/clan';
import type { ClanDetails } from '@dayring/core/arena/clanContracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMBLEM_ART } from '../../../constants/arenaArt';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { AnimatedNumber } from '../../ui/AnimatedNumber';
import { Art } from '../../ui/Art';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ClanBanner({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const { gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.banner}>
      <Art source={EMBLEM_ART[clan.emblem]} size={80} />
      <Text role="heading" variant="title" align="center">
        {clan.isBlocked ? t('moderation.blockedClan') : clan.name}
      </Text>
      <Row align="flex-start" style={styles.figures}>
        <Column grow accessible align="center">
          <AnimatedNumber value={clan.weekScore} variant="heading" />
          <Text variant="caption" align="center">
            {t('clan.weekScore')}
          </Text>
        </Column>
        <Column grow accessible align="center">
          <Text variant="heading">
            {clan.memberCount} / {MAX_CLAN_MEMBER_COUNT}
          </Text>
          <Text variant="caption" align="center">
            {t('clan.members')}
          </Text>
        </Column>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  figures: { alignSelf: 'stretch' },
});
