import { getSignInMethodsContract } from '@dayring/core/account/accountContracts';
import { useQuery } from '@tanstack/react-query';

import { type AccountAction, useSignInAction } from './useAccountAction';
import { useServices } from '../../context/ServicesContext';
import type { IdentityProviderId } from '../../services/identityProviders/identityProviders';

interface SignInMethods extends Pick<AccountAction, 'error' | 'retry' | 'isPending'> {
  providerIds: readonly IdentityProviderId[];
  hasPhone: boolean;
  hasPasskey: boolean;
}

/** Returns the methods that both this phone and the server support. */
export function useSignInMethods(): SignInMethods {
  const { api, identityProviders, passkeys } = useServices();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['account', 'signInMethods'],
    queryFn: () => api.call(getSignInMethodsContract, {}),
    staleTime: Infinity,
  });
  return {
    providerIds: identityProviders.availableIds,
    hasPhone: data?.hasPhone === true,
    hasPasskey: data?.hasPasskey === true && passkeys.isSupported(),
    error,
    isPending,
    retry: () => void refetch(),
  };
}

export function useProviderSignIn(): AccountAction<IdentityProviderId> {
  const { auth, identityProviders } = useServices();
  return useSignInAction(async (providerId: IdentityProviderId) =>
    auth.signInWithIdentityToken(await identityProviders.requestToken(providerId)),
  );
}
