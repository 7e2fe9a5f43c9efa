import type { DayStatus, StreakHistory } from '@dayring/core/streak/replayStreak';
import {
  addDays,
  getIsoWeekday,
  getMonth,
  listMonthDates,
  type LocalDate,
} from '@dayring/core/time/localDate';
import { union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/themes';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDayStatuses } from '../../hooks/streak/useStreak';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const STATUS_ICONS: Record<DayStatus, { name: IconName; color: ColorName }> = {
  successful: { name: 'flame', color: 'accent' },
  covered: { name: 'shield', color: 'fat' },
  repaired: { name: 'bandage', color: 'successText' },
  skipped: { name: 'airplane', color: 'text' },
  missed: { name: 'close', color: 'textSecondary' },
};
const MARK_SIZE = 13;
const COMMON_STATUSES: DayStatus[] = ['successful', 'covered', 'missed'];

export function StreakCalendar(): ReactNode {
  const { t } = useTranslation('streak');
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const statuses = useDayStatuses(listMonthDates(month)) ?? {};

  return (
    <Card gap="md" style={styles.card}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        renderDay={(date) => <StreakDay date={date} statuses={statuses} isToday={date === today} />}
      />
      <Row gap="md" justify="center" wrap aria-hidden>
        {union(COMMON_STATUSES, Object.values(statuses)).map((status) => (
          <Row key={status} gap="xs">
            <Icon {...STATUS_ICONS[status]} size={14} />
            <Text variant="caption" color="textSecondary">
              {t(`statuses.${status}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function isInStreak(status: DayStatus | undefined): boolean {
  return status !== undefined && status !== 'missed';
}

interface StreakDayProps {
  date: LocalDate;
  statuses: StreakHistory['statuses'];
  isToday: boolean;
}

/** The days of one streak join into a band along their week. */
function StreakDay({ date, statuses, isToday }: StreakDayProps): ReactNode {
  const { t } = useTranslation('streak');
  const { formatDate } = useFormat();
  const { colors, gradient } = useTheme();
  const status = statuses[date];
  const weekday = getIsoWeekday(date);
  const fullDate = formatDate(date, 'full');

  return (
    <View
      accessible
      role="img"
      aria-label={status ? `${fullDate}: ${t(`statuses.${status}`)}` : fullDate}
      style={[
        styles.day,
        isInStreak(status) && { backgroundColor: gradient[0] },
        (weekday === 1 || !isInStreak(statuses[addDays(date, -1)])) && styles.bandStart,
        (weekday === 7 || !isInStreak(statuses[addDays(date, 1)])) && styles.bandEnd,
      ]}
    >
      {isToday && <View style={[styles.todayOutline, { borderColor: colors.primary }]} />}
      <Text variant="captionStrong" color={isToday || isInStreak(status) ? 'text' : 'textSecondary'}>
        {formatDate(date, 'day')}
      </Text>
      <View style={styles.mark}>
        {status && <Icon {...STATUS_ICONS[status]} size={MARK_SIZE} />}
        {!status && isToday && <Icon name="flame-outline" color="textSecondary" size={MARK_SIZE} />}
      </View>
    </View>
  );
}

const BAND_RADIUS = 14;

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
  day: { alignSelf: 'stretch', minHeight: 42, alignItems: 'center', justifyContent: 'center' },
  // Every day keeps room for a mark, so that the numbers of a week line up.
  mark: { height: MARK_SIZE + 1 },
  bandStart: { borderTopLeftRadius: BAND_RADIUS, borderBottomLeftRadius: BAND_RADIUS },
  bandEnd: { borderTopRightRadius: BAND_RADIUS, borderBottomRightRadius: BAND_RADIUS },
  todayOutline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: BAND_RADIUS },
});
