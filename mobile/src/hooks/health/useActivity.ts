import type { ActivityHistory, DayActivity } from '@dayring/core/health/activity';
import type { SampleKind } from '@dayring/core/health/healthSample';
import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import { listMonths, type LocalDate } from '@dayring/core/time/localDate';

import { useDiary } from '../../context/DiaryContext';
import type { HealthStatus } from '../../services/health/health';
import { getActivityValue, healthAccessValue, selectActivityRange } from '../../stores/health/activityCache';
import { useLocalValue, useStoredValues } from '../app/useStoredValue';
import { useSettingValue } from '../settings/useSetting';

/** Returns "undetermined" while health sync is off, and undefined while the status loads. */
export function useHealthStatus(): HealthStatus | undefined {
  const isOn = useSettingValue(healthSyncSetting);
  return useStoredValues(
    useDiary().values,
    isOn ? [healthAccessValue] : [],
    ([access]) => access?.status ?? 'undetermined',
  );
}

/** Returns no days without access, and undefined while they load. */
export function useActivityHistory(startDate: LocalDate, endDate: LocalDate): ActivityHistory | undefined {
  const status = useHealthStatus();
  const storedMonths = status === 'granted' ? listMonths(startDate, endDate).map(getActivityValue) : [];
  const history = useStoredValues(useDiary().values, storedMonths, (months) =>
    selectActivityRange(months, startDate, endDate),
  );
  return status === undefined ? undefined : history;
}

/** Returns null without access or data, and undefined while the day loads. */
export function useDayActivity(date: LocalDate): DayActivity | null | undefined {
  const history = useActivityHistory(date, date);
  return history && (history[date] ?? null);
}

export function useActiveKcal(date: LocalDate): number {
  return useDayActivity(date)?.activeKcal ?? 0;
}

export function useWritableKinds(): SampleKind[] {
  return useLocalValue(healthAccessValue)?.writableKinds ?? [];
}
