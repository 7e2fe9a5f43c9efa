import type { DayStanding } from '@dayring/core/hints/offPlan';
import type { LocalDate } from '@dayring/core/time/localDate';
import { selectWorkouts } from '@dayring/core/workouts/workout';

import { useDayBlocks } from '../blocks/useDayBlocks';
import { useDayBudget } from '../diary/useDayBudget';
import { useDay } from '../diary/useRecords';
import { useWaterProgress } from '../water/useWaterProgress';

/** Returns undefined while the day loads. */
export function useDayStanding(date: LocalDate): DayStanding | undefined {
  const blocks = useDayBlocks(date);
  const budget = useDayBudget(date);
  const water = useWaterProgress(date);
  const hasStartedWorkout = useDay(date, (records) => selectWorkouts(records, date).length > 0);
  if (!blocks || !budget || !water || hasStartedWorkout === undefined) return undefined;

  return {
    blocks,
    hasStartedWorkout,
    eatenKcal: budget.eaten.kcal,
    budgetKcal: budget.targets.kcal + budget.activeKcal,
    proteinGrams: budget.eaten.proteinGrams,
    proteinTargetGrams: budget.targets.proteinGrams,
    waterMl: water.totalMl,
    waterTargetMl: water.targetMl,
  };
}
