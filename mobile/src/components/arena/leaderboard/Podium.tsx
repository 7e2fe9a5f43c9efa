import { calculateRank } from '@dayring/core/arena/scoreHistogram';
import type { Leaderboard } from '@dayring/core/arena/socialContracts';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ARENA_ART, getAvatarArt, TIER_ART } from '../../../constants/arenaArt';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { Art } from '../../ui/Art';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** From left to right: the second row, the first and the third. */
const STEPS = [
  { rowIndex: 1, height: 72 },
  { rowIndex: 0, height: 96 },
  { rowIndex: 2, height: 56 },
];

export const PODIUM_ROW_COUNT = STEPS.length;

interface PodiumProps {
  leaderboard: Leaderboard;
  onSelect: (nickname: string) => void;
}

export function Podium({ leaderboard: { rows, ownRow }, onSelect }: PodiumProps): ReactNode {
  const { t } = useTranslation('arena');
  const { colors, gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} style={styles.podium}>
      {STEPS.map(({ rowIndex, height }) => {
        const row = rows[rowIndex];
        const rank = row ? calculateRank(rows, row.score) : rowIndex + 1;
        return (
          <Column key={rowIndex} grow gap="sm">
            {row && (
              <Touchable
                aria-label={t('leaderboards.rowLabel', { ...row, rank, tier: t(`tiers.${row.tier}`) })}
                onPress={() => onSelect(row.nickname)}
                style={styles.player}
              >
                {rank === 1 && <Art source={ARENA_ART.crown} size={28} />}
                <Art source={getAvatarArt(row.nickname)} size={rank === 1 ? 60 : 48} />
                <Text
                  variant="captionStrong"
                  align="center"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1}
                  style={styles.nickname}
                >
                  {row.nickname === ownRow.nickname ? t('you') : row.nickname}
                </Text>
                <Row gap="xs">
                  <Art source={TIER_ART[row.tier]} size={18} />
                  <Text variant="bodyStrong">{row.score}</Text>
                </Row>
              </Touchable>
            )}
            <View aria-hidden style={[styles.step, { height, backgroundColor: colors.card }]}>
              <Text variant="title" color={row ? 'text' : 'textSecondary'}>
                {rank}
              </Text>
            </View>
          </Column>
        );
      })}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  player: { alignItems: 'center', gap: spacing.xxs },
  nickname: { alignSelf: 'stretch' },
  step: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
});
