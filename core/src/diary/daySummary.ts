import { countBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { readDayTargets } from './dayTargets';
import { selectEntries, sumEntries } from './entry';
import { mealSlotSchema } from './mealSlot';
import { nutrientsSchema } from '../food/nutrients';
import { targetsSchema } from '../profile/targets';
import { readWeightKg } from '../profile/weightLog';
import { defineMonthlyIndex } from '../records/dayIndex';
import type { DiaryRecord } from '../records/diaryRecord';
import { sumWaterMl } from '../water/waterLog';

const daySummarySchema = z.object({
  eaten: nutrientsSchema,
  targets: targetsSchema.nullable(),
  loggedSlots: z.array(mealSlotSchema),
  waterMl: z.number(),
  weightKg: z.number().nullable(),
  /** The number of live records by record type name. */
  recordCounts: z.record(z.string(), z.int()),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

/** Returns null for a day without live records. */
function summarizeDay(records: readonly DiaryRecord[]): DaySummary | null {
  const liveRecords = records.filter((record) => record.data !== null);
  if (liveRecords.length === 0) return null;

  const entries = selectEntries(records);
  return {
    eaten: sumEntries(entries),
    targets: readDayTargets(records),
    loggedSlots: uniq(entries.map((entry) => entry.data.slot)),
    waterMl: sumWaterMl(records),
    weightKg: readWeightKg(records),
    recordCounts: countBy(liveRecords, (record) => record.type),
  };
}

export const daySummaryIndex = defineMonthlyIndex('daySummaries', daySummarySchema, summarizeDay);
