import { getMonth, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PastDateSheetProps {
  title: string;
  date: LocalDate;
  onSelect: (date: LocalDate) => unknown;
  onClose: () => void;
}

/** Picks today or an earlier date. */
export function PastDateSheet({
  title,
  date: selectedDate,
  onSelect,
  onClose,
}: PastDateSheetProps): ReactNode {
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate));

  function renderDay(date: LocalDate): ReactNode {
    const isSelected = date === selectedDate;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'full')}
        disabled={date > today}
        onPress={() => onSelect(date)}
        style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
      >
        <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {formatDate(date, 'day')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetBody>
        <MonthCalendar month={month} onMonthChange={setMonth} renderDay={renderDay} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
