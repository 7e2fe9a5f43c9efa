import { z } from 'zod';

import type { DayIndex, IndexBucket } from '../records/dayIndex';
import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
} from '../records/diaryRecord';
import { addMonths, getMonth, type LocalDate } from '../time/localDate';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const WEIGHT_KG_RANGE: NumberRange = { min: 25, max: 350 };

const weightLogSchema = z.object({ kg: createRangeSchema(WEIGHT_KG_RANGE), loggedAt: z.int() });
export type WeightLog = z.infer<typeof weightLogSchema>;

export const weightLogRecordType = defineRecordType('weightLog', weightLogSchema);

// A date has one weight, so a second one overwrites the first, on any device.
const WEIGHT_LOG_ID = 'weight';

export function putWeight(date: LocalDate, weightLog: WeightLog): RecordChange {
  return putRecord(weightLogRecordType, { id: WEIGHT_LOG_ID, date }, weightLog);
}

export function deleteWeight(date: LocalDate): RecordChange {
  return deleteRecord(weightLogRecordType, { id: WEIGHT_LOG_ID, date });
}

export function readWeightKg(records: readonly DiaryRecord[]): number | null {
  return findRecord(records, weightLogRecordType, WEIGHT_LOG_ID)?.data.kg ?? null;
}

export const LATEST_BUCKET = 'latest';

/** Weights by month, and the 31 latest in a bucket of their own, however long ago they were logged. */
export const weightIndex: DayIndex<number> = {
  name: 'weights',
  schema: z.number(),
  maxDateCount: 31,
  getValues: (records, date): Record<string, number> => {
    const weightKg = readWeightKg(records);
    return weightKg === null ? {} : { [LATEST_BUCKET]: weightKg, [getMonth(date)]: weightKg };
  },
};

/** Lists the buckets of `weightIndex` in which to look for the latest weight as of `date`. */
export function listWeightBuckets(date: LocalDate): string[] {
  return [addMonths(getMonth(date), -1), getMonth(date), LATEST_BUCKET];
}

/** Returns the last weight logged on or before `date`, or null when `weights` has none. */
export function findLatestWeightKg(weights: IndexBucket<number>, date: LocalDate): number | null {
  const latestDate = Object.keys(weights)
    .filter((weightDate) => weightDate <= date)
    .sort()
    .at(-1);
  return latestDate === undefined ? null : (weights[latestDate] ?? null);
}
