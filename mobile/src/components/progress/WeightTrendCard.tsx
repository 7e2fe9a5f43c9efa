import { forecastGoal } from '@dayring/core/progress/goalForecast';
import chartArt from '@lobehub/fluent-emoji-3d/assets/1f4c9.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeightChart } from './WeightChart';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useProfile } from '../../hooks/profile/useProfile';
import { useWeightFormat } from '../../hooks/progress/useWeightFormat';
import { useCurrentTrend } from '../../hooks/progress/useWeightTrend';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { Statistic } from '../ui/Statistic';
import { Text } from '../ui/Text';

const CHART_RANGES = ['month', 'quarter', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: Infinity };

export function WeightTrendCard(): ReactNode {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { formatWeight, formatWeightChange } = useWeightFormat();
  const profile = useProfile();
  const today = useToday();
  const { trendKg, weeklyRateKg } = useCurrentTrend();
  const [chartRange, setChartRange] = useState<(typeof CHART_RANGES)[number]>('month');
  if (trendKg === null) return <Notice art={chartArt} title={t('trend.title')} message={t('trend.empty')} />;

  const forecast = forecastGoal({ profile, trendKg, weeklyRateKg, today });
  return (
    <Card gap="sm">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="cardTitle">
          {t('trend.title')}
        </Text>
        {weeklyRateKg !== null && (
          <Text variant="bodyStrong" color={forecast.status === 'onCourse' ? 'successText' : 'textSecondary'}>
            {t('trend.rate', { change: formatWeightChange(weeklyRateKg) })}
          </Text>
        )}
      </Row>
      <WeightChart dayCount={RANGE_DAY_COUNTS[chartRange]} />
      <Row gap="xs" wrap role="radiogroup" aria-label={t('trend.title')}>
        {CHART_RANGES.map((option) => (
          <Chip
            key={option}
            label={t(`trend.ranges.${option}`)}
            isSelected={option === chartRange}
            onPress={() => setChartRange(option)}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start" style={[styles.forecast, { borderColor: colors.border }]}>
        <Statistic label={t('trend.weight')} value={formatWeight(trendKg)} />
        <Statistic
          label={t('trend.goal', { weight: formatWeight(profile.goalWeightKg) })}
          value={
            forecast.status === 'onCourse'
              ? formatDate(forecast.date, 'dayMonthYear')
              : t(`trend.forecast.${forecast.status}`)
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  forecast: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
});
