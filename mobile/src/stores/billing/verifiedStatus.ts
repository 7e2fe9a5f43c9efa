import { billingStatusSchema } from '@dayring/core/billing/entitlement';
import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';

/** The server's last answer, so that a subscriber who starts the app offline sees no lock. */
export const verifiedStatusValue = defineStoredValue(
  'verifiedBillingStatus',
  billingStatusSchema.extend({ uid: z.string() }).nullable(),
  null,
);
