import { describe, expect, it } from 'vitest';

import { getRemainingTime, resolveEntitlement, type Subscription } from './entitlement';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/localDate';

const SUBSCRIPTION: Subscription = {
  store: 'appStore',
  expiresAt: 10 * MS_PER_DAY,
  isFreePeriod: false,
  willRenew: true,
};

describe('resolveEntitlement', () => {
  it('opens Pro until the last moment of the third day', () => {
    const entitlement = resolveEntitlement({ trialStart: 0, subscription: null }, 3 * MS_PER_DAY - 1);

    expect(entitlement).toEqual({ isPro: true, state: 'trial', expiresAt: 3 * MS_PER_DAY });
  });

  it('locks Pro after exactly three days', () => {
    const entitlement = resolveEntitlement({ trialStart: 0, subscription: null }, 3 * MS_PER_DAY);

    expect(entitlement).toMatchObject({ isPro: false, state: 'expired' });
  });

  it("reports a subscription's free period as promo", () => {
    const subscription = { ...SUBSCRIPTION, isFreePeriod: true };

    expect(resolveEntitlement({ trialStart: 0, subscription }, 5 * MS_PER_DAY)).toMatchObject({
      isPro: true,
      state: 'promo',
    });
  });

  it('prefers a subscription to a running trial', () => {
    expect(resolveEntitlement({ trialStart: 0, subscription: SUBSCRIPTION }, MS_PER_DAY).state).toBe(
      'active',
    );
  });

  it('locks Pro when the subscription ends', () => {
    const entitlement = resolveEntitlement(
      { trialStart: 0, subscription: SUBSCRIPTION },
      SUBSCRIPTION.expiresAt,
    );

    expect(entitlement).toEqual({ isPro: false, state: 'expired', expiresAt: SUBSCRIPTION.expiresAt });
  });

  it('keeps the rest of the trial after a refund', () => {
    const subscription = { ...SUBSCRIPTION, expiresAt: MS_PER_HOUR };

    expect(resolveEntitlement({ trialStart: 0, subscription }, MS_PER_DAY).state).toBe('trial');
  });
});

describe('getRemainingTime', () => {
  it.each([
    [71.9, { unit: 'day', count: 3 }],
    [25, { unit: 'day', count: 1 }],
    [23.9, { unit: 'hour', count: 23 }],
    [0.1, { unit: 'hour', count: 1 }],
  ])('shows %f hours as %o', (hourCount, expected) => {
    expect(getRemainingTime(hourCount * MS_PER_HOUR, 0)).toEqual(expected);
  });
});
