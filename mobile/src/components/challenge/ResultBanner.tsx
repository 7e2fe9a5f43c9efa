import { getWeekMovement } from '@dayring/core/challenge/challenge';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeBanner } from './ChallengeBanner';
import { LargeNumber } from './LargeNumber';
import type { AttemptOutcome } from '../../hooks/challenge/useSaveAttempt';
import { Art } from '../ui/Art';
import { Confetti } from '../ui/Confetti';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ResultBanner({
  weekId,
  repCount,
  halfRepCount,
  previousBestRepCount,
}: AttemptOutcome): ReactNode {
  const { t } = useTranslation('challenge');
  const isPersonalBest = repCount > previousBestRepCount;

  function describeResult(): string {
    if (isPersonalBest) return t('result.newBest');
    if (repCount === previousBestRepCount) return t('result.equalBest');
    return t('result.belowBest', { count: previousBestRepCount - repCount });
  }

  return (
    <ChallengeBanner>
      <Row gap="md">
        <Column grow accessible role="group" aria-label={t('reps', { count: repCount })}>
          <LargeNumber value={repCount} />
          <Text variant="cardTitle" color="textSecondary">
            {t(`movements.${getWeekMovement(weekId)}.unit`, { count: repCount })}
          </Text>
        </Column>
        <Art source={isPersonalBest ? trophyArt : bicepsArt} size={repCount < 100 ? 96 : 64} />
      </Row>
      <Column gap="xxs">
        <Text role="heading" variant="heading">
          {describeResult()}
        </Text>
        {halfRepCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('result.halfReps', { count: halfRepCount })}
          </Text>
        )}
      </Column>
      {isPersonalBest && <Confetti />}
    </ChallengeBanner>
  );
}
