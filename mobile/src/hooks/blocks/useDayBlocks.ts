import { type DayBlock, listDayBlocks } from '@dayring/core/blocks/dayBlock';
import { createDayPlan, readStoredPlan } from '@dayring/core/blocks/dayPlan';
import type { LocalDate } from '@dayring/core/time/localDate';

import { useToday } from '../app/useClock';
import { useDay, useLibrary } from '../diary/useRecords';
import { useLatestWeightKg } from '../profile/useLatestWeightKg';

/** Returns a day's blocks without its calendar events, or undefined while the day loads. */
export function useDayBlocks(date: LocalDate): DayBlock[] | undefined {
  const isPastDay = date < useToday();
  const weightKg = useLatestWeightKg(date);
  const currentPlan = useLibrary((libraryRecords) => createDayPlan(libraryRecords, date, weightKg));

  return useDay(date, (records) => {
    const plan = (isPastDay ? readStoredPlan(records) : null) ?? currentPlan;
    return plan === null ? [] : listDayBlocks(records, date, plan);
  });
}
