import type { BillingDependencies } from '@dayring/functions/billing/billingDependencies';
import {
  type StoreVerifier,
  VerificationError,
  type VerifiedPurchase,
} from '@dayring/functions/billing/storeVerifier';
import { attempt } from 'es-toolkit';

import { fakePurchaseSchema } from '../billing/fakeReceipt';

function parseFakePurchase(json: string): VerifiedPurchase {
  const [, purchase] = attempt(() => fakePurchaseSchema.parse(JSON.parse(json)));
  if (purchase === null) throw new VerificationError('The input must be a fake purchase as JSON');
  return { ...purchase, checkedAt: Date.now() };
}

/** Stands in for both stores: a receipt or a notification body is a `FakePurchase`, taken as true. */
const fakeStoreVerifier: StoreVerifier = {
  verifyReceipt: async (token) => parseFakePurchase(token),
  verifyNotification: async ({ body }) => parseFakePurchase(JSON.stringify(body)),
};

export function createDevBillingDependencies(): BillingDependencies {
  return { secrets: [], loadVerifier: async () => fakeStoreVerifier };
}
