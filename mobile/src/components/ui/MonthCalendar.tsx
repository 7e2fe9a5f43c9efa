import {
  addMonths,
  getMonth,
  getWeekStart,
  listMonthDates,
  listWeekDates,
  type LocalDate,
  type LocalMonth,
} from '@dayring/core/time/localDate';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useFormat } from '../../hooks/app/useFormat';

interface MonthCalendarProps {
  month: LocalMonth;
  onMonthChange: (month: LocalMonth) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

/** A month's grid with arrows. The caller draws each day. */
export function MonthCalendar({ month, onMonthChange, renderDay }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const firstDate = `${month}-01`;
  const weekStarts = uniq(listMonthDates(month).map(getWeekStart));

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text role="heading" variant="cardTitle">
          {formatDate(firstDate, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {listWeekDates(firstDate).map((date) => (
          <Column key={date} grow align="center">
            <Text variant="micro" color="textSecondary">
              {formatDate(date, 'weekdayShort')}
            </Text>
          </Column>
        ))}
      </Row>
      {weekStarts.map((weekStart) => (
        <Row key={weekStart}>
          {listWeekDates(weekStart).map((date) => (
            <Column key={date} grow align="center">
              {getMonth(date) === month && renderDay(date)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
