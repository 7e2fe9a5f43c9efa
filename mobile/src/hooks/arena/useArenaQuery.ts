import type { Contract, RequestInput, ResponseOf } from '@dayring/core/api/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';

export const ARENA_QUERY_KEY = ['arena'];

/** Reads from the server while the screen is focused, and again each time that it regains focus. */
export function useArenaQuery<C extends Contract>(
  contract: C,
  request: RequestInput<C>,
  { shouldKeepPreviousData = false } = {},
): UseQueryResult<ResponseOf<C>> {
  const { api } = useServices();
  const { status, uid } = useAccount();
  return useQuery<ResponseOf<C>>({
    queryKey: [...ARENA_QUERY_KEY, uid, contract.name, request],
    queryFn: ({ signal }) => api.call(contract, request, { signal }),
    enabled: status === 'signedIn',
    subscribed: useIsFocused(),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}
