import type { SecretParam } from 'firebase-functions/params';

export interface BillingDependencies {
  /** The secrets that a function must bind before it verifies a receipt. */
  secrets: SecretParam[];
}

export function createProductionBillingDependencies(): BillingDependencies {
  return { secrets: [] };
}
