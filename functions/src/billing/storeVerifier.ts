import type { Subscription } from '@dayring/core/billing/entitlement';

/** A subscription as its store reports it now. */
export interface VerifiedPurchase {
  /** The store's id, which stays the same across renewals. */
  purchaseId: string;
  /** The purchase that this one continues and ends. */
  replacedPurchaseId: string | null;
  subscription: Subscription;
  /** When the store was asked, in epoch milliseconds. */
  checkedAt: number;
}

interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/**
 * A receipt or a notification only names a purchase, and its state is then read from the store. An
 * old receipt or a late notification therefore cannot undo a refund.
 *
 * Both methods throw `VerificationError` for input that is not genuine, and any other error when
 * the store cannot be reached.
 */
export interface StoreVerifier {
  verifyReceipt(token: string): Promise<VerifiedPurchase>;
  /** Returns null for a genuine notification that concerns no subscription. */
  verifyNotification(notification: StoreNotification): Promise<VerifiedPurchase | null>;
}

export class VerificationError extends Error {
  override readonly name = 'VerificationError';
}
