import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';

/** A device value, like the notification permission that the offer asks for. */
export const isRemindersOfferDeclinedValue = defineStoredValue(
  'isRemindersOfferDeclined',
  z.boolean(),
  false,
);
