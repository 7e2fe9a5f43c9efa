import { hasErrorCode } from '@dayring/core/api/apiError';
import { isDateOpen, type WeekId } from '@dayring/core/arena/week';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useWeekBest } from './useChallenge';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { sendAttempt, sentRepCountsValue } from '../../stores/challenge/sendAttempt';
import { useAccount } from '../account/useAccount';
import { useClockValue } from '../app/useClock';
import { useLocalValue } from '../app/useStoredValue';

interface AttemptUpload {
  /** The best that the server has confirmed. Undefined while loading, and while a better one is unsent. */
  sentRepCount: number | undefined;
  error: Error | null;
  retry: () => void;
}

/**
 * Sends the week's best attempt unless the server has it. The call is idempotent, so it is a query:
 * all callers share one request, which is repeated on reconnect, on foreground and once a minute.
 */
export function useAttemptUpload(weekId: WeekId): AttemptUpload {
  const { api } = useServices();
  const diary = useDiary();
  const isSignedIn = useAccount().status === 'signedIn';
  const isWeekOpen = useClockValue((now) => isDateOpen(weekId, now));
  const best = useWeekBest(weekId);
  const sentRepCounts = useLocalValue(sentRepCountsValue);

  const isLoaded = best !== undefined && sentRepCounts !== undefined;
  const sentRepCount = sentRepCounts?.[weekId] ?? 0;
  const isUnsent = isLoaded && best !== null && best.repCount > sentRepCount && isWeekOpen;

  const { error, refetch } = useQuery({
    queryKey: ['challengeUpload', diary.ownerId, weekId, best?.repCount],
    queryFn: isUnsent && isSignedIn ? () => sendAttempt(api, diary, best).then(() => best) : skipToken,
    refetchInterval: ({ state }) => (hasErrorCode(state.error, 'refused') ? false : MS_PER_MINUTE),
  });
  return {
    sentRepCount: isLoaded && !isUnsent ? sentRepCount : undefined,
    error,
    retry: () => void refetch(),
  };
}
