import type { PersonalRecord } from '@dayring/core/workouts/personalRecords';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Art } from '../../ui/Art';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function RecordLabel({ record, artSize }: { record: PersonalRecord; artSize: number }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatMetric } = useWorkoutFormat();
  const { metric, value, previousValue } = record;

  return (
    <Row gap="md" accessible>
      <Art source={trophyArt} size={artSize} />
      <Column grow>
        <Text variant="bodyStrong">{t('records.new', { value: formatMetric(metric, value) })}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`records.metric.${metric}`)} ·{' '}
          {t('records.previous', { value: formatMetric(metric, previousValue) })}
        </Text>
      </Column>
    </Row>
  );
}
