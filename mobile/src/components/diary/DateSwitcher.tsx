import { addDays, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarSheet } from './CalendarSheet';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';

/** A date between day arrows. Tapping the date opens the calendar. */
export function DateSwitcher({
  date,
  onChange,
}: {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Button
        isCompact
        variant="plain"
        icon="calendar-clear-outline"
        label={formatDay(date, today)}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.date}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isCalendarOpen && (
        <CalendarSheet date={date} onSelect={onChange} onClose={() => setIsCalendarOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
});
