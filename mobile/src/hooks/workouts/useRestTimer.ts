import type { RestTimer } from '@dayring/core/workouts/restTimer';

import { useDiary } from '../../context/DiaryContext';
import { restTimerValue } from '../../stores/workouts/restTimerValue';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useLocalValue } from '../app/useStoredValue';

/** Returns the latest timer, which may have run out, null without one, or undefined while it loads. */
export function useRestTimer(): RestTimer | null | undefined {
  return useLocalValue(restTimerValue);
}

export function useSaveRestTimer(): (timer: RestTimer | null) => Promise<void> {
  const showSaveFailure = useShowSaveFailure();
  const diary = useDiary();
  return (timer) => diary.values.write(restTimerValue, timer).catch(showSaveFailure);
}
