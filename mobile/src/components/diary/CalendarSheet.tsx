import { getMonth, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BUDGET_STATUS_COLORS, DayRing, WEEK_WIDTH_STYLE } from './DayRing';
import { useToday } from '../../hooks/app/useClock';
import { Button } from '../ui/Button';
import { LegendLabel } from '../ui/LegendLabel';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';

const LEGEND_STATUSES = ['under', 'onTarget', 'over'] as const;

interface CalendarSheetProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function CalendarSheet({ date: selectedDate, onSelect, onClose }: CalendarSheetProps): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const today = useToday();
  const [month, setMonth] = useState(getMonth(selectedDate));

  function selectDate(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={t('calendar')} isTitleHidden onClose={onClose}>
      <SheetBody
        footer={<Button variant="secondary" label={t('common:today')} onPress={() => selectDate(today)} />}
      >
        <Column style={WEEK_WIDTH_STYLE}>
          <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            renderDay={(date) => (
              <DayRing date={date} isSelected={date === selectedDate} onSelect={selectDate} />
            )}
          />
        </Column>
        <Row gap="lg" justify="center" wrap>
          {LEGEND_STATUSES.map((status) => (
            <LegendLabel key={status} color={BUDGET_STATUS_COLORS[status]} label={t(`legend.${status}`)} />
          ))}
        </Row>
      </SheetBody>
    </Sheet>
  );
}
