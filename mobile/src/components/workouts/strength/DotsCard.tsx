import { DOTS_LIFTS } from '@dayring/core/exercises/exercise';
import {
  type BestLifts,
  calculateDots,
  type Lifter,
  listMissingLifts,
} from '@dayring/core/workouts/strength/dots';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/app/useFormat';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Art } from '../../ui/Art';
import { GradientCard } from '../../ui/GradientCard';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function DotsCard({ lifter, bestLifts }: { lifter: Lifter; bestLifts: BestLifts }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatNumber } = useFormat();
  const { formatLoad } = useWorkoutFormat();
  const missingLifts = listMissingLifts(bestLifts);
  const isComplete = missingLifts.length === 0;
  const totalKg = sum(Object.values(bestLifts));

  return (
    <GradientCard>
      <Column accessible align="center" gap="xxs">
        {isComplete ? (
          <Text variant="hero">{formatNumber(calculateDots({ ...lifter, totalKg }), 2)}</Text>
        ) : (
          <Art source={trophyArt} size={56} />
        )}
        <Text variant="cardTitle">{t('strength.dots')}</Text>
        <Text variant="caption" align="center">
          {isComplete
            ? t('strength.total', {
                total: formatLoad(totalKg, 1),
                bodyweight: formatLoad(lifter.bodyweightKg, 1),
              })
            : t('strength.missing', {
                lifts: missingLifts.map((lift) => t(`strength.lifts.${lift}`).toLowerCase()).join(', '),
              })}
        </Text>
      </Column>
      <Row align="flex-start">
        {DOTS_LIFTS.map((lift) => (
          <Column key={lift} grow accessible align="center">
            <Text variant="cardTitle">{bestLifts[lift] > 0 ? formatLoad(bestLifts[lift], 1) : '—'}</Text>
            <Text variant="caption" align="center">
              {t(`strength.lifts.${lift}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </GradientCard>
  );
}
