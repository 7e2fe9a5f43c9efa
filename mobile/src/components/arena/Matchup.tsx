import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ARENA_ART } from '../../constants/arenaArt';
import type { ColorName } from '../../constants/themes';
import { spacing } from '../../constants/tokens';
import { AnimatedNumber } from '../ui/AnimatedNumber';
import { Art, ArtTile } from '../ui/Art';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface Participant {
  art: number;
  name: string;
  /** Null before the contest begins. */
  score: number | null;
}

interface MatchupProps {
  own: Participant;
  opponent: Participant;
  /** "large" is for the top of a screen. "wide" gives each name half of the width, under its score. */
  variant: 'compact' | 'wide' | 'large';
  barColor?: ColorName;
}

/** The two sides of a duel or a battle, over a bar that shows the own side's share of the points. */
export function Matchup({ own, opponent, variant, barColor = 'accent' }: MatchupProps): ReactNode {
  const { t } = useTranslation('arena');
  const Side = variant === 'wide' ? WideSide : CompactSide;
  const ownScore = own.score ?? 0;
  const totalScore = ownScore + (opponent.score ?? 0);
  return (
    <Column gap="md">
      {variant === 'large' ? (
        <Row align="flex-start">
          <LargeSide {...own} />
          <View style={styles.swords}>
            <Art source={ARENA_ART.swords} />
          </View>
          <LargeSide {...opponent} />
        </Row>
      ) : (
        <Row gap="md" align="flex-start">
          <Side {...own} />
          {variant === 'wide' && own.score === null && <Art source={ARENA_ART.swords} />}
          <Side {...opponent} isMirrored />
        </Row>
      )}
      {own.score !== null && (
        <ProgressBar
          progress={totalScore === 0 ? 0.5 : ownScore / totalScore}
          label={t('pointShare', { name: own.name })}
          color={barColor}
          height={8}
        />
      )}
    </Column>
  );
}

function LargeSide({ art, name, score }: Participant): ReactNode {
  return (
    <Column grow accessible align="center" gap="xs">
      <ArtTile source={art} size={76} />
      {score !== null && <AnimatedNumber value={score} variant="hero" />}
      <Text variant="captionStrong" color="textSecondary" align="center">
        {name}
      </Text>
    </Column>
  );
}

interface SideProps extends Participant {
  isMirrored?: boolean;
}

function WideSide({ art, name, score, isMirrored }: SideProps): ReactNode {
  return (
    <Column grow accessible gap="xs">
      <Row gap="sm" style={isMirrored && styles.mirrored}>
        <ArtTile source={art} />
        {score !== null && <AnimatedNumber value={score} variant="title" />}
      </Row>
      <Text variant="captionStrong" align={isMirrored ? 'right' : undefined} numberOfLines={2}>
        {name}
      </Text>
    </Column>
  );
}

function CompactSide({ art, name, score, isMirrored }: SideProps): ReactNode {
  const align = isMirrored ? 'right' : undefined;
  return (
    <Row grow accessible gap="sm" align="flex-start" style={isMirrored && styles.mirrored}>
      <ArtTile source={art} />
      <Column grow>
        {score !== null && <AnimatedNumber value={score} variant="heading" align={align} />}
        <Text variant="caption" color="textSecondary" align={align} numberOfLines={2}>
          {name}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  swords: { paddingTop: spacing.xl },
  mirrored: { flexDirection: 'row-reverse' },
});
