import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Like `useClockValue`, for a count of seconds. */
export function useSecondsValue(select: (now: number) => number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.getNow()));
}
