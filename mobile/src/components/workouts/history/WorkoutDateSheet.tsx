import { getMonth, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingDay } from './TrainingDay';
import { useToday } from '../../../hooks/app/useClock';
import { MonthCalendar } from '../../ui/MonthCalendar';
import { Sheet, SheetBody } from '../../ui/Sheet';

interface WorkoutDateSheetProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => unknown;
  onClose: () => void;
}

/** Picks the day on which a workout took place: today or an earlier one. */
export function WorkoutDateSheet({ date: workoutDate, onSelect, onClose }: WorkoutDateSheetProps): ReactNode {
  const { t } = useTranslation('workouts');
  const today = useToday();
  const [month, setMonth] = useState(getMonth(workoutDate));

  return (
    <Sheet title={t('plan.move')} onClose={onClose}>
      <SheetBody>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          renderDay={(date) =>
            date <= today && (
              <TrainingDay
                date={date}
                status={date === workoutDate ? 'logged' : 'rest'}
                onPress={() => onSelect(date)}
              />
            )
          }
        />
      </SheetBody>
    </Sheet>
  );
}
