import type { DaySummary } from '../diary/daySummary';
import { type Nutrients, scaleNutrients, sumNutrients } from '../food/nutrients';
import type { Targets } from '../profile/targets';
import type { IndexBucket } from '../records/dayIndex';
import type { LocalDate } from '../time/localDate';

export interface NutritionDay {
  date: LocalDate;
  eaten: Nutrients;
  targets: Targets;
}

export interface WeekNutrition {
  days: NutritionDay[];
  /** Null when no food is logged. */
  average: { eaten: Nutrients; targets: Targets; dayCount: number } | null;
}

interface WeekInput {
  dates: readonly LocalDate[];
  summaries: IndexBucket<Pick<DaySummary, 'eaten' | 'targets'>>;
  currentTargets: Targets;
  today: LocalDate;
}

/** The average leaves out days without food, and today while any logged day has ended. */
export function summarizeWeek({ dates, summaries, currentTargets, today }: WeekInput): WeekNutrition {
  const days = dates.map((date) => ({
    date,
    eaten: summaries[date]?.eaten ?? sumNutrients([]),
    targets: summaries[date]?.targets ?? currentTargets,
  }));
  const loggedDays = days.filter(({ date, eaten }) => eaten.kcal > 0 && date <= today);
  if (loggedDays.length === 0) return { days, average: null };

  const endedDays = loggedDays.filter(({ date }) => date < today);
  const averagedDays = endedDays.length > 0 ? endedDays : loggedDays;
  const calculateMean = (field: 'eaten' | 'targets'): Nutrients =>
    scaleNutrients(sumNutrients(averagedDays.map((day) => day[field])), 1 / averagedDays.length);
  return {
    days,
    average: {
      eaten: calculateMean('eaten'),
      targets: calculateMean('targets'),
      dayCount: averagedDays.length,
    },
  };
}
