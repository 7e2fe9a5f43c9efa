import { clamp } from 'es-toolkit';

import { getTier, type Tier } from './tier';
import type { Profile } from '../profile/profile';

export const PROFILE_SCORE_PARTS = ['goal', 'streak', 'discipline'] as const;
export type ProfileScorePart = (typeof PROFILE_SCORE_PARTS)[number];

export const MAX_PROFILE_POINTS: Record<ProfileScorePart, number> = { goal: 40, streak: 35, discipline: 25 };
export const FULL_STREAK_DAY_COUNT = 30;
export const DISCIPLINE_DAY_COUNT = 14;
export const KEEP_TOLERANCE_KG = 1.5;
const KEEP_LIMIT_KG = 5;

export interface ProfileScoreInput {
  /** From 0 to 1. */
  goalProgress: number;
  streakDayCount: number;
  /** Of the last `DISCIPLINE_DAY_COUNT` days. */
  completedDayCount: number;
}

export interface ProfileScore extends ProfileScoreInput {
  points: Record<ProfileScorePart, number>;
  total: number;
  tier: Tier;
}

/** Returns a share from 0 to 1. `trendKg` is null before the first weigh-in. */
export function calculateGoalProgress(
  { goal, startWeightKg, goalWeightKg }: Pick<Profile, 'goal' | 'startWeightKg' | 'goalWeightKg'>,
  trendKg: number | null,
): number {
  const weightKg = trendKg ?? startWeightKg;
  if (goal === 'keep' || startWeightKg === goalWeightKg) {
    const distanceKg = Math.abs(weightKg - goalWeightKg);
    return clamp((KEEP_LIMIT_KG - distanceKg) / (KEEP_LIMIT_KG - KEEP_TOLERANCE_KG), 0, 1);
  }
  return clamp((startWeightKg - weightKg) / (startWeightKg - goalWeightKg), 0, 1);
}

/** Each part is rounded, so that the parts on screen add up to the total. */
export function calculateProfileScore(input: ProfileScoreInput): ProfileScore {
  const points = {
    goal: Math.round(MAX_PROFILE_POINTS.goal * input.goalProgress),
    streak: Math.round(MAX_PROFILE_POINTS.streak * Math.min(input.streakDayCount / FULL_STREAK_DAY_COUNT, 1)),
    discipline: Math.round((MAX_PROFILE_POINTS.discipline * input.completedDayCount) / DISCIPLINE_DAY_COUNT),
  };
  const total = points.goal + points.streak + points.discipline;
  return { ...input, points, total, tier: getTier(total) };
}
