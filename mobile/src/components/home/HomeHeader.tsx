import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { CalendarSheet } from '../diary/CalendarSheet';
import { TabHeader } from '../navigation/TabHeader';
import { IconButton } from '../ui/IconButton';

/** Shows the app's name for today, and the date with a way back for any other day. */
export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['diary', 'common']);
  const { formatDay } = useFormat();
  const { date, selectDate } = useSelectedDate();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isToday = date === today;

  return (
    <>
      <TabHeader
        title={isToday ? t('common:appName') : formatDay(date, today)}
        hasLogo={isToday}
        actions={
          <>
            {!isToday && (
              <IconButton
                icon="arrow-undo"
                variant="primary"
                label={t('backToToday')}
                onPress={() => selectDate(today)}
              />
            )}
            <IconButton
              icon="calendar-clear-outline"
              label={t('calendar')}
              onPress={() => setIsCalendarOpen(true)}
            />
          </>
        }
      />
      {isCalendarOpen && (
        <CalendarSheet date={date} onSelect={selectDate} onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
