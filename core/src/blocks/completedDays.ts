import { z } from 'zod';

import { isBlockDone, listDayBlocks } from './dayBlock';
import { readStoredPlan } from './dayPlan';
import { defineMonthlyIndex } from '../records/dayIndex';
import type { DiaryRecord } from '../records/diaryRecord';
import type { LocalDate } from '../time/localDate';

function isDayCompleted(records: readonly DiaryRecord[], date: LocalDate): boolean {
  const plan = readStoredPlan(records);
  if (plan === null) return false;
  const plannedBlocks = listDayBlocks(records, date, plan).filter(({ isPlanned }) => isPlanned);
  return plannedBlocks.length > 0 && plannedBlocks.every(isBlockDone);
}

/** Holds the dates that had at least one planned block, with every planned block done. */
export const completedDaysIndex = defineMonthlyIndex('completedDays', z.boolean(), (records, date) =>
  isDayCompleted(records, date) ? true : null,
);
