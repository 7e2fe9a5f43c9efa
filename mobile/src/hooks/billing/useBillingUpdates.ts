import { hasErrorCode } from '@dayring/core/api/apiError';
import { isRenewalDue } from '@dayring/core/billing/entitlement';
import { useNavigation } from '@react-navigation/native';
import {
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useBillingStatus, useRefreshBilling, useVerification } from './useBillingStatus';
import { useServices } from '../../context/ServicesContext';
import { useClockValue } from '../app/useClock';

/** Starts the trial, keeps the entitlement verified, and opens the paywall when any call gets a 403. */
export function useBillingUpdates(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const refreshBilling = useRefreshBilling();
  useVerification();

  const handleStoreChange = useEffectEvent(() => void refreshBilling());
  useEffect(() => billing.subscribe(() => handleStoreChange()), [billing]);

  // Google Play renews a subscription without telling the app.
  const status = useBillingStatus();
  const shouldCheckRenewal = useClockValue((now) => status !== null && isRenewalDue(status, now));
  useEffect(() => {
    if (shouldCheckRenewal) handleStoreChange();
  }, [shouldCheckRenewal]);

  const openPaywall = useEffectEvent(() => {
    void refreshBilling();
    navigation.navigate('Paywall');
  });

  useEffect(() => {
    // The query cache also emits during rendering, where an effect event must not be called.
    function handleCacheEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): void {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (hasErrorCode(event.action.error, 'proRequired')) openPaywall();
    }
    const caches = [queryClient.getQueryCache(), queryClient.getMutationCache()];
    const unsubscribers = caches.map((cache) => cache.subscribe(handleCacheEvent));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);
}
