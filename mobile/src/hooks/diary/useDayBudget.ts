import { calculateRemainder } from '@dayring/core/diary/dayBudget';
import { readDayTargets } from '@dayring/core/diary/dayTargets';
import { selectEntries, sumEntries } from '@dayring/core/diary/entry';
import type { Nutrients } from '@dayring/core/food/nutrients';
import type { Targets } from '@dayring/core/profile/targets';
import type { LocalDate } from '@dayring/core/time/localDate';

import { useDay } from './useRecords';
import { useToday } from '../app/useClock';
import { useActiveKcal } from '../health/useActivity';
import { useProfile } from '../profile/useProfile';

export interface DayBudget {
  targets: Targets;
  eaten: Nutrients;
  activeKcal: number;
  /** What is left of each target. A negative value is the amount over it. */
  remainder: Targets;
}

/** Returns undefined while the day loads. */
export function useDayBudget(date: LocalDate): DayBudget | undefined {
  const profile = useProfile();
  const isPastDay = date < useToday();
  const activeKcal = useActiveKcal(date);

  return useDay(date, (records) => {
    const targets = (isPastDay ? readDayTargets(records) : null) ?? profile.targets;
    const eaten = sumEntries(selectEntries(records));
    return { targets, eaten, activeKcal, remainder: calculateRemainder({ targets, eaten, activeKcal }) };
  });
}
