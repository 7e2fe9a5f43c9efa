import { type Entry, selectEntries } from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import type { LiveRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';

import { useDay } from './useRecords';

/** Returns undefined while the day loads. */
export function useMealEntries(date: LocalDate, slot: MealSlot): LiveRecord<Entry>[] | undefined {
  return useDay(date, (records) => selectEntries(records).filter(({ data }) => data.slot === slot));
}
