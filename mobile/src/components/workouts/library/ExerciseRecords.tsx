import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { listMetricPoints, RECORD_METRICS } from '@dayring/core/workouts/personalRecords';
import trophyArt from '@lobehub/fluent-emoji-3d/assets/1f3c6.webp';
import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/app/useFormat';
import { useDailyBests } from '../../../hooks/workouts/useBests';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { ArtTile } from '../../ui/Art';
import { Card } from '../../ui/Card';
import { SkeletonList } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { StateMessage } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { MetricChart } from '../strength/MetricChart';

export function ExerciseRecords({ exercise }: { exercise: LibraryExercise }): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatDate } = useFormat();
  const { formatMetric } = useWorkoutFormat();
  const dailyBests = useDailyBests(exercise.id);
  if (dailyBests === undefined) return <SkeletonList rowCount={2} />;

  const records = RECORD_METRICS[exercise.measure].flatMap((metric) => {
    const points = listMetricPoints(dailyBests, metric);
    const bestPoint = maxBy(points, ({ value }) => value);
    return bestPoint === undefined ? [] : [{ metric, points, bestPoint }];
  });
  if (records.length === 0)
    return <StateMessage art={trophyArt} title={t('detail.emptyTitle')} message={t('detail.emptyMessage')} />;

  return records.map(({ metric, points, bestPoint }) => (
    <Card key={metric} gap="md">
      <Row gap="md">
        <Column grow>
          <Text role="heading" variant="caption" color="textSecondary">
            {t(`records.metric.${metric}`)} · {formatDate(bestPoint.date, 'dayMonthYear')}
          </Text>
          <Text variant="title">{formatMetric(metric, bestPoint.value)}</Text>
        </Column>
        <ArtTile source={trophyArt} />
      </Row>
      <MetricChart metric={metric} points={points} />
    </Card>
  ));
}
