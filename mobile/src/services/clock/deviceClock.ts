import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { AppState } from 'react-native';

import type { Clock } from './clock';
import { refreshTimeZone } from './refreshTimeZone';

const TIME_ZONE_MAX_AGE_MS = 1000;

let timeZoneRefreshedAt = 0;

export const deviceClock: Clock = {
  // Every local date starts from this time, also in the background, so a flight is noticed here.
  getNow() {
    const now = Date.now();
    if (Math.abs(now - timeZoneRefreshedAt) >= TIME_ZONE_MAX_AGE_MS) {
      refreshTimeZone();
      timeZoneRefreshedAt = now;
    }
    return now;
  },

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
