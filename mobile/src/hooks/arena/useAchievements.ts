import { calculateDiaryMetrics } from '@dayring/core/arena/achievementMetrics';
import { type Achievement, listAchievements } from '@dayring/core/arena/achievements';
import { completedDaysIndex } from '@dayring/core/blocks/completedDays';
import { daySummaryIndex } from '@dayring/core/diary/daySummary';
import { selectTransactions } from '@dayring/core/wallet/coinTransaction';
import { putAchievementCoins } from '@dayring/core/wallet/earnings';

import { useOverview } from './useOverview';
import { useProfileScore } from './useProfileScore';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../app/useClock';
import { useDiaryMonths, useIndex, useLibrary } from '../diary/useRecords';
import { useSave } from '../diary/useSave';
import { useActivityHistory } from '../health/useActivity';
import { useProfile } from '../profile/useProfile';
import { useStreak } from '../streak/useStreak';

/** Reads an index of the whole diary, so only Arena's screens use it. Returns undefined while that loads. */
export function useAchievements(): Achievement[] | undefined {
  const months = useDiaryMonths();
  const activity = useActivityHistory(useProfile().startDate, useToday());
  const diaryMetrics = useIndex(
    daySummaryIndex,
    months,
    (days) => activity && calculateDiaryMetrics(days, activity),
  );
  const completedDayCount = useIndex(completedDaysIndex, months, (days) => Object.keys(days).length);
  const streak = useStreak();
  const score = useProfileScore();
  const overview = useOverview().data?.overview;
  const claimedIds = useLibrary((records) =>
    selectTransactions(records)
      .filter(({ reason }) => reason === 'achievement')
      .map(({ subject }) => subject),
  );
  if (!diaryMetrics || completedDayCount === undefined || !streak || !score) return undefined;

  const metrics = {
    ...diaryMetrics,
    completedDayCount,
    bestStreak: streak.best,
    goalPercent: Math.floor(100 * score.goalProgress),
    profileScore: score.total,
    duelWinCount: overview?.duelWinCount ?? 0,
    battleWinCount: overview?.battleWinCount ?? 0,
    friendCount: overview?.friendCount ?? 0,
    clanCount: overview?.clan ? 1 : 0,
  };
  return listAchievements(metrics, claimedIds);
}

export function useClaimAchievements(): (achievements: Achievement[]) => Promise<boolean> {
  const { clock } = useServices();
  const save = useSave();
  return (achievements) => save(achievements.map(({ id }) => putAchievementCoins(id, clock.getNow())));
}
