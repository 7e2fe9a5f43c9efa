import { getLocalDate, getMinuteOfDay, type LocalDate } from '@dayring/core/time/localDate';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Returns `select(now)`, checked each minute and on foreground. It must be stable within a minute. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}

/** Returns the local date. It rolls over at midnight in an open app. */
export function useToday(): LocalDate {
  return useClockValue(getLocalDate);
}

export function useMinuteOfDay(): number {
  return useClockValue(getMinuteOfDay);
}
