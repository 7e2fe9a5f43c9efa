import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';

/** A device value, since calendar ids mean nothing on another phone. */
export const selectedCalendarIdsValue = defineStoredValue('selectedCalendarIds', z.array(z.string()), []);
