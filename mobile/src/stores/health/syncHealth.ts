import { ACTIVITY_HISTORY_DAY_COUNT } from '@dayring/core/health/activity';
import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { readSetting } from '@dayring/core/settings/setting';
import { addDays, getLocalDate, listDates } from '@dayring/core/time/localDate';
import { isEqual } from 'es-toolkit';

import { healthAccessValue, storeActivity } from './activityCache';
import { exportDays, exportHeight, type HealthDependencies } from './exportSamples';

/** Reads the activity, and writes weight, height and water. It can be repeated, but not run concurrently. */
export async function syncHealth(dependencies: HealthDependencies): Promise<void> {
  const { diary, health, clock } = dependencies;
  if (!readSetting(diary.getLibraryRecords(), healthSyncSetting)) return;

  const access = await health.getAccess();
  if (!isEqual(access, await diary.values.read(healthAccessValue)))
    await diary.values.write(healthAccessValue, access);
  if (access.status !== 'granted') return;

  const today = getLocalDate(clock.getNow());
  const startDate = addDays(today, 1 - ACTIVITY_HISTORY_DAY_COUNT);
  await storeActivity(diary, listDates(startDate, today), await health.readActivity(startDate, today));

  if (access.writableKinds.includes('height')) await exportHeight(dependencies);
  await exportDays(dependencies, access.writableKinds);
}
