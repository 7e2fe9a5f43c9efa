import type { z } from 'zod';

import type { DiaryRecord } from './diaryRecord';
import { getMonth, type LocalDate } from '../time/localDate';

/** One stored value of an index: what each date contributes to it. */
export type IndexBucket<Value> = Record<LocalDate, Value>;

/**
 * Data derived from the days, stored in small buckets so that a screen need not read every day.
 * The store updates an index in the same write as its day, and can rebuild it from the days.
 */
export interface DayIndex<Value = unknown> {
  /** Storage name. A new name makes the store rebuild the index at the next start. */
  name: string;
  schema: z.ZodType<Value>;
  /** Returns what one day contributes, by bucket key. */
  getValues: (records: readonly DiaryRecord[], date: LocalDate) => Record<string, Value>;
  /** When set, a bucket keeps only this many of its latest dates. */
  maxDateCount?: number;
}

/** Defines an index with one bucket a month. `getValue` returns null for a day that adds nothing. */
export function defineMonthlyIndex<Value>(
  name: string,
  schema: z.ZodType<Value>,
  getValue: (records: readonly DiaryRecord[], date: LocalDate) => Value | null,
): DayIndex<Value> {
  return {
    name,
    schema,
    getValues: (records, date) => {
      const value = getValue(records, date);
      return value === null ? {} : { [getMonth(date)]: value };
    },
  };
}
