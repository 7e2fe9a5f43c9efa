import type { AchievementMetrics } from './achievementMetrics';
import { TIER_MIN_SCORES } from './tier';

export const ACHIEVEMENT_CATEGORIES = ['habits', 'nutrition', 'body', 'arena'] as const;

interface AchievementDefinition {
  id: string;
  category: (typeof ACHIEVEMENT_CATEGORIES)[number];
  metric: keyof AchievementMetrics;
  threshold: number;
}

/** An `id` names a coin transaction, so it must never change. */
const ACHIEVEMENTS = [
  { id: 'streak3', category: 'habits', metric: 'bestStreak', threshold: 3 },
  { id: 'streak7', category: 'habits', metric: 'bestStreak', threshold: 7 },
  { id: 'streak30', category: 'habits', metric: 'bestStreak', threshold: 30 },
  { id: 'streak100', category: 'habits', metric: 'bestStreak', threshold: 100 },
  { id: 'streak365', category: 'habits', metric: 'bestStreak', threshold: 365 },
  { id: 'plan1', category: 'habits', metric: 'completedDayCount', threshold: 1 },
  { id: 'plan14', category: 'habits', metric: 'completedDayCount', threshold: 14 },
  { id: 'weighIn7', category: 'habits', metric: 'weighInCount', threshold: 7 },
  { id: 'weighIn60', category: 'habits', metric: 'weighInCount', threshold: 60 },
  { id: 'food1', category: 'nutrition', metric: 'entryCount', threshold: 1 },
  { id: 'food100', category: 'nutrition', metric: 'entryCount', threshold: 100 },
  { id: 'food1000', category: 'nutrition', metric: 'entryCount', threshold: 1000 },
  { id: 'budget7', category: 'nutrition', metric: 'budgetDayCount', threshold: 7 },
  { id: 'budget30', category: 'nutrition', metric: 'budgetDayCount', threshold: 30 },
  { id: 'protein7', category: 'nutrition', metric: 'proteinDayCount', threshold: 7 },
  { id: 'protein30', category: 'nutrition', metric: 'proteinDayCount', threshold: 30 },
  { id: 'water7', category: 'nutrition', metric: 'waterDayCount', threshold: 7 },
  { id: 'water50', category: 'nutrition', metric: 'waterDayCount', threshold: 50 },
  { id: 'workout1', category: 'body', metric: 'workoutDayCount', threshold: 1 },
  { id: 'workout10', category: 'body', metric: 'workoutDayCount', threshold: 10 },
  { id: 'workout25', category: 'body', metric: 'workoutDayCount', threshold: 25 },
  { id: 'workout100', category: 'body', metric: 'workoutDayCount', threshold: 100 },
  { id: 'goal50', category: 'body', metric: 'goalPercent', threshold: 50 },
  { id: 'goal100', category: 'body', metric: 'goalPercent', threshold: 100 },
  { id: 'challenge1', category: 'body', metric: 'challengeAttemptCount', threshold: 1 },
  { id: 'challenge10', category: 'body', metric: 'challengeAttemptCount', threshold: 10 },
  { id: 'challenge50', category: 'body', metric: 'challengeAttemptCount', threshold: 50 },
  { id: 'duel1', category: 'arena', metric: 'duelWinCount', threshold: 1 },
  { id: 'duel10', category: 'arena', metric: 'duelWinCount', threshold: 10 },
  { id: 'duel50', category: 'arena', metric: 'duelWinCount', threshold: 50 },
  { id: 'friend1', category: 'arena', metric: 'friendCount', threshold: 1 },
  { id: 'clan1', category: 'arena', metric: 'clanCount', threshold: 1 },
  { id: 'battle1', category: 'arena', metric: 'battleWinCount', threshold: 1 },
  { id: 'battle5', category: 'arena', metric: 'battleWinCount', threshold: 5 },
  { id: 'goldTier', category: 'arena', metric: 'profileScore', threshold: TIER_MIN_SCORES.gold },
  { id: 'diamondTier', category: 'arena', metric: 'profileScore', threshold: TIER_MIN_SCORES.diamond },
] as const satisfies AchievementDefinition[];

export type AchievementId = (typeof ACHIEVEMENTS)[number]['id'];

export interface Achievement extends AchievementDefinition {
  id: AchievementId;
  /** From 0 to `threshold`. */
  value: number;
  status: 'locked' | 'unclaimed' | 'claimed';
}

/** A claimed achievement stays complete when its metric falls again. */
export function listAchievements(metrics: AchievementMetrics, claimedIds: readonly string[]): Achievement[] {
  return ACHIEVEMENTS.map((definition) => {
    const { id, metric, threshold } = definition;
    if (claimedIds.includes(id)) return { ...definition, value: threshold, status: 'claimed' };
    const value = Math.min(metrics[metric], threshold);
    return { ...definition, value, status: value === threshold ? 'unclaimed' : 'locked' };
  });
}
