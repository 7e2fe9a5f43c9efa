import type { BillingDependencies } from '@dayring/functions/billing/billingDependencies';

export function createDevBillingDependencies(): BillingDependencies {
  return { secrets: [] };
}
