import { z } from 'zod';

export const TIERS = ['bronze', 'silver', 'gold', 'platinum', 'diamond'] as const;
export type Tier = (typeof TIERS)[number];
export const tierSchema = z.enum(TIERS);

/** The profile score and the day score are both whole numbers up to this. */
export const MAX_SCORE = 100;
export const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const TIER_MIN_SCORES: Record<Tier, number> = {
  bronze: 0,
  silver: 30,
  gold: 55,
  platinum: 75,
  diamond: 90,
};

export function getTier(profileScore: number): Tier {
  return TIERS.filter((tier) => profileScore >= TIER_MIN_SCORES[tier]).at(-1) ?? 'bronze';
}

/** Returns null in the highest tier. */
export function getNextTier(profileScore: number): Tier | null {
  return TIERS.find((tier) => profileScore < TIER_MIN_SCORES[tier]) ?? null;
}
