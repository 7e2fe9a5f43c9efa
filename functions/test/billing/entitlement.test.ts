import { verifyEntitlementContract } from '@dayring/core/billing/billingContracts';
import type { Store } from '@dayring/core/billing/entitlement';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { createFakeReceipt, type FakePurchase } from '@dayring/dev/billing/fakeReceipt';
import { getFunctionsUrl } from '@dayring/dev/functions/devServer';
import { describe, expect, it } from 'vitest';

import { deleteBillingData } from '../../src/billing/deleteBillingData';
import { hasProAccess, recordTrialStart } from '../../src/billing/entitlements';
import { readSubscription, savePurchase } from '../../src/billing/purchases';
import { createIsolatedFirestore, firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser, type TestUser } from '../support/users';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const ENDED_TRIAL_START = NOW - 10 * MS_PER_DAY;
const WEBHOOK_NAMES = { appStore: 'receiveAppStoreNotification', playStore: 'receivePlayStoreNotification' };

function createPurchase(store: Store = 'appStore') {
  const subscription = { store, expiresAt: NOW + 7 * MS_PER_DAY, isFreePeriod: true, willRenew: true };
  return { purchaseId: crypto.randomUUID(), replacedPurchaseId: null, subscription, checkedAt: NOW };
}

function changeExpiry<Purchase extends FakePurchase>(purchase: Purchase, expiresAt: number) {
  return { ...purchase, subscription: { ...purchase.subscription, expiresAt } };
}

function claimTrial(user: TestUser, trialStart: number) {
  return callFunction(user, verifyEntitlementContract, { trialStart, receipt: null }, { now: NOW });
}

async function createSubscriber(purchase: FakePurchase) {
  const user = await createAnonymousUser();
  const claim = { trialStart: ENDED_TRIAL_START, receipt: createFakeReceipt(purchase) };
  await callFunction(user, verifyEntitlementContract, claim, { now: NOW });
  return user;
}

function postNotification(store: Store, body: object) {
  return fetch(`${getFunctionsUrl()}/${WEBHOOK_NAMES[store]}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('the trial', () => {
  it('keeps the earliest start that was claimed', async () => {
    const user = await createAnonymousUser();
    await claimTrial(user, NOW - MS_PER_DAY);
    await claimTrial(user, ENDED_TRIAL_START);

    expect(await claimTrial(user, NOW)).toEqual({ trialStart: ENDED_TRIAL_START, subscription: null });
  });

  it("never starts later than the server's clock", async () => {
    const { trialStart } = await claimTrial(await createAnonymousUser(), NOW + 100 * MS_PER_DAY);

    expect(trialStart).toBe(NOW);
  });

  it('ends three days after the first paid call when no start was claimed', async () => {
    const uid = crypto.randomUUID();

    expect(await hasProAccess(firestore, uid, NOW)).toBe(true);
    expect(await hasProAccess(firestore, uid, NOW + 3 * MS_PER_DAY)).toBe(false);
  });

  it('keeps the earliest of concurrent starts', async () => {
    const uid = crypto.randomUUID();

    await Promise.all([300, 100, 200].map((trialStart) => recordTrialStart(firestore, uid, trialStart)));

    expect(await recordTrialStart(firestore, uid, NOW)).toBe(100);
  });
});

describe('verifyEntitlement', () => {
  it('opens Pro for a verified purchase', async () => {
    const { uid } = await createSubscriber(createPurchase());

    expect(await hasProAccess(firestore, uid, NOW)).toBe(true);
  });

  it('locks Pro when the subscription ends without a renewal', async () => {
    const purchase = createPurchase();
    const { uid } = await createSubscriber(purchase);

    expect(await hasProAccess(firestore, uid, purchase.subscription.expiresAt)).toBe(false);
  });

  it('moves a restored purchase to the new user', async () => {
    const purchase = createPurchase();
    const firstUser = await createSubscriber(purchase);

    const secondUser = await createSubscriber(purchase);

    expect(await hasProAccess(firestore, firstUser.uid, NOW)).toBe(false);
    expect(await hasProAccess(firestore, secondUser.uid, NOW)).toBe(true);
  });

  it.each([
    ['a receipt that the store does not confirm', 'made-up', { refusal: 'invalidReceipt' }],
    ['an empty receipt', '', { code: 'invalidRequest' }],
    ['an oversized receipt', 'x'.repeat(20_000), { code: 'requestTooLarge' }],
  ])('refuses %s', async (_description, token, expectedError) => {
    const claim = { trialStart: NOW, receipt: { store: 'appStore' as const, token } };

    await expect(
      callFunction(await createAnonymousUser(), verifyEntitlementContract, claim),
    ).rejects.toMatchObject(expectedError);
  });
});

describe.each(['appStore', 'playStore'] as const)('a notification from %s', (store) => {
  it('extends Pro after a renewal', async () => {
    const purchase = createPurchase(store);
    const { uid } = await createSubscriber(purchase);

    await postNotification(store, changeExpiry(purchase, NOW + 37 * MS_PER_DAY));

    expect(await hasProAccess(firestore, uid, NOW + 20 * MS_PER_DAY)).toBe(true);
  });

  it('locks Pro after a refund', async () => {
    const purchase = createPurchase(store);
    const { uid } = await createSubscriber(purchase);

    await postNotification(store, changeExpiry(purchase, NOW));

    expect(await hasProAccess(firestore, uid, NOW)).toBe(false);
  });

  it('is answered with 400 when it is not genuine', async () => {
    expect((await postNotification(store, { type: 'renewal' })).status).toBe(400);
  });
});

describe('savePurchase', () => {
  it('does not let an earlier look-up undo a refund', async () => {
    const database = createIsolatedFirestore();
    const purchase = createPurchase();
    await savePurchase(database, { ...changeExpiry(purchase, NOW), checkedAt: NOW + 1 }, 'user');

    await savePurchase(database, purchase, 'user');

    expect(await readSubscription(database, 'user')).toMatchObject({ expiresAt: NOW });
  });

  it('gives a replacement to the user of the purchase that it replaces', async () => {
    const database = createIsolatedFirestore();
    const purchase = createPurchase('playStore');
    const replacement = changeExpiry(createPurchase('playStore'), NOW + 30 * MS_PER_DAY);
    await savePurchase(database, purchase, 'user');

    await savePurchase(database, { ...replacement, replacedPurchaseId: purchase.purchaseId }, null);

    expect(await readSubscription(database, 'user')).toEqual(replacement.subscription);
  });

  it('ends a replaced purchase that another user holds', async () => {
    const database = createIsolatedFirestore();
    const purchase = createPurchase('playStore');
    await savePurchase(database, purchase, 'first-user');

    await savePurchase(
      database,
      { ...createPurchase('playStore'), replacedPurchaseId: purchase.purchaseId },
      'second-user',
    );

    expect(await readSubscription(database, 'first-user')).toBeNull();
  });

  it("stores nothing for a renewal of a deleted account's purchase", async () => {
    const database = createIsolatedFirestore();
    const purchase = createPurchase();
    await savePurchase(database, purchase, 'user');
    await deleteBillingData({ firestore: database, uid: 'user', isAnonymous: false, now: NOW });

    await savePurchase(database, purchase, null);

    expect(await database.listCollections()).toEqual([]);
  });
});
