import { ApiError, hasErrorCode } from '@dayring/core/api/apiError';
import type { Contract, RequestInput, ResponseOf } from '@dayring/core/api/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { ARENA_QUERY_KEY } from './useArenaQuery';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../app/showToast';

const EXPLAINED_FAILURES = [
  'needsConnection',
  'rateLimited',
  'quotaExceeded',
  'nameTaken',
  'alreadyInClan',
  'clanNotFound',
  'clanFull',
  'removedFromClan',
  'notFounder',
  'playerNotFound',
  'codeNotFound',
  'ownCode',
  'playerBlocked',
  'friendLimit',
  'blockLimit',
  'duelAlreadyPlayed',
  'wrongDate',
] as const;

interface ArenaMutationOptions<C extends Contract> {
  onSuccess?: (response: ResponseOf<C>) => unknown;
  /** Replaces the toast, for a form that shows the message beside its field. */
  onFailure?: (message: string) => void;
}

interface ArenaMutation<C extends Contract> {
  /** Resolves to whether the call succeeded. A failure has already been shown to the user. */
  run: (request: RequestInput<C>) => Promise<boolean>;
  isPending: boolean;
}

/** Calls the server, and stays pending until the screen's queries show the outcome. */
export function useArenaMutation<C extends Contract>(
  contract: C,
  { onSuccess, onFailure = showErrorToast }: ArenaMutationOptions<C> = {},
): ArenaMutation<C> {
  const { t } = useTranslation('arena');
  const { api, haptics } = useServices();
  const queryClient = useQueryClient();
  const refreshQueries = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ARENA_QUERY_KEY });

  const { mutateAsync, isPending } = useMutation({
    mutationFn: (request: RequestInput<C>) => api.call(contract, request),
    onSuccess: async (response) => {
      await onSuccess?.(response);
      await refreshQueries();
    },
    onError: (error) => {
      const reason = error instanceof ApiError ? (error.refusal ?? error.code) : null;
      haptics.play('error');
      onFailure(t(`failures.${EXPLAINED_FAILURES.find((failure) => failure === reason) ?? 'unknown'}`));
      // A refusal usually means that the screen is out of date.
      if (hasErrorCode(error, 'refused')) void refreshQueries();
    },
  });

  async function runMutation(request: RequestInput<C>): Promise<boolean> {
    const [error] = await attemptAsync(() => mutateAsync(request));
    return error === null;
  }

  return { run: runMutation, isPending };
}
