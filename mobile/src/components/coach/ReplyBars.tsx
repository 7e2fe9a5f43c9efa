import type { CardOfType } from '@dayring/core/coach/reply';
import type { LocalDate } from '@dayring/core/time/localDate';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { METRIC_COLORS } from './metricColors';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import type { ReplyFormatter } from '../../locales/replyFormatter';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 68;
const EMPTY_BAR_HEIGHT = 4;
const MAX_LABELLED_BAR_COUNT = 14;
const MUTED_OPACITY = 0.42;

export function ReplyBars({
  card,
  formatter,
}: {
  card: CardOfType<'bars'>;
  formatter: ReplyFormatter;
}): ReactNode {
  const { metric, interval, bars, highlightedDate } = card;
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const hasBarLabels = bars.length <= MAX_LABELLED_BAR_COUNT;
  const isWeek = interval === 'day' && bars.length <= 7;

  function formatBarLabel(date: LocalDate): string {
    if (!hasBarLabels) return formatDate(date, 'dayMonth');
    return formatDate(date, interval === 'day' ? 'weekdayShort' : 'month').slice(0, isWeek ? 2 : 1);
  }

  const description = bars
    .filter(({ value }) => value > 0)
    .map(
      ({ date, value }) =>
        `${formatDate(date, interval === 'day' ? 'weekdayDayMonth' : 'monthYear')}: ${formatter.formatQuantity(metric, value)}`,
    )
    .join('; ');

  return (
    <Column gap="xs" accessible role="img" aria-label={description}>
      <Row align="flex-end" style={styles.plot}>
        {bars.map(({ date, value }) => (
          <Column key={date} grow align="center">
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(EMPTY_BAR_HEIGHT, (PLOT_HEIGHT * value) / maxValue),
                  backgroundColor: colors[value > 0 ? METRIC_COLORS[metric] : 'border'],
                  opacity:
                    value > 0 && highlightedDate !== null && date !== highlightedDate ? MUTED_OPACITY : 1,
                },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        {(hasBarLabels ? bars : compact([bars[0], bars.at(-1)])).map(({ date }) => (
          <Column key={date} grow={hasBarLabels} align="center">
            <Text variant="micro" color="textSecondary">
              {formatBarLabel(date)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  bar: { width: '64%', maxWidth: 32, borderRadius: 7 },
});
