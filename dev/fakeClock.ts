import type { Clock } from '@dayring/mobile/src/services/clock/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeClock extends Clock {
  state: StoreApi<{ offsetMs: number }>;
  advance(durationMs: number): void;
  setNow(timestamp: number): void;
}

/** A clock that runs like `baseClock` and can be moved. */
export function createFakeClock(baseClock: Clock): FakeClock {
  const state = createStore(() => ({ offsetMs: 0 }));
  return {
    state,
    getNow: () => baseClock.getNow() + state.getState().offsetMs,
    advance: (durationMs) => state.setState(({ offsetMs }) => ({ offsetMs: offsetMs + durationMs })),
    setNow: (timestamp) => state.setState({ offsetMs: timestamp - baseClock.getNow() }),
    subscribe(listener) {
      const unsubscribers = [baseClock.subscribe(listener), state.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** A clock that stands still at `time` (local, such as `2027-01-07T09:41`) until it is moved. */
export function createStoppedClock(time: string): FakeClock {
  const timestamp = new Date(time).getTime();
  return createFakeClock({ getNow: () => timestamp, subscribe: () => () => undefined });
}
