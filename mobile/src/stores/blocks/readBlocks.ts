import { type DayBlock, listDayBlocks } from '@dayring/core/blocks/dayBlock';
import { createDayPlan, readStoredPlan } from '@dayring/core/blocks/dayPlan';
import { findLatestWeightKg, listWeightBuckets, weightIndex } from '@dayring/core/profile/weightLog';
import { getLocalDate, type LocalDate } from '@dayring/core/time/localDate';

import type { Clock } from '../../services/clock/clock';
import type { DiaryStore } from '../diary/diaryStore';

/** Lists a day's blocks without its calendar events. */
export async function readDayBlocks(
  { diary, clock }: { diary: DiaryStore; clock: Clock },
  date: LocalDate,
): Promise<DayBlock[]> {
  const records = await diary.readDay(date);
  const weightKg = findLatestWeightKg(await diary.readIndex(weightIndex, listWeightBuckets(date)), date);
  const storedPlan = date < getLocalDate(clock.getNow()) ? readStoredPlan(records) : null;
  const plan = storedPlan ?? createDayPlan(diary.getLibraryRecords(), date, weightKg);
  return plan === null ? [] : listDayBlocks(records, date, plan);
}
