import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { defineRecordType, type DiaryRecord, type LiveRecord, selectRecords } from '../records/diaryRecord';
import { getMinuteOfDay } from '../time/localDate';
import { createRangeSchema, type NumberRange } from '../units/numberRange';

export const WATER_ML_RANGE: NumberRange = { min: 1, max: 5000 };

const waterLogSchema = z.object({
  ml: createRangeSchema(WATER_ML_RANGE),
  loggedAt: z.int(),
  /** The wall-clock time of `loggedAt` where it was logged. */
  minuteOfDay: z.int(),
});
export type WaterLog = z.infer<typeof waterLogSchema>;

export const waterLogRecordType = defineRecordType('waterLog', waterLogSchema);

export function createWaterLog(ml: number, now: number): WaterLog {
  return { ml, loggedAt: now, minuteOfDay: getMinuteOfDay(now) };
}

/** Returns a day's water logs in the order in which they were made. */
export function selectWaterLogs(records: readonly DiaryRecord[]): LiveRecord<WaterLog>[] {
  return sortBy(selectRecords(records, waterLogRecordType), [(record) => record.data.loggedAt]);
}

export function sumWaterMl(records: readonly DiaryRecord[]): number {
  return sumBy(selectRecords(records, waterLogRecordType), (record) => record.data.ml);
}
