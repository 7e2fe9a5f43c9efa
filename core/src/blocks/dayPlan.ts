import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { MEAL_SLOTS } from '../diary/mealSlot';
import { readProfile, SEXES } from '../profile/profile';
import { defineRecordType, type DiaryRecord, findRecord, putRecord } from '../records/diaryRecord';
import type { WriteTrigger } from '../records/writeTrigger';
import { defineSetting, readSetting } from '../settings/setting';
import type { LocalDate } from '../time/localDate';
import { minuteOfDaySchema, toMinuteOfDay } from '../time/minuteOfDay';
import { readPlanDay } from '../workouts/planDay';

/** The kinds that a diary entry completes. A day has at most one block of each, whose id is the kind. */
export const ENTRY_BLOCK_KINDS = ['weight', ...MEAL_SLOTS, 'workout', 'water'] as const;
export type EntryBlockKind = (typeof ENTRY_BLOCK_KINDS)[number];

export const BLOCK_KINDS = ['custom', ...ENTRY_BLOCK_KINDS] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

export const MAX_BLOCK_TITLE_LENGTH = 60;

export const plannedBlockSchema = z.object({
  id: z.string(),
  kind: z.enum(BLOCK_KINDS),
  /** Empty unless the kind is "custom". */
  title: z.string().trim().max(MAX_BLOCK_TITLE_LENGTH),
  minuteOfDay: minuteOfDaySchema,
});
export type PlannedBlock = z.infer<typeof plannedBlockSchema>;

export function createEntryBlock(kind: EntryBlockKind, minuteOfDay: number): PlannedBlock {
  return { id: kind, kind, title: '', minuteOfDay };
}

/** The blocks that every day starts with. The workout applies only to the training plan's days. */
export const dailyBlocksSetting = defineSetting('dailyBlocks', z.array(plannedBlockSchema), [
  createEntryBlock('weight', toMinuteOfDay(7, 30)),
  createEntryBlock('breakfast', toMinuteOfDay(8, 30)),
  createEntryBlock('lunch', toMinuteOfDay(13)),
  createEntryBlock('workout', toMinuteOfDay(18)),
  createEntryBlock('dinner', toMinuteOfDay(19, 30)),
  createEntryBlock('water', toMinuteOfDay(21)),
]);

const dayPlanSchema = z.object({
  blocks: z.array(plannedBlockSchema),
  /** `sex` and `weightKg` give the water target at which the water block is done. */
  sex: z.enum(SEXES),
  weightKg: z.number(),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

/** A day keeps a copy of its plan, so changing the daily blocks never rewrites the past. */
export const dayPlanRecordType = defineRecordType('dayPlan', dayPlanSchema);

const DAY_PLAN_ID = 'plan';

export function readStoredPlan(records: readonly DiaryRecord[]): DayPlan | null {
  return findRecord(records, dayPlanRecordType, DAY_PLAN_ID)?.data ?? null;
}

/** Builds the plan of `date` from the current settings. Returns null before onboarding. */
export function createDayPlan(
  libraryRecords: readonly DiaryRecord[],
  date: LocalDate,
  latestWeightKg: number | null,
): DayPlan | null {
  const profile = readProfile(libraryRecords);
  if (profile === null) return null;

  const isTrainingDay = readPlanDay(libraryRecords, date) !== null;
  return {
    blocks: readSetting(libraryRecords, dailyBlocksSetting).filter(
      ({ kind }) => kind !== 'workout' || isTrainingDay,
    ),
    sex: profile.sex,
    weightKg: latestWeightKg ?? profile.startWeightKg,
  };
}

/** Copies the plan to a day at its first write. Only today's copy is kept current. */
export const storeDayPlan: WriteTrigger = ({ date, today, records, libraryRecords, latestWeightKg }) => {
  const storedPlan = readStoredPlan(records);
  if (date > today || (date < today && storedPlan !== null)) return [];

  const plan = createDayPlan(libraryRecords, date, latestWeightKg);
  if (plan === null || isEqual(plan, storedPlan)) return [];
  return [putRecord(dayPlanRecordType, { id: DAY_PLAN_ID, date }, plan)];
};
