import { useBillingUpdates } from '../../hooks/billing/useBillingUpdates';

export function BillingTask(): null {
  useBillingUpdates();
  return null;
}
