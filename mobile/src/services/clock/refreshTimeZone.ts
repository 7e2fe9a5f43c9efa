import { MS_PER_DAY } from '@dayring/core/time/localDate';

// Hermes caches 32 intervals of UTC offsets, and joins instants that are up to 19 days apart.
const PROBE_COUNT = 64;
const PROBE_INTERVAL_MS = 40 * MS_PER_DAY;
const FIRST_PROBE_AT = Date.UTC(2030, 0, 1);

/**
 * Makes `Date` follow the phone's current time zone. Hermes reads the zone only when its cache misses,
 * and React Native never resets that cache, so this replaces every entry with an unrelated one.
 * See https://github.com/facebook/hermes/issues/1751.
 */
export function refreshTimeZone(): void {
  for (let index = 0; index < PROBE_COUNT; index++) {
    new Date(FIRST_PROBE_AT + index * PROBE_INTERVAL_MS).getTimezoneOffset();
  }
}
