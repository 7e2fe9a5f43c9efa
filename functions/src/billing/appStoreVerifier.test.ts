import { Environment, SignedDataVerifier, Status } from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '@dayring/core/billing/plan';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { describe, expect, it } from 'vitest';

import { createAppStoreVerifier } from './appStoreVerifier';
import { VerificationError } from './storeVerifier';
import { createSigningAuthority } from '../../test/billing/signingAuthority';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const APP = { bundleId: 'test.dayring', appAppleId: 123, environment: Environment.PRODUCTION };
const TRANSACTION = {
  ...APP,
  productId: PRO_PRODUCT_ID,
  originalTransactionId: '1000',
  expiresDate: NOW + 30 * MS_PER_DAY,
  signedDate: NOW,
};

const { rootCertificate, signPayload } = await createSigningAuthority();
const receipt = await signPayload(TRANSACTION);

/** Apple's own signature checks, with the App Store Server API answering the given state. */
function createVerifier({ status = Status.ACTIVE, transaction = {}, renewal = {} } = {}) {
  const environments = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    verifier: new SignedDataVerifier([rootCertificate], false, environment, APP.bundleId, APP.appAppleId),
    client: {
      async getAllSubscriptionStatuses(originalTransactionId: string) {
        const signedTransactionInfo = await signPayload({ ...TRANSACTION, environment, ...transaction });
        const signedRenewalInfo = await signPayload({
          environment,
          autoRenewStatus: 1,
          signedDate: NOW,
          ...renewal,
        });
        return {
          data: [
            {
              lastTransactions: [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }],
            },
          ],
        };
      },
    },
  }));
  return createAppStoreVerifier(environments, () => NOW);
}

async function createNotification(notificationType: string, data: object) {
  const signedPayload = await signPayload({ notificationType, signedDate: NOW, data: { ...APP, ...data } });
  return { body: { signedPayload }, authorizationHeader: undefined };
}

describe('verifyReceipt', () => {
  it('returns an active subscription', async () => {
    expect(await createVerifier().verifyReceipt(receipt)).toMatchObject({
      purchaseId: '1000',
      subscription: {
        store: 'appStore',
        expiresAt: TRANSACTION.expiresDate,
        isFreePeriod: false,
        willRenew: true,
      },
    });
  });

  it('recognizes the free period', async () => {
    const verifier = createVerifier({ transaction: { offerType: 1, offerDiscountType: 'FREE_TRIAL' } });

    expect((await verifier.verifyReceipt(receipt)).subscription.isFreePeriod).toBe(true);
  });

  it('keeps access through a billing grace period', async () => {
    const verifier = createVerifier({
      status: Status.BILLING_GRACE_PERIOD,
      transaction: { expiresDate: NOW - MS_PER_DAY },
      renewal: { gracePeriodExpiresDate: NOW + MS_PER_DAY },
    });

    expect((await verifier.verifyReceipt(receipt)).subscription.expiresAt).toBe(NOW + MS_PER_DAY);
  });

  it('gives no access for a receipt that was signed before its refund', async () => {
    const verifier = createVerifier({ status: Status.REVOKED });

    expect((await verifier.verifyReceipt(receipt)).subscription.expiresAt).toBe(NOW);
  });

  it('accepts a sandbox purchase', async () => {
    const sandboxReceipt = await signPayload({ ...TRANSACTION, environment: Environment.SANDBOX });

    expect((await createVerifier().verifyReceipt(sandboxReceipt)).purchaseId).toBe('1000');
  });

  it.each([
    ['another app', { bundleId: 'test.other' }],
    ['another product', { productId: 'other' }],
    ["Xcode's local store", { environment: Environment.XCODE }],
  ])('rejects a transaction of %s', async (_description, fields) => {
    const otherReceipt = await signPayload({ ...TRANSACTION, ...fields });

    await expect(createVerifier().verifyReceipt(otherReceipt)).rejects.toThrow(VerificationError);
  });

  it('rejects a transaction that is signed under another root', async () => {
    const otherReceipt = await (await createSigningAuthority()).signPayload(TRANSACTION);

    await expect(createVerifier().verifyReceipt(otherReceipt)).rejects.toThrow(VerificationError);
  });

  it('rejects a transaction whose payload was changed', async () => {
    const [header, payload] = (await signPayload({ ...TRANSACTION, originalTransactionId: '2000' })).split(
      '.',
    );
    const changedReceipt = [header, payload, receipt.split('.')[2]].join('.');

    await expect(createVerifier().verifyReceipt(changedReceipt)).rejects.toThrow(VerificationError);
  });

  it('rejects text that is not a signed transaction', async () => {
    await expect(createVerifier().verifyReceipt('receipt')).rejects.toThrow(VerificationError);
  });
});

describe('verifyNotification', () => {
  it('returns the renewed subscription', async () => {
    const verifier = createVerifier({ transaction: { expiresDate: NOW + 60 * MS_PER_DAY } });

    const purchase = await verifier.verifyNotification(
      await createNotification('DID_RENEW', { signedTransactionInfo: receipt }),
    );

    expect(purchase?.subscription.expiresAt).toBe(NOW + 60 * MS_PER_DAY);
  });

  it('ignores a test notification', async () => {
    expect(await createVerifier().verifyNotification(await createNotification('TEST', {}))).toBeNull();
  });

  it('rejects an unsigned body', async () => {
    const notification = { body: { notificationType: 'DID_RENEW' }, authorizationHeader: undefined };

    await expect(createVerifier().verifyNotification(notification)).rejects.toThrow(VerificationError);
  });
});
