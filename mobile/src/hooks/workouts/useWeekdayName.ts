import { addDays, getWeekStart } from '@dayring/core/time/localDate';

import { useToday } from '../app/useClock';
import { useFormat } from '../app/useFormat';

/** Returns a function that names an ISO weekday. */
export function useWeekdayName(style: 'weekday' | 'weekdayShort' = 'weekday'): (weekday: number) => string {
  const { formatDate } = useFormat();
  const monday = getWeekStart(useToday());
  return (weekday) => formatDate(addDays(monday, weekday - 1), style);
}
