import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeBanner } from './ChallengeBanner';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { useChallenge, useWeekBest } from '../../hooks/challenge/useChallenge';
import { Art } from '../ui/Art';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The Arena tab's card. It needs neither an account nor a connection. */
export function ChallengeCard(): ReactNode {
  const { t } = useTranslation('challenge');
  const navigation = useNavigation();
  const { weekId, movement, remainingDayCount } = useChallenge();
  const best = useWeekBest(weekId);
  const isNarrow = useIsNarrowScreen();
  const eyebrow = (
    <Text variant="caption" color="textSecondary">
      {t('title')} · {t('daysLeft', { count: remainingDayCount })}
    </Text>
  );

  return (
    <ChallengeBanner>
      {isNarrow && eyebrow}
      <Row gap="sm">
        <Column grow gap="xxs">
          {!isNarrow && eyebrow}
          <Text role="heading" variant="heading">
            {t(`movements.${movement}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {best ? t('card.best', { repCount: best.repCount }) : t('card.invitation')}
          </Text>
        </Column>
        <Art source={trophyArt} size={64} />
      </Row>
      <Button
        isCompact
        icon="videocam"
        label={t('card.start')}
        onPress={() => navigation.navigate('Challenge')}
      />
    </ChallengeBanner>
  );
}
