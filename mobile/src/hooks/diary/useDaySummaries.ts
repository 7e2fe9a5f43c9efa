import { type DaySummary, daySummaryIndex } from '@dayring/core/diary/daySummary';
import type { IndexBucket } from '@dayring/core/records/dayIndex';
import { listMonths, type LocalDate } from '@dayring/core/time/localDate';

import { useIndex } from './useRecords';

/** Selects from the summaries of `startDate` to `endDate`. The result is undefined while they load. */
export function useDaySummaries<Selection>(
  startDate: LocalDate,
  endDate: LocalDate,
  select: (summariesByDate: IndexBucket<DaySummary>) => Selection,
): Selection | undefined {
  return useIndex(daySummaryIndex, listMonths(startDate, endDate), (summaries) => {
    const entriesInRange = Object.entries(summaries).filter(([date]) => date >= startDate && date <= endDate);
    return select(Object.fromEntries(entriesInRange));
  });
}
