import { z } from 'zod';

import { MS_PER_DAY, MS_PER_HOUR } from '../time/localDate';

export const TRIAL_DURATION_MS = 3 * MS_PER_DAY;

export const storeSchema = z.enum(['appStore', 'playStore']);
export type Store = z.infer<typeof storeSchema>;

export const subscriptionSchema = z.object({
  store: storeSchema,
  /** When access ends unless it renews. A grace period extends it, and a refund cuts it short. */
  expiresAt: z.int(),
  isFreePeriod: z.boolean(),
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const billingStatusSchema = z.object({
  trialStart: z.int(),
  /** The user's subscription that ends last, also when it has ended. */
  subscription: subscriptionSchema.nullable(),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;

export interface Entitlement {
  isPro: boolean;
  /** `trial` is the three open days, and `promo` is the free period that starts a subscription. */
  state: 'trial' | 'promo' | 'active' | 'expired';
  expiresAt: number;
}

export function resolveEntitlement({ trialStart, subscription }: BillingStatus, now: number): Entitlement {
  if (subscription !== null && now < subscription.expiresAt) {
    return {
      isPro: true,
      state: subscription.isFreePeriod ? 'promo' : 'active',
      expiresAt: subscription.expiresAt,
    };
  }
  const trialEnd = trialStart + TRIAL_DURATION_MS;
  if (now < trialEnd) return { isPro: true, state: 'trial', expiresAt: trialEnd };
  return { isPro: false, state: 'expired', expiresAt: Math.max(trialEnd, subscription?.expiresAt ?? 0) };
}

/** Returns whether the known term has ended and the store was set to renew it. */
export function isRenewalDue({ subscription }: BillingStatus, now: number): boolean {
  return subscription !== null && subscription.willRenew && now >= subscription.expiresAt;
}

export function isSubscribed({ state }: Entitlement): boolean {
  return state === 'promo' || state === 'active';
}

/** Returns the time until `expiresAt` for display: the nearest count of days, or hours on the last day. */
export function getRemainingTime(expiresAt: number, now: number): { unit: 'day' | 'hour'; count: number } {
  const remainingMs = expiresAt - now;
  return remainingMs >= MS_PER_DAY
    ? { unit: 'day', count: Math.round(remainingMs / MS_PER_DAY) }
    : { unit: 'hour', count: Math.max(1, Math.floor(remainingMs / MS_PER_HOUR)) };
}
