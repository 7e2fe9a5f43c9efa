import type { Receipt } from '@dayring/core/billing/billingContracts';
import { subscriptionSchema } from '@dayring/core/billing/entitlement';
import { z } from 'zod';

export const fakePurchaseSchema = z.object({
  purchaseId: z.string(),
  replacedPurchaseId: z.string().nullable().default(null),
  subscription: subscriptionSchema,
});
export type FakePurchase = z.input<typeof fakePurchaseSchema>;

/** Returns an unsigned receipt, which only the dev entry's verifier accepts. */
export function createFakeReceipt(purchase: FakePurchase): Receipt {
  return { store: purchase.subscription.store, token: JSON.stringify(purchase) };
}
