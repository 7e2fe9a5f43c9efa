import { hasErrorCode } from '@dayring/core/api/apiError';
import { MAX_OPEN_DATE_COUNT } from '@dayring/core/arena/arenaContracts';
import { calculateRetryDelayMs } from '@dayring/core/sync/retryDelay';
import { addDays } from '@dayring/core/time/localDate';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ARENA_QUERY_KEY } from './useArenaQuery';
import { useDayScores } from './useDayScores';
import { useProfileScore } from './useProfileScore';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { ScoreQueue, type ScoreSnapshot } from '../../stores/arena/scoreQueue';
import { useToday } from '../app/useClock';

/** Submits the scores when they change, when the app comes to the foreground and when it reconnects. */
export function useScoreSubmission(): void {
  const { api, clock } = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();
  const [queue] = useState(() => new ScoreQueue({ api, clock, diary }));
  const snapshot = useScoreSnapshot();

  useQuery({
    queryKey: ['arenaScores', diary.ownerId, snapshot],
    queryFn:
      snapshot === undefined
        ? skipToken
        : async ({ signal }) => {
            await queue.submitSnapshot(snapshot, signal);
            // Invalidation alone would keep a first load that started before the submission.
            await queryClient.cancelQueries({ queryKey: ARENA_QUERY_KEY });
            void queryClient.invalidateQueries({ queryKey: ARENA_QUERY_KEY });
            return null;
          },
    networkMode: 'online',
    gcTime: 0,
    retry: (_failureCount, error) => !hasErrorCode(error, 'refused'),
    retryDelay: (failureCount) => calculateRetryDelayMs(failureCount + 1, Math.random()),
  });
}

function useScoreSnapshot(): ScoreSnapshot | undefined {
  const today = useToday();
  const dayScores = useDayScores(addDays(today, 1 - MAX_OPEN_DATE_COUNT), today);
  const profileScore = useProfileScore();
  if (dayScores === undefined || profileScore === undefined) return undefined;
  return {
    days: dayScores.map(({ date, total }) => ({ date, score: total })),
    profileScore: profileScore.total,
  };
}
