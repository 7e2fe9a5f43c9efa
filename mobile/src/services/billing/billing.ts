import type { EntitlementClaim } from '@dayring/core/billing/billingContracts';
import type { Plan } from '@dayring/core/billing/plan';

/** `pending`: the store waits for a parent's approval or for a slow payment method. */
type PurchaseOutcome = 'completed' | 'pending' | 'cancelled';

/** The app store. What it reports gives no access until the server has verified it. */
export interface Billing {
  /** The pages whose terms a subscriber accepts. */
  legalUrls: { termsOfUse: string; privacyPolicy: string };
  getPlan(): Promise<Plan>;
  /** Shows the store's payment sheet. Rejects when the payment fails. */
  purchase(): Promise<PurchaseOutcome>;
  /** Fetches the store account's purchases, which can ask the user to sign in to the store. */
  restore(): Promise<Exclude<PurchaseOutcome, 'pending'>>;
  /** Works offline. The first call starts the trial. */
  getEntitlement(): Promise<EntitlementClaim>;
  /** Calls `listener` when the store reports a change, such as an approval, a renewal or a refund. */
  subscribe(listener: () => void): () => void;
}
