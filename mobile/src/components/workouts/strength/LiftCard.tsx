import type { DotsLift } from '@dayring/core/exercises/exercise';
import type { MetricPoint } from '@dayring/core/workouts/personalRecords';
import type { Lifter } from '@dayring/core/workouts/strength/dots';
import { getBestValue } from '@dayring/core/workouts/strength/liftHistory';
import { MAX_ESTIMATE_REPS } from '@dayring/core/workouts/strength/oneRepMax';
import { getStandardKg, rankLift, STRENGTH_LEVELS } from '@dayring/core/workouts/strength/standards';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricChart } from './MetricChart';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface LiftCardProps {
  lifter: Lifter;
  lift: DotsLift;
  history: readonly MetricPoint[];
}

/** One lift's best estimated 1RM, its level among the standards, and its chart. */
export function LiftCard({ lifter, lift, history }: LiftCardProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatLoad } = useWorkoutFormat();
  const standardInput = { ...lifter, lift };
  const bestKg = getBestValue(history);
  const { level, next } = rankLift(standardInput, bestKg);

  function describeNextLevel(): string {
    if (bestKg === 0) return t('strength.noLift', { max: MAX_ESTIMATE_REPS });
    return next
      ? t('strength.toNext', {
          load: formatLoad(next.remainingKg, 1),
          level: t(`strength.levels.${next.level}`),
        })
      : t('strength.topLevel');
  }

  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <Column grow>
          <Text role="heading" variant="heading">
            {t(`strength.lifts.${lift}`)}
          </Text>
          {bestKg > 0 && (
            <Text variant="captionStrong" color="successText">
              {level ? t(`strength.levels.${level}`) : t('strength.unranked')}
            </Text>
          )}
        </Column>
        {bestKg > 0 && (
          <Column accessible align="flex-end">
            <Text variant="heading">{formatLoad(bestKg, 1)}</Text>
            <Text variant="caption" color="textSecondary">
              {t('records.metric.oneRepMaxKg')}
            </Text>
          </Column>
        )}
      </Row>
      <Row gap="xs" align="flex-start">
        {STRENGTH_LEVELS.map((scaleLevel) => {
          const standardKg = getStandardKg(standardInput, scaleLevel);
          const isNextLevel = scaleLevel === next?.level;
          return (
            <Column key={scaleLevel} grow gap="xs">
              <ProgressBar
                color="success"
                label={t(`strength.levels.${scaleLevel}`)}
                progress={isNextLevel ? next.progress : Number(bestKg >= standardKg)}
              />
              <Text variant="micro" color={isNextLevel ? 'text' : 'textSecondary'} align="right">
                {formatLoad(standardKg, 0)}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text color="textSecondary">{describeNextLevel()}</Text>
      {bestKg > 0 && <MetricChart metric="oneRepMaxKg" points={history} />}
    </Card>
  );
}
