import type { BudgetStatus } from '@dayring/core/diary/dayBudget';
import type { LocalDate } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/themes';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDayProgress } from '../../hooks/diary/useDayProgress';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useCardSurface } from '../ui/useCardSurface';

export const BUDGET_STATUS_COLORS: Record<BudgetStatus, ColorName> = {
  empty: 'primary',
  under: 'primary',
  onTarget: 'success',
  over: 'accent',
};

/** For the parent of a week's rings. It extends into the gutters where a day would be under a touch target. */
export const WEEK_WIDTH_STYLE: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  minWidth: 7 * sizes.touchTarget,
};

interface DayRingProps {
  date: LocalDate;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect: (date: LocalDate) => unknown;
}

/** A day's number inside a ring of its calories. */
export function DayRing({ date, isSelected, hasWeekday, onSelect }: DayRingProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate, formatKcal } = useFormat();
  const cardSurface = useCardSurface();
  const { eatenKcal, progress, status } = useDayProgress(date);
  const isToday = date === useToday();
  const color = isSelected || isToday ? 'text' : 'textSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('dayLabel', { date: formatDate(date, 'full'), kcal: formatKcal(eatenKcal) })}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && cardSurface]}
    >
      {hasWeekday && (
        <Text variant="micro" color={color}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      <Ring
        size={34}
        thickness={3}
        progress={progress}
        color={BUDGET_STATUS_COLORS[status]}
        hasDottedTrack={status === 'empty' && !isToday}
      >
        <Text variant="captionStrong" color={status === 'empty' ? color : 'text'} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'day')}
        </Text>
      </Ring>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 7,
    borderRadius: radius.button,
  },
});
