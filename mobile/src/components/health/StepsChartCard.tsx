import type { ActivityHistory } from '@dayring/core/health/activity';
import type { LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { AnimatedNumber } from '../ui/AnimatedNumber';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 4;
const MAX_LABELLED_BAR_COUNT = 7;
const DIMMED_OPACITY = 0.4;

/** A bar for each date, under the figures of the bar that was last tapped. */
export function StepsChartCard({
  dates,
  history,
}: {
  dates: LocalDate[];
  history: ActivityHistory;
}): ReactNode {
  const { t } = useTranslation('health');
  const { colors } = useTheme();
  const { formatDate, formatDay, formatKcal, formatNumber } = useFormat();
  const today = useToday();
  const [tappedDate, setTappedDate] = useState(useSelectedDate().date);

  const shownDate = dates.includes(tappedDate) ? tappedDate : today;
  const getSteps = (date: LocalDate): number => history[date]?.steps ?? 0;
  const maxSteps = Math.max(1, ...dates.map(getSteps));
  const isDense = dates.length > MAX_LABELLED_BAR_COUNT;
  const labelledDates = isDense ? [dates[0] ?? today, today] : dates;

  return (
    <Card gap="lg">
      <Column>
        <Text variant="captionStrong" color="textSecondary">
          {formatDay(shownDate, today)}
        </Text>
        <Row gap="sm" align="baseline">
          <AnimatedNumber variant="hero" value={getSteps(shownDate)} />
          <Text variant="bodyStrong">{t('stepUnit', { count: getSteps(shownDate) })}</Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('activeEnergy', { kcal: formatKcal(history[shownDate]?.activeKcal ?? 0) })}
        </Text>
      </Column>
      <Column gap="sm">
        <Row>
          {dates.map((date) => (
            <Touchable
              key={date}
              role="radio"
              aria-checked={date === shownDate}
              aria-label={`${formatDay(date, today)}: ${formatNumber(getSteps(date))}`}
              onPress={() => setTappedDate(date)}
              style={[styles.barSlot, isDense && styles.denseBarSlot]}
            >
              <View
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * getSteps(date)) / maxSteps),
                  borderRadius: spacing.sm,
                  backgroundColor: colors.success,
                  opacity: date === shownDate ? 1 : DIMMED_OPACITY,
                }}
              />
            </Touchable>
          ))}
        </Row>
        <Row justify="space-between" aria-hidden>
          {labelledDates.map((date) => (
            <Text
              key={date}
              variant="micro"
              color="textSecondary"
              align="center"
              style={!isDense && styles.barLabel}
            >
              {formatDate(date, isDense ? 'dayMonth' : 'weekdayShort')}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  barSlot: { flex: 1, height: CHART_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 6 },
  denseBarSlot: { paddingHorizontal: 1.5 },
  barLabel: { flex: 1 },
});
