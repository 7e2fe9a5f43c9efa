import type { DayIndex, IndexBucket } from '@dayring/core/records/dayIndex';
import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate, LocalMonth } from '@dayring/core/time/localDate';

import { useDiary } from '../../context/DiaryContext';
import {
  getBucketValue,
  getPartitionValue,
  LIBRARY_VALUES,
  monthsValue,
} from '../../stores/diary/diaryValues';
import { useLoadedValues, useStoredValues } from '../app/useStoredValue';

// A component re-renders only when what it selects changes, so select no more than it shows.

/** Selects from the undated records: settings, the profile, own foods and the like. */
export function useLibrary<Selection>(select: (records: DiaryRecord[]) => Selection): Selection {
  return useLoadedValues(useDiary().values, LIBRARY_VALUES, (shards) => select(shards.flat()));
}

/** Selects from one day's records. The result is undefined while the day loads. */
export function useDay<Selection>(
  date: LocalDate,
  select: (records: DiaryRecord[]) => Selection,
): Selection | undefined {
  return useDays([date], select);
}

/** Selects from the records of several days. The result is undefined while any of them loads. */
export function useDays<Selection>(
  dates: readonly LocalDate[],
  select: (records: DiaryRecord[]) => Selection,
): Selection | undefined {
  return useStoredValues(useDiary().values, dates.map(getPartitionValue), (days) => select(days.flat()));
}

/** Selects from the joined buckets of `index`. The result is undefined while they load. */
export function useIndex<Value, Selection>(
  index: DayIndex<Value>,
  bucketKeys: readonly string[],
  select: (valuesByDate: IndexBucket<Value>) => Selection,
): Selection | undefined {
  const bucketValues = bucketKeys.map((bucketKey) => getBucketValue(index, bucketKey));
  return useStoredValues(useDiary().values, bucketValues, (buckets) => select(Object.assign({}, ...buckets)));
}

/** Returns the months that have a stored day, in order. */
export function useDiaryMonths(): LocalMonth[] {
  return useLoadedValues(useDiary().values, [monthsValue], (lists) => lists.flat());
}
