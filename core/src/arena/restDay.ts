import { dailyBlocksSetting, dayPlanRecordType, type PlannedBlock } from '../blocks/dayPlan';
import { type DiaryRecord, selectRecords } from '../records/diaryRecord';
import { readSetting } from '../settings/setting';
import type { LocalDate } from '../time/localDate';
import { countTrainingDays, isPlannedRestDay, readWeekPlan } from '../workouts/planDay';

/** Returns the blocks that were planned on `date`, or null when `records` has no copy of its plan. */
export function findStoredBlocks(records: readonly DiaryRecord[], date: LocalDate): PlannedBlock[] | null {
  return (
    selectRecords(records, dayPlanRecordType).find((record) => record.date === date)?.data.blocks ?? null
  );
}

/** Prefers `storedBlocks` to the workout plan, so that changing the plan does not rescore a past day. */
export function isRestDay(
  libraryRecords: readonly DiaryRecord[],
  date: LocalDate,
  storedBlocks: readonly PlannedBlock[] | null,
): boolean {
  // Without a daily workout block, the stored blocks of a training day and a rest day are the same.
  if (storedBlocks === null || !hasWorkout(readSetting(libraryRecords, dailyBlocksSetting))) {
    return isPlannedRestDay(libraryRecords, date);
  }
  return countTrainingDays(readWeekPlan(libraryRecords)) > 0 && !hasWorkout(storedBlocks);
}

function hasWorkout(blocks: readonly PlannedBlock[]): boolean {
  return blocks.some(({ kind }) => kind === 'workout');
}
