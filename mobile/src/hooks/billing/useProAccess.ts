import { type Entitlement, resolveEntitlement } from '@dayring/core/billing/entitlement';
import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useBillingStatus } from './useBillingStatus';
import { useServices } from '../../context/ServicesContext';

export interface ProAccess {
  /** True while loading, so that no lock flashes. The server decides each paid call by itself. */
  isPro: boolean;
  /** Null while loading. */
  entitlement: Entitlement | null;
}

export function useProAccess(): ProAccess {
  const { clock } = useServices();
  const status = useBillingStatus();
  const getEntitlement = useShallow((now: number) => status && resolveEntitlement(status, now));
  const entitlement = useSyncExternalStore(clock.subscribe, () => getEntitlement(clock.getNow()));
  return { isPro: entitlement?.isPro ?? true, entitlement };
}

/** Returns the guard of a paid action: it returns true with Pro, and otherwise opens the paywall. */
export function useRequirePro(): () => boolean {
  const navigation = useNavigation();
  const { isPro } = useProAccess();
  return () => {
    if (!isPro) navigation.navigate('Paywall');
    return isPro;
  };
}
