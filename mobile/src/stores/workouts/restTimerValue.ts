import { restTimerSchema } from '@dayring/core/workouts/restTimer';

import { defineStoredValue } from '../storage/storedValue';

/** Stays on this phone: another device has no use for a running timer. */
export const restTimerValue = defineStoredValue('restTimer', restTimerSchema.nullable(), null);
