import { z } from 'zod';

import { billingStatusSchema, storeSchema } from './entitlement';
import { defineContract } from '../api/contract';

const receiptSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** What the phone knows. Only the server turns it into an entitlement. */
const entitlementClaimSchema = z.object({
  /** The first launch, in epoch milliseconds. */
  trialStart: z.int().nonnegative(),
  /** The proof of the store account's current subscription. */
  receipt: receiptSchema.nullable(),
});
export type EntitlementClaim = z.infer<typeof entitlementClaimSchema>;

export const verifyEntitlementContract = defineContract({
  name: 'verifyEntitlement',
  access: 'user',
  request: entitlementClaimSchema,
  response: billingStatusSchema,
  refusals: ['invalidReceipt'],
  // A signed transaction carries its certificate chain, and takes about 6 kB.
  maxRequestBytes: 16_384,
  maxCallsPerMinute: 30,
});
