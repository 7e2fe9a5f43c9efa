import { sumBy } from 'es-toolkit';

import { getBudgetStatus } from '../diary/dayBudget';
import type { DaySummary } from '../diary/daySummary';
import type { IndexBucket } from '../records/dayIndex';

interface DiaryMetrics {
  entryCount: number;
  budgetDayCount: number;
  proteinDayCount: number;
  waterDayCount: number;
  workoutDayCount: number;
  weighInCount: number;
  challengeAttemptCount: number;
}

export interface AchievementMetrics extends DiaryMetrics {
  bestStreak: number;
  completedDayCount: number;
  goalPercent: number;
  profileScore: number;
  duelWinCount: number;
  battleWinCount: number;
  friendCount: number;
  clanCount: number;
}

export function calculateDiaryMetrics(
  summaries: IndexBucket<DaySummary>,
  activity: Partial<IndexBucket<{ activeKcal: number }>>,
): DiaryMetrics {
  const days = Object.entries(summaries).map(([date, summary]) => ({
    ...summary,
    activeKcal: activity[date]?.activeKcal ?? 0,
  }));
  const countDays = (isCounted: (day: (typeof days)[number]) => boolean): number =>
    days.filter(isCounted).length;
  return {
    entryCount: sumBy(days, ({ recordCounts }) => recordCounts.entry ?? 0),
    budgetDayCount: countDays(
      ({ eaten, targets, activeKcal }) =>
        targets !== null && getBudgetStatus(eaten.kcal, targets.kcal + activeKcal) === 'onTarget',
    ),
    proteinDayCount: countDays(
      ({ eaten, targets }) =>
        targets !== null && eaten.kcal > 0 && eaten.proteinGrams >= targets.proteinGrams,
    ),
    waterDayCount: countDays(({ waterMl }) => waterMl > 0),
    workoutDayCount: countDays(({ recordCounts }) => (recordCounts.setLog ?? 0) > 0),
    weighInCount: countDays(({ weightKg }) => weightKg !== null),
    challengeAttemptCount: sumBy(days, ({ recordCounts }) => recordCounts.challengeAttempt ?? 0),
  };
}
