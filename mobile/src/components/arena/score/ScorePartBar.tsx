import type { DayScorePart } from '@dayring/core/arena/dayScore';
import type { ProfileScorePart } from '@dayring/core/arena/profileScore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCORE_PART_STYLES } from '../../../constants/arenaArt';
import { ArtTile } from '../../ui/Art';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ScorePartProps {
  part: DayScorePart | ProfileScorePart;
  points: number;
  maxPoints: number;
}

export function ScorePartBar({
  part,
  points,
  maxPoints,
  isCompact,
}: ScorePartProps & { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('arena');
  const label = t(`parts.${part}`);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text
          variant={isCompact ? 'caption' : 'bodyStrong'}
          color={isCompact ? 'textSecondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{points}</Text> / {maxPoints}
        </Text>
      </Row>
      <ProgressBar progress={points / maxPoints} label={label} color={SCORE_PART_STYLES[part].color} />
    </Column>
  );
}

export function ScorePartRow({ caption, ...barProps }: ScorePartProps & { caption: string }): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <ArtTile source={SCORE_PART_STYLES[barProps.part].art} />
      <Column grow gap="xs">
        <ScorePartBar {...barProps} />
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
