import { calculateRank } from '@dayring/core/arena/scoreHistogram';
import type { Leaderboard, LeaderboardRow } from '@dayring/core/arena/socialContracts';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Podium, PODIUM_ROW_COUNT } from './Podium';
import { getAvatarArt, TIER_ART } from '../../../constants/arenaArt';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/app/useFormat';
import { Art, ArtTile } from '../../ui/Art';
import { ListGroup } from '../../ui/List';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PlayerMenu } from '../PlayerMenu';

export function Standings({ leaderboard }: { leaderboard: Leaderboard }): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const [selectedNickname, setSelectedNickname] = useState<string | null>(null);
  const { rows, ownRow, ownRank } = leaderboard;

  function selectPlayer(nickname: string): void {
    if (nickname === ownRow.nickname) navigation.navigate('ProfileScore');
    else setSelectedNickname(nickname);
  }

  return (
    <>
      <Podium leaderboard={leaderboard} onSelect={selectPlayer} />
      <ListGroup title={t('leaderboards.ownRank')}>
        <RankRow row={ownRow} rank={ownRank} onSelect={selectPlayer} />
      </ListGroup>
      {rows.length > PODIUM_ROW_COUNT && (
        <ListGroup title={t('leaderboards.runnersUp')}>
          {rows.slice(PODIUM_ROW_COUNT).map((row) => (
            <RankRow
              key={row.nickname}
              row={row}
              rank={calculateRank(rows, row.score)}
              isHighlighted={row.nickname === ownRow.nickname}
              onSelect={selectPlayer}
            />
          ))}
        </ListGroup>
      )}
      {selectedNickname !== null && (
        <PlayerMenu nickname={selectedNickname} onClose={() => setSelectedNickname(null)} />
      )}
    </>
  );
}

interface RankRowProps {
  row: LeaderboardRow;
  rank: number;
  isHighlighted?: boolean;
  onSelect: (nickname: string) => void;
}

function RankRow({ row: { nickname, score, tier }, rank, isHighlighted, onSelect }: RankRowProps): ReactNode {
  const { t } = useTranslation('arena');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  return (
    <Touchable
      aria-label={t('leaderboards.rowLabel', { rank, nickname, score, tier: t(`tiers.${tier}`) })}
      onPress={() => onSelect(nickname)}
      style={[styles.row, isHighlighted && { backgroundColor: colors.fill }]}
    >
      <Text variant="bodyStrong" color="textSecondary" align="center" isTabular style={styles.rank}>
        {formatNumber(rank)}
      </Text>
      <ArtTile source={getAvatarArt(nickname)} size={40} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.nickname}>
        {nickname}
      </Text>
      <Art source={TIER_ART[tier]} size={22} />
      <Text variant="cardTitle" isTabular>
        {score}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  rank: { minWidth: spacing.xl },
  nickname: { flex: 1 },
});
