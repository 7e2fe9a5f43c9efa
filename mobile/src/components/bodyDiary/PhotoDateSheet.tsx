import { getMonth, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PhotoDateSheetProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => unknown;
  onClose: () => void;
}

export function PhotoDateSheet({ date: photoDate, onSelect, onClose }: PhotoDateSheetProps): ReactNode {
  const { t } = useTranslation('bodyDiary');
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(photoDate));

  function renderDay(date: LocalDate): ReactNode {
    const isSelected = date === photoDate;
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
    <Sheet title={t('changeDate')} onClose={onClose}>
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
