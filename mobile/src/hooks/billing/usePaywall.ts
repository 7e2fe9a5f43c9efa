import { hasErrorCode } from '@dayring/core/api/apiError';
import { isSubscribed } from '@dayring/core/billing/entitlement';
import type { Plan } from '@dayring/core/billing/plan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';

import { PLAN_QUERY_KEY, useEntitlementClaim, useRefreshBilling, useVerification } from './useBillingStatus';
import { useProAccess } from './useProAccess';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../app/useIsOnline';

type StoreAction = 'purchase' | 'restore';

type PaywallState =
  'offer' | 'subscribed' | 'pending' | 'confirming' | 'unconfirmed' | 'needsConnection' | 'storeUnavailable';

type PaywallMessage = 'cancelled' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

export interface Paywall {
  state: PaywallState;
  /** Undefined while it loads. */
  plan: Plan | undefined;
  runningAction: StoreAction | null;
  /** How the last action ended, when it did not end in a subscription. */
  message: PaywallMessage | null;
  hasActed: boolean;
  /** Resolves when the action has ended. A failure shows in `message`. */
  runAction(action: StoreAction): Promise<unknown>;
  retry(): Promise<void>;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const { entitlement } = useProAccess();
  const receiptToken = useEntitlementClaim()?.receipt?.token;
  const hasReceipt = receiptToken !== undefined;
  const verification = useVerification();
  const isOnline = useIsOnline();
  const refreshBilling = useRefreshBilling();
  const planQuery = useQuery({ queryKey: PLAN_QUERY_KEY, queryFn: () => billing.getPlan() });
  const mutation = useMutation({
    mutationFn: (action: StoreAction) => (action === 'purchase' ? billing.purchase() : billing.restore()),
    onMutate: () => ({ receiptToken }),
    onSuccess: (outcome) => (outcome === 'completed' ? refreshBilling() : undefined),
  });

  function getState(): PaywallState {
    if (entitlement !== null && isSubscribed(entitlement)) return 'subscribed';
    // Someone who has paid is never asked to pay again while the server has not answered.
    if (hasReceipt && verification.isFetching) return 'confirming';
    if (hasReceipt && verification.isError) {
      return hasErrorCode(verification.error, 'needsConnection') ? 'needsConnection' : 'unconfirmed';
    }
    // A new receipt means that the pending purchase has gone through.
    if (mutation.data === 'pending' && mutation.context?.receiptToken === receiptToken) return 'pending';
    if (planQuery.isError) return isOnline ? 'storeUnavailable' : 'needsConnection';
    return 'offer';
  }

  function getMessage(): PaywallMessage | null {
    const isPurchase = mutation.variables === 'purchase';
    if (mutation.isError) return isPurchase ? 'purchaseFailed' : 'restoreFailed';
    if (isPurchase) return mutation.data === 'cancelled' ? 'cancelled' : null;
    return mutation.data === 'completed' ? 'nothingToRestore' : null;
  }

  return {
    state: getState(),
    plan: planQuery.data,
    runningAction: mutation.isPending ? mutation.variables : null,
    message: getMessage(),
    hasActed: !mutation.isIdle,
    runAction: (action) => attemptAsync(() => mutation.mutateAsync(action)),
    retry: refreshBilling,
  };
}
