import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { AppState } from 'react-native';

import type { Clock } from './clock';

export const deviceClock: Clock = {
  getNow: () => Date.now(),

  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timer = setTimeout(() => {
        scheduleNextMinute();
        listener();
      }, delayMs);
    }
    scheduleNextMinute();

    // Timers pause in the background, where the date or the time zone may change.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
