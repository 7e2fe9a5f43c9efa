import { listAxisValues } from '@dayring/core/progress/axisValues';
import { convertFromMetric } from '@dayring/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useLastDefined } from '../../hooks/app/useLastDefined';
import { useWeightTrend } from '../../hooks/progress/useWeightTrend';
import { type ChartPoint, LineChart } from '../ui/LineChart';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const MAX_POINT_COUNT = 100;

/** The weigh-ins of the last `dayCount` days as dots, under their trend. */
export function WeightChart({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation('progress');
  const { units, formatNumber } = useFormat();
  const trend = useLastDefined(useWeightTrend(dayCount));
  if (trend === undefined) return <Skeleton height={150} borderRadius={radius.field} />;
  if (trend.length < 2)
    return (
      <Text variant="caption" color="textSecondary">
        {t('trend.emptyRange')}
      </Text>
    );

  const stride = Math.ceil(trend.length / MAX_POINT_COUNT);
  const shownTrend = trend.filter((_point, index) => index % stride === 0 || index === trend.length - 1);
  const listPoints = (field: 'kg' | 'trendKg'): ChartPoint[] =>
    shownTrend.map((point) => ({
      date: point.date,
      value: convertFromMetric(point[field], units.bodyWeight),
    }));
  const points = listPoints('trendKg');
  const samples = listPoints('kg');

  return (
    <LineChart
      label={t('trend.title')}
      points={points}
      samples={samples}
      axisValues={listAxisValues([...points, ...samples].map(({ value }) => value))}
      color="fat"
      formatValue={(value) => formatNumber(value, 1)}
    />
  );
}
