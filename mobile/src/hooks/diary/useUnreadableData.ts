import { isDayPartition } from '@dayring/core/records/partition';
import type { LocalDate } from '@dayring/core/time/localDate';
import { union } from 'es-toolkit';
import { useStore } from 'zustand';

import { useDiary } from '../../context/DiaryContext';
import { selectPartitionIds } from '../../stores/diary/partitionWrites';
import { isUserDataKey, unreadableKeysValue } from '../../stores/diary/quarantine';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useLocalValue } from '../app/useStoredValue';

interface UnreadableData {
  dates: LocalDate[];
  /** Whether settings, own foods or the list of body photos are affected. */
  hasUndatedData: boolean;
  dismiss: () => Promise<void>;
}

/** Describes the user's data that could not be read, or returns null when there is none to report. */
export function useUnreadableData(): UnreadableData | null {
  const showSaveFailure = useShowSaveFailure();
  const diary = useDiary();
  const quarantinedKeys = useLocalValue(unreadableKeysValue) ?? [];
  const deferredQuarantines = useStore(diary.values.state, (state) => state.deferredQuarantines);
  const keys = union(quarantinedKeys, Object.keys(deferredQuarantines).filter(isUserDataKey));
  if (keys.length === 0) return null;

  const dates = selectPartitionIds(keys).filter(isDayPartition);
  return {
    dates,
    hasUndatedData: keys.length > dates.length,
    dismiss: () => diary.values.write(unreadableKeysValue, []).catch(showSaveFailure),
  };
}
