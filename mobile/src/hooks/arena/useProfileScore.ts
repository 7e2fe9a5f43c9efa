import {
  calculateProfileScore,
  DISCIPLINE_DAY_COUNT,
  type ProfileScore,
} from '@dayring/core/arena/profileScore';
import { completedDaysIndex } from '@dayring/core/blocks/completedDays';
import { addDays, listDates, listMonths } from '@dayring/core/time/localDate';

import { useToday } from '../app/useClock';
import { useIndex } from '../diary/useRecords';
import { useGoalProgress } from '../profile/useGoalProgress';
import { useStreak } from '../streak/useStreak';

/** Returns undefined while the diary loads. */
export function useProfileScore(): ProfileScore | undefined {
  const today = useToday();
  const startDate = addDays(today, 1 - DISCIPLINE_DAY_COUNT);
  const streak = useStreak();
  const goalProgress = useGoalProgress();
  const completedDayCount = useIndex(
    completedDaysIndex,
    listMonths(startDate, today),
    (days) => listDates(startDate, today).filter((date) => days[date]).length,
  );
  if (streak === undefined || goalProgress === undefined || completedDayCount === undefined) return undefined;
  return calculateProfileScore({ goalProgress, streakDayCount: streak.current, completedDayCount });
}
