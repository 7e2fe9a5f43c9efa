import type { LocalDate } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../hooks/app/useClock';
import { useFormat } from '../../../hooks/app/useFormat';
import { Text } from '../../ui/Text';
import { type PressHandler, Touchable } from '../../ui/Touchable';

const CIRCLE_SIZE = 33;
const MAX_DATE_FONT_SCALE = 1.2;

interface TrainingDayProps {
  date: LocalDate;
  status: 'logged' | 'planned' | 'rest';
  hasWeekday?: boolean;
  onPress?: PressHandler;
}

/** A date in a circle that is filled once a workout is logged, and outlined while one is planned. */
export function TrainingDay({ date, status, hasWeekday, onPress }: TrainingDayProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormat();
  const isToday = date === useToday();
  const circleStyles = {
    logged: { backgroundColor: colors.success },
    planned: { borderWidth: 2, borderColor: colors.primary },
    rest: null,
  };
  // Text is dark on green in every theme.
  const textColors = {
    logged: isDark ? 'background' : 'text',
    planned: 'text',
    rest: 'textSecondary',
  } as const;

  const content = (
    <>
      {hasWeekday && (
        <Text variant="micro" color={isToday ? 'text' : 'textSecondary'}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      <View style={[styles.circle, circleStyles[status]]}>
        <Text variant="captionStrong" color={textColors[status]} maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatDate(date, 'day')}
        </Text>
      </View>
      <View style={[styles.todayDot, isToday && { backgroundColor: colors.text }]} />
    </>
  );
  if (onPress === undefined) return <View style={styles.day}>{content}</View>;

  return (
    <Touchable
      aria-label={t(`week.${status}`, { day: formatDate(date, 'weekdayDayMonth') })}
      onPress={onPress}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  todayDot: { width: spacing.xs, height: spacing.xs, borderRadius: radius.round },
});
