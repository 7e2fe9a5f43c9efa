import { type ActivityHistory, dayActivitySchema } from '@dayring/core/health/activity';
import { SAMPLE_KINDS } from '@dayring/core/health/healthSample';
import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { readSetting } from '@dayring/core/settings/setting';
import {
  getMonth,
  listDates,
  listMonths,
  type LocalDate,
  type LocalMonth,
} from '@dayring/core/time/localDate';
import { groupBy, isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';

import { HEALTH_STATUSES, type HealthAccess } from '../../services/health/health';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue, type StoredValue } from '../storage/storedValue';

// Neither platform can be read in the background, and Home should open on the right budget. So what
// was last read is kept on the phone, outside the backup.

export const healthAccessValue = defineStoredValue<HealthAccess>(
  'health/access',
  z.object({ status: z.enum(HEALTH_STATUSES), writableKinds: z.array(z.enum(SAMPLE_KINDS)) }),
  { status: 'undetermined', writableKinds: [] },
);

const historySchema = z.record(z.string(), dayActivitySchema);

export function getActivityValue(month: LocalMonth): StoredValue<ActivityHistory> {
  return defineStoredValue(`health/activity/${month}`, historySchema, {});
}

export function selectActivityRange(
  months: readonly ActivityHistory[],
  startDate: LocalDate,
  endDate: LocalDate,
): ActivityHistory {
  const history: ActivityHistory = Object.assign({}, ...months);
  return pick(history, listDates(startDate, endDate));
}

/** Returns no days while health sync is off or access is missing. */
export async function readActivityHistory(
  diary: DiaryStore,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<ActivityHistory> {
  if (!readSetting(diary.getLibraryRecords(), healthSyncSetting)) return {};

  return diary.values.transact(async (transaction) => {
    const { status } = await transaction.read(healthAccessValue);
    if (status !== 'granted') return {};
    const months = await transaction.readAll(listMonths(startDate, endDate).map(getActivityValue));
    return selectActivityRange(months, startDate, endDate);
  });
}

/** Replaces what is stored for `dates`. A date that `history` lacks is removed. */
export async function storeActivity(
  diary: DiaryStore,
  dates: readonly LocalDate[],
  history: ActivityHistory,
): Promise<void> {
  for (const [month, monthDates] of Object.entries(groupBy(dates, getMonth))) {
    const storedDays = await diary.values.read(getActivityValue(month));
    const days = { ...omit(storedDays, monthDates), ...pick(history, monthDates) };
    if (!isEqual(days, storedDays)) await diary.values.write(getActivityValue(month), days);
  }
}
