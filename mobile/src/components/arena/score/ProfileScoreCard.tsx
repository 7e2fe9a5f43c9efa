import { MAX_PROFILE_POINTS, PROFILE_SCORE_PARTS } from '@dayring/core/arena/profileScore';
import { MAX_SCORE } from '@dayring/core/arena/tier';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScorePartBar } from './ScorePartBar';
import { spacing } from '../../../constants/tokens';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useLastDefined } from '../../../hooks/app/useLastDefined';
import { useProfileScore } from '../../../hooks/arena/useProfileScore';
import { AnimatedNumber } from '../../ui/AnimatedNumber';
import { Card } from '../../ui/Card';
import { Ring } from '../../ui/Ring';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ProfileScoreCard(): ReactNode {
  const { t } = useTranslation('arena');
  const navigation = useNavigation();
  const ringSize = useIsNarrowScreen() ? 96 : 112;
  const score = useLastDefined(useProfileScore());
  if (score === undefined) return <Skeleton height={ringSize + 2 * spacing.lg} />;
  const tierName = t(`tiers.${score.tier}`);

  return (
    <Card
      label={`${t('score.title')}: ${score.total}, ${tierName}`}
      onPress={() => navigation.navigate('ProfileScore')}
    >
      <Row gap="lg">
        <Ring progress={score.total / MAX_SCORE} size={ringSize} thickness={10}>
          <AnimatedNumber value={score.total} variant="title" maxFontSizeMultiplier={1} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {tierName}
          </Text>
        </Ring>
        <Column grow gap="sm">
          {PROFILE_SCORE_PARTS.map((part) => (
            <ScorePartBar
              key={part}
              isCompact
              part={part}
              points={score.points[part]}
              maxPoints={MAX_PROFILE_POINTS[part]}
            />
          ))}
        </Column>
      </Row>
    </Card>
  );
}
