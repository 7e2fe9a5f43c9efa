import { countDaysBetween } from '@dayring/core/time/localDate';
import type { MetricPoint, RecordMetric } from '@dayring/core/workouts/personalRecords';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/app/useClock';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { Chip } from '../../ui/Chip';
import { LineChart } from '../../ui/LineChart';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const CHART_RANGES = ['quarter', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = { quarter: 92, year: 365, all: Infinity };

export function MetricChart({
  metric,
  points,
}: {
  metric: RecordMetric;
  points: readonly MetricPoint[];
}): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatMetric } = useWorkoutFormat();
  const today = useToday();
  const [chartRange, setChartRange] = useState<(typeof CHART_RANGES)[number]>('quarter');
  const shownPoints = points.filter(
    ({ date }) => countDaysBetween(date, today) <= RANGE_DAY_COUNTS[chartRange],
  );

  return (
    <Column gap="xs">
      {shownPoints.length > 1 ? (
        <LineChart
          label={t(`records.metric.${metric}`)}
          points={shownPoints}
          color="accent"
          formatValue={(value) => formatMetric(metric, value)}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('chart.empty')}
        </Text>
      )}
      <Row gap="sm" wrap>
        {CHART_RANGES.map((option) => (
          <Chip
            key={option}
            label={t(`chart.${option}`)}
            isSelected={option === chartRange}
            onPress={() => setChartRange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
