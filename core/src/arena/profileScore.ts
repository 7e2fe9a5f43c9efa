import { getTier, type Tier } from './tier';

export const PROFILE_SCORE_PARTS = ['goal', 'streak', 'discipline'] as const;
export type ProfileScorePart = (typeof PROFILE_SCORE_PARTS)[number];

export const MAX_PROFILE_POINTS: Record<ProfileScorePart, number> = { goal: 40, streak: 35, discipline: 25 };
export const FULL_STREAK_DAY_COUNT = 30;
export const DISCIPLINE_DAY_COUNT = 14;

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
