import { MAX_CLAN_MEMBER_COUNT } from '@dayring/core/arena/clan';
import type { ClanDetails } from '@dayring/core/arena/clanContracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMBLEM_ART } from '../../../constants/arenaArt';
import { spacing } from '../../../constants/tokens';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { AnimatedNumber } from '../../ui/AnimatedNumber';
import { Art } from '../../ui/Art';
import { GradientCard } from '../../ui/GradientCard';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ClanBanner({ clan }: { clan: ClanDetails }): ReactNode {
  const { t } = useTranslation('arena');
  const isNarrow = useIsNarrowScreen();
  return (
    <GradientCard style={styles.banner}>
      <Art source={EMBLEM_ART[clan.emblem]} size={80} />
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'} align="center">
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
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: spacing.sm },
  figures: { alignSelf: 'stretch' },
});
