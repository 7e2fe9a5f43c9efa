import { TRIAL_DURATION_MS } from '@dayring/core/billing/entitlement';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import type { Billing, PurchaseOutcome } from '@dayring/mobile/src/services/billing/billing';
import { defineStoredValue } from '@dayring/mobile/src/stores/storage/storedValue';
import { type StoreDependencies, ValueStore } from '@dayring/mobile/src/stores/storage/valueStore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeReceipt, fakePurchaseSchema } from './billing/fakeReceipt';

/** `trial` is the seven free days that start a subscription. */
export const FAKE_SUBSCRIPTION_STATES = ['trial', 'active', 'expired'] as const;
export type FakeSubscriptionState = (typeof FAKE_SUBSCRIPTION_STATES)[number];

/** How the store answers a purchase. `unreachable` also fails `getPlan` and `restore`. */
export type FakeStoreResponse = PurchaseOutcome | 'failed' | 'unreachable';

export interface FakeBilling extends Billing {
  state: StoreApi<{ response: FakeStoreResponse; subscriptionState: FakeSubscriptionState | null }>;
  setResponse(response: FakeStoreResponse): void;
  /** `expired` also ends the three open days, so that Pro is locked. */
  setSubscription(subscriptionState: FakeSubscriptionState): Promise<void>;
  /** Ends the three open days without a subscription. */
  endOpenDays(): Promise<void>;
}

const REMAINING_DAY_COUNTS: Record<FakeSubscriptionState, number> = { trial: 7, active: 30, expired: -1 };

const trialStartValue = defineStoredValue('trialStart', z.int().nullable(), null);
const purchaseValue = defineStoredValue('purchase', fakePurchaseSchema.nullable(), null);

/** A store with one fixed plan. Its state is kept in `storage`, so it survives a reload. */
export function createFakeBilling(dependencies: StoreDependencies): FakeBilling {
  const { clock } = dependencies;
  const values = new ValueStore(dependencies, 'fakeBilling');
  const state: FakeBilling['state'] = createStore(() => ({ response: 'completed', subscriptionState: null }));

  function assertReachable(): void {
    if (state.getState().response === 'unreachable') throw new Error('The fake store is set to unreachable');
  }

  async function backdateTrialStart(): Promise<void> {
    await values.write(trialStartValue, clock.getNow() - TRIAL_DURATION_MS - MS_PER_DAY);
  }

  async function setSubscription(subscriptionState: FakeSubscriptionState): Promise<void> {
    if (subscriptionState === 'expired') await backdateTrialStart();
    await values.update(purchaseValue, (purchase) => ({
      purchaseId: purchase?.purchaseId ?? `fake-${Math.random()}`,
      replacedPurchaseId: null,
      subscription: {
        store: 'appStore' as const,
        expiresAt: clock.getNow() + REMAINING_DAY_COUNTS[subscriptionState] * MS_PER_DAY,
        isFreePeriod: subscriptionState === 'trial',
        willRenew: subscriptionState !== 'expired',
      },
    }));
    state.setState({ subscriptionState });
  }

  return {
    legalUrls: { termsOfUse: 'https://dayring.test/terms', privacyPolicy: 'https://dayring.test/privacy' },
    state,
    subscribe: state.subscribe,
    setResponse: (response) => state.setState({ response }),
    setSubscription,

    async endOpenDays() {
      await backdateTrialStart();
      // The state is unchanged, and setting it notifies the listeners.
      state.setState({});
    },

    async getPlan() {
      assertReachable();
      const hasPurchased = (await values.read(purchaseValue)) !== null;
      return {
        title: 'Dayring Pro',
        displayPrice: '$4.99',
        term: { unit: 'month', count: 1 },
        freePeriod: hasPurchased ? null : { unit: 'day', count: 7 },
      };
    },

    async purchase() {
      const { response } = state.getState();
      if (response === 'failed' || response === 'unreachable')
        throw new Error(`The fake store is set to ${response}`);
      if (response === 'completed')
        await setSubscription((await values.read(purchaseValue)) === null ? 'trial' : 'active');
      return response;
    },

    async restore() {
      assertReachable();
      return 'completed';
    },

    async getEntitlement() {
      await values.update(trialStartValue, (trialStart) => trialStart ?? clock.getNow());
      const purchase = await values.read(purchaseValue);
      return {
        trialStart: (await values.read(trialStartValue)) ?? clock.getNow(),
        receipt: purchase && createFakeReceipt(purchase),
      };
    },
  };
}
