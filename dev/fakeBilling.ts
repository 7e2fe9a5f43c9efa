import { TRIAL_DURATION_MS } from '@dayring/core/billing/entitlement';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import type { Billing } from '@dayring/mobile/src/services/billing/billing';
import { defineStoredValue } from '@dayring/mobile/src/stores/storage/storedValue';
import { type StoreDependencies, ValueStore } from '@dayring/mobile/src/stores/storage/valueStore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeReceipt, type FakePurchase } from './billing/fakeReceipt';

/** `trial` is the seven free days that start a subscription. */
export const FAKE_SUBSCRIPTION_STATES = ['trial', 'active', 'expired'] as const;
type FakeSubscriptionState = (typeof FAKE_SUBSCRIPTION_STATES)[number];

/** How the store answers a purchase. `unreachable` also fails `getPlan` and `restore`. */
export const FAKE_STORE_RESPONSES = ['completed', 'pending', 'cancelled', 'failed', 'unreachable'] as const;
export type FakeStoreResponse = (typeof FAKE_STORE_RESPONSES)[number];

interface FakeStoreState {
  response: FakeStoreResponse;
  subscriptionState: FakeSubscriptionState | null;
  purchase: FakePurchase | null;
}

export interface FakeBilling extends Billing {
  state: StoreApi<FakeStoreState>;
  setResponse(response: FakeStoreResponse): void;
  /** `expired` also ends the three open days, so that Pro is locked. */
  setSubscription(subscriptionState: FakeSubscriptionState): Promise<void>;
  /** Ends the three open days without a subscription. */
  endOpenDays(): Promise<void>;
}

const REMAINING_DAY_COUNTS: Record<FakeSubscriptionState, number> = { trial: 7, active: 30, expired: -1 };

const trialStartValue = defineStoredValue('trialStart', z.number(), Infinity);

/** Returns `purchase` in the term that contains `now`. As on Android, no listener hears of a renewal. */
function applyRenewals(purchase: FakePurchase, now: number): FakePurchase {
  const { subscription } = purchase;
  if (!subscription.willRenew || now < subscription.expiresAt) return purchase;
  const termMs = REMAINING_DAY_COUNTS.active * MS_PER_DAY;
  const termCount = Math.floor((now - subscription.expiresAt) / termMs) + 1;
  const expiresAt = subscription.expiresAt + termCount * termMs;
  return { ...purchase, subscription: { ...subscription, expiresAt, isFreePeriod: false } };
}

/** A store with one fixed plan. As on Android, a reinstall keeps the purchase and restarts the trial. */
export function createFakeBilling(dependencies: StoreDependencies): FakeBilling {
  const { clock } = dependencies;
  const values = new ValueStore(dependencies, 'fakeBilling');
  const state = createStore<FakeStoreState>(() => ({
    response: 'completed',
    subscriptionState: null,
    purchase: null,
  }));

  function assertReachable(): void {
    if (state.getState().response === 'unreachable') throw new Error('The fake store is set to unreachable');
  }

  function backdateTrialStart(): Promise<void> {
    return values.write(trialStartValue, clock.getNow() - TRIAL_DURATION_MS - MS_PER_DAY);
  }

  async function setSubscription(subscriptionState: FakeSubscriptionState): Promise<void> {
    if (subscriptionState === 'expired') await backdateTrialStart();
    const purchase: FakePurchase = {
      purchaseId: state.getState().purchase?.purchaseId ?? `fake-${Math.random()}`,
      subscription: {
        store: 'appStore',
        expiresAt: clock.getNow() + REMAINING_DAY_COUNTS[subscriptionState] * MS_PER_DAY,
        isFreePeriod: subscriptionState === 'trial',
        willRenew: subscriptionState !== 'expired',
      },
    };
    state.setState({ subscriptionState, purchase });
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
      return {
        title: 'Dayring Pro',
        displayPrice: '$4.99',
        term: { unit: 'month', count: 1 },
        freePeriod: state.getState().purchase === null ? { unit: 'day', count: 7 } : null,
      };
    },

    async purchase() {
      const { response, purchase } = state.getState();
      if (response === 'failed' || response === 'unreachable') {
        throw new Error(`The fake store is set to ${response}`);
      }
      if (response === 'completed') await setSubscription(purchase === null ? 'trial' : 'active');
      return response;
    },

    async restore() {
      assertReachable();
      return 'completed';
    },

    async getEntitlement() {
      await values.update(trialStartValue, (trialStart) => Math.min(trialStart, clock.getNow()));
      const { purchase } = state.getState();
      return {
        trialStart: await values.read(trialStartValue),
        receipt: purchase && createFakeReceipt(applyRenewals(purchase, clock.getNow())),
      };
    },
  };
}
