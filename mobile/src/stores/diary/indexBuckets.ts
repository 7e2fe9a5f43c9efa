import type { DayIndex, IndexBucket } from '@dayring/core/records/dayIndex';
import { DAY_INDEXES } from '@dayring/core/records/dayIndexes';
import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';
import { groupBy, isEqual, pick, union, uniqBy } from 'es-toolkit';

import { getBucketValue } from './diaryValues';
import { putValue, type StoredValue, type ValueWrite } from '../storage/storedValue';

/** One date's new contribution to one bucket. An undefined `value` removes the date. */
export interface BucketChange {
  index: DayIndex;
  bucket: StoredValue<IndexBucket<unknown>>;
  date: LocalDate;
  value: unknown;
}

export function listBucketChanges(
  date: LocalDate,
  previousRecords: readonly DiaryRecord[],
  records: readonly DiaryRecord[],
): BucketChange[] {
  return DAY_INDEXES.flatMap((index) => {
    const previousValues = index.getValues(previousRecords, date);
    const values = index.getValues(records, date);
    return union(Object.keys(previousValues), Object.keys(values))
      .filter((bucketKey) => !isEqual(previousValues[bucketKey], values[bucketKey]))
      .map((bucketKey) => ({
        index,
        bucket: getBucketValue(index, bucketKey),
        date,
        value: values[bucketKey],
      }));
  });
}

/** Applies `changes` to the buckets that `readBuckets` returns, and lists one write for each. */
export async function createBucketWrites(
  changes: readonly BucketChange[],
  readBuckets: (buckets: BucketChange['bucket'][]) => Promise<IndexBucket<unknown>[]>,
): Promise<ValueWrite[]> {
  const changesByKey = groupBy(changes, ({ bucket }) => bucket.key);
  const targets = uniqBy(changes, ({ bucket }) => bucket.key);
  const storedBuckets = await readBuckets(targets.map(({ bucket }) => bucket));

  return targets.map(({ index, bucket }, targetIndex) => {
    const values = { ...storedBuckets[targetIndex] };
    for (const { date, value } of changesByKey[bucket.key] ?? []) values[date] = value;

    const dates = Object.keys(values)
      .filter((date) => values[date] !== undefined)
      .sort();
    return putValue(bucket, pick(values, dates.slice(-(index.maxDateCount ?? dates.length))));
  });
}
