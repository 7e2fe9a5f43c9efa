import { getRefusal, hasErrorCode } from '@dayring/core/api/apiError';
import type { RefusalOf } from '@dayring/core/api/contract';
import type { WeekId } from '@dayring/core/arena/week';
import { getStandingContract, submitAttemptContract } from '@dayring/core/challenge/challengeContracts';
import type { Standing } from '@dayring/core/challenge/standing';
import { useQuery } from '@tanstack/react-query';

import { useAttemptUpload } from './useAttemptUpload';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';

export type StandingFailure =
  'unsent' | 'needsConnection' | 'unavailable' | RefusalOf<typeof submitAttemptContract>;

type StandingState =
  | { status: 'signedOut' }
  | { status: 'loading' }
  | { status: 'failed'; failure: StandingFailure; retry: () => void }
  | { status: 'ready'; standing: Standing };

/** Loads the week's standing once the server has the user's best attempt. */
export function useStanding(weekId: WeekId): StandingState {
  const { api } = useServices();
  const account = useAccount();
  const upload = useAttemptUpload(weekId);
  const {
    data: standing,
    error,
    refetch,
  } = useQuery({
    queryKey: ['challengeStanding', account.uid, weekId, upload.sentRepCount],
    queryFn: ({ signal }) => api.call(getStandingContract, { weekId }, { signal }),
    enabled: account.status === 'signedIn' && upload.sentRepCount !== undefined,
  });

  if (account.status !== 'signedIn') return { status: 'signedOut' };
  if (upload.error !== null) {
    return {
      status: 'failed',
      failure: getRefusal(submitAttemptContract, upload.error) ?? 'unsent',
      retry: upload.retry,
    };
  }
  if (standing !== undefined) return { status: 'ready', standing };
  if (error === null) return { status: 'loading' };
  const failure = hasErrorCode(error, 'needsConnection') ? 'needsConnection' : 'unavailable';
  return { status: 'failed', failure, retry: () => void refetch() };
}
