import { createRefusal } from '@dayring/core/api/apiError';
import type { EntitlementClaim, Receipt } from '@dayring/core/billing/billingContracts';
import type { BillingStatus } from '@dayring/core/billing/entitlement';

import type { BillingDependencies } from './billingDependencies';
import { recordTrialStart } from './entitlements';
import { readSubscription, savePurchase } from './purchases';
import { VerificationError, type VerifiedPurchase } from './storeVerifier';
import type { CallContext } from '../server/createCallable';

/** Records the claim's trial start, moves its verified purchase to the caller, and returns the result. */
export async function verifyEntitlement(
  billing: BillingDependencies,
  claim: EntitlementClaim,
  { firestore, uid, now }: CallContext,
): Promise<BillingStatus> {
  const trialStart = await recordTrialStart(firestore, uid, Math.min(claim.trialStart, now));
  if (claim.receipt !== null) await savePurchase(firestore, await verifyReceipt(billing, claim.receipt), uid);
  return { trialStart, subscription: await readSubscription(firestore, uid) };
}

async function verifyReceipt(
  billing: BillingDependencies,
  { store, token }: Receipt,
): Promise<VerifiedPurchase> {
  const verifier = await billing.loadVerifier(store);
  try {
    return await verifier.verifyReceipt(token);
  } catch (error) {
    throw error instanceof VerificationError ? createRefusal('invalidReceipt', error.message) : error;
  }
}
