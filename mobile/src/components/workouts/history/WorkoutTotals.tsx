import { getDurationMinutes, type WorkoutSummary } from '@dayring/core/workouts/workoutSummary';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/app/useFormat';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function WorkoutTotals({ summaries }: { summaries: readonly WorkoutSummary[] }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatNumber } = useFormat();
  const { formatMinutes, formatLoad } = useWorkoutFormat();
  const isNarrow = useIsNarrowScreen();
  const totals = [
    { label: t('summary.duration'), text: formatMinutes(sumBy(summaries, getDurationMinutes)) },
    { label: t('summary.sets'), text: formatNumber(sumBy(summaries, ({ setCount }) => setCount)) },
    {
      label: t('summary.volume'),
      text: formatLoad(
        sumBy(summaries, ({ volumeKg }) => volumeKg),
        0,
      ),
    },
  ];

  return (
    <Card>
      <Row gap="md" justify="space-around" wrap>
        {totals.map(({ label, text }) => (
          <Column key={label} accessible align="center">
            <Text variant={isNarrow ? 'cardTitle' : 'heading'}>{text}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
