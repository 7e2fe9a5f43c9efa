import { type BudgetStatus, getBudgetStatus } from '@dayring/core/diary/dayBudget';
import { daySummaryIndex } from '@dayring/core/diary/daySummary';
import { getMonth, type LocalDate } from '@dayring/core/time/localDate';

import { useIndex } from './useRecords';
import { useActiveKcal } from '../health/useActivity';
import { useProfile } from '../profile/useProfile';

interface DayProgress {
  eatenKcal: number;
  progress: number;
  status: BudgetStatus;
}

/** Returns a day's calories against its budget, from the month's summaries. */
export function useDayProgress(date: LocalDate): DayProgress {
  const profile = useProfile();
  const activeKcal = useActiveKcal(date);
  const totals = useIndex(daySummaryIndex, [getMonth(date)], ({ [date]: summary }) => ({
    eatenKcal: summary?.eaten.kcal,
    targetKcal: summary?.targets?.kcal,
  }));

  const eatenKcal = totals?.eatenKcal ?? 0;
  const budgetKcal = (totals?.targetKcal ?? profile.targets.kcal) + activeKcal;
  return { eatenKcal, progress: eatenKcal / budgetKcal, status: getBudgetStatus(eatenKcal, budgetKcal) };
}
