import { type EntitlementClaim, verifyEntitlementContract } from '@dayring/core/billing/billingContracts';
import type { BillingStatus } from '@dayring/core/billing/entitlement';
import { MS_PER_HOUR } from '@dayring/core/time/localDate';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { verifiedStatusValue } from '../../stores/billing/verifiedStatus';
import { useDeviceValue } from '../app/useStoredValue';

export const PLAN_QUERY_KEY = ['billing', 'plan'];
const CLAIM_QUERY_KEY = ['billing', 'claim'];
const VERIFICATION_QUERY_KEY = ['billing', 'verification'];

/** Returns the Firebase uid, anonymous or not: null without a user, and undefined while it is restored. */
function useUid(): string | null | undefined {
  const { auth } = useServices();
  const user = useSyncExternalStore(auth.subscribe, auth.getUser);
  return user && user.uid;
}

export function useEntitlementClaim(): EntitlementClaim | undefined {
  const { billing } = useServices();
  return useQuery({
    queryKey: CLAIM_QUERY_KEY,
    queryFn: () => billing.getEntitlement(),
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Sends the claim to the server whenever it or the user changes. */
export function useVerification(): UseQueryResult<BillingStatus> {
  const { api } = useServices();
  const { deviceValues } = useDiarySession();
  const claim = useEntitlementClaim();
  const uid = useUid();

  async function verifyClaim(currentClaim: EntitlementClaim, signal: AbortSignal): Promise<BillingStatus> {
    const status = await api.call(verifyEntitlementContract, currentClaim, {
      expectedUid: uid ?? undefined,
      signal,
    });
    if (uid) await deviceValues.write(verifiedStatusValue, { ...status, uid });
    return status;
  }

  // Without a user the call creates an anonymous one, which only a receipt is a reason for.
  const shouldVerify = claim !== undefined && uid !== undefined && (uid !== null || claim.receipt !== null);
  return useQuery({
    queryKey: [...VERIFICATION_QUERY_KEY, claim, uid],
    queryFn: shouldVerify ? ({ signal }) => verifyClaim(claim, signal) : skipToken,
    staleTime: MS_PER_HOUR,
    // Verifying for another user moves the purchase, so an earlier user's answer must not be reused.
    gcTime: 0,
  });
}

/** Returns the earliest known trial start and the verified subscription, or null while they load. */
export function useBillingStatus(): BillingStatus | null {
  const claim = useEntitlementClaim();
  const storedStatus = useDeviceValue(verifiedStatusValue);
  const uid = useUid();
  if (claim === undefined || storedStatus === undefined) return null;

  if (storedStatus === null || (uid !== undefined && uid !== storedStatus.uid)) {
    return { trialStart: claim.trialStart, subscription: null };
  }
  return {
    trialStart: Math.min(claim.trialStart, storedStatus.trialStart),
    subscription: storedStatus.subscription,
  };
}

/** Returns the function that asks the store and the server again. */
export function useRefreshBilling(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    void queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
    // The claim is read first, so that a receipt that the store has replaced is not sent again.
    await queryClient.invalidateQueries({ queryKey: CLAIM_QUERY_KEY });
    const claim = queryClient.getQueryData(CLAIM_QUERY_KEY);
    await queryClient.invalidateQueries({ queryKey: [...VERIFICATION_QUERY_KEY, claim] });
  };
}
